import { getStampChange } from 'src/domain/stamp/stampLines';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import {
  restampOutdatedPhotos,
  restampPhoto,
  runWithCurrentStamp,
} from 'src/operations/photos/restampPhoto';
import { saveNote } from 'src/operations/photos/updatePhoto';
import { createFakeDisk } from '../../dev/fakes/disk';
import { resolveAddressesOnline } from './support/operations';
import { startPausedJob } from './support/pausedJob';
import { createSeed, launchOnDisk, restartApp } from './support/phone';
import { listStorageProblems } from './support/storageChecks';

const ADDRESS = '12 Example Street, Manhattan, New York 10007';

let seed;
let context;
let photoId;

beforeAll(async () => {
  seed = await createSeed();
  photoId = seed.photos[0].id;
});

beforeEach(async () => {
  context = await launchOnDisk(createFakeDisk(seed.disk));
});

function startWritingStamp(startJob = () => restampPhoto(context, photoId)) {
  return startPausedJob(context.services.fileSystem, 'writeBase64', startJob);
}

function startGeocoding() {
  return startPausedJob(context.services.geocoder, 'reverse', () =>
    resolveAddressesOnline(context),
  );
}

async function readStoredPhoto() {
  return (await restartApp(context)).stores.photos.get(photoId);
}

describe.each([
  ['re-stamped', () => startWritingStamp()],
  ['geocoded', startGeocoding],
])('deleting a photo while it is %s', (_name, startJob) => {
  beforeEach(async () => {
    const { result, resume } = await startJob();
    const deletion = deletePhotos(context, [photoId]);
    await context.services.clock.advanceTime(0);
    resume();
    await Promise.all([result, deletion]);
  });

  it('does not bring the photo back', async () => {
    expect(await readStoredPhoto()).toBeUndefined();
  });

  it('leaves consistent storage', () => {
    expect(listStorageProblems(context)).toEqual([]);
  });

  it('logs no error', () => {
    expect(context.services.logger.entries).toEqual([]);
  });
});

it('does not count a photo that was deleted during "Re-stamp all"', async () => {
  await resolveAddressesOnline(context);
  const { result, resume } = await startWritingStamp(() =>
    restampOutdatedPhotos(context, seed.report.photoIds),
  );

  deletePhotos(context, [seed.photos[1].id]);
  resume();

  expect(await result).toEqual({ restampedCount: 1, failedCount: 0 });
});

describe('an address that arrives while the note is typed', () => {
  it('keeps the text that was saved during the request', async () => {
    const { result, resume } = await startGeocoding();

    saveNote(context, photoId, 'Crack');
    resume();
    await result;

    expect(await readStoredPhoto()).toMatchObject({
      note: 'Crack',
      address: ADDRESS,
    });
  });

  it('stays when the rest of the text is saved', async () => {
    saveNote(context, photoId, 'Crack');
    await resolveAddressesOnline(context);

    saveNote(context, photoId, 'Crack in the wall');

    expect(await readStoredPhoto()).toMatchObject({
      note: 'Crack in the wall',
      address: ADDRESS,
    });
  });
});

describe('a note that is saved while the stamp is written', () => {
  beforeEach(async () => {
    const { result, resume } = await startWritingStamp();
    saveNote(context, photoId, 'Crack');
    resume();
    await result;
  });

  it('is kept', async () => {
    expect((await readStoredPhoto()).note).toBe('Crack');
  });

  it('outdates the new stamp', async () => {
    expect(getStampChange(await readStoredPhoto())).toBe('note');
  });
});

it('sends a stamp with the address that arrived while the stamp was written', async () => {
  saveNote(context, photoId, 'Crack');
  const { result, resume } = await startWritingStamp(() =>
    runWithCurrentStamp(context, photoId, async photo => photo.stampedLines),
  );

  await resolveAddressesOnline(context);
  resume();

  expect(await result).toContainEqual({ kind: 'address', text: ADDRESS });
});
