import type { Coordinates, LocationFix, Photo } from 'src/types';
import { formatDecimalDegrees } from 'src/utils/format';
import { getCoordinates, type PhotoLocation } from './fix';

const CACHE_KEY_DECIMAL_COUNT = 4;
/** The wait before the next attempt, indexed by the count of failed attempts. */
const ATTEMPT_DELAYS_MS = [0, 30_000, 300_000];
const MAX_ADDRESS_ACCURACY_M = 150;
const MAX_OVERLAY_ADDRESS_DISTANCE_M = 30;
const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface LocatedAddress extends Coordinates {
  address: string;
}

export function getCacheKey({ lat, lon }: Coordinates): string {
  return [lat, lon]
    .map(value => formatDecimalDegrees(value, CACHE_KEY_DECIMAL_COUNT))
    .join(',');
}

export function parseCacheKey(cacheKey: string): Coordinates {
  const [lat, lon] = cacheKey.split(',').map(Number);
  return { lat, lon };
}

export function getPhotoCacheKey(location: PhotoLocation): string | null {
  const coordinates = getCoordinates(location);
  return coordinates && getCacheKey(coordinates);
}

/** An approximate or cell-tower fix spans many streets, so the address of its centre would be false. */
export function isAccurateEnoughForAddress(fix: LocationFix): boolean {
  return fix.accuracyM === null || fix.accuracyM <= MAX_ADDRESS_ACCURACY_M;
}

export function isAddressAttemptDue(photo: Photo, nowMs: number): boolean {
  if (photo.addressState !== 'pending') {
    return false;
  }
  if (photo.addressAttemptedAt === null) {
    return true;
  }
  // The absolute value keeps a device clock that was set back from blocking the attempt.
  const elapsedMs = Math.abs(nowMs - Date.parse(photo.addressAttemptedAt));
  return elapsedMs >= ATTEMPT_DELAYS_MS[photo.addressAttemptCount];
}

export function getFailedAttemptChanges(
  photo: Photo,
  nowMs: number,
): Partial<Photo> {
  const addressAttemptCount = photo.addressAttemptCount + 1;
  return {
    addressAttemptCount,
    addressAttemptedAt: new Date(nowMs).toISOString(),
    addressState:
      addressAttemptCount < ATTEMPT_DELAYS_MS.length ? 'pending' : 'failed',
  };
}

/** Great-circle distance by the haversine formula. */
function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 *
    EARTH_RADIUS_M *
    Math.asin(Math.sqrt(latSine ** 2 + cosineProduct * lonSine ** 2))
  );
}

/** The live overlay keeps a nearby address, so that GPS drift does not make it flicker. */
export function getOverlayAddress(
  lastAddress: LocatedAddress | null,
  position: Coordinates | null,
): string | null {
  if (lastAddress === null || position === null) {
    return null;
  }
  return getDistanceM(lastAddress, position) <= MAX_OVERLAY_ADDRESS_DISTANCE_M
    ? lastAddress.address
    : null;
}
