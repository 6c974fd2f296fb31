import type { Photo } from 'src/types';
import {
  collapseWhitespace,
  formatDate,
  formatFileTimestamp,
  getCaptureTime,
  type ZonedTime,
} from 'src/utils/format';

/** Reserved on Windows, Android or iOS, or special in a file URI; also controls and lone surrogates. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}\p{Cs}]/gu;
/** Pasted text can carry direction controls, which would show the date and the extension reversed. */
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
/** File systems allow 255 bytes, of which the date and the extension need 15. */
const MAX_TITLE_BYTES = 200;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text);
  while (encoder.encode(characters.join('')).length > maxByteCount) {
    characters.pop();
  }
  return characters.join('');
}

/** `Site A 2027-01-08.pdf` */
export function buildReportFileName(
  title: string,
  generationTime: ZonedTime,
): string {
  // A leading dot would hide the file.
  const safeTitle = title
    .replace(DIRECTION_CONTROLS, '')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/^[.\s]+/, '');
  const baseName =
    collapseWhitespace(truncateToByteCount(safeTitle, MAX_TITLE_BYTES)) ||
    'Report';
  return `${baseName} ${formatDate(generationTime)}.pdf`;
}

/** `2027-01-08_14-03-22.jpg`, numbered when `usedFileNames` has that name. A hidden capture time stays out of the name. */
export function buildPhotoFileName(
  photo: Photo,
  usedFileNames: ReadonlySet<string>,
): string {
  const baseName = photo.stampOptions.showDateTime
    ? formatFileTimestamp(getCaptureTime(photo))
    : 'Photo';
  let fileName = `${baseName}.jpg`;
  for (let copyNumber = 2; usedFileNames.has(fileName); copyNumber++) {
    fileName = `${baseName}_${copyNumber}.jpg`;
  }
  return fileName;
}
