import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import { limitLongEdge } from 'src/domain/geometry';
import { findAccentColor } from 'src/domain/logo/accentColor';
import { chooseAutoBackground } from 'src/domain/logo/autoBackground';
import { LOGO_LONG_EDGE_PX } from 'src/domain/logo/logoRules';
import {
  detectMarginKind,
  findContentBounds,
  type MarginKind,
} from 'src/domain/logo/margins';
import type { Pixels } from 'src/domain/logo/pixels';
import {
  LogoRefusedError,
  type Rect,
  type Size,
  type SkiaApi,
} from 'src/types';
import {
  ALPHA_TYPE_UNPREMULTIPLIED,
  COLOR_TYPE_RGBA_8888,
  IMAGE_FORMAT_PNG,
} from '../skiaEnums';
import { drawImageSmoothly, encodeSurface, runOnSurface } from '../skiaImages';
import type { LogoSource } from './logoSource';

/** A rectangle in fractions of an image's width and height, so it applies to a copy of any size. */
type Region = Rect;

const WHOLE_IMAGE: Region = { x: 0, y: 0, width: 1, height: 1 };

export interface LogoContent {
  marginKind: MarginKind;
  region: Region;
}

/** Draws `region` at no more than 512 px, which bounds every JavaScript loop over its pixels. */
function runOnRegion<T>(
  skia: SkiaApi,
  image: SkImage,
  region: Region,
  read: (surface: SkSurface, size: Size) => T,
): T {
  const size = limitLongEdge(
    {
      width: region.width * image.width(),
      height: region.height * image.height(),
    },
    LOGO_LONG_EDGE_PX,
  );
  const width = size.width / region.width;
  const height = size.height / region.height;
  return runOnSurface(skia, size, surface => {
    drawImageSmoothly(surface.getCanvas(), image, {
      x: -region.x * width,
      y: -region.y * height,
      width,
      height,
    });
    return read(surface, size);
  });
}

function readPixels(surface: SkSurface, size: Size): Pixels {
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

/** Shrinks `region` to the content of `pixels`, which show that region. */
function trimRegion(
  region: Region,
  pixels: Pixels,
  marginKind: MarginKind,
): Region {
  const bounds = findContentBounds(pixels, marginKind);
  if (bounds === null) {
    throw new LogoRefusedError(
      'blank',
      `every pixel is margin, marginKind=${marginKind}`,
    );
  }
  const scaleX = region.width / pixels.width;
  const scaleY = region.height / pixels.height;
  return {
    x: region.x + bounds.x * scaleX,
    y: region.y + bounds.y * scaleY,
    width: bounds.width * scaleX,
    height: bounds.height * scaleY,
  };
}

/** Grows a span by the error of a 512 px measurement, out to whole pixels of a side that has `pixelCount`. */
function expandSpan(
  start: number,
  length: number,
  pixelCount: number,
  longEdgePx: number,
): [start: number, length: number] {
  const errorPx = (2 * longEdgePx) / LOGO_LONG_EDGE_PX;
  const startPx = Math.max(0, Math.floor(start * pixelCount - errorPx));
  const endPx = Math.min(
    pixelCount,
    Math.ceil((start + length) * pixelCount + errorPx),
  );
  return [startPx / pixelCount, (endPx - startPx) / pixelCount];
}

function expandRegion(region: Region, image: SkImage): Region {
  const longEdgePx = Math.max(image.width(), image.height());
  const [x, width] = expandSpan(
    region.x,
    region.width,
    image.width(),
    longEdgePx,
  );
  const [y, height] = expandSpan(
    region.y,
    region.height,
    image.height(),
    longEdgePx,
  );
  return { x, y, width, height };
}

/** Locates the logo in the whole image, to within about 1/512 of the image's longer side. */
export function findLogoContent(skia: SkiaApi, image: SkImage): LogoContent {
  const pixels = runOnRegion(skia, image, WHOLE_IMAGE, readPixels);
  const marginKind = detectMarginKind(pixels);
  return { marginKind, region: trimRegion(WHOLE_IMAGE, pixels, marginKind) };
}

/** Measures the located content again at full resolution, then crops, scales and analyses it. */
export function cropLogo(
  skia: SkiaApi,
  image: SkImage,
  { marginKind, region }: LogoContent,
): LogoSource {
  const searchRegion = expandRegion(region, image);
  const exactRegion = trimRegion(
    searchRegion,
    runOnRegion(skia, image, searchRegion, readPixels),
    marginKind,
  );
  return runOnRegion(skia, image, exactRegion, (surface, size) => {
    const pixels = readPixels(surface, size);
    return {
      pngBase64: encodeSurface(surface, size, IMAGE_FORMAT_PNG),
      size,
      autoBackground: chooseAutoBackground(pixels, marginKind),
      accentColor: findAccentColor(pixels),
    };
  });
}
