import type { ResizedImage, ResizeOptions } from 'src/types';
import type { AppContext } from '../appContext';
import { PROCESSING_FREE_BYTES, runWithFreeSpace } from './freeSpace';
import { removeTemporaryPath } from './temporaryPath';

/** Passes a temporary resized copy of the image at `path` to `processImage`, then removes the copy. */
export function runWithResizedImage<T>(
  context: AppContext,
  path: string,
  options: ResizeOptions,
  processImage: (image: ResizedImage) => Promise<T>,
): Promise<T> {
  const { imageResizer } = context.services;
  return runWithFreeSpace(context, PROCESSING_FREE_BYTES, async () => {
    const image = await imageResizer.resizeImage(path, options);
    try {
      return await processImage(image);
    } finally {
      await removeTemporaryPath(context, image.path);
    }
  });
}
