import type { Rect } from 'src/types';
import { ALPHA_OFFSET, BYTES_PER_PIXEL, type Pixels } from './pixels';

const MIN_OPAQUE_ALPHA = 250;
const MIN_VISIBLE_ALPHA = 8;
const MIN_NEAR_WHITE_CHANNEL = 243;
/** The letters of a tightly cropped wordmark on white cover much of its border. */
const MIN_WHITE_BORDER_FRACTION = 1 / 3;

/** What surrounds a logo. A `colored` background is part of the design and is never trimmed. */
export type MarginKind = 'transparent' | 'white' | 'colored';

function isNearWhite(data: Uint8Array, offset: number): boolean {
  return (
    Math.min(data[offset], data[offset + 1], data[offset + 2]) >=
    MIN_NEAR_WHITE_CHANNEL
  );
}

const MARGIN_PREDICATES: Record<
  MarginKind,
  (data: Uint8Array, offset: number) => boolean
> = {
  transparent: (data, offset) =>
    data[offset + ALPHA_OFFSET] < MIN_VISIBLE_ALPHA,
  white: isNearWhite,
  colored: () => false,
};

function hasTransparency({ data }: Pixels): boolean {
  for (
    let offset = ALPHA_OFFSET;
    offset < data.length;
    offset += BYTES_PER_PIXEL
  ) {
    if (data[offset] < MIN_OPAQUE_ALPHA) {
      return true;
    }
  }
  return false;
}

function hasWhiteBorder({ data, width, height }: Pixels): boolean {
  const borderIndices: number[] = [];
  for (let x = 0; x < width; x++) {
    borderIndices.push(x, (height - 1) * width + x);
  }
  for (let y = 0; y < height; y++) {
    borderIndices.push(y * width, y * width + width - 1);
  }
  const whiteIndices = borderIndices.filter(index =>
    isNearWhite(data, index * BYTES_PER_PIXEL),
  );
  return (
    whiteIndices.length / borderIndices.length >= MIN_WHITE_BORDER_FRACTION
  );
}

export function detectMarginKind(pixels: Pixels): MarginKind {
  if (hasTransparency(pixels)) {
    return 'transparent';
  }
  return hasWhiteBorder(pixels) ? 'white' : 'colored';
}

/** Returns the smallest rectangle around every pixel that is not margin, or null for a blank image. */
export function findContentBounds(
  { data, width, height }: Pixels,
  marginKind: MarginKind,
): Rect | null {
  const isMargin = MARGIN_PREDICATES[marginKind];
  let left = width;
  let right = 0;
  let top = height;
  let bottom = 0;

  for (let y = 0; y < height; y++) {
    const rowOffset = y * width * BYTES_PER_PIXEL;
    let start = 0;
    let end = width;
    while (start < end && isMargin(data, rowOffset + start * BYTES_PER_PIXEL)) {
      start++;
    }
    while (
      start < end &&
      isMargin(data, rowOffset + (end - 1) * BYTES_PER_PIXEL)
    ) {
      end--;
    }
    if (start < end) {
      left = Math.min(left, start);
      right = Math.max(right, end);
      top = Math.min(top, y);
      bottom = y + 1;
    }
  }
  return left < right
    ? { x: left, y: top, width: right - left, height: bottom - top }
    : null;
}
