import type { Size } from 'src/types';

/** Returns the largest size with `aspectRatio` (width divided by height) that fits in `box`. */
export function fitAspectRatio(aspectRatio: number, box: Size): Size {
  const width = Math.min(box.width, box.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Multiplies both sides by `scale`, rounding each to at least 1 whole pixel. */
export function scalePixelSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Scales `size` down, never up, so that its longer side is at most `maxLongEdgePx`. */
export function limitLongEdge(size: Size, maxLongEdgePx: number): Size {
  const longEdgePx = Math.max(size.width, size.height);
  return scalePixelSize(size, Math.min(1, maxLongEdgePx / longEdgePx));
}
