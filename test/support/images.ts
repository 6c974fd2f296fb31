import { createHash } from 'node:crypto';
import sharp from 'sharp';

/** At this size of detail, a scaled copy compresses about as poorly as a photo of a city's roofs. */
const DETAIL_SIZE_PX = 24;

/** The transform that turns an upright image into the pixels stored under each EXIF orientation. */
const STORED_TRANSFORMS = {
  1: { isMirrored: false, angleDegrees: 0 },
  2: { isMirrored: true, angleDegrees: 0 },
  3: { isMirrored: false, angleDegrees: 180 },
  4: { isMirrored: true, angleDegrees: 180 },
  5: { isMirrored: true, angleDegrees: 270 },
  6: { isMirrored: false, angleDegrees: 270 },
  7: { isMirrored: true, angleDegrees: 90 },
  8: { isMirrored: false, angleDegrees: 90 },
};

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

export async function encodeImage(image) {
  return new Uint8Array(await image.toBuffer());
}

/** Draws SVG `shapes` on a transparent canvas. Returns a sharp image, for the caller to encode. */
export function drawShapes(width, height, shapes) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );
}

export async function createSolidJpeg({
  width = 600,
  height = 800,
  color = '#FFFFFF',
} = {}) {
  const image = sharp({
    create: { width, height, channels: 3, background: color },
  });
  return encodeImage(image.jpeg());
}

/** Returns a JPEG that shows as white, 600 × 800, with a red top left corner. */
export async function createOrientedJpeg(orientation) {
  const { isMirrored, angleDegrees } = STORED_TRANSFORMS[orientation];
  const upright = drawShapes(
    600,
    800,
    '<rect width="600" height="800" fill="#FFF"/><rect width="200" height="200" fill="#F00"/>',
  );
  const mirrored = await upright.flop(isMirrored).png().toBuffer();
  const stored = sharp(mirrored)
    .rotate(angleDegrees)
    .withMetadata({ orientation });
  return encodeImage(stored.jpeg());
}

/** Returns enlarged noise. Each `seed` gives a different image, and the same one on every run. */
export async function createDetailedJpeg(width, height, seed = 0) {
  const raw = {
    width: Math.round(width / DETAIL_SIZE_PX),
    height: Math.round(height / DETAIL_SIZE_PX),
    channels: 3,
  };
  const noise = createHash('shake128', {
    outputLength: raw.width * raw.height * raw.channels,
  })
    .update(String(seed))
    .digest();
  const image = sharp(noise, { raw }).resize(width, height, {
    kernel: 'linear',
  });
  return encodeImage(image.jpeg({ optimizeCoding: false }));
}
