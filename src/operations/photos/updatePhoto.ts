import type { Photo } from 'src/types';
import { MAX_TEXT_LENGTHS } from 'src/utils/schema/limits';
import type { AppContext } from '../appContext';
import { markReportsOutdated } from '../reports/markReportsOutdated';
import { getIsoTimestamp } from '../time';

export function getPhoto(context: AppContext, photoId: string): Photo {
  const photo = context.stores.photos.get(photoId);
  if (!photo) {
    throw new Error(`No such photo: photoId=${photoId}`);
  }
  return photo;
}

/** Merges `changes` into the latest record, so overlapping jobs keep each other's changes. */
export function updatePhoto(
  context: AppContext,
  photoId: string,
  changes: Partial<Photo>,
): Photo {
  const photo = {
    ...getPhoto(context, photoId),
    ...changes,
    updatedAt: getIsoTimestamp(context.services.clock),
  };
  context.stores.photos.save(photoId, photo);
  return photo;
}

/** Does nothing when the note is unchanged or the photo was deleted. */
export function saveNote(
  context: AppContext,
  photoId: string,
  text: string,
): void {
  const note = text.trim();
  if (note.length > MAX_TEXT_LENGTHS.note) {
    throw new Error(
      `note must have at most ${MAX_TEXT_LENGTHS.note} characters, received ${note.length}`,
    );
  }
  const photo = context.stores.photos.get(photoId);
  if (photo && photo.note !== note) {
    markReportsOutdated(context, [photoId]);
    updatePhoto(context, photoId, { note });
  }
}
