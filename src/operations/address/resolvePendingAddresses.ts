import {
  getFailedAttemptChanges,
  getPhotoCacheKey,
  isAddressAttemptDue,
} from 'src/domain/location/address';
import type { AppContext } from '../appContext';
import { updatePhoto } from '../photos/updatePhoto';
import { markReportsOutdated } from '../reports/markReportsOutdated';
import { getIsoTimestamp } from '../time';
import type { AddressResult } from './addressLookup';

/** Applies `result` to every pending photo whose position has `cacheKey`. Applying it twice changes nothing more. */
export function applyAddressResult(
  context: AppContext,
  cacheKey: string,
  result: AddressResult,
): void {
  const { stores, services } = context;
  const photos = stores.photos
    .getAll()
    .filter(
      photo =>
        photo.addressState === 'pending' &&
        getPhotoCacheKey(photo) === cacheKey,
    );

  if (result.status === 'failed') {
    const nowMs = services.clock.getNowMs();
    photos
      .filter(photo => isAddressAttemptDue(photo, nowMs))
      .forEach(photo =>
        updatePhoto(context, photo.id, getFailedAttemptChanges(photo, nowMs)),
      );
  }
  if (result.status === 'resolved' && photos.length > 0) {
    const { address } = result;
    markReportsOutdated(
      context,
      photos.map(photo => photo.id),
    );
    photos.forEach(photo =>
      updatePhoto(context, photo.id, { address, addressState: 'resolved' }),
    );
    if (
      !stores.geocodeCache.get(cacheKey) &&
      !stores.geocodeCache.unreadableIds.has(cacheKey)
    ) {
      stores.geocodeCache.save(cacheKey, {
        key: cacheKey,
        address,
        fetchedAt: getIsoTimestamp(services.clock),
      });
    }
  }
}

async function resolveAddress(
  context: AppContext,
  cacheKey: string,
): Promise<AddressResult['status']> {
  const result = await context.addressLookup.lookUpAddress(cacheKey);
  applyAddressResult(context, cacheKey, result);
  return result.status;
}

function findDueCacheKey({ stores, services }: AppContext): string | undefined {
  const nowMs = services.clock.getNowMs();
  return stores.photos
    .getAll()
    .filter(photo => isAddressAttemptDue(photo, nowMs))
    .map(getPhotoCacheKey)
    .find(cacheKey => cacheKey !== null);
}

/** Looks up every address that is due, and stops as soon as the geocoder is unreachable. */
export function resolvePendingAddresses(context: AppContext): Promise<void> {
  return context.singleFlight.run('resolvePendingAddresses', async () => {
    let cacheKey = findDueCacheKey(context);
    while (cacheKey !== undefined) {
      const status = await resolveAddress(context, cacheKey);
      if (status === 'unreachable') {
        return;
      }
      cacheKey = findDueCacheKey(context);
    }
  });
}

/** Gives a photo whose address failed three new attempts, and makes the first one now. Does nothing for any other photo. */
export async function retryAddress(
  context: AppContext,
  photoId: string,
): Promise<void> {
  if (context.stores.photos.get(photoId)?.addressState !== 'failed') {
    return;
  }
  const photo = updatePhoto(context, photoId, {
    addressState: 'pending',
    addressAttemptCount: 0,
    addressAttemptedAt: null,
  });
  const cacheKey = getPhotoCacheKey(photo);
  if (cacheKey !== null) {
    await resolveAddress(context, cacheKey);
  }
}
