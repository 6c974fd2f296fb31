import type { Unsubscribe } from 'src/types';
import { startAddressRetries } from './address/startAddressRetries';
import type { AppContext } from './appContext';
import { refreshPermissions } from './permissions';
import { createMissingThumbnails } from './photos/createThumbnail';
import { recoverInterruptedWork } from './recoverInterruptedWork';
import { startLocationTracking } from './startLocationTracking';

/** The work that must finish before the first screen shows. It never rejects. */
export async function prepareApp(context: AppContext): Promise<void> {
  // Android can mount the app again in the same process, while earlier jobs are still running.
  context.recovery ??= recoverInterruptedWork(context);
  await Promise.all([context.recovery, refreshPermissions(context)]);
}

/** Starts the work that continues for as long as the app runs. Call it after `prepareApp`. */
export function startBackgroundWork(context: AppContext): Unsubscribe {
  const stopFunctions = [
    startLocationTracking(context),
    startAddressRetries(context),
    context.services.appState.subscribe(isForeground => {
      if (isForeground) {
        refreshPermissions(context);
      }
    }),
  ];
  createMissingThumbnails(context);
  return () => stopFunctions.forEach(stop => stop());
}
