import { formatHexColor } from 'src/domain/color';
import { scalePixelSize } from 'src/domain/geometry';
import type { Rect, Size } from 'src/types';
import { LOGO_BACKGROUND_COLORS, LOGO_LONG_EDGE_PX } from './logoRules';
import type { Margin } from './margins';

/** A fraction of the geometric mean of the sides, so that wide and square logos look equally padded. */
const PADDING_FRACTION = 0.13;
const CORNER_RADIUS_TO_PADDING = 0.9;
const FRAME_WIDTH_TO_PADDING = 0.4;

export interface BackgroundLayout {
  size: Size;
  paddingPx: number;
  logoRect: Rect;
}

export interface BackgroundFill {
  rect: Rect;
  color: string;
  cornerRadiusPx: number;
}

/**
 * Centres a logo with even padding on a background whose longer side is LOGO_LONG_EDGE_PX. All
 * lengths are whole pixels, because Skia does not anti-alias the edges of the logo's image.
 */
export function getBackgroundLayout(logoSize: Size): BackgroundLayout {
  const longEdgePx = Math.max(logoSize.width, logoSize.height);
  const unscaledPaddingPx =
    PADDING_FRACTION * Math.sqrt(logoSize.width * logoSize.height);
  const paddingPx = Math.round(
    (unscaledPaddingPx * LOGO_LONG_EDGE_PX) /
      (longEdgePx + 2 * unscaledPaddingPx),
  );
  const { width, height } = scalePixelSize(
    logoSize,
    (LOGO_LONG_EDGE_PX - 2 * paddingPx) / longEdgePx,
  );
  return {
    size: { width: width + 2 * paddingPx, height: height + 2 * paddingPx },
    paddingPx,
    logoRect: { x: paddingPx, y: paddingPx, width, height },
  };
}

/** Returns the rounded rectangles to draw behind the logo, from back to front. */
export function getBackgroundFills(
  { size, paddingPx }: BackgroundLayout,
  background: 'light' | 'dark',
  margin: Margin | null,
): BackgroundFill[] {
  const createFill = (color: string, insetPx: number = 0): BackgroundFill => ({
    rect: {
      x: insetPx,
      y: insetPx,
      width: size.width - 2 * insetPx,
      height: size.height - 2 * insetPx,
    },
    color,
    cornerRadiusPx: paddingPx * CORNER_RADIUS_TO_PADDING - insetPx,
  });
  if (margin?.kind !== 'white') {
    return [createFill(LOGO_BACKGROUND_COLORS[background])];
  }

  // Any colour but the logo's own white would show the edges of its crop as a box.
  const marginColor = formatHexColor(margin.color);
  return background === 'light'
    ? [createFill(marginColor)]
    : [
        createFill(LOGO_BACKGROUND_COLORS.dark),
        createFill(marginColor, paddingPx * FRAME_WIDTH_TO_PADDING),
      ];
}
