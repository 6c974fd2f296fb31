import { limitLongEdge } from 'src/domain/geometry';
import type { Photo, ResizeOptions } from 'src/types';
import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';
import { allocateFilePath, resolvePath } from '../files/paths';
import { runWithResizedImage } from '../files/resizedImage';
import { updatePhoto } from './updatePhoto';

const THUMBNAIL_LONG_EDGE_PX = 512;
const THUMBNAIL_QUALITY = 75;

async function writeThumbnail(
  context: AppContext,
  photo: Photo,
): Promise<void> {
  const thumbnailUri = await allocateFilePath(context, 'thumbnails');
  const options: ResizeOptions = {
    maxSize: limitLongEdge(photo, THUMBNAIL_LONG_EDGE_PX),
    format: 'jpeg',
    quality: THUMBNAIL_QUALITY,
  };
  await runWithResizedImage(
    context,
    resolvePath(context, photo.originalUri),
    options,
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
