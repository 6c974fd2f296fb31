import { buildPhotoFileName } from 'src/domain/fileNames';
import type { JobOptions } from 'src/types';
import type { AppContext } from '../appContext';
import { resolvePath } from '../files/paths';
import { createShareDirectory } from '../files/shareDirectory';
import { removeTemporaryPath } from '../files/temporaryPath';
import { throwIfAborted } from '../jobs/cancellation';
import {
  restampOutdatedPhotos,
  runWithCurrentStamp,
  type RestampSummary,
} from './restampPhoto';

async function copyStampedImages(
  context: AppContext,
  photoIds: string[],
  directory: string,
  { signal, onProgress }: JobOptions,
): Promise<string[]> {
  const fileNames = new Set<string>();
  for (const [index, photoId] of photoIds.entries()) {
    onProgress?.({
      phase: 'preparing',
      completedCount: index,
      totalCount: photoIds.length,
    });
    await runWithCurrentStamp(context, photoId, photo => {
      const fileName = buildPhotoFileName(photo, fileNames);
      fileNames.add(fileName);
      return context.services.fileSystem.copyFile(
        resolvePath(context, photo.stampedUri),
        `${directory}/${fileName}`,
      );
    });
    throwIfAborted(signal);
  }
  return Array.from(fileNames, fileName => `${directory}/${fileName}`);
}

/** Re-stamps the outdated photos, then opens one share sheet with every stamped image. */
export function sharePhotos(
  context: AppContext,
  photoIds: string[],
  options: JobOptions = {},
): Promise<RestampSummary> {
  const { share } = context.services;
  return context.singleFlight.run('sharePhotos', async () => {
    const summary = await restampOutdatedPhotos(context, photoIds, options);
    const directory = await createShareDirectory(context);
    try {
      const paths = await copyStampedImages(
        context,
        photoIds,
        directory,
        options,
      );
      if (paths.length > 0) {
        await share.shareFiles(paths, 'image/jpeg');
      }
      return summary;
    } catch (error) {
      await removeTemporaryPath(context, directory);
      throw error;
    }
  });
}
