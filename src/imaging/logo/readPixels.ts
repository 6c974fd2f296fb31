import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import { limitLongEdge } from 'src/domain/geometry';
import { LOGO_LONG_EDGE_PX } from 'src/domain/logo/logoRules';
import type { Pixels } from 'src/domain/logo/pixels';
import type { Size, SkiaApi } from 'src/types';
import {
  ALPHA_TYPE_UNPREMULTIPLIED,
  COLOR_TYPE_RGBA_8888,
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_LINEAR,
  MIPMAP_MODE_NONE,
} from '../skiaEnums';
import { getImageSize, runOnSurface } from '../skiaImages';

/** Down to half size, linear sampling reads every source pixel without mipmaps. */
const MIN_LINEAR_SCALE = 0.5;

export function readSurfacePixels(surface: SkSurface, size: Size): Pixels {
  // Unlike image.readPixels, canvas.readPixels needs no GPU context.
  const data = surface.getCanvas().readPixels(0, 0, {
    ...size,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_UNPREMULTIPLIED,
  });
  if (!data) {
    throw new Error(
      `readPixels returned null: width=${size.width}, height=${size.height}`,
    );
  }
  return { ...size, data: data as Uint8Array };
}

/** Reads the image at no more than 512 px, which bounds every JavaScript loop over its pixels. */
export function readImagePixels(skia: SkiaApi, image: SkImage): Pixels {
  const size = limitLongEdge(getImageSize(image), LOGO_LONG_EDGE_PX);
  const scaleX = size.width / image.width();
  const scaleY = size.height / image.height();
  const mipmapMode =
    Math.max(scaleX, scaleY) < MIN_LINEAR_SCALE
      ? MIPMAP_MODE_LINEAR
      : MIPMAP_MODE_NONE;
  return runOnSurface(skia, size, surface => {
    const canvas = surface.getCanvas();
    canvas.scale(scaleX, scaleY);
    canvas.drawImageOptions(image, 0, 0, FILTER_MODE_LINEAR, mipmapMode);
    return readSurfacePixels(surface, size);
  });
}
