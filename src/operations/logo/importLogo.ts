import type { SkImage } from '@shopify/react-native-skia';
import { limitLongEdge, scalePixelSize } from 'src/domain/geometry';
import type { LogoSource } from 'src/imaging/logo/logoSource';
import { cropLogo, findLogoContent } from 'src/imaging/logo/trimLogo';
import { loadImage, readImageSize } from 'src/imaging/skiaImages';
import { LogoRefusedError, StorageFullError, type Size } from 'src/types';
import type { AppContext } from '../appContext';
import { PROCESSING_FREE_BYTES, runWithFreeSpace } from '../files/freeSpace';
import { runWithResizedImage } from '../files/resizedImage';
import { checkLogoFile } from './checkLogoFile';

/** Large enough to crop most logos from, which saves a second decode of the picked file. */
const FIRST_COPY_LONG_EDGE_PX = 1024;
/** More than the final 512 px, because the first measurement overstates the content's size. */
const MIN_CONTENT_LONG_EDGE_PX = 560;

export interface ImportedLogo {
  source: LogoSource;
  isTrimmed: boolean;
}

function runWithScaledCopy<T>(
  context: AppContext,
  path: string,
  maxSize: Size,
  consume: (image: SkImage) => T | Promise<T>,
): Promise<T> {
  return runWithResizedImage(
    context,
    path,
    { maxSize, format: 'png', quality: 100 },
    async copy => {
      const image = await loadImage(context.services.graphics, copy.path);
      try {
        return await consume(image);
      } finally {
        image.dispose();
      }
    },
  );
}

async function trimLogoFile(
  context: AppContext,
  path: string,
): Promise<ImportedLogo> {
  const { graphics } = context.services;
  const fileSize = await readImageSize(graphics, path);
  const firstCopySize = limitLongEdge(fileSize, FIRST_COPY_LONG_EDGE_PX);

  return runWithScaledCopy(context, path, firstCopySize, async firstCopy => {
    const content = findLogoContent(graphics.skia, firstCopy);
    const { region } = content;
    const contentLongEdgePx = Math.max(
      region.width * fileSize.width,
      region.height * fileSize.height,
    );
    const requiredSize = scalePixelSize(
      fileSize,
      Math.min(1, MIN_CONTENT_LONG_EDGE_PX / contentLongEdgePx),
    );
    const cropCopy = (copy: SkImage): LogoSource =>
      cropLogo(graphics.skia, copy, content);
    return {
      source:
        requiredSize.width <= firstCopySize.width
          ? cropCopy(firstCopy)
          : await runWithScaledCopy(context, path, requiredSize, cropCopy),
      isTrimmed: region.width < 1 || region.height < 1,
    };
  });
}

/**
 * Lets the user pick a logo, then checks, trims and scales it. It changes no setting and keeps no
 * file. Resolves with null when the picker is cancelled.
 */
export function importLogo(
  context: AppContext,
  onPicked?: () => void,
): Promise<ImportedLogo | null> {
  const { imagePicker, fileSystem } = context.services;
  return context.singleFlight.run('importLogo', async () => {
    const path = await imagePicker.pickImage();
    if (path === null) {
      return null;
    }
    onPicked?.();
    try {
      return await runWithFreeSpace(
        context,
        PROCESSING_FREE_BYTES,
        async () => {
          await checkLogoFile(context, path);
          return trimLogoFile(context, path);
        },
      );
    } catch (error) {
      const hasKnownCause =
        error instanceof LogoRefusedError || error instanceof StorageFullError;
      throw hasKnownCause
        ? error
        : new LogoRefusedError('unreadable', String(error));
    } finally {
      await fileSystem.removePath(path);
    }
  });
}
