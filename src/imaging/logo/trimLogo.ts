import type { SkImage } from '@shopify/react-native-skia';
import { limitLongEdge } from 'src/domain/geometry';
import { findAccentColor } from 'src/domain/logo/accentColor';
import { chooseAutoBackground } from 'src/domain/logo/autoBackground';
import { findContentBounds } from 'src/domain/logo/contentBounds';
import { LOGO_LONG_EDGE_PX } from 'src/domain/logo/logoRules';
import { detectMargin, type Margin } from 'src/domain/logo/margins';
import type { Pixels } from 'src/domain/logo/pixels';
import {
  LogoRefusedError,
  type Rect,
  type Size,
  type SkiaApi,
} from 'src/types';
import { IMAGE_FORMAT_PNG } from '../skiaEnums';
import {
  drawImageSmoothly,
  encodeSurface,
  getImageSize,
  runOnSurface,
} from '../skiaImages';
import type { LogoSource } from './logoSource';
import { readImagePixels, readSurfacePixels } from './readPixels';

/** A rectangle in fractions of an image's width and height, so it applies to a copy of any size. */
type Region = Rect;

const WHOLE_IMAGE: Region = { x: 0, y: 0, width: 1, height: 1 };
/** The largest error of a measured region, as a fraction of the image's longer side. */
const REGION_ERROR_FRACTION = 2 / LOGO_LONG_EDGE_PX;

export interface LogoContent {
  margin: Margin | null;
  region: Region;
}

function findContentRegion(pixels: Pixels, margin: Margin | null): Region {
  if (margin === null) {
    return WHOLE_IMAGE;
  }
  const bounds = findContentBounds(pixels, margin);
  if (bounds === null) {
    throw new LogoRefusedError(
      'blank',
      `every pixel is margin, kind=${margin.kind}`,
    );
  }
  return {
    x: bounds.x / pixels.width,
    y: bounds.y / pixels.height,
    width: bounds.width / pixels.width,
    height: bounds.height / pixels.height,
  };
}

/** Converts `region` to whole pixels of an image, grown on each side by a fraction of the image's longer side. */
function getPixelRect(
  region: Region,
  { width, height }: Size,
  outsetFraction: number = 0,
): Rect {
  const outsetPx = Math.ceil(outsetFraction * Math.max(width, height));
  const x = Math.max(0, Math.round(region.x * width) - outsetPx);
  const y = Math.max(0, Math.round(region.y * height) - outsetPx);
  const right = Math.round((region.x + region.width) * width) + outsetPx;
  const bottom = Math.round((region.y + region.height) * height) + outsetPx;
  return {
    x,
    y,
    width: Math.min(right, width) - x,
    height: Math.min(bottom, height) - y,
  };
}

/** Copies `rect` pixel for pixel. The caller disposes the result. */
function copyImageRect(skia: SkiaApi, image: SkImage, rect: Rect): SkImage {
  return runOnSurface(skia, rect, surface => {
    surface.getCanvas().drawImage(image, -rect.x, -rect.y);
    return surface.makeImageSnapshot();
  });
}

/** Crops the content's region, scales it down to 512 px and analyses it. */
export function cropLogo(
  skia: SkiaApi,
  image: SkImage,
  { margin, region }: LogoContent,
): LogoSource {
  const rect = getPixelRect(region, getImageSize(image));
  const size = limitLongEdge(rect, LOGO_LONG_EDGE_PX);
  const scaleX = size.width / rect.width;
  const scaleY = size.height / rect.height;
  return runOnSurface(skia, size, surface => {
    drawImageSmoothly(surface.getCanvas(), image, {
      x: -rect.x * scaleX,
      y: -rect.y * scaleY,
      width: image.width() * scaleX,
      height: image.height() * scaleY,
    });
    const pixels = readSurfacePixels(surface, size);
    return {
      pngBase64: encodeSurface(surface, size, IMAGE_FORMAT_PNG),
      size,
      autoBackground: chooseAutoBackground(pixels, margin),
      accentColor: findAccentColor(pixels),
    };
  });
}

/** Locates the logo in the whole image. Throws LogoRefusedError when the image is blank. */
export function findLogoContent(skia: SkiaApi, image: SkImage): LogoContent {
  const pixels = readImagePixels(skia, image);
  const margin = detectMargin(pixels);
  return { margin, region: findContentRegion(pixels, margin) };
}

/** Like cropLogo, for content that is too small in its image to be measured in one pass. */
export function remeasureAndCropLogo(
  skia: SkiaApi,
  image: SkImage,
  { margin, region }: LogoContent,
): LogoSource {
  // On a phone, every draw decodes an image that exceeds Skia's cache, so `image` is drawn only once.
  const croppedImage = copyImageRect(
    skia,
    image,
    getPixelRect(region, getImageSize(image), REGION_ERROR_FRACTION),
  );
  try {
    return cropLogo(skia, croppedImage, {
      margin,
      region: findContentRegion(readImagePixels(skia, croppedImage), margin),
    });
  } finally {
    croppedImage.dispose();
  }
}
