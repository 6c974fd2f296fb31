import {
  formatHexColor,
  getContrastRatio,
  getHueDegrees,
  type Rgb,
} from 'src/domain/color';
import { NEUTRAL_ACCENT_COLOR } from './logoRules';
import {
  ALPHA_OFFSET,
  BYTES_PER_PIXEL,
  readColor,
  type Pixels,
} from './pixels';

const WHITE: Rgb = [255, 255, 255];
const MIN_TEXT_CONTRAST = 4.5;
const DARKENING_FACTOR = 0.97;
const SAMPLE_STEP_PX = 3;
/** Below this alpha, the unpremultiplied colour of a pixel is too imprecise to analyse. */
const MIN_COLORED_ALPHA = 64;
/** The difference between the largest and the smallest channel. */
const MIN_CHROMA = 48;
/** Chroma divided by the largest channel. A paler tint turns grey when it is darkened. */
const MIN_SATURATION = 0.3;
/** Compression noise around a neutral logo stays below this fraction of its visible pixels. */
const MIN_SATURATED_FRACTION = 0.01;
const HUE_BIN_COUNT = 12;
const CHANNEL_BIN_WIDTH = 32;

function sampleVisibleColors({ data, width, height }: Pixels): Rgb[] {
  const colors: Rgb[] = [];
  for (let y = 0; y < height; y += SAMPLE_STEP_PX) {
    for (let x = 0; x < width; x += SAMPLE_STEP_PX) {
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      if (data[offset + ALPHA_OFFSET] >= MIN_COLORED_ALPHA) {
        colors.push(readColor(data, offset));
      }
    }
  }
  return colors;
}

function isSaturated([red, green, blue]: Rgb): boolean {
  const maxChannel = Math.max(red, green, blue);
  const chroma = maxChannel - Math.min(red, green, blue);
  return chroma >= Math.max(MIN_CHROMA, maxChannel * MIN_SATURATION);
}

function getHueKey(color: Rgb): number {
  return (
    Math.round((getHueDegrees(color) / 360) * HUE_BIN_COUNT) % HUE_BIN_COUNT
  );
}

function getShadeKey(color: Rgb): number {
  return color.reduce(
    (key, channel) => key * 256 + Math.floor(channel / CHANNEL_BIN_WIDTH),
    0,
  );
}

function findLargestBin(colors: Rgb[], getKey: (color: Rgb) => number): Rgb[] {
  const bins = new Map<number, Rgb[]>();
  for (const color of colors) {
    const key = getKey(color);
    const bin = bins.get(key) ?? [];
    bin.push(color);
    bins.set(key, bin);
  }
  return Array.from(bins.values()).sort(
    (first, second) => second.length - first.length,
  )[0];
}

/** Returns the most common shade of the most common hue, so that a gradient counts as one colour. */
function findDominantColor(colors: Rgb[]): Rgb {
  const largestBin = findLargestBin(
    findLargestBin(colors, getHueKey),
    getShadeKey,
  );
  const getMeanChannel = (index: number): number =>
    Math.round(
      largestBin.reduce((sum, color) => sum + color[index], 0) /
        largestBin.length,
    );
  return [getMeanChannel(0), getMeanChannel(1), getMeanChannel(2)];
}

function darkenForWhiteText(color: Rgb): Rgb {
  let darkenedColor = color;
  while (getContrastRatio(darkenedColor, WHITE) < MIN_TEXT_CONTRAST) {
    darkenedColor = darkenedColor.map(channel =>
      Math.floor(channel * DARKENING_FACTOR),
    ) as Rgb;
  }
  return darkenedColor;
}

/** Returns the logo's dominant saturated colour as `#RRGGBB`, dark enough to carry white text. */
export function findAccentColor(pixels: Pixels): string {
  const visibleColors = sampleVisibleColors(pixels);
  const saturatedColors = visibleColors.filter(isSaturated);
  if (saturatedColors.length <= visibleColors.length * MIN_SATURATED_FRACTION) {
    return NEUTRAL_ACCENT_COLOR;
  }
  return formatHexColor(darkenForWhiteText(findDominantColor(saturatedColors)));
}
