import { getBackgroundLayout } from 'src/domain/logo/backgroundLayout';
import { LOGO_BACKGROUND_COLORS } from 'src/domain/logo/logoRules';
import type { LogoBackground, SkiaApi } from 'src/types';
import { IMAGE_FORMAT_PNG } from '../skiaEnums';
import {
  createImage,
  createRect,
  drawImageSmoothly,
  encodeSurface,
  fillRect,
  runOnSurface,
} from '../skiaImages';
import type { LogoSource } from './logoSource';

/** The one image that the stamp, the live overlay and the report place. */
export interface RenderedLogo {
  pngBase64: string;
  aspectRatio: number;
}

export function renderLogo(
  skia: SkiaApi,
  source: LogoSource,
  background: LogoBackground,
): RenderedLogo {
  const resolvedBackground =
    background === 'auto' ? source.autoBackground : background;
  if (resolvedBackground === 'none') {
    return {
      pngBase64: source.pngBase64,
      aspectRatio: source.size.width / source.size.height,
    };
  }

  const { size, cornerRadius, logoRect } = getBackgroundLayout(source.size);
  return runOnSurface(skia, size, surface => {
    const canvas = surface.getCanvas();
    const image = createImage(skia, skia.Data.fromBase64(source.pngBase64));
    fillRect(
      skia,
      canvas,
      createRect(size),
      LOGO_BACKGROUND_COLORS[resolvedBackground],
      cornerRadius,
    );
    drawImageSmoothly(canvas, image, logoRect);
    image.dispose();
    return {
      pngBase64: encodeSurface(surface, size, IMAGE_FORMAT_PNG),
      aspectRatio: size.width / size.height,
    };
  });
}
