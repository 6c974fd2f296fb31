import type { PaperSize, Report, Size } from 'src/types';

// With a fixed pixel width, Chromium and WebKit print at the same scale. A page is 22 px shorter
// than its sheet, so that rounding never spills onto a blank sheet.
export const PAGE_SIZES_PX: Record<PaperSize, Size> = {
  a4: { width: 794, height: 1100 },
  letter: { width: 816, height: 1034 },
};
export const PAGE_MARGIN_PX = 48;
/** The strip of a photo's frame that holds the photo's number, so that the number hides nothing. */
export const NUMBER_GUTTER_PX = 42;

export interface FrameLayout {
  /** True when the photo spans the frame, with the gutters above and below it instead of beside it. */
  isFullWidth: boolean;
  /** Above this height the photo cannot grow, and the frame would only push the caption away from it. */
  maxHeightPx: number;
}

export function getFrameLayout(
  photoSize: Size,
  perPage: Report['perPage'],
  paperSize: PaperSize,
): FrameLayout {
  const aspectRatio = photoSize.width / photoSize.height;
  const frameWidthPx = PAGE_SIZES_PX[paperSize].width - 2 * PAGE_MARGIN_PX;
  const guttersPx = 2 * NUMBER_GUTTER_PX;
  const isFullWidth = perPage === 1 && aspectRatio > 1;
  const maxHeightPx = isFullWidth
    ? Math.ceil(frameWidthPx / aspectRatio) + guttersPx
    : Math.floor((frameWidthPx - guttersPx) / aspectRatio);
  return { isFullWidth, maxHeightPx };
}
