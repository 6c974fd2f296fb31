import {
  getFixDeviceTimeMs,
  isLiveInterval,
  isLocationAllowed,
} from 'src/domain/location/fix';
import type { Clock, LocationFix, Unsubscribe } from 'src/types';
import type { AppContext } from './appContext';

// A watch goes silent when iOS pauses it, or when location was off as it started on Android.
const WATCH_SILENCE_TIMEOUT_MS = 15_000;

/** Returns a function that maps the timestamp of each fix of one watch to the device clock. */
function createTimestampMapper(clock: Clock): (timestampMs: number) => number {
  let previous: { timestampMs: number; receiptMs: number } | null = null;
  return timestampMs => {
    const nowMs = clock.getNowMs();
    const previousTimestampMs =
      previous &&
      isLiveInterval(
        timestampMs - previous.timestampMs,
        nowMs - previous.receiptMs,
      )
        ? previous.timestampMs
        : null;
    previous = { timestampMs, receiptMs: nowMs };
    return getFixDeviceTimeMs(timestampMs, previousTimestampMs, nowMs);
  };
}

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
  onSilence: () => void,
): Unsubscribe {
  const { services, stores } = context;
  const { clock, location } = services;
  const mapTimestamp = createTimestampMapper(clock);
  let cancelWatchdog = clock.startTimer(onSilence, WATCH_SILENCE_TIMEOUT_MS);

  function handleFix(fix: LocationFix): void {
    const timestampMs = mapTimestamp(fix.timestampMs);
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
