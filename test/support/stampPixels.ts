import sharp from 'sharp';
import { drawShapes } from './images';

const COLOR_TOLERANCE = 12;
const NAMED_COLORS = {
  white: [255, 255, 255],
  black: [0, 0, 0],
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  // 62% black over white.
  band: [97, 97, 97],
};

/** The transform that turns an upright image into the pixels stored under each EXIF orientation. */
const STORED_TRANSFORMS = {
  1: { isMirrored: false, angle: 0 },
  2: { isMirrored: true, angle: 0 },
  3: { isMirrored: false, angle: 180 },
  4: { isMirrored: true, angle: 180 },
  5: { isMirrored: true, angle: 270 },
  6: { isMirrored: false, angle: 270 },
  7: { isMirrored: true, angle: 90 },
  8: { isMirrored: false, angle: 90 },
};

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Returns a JPEG that shows as white, 600 × 800, with a red top left corner. */
export async function createOrientedJpeg(orientation) {
  const { isMirrored, angle } = STORED_TRANSFORMS[orientation];
  const upright = drawShapes(
    600,
    800,
    '<rect width="600" height="800" fill="#FFF"/><rect width="200" height="200" fill="#F00"/>',
  );
  const mirrored = await upright.flop(isMirrored).png().toBuffer();
  const stored = sharp(mirrored).rotate(angle).withMetadata({ orientation });
  return new Uint8Array(await stored.jpeg().toBuffer());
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
export function findTextColumns(
  image,
  top = image.height - getBandHeight(image),
  bottom = image.height,
) {
  const columns = Array.from({ length: image.width }, (_, index) => index);
  const rows = Array.from({ length: bottom - top }, (_, index) => top + index);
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
    (value, index) => value > second[index] + 40 || value < second[index] - 40,
  ).length;
}
