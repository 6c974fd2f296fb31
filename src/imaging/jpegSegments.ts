import { encodeUint16, readUint16 } from './binaryString';

export const JPEG_SIGNATURE = '\xff\xd8\xff';
export const START_OF_SCAN_MARKER = 0xda;

const START_OF_IMAGE = '\xff\xd8';
const MARKER_PREFIX = 0xff;
const APP1 = '\xff\xe1';
/** APP2, which other metadata also uses. */
export const ICC_PROFILE_MARKER = 0xe2;
const SEGMENT_HEADER_LENGTH = 4;
/** 6 kB. Skia writes its ICC profile, of under 1 kB, directly after the JFIF segment. */
const ENCODER_HEADER_BASE64_LENGTH = 8192;

export interface JpegSegment {
  marker: number;
  /** Offset of the segment's 0xFF prefix. */
  start: number;
  end: number;
}

/** Lists the segments up to and including the first scan header. It stops early at a damaged or cut segment. */
export function readJpegSegments(bytes: string): JpegSegment[] {
  const segments: JpegSegment[] = [];
  // Decoders skip stray bytes between segments, and some encoders write them.
  let start = bytes.indexOf('\xff', START_OF_IMAGE.length);
  while (start !== -1 && start + SEGMENT_HEADER_LENGTH <= bytes.length) {
    const marker = bytes.charCodeAt(start + 1);
    if (marker === MARKER_PREFIX) {
      start++;
      continue;
    }
    const end = start + 2 + readUint16(bytes, start + 2);
    if (end < start + SEGMENT_HEADER_LENGTH || end > bytes.length) {
      break;
    }
    segments.push({ marker, start, end });
    if (marker === START_OF_SCAN_MARKER) {
      break;
    }
    start = bytes.indexOf('\xff', end);
  }
  return segments;
}

/** Returns the APP2 segments that hold the ICC profile, or an empty string. */
export function extractIccSegments(bytes: string): string {
  return readJpegSegments(bytes)
    .filter(
      ({ marker, start }) =>
        marker === ICC_PROFILE_MARKER &&
        bytes.startsWith('ICC_PROFILE\0', start + SEGMENT_HEADER_LENGTH),
    )
    .map(({ start, end }) => bytes.slice(start, end))
    .join('');
}

/** True when the JPEG that Skia encoded has an ICC profile. */
export function hasEncoderIccProfile(jpegBase64: string): boolean {
  const header = atob(jpegBase64.slice(0, ENCODER_HEADER_BASE64_LENGTH));
  return extractIccSegments(header) !== '';
}

/**
 * Inserts EXIF and ICC segments into a JPEG without decoding its base64. The first 4 characters
 * encode JPEG_SIGNATURE, so they can be replaced by any prefix whose length is a multiple of 3 bytes.
 */
export function insertJpegMetadata(
  jpegBase64: string,
  exifPayload: string,
  iccSegments: string,
): string {
  const insertedLength =
    SEGMENT_HEADER_LENGTH + exifPayload.length + iccSegments.length;
  const paddedPayload =
    exifPayload + '\0'.repeat((3 - (insertedLength % 3)) % 3);
  const exifSegment =
    APP1 + encodeUint16(paddedPayload.length + 2) + paddedPayload;
  return (
    btoa(`${START_OF_IMAGE}${exifSegment}${iccSegments}\xff`) +
    jpegBase64.slice(4)
  );
}
