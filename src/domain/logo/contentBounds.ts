import type { Rect } from 'src/types';
import { INTENSITY_READERS, type Margin } from './margins';
import { BYTES_PER_PIXEL, type Pixels } from './pixels';

// Outlier pixels are few, a negligible part of the content, and far from the rest of it.
// A full stop or a trademark sign is close, so it stays.
const MAX_OUTLIER_WEIGHT = 12 * 255;
const MAX_OUTLIER_WEIGHT_FRACTION = 0.002;
const MIN_OUTLIER_GAP_FRACTION = 0.08;

/** Consecutive rows or columns. `end` is exclusive. */
interface Span {
  start: number;
  end: number;
}

interface ContentSpan extends Span {
  /** The sum of the intensities of the content pixels. */
  weight: number;
}

function sumWeights(
  { data, width, height }: Pixels,
  { kind, maxIntensity }: Margin,
): { columnWeights: number[]; rowWeights: number[] } {
  const readIntensity = INTENSITY_READERS[kind];
  const columnWeights = new Array<number>(width).fill(0);
  const rowWeights = new Array<number>(height).fill(0);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const intensity = readIntensity(data, (y * width + x) * BYTES_PER_PIXEL);
      if (intensity > maxIntensity) {
        columnWeights[x] += intensity;
        rowWeights[y] += intensity;
      }
    }
  }
  return { columnWeights, rowWeights };
}

function findContentSpans(weights: number[]): ContentSpan[] {
  const spans: ContentSpan[] = [];
  weights.forEach((weight, index) => {
    if (weight === 0) {
      return;
    }
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.end === index) {
      lastSpan.end++;
      lastSpan.weight += weight;
    } else {
      spans.push({ start: index, end: index + 1, weight });
    }
  });
  return spans;
}

/** Returns the extent of the spans that weigh too much to be outliers. */
function findMainSpan(spans: ContentSpan[]): Span {
  const totalWeight = spans.reduce((sum, span) => sum + span.weight, 0);
  const maxOutlierWeight = Math.min(
    MAX_OUTLIER_WEIGHT,
    totalWeight * MAX_OUTLIER_WEIGHT_FRACTION,
  );
  const mainSpans = spans.filter(span => span.weight > maxOutlierWeight);
  return {
    start: mainSpans[0].start,
    end: mainSpans[mainSpans.length - 1].end,
  };
}

function addNearbySpans(mainSpan: Span, spans: Span[], maxGapPx: number): Span {
  let { start, end } = mainSpan;
  for (const span of spans) {
    if (span.start - end <= maxGapPx) {
      end = Math.max(end, span.end);
    }
  }
  for (const span of [...spans].reverse()) {
    if (start - span.end <= maxGapPx) {
      start = Math.min(start, span.start);
    }
  }
  return { start, end };
}

/** Returns the smallest rectangle around the content, without outliers, or null for a blank image. */
export function findContentBounds(pixels: Pixels, margin: Margin): Rect | null {
  const { columnWeights, rowWeights } = sumWeights(pixels, margin);
  const columnSpans = findContentSpans(columnWeights);
  const rowSpans = findContentSpans(rowWeights);
  if (columnSpans.length === 0) {
    return null;
  }

  const mainColumns = findMainSpan(columnSpans);
  const mainRows = findMainSpan(rowSpans);
  const mainLongEdgePx = Math.max(
    mainColumns.end - mainColumns.start,
    mainRows.end - mainRows.start,
  );
  const maxGapPx = mainLongEdgePx * MIN_OUTLIER_GAP_FRACTION;
  const columns = addNearbySpans(mainColumns, columnSpans, maxGapPx);
  const rows = addNearbySpans(mainRows, rowSpans, maxGapPx);
  return {
    x: columns.start,
    y: rows.start,
    width: columns.end - columns.start,
    height: rows.end - rows.start,
  };
}
