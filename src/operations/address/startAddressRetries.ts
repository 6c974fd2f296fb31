import type { Unsubscribe } from 'src/types';
import type { AppContext } from '../appContext';
import { resolvePendingAddresses } from './resolvePendingAddresses';

// A network can report "connected" well before it carries traffic, so events alone are not enough.
const POLL_INTERVAL_MS = 10_000;

/** Resolves pending addresses in the foreground: now, when the app or the connection returns, and on a timer. */
export function startAddressRetries(context: AppContext): Unsubscribe {
  const { appState, clock, connectivity, logger } = context.services;
  let cancelTimer: Unsubscribe | undefined;

  function pollAddresses(): void {
    cancelTimer?.();
    if (appState.isForeground() && connectivity.isConnected()) {
      cancelTimer = clock.startTimer(pollAddresses, POLL_INTERVAL_MS);
      resolvePendingAddresses(context).catch(error =>
        logger.logError('resolvePendingAddresses failed', error),
      );
    }
  }

  const unsubscribeAppState = appState.subscribe(pollAddresses);
  const unsubscribeConnectivity = connectivity.subscribe(pollAddresses);
  pollAddresses();

  return () => {
    cancelTimer?.();
    unsubscribeAppState();
    unsubscribeConnectivity();
  };
}
