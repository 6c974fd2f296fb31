import type { Photo, ResizeOptions } from 'src/types';
import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';
import { allocateFilePath, resolvePath } from '../files/paths';
import { runWithResizedImage } from '../files/resizedImage';
import { updatePhoto } from './updatePhoto';

// The box is square because iOS fits a rotated original into it twice: as stored, then upright.
const THUMBNAIL_OPTIONS: ResizeOptions = {
  maxSize: { width: 512, height: 512 },
  format: 'jpeg',
  quality: 75,
};

async function writeThumbnail(
  context: AppContext,
  photo: Photo,
): Promise<void> {
  const thumbnailUri = await allocateFilePath(context, 'thumbnails');
  await runWithResizedImage(
    context,
    resolvePath(context, photo.originalUri),
    THUMBNAIL_OPTIONS,
    image =>
      runFileTransaction(context, [thumbnailUri], async () => {
        await context.services.fileSystem.moveFile(
          image.path,
          resolvePath(context, thumbnailUri),
        );
        updatePhoto(context, photo.id, { thumbnailUri });
      }),
  );
}

/** Never rejects: after a failure the photo has no thumbnail until the next launch. */
export function createThumbnail(
  context: AppContext,
  photoId: string,
): Promise<void> {
  return context.photoQueue
    .enqueue(async () => {
      const photo = context.stores.photos.get(photoId);
      if (photo?.thumbnailUri === null) {
        await writeThumbnail(context, photo);
      }
    })
    .catch(error =>
      context.services.logger.logError(
        `createThumbnail failed: photoId=${photoId}`,
        error,
      ),
    );
}

export async function createMissingThumbnails(
  context: AppContext,
): Promise<void> {
  const photos = context.stores.photos
    .getAll()
    .filter(photo => photo.thumbnailUri === null);
  for (const photo of photos) {
    await createThumbnail(context, photo.id);
  }
}
