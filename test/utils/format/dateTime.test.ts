import fc from 'fast-check';
import {
  formatDate,
  formatDateTime,
  formatDayLabel,
  formatExifDateTime,
  formatFileTimestamp,
  formatTimeOfDay,
  getDayIndex,
} from 'src/utils/format';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const AFTERNOON = {
  timeMs: Date.parse('2027-01-08T19:03:22Z'),
  offsetMin: -300,
};
const timeArbitrary = fc.record({
  timeMs: fc.integer({ min: 0, max: Date.parse('2100-01-01') }),
  offsetMin: fc.integer({ min: -720, max: 840 }),
});

describe('formatDateTime', () => {
  it.each([
    ['2027-01-08T19:03:22Z', -300, '24h', '2027-01-08 14:03:22 -05:00'],
    ['2027-01-08T19:03:22Z', -300, '12h', '2027-01-08 02:03:22 PM -05:00'],
    ['2027-01-08T00:00:00Z', 0, '24h', '2027-01-08 00:00:00 +00:00'],
    ['2027-01-08T00:00:00Z', 0, '12h', '2027-01-08 12:00:00 AM +00:00'],
    ['2027-01-08T12:00:00Z', 0, '12h', '2027-01-08 12:00:00 PM +00:00'],
    ['2026-12-31T18:15:00Z', 345, '24h', '2027-01-01 00:00:00 +05:45'],
    ['2028-03-01T02:00:00Z', -210, '24h', '2028-02-29 22:30:00 -03:30'],
    ['2027-01-08T23:59:59.999Z', 0, '24h', '2027-01-08 23:59:59 +00:00'],
  ])(
    'formats %s at offset %p on the %s clock',
    (instant, offsetMin, clock, expected) => {
      expect(
        formatDateTime({ timeMs: Date.parse(instant), offsetMin }, clock),
      ).toBe(expected);
    },
  );

  it.each(['24h', '12h'])(
    'always parses back to the same second on the %s clock',
    clock => {
      fc.assert(
        fc.property(timeArbitrary, time => {
          expect(Date.parse(formatDateTime(time, clock))).toBe(
            time.timeMs - (time.timeMs % 1000),
          );
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it.each([
    ['24h', /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d [+-]\d\d:\d\d$/],
    ['12h', /^\d{4}-\d\d-\d\d (0[1-9]|1[0-2]):\d\d:\d\d [AP]M [+-]\d\d:\d\d$/],
  ])('always has fields of a fixed width on the %s clock', (clock, pattern) => {
    fc.assert(
      fc.property(timeArbitrary, time => {
        expect(formatDateTime(time, clock)).toMatch(pattern);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['24h', '14:03'],
  ['12h', '2:03 PM'],
])('formats the time of day on the %s clock', (clock, expected) => {
  expect(formatTimeOfDay(AFTERNOON, clock)).toBe(expected);
});

it('formats a file timestamp in the stored offset', () => {
  expect(formatFileTimestamp(AFTERNOON)).toBe('2027-01-08_14-03-22');
});

it('formats an EXIF time in the stored offset', () => {
  expect(formatExifDateTime(AFTERNOON)).toBe('2027:01:08 14:03:22');
});

it('always gives the day index of the formatted date', () => {
  fc.assert(
    fc.property(timeArbitrary, time => {
      expect(getDayIndex(time)).toBe(Date.parse(formatDate(time)) / 86_400_000);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  [0, 'Today'],
  [-1, 'Yesterday'],
  [-2, 'Wed 6 Jan 2027'],
  [1, 'Sat 9 Jan 2027'],
])('labels the day %p days from today as %s', (dayCount, expected) => {
  const todayIndex = getDayIndex(AFTERNOON);

  expect(formatDayLabel(todayIndex + dayCount, todayIndex)).toBe(expected);
});
