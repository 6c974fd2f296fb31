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

export interface FixTiming {
  /** When the fix was measured, on the provider's clock. */
  timestampMs: number;
  /** When the fix arrived, on the device clock. */
  receiptMs: number;
}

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
 * Returns when a fix was measured, on the device clock. A live fix is dated by its receipt, because
 * the provider's clock can differ. Any other fix can come from a cache, so its timestamp counts.
 */
export function getFixDeviceTimeMs(
  { timestampMs, receiptMs }: FixTiming,
  previousTiming: FixTiming | null,
): number {
  const isLive =
    previousTiming !== null &&
    isLiveInterval(
      timestampMs - previousTiming.timestampMs,
      receiptMs - previousTiming.receiptMs,
    );
  return isLive ? receiptMs : Math.min(timestampMs, receiptMs);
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
