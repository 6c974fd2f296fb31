import type { GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationFix } from 'src/types';

/** Both platforms send `mocked`, but the library's type omits it. */
type NativePosition = GeolocationResponse & { mocked?: boolean };

/** Returns null for a position that the platform marks as invalid. */
export function parseLocationFix({
  coords,
  timestamp,
  mocked,
}: NativePosition): LocationFix | null {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = coords;
  // iOS marks invalid coordinates with a negative accuracy.
  if (accuracy < 0) {
    return null;
  }
  // Android sends 0 for an unknown altitude or accuracy. iOS always sends an altitude,
  // which is valid only with a positive altitudeAccuracy.
  const hasAltitude =
    Platform.OS === 'android' ? altitude !== 0 : (altitudeAccuracy ?? 0) > 0;
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy === 0 ? null : accuracy,
    altitudeM: hasAltitude ? altitude : null,
    timestampMs: Math.floor(timestamp),
    isMocked: mocked === true,
  };
}
