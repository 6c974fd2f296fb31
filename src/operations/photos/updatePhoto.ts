import type { Photo } from 'src/types';
import type { AppContext } from '../appContext';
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
