import {
  closeInterruptedTransactions,
  runFileTransaction,
} from 'src/operations/files/fileTransaction';
import { failDiskChanges } from '../../support/disk';
import { createTestContext } from '../../support/testContext';

const OLD_PATH = 'logos/old.png';
const NEW_PATH = 'logos/new.png';

let context;

beforeEach(async () => {
  context = await createTestContext({ logoUri: OLD_PATH });
  writeFile(OLD_PATH);
});

function writeFile(path) {
  context.services.disk.files.set(`/documents/${path}`, new Uint8Array(1));
}

function listFiles() {
  return Array.from(context.services.disk.files.keys(), path =>
    path.replace('/documents/', ''),
  );
}

function replaceLogo() {
  return runFileTransaction(context, [NEW_PATH, OLD_PATH], () => {
    writeFile(NEW_PATH);
    context.stores.settings.update({ logoUri: NEW_PATH });
    return 'replaced';
  });
}

it('journals the distinct paths before the change runs', async () => {
  const entries = await runFileTransaction(
    context,
    [NEW_PATH, null, NEW_PATH],
    () => context.stores.fileJournal.getAll(),
  );

  expect(entries).toEqual([{ paths: ['logos/new.png'] }]);
});

it('removes the replaced file after a success', async () => {
  await replaceLogo();

  expect(listFiles()).toEqual(['logos/new.png']);
});

it('removes its journal entry', async () => {
  await replaceLogo();

  expect(context.services.keyValueStorage.getAllKeys()).toEqual(['settings:0']);
});

it('removes the new file after a failure', async () => {
  failDiskChanges(context.services.disk, 'write', 'settings:');

  await expect(replaceLogo()).rejects.toThrow('EIO');
  expect(listFiles()).toEqual(['logos/old.png']);
});

it('keeps an unreferenced file that it was not given', async () => {
  writeFile('originals/other.jpg');

  await replaceLogo();

  expect(listFiles()).toEqual(['originals/other.jpg', 'logos/new.png']);
});

it.each(['', 'logos', 'logos/', 'logos/..', 'mmkv/records', '../cache/a.jpg'])(
  'does not remove the damaged path %j',
  async path => {
    const removePath = jest.spyOn(context.services.fileSystem, 'removePath');

    await runFileTransaction(context, [path], () => {});

    expect(removePath).not.toHaveBeenCalled();
  },
);

it('completes when the journal cannot be written', async () => {
  failDiskChanges(context.services.disk, 'write', 'journal:');

  await replaceLogo();

  expect(listFiles()).toEqual(['logos/new.png']);
});

describe('when the replaced file cannot be removed', () => {
  beforeEach(() => {
    failDiskChanges(context.services.disk, 'remove', '/documents/');
  });

  it('resolves with the result of the change', async () => {
    expect(await replaceLogo()).toBe('replaced');
  });

  it('leaves the file to closeInterruptedTransactions', async () => {
    await replaceLogo();
    context.services.disk.beforeChange = () => {};

    await closeInterruptedTransactions(context);

    expect(listFiles()).toEqual(['logos/new.png']);
  });
});
