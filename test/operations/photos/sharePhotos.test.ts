import { groupPhotosByDay } from 'src/domain/gallery/photoDays';
import { sharePhotos } from 'src/operations/photos/sharePhotos';
import { saveNote } from 'src/operations/photos/saveNote';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import { CancelledError } from 'src/types';
import { readStoredFile } from '../../support/disk';
import { createSolidJpeg } from '../../support/images';
import { seedPhoto } from '../../support/photoRecords';
import { createTestContext, getSharedFiles } from '../../support/testContext';

const HOUR_MS = 3_600_000;

let context;

beforeEach(async () => {
  context = await createTestContext();
});

/** Returns the file names of each share sheet. */
function getSharedNames() {
  return context.services.share.onShare.mock.calls.map(([files]) =>
    files.map(file => file.name),
  );
}

it('opens one share sheet with one day of 2,000 photos', async () => {
  const jpeg = await createSolidJpeg();
  const latestMs = Date.parse('2027-01-08T20:00:00-05:00');
  for (let index = 0; index < 2000; index++) {
    const capturedAt = new Date(latestMs - index * 8 * HOUR_MS).toISOString();
    await seedPhoto(context, { capturedAt }, jpeg);
  }
  const [, day] = groupPhotosByDay(context.stores.photos.getAll());

  await sharePhotos(
    context,
    day.photos.map(photo => photo.id),
  );

  expect(getSharedNames()).toEqual([
    [
      '2027-01-07_20-00-00.jpg',
      '2027-01-07_12-00-00.jpg',
      '2027-01-07_04-00-00.jpg',
    ],
  ]);
});

it('opens no share sheet when every photo was deleted', async () => {
  await sharePhotos(context, ['deleted']);

  expect(getSharedNames()).toEqual([]);
});

describe('with two photos of the same second', () => {
  const PHOTO_IDS = ['roof', 'wall'];

  beforeEach(() =>
    Promise.all(PHOTO_IDS.map(id => seedPhoto(context, { id }))),
  );

  function shareAndCancel() {
    const controller = new AbortController();
    return sharePhotos(context, PHOTO_IDS, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
  }

  it('gives each file its own name', async () => {
    await sharePhotos(context, PHOTO_IDS);

    expect(getSharedNames()).toEqual([
      ['2027-01-08_14-03-22.jpg', '2027-01-08_14-03-22_2.jpg'],
    ]);
  });

  it('counts the outdated photos that it re-stamped', async () => {
    saveNote(context, 'roof', 'Leak');

    expect(await sharePhotos(context, PHOTO_IDS)).toEqual({
      restampedCount: 1,
      failedCount: 0,
    });
  });

  it('sends the re-stamped image of an outdated photo', async () => {
    saveNote(context, 'roof', 'Leak');

    await sharePhotos(context, ['roof']);

    expect(getSharedFiles(context)).toMatchObject([
      {
        mimeType: 'image/jpeg',
        bytes: readStoredFile(context, getPhoto(context, 'roof').stampedUri),
      },
    ]);
  });

  it('reports the progress of each photo', async () => {
    const onProgress = jest.fn();

    await sharePhotos(context, PHOTO_IDS, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { phase: 'preparing', completedCount: 0, totalCount: 2 },
      { phase: 'preparing', completedCount: 1, totalCount: 2 },
    ]);
  });

  it('rejects with CancelledError after Cancel', async () => {
    await expect(shareAndCancel()).rejects.toThrow(CancelledError);
  });

  it('opens no share sheet after Cancel', async () => {
    await Promise.allSettled([shareAndCancel()]);

    expect(getSharedNames()).toEqual([]);
  });
});
