import { getContrastRatio, parseHexColor, type Rgb } from 'src/domain/color';
import type { ResolvedLogoBackground } from 'src/types';
import { LOGO_BACKGROUND_COLORS } from './logoRules';
import type { Margin } from './margins';
import {
  ALPHA_OFFSET,
  BYTES_PER_PIXEL,
  readColor,
  type Pixels,
} from './pixels';

const MIN_OUTLINE_CONTRAST = 2;
const MAX_LOW_CONTRAST_FRACTION = 0.1;
/** A fraction of the logo's largest alpha. The alpha of a soft shadow falls in smaller steps. */
const MIN_OUTLINE_STEP_FRACTION = 0.2;

function findMaxAlpha({ data }: Pixels): number {
  let maxAlpha = 0;
  for (
    let offset = 0;
    offset < data.length && maxAlpha < 255;
    offset += BYTES_PER_PIXEL
  ) {
    maxAlpha = Math.max(maxAlpha, data[offset + ALPHA_OFFSET]);
  }
  return maxAlpha;
}

/** An anti-aliased pixel can carry the colour of a matte, so its most opaque neighbour stands for it. */
function readSolidColor(
  { data, width, height }: Pixels,
  x: number,
  y: number,
): Rgb {
  let solidOffset = (y * width + x) * BYTES_PER_PIXEL;
  for (let row = Math.max(0, y - 1); row < Math.min(height, y + 2); row++) {
    for (
      let column = Math.max(0, x - 1);
      column < Math.min(width, x + 2);
      column++
    ) {
      const offset = (row * width + column) * BYTES_PER_PIXEL;
      if (data[offset + ALPHA_OFFSET] > data[solidOffset + ALPHA_OFFSET]) {
        solidOffset = offset;
      }
    }
  }
  return readColor(data, solidOffset);
}

/** Returns the colours of the pixels that touch a much more transparent pixel or the image's edge. */
function collectOutlineColors(pixels: Pixels): Rgb[] {
  const { data, width, height } = pixels;
  const minAlphaStep = findMaxAlpha(pixels) * MIN_OUTLINE_STEP_FRACTION;
  const rowLength = width * BYTES_PER_PIXEL;
  const colors: Rgb[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const alphaOffset = y * rowLength + x * BYTES_PER_PIXEL + ALPHA_OFFSET;
      const maxNeighborAlpha = data[alphaOffset] - minAlphaStep;
      if (maxNeighborAlpha < 0) {
        continue;
      }
      const isOnEdge =
        x === 0 || y === 0 || x === width - 1 || y === height - 1;
      if (
        isOnEdge ||
        data[alphaOffset - BYTES_PER_PIXEL] <= maxNeighborAlpha ||
        data[alphaOffset + BYTES_PER_PIXEL] <= maxNeighborAlpha ||
        data[alphaOffset - rowLength] <= maxNeighborAlpha ||
        data[alphaOffset + rowLength] <= maxNeighborAlpha
      ) {
        colors.push(readSolidColor(pixels, x, y));
      }
    }
  }
  return colors;
}

function countLowContrastColors(
  colors: Rgb[],
  backgroundHexColor: string,
): number {
  const background = parseHexColor(backgroundHexColor);
  return colors.filter(
    color => getContrastRatio(color, background) < MIN_OUTLINE_CONTRAST,
  ).length;
}

/** Chooses what the Auto background means for a trimmed logo. */
export function chooseAutoBackground(
  pixels: Pixels,
  margin: Margin | null,
): ResolvedLogoBackground {
  if (margin === null) {
    return 'none';
  }
  if (margin.kind === 'white') {
    return 'light';
  }
  const outline = collectOutlineColors(pixels);
  const maxLowContrastCount = outline.length * MAX_LOW_CONTRAST_FRACTION;
  const shouldBeDark =
    countLowContrastColors(outline, LOGO_BACKGROUND_COLORS.light) >
      maxLowContrastCount &&
    countLowContrastColors(outline, LOGO_BACKGROUND_COLORS.dark) <
      maxLowContrastCount;
  return shouldBeDark ? 'dark' : 'light';
}
