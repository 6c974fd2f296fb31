import { selectExifFields } from 'src/domain/stamp/exifFields';
import { buildStampLines, isStampOutdated } from 'src/domain/stamp/stampLines';
import { StorageFullError, type JobOptions, type Photo } from 'src/types';
import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';
import { PROCESSING_FREE_BYTES, runWithFreeSpace } from '../files/freeSpace';
import {
  allocateFilePath,
  resolveExistingPath,
  resolvePath,
} from '../files/paths';
import { throwIfAborted } from '../jobs/cancellation';
import { updatePhoto } from './updatePhoto';

export interface RestampSummary {
  restampedCount: number;
  failedCount: number;
}

function writeStampedImage(context: AppContext, photo: Photo): Promise<Photo> {
  return runWithFreeSpace(context, PROCESSING_FREE_BYTES, async () => {
    const stampedLines = buildStampLines(photo);
    const jpegBase64 = await context.stampRenderer.renderStampedImage({
      originalPath: resolvePath(context, photo.originalUri),
      // A missing logo file must not make the photo impossible to send.
      logoPath: photo.stampOptions.showLogo
        ? await resolveExistingPath(context, photo.logoUri)
        : null,
      lines: stampedLines,
      exifFields: selectExifFields(photo),
    });

    const stampedUri = await allocateFilePath(context, 'stamped');
    const replacedUri =
      photo.stampedUri === photo.originalUri ? null : photo.stampedUri;
    return runFileTransaction(context, [stampedUri, replacedUri], async () => {
      await context.services.fileSystem.writeBase64(
        resolvePath(context, stampedUri),
        jpegBase64,
      );
      return updatePhoto(context, photo.id, {
        stampedUri,
        stampedLines,
        stampVersion: photo.stampVersion + 1,
      });
    });
  });
}

/** Draws the stamp onto a new copy of the original. Does nothing when the photo was deleted. */
export function restampPhoto(
  context: AppContext,
  photoId: string,
): Promise<void> {
  return context.photoQueue.enqueue(async () => {
    const photo = context.stores.photos.get(photoId);
    if (photo) {
      await writeStampedImage(context, photo);
    }
  });
}

/** Re-stamps those of `photoIds` whose stamp is outdated. One failing photo does not stop the others; a full disk does. */
export async function restampOutdatedPhotos(
  context: AppContext,
  photoIds: string[],
  { signal, onProgress }: JobOptions = {},
): Promise<RestampSummary> {
  const photos = context.stores.photos
    .getMany(photoIds)
    .filter(isStampOutdated);
  let restampedCount = 0;
  let failedCount = 0;
  for (const [index, photo] of photos.entries()) {
    throwIfAborted(signal);
    onProgress?.({
      phase: 'restamping',
      completedCount: index,
      totalCount: photos.length,
    });
    try {
      await restampPhoto(context, photo.id);
      if (context.stores.photos.get(photo.id)) {
        restampedCount++;
      }
    } catch (error) {
      if (error instanceof StorageFullError) {
        throw error;
      }
      context.services.logger.logError(
        `restampPhoto failed: photoId=${photo.id}`,
        error,
      );
      failedCount++;
    }
  }
  return { restampedCount, failedCount };
}

/** Runs `job` on a photo whose stamped file exists and is up to date. Resolves with null when the photo was deleted. */
export function runWithCurrentStamp<T>(
  context: AppContext,
  photoId: string,
  job: (photo: Photo) => Promise<T>,
): Promise<T | null> {
  return context.photoQueue.enqueue(async () => {
    let photo = context.stores.photos.get(photoId);
    if (!photo) {
      return null;
    }
    if ((await resolveExistingPath(context, photo.stampedUri)) === null) {
      photo = await writeStampedImage(context, photo);
    }
    // An address can arrive while the stamp is drawn, which outdates the new stamp too.
    while (isStampOutdated(photo)) {
      photo = await writeStampedImage(context, photo);
    }
    return job(photo);
  });
}
