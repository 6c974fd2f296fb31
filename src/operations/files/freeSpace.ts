import { StorageFullError } from 'src/types';
import type { AppContext } from '../appContext';

export const CAPTURE_FREE_BYTES = 100_000_000;
/** Less than a capture needs, so a phone that is too full for new photos can still send its old ones. */
export const PROCESSING_FREE_BYTES = 25_000_000;

/** An unknown free space passes, so that a failing query never costs a photo. */
export async function assertFreeSpace(
  context: AppContext,
  requiredBytes: number,
): Promise<void> {
  const { fileSystem, logger } = context.services;
  const freeBytes = await fileSystem.getFreeBytes().catch(error => {
    logger.logError('getFreeBytes failed', error);
    return Infinity;
  });
  if (freeBytes < requiredBytes) {
    throw new StorageFullError(
      `Too little free space: freeBytes=${freeBytes}, requiredBytes=${requiredBytes}`,
    );
  }
}

/** Checks the free space before `job`, and again when it fails, because most native errors do not name a full disk. */
export async function runWithFreeSpace<T>(
  context: AppContext,
  requiredBytes: number,
  job: () => Promise<T>,
): Promise<T> {
  await assertFreeSpace(context, requiredBytes);
  try {
    return await job();
  } catch (error) {
    await assertFreeSpace(context, requiredBytes);
    throw error;
  }
}
