import { getStampChange } from 'src/domain/stamp/stampLines';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import {
  restampOutdatedPhotos,
  restampPhoto,
  runWithCurrentStamp,
} from 'src/operations/photos/restampPhoto';
import { saveNote } from 'src/operations/photos/saveNote';
import { createFakeDisk } from '../../dev/fakes/disk';
import { startPausedJob } from '../support/pausedCalls';
import {
  createSeed,
  launchAppFromDisk,
  restartApp,
} from '../support/seededApp';
import { resolveAddressesOnline } from './support/operations';
import { listIntegrityViolations } from './support/storageChecks';

const ADDRESS = '12 Example Street, Manhattan, New York 10007';

let seed;
let context;
let photoId;

beforeAll(async () => {
  seed = await createSeed();
  photoId = seed.photos[0].id;
});

beforeEach(async () => {
  context = await launchAppFromDisk(createFakeDisk(seed.disk));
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
    const { result, resumeJob } = await startJob();
    const deletion = deletePhotos(context, [photoId]);
    await context.services.clock.advanceTime(0);
    resumeJob();
    await Promise.all([result, deletion]);
  });

  it('does not bring the photo back', async () => {
    expect(await readStoredPhoto()).toBeUndefined();
  });

  it('leaves consistent storage', () => {
    expect(listIntegrityViolations(context)).toEqual([]);
  });

  it('logs no error', () => {
    expect(context.services.logger.entries).toEqual([]);
  });
});

it('does not count a photo that was deleted during "Re-stamp all"', async () => {
  await resolveAddressesOnline(context);
  const { result, resumeJob } = await startWritingStamp(() =>
    restampOutdatedPhotos(context, seed.report.photoIds),
  );

  deletePhotos(context, [seed.photos[1].id]);
  resumeJob();

  expect(await result).toEqual({ restampedCount: 1, failedCount: 0 });
});

describe('an address that arrives while the note is typed', () => {
  it('keeps the text that was saved during the request', async () => {
    const { result, resumeJob } = await startGeocoding();

    saveNote(context, photoId, 'Crack');
    resumeJob();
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
    const { result, resumeJob } = await startWritingStamp();
    saveNote(context, photoId, 'Crack');
    resumeJob();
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
  const { result, resumeJob } = await startWritingStamp(() =>
    runWithCurrentStamp(context, photoId, async photo => photo.stampedLines),
  );

  await resolveAddressesOnline(context);
  resumeJob();

  expect(await result).toContainEqual({ kind: 'address', text: ADDRESS });
});
