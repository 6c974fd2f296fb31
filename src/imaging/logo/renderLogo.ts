import type { SkImage } from '@shopify/react-native-skia';
import {
  getBackgroundFills,
  getBackgroundLayout,
} from 'src/domain/logo/backgroundLayout';
import { detectMargin } from 'src/domain/logo/margins';
import type { LogoBackground, SkiaApi } from 'src/types';
import { IMAGE_FORMAT_PNG } from '../skiaEnums';
import {
  createImage,
  drawImageSmoothly,
  encodeSurface,
  fillRect,
  runOnSurface,
} from '../skiaImages';
import type { LogoSource } from './logoSource';
import { readImagePixels } from './readPixels';

/**
 * A fully transparent pixel is stored as black, which PDF viewers blend into the rounded corners as
 * a grey line. At an alpha of 1/255, the pixel is still invisible but stays white.
 */
const CORNER_COLOR = '#FFFFFF01';

/** The one image that the stamp, the live overlay and the report place. */
export interface RenderedLogo {
  pngBase64: string;
  aspectRatio: number;
}

function renderOnBackground(
  skia: SkiaApi,
  image: SkImage,
  background: 'light' | 'dark',
): RenderedLogo {
  const pixels = readImagePixels(skia, image);
  const layout = getBackgroundLayout(pixels);
  const fills = getBackgroundFills(layout, background, detectMargin(pixels));
  const { size, logoRect } = layout;
  return runOnSurface(skia, size, surface => {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color(CORNER_COLOR));
    for (const { rect, color, cornerRadiusPx } of fills) {
      fillRect(skia, canvas, rect, color, cornerRadiusPx);
    }
    drawImageSmoothly(canvas, image, logoRect);
    return {
      pngBase64: encodeSurface(surface, size, IMAGE_FORMAT_PNG),
      aspectRatio: size.width / size.height,
    };
  });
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

  const image = createImage(skia, skia.Data.fromBase64(source.pngBase64));
  try {
    return renderOnBackground(skia, image, resolvedBackground);
  } finally {
    image.dispose();
  }
}
