import { getContrastRatio, parseHexColor, type Rgb } from 'src/domain/color';
import type { ResolvedLogoBackground } from 'src/types';
import { LOGO_BACKGROUND_COLORS } from './logoRules';
import type { MarginKind } from './margins';
import {
  ALPHA_OFFSET,
  BYTES_PER_PIXEL,
  MIN_COLORED_ALPHA,
  readColor,
  type Pixels,
} from './pixels';

const MIN_OUTLINE_CONTRAST = 2;
const MAX_LOW_CONTRAST_FRACTION = 0.1;

/** Returns the colours of the visible pixels that touch a transparent pixel or the image's edge. */
function collectOutlineColors({ data, width, height }: Pixels): Rgb[] {
  const rowLength = width * BYTES_PER_PIXEL;
  const colors: Rgb[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const alphaOffset = y * rowLength + x * BYTES_PER_PIXEL + ALPHA_OFFSET;
      if (data[alphaOffset] < MIN_COLORED_ALPHA) {
        continue;
      }
      const isOnEdge =
        x === 0 || y === 0 || x === width - 1 || y === height - 1;
      const hasTransparentNeighbor =
        data[alphaOffset - BYTES_PER_PIXEL] < MIN_COLORED_ALPHA ||
        data[alphaOffset + BYTES_PER_PIXEL] < MIN_COLORED_ALPHA ||
        data[alphaOffset - rowLength] < MIN_COLORED_ALPHA ||
        data[alphaOffset + rowLength] < MIN_COLORED_ALPHA;
      if (isOnEdge || hasTransparentNeighbor) {
        colors.push(readColor(data, alphaOffset - ALPHA_OFFSET));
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
  marginKind: MarginKind,
): ResolvedLogoBackground {
  if (marginKind === 'colored') {
    return 'none';
  }
  if (marginKind === 'white') {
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
