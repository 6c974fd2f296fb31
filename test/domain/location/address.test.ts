import {
  getCacheKey,
  getFailedAttemptChanges,
  getOverlayAddress,
  getPhotoCacheKey,
  isAddressAttemptDue,
  parseCacheKey,
} from 'src/domain/location/address';
import { NO_LOCATION } from '../../support/stampContent';

describe('cache keys', () => {
  it.each([
    [40.71284, -74.00596, '40.7128,-74.0060'],
    [40.71286, -74.00594, '40.7129,-74.0059'],
    [0.00004, 10, '0.0000,10.0000'],
    [-0.00004, 10, '0.0000,10.0000'],
    [10, -0.00004, '10.0000,0.0000'],
  ])('rounds %p, %p to %s', (lat, lon, expected) => {
    expect(getCacheKey({ lat, lon })).toBe(expected);
  });

  it('parses a key into the rounded coordinates', () => {
    expect(parseCacheKey('40.7128,-74.0060')).toEqual({
      lat: 40.7128,
      lon: -74.006,
    });
  });

  it('has no key for a photo without a position', () => {
    expect(getPhotoCacheKey(NO_LOCATION)).toBeNull();
  });
});

describe('attempts', () => {
  it.each([
    ['pending', true],
    ['none', false],
    ['resolved', false],
    ['failed', false],
  ])(
    'has a first attempt due in the state %s: %p',
    (addressState, expected) => {
      const photo = {
        addressState,
        addressAttemptCount: 0,
        addressAttemptedAt: null,
      };

      expect(isAddressAttemptDue(photo, 0)).toBe(expected);
    },
  );

  it.each([
    [1, 29_999, false],
    [1, 30_000, true],
    [2, 299_999, false],
    [2, 300_000, true],
    [2, -3_600_000, true],
  ])(
    'has an attempt due after failure %p and %p ms: %p',
    (addressAttemptCount, nowMs, expected) => {
      const photo = {
        addressState: 'pending',
        addressAttemptCount,
        addressAttemptedAt: '1970-01-01T00:00:00.000Z',
      };

      expect(isAddressAttemptDue(photo, nowMs)).toBe(expected);
    },
  );

  it.each([
    [0, 1, 'pending'],
    [1, 2, 'pending'],
    [2, 3, 'failed'],
  ])(
    'counts a failure from %p to %p and leaves the address %s',
    (previousCount, addressAttemptCount, addressState) => {
      expect(
        getFailedAttemptChanges({ addressAttemptCount: previousCount }, 1000),
      ).toEqual({
        addressAttemptCount,
        addressState,
        addressAttemptedAt: '1970-01-01T00:00:01.000Z',
      });
    },
  );
});

describe('getOverlayAddress', () => {
  const lastAddress = { lat: 60, lon: 179.9999, address: 'Pier 1' };

  it.each([
    ['29 m north', { lat: 60.00026, lon: 179.9999 }, 'Pier 1'],
    ['31 m north', { lat: 60.00028, lon: 179.9999 }, null],
    ['28 m west', { lat: 60, lon: 179.9994 }, 'Pier 1'],
    ['33 m west', { lat: 60, lon: 179.9993 }, null],
    [
      '11 m east, across the antimeridian',
      { lat: 60, lon: -179.9999 },
      'Pier 1',
    ],
    ['unknown', null, null],
  ])(
    'decides whether to keep the address when the position is %s',
    (_description, position, expected) => {
      expect(getOverlayAddress(lastAddress, position)).toBe(expected);
    },
  );

  it('has no address before the first lookup', () => {
    expect(getOverlayAddress(null, { lat: 60, lon: 10 })).toBeNull();
  });
});
