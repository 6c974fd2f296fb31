import type { Size } from 'src/types';
import { readUint16, readUint32 } from './binaryString';
import {
  ICC_PROFILE_MARKER,
  JPEG_SIGNATURE,
  readJpegSegments,
  START_OF_SCAN_MARKER,
} from './jpegSegments';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** The length, type and CRC fields of a chunk. */
const PNG_CHUNK_OVERHEAD = 12;
const JPEG_EXIF_MARKER = 0xe1;
const JPEG_END_OF_IMAGE = '\xff\xd9';
/** SOF0 to SOF15; 0xC4, 0xC8 and 0xCC are other segments. */
const JPEG_FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];

export type ImageInspection =
  | { status: 'complete'; size: Size }
  | { status: 'unsupportedFormat' | 'truncated' | 'unreadable' };

function checkSize(width: number, height: number): ImageInspection {
  return width > 0 && height > 0
    ? { status: 'complete', size: { width, height } }
    : { status: 'unreadable' };
}

function hasPngChunk(bytes: string, chunkType: string): boolean {
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (bytes.startsWith(chunkType, offset + 4)) {
      return true;
    }
    offset += PNG_CHUNK_OVERHEAD + readUint32(bytes, offset);
  }
  return false;
}

function inspectPng(bytes: string): ImageInspection {
  if (!hasPngChunk(bytes, 'IEND')) {
    return { status: 'truncated' };
  }
  if (!bytes.startsWith('IHDR', 12)) {
    return { status: 'unreadable' };
  }
  return checkSize(readUint32(bytes, 16), readUint32(bytes, 20));
}

function inspectJpeg(bytes: string): ImageInspection {
  const segments = readJpegSegments(bytes);
  const scan = segments.find(({ marker }) => marker === START_OF_SCAN_MARKER);
  // The search starts at the scan because an EXIF thumbnail has an end marker of its own.
  if (!scan || !bytes.includes(JPEG_END_OF_IMAGE, scan.end)) {
    return { status: 'truncated' };
  }
  const frame = segments.find(({ marker }) =>
    JPEG_FRAME_MARKERS.includes(marker),
  );
  if (!frame) {
    return { status: 'unreadable' };
  }
  return checkSize(
    readUint16(bytes, frame.start + 7),
    readUint16(bytes, frame.start + 5),
  );
}

/** Checks that a binary string is a whole PNG or JPEG and reads its stored size, without decoding pixels. */
export function inspectImage(bytes: string): ImageInspection {
  if (bytes.startsWith(PNG_SIGNATURE)) {
    return inspectPng(bytes);
  }
  if (bytes.startsWith(JPEG_SIGNATURE)) {
    return inspectJpeg(bytes);
  }
  return { status: 'unsupportedFormat' };
}

function hasJpegSegment(bytes: string, marker: number): boolean {
  return readJpegSegments(bytes).some(segment => segment.marker === marker);
}

function hasColorProfile(bytes: string): boolean {
  return bytes.startsWith(PNG_SIGNATURE)
    ? hasPngChunk(bytes, 'iCCP') || hasPngChunk(bytes, 'cICP')
    : hasJpegSegment(bytes, ICC_PROFILE_MARKER);
}

/** True when a PNG or JPEG has EXIF data, which can rotate it. */
export function hasExifData(bytes: string): boolean {
  return bytes.startsWith(PNG_SIGNATURE)
    ? hasPngChunk(bytes, 'eXIf')
    : hasJpegSegment(bytes, JPEG_EXIF_MARKER);
}

/** True when a PNG or JPEG has metadata that can change how its pixels are shown. */
export function hasDisplayMetadata(bytes: string): boolean {
  return hasColorProfile(bytes) || hasExifData(bytes);
}
