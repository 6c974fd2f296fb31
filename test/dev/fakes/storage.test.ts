import { StorageFullError } from 'src/types';
import { createFakeDisk } from '../../../dev/fakes/disk';
import { createFakeFileSystem } from '../../../dev/fakes/fileSystem';
import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage';

const FOUR_BYTES_BASE64 = 'AQIDBA==';

let disk;
let fileSystem;

beforeEach(async () => {
  disk = createFakeDisk();
  fileSystem = createFakeFileSystem(disk);
  await fileSystem.makeDirectory('/logos');
  await fileSystem.writeBase64('/logos/a', FOUR_BYTES_BASE64);
});

it.each(['moveFile', 'copyFile'])(
  '%s rejects an existing destination, as iOS does',
  async methodName => {
    await fileSystem.writeBase64('/logos/b', FOUR_BYTES_BASE64);

    await expect(
      fileSystem[methodName]('/logos/a', '/logos/b'),
    ).rejects.toThrow('The destination exists: destinationPath=/logos/b');
  },
);

it('rejects a write into a missing directory', async () => {
  await expect(
    fileSystem.writeBase64('/reports/a', FOUR_BYTES_BASE64),
  ).rejects.toThrow('No such directory: path=/reports');
});

it('removes a directory with its files', async () => {
  await fileSystem.removePath('/logos');

  expect(await fileSystem.exists('/logos/a')).toBe(false);
});

it('shows half of a file to a snapshot that is taken during its write', async () => {
  let snapshot;
  disk.beforeChange = () => {
    snapshot = createFakeDisk(disk);
  };

  await fileSystem.writeBase64('/logos/b', FOUR_BYTES_BASE64);

  expect(snapshot.files.get('/logos/b')).toEqual(Uint8Array.of(1, 2));
});

describe('on a full disk', () => {
  beforeEach(() => {
    disk.freeBytes = 3;
  });

  it('a failed write leaves a partial file', async () => {
    await expect(
      fileSystem.writeBase64('/logos/b', FOUR_BYTES_BASE64),
    ).rejects.toThrow(StorageFullError);
    expect(await fileSystem.getSizeBytes('/logos/b')).toBe(2);
  });

  it('a new directory cannot be made', async () => {
    await expect(fileSystem.makeDirectory('/reports')).rejects.toThrow(
      StorageFullError,
    );
  });

  it('a record write throws without naming the cause, as MMKV does', () => {
    expect(() =>
      createFakeKeyValueStorage(disk).setString('a', '1234'),
    ).toThrow(expect.objectContaining({ name: 'Error' }));
  });
});
