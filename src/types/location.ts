import type { Unsubscribe } from './system';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number | null;
  altitudeM: number | null;
  /** Epoch milliseconds. A provider's clock can differ from the device clock. */
  timestampMs: number;
  isMocked: boolean;
}

export interface LocationWatchOptions {
  /** False when the user granted only the approximate location permission. */
  isPrecise: boolean;
  onFix: (fix: LocationFix) => void;
  /** Location is switched off or the signal is lost; the platforms do not distinguish them. */
  onError: () => void;
}

export interface LocationProvider {
  /** Only one watch may run at a time. A watch that starts while location is switched off never recovers. */
  watchPosition(options: LocationWatchOptions): Unsubscribe;
}

export interface Geocoder {
  /**
   * Resolves with a non-empty address. Rejects with GeocoderUnreachableError when the endpoint
   * cannot be reached, and with another Error on a timeout, a refusal or an empty result.
   */
  reverse(lat: number, lon: number): Promise<string>;
}
