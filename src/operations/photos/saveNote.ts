import { MAX_TEXT_LENGTHS } from 'src/utils/schema/limits';
import type { AppContext } from '../appContext';
import { markReportsOutdated } from '../reports/markReportsOutdated';
import { updatePhoto } from './updatePhoto';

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
