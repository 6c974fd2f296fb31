import { hasUnreadableRecords } from 'src/store';
import type { RelativePath } from 'src/types';
import type { AppContext } from '../appContext';
import {
  getPhotoPaths,
  isLogoPath,
  isStoredFilePath,
  resolvePath,
} from './paths';

function selectUnreferencedPaths(
  { stores }: AppContext,
  paths: RelativePath[],
): RelativePath[] {
  // removePath is recursive, so a damaged path such as '' would remove a whole directory.
  const removablePaths = new Set<RelativePath | null>(
    paths.filter(isStoredFilePath),
  );
  function keepPath(path: RelativePath | null): void {
    removablePaths.delete(path);
  }

  const { logoUri, logoSourceUri } = stores.settings.get();
  [logoUri, logoSourceUri].forEach(keepPath);
  stores.photos
    .getAll()
    .forEach(photo => getPhotoPaths(photo).forEach(keepPath));
  stores.reports.getAll().forEach(report => keepPath(report.pdfUri));
  if (hasUnreadableRecords(stores)) {
    // Logos are the only files that records share, so an unreadable record may refer to any of them.
    paths.filter(isLogoPath).forEach(keepPath);
  }
  return paths.filter(path => removablePaths.has(path));
}

/** The entry only prevents unreferenced files, so its failure must not stop a deletion on a full disk. */
function openJournalEntry(
  context: AppContext,
  entryId: string,
  paths: RelativePath[],
): void {
  try {
    context.stores.fileJournal.save(entryId, { paths });
  } catch (error) {
    context.services.logger.logError(
      `The transaction runs without a journal entry: entryId=${entryId}`,
      error,
    );
  }
}

async function closeJournalEntry(
  context: AppContext,
  entryId: string,
  paths: RelativePath[],
): Promise<void> {
  const { fileSystem, logger } = context.services;
  try {
    for (const path of selectUnreferencedPaths(context, paths)) {
      await fileSystem.removePath(resolvePath(context, path));
    }
    context.stores.fileJournal.remove([entryId]);
  } catch (error) {
    logger.logError(
      `File clean-up is deferred to the next launch: entryId=${entryId}`,
      error,
    );
  }
}

/**
 * Runs `applyChange`, which writes new files first and records last, then removes each of `paths` that
 * no record refers to: the replaced files after a success, the new files after a failure. `paths`
 * are journalled first, so the next launch does the same after a crash. No other code removes a
 * file from the document directory.
 */
export async function runFileTransaction<T>(
  context: AppContext,
  paths: (RelativePath | null)[],
  applyChange: () => T | Promise<T>,
): Promise<T> {
  const entryId = context.services.createId();
  const distinctPaths = Array.from(new Set(paths)).filter(
    path => path !== null,
  );
  openJournalEntry(context, entryId, distinctPaths);
  try {
    return await applyChange();
  } finally {
    await closeJournalEntry(context, entryId, distinctPaths);
  }
}

export async function closeInterruptedTransactions(
  context: AppContext,
): Promise<void> {
  const { records } = context.stores.fileJournal.state.getState();
  for (const [entryId, { paths }] of records) {
    await closeJournalEntry(context, entryId, paths);
  }
}
