import { getFixDeviceTimeMs, isLocationAllowed } from 'src/domain/location/fix';
import type { LocationFix, Unsubscribe } from 'src/types';
import type { AppContext } from './appContext';

// A watch goes silent when iOS pauses it, or when location was off as it started on Android.
const WATCH_SILENCE_TIMEOUT_MS = 15_000;

function startWatch(
  { services, stores }: AppContext,
  isPrecise: boolean,
  onSilence: () => void,
): Unsubscribe {
  const { clock, location } = services;
  let cancelWatchdog = clock.startTimer(onSilence, WATCH_SILENCE_TIMEOUT_MS);
  let previousTimestampMs: number | null = null;

  function handleFix(fix: LocationFix): void {
    const timestampMs = getFixDeviceTimeMs(
      fix.timestampMs,
      previousTimestampMs,
      clock.getNowMs(),
    );
    previousTimestampMs = fix.timestampMs;
    // A restarted watch repeats the last fix, which must keep its age.
    if (fix.timestampMs === stores.location.getState().providerTimestampMs) {
      return;
    }
    stores.location.setState({
      fix: { ...fix, timestampMs },
      providerTimestampMs: fix.timestampMs,
      hasWatchError: false,
    });
    cancelWatchdog();
    cancelWatchdog = clock.startTimer(onSilence, WATCH_SILENCE_TIMEOUT_MS);
  }

  const stopWatch = location.watchPosition({
    isPrecise,
    onFix: handleFix,
    onError: () => stores.location.setState({ hasWatchError: true }),
  });

  return () => {
    cancelWatchdog();
    stopWatch();
  };
}

/** Keeps one location watch running while the app is in the foreground and has the permission. */
export function startLocationTracking(context: AppContext): Unsubscribe {
  const { services, stores } = context;
  let stopWatch: Unsubscribe | null = null;

  function restartWatch(): void {
    stopWatch?.();
    stopWatch = null;

    const status = stores.permissions.getState().location;
    const { fix } = stores.location.getState();
    // After the device clock is set back, the age of the last fix is unknown.
    const isFixInFuture =
      fix !== null && fix.timestampMs > services.clock.getNowMs();
    if (!isLocationAllowed(status) || isFixInFuture) {
      stores.location.setState({ fix: null, hasWatchError: false });
    }
    if (isLocationAllowed(status) && services.appState.isForeground()) {
      stopWatch = startWatch(context, status === 'granted', restartWatch);
    }
  }

  const unsubscribeAppState = services.appState.subscribe(restartWatch);
  const unsubscribePermissions = stores.permissions.subscribe(
    (statuses, previousStatuses) => {
      if (statuses.location !== previousStatuses.location) {
        restartWatch();
      }
    },
  );
  restartWatch();

  return () => {
    unsubscribeAppState();
    unsubscribePermissions();
    stopWatch?.();
  };
}
