import { getPhotoCacheKey } from 'src/domain/location/address';
import { hasUnreadableRecords } from 'src/store';
import type { AppContext } from './appContext';
import { closeInterruptedTransactions } from './files/fileTransaction';
import { removeShareDirectories } from './files/shareDirectory';
import { endGeneration } from './reports/updateReport';

function failInterruptedReports(context: AppContext): void {
  context.stores.reports
    .getAll()
    .filter(report => report.state === 'generating')
    .forEach(report => endGeneration(context, report.id, 'failed'));
}

function removeTemporaryFiles({ services }: AppContext): Promise<void> {
  return services.fileSystem.removeTemporaryFiles();
}

function pruneGeocodeCache({ stores }: AppContext): void {
  const usedKeys = new Set(stores.photos.getAll().map(getPhotoCacheKey));
  const cacheKeys = stores.geocodeCache.getAll().map(entry => entry.key);
  stores.geocodeCache.remove(
    cacheKeys.filter(cacheKey => !usedKeys.has(cacheKey)),
  );
}

/** Cleans up after the previous process. It must finish before any job starts, and it never rejects. */
export async function recoverInterruptedWork(
  context: AppContext,
): Promise<void> {
  const steps: ((context: AppContext) => void | Promise<void>)[] = [
    // These two free the space that the record writes need.
    removeTemporaryFiles,
    removeShareDirectories,
    failInterruptedReports,
  ];
  // An unreadable record may refer to any journalled file or cache entry.
  if (!hasUnreadableRecords(context.stores)) {
    steps.push(closeInterruptedTransactions, pruneGeocodeCache);
  }
  for (const runStep of steps) {
    try {
      await runStep(context);
    } catch (error) {
      context.services.logger.logError(
        `Recovery step failed: step=${runStep.name}`,
        error,
      );
    }
  }
}
