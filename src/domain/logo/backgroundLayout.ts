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
  padding: number;
  logoRect: Rect;
}

export interface BackgroundFill {
  rect: Rect;
  color: string;
  cornerRadius: number;
}

/**
 * Centres a logo with even padding on a background whose longer side is LOGO_LONG_EDGE_PX. All
 * lengths are whole pixels, because Skia does not anti-alias the edges of the logo's image.
 */
export function getBackgroundLayout(logoSize: Size): BackgroundLayout {
  const longEdge = Math.max(logoSize.width, logoSize.height);
  const unscaledPadding =
    PADDING_FRACTION * Math.sqrt(logoSize.width * logoSize.height);
  const padding = Math.round(
    (unscaledPadding * LOGO_LONG_EDGE_PX) / (longEdge + 2 * unscaledPadding),
  );
  const { width, height } = scalePixelSize(
    logoSize,
    (LOGO_LONG_EDGE_PX - 2 * padding) / longEdge,
  );
  return {
    size: { width: width + 2 * padding, height: height + 2 * padding },
    padding,
    logoRect: { x: padding, y: padding, width, height },
  };
}

/** Returns the rounded rectangles to draw behind the logo, from back to front. */
export function getBackgroundFills(
  { size, padding }: BackgroundLayout,
  background: 'light' | 'dark',
  margin: Margin | null,
): BackgroundFill[] {
  const createFill = (color: string, inset: number = 0): BackgroundFill => ({
    rect: {
      x: inset,
      y: inset,
      width: size.width - 2 * inset,
      height: size.height - 2 * inset,
    },
    color,
    cornerRadius: padding * CORNER_RADIUS_TO_PADDING - inset,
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
        createFill(marginColor, padding * FRAME_WIDTH_TO_PADDING),
      ];
}
