import { fitAspectRatio, limitLongEdge } from 'src/domain/geometry';
import type { PoppinsWeight, Rect, Size, StampLineKind } from 'src/types';

const FONT_SIZE_TO_IMAGE_HEIGHT = 0.025;
const MAX_LOGO_TO_IMAGE_WIDTH = 0.15;
const MAX_LOGO_TO_IMAGE_HEIGHT = 0.12;
const MAX_FULL_SIZE_PIXEL_COUNT = 17_000_000;
const REDUCED_LONG_EDGE_PX = 4096;

export const STAMP_COLORS = {
  band: 'rgba(0, 0, 0, 0.62)',
  rule: 'rgba(255, 255, 255, 0.4)',
  text: '#FFFFFF',
};

export interface StampLineStyle {
  weight: PoppinsWeight;
  /** Longer text is cut with an ellipsis. Without a limit, the text wraps. */
  maxLineCount?: number;
}

export const STAMP_LINE_STYLES: Record<StampLineKind, StampLineStyle> = {
  dateTime: { weight: 600 },
  position: { weight: 400 },
  address: { weight: 400, maxLineCount: 2 },
  locationStatus: { weight: 400 },
  identity: { weight: 500 },
  note: { weight: 400, maxLineCount: 3 },
};

/** Lengths in the unit of the image size: pixels for Skia, points for the live overlay. */
export interface StampMetrics {
  fontSize: number;
  lineHeight: number;
  /** Distance of the text and the logo from the image's edges. */
  margin: number;
  /** Space above the first row and below the last. */
  bandPadding: number;
  ruleThickness: number;
  /** Space above and below the rule. */
  ruleMargin: number;
}

/** The 12 to 16 MP that phones deliver are not resampled, which is slow and blurs. A larger photo is, to bound memory. */
export function getStampedSize(originalSize: Size): Size {
  return originalSize.width * originalSize.height > MAX_FULL_SIZE_PIXEL_COUNT
    ? limitLongEdge(originalSize, REDUCED_LONG_EDGE_PX)
    : originalSize;
}

export function getStampMetrics(imageSize: Size): StampMetrics {
  const fontSize = imageSize.height * FONT_SIZE_TO_IMAGE_HEIGHT;
  return {
    fontSize,
    lineHeight: fontSize * 1.35,
    margin: fontSize * 0.9,
    bandPadding: fontSize * 0.62,
    ruleThickness: fontSize * 0.06,
    ruleMargin: fontSize * 0.4,
  };
}

export function getLogoRect(imageSize: Size, logoAspectRatio: number): Rect {
  const { margin } = getStampMetrics(imageSize);
  const size = fitAspectRatio(logoAspectRatio, {
    width: imageSize.width * MAX_LOGO_TO_IMAGE_WIDTH,
    height: imageSize.height * MAX_LOGO_TO_IMAGE_HEIGHT,
  });
  return { x: imageSize.width - margin - size.width, y: margin, ...size };
}

/** A rule separates the note from the rows above it. */
export function hasRuleAbove(kind: StampLineKind, rowIndex: number): boolean {
  return kind === 'note' && rowIndex > 0;
}
