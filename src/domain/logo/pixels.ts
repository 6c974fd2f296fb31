import type { Rgb } from 'src/domain/color';
import type { Size } from 'src/types';

export const BYTES_PER_PIXEL = 4;
export const ALPHA_OFFSET = 3;

/** Rows of unpremultiplied RGBA. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export function readColor(data: Uint8Array, offset: number): Rgb {
  return [data[offset], data[offset + 1], data[offset + 2]];
}
