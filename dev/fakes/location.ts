import type {
  Clock,
  LocationFix,
  LocationProvider,
  Unsubscribe,
} from 'src/types';

const UPDATE_INTERVAL_MS = 1000;

export type FakePosition = Omit<LocationFix, 'timestampMs'>;

export const SAMPLE_POSITION: FakePosition = {
  lat: 40.7128,
  lon: -74.006,
  accuracyM: 3.6,
  altitudeM: 31.2,
  isMocked: false,
};

export interface FakeLocation extends LocationProvider {
  /** What the receiver measures. Null means no signal. */
  position: FakePosition | null;
  /** The system's location switch. */
  isEnabled: boolean;
  /** Added to the device clock to give each fix's timestamp. */
  clockSkewMs: number;
  /** When set, a watch reports this fix as it starts, as a provider does from its cache. */
  cachedFix: LocationFix | null;
  isWatching: boolean;
}

export function createFakeLocation(clock: Clock): FakeLocation {
  const location: FakeLocation = {
    position: SAMPLE_POSITION,
    isEnabled: true,
    clockSkewMs: 0,
    cachedFix: null,
    isWatching: false,

    watchPosition({ onFix, onError }) {
      if (location.isWatching) {
        throw new Error(
          'A second location watch started while the first was running',
        );
      }
      location.isWatching = true;
      let cancelTimer: Unsubscribe | undefined;

      function emitFix(): void {
        cancelTimer = clock.startTimer(emitFix, UPDATE_INTERVAL_MS);
        if (location.isEnabled && location.position) {
          onFix({
            ...location.position,
            timestampMs: clock.getNowMs() + location.clockSkewMs,
          });
        }
      }

      if (location.isEnabled) {
        if (location.cachedFix) {
          onFix(location.cachedFix);
        }
        emitFix();
      } else {
        // As on Android, this watch stays silent after location is switched on again.
        onError();
      }

      return () => {
        cancelTimer?.();
        location.isWatching = false;
      };
    },
  };
  return location;
}
