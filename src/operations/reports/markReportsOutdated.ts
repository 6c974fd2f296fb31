import type { Report } from 'src/types';
import type { AppContext } from '../appContext';
import { updateReport } from './updateReport';

export function findReportsWithPhotos(
  context: AppContext,
  photoIds: string[],
): Report[] {
  const photoIdSet = new Set(photoIds);
  return context.stores.reports
    .getAll()
    .filter(report => report.photoIds.some(photoId => photoIdSet.has(photoId)));
}

/** Call it before the photos change, so that a crash in between never leaves an outdated report `ready`. */
export function markReportsOutdated(
  context: AppContext,
  photoIds: string[],
): void {
  findReportsWithPhotos(context, photoIds)
    .filter(report => report.state !== 'draft')
    .forEach(report => updateReport(context, report.id, { state: 'draft' }));
}

/** Each report keeps its PDF, which may be the only record of the photos that is left. */
export function removePhotosFromReports(
  context: AppContext,
  photoIds: string[],
): void {
  const removedIds = new Set(photoIds);
  for (const report of findReportsWithPhotos(context, photoIds)) {
    const remainingIds = report.photoIds.filter(
      photoId => !removedIds.has(photoId),
    );
    updateReport(context, report.id, {
      photoIds: remainingIds,
      state: 'draft',
    });
  }
}
