import sharp from 'sharp';

export async function createSolidJpeg({
  width = 600,
  height = 800,
  color = '#FFFFFF',
} = {}) {
  const image = sharp({
    create: { width, height, channels: 3, background: color },
  });
  return new Uint8Array(await image.jpeg().toBuffer());
}

/** Draws SVG `shapes` on a transparent canvas. Returns a sharp image, for the caller to encode. */
export function drawShapes(width, height, shapes) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );
}

/** Returns a PNG of a disc on a transparent canvas with wide margins. */
export async function createLogoPng(color = '#EA580C') {
  const image = drawShapes(
    400,
    300,
    `<circle cx="200" cy="150" r="100" fill="${color}"/>`,
  );
  return new Uint8Array(await image.png().toBuffer());
}

/** Decodes with libvips, which is independent of the Skia that drew the image. */
export async function decodeImage(bytes) {
  const { data, info } = await sharp(Buffer.from(bytes))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  /** Returns `[red, green, blue, alpha]`. */
  function getPixel(x, y) {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [data[offset], data[offset + 1], data[offset + 2], data[offset + 3]];
  }

  return { width, height, getPixel };
}
