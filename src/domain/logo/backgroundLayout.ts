import { scalePixelSize } from 'src/domain/geometry';
import type { Rect, Size } from 'src/types';
import { LOGO_LONG_EDGE_PX } from './logoRules';

/** A fraction of the geometric mean of the sides, so that wide and square logos look equally padded. */
const PADDING_FRACTION = 0.13;
const CORNER_RADIUS_TO_PADDING = 0.9;

export interface BackgroundLayout {
  size: Size;
  cornerRadius: number;
  logoRect: Rect;
}

/** Centres a logo with even padding on a background whose longer side is LOGO_LONG_EDGE_PX. */
export function getBackgroundLayout(logoSize: Size): BackgroundLayout {
  const padding =
    PADDING_FRACTION * Math.sqrt(logoSize.width * logoSize.height);
  const paddedSize = {
    width: logoSize.width + 2 * padding,
    height: logoSize.height + 2 * padding,
  };
  const scale =
    LOGO_LONG_EDGE_PX / Math.max(paddedSize.width, paddedSize.height);
  const size = scalePixelSize(paddedSize, scale);
  const width = logoSize.width * scale;
  const height = logoSize.height * scale;
  return {
    size,
    cornerRadius: padding * scale * CORNER_RADIUS_TO_PADDING,
    logoRect: {
      x: (size.width - width) / 2,
      y: (size.height - height) / 2,
      width,
      height,
    },
  };
}
