import sharp from 'sharp';
import { drawShapes, encodeImage } from './images';

export const BLUE = '#1D4ED8';
export const RED = '#B91C1C';
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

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

/** Returns a PNG of a disc on a transparent canvas with wide margins. */
export function createLogoPng(color = '#EA580C') {
  return createPng(
    400,
    300,
    `<circle cx="200" cy="150" r="100" fill="${color}"/>`,
  );
}
