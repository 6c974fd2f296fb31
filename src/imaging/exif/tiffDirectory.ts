import { encodeUint16, encodeUint32, encodeUtf8 } from '../binaryString';

const FIELD_TYPES = {
  byte: 1,
  ascii: 2,
  short: 3,
  long: 4,
  rational: 5,
  undefined: 7,
};
const ENTRY_LENGTH = 12;
const INLINE_VALUE_LENGTH = 4;

export interface TiffValue {
  type: keyof typeof FIELD_TYPES;
  count: number;
  /** A big-endian binary string. */
  bytes: string;
}

/** Tags in ascending order. An entry with a null value is left out. */
export type TiffEntries = [tag: number, value: TiffValue | null][];

export function createBytesValue(
  type: 'byte' | 'undefined',
  bytes: string,
): TiffValue {
  return { type, count: bytes.length, bytes };
}

export function createTextValue(text: string): TiffValue {
  const bytes = `${encodeUtf8(text)}\0`;
  return { type: 'ascii', count: bytes.length, bytes };
}

export function createShortValue(value: number): TiffValue {
  return { type: 'short', count: 1, bytes: encodeUint16(value) };
}

export function createLongValue(value: number): TiffValue {
  return { type: 'long', count: 1, bytes: encodeUint32(value) };
}

export function createRationalValue(
  values: number[],
  denominator: number,
): TiffValue {
  const bytes = values
    .map(
      value =>
        encodeUint32(Math.round(value * denominator)) +
        encodeUint32(denominator),
    )
    .join('');
  return { type: 'rational', count: values.length, bytes };
}

/** Encodes an image file directory that starts `offset` bytes into the TIFF data, followed by its long values. */
export function encodeDirectory(entries: TiffEntries, offset: number): string {
  const presentEntries = entries.flatMap(([tag, value]) =>
    value ? [{ tag, ...value }] : [],
  );
  const valueAreaOffset = offset + 2 + presentEntries.length * ENTRY_LENGTH + 4;
  let table = encodeUint16(presentEntries.length);
  let valueArea = '';

  for (const { tag, type, count, bytes } of presentEntries) {
    table +=
      encodeUint16(tag) + encodeUint16(FIELD_TYPES[type]) + encodeUint32(count);
    if (bytes.length <= INLINE_VALUE_LENGTH) {
      table += bytes.padEnd(INLINE_VALUE_LENGTH, '\0');
    } else {
      table += encodeUint32(valueAreaOffset + valueArea.length);
      // TIFF requires every value to start at an even offset.
      valueArea += bytes + '\0'.repeat(bytes.length % 2);
    }
  }
  const nextDirectoryOffset = encodeUint32(0);
  return table + nextDirectoryOffset + valueArea;
}
