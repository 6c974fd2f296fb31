import sharp from 'sharp';
import { renderLogo } from 'src/imaging/logo/renderLogo';
import { decodeImage, drawShapes } from './images';
import { createTestContext, importLogoFile } from './testContext';

export const BLUE = '#1D4ED8';
export const RED = '#B91C1C';
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
const JPEG_TOLERANCE = 40;

export function drawRect(x, y, width, height, color = BLUE, attributes = '') {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}" ${attributes}/>`;
}

export function drawBackground(color) {
  return drawRect(0, 0, '100%', '100%', color);
}

/** Three bars, each a fifth of the width, which stand for letters and reach every side of the rectangle. */
export function drawWordmark(x, y, width, height, color = BLUE) {
  return [0, 2, 4]
    .map(index =>
      drawRect(x + (index * width) / 5, y, width / 5, height, color),
    )
    .join('');
}

export async function encodeImage(image) {
  return new Uint8Array(await image.toBuffer());
}

export function createPng(width, height, ...shapes) {
  return encodeImage(drawShapes(width, height, shapes.join('')).png());
}

/** Draws `shapes` on white. */
export function createJpeg(width, height, ...shapes) {
  return encodeImage(
    drawShapes(width, height, drawBackground(WHITE) + shapes.join('')).jpeg({
      quality: 95,
      chromaSubsampling: '4:4:4',
    }),
  );
}

/** Returns the `Pixels` that the logo rules take. */
export async function createPixels(width, height, ...shapes) {
  const image = drawShapes(width, height, shapes.join('')).ensureAlpha().raw();
  return { width, height, data: await encodeImage(image) };
}

/** Returns a PNG of `pixels` with repeatable noise of up to ±`amplitude` in each colour channel. */
export function createNoisyPng({ width, height, data }, amplitude) {
  let state = 1;
  const noisyData = Uint8ClampedArray.from(data, (value, index) => {
    state = (state * 48271) % 2147483647;
    const noise = (state % (2 * amplitude + 1)) - amplitude;
    return index % 4 === 3 ? value : value + noise;
  });
  return encodeImage(
    sharp(noisyData, { raw: { width, height, channels: 4 } }).png(),
  );
}

export function decodeBase64Image(base64) {
  return decodeImage(Buffer.from(base64, 'base64'));
}

export async function importSource(bytes) {
  return (await importLogoFile(await createTestContext(), bytes)).source;
}

/** Imports a file and returns the decoded image that the stamp and the report would place. */
export async function renderLogoFile(bytes, background = 'auto') {
  const context = await createTestContext();
  const { source } = await importLogoFile(context, bytes);
  return decodeBase64Image(
    renderLogo(context.services.graphics.skia, source, background).pngBase64,
  );
}

/** Returns the rectangle around the opaque pixels of a decoded image that are close to `hexColor`, or null. */
export function findColorBounds(image, hexColor, maxY = image.height) {
  const expectedPixel = [...Buffer.from(hexColor.slice(1), 'hex'), 255];
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let y = 0; y < maxY; y++) {
    for (let x = 0; x < image.width; x++) {
      const isMatch = image
        .getPixel(x, y)
        .every(
          (value, index) =>
            Math.abs(value - expectedPixel[index]) <= JPEG_TOLERANCE,
        );
      if (isMatch) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + 1);
        bottom = y + 1;
      }
    }
  }
  return left < right
    ? { x: left, y: top, width: right - left, height: bottom - top }
    : null;
}
