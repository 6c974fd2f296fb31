import { parseCacheKey } from 'src/domain/location/address';
import type { Stores } from 'src/store';
import { GeocoderUnreachableError, type Services } from 'src/types';
import { collapseWhitespace } from 'src/utils/format';
import { createSerialQueue } from '../jobs/serialQueue';
import { createSingleFlight } from '../jobs/singleFlight';
import { waitForDelay } from '../time';

const MIN_REQUEST_INTERVAL_MS = 1000;
/** Real addresses reach about 300 characters. A much longer one would push its photo off a report's page. */
const MAX_ADDRESS_LENGTH = 400;

/** `failed` costs a photo one attempt; `unreachable` costs none. */
export type AddressResult =
  | { status: 'resolved'; address: string }
  | { status: 'failed' | 'unreachable' };

export interface AddressLookup {
  /** Checks the cache, then asks the geocoder: one request at a time, one a second and one per key. Never rejects. */
  lookUpAddress(cacheKey: string): Promise<AddressResult>;
}

export function createAddressLookup(
  { geocoder, connectivity, clock }: Services,
  storedCache: Stores['geocodeCache'],
): AddressLookup {
  // An address is persisted only when a photo uses it, so the overlay leaves no movement history.
  const memoryCache = new Map<string, string>();
  const requestQueue = createSerialQueue();
  const singleFlight = createSingleFlight();
  let requestInterval = Promise.resolve();

  async function requestAddress(cacheKey: string): Promise<AddressResult> {
    if (geocoder === null || !connectivity.isConnected()) {
      return { status: 'unreachable' };
    }
    await requestInterval;
    requestInterval = waitForDelay(clock, MIN_REQUEST_INTERVAL_MS);
    try {
      const { lat, lon } = parseCacheKey(cacheKey);
      const address = collapseWhitespace(await geocoder.reverse(lat, lon));
      if (address === '' || address.length > MAX_ADDRESS_LENGTH) {
        return { status: 'failed' };
      }
      memoryCache.set(cacheKey, address);
      return { status: 'resolved', address };
    } catch (error) {
      // A request that is under way when the signal is lost ends as a timeout.
      const isUnreachable =
        error instanceof GeocoderUnreachableError ||
        !connectivity.isConnected();
      return { status: isUnreachable ? 'unreachable' : 'failed' };
    }
  }

  return {
    async lookUpAddress(cacheKey) {
      const address =
        storedCache.get(cacheKey)?.address ?? memoryCache.get(cacheKey);
      if (address !== undefined) {
        return { status: 'resolved', address };
      }
      return singleFlight.run(cacheKey, () =>
        requestQueue.enqueue(() => requestAddress(cacheKey)),
      );
    },
  };
}
