import { getPhotoCacheKey } from 'src/domain/location/address';
import type { StampContent } from 'src/domain/stamp/stampContent';
import { readImageSize } from 'src/imaging/skiaImages';
import type { FlashMode, Photo } from 'src/types';
import { applyAddressResult } from '../address/resolvePendingAddresses';
import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';
import { CAPTURE_FREE_BYTES, runWithFreeSpace } from '../files/freeSpace';
import { allocateFilePath, resolvePath } from '../files/paths';
import { removeTemporaryPath } from '../files/temporaryPath';
import { waitForDelay } from '../time';
import { createThumbnail } from './createThumbnail';
import { restampPhoto } from './restampPhoto';
import { snapshotStampContent } from './snapshotStampContent';

const ADDRESS_TIMEOUT_MS = 1000;

/** Takes the picture and stores it unstamped. */
async function saveOriginal(
  context: AppContext,
  content: StampContent,
  flashMode: FlashMode,
): Promise<Photo> {
  const { camera, fileSystem, graphics } = context.services;
  const temporaryPath = await camera.takePhoto(flashMode);
  try {
    const originalUri = await allocateFilePath(context, 'originals');
    const photo: Photo = {
      id: context.services.createId(),
      originalUri,
      stampedUri: originalUri,
      thumbnailUri: null,
      ...(await readImageSize(graphics, temporaryPath)),
      ...content,
      addressAttemptCount: 0,
      addressAttemptedAt: null,
      stampedLines: null,
      stampVersion: 0,
      updatedAt: content.capturedAt,
    };
    await runFileTransaction(context, [originalUri], async () => {
      await fileSystem.moveFile(
        temporaryPath,
        resolvePath(context, originalUri),
      );
      context.stores.photos.save(photo.id, photo);
    });
    return photo;
  } catch (error) {
    await removeTemporaryPath(context, temporaryPath);
    throw error;
  }
}

/** Looks up the address while the picture is taken, and applies it once `savePromise` has written the record. */
async function resolveCaptureAddress(
  context: AppContext,
  content: StampContent,
  savePromise: Promise<unknown>,
): Promise<void> {
  const cacheKey = getPhotoCacheKey(content);
  if (content.addressState !== 'pending' || cacheKey === null) {
    return;
  }
  const result = await context.addressLookup.lookUpAddress(cacheKey);
  await Promise.allSettled([savePromise]);
  applyAddressResult(context, cacheKey, result);
}

/**
 * Takes, saves and stamps one photo, with the time and the fix of the moment of the call. It rejects
 * only when the photo was not saved: a failure after that leaves a photo with an outdated stamp.
 */
export function capturePhoto(
  context: AppContext,
  flashMode: FlashMode = 'off',
): Promise<Photo> {
  const { clock, logger } = context.services;
  return context.singleFlight.run('capturePhoto', async () => {
    const content = snapshotStampContent(context);
    const savePromise = runWithFreeSpace(context, CAPTURE_FREE_BYTES, () =>
      saveOriginal(context, content, flashMode),
    );
    const addressOrTimeout = Promise.race([
      resolveCaptureAddress(context, content, savePromise).catch(error =>
        logger.logError('The address of a new photo was not stored', error),
      ),
      waitForDelay(clock, ADDRESS_TIMEOUT_MS),
    ]);

    const unstampedPhoto = await savePromise;
    const photoId = unstampedPhoto.id;
    await createThumbnail(context, photoId);
    await addressOrTimeout;
    await restampPhoto(context, photoId).catch(error =>
      logger.logError(`Stamping failed: photoId=${photoId}`, error),
    );
    // The Gallery can delete the photo before its stamp is drawn.
    return context.stores.photos.get(photoId) ?? unstampedPhoto;
  });
}
