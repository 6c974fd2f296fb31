import type {
  ImageFormat,
  SkCanvas,
  SkData,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';
import type { Graphics, Rect, Size, SkiaApi } from 'src/types';
import { FILTER_MODE_LINEAR, MIPMAP_MODE_LINEAR } from './skiaEnums';

const MIN_CUBIC_SCALE = 0.5;
const CATMULL_ROM = { b: 0, c: 0.5 };

export function createRect(size: Size): Rect {
  return { x: 0, y: 0, width: size.width, height: size.height };
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Consumes `data`. Pixels are decoded at the first draw, with the EXIF orientation applied. */
export function createImage(skia: SkiaApi, data: SkData): SkImage {
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new Error(
      'MakeImageFromEncoded returned null: the data is not a supported image',
    );
  }
  return image;
}

/** The caller disposes the image. */
export async function loadImage(
  graphics: Graphics,
  path: string,
): Promise<SkImage> {
  return createImage(graphics.skia, await graphics.loadImageData(path));
}

/** Passes the image at `path` to `processImage`, then disposes it. */
export async function runWithImage<T>(
  graphics: Graphics,
  path: string,
  processImage: (image: SkImage) => T | Promise<T>,
): Promise<T> {
  const image = await loadImage(graphics, path);
  try {
    return await processImage(image);
  } finally {
    image.dispose();
  }
}

/** Returns the upright size without decoding pixels. */
export function readImageSize(graphics: Graphics, path: string): Promise<Size> {
  return runWithImage(graphics, path, getImageSize);
}

/** Creates a CPU surface, which has no texture size limit and also works in the background. */
export function createSurface(
  skia: SkiaApi,
  { width, height }: Size,
): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(
      `Surface.Make returned null: width=${width}, height=${height}`,
    );
  }
  return surface;
}

/** Runs `draw` on a temporary transparent surface. */
export function runOnSurface<T>(
  skia: SkiaApi,
  size: Size,
  draw: (surface: SkSurface) => T,
): T {
  const surface = createSurface(skia, size);
  try {
    surface.getCanvas().clear(skia.Color('transparent'));
    return draw(surface);
  } finally {
    surface.dispose();
  }
}

/** Encodes the top left `size` of the surface as base64. */
export function encodeSurface(
  surface: SkSurface,
  size: Size,
  format: ImageFormat,
  quality: number = 100,
): string {
  const snapshot = surface.makeImageSnapshot(createRect(size));
  try {
    const base64 = snapshot.encodeToBase64(format, quality);
    if (!base64) {
      throw new Error(
        `encodeToBase64 returned null: format=${format}, width=${size.width}, height=${size.height}`,
      );
    }
    return base64;
  } finally {
    snapshot.dispose();
  }
}

/** Cubic sampling is sharpest, but it skips source pixels below half size, where mipmaps take over. */
export function drawImageSmoothly(
  canvas: SkCanvas,
  image: SkImage,
  destination: Rect,
): void {
  const scaleX = destination.width / image.width();
  const scaleY = destination.height / image.height();
  // The drawImageRect methods use a strict source constraint, with which Skia ignores mipmaps.
  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(scaleX, scaleY);
  if (scaleX >= MIN_CUBIC_SCALE) {
    canvas.drawImageCubic(image, 0, 0, CATMULL_ROM.b, CATMULL_ROM.c);
  } else {
    canvas.drawImageOptions(
      image,
      0,
      0,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_LINEAR,
    );
  }
  canvas.restore();
}

export function fillRect(
  skia: SkiaApi,
  canvas: SkCanvas,
  rect: Rect,
  color: string,
  cornerRadiusPx: number = 0,
): void {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  canvas.drawRRect({ rect, rx: cornerRadiusPx, ry: cornerRadiusPx }, paint);
  paint.dispose();
}
