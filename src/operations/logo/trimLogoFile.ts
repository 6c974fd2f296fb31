import type { SkImage } from '@shopify/react-native-skia';
import { getCopyMaxSize } from 'src/domain/logo/copySize';
import { LOGO_LONG_EDGE_PX } from 'src/domain/logo/logoRules';
import type { LogoSource } from 'src/imaging/logo/logoSource';
import {
  cropLogo,
  findLogoContent,
  remeasureAndCropLogo,
  type LogoContent,
} from 'src/imaging/logo/trimLogo';
import { getImageSize, runWithImage } from 'src/imaging/skiaImages';
import type { Size } from 'src/types';
import type { AppContext } from '../appContext';
import { runWithResizedImage } from '../files/resizedImage';
import type { LogoFile } from './checkLogoFile';

// Android's resizer subsamples, so a copy is larger than the logo and Skia smooths the last step.
const COPY_LONG_EDGE_PX = 2 * LOGO_LONG_EDGE_PX;
const MIN_CONTENT_LONG_EDGE_PX = 1.5 * LOGO_LONG_EDGE_PX;

export interface ImportedLogo {
  source: LogoSource;
  isTrimmed: boolean;
}

function runWithScaledCopy<T>(
  context: AppContext,
  file: LogoFile,
  scale: number,
  processImage: (image: SkImage) => T | Promise<T>,
): Promise<T> {
  return runWithResizedImage(
    context,
    file.path,
    { maxSize: getCopyMaxSize(file, scale), format: 'png', quality: 100 },
    copy => runWithImage(context.services.graphics, copy.path, processImage),
  );
}

function getContentLongEdgePx({ region }: LogoContent, size: Size): number {
  return Math.max(region.width * size.width, region.height * size.height);
}

/** Decodes the file again, for content that is too small in the first copy. */
function cropLogoFromFile(
  context: AppContext,
  file: LogoFile,
  content: LogoContent,
): Promise<LogoSource> {
  const cropImage = (image: SkImage): LogoSource =>
    remeasureAndCropLogo(context.services.graphics.skia, image, content);
  // The resizer cannot crop, so it would encode the wide margins too, which takes seconds.
  // It is still needed for metadata: on a phone, Skia does not apply a colour profile.
  if (!file.hasDisplayMetadata) {
    return runWithImage(context.services.graphics, file.path, cropImage);
  }
  const scale =
    MIN_CONTENT_LONG_EDGE_PX / getContentLongEdgePx(content, file.uprightSize);
  return runWithScaledCopy(context, file, scale, cropImage);
}

/** Finds the logo on a small copy of the file, then crops it and scales it down to 512 px. */
export function trimLogoFile(
  context: AppContext,
  file: LogoFile,
): Promise<ImportedLogo> {
  const { skia } = context.services.graphics;
  const { width, height } = file.uprightSize;
  const scale = COPY_LONG_EDGE_PX / Math.max(width, height);

  return runWithScaledCopy(context, file, scale, async copy => {
    const content = findLogoContent(skia, copy);
    const isTrimmed = content.region.width < 1 || content.region.height < 1;
    const contentLongEdgePx = getContentLongEdgePx(content, getImageSize(copy));
    if (contentLongEdgePx >= MIN_CONTENT_LONG_EDGE_PX) {
      return { source: cropLogo(skia, copy, content), isTrimmed };
    }
    const isFullSizeCopy = scale >= 1;
    const source = isFullSizeCopy
      ? remeasureAndCropLogo(skia, copy, content)
      : await cropLogoFromFile(context, file, content);
    return { source, isTrimmed };
  });
}
