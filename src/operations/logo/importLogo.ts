import { LogoRefusedError, StorageFullError } from 'src/types';
import type { AppContext } from '../appContext';
import { PROCESSING_FREE_BYTES, runWithFreeSpace } from '../files/freeSpace';
import { removeTemporaryPath } from '../files/temporaryPath';
import { checkLogoFile } from './checkLogoFile';
import { trimLogoFile, type ImportedLogo } from './trimLogoFile';

export type { ImportedLogo };

/**
 * Lets the user pick a logo, then checks, trims and scales it. It changes no setting and keeps no
 * file. Resolves with null when the picker is cancelled.
 */
export function importLogo(
  context: AppContext,
  onPicked?: () => void,
): Promise<ImportedLogo | null> {
  const { imagePicker } = context.services;
  return context.singleFlight.run('importLogo', async () => {
    const path = await imagePicker.pickImage();
    if (path === null) {
      return null;
    }
    onPicked?.();
    try {
      return await runWithFreeSpace(context, PROCESSING_FREE_BYTES, async () =>
        trimLogoFile(context, await checkLogoFile(context, path)),
      );
    } catch (error) {
      const hasKnownCause =
        error instanceof LogoRefusedError || error instanceof StorageFullError;
      throw hasKnownCause
        ? error
        : new LogoRefusedError('unreadable', String(error));
    } finally {
      await removeTemporaryPath(context, path);
    }
  });
}
