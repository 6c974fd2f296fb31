import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';
import { assertFreeSpace, PROCESSING_FREE_BYTES } from '../files/freeSpace';
import { getPhotoPaths } from '../files/paths';
import { removePhotosFromReports } from '../reports/markReportsOutdated';

/** Checks the free space only after a failure, because deleting is how the user frees it. */
export function deletePhotos(
  context: AppContext,
  photoIds: string[],
): Promise<void> {
  return context.photoQueue.enqueue(async () => {
    const photos = context.stores.photos.getMany(photoIds);
    try {
      await runFileTransaction(context, photos.flatMap(getPhotoPaths), () => {
        removePhotosFromReports(context, photoIds);
        context.stores.photos.remove(photoIds);
      });
    } catch (error) {
      await assertFreeSpace(context, PROCESSING_FREE_BYTES);
      throw error;
    }
  });
}
