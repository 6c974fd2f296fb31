import { createHash } from 'node:crypto';
import sharp from 'sharp';

/** At this size of detail, a scaled copy compresses about as poorly as a photo of a city's roofs. */
const DETAIL_SIZE_PX = 24;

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
  return new Uint8Array(await image.jpeg({ optimizeCoding: false }).toBuffer());
}
