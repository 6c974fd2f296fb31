import { waitForDelay } from 'src/operations/time';
import {
  GeocoderUnreachableError,
  type Clock,
  type Connectivity,
  type Coordinates,
  type Geocoder,
} from 'src/types';

export const SAMPLE_ADDRESS = '12 Example Street, Manhattan, New York 10007';

export interface FakeGeocoder extends Geocoder {
  behavior: 'resolve' | 'refuse' | 'unreachable';
  delayMs: number;
  getAddress: (coordinates: Coordinates) => string;
  requests: (Coordinates & { timeMs: number })[];
}

export function createFakeGeocoder(
  clock: Clock,
  connectivity: Connectivity,
): FakeGeocoder {
  const geocoder: FakeGeocoder = {
    behavior: 'resolve',
    delayMs: 0,
    getAddress: () => SAMPLE_ADDRESS,
    requests: [],

    async reverse(lat, lon) {
      geocoder.requests.push({ lat, lon, timeMs: clock.getNowMs() });
      if (geocoder.delayMs > 0) {
        await waitForDelay(clock, geocoder.delayMs);
      }
      if (geocoder.behavior === 'unreachable' || !connectivity.isConnected()) {
        throw new GeocoderUnreachableError('The fake geocoder is unreachable');
      }
      if (geocoder.behavior === 'refuse') {
        throw new Error('The fake geocoder refused the request: status=429');
      }
      return geocoder.getAddress({ lat, lon });
    },
  };
  return geocoder;
}
