import fc from 'fast-check';
import {
  formatAccuracy,
  formatAltitude,
  formatCoordinates,
  formatDecimalDegrees,
  formatDms,
} from 'src/utils/format';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
// Values next to a whole minute are those whose rounding carries.
const degreesArbitrary = fc.oneof(
  fc.double({ min: -180, max: 180, noNaN: true }),
  fc.integer({ min: -1.8e9, max: 1.8e9 }).map(value => value / 1e7),
  fc
    .tuple(
      fc.integer({ min: -10_799, max: 10_799 }),
      fc.integer({ min: -20, max: 20 }),
    )
    .map(([minutes, microdegrees]) => minutes / 60 + microdegrees / 1e6),
);

function parseDms(text) {
  const [degrees, minutes, seconds, hemisphere] = text.split(/[°'"]/);
  const value = Number(degrees) + minutes / 60 + seconds / 3600;
  return hemisphere === 'W' ? -value : value;
}

describe('formatDms', () => {
  it.each([
    [40.7128, 'lat', `40°42'46.1"N`],
    [35.3, 'lat', `35°18'00.0"N`],
    [40.99999, 'lat', `41°00'00.0"N`],
    [-40.99999, 'lat', `41°00'00.0"S`],
    [-0.1276, 'lon', `0°07'39.4"W`],
    [179.999999, 'lon', `180°00'00.0"E`],
    [-0.000001, 'lat', `0°00'00.0"N`],
  ])('formats %p on the %s axis as %s', (value, axis, expected) => {
    expect(formatDms(value, axis)).toBe(expected);
  });

  it('always has two-digit minutes and seconds below 60', () => {
    fc.assert(
      fc.property(degreesArbitrary, value => {
        expect(formatDms(value, 'lon')).toMatch(
          /^\d{1,3}°[0-5]\d'[0-5]\d\.\d"[EW]$/,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is always within 0.05 arc seconds of the value', () => {
    fc.assert(
      fc.property(degreesArbitrary, value => {
        const errorS =
          Math.abs(parseDms(formatDms(value, 'lon')) - value) * 3600;
        expect(errorS).toBeLessThan(0.050001);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatDecimalDegrees', () => {
  it('always has 6 places, no exponent and no negative zero', () => {
    fc.assert(
      fc.property(degreesArbitrary, value => {
        expect(formatDecimalDegrees(value, 6)).toMatch(
          /^(?!-0\.0+$)-?\d{1,3}\.\d{6}$/,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is always within half of the last place of the value', () => {
    fc.assert(
      fc.property(degreesArbitrary, value => {
        const error = Math.abs(Number(formatDecimalDegrees(value, 6)) - value);
        expect(error).toBeLessThan(0.50001e-6);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['decimal', '-1.455833, -48.503887'],
  ['dms', `1°27'21.0"S 48°30'14.0"W`],
])('formats south-western coordinates as %s', (format, expected) => {
  expect(formatCoordinates({ lat: -1.455833, lon: -48.503887 }, format)).toBe(
    expected,
  );
});

it.each([
  [0, '±1 m'],
  [0.02, '±1 m'],
  [4, '±4 m'],
  [4.01, '±5 m'],
  [2000, '±2000 m'],
])('rounds an accuracy of %p up to %s', (accuracyM, expected) => {
  expect(formatAccuracy(accuracyM)).toBe(expected);
});

it.each([
  [31.2, '31 m'],
  [31.5, '32 m'],
  [-44.4, '-44 m'],
  [-0.4, '0 m'],
  [5364, '5364 m'],
])('rounds an altitude of %p to %s', (altitudeM, expected) => {
  expect(formatAltitude(altitudeM)).toBe(expected);
});
