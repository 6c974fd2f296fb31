import { buildStampLines } from 'src/domain/stamp/stampLines';
import { resolvePath } from 'src/operations/files/paths';
import { createSolidJpeg } from './images';
import { createTestStampContent } from './stampContent';

/** Returns the record of a photo taken at 2027-01-08 14:03:22 -05:00, whose stamp is up to date. */
export function createPhotoRecord({
  id = 'photo-1',
  stampOptions = {},
  ...changes
} = {}) {
  const photo = {
    id,
    originalUri: `originals/${id}.jpg`,
    stampedUri: `stamped/${id}.jpg`,
    thumbnailUri: `thumbnails/${id}.jpg`,
    width: 300,
    height: 400,
    ...createTestStampContent(
      {
        fixAgeS: 1,
        note: '',
        inspectorName: 'Site inspector',
        companyName: '',
      },
      stampOptions,
    ),
    addressAttemptCount: 0,
    addressAttemptedAt: null,
    stampVersion: 1,
    updatedAt: '2027-01-08T19:03:22.000Z',
    ...changes,
  };
  return { ...photo, stampedLines: buildStampLines(photo) };
}

/** Stores a record and its files directly, which is far cheaper than a capture. */
export async function seedPhoto(context, changes = {}, jpegBytes = null) {
  const photo = createPhotoRecord({
    id: context.services.createId(),
    ...changes,
  });
  const bytes = jpegBytes ?? (await createSolidJpeg(photo));
  for (const path of [
    photo.originalUri,
    photo.stampedUri,
    photo.thumbnailUri,
  ]) {
    context.services.disk.files.set(resolvePath(context, path), bytes);
  }
  context.stores.photos.save(photo.id, photo);
  return photo;
}

export function seedPhotos(context, photoCount, changes = {}) {
  return Promise.all(
    Array.from({ length: photoCount }, () => seedPhoto(context, changes)),
  );
}
