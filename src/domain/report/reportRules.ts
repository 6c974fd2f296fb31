import type { Photo, Report } from 'src/types';

/** Base64 makes an attachment a third larger, and common mail services stop at 25 MB. */
export const MAX_EMAIL_SIZE_BYTES = 18_000_000;

/** The fields of a report that the user chooses. */
export type ReportDefinition = Pick<
  Report,
  'id' | 'title' | 'site' | 'photoIds' | 'perPage' | 'includeCoords'
>;

export function getPageCount(
  photoCount: number,
  perPage: Report['perPage'],
): number {
  return Math.ceil(photoCount / perPage);
}

export function hasHiddenCoordinates(photos: Photo[]): boolean {
  return photos.some(photo => !photo.stampOptions.showCoords);
}

/** True when a report that printed `printedPhoto` still shows what `currentPhoto` holds. */
export function isPrintedPhotoCurrent(
  printedPhoto: Photo,
  currentPhoto: Photo | undefined,
): boolean {
  return (
    currentPhoto?.note === printedPhoto.note &&
    currentPhoto.address === printedPhoto.address
  );
}
