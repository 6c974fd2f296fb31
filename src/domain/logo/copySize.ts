import { scalePixelSize } from 'src/domain/geometry';
import type { Size } from 'src/types';

/**
 * The resizer rounds each side to whole pixels. That distorts a very short side, and a side that
 * rounds to 0 crashes the app on both platforms.
 */
const MIN_COPY_SHORT_EDGE_PX = 128;

export interface LogoFileSizes {
  /** As encoded, before the EXIF orientation is applied. */
  storedSize: Size;
  uprightSize: Size;
}

/** Returns the `maxSize` with which the resizer scales a file by at least `scale`, and never up. */
export function getCopyMaxSize(
  { storedSize, uprightSize }: LogoFileSizes,
  scale: number,
): Size {
  const minScale =
    MIN_COPY_SHORT_EDGE_PX / Math.min(uprightSize.width, uprightSize.height);
  const size = scalePixelSize(
    uprightSize,
    Math.min(1, Math.max(scale, minScale)),
  );
  if (storedSize.width === uprightSize.width) {
    return size;
  }
  // iOS fits a rotated image into maxSize twice: as stored, then upright.
  const longEdgePx = Math.max(size.width, size.height);
  return { width: longEdgePx, height: longEdgePx };
}
