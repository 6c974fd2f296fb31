import { limitLongEdge } from 'src/domain/geometry';
import {
  getFirstImageStep,
  getNextImageStep,
  type ImageStep,
} from 'src/domain/report/imageBudget';
import type { ReportImage } from 'src/domain/report/reportHtml';
import {
  MissingFileError,
  ReportPhotoMissingError,
  type JobOptions,
  type Photo,
  type ResizeOptions,
} from 'src/types';
import type { AppContext } from '../appContext';
import { resolvePath } from '../files/paths';
import { runWithResizedImage } from '../files/resizedImage';
import { throwIfAborted } from '../jobs/cancellation';
import { runWithCurrentStamp } from '../photos/restampPhoto';

function resizeToBudget(
  context: AppContext,
  photo: Photo,
  budgetBytes: number,
  step: ImageStep = getFirstImageStep(budgetBytes),
): Promise<ReportImage> {
  const options: ResizeOptions = {
    maxSize: limitLongEdge(photo, step.longEdgePx),
    format: 'jpeg',
    quality: step.quality,
  };
  return runWithResizedImage(
    context,
    resolvePath(context, photo.stampedUri),
    options,
    async ({ path, sizeBytes }) => {
      const nextStep = getNextImageStep(step, sizeBytes, budgetBytes);
      if (nextStep !== null) {
        return resizeToBudget(context, photo, budgetBytes, nextStep);
      }
      return {
        photo,
        sizeBytes,
        jpegBase64: await context.services.fileSystem.readBase64(path),
      };
    },
  );
}

/** Scales the stamped photos, one at a time, to fit `totalBudgetBytes` together. It skips photos that were deleted. */
export async function prepareReportImages(
  context: AppContext,
  photoIds: string[],
  totalBudgetBytes: number,
  { signal, onProgress }: JobOptions,
): Promise<ReportImage[]> {
  const images: ReportImage[] = [];
  let remainingBytes = totalBudgetBytes;

  for (const [index, photoId] of photoIds.entries()) {
    throwIfAborted(signal);
    onProgress?.({
      phase: 'preparing',
      completedCount: index,
      totalCount: photoIds.length,
    });
    const budgetBytes = remainingBytes / (photoIds.length - index);
    const image = await runWithCurrentStamp(context, photoId, photo =>
      resizeToBudget(context, photo, budgetBytes),
    ).catch(error => {
      throw error instanceof MissingFileError
        ? new ReportPhotoMissingError(index + 1)
        : error;
    });
    if (image !== null) {
      images.push(image);
      remainingBytes -= image.sizeBytes;
    }
  }
  return images;
}
