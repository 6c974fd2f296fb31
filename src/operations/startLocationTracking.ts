import {
  getFixDeviceTimeMs,
  isLocationAllowed,
  type FixTiming,
} from 'src/domain/location/fix';
import type { LocationFix, Unsubscribe } from 'src/types';
import type { AppContext } from './appContext';

// A watch stops reporting when iOS pauses it, or when location was off as it started on Android.
const WATCH_IDLE_TIMEOUT_MS = 15_000;

/** Returns the last fix, or null when its age is unknown because the device clock was set back. */
function getFixWithKnownAge({
  services,
  stores,
}: AppContext): LocationFix | null {
  const { fix } = stores.location.getState();
  return fix && fix.timestampMs <= services.clock.getNowMs() ? fix : null;
}

function startWatch(
  context: AppContext,
  isPrecise: boolean,
  onIdleTimeout: () => void,
): Unsubscribe {
  const { services, stores } = context;
  const { clock, location } = services;
  let previousTiming: FixTiming | null = null;
  let cancelWatchdog = clock.startTimer(onIdleTimeout, WATCH_IDLE_TIMEOUT_MS);

  function handleFix(fix: LocationFix): void {
    const timing = {
      timestampMs: fix.timestampMs,
      receiptMs: clock.getNowMs(),
    };
    const timestampMs = getFixDeviceTimeMs(timing, previousTiming);
    previousTiming = timing;
    const lastFix = getFixWithKnownAge(context);
    // A restarted watch reports cached fixes, which must neither renew nor replace the last fix.
    const isRepeated =
      fix.timestampMs === stores.location.getState().providerTimestampMs;
    const isOlder = lastFix !== null && timestampMs < lastFix.timestampMs;
    if (isRepeated || isOlder) {
      return;
    }
    stores.location.setState({
      fix: { ...fix, timestampMs },
      providerTimestampMs: fix.timestampMs,
      hasWatchError: false,
    });
    cancelWatchdog();
    cancelWatchdog = clock.startTimer(onIdleTimeout, WATCH_IDLE_TIMEOUT_MS);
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
    stores.location.setState(
      isLocationAllowed(status)
        ? { fix: getFixWithKnownAge(context) }
        : { fix: null, hasWatchError: false },
    );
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
