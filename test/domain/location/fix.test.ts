import {
  formatLocationStatus,
  getFixAgeS,
  getFixDeviceTimeMs,
  isLiveInterval,
  isLocationAllowed,
} from 'src/domain/location/fix';
import {
  createFix,
  createTestStampContent,
  NO_LOCATION,
} from '../../support/stampContent';

it.each([
  ['granted', true],
  ['approximate', true],
  ['denied', false],
  ['undetermined', false],
])('allows location under the status %s: %p', (status, expected) => {
  expect(isLocationAllowed(status)).toBe(expected);
});

it.each([
  [-3_600_000, 0],
  [0, 0],
  [30_000, 30],
  [30_001, 31],
])('gives a fix from %p ms ago an age of %p s', (nowMs, expected) => {
  expect(getFixAgeS(createFix({ timestampMs: 0 }), nowMs)).toBe(expected);
});

it.each([
  ['a fix of 30 s', { fixAgeS: 30 }, ''],
  ['a fix at 0, 0', { lat: 0, lon: 0 }, ''],
  ['a fix of 31 s', { fixAgeS: 31 }, 'last known, 31s ago'],
  ['no fix', NO_LOCATION, 'Location unavailable'],
  ['a mocked fix', { isLocationMocked: true }, 'Location set by another app'],
  [
    'a stale mocked fix',
    { isLocationMocked: true, fixAgeS: 45 },
    'Location set by another app · last known, 45s ago',
  ],
])('states the location status of %s', (_description, changes, expected) => {
  expect(formatLocationStatus(createTestStampContent(changes))).toBe(expected);
});

it.each([
  [1000, 1000, true],
  [1000, 1300, true],
  [1000, 2, false],
  [60_000, 1000, false],
  [0, 1000, false],
  [0, 0, false],
  [-1000, -1000, false],
])(
  'takes fixes measured %p ms and received %p ms apart as live: %p',
  (timestampIntervalMs, receiptIntervalMs, expected) => {
    expect(isLiveInterval(timestampIntervalMs, receiptIntervalMs)).toBe(
      expected,
    );
  },
);

it.each([
  ['a first fix by its timestamp', 2000, null, 2000],
  ['a first fix from the future by its receipt', 9000, null, 5000],
  [
    'an advancing fix by its receipt',
    2000,
    { timestampMs: 1000, receiptMs: 4000 },
    5000,
  ],
  [
    'a repeated fix by its timestamp',
    2000,
    { timestampMs: 2000, receiptMs: 4000 },
    2000,
  ],
])('dates %s', (_description, timestampMs, previousTiming, expected) => {
  expect(
    getFixDeviceTimeMs({ timestampMs, receiptMs: 5000 }, previousTiming),
  ).toBe(expected);
});
