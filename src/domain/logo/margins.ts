import type { Rgb } from 'src/domain/color';
import {
  ALPHA_OFFSET,
  BYTES_PER_PIXEL,
  readColor,
  type Pixels,
} from './pixels';

const MIN_OPAQUE_ALPHA = 250;
/** Off-white down to #EBEBEB, or an opacity of up to 8%. */
const MAX_MARGIN_INTENSITY = 20;
const BASE_TOLERANCES = { transparent: 7, white: 12 };
/** Turns the distance from the median to the upper quartile into about four standard deviations. */
const NOISE_TOLERANCE_FACTOR = 6;
const MAX_NOISE_TOLERANCE = 18;
const MIN_EMPTY_BORDER_FRACTION = 1 / 3;
const MIN_LETTER_GAP_FRACTION = 0.1;
/** Exporters and resizers blend the outermost pixels, so the border is read just inside them. */
const BORDER_INSET_FRACTION = 1 / 256;

/** The empty area around a logo. A pixel above `maxIntensity` is content. */
export type Margin =
  | { kind: 'transparent'; maxIntensity: number }
  | { kind: 'white'; maxIntensity: number; color: Rgb };

/** A pixel's intensity is its distance from a perfect margin, from 0 to 255. */
export const INTENSITY_READERS: Record<
  Margin['kind'],
  (data: Uint8Array, offset: number) => number
> = {
  transparent: (data, offset) => data[offset + ALPHA_OFFSET],
  white: (data, offset) =>
    (255 - Math.min(data[offset], data[offset + 1], data[offset + 2])) *
    (data[offset + ALPHA_OFFSET] / 255),
};

function getBorderInsetPx({ width, height }: Pixels): number {
  const insetPx = Math.max(width, height) * BORDER_INSET_FRACTION;
  return Math.floor(Math.min(insetPx, width / 4, height / 4));
}

function hasTransparency(pixels: Pixels): boolean {
  const { data, width, height } = pixels;
  const insetPx = getBorderInsetPx(pixels);
  for (let y = insetPx; y < height - insetPx; y++) {
    for (let x = insetPx; x < width - insetPx; x++) {
      const alpha = data[(y * width + x) * BYTES_PER_PIXEL + ALPHA_OFFSET];
      if (alpha < MIN_OPAQUE_ALPHA) {
        return true;
      }
    }
  }
  return false;
}

/** Returns the offsets of the border's empty pixels, or none when they are too few to be a margin. */
function sampleMargin(pixels: Pixels, kind: Margin['kind']): number[] {
  const { data, width, height } = pixels;
  const insetPx = getBorderInsetPx(pixels);
  const columns = [insetPx, width - 1 - insetPx];
  const rows = [insetPx, height - 1 - insetPx];
  const getOffset = (x: number, y: number): number =>
    (y * width + x) * BYTES_PER_PIXEL;
  const isEmpty = (offset: number): boolean =>
    INTENSITY_READERS[kind](data, offset) <= MAX_MARGIN_INTENSITY;
  const getEmptyFraction = (offsets: number[]): number =>
    offsets.filter(isEmpty).length / offsets.length;
  const listPositions = (length: number): number[] =>
    Array.from({ length: length - 2 * insetPx }, (_, index) => insetPx + index);

  const horizontalSides = rows.map(y =>
    listPositions(width).map(x => getOffset(x, y)),
  );
  const verticalSides = columns.map(x =>
    listPositions(height).map(y => getOffset(x, y)),
  );
  const border = [...horizontalSides, ...verticalSides].flat();
  const corners = rows.flatMap(y => columns.map(x => getOffset(x, y)));

  const hasEmptyBorder = getEmptyFraction(border) >= MIN_EMPTY_BORDER_FRACTION;
  const isRoundedIcon = corners.every(isEmpty);
  const isCroppedWordmark = horizontalSides.every(
    side => getEmptyFraction(side) >= MIN_LETTER_GAP_FRACTION,
  );
  return hasEmptyBorder || isRoundedIcon || isCroppedWordmark
    ? border.filter(isEmpty)
    : [];
}

/** Measures the margin's tone and noise. Returns null for a coloured background, which is part of the design. */
export function detectMargin(pixels: Pixels): Margin | null {
  const kind = hasTransparency(pixels) ? 'transparent' : 'white';
  const samples = sampleMargin(pixels, kind)
    .map(offset => ({
      color: readColor(pixels.data, offset),
      intensity: INTENSITY_READERS[kind](pixels.data, offset),
    }))
    .sort((first, second) => first.intensity - second.intensity);
  if (samples.length === 0) {
    return kind === 'transparent'
      ? { kind, maxIntensity: BASE_TOLERANCES[kind] }
      : null;
  }

  const median = samples[Math.floor(samples.length * 0.5)];
  const upperQuartile = samples[Math.floor(samples.length * 0.75)];
  const noiseTolerance = Math.min(
    MAX_NOISE_TOLERANCE,
    (upperQuartile.intensity - median.intensity) * NOISE_TOLERANCE_FACTOR,
  );
  const maxIntensity =
    median.intensity + BASE_TOLERANCES[kind] + noiseTolerance;
  return kind === 'white'
    ? { kind, maxIntensity, color: median.color }
    : { kind, maxIntensity };
}
