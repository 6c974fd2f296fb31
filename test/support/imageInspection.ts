import exifr from 'exifr';
import sharp from 'sharp';

const COLOR_TOLERANCE = 12;
const JPEG_TOLERANCE = 40;

const NAMED_COLORS = {
  white: [255, 255, 255],
  black: [0, 0, 0],
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  // 62% black over white.
  band: [97, 97, 97],
};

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

/** Returns a key of NAMED_COLORS, or the channel values when none matches. */
export function getColorName(image, x, y) {
  const pixel = image.getPixel(x, y);
  const match = Object.entries(NAMED_COLORS).find(([, channels]) =>
    channels.every(
      (value, index) => Math.abs(value - pixel[index]) <= COLOR_TOLERANCE,
    ),
  );
  return match?.[0] ?? pixel.join();
}

/** Measures the band of a white photo along the left edge, where there is no text. */
export function getBandHeight(image) {
  let height = 0;
  while (getColorName(image, 0, image.height - 1 - height) === 'band') {
    height++;
  }
  return height;
}

/** Returns the x of each column in which the band of a white photo has white pixels. */
export function findTextColumns(image) {
  const bandHeight = getBandHeight(image);
  const top = image.height - bandHeight;
  const columns = Array.from({ length: image.width }, (_, index) => index);
  const rows = Array.from({ length: bandHeight }, (_, index) => top + index);
  return columns.filter(x => rows.some(y => image.getPixel(x, y)[0] > 176));
}

/** Counts the pixels that differ by more than JPEG compression explains. */
export async function countChangedPixels(firstBytes, secondBytes) {
  const [first, second] = await Promise.all(
    [firstBytes, secondBytes].map(bytes =>
      sharp(Buffer.from(bytes)).greyscale().raw().toBuffer(),
    ),
  );
  if (first.length !== second.length) {
    throw new Error(
      `The pixel counts differ: ${first.length} and ${second.length}`,
    );
  }
  return first.filter(
    (value, index) =>
      value > second[index] + JPEG_TOLERANCE ||
      value < second[index] - JPEG_TOLERANCE,
  ).length;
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

/** Reads the tags with exifr, which shares no code with the writer. */
export function readExif(bytes) {
  return exifr.parse(Buffer.from(bytes), {
    reviveValues: false,
    translateValues: false,
  });
}
