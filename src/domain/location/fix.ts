import type {
  Coordinates,
  LocationFix,
  PermissionStatuses,
  Photo,
} from 'src/types';
import { joinParts } from 'src/utils/format';

const MAX_FRESH_FIX_AGE_S = 30;

export type PhotoLocation = Pick<
  Photo,
  'lat' | 'lon' | 'accuracyM' | 'altitudeM' | 'fixAgeS' | 'isLocationMocked'
>;

export function isLocationAllowed(
  status: PermissionStatuses['location'],
): boolean {
  return status === 'granted' || status === 'approximate';
}

export function getFixAgeS(fix: LocationFix, nowMs: number): number {
  return Math.max(0, Math.ceil((nowMs - fix.timestampMs) / 1000));
}

export function isFixStale(fixAgeS: number | null): boolean {
  return fixAgeS !== null && fixAgeS > MAX_FRESH_FIX_AGE_S;
}

/**
 * True when two fixes arrived about as far apart as they were measured, as live fixes do. Fixes
 * from a provider's cache arrive together, however far apart their timestamps are.
 */
export function isLiveInterval(
  timestampIntervalMs: number,
  receiptIntervalMs: number,
): boolean {
  return (
    Math.abs(timestampIntervalMs - receiptIntervalMs) < receiptIntervalMs / 2
  );
}

/**
 * Returns when a fix was measured, on the device clock. With a null `previousTimestampMs` the fix
 * can come from a cache, so its own timestamp counts. A fix that advances on the previous one is
 * live, so its time of receipt counts, even when the provider's clock differs from the device clock.
 */
export function getFixDeviceTimeMs(
  timestampMs: number,
  previousTimestampMs: number | null,
  nowMs: number,
): number {
  const isLive =
    previousTimestampMs !== null && timestampMs > previousTimestampMs;
  return isLive ? nowMs : Math.min(timestampMs, nowMs);
}

export function getCoordinates({
  lat,
  lon,
}: PhotoLocation): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Returns the caveat that accompanies a position, or an empty string when none applies. */
export function formatLocationStatus(location: PhotoLocation): string {
  if (getCoordinates(location) === null) {
    return 'Location unavailable';
  }
  return joinParts([
    location.isLocationMocked && 'Location set by another app',
    isFixStale(location.fixAgeS) && `last known, ${location.fixAgeS}s ago`,
  ]);
}
