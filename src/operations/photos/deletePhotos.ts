import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';
import { getPhotoPaths } from '../files/paths';
import { removePhotosFromReports } from '../reports/markReportsOutdated';

export function deletePhotos(
  context: AppContext,
  photoIds: string[],
): Promise<void> {
  return context.photoQueue.enqueue(() => {
    const photos = context.stores.photos.getMany(photoIds);
    return runFileTransaction(context, photos.flatMap(getPhotoPaths), () => {
      removePhotosFromReports(context, photoIds);
      context.stores.photos.remove(photos.map(photo => photo.id));
    });
  });
}
