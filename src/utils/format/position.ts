import type { CoordFormat, Coordinates } from 'src/types';

const COORDINATE_DECIMAL_COUNT = 6;
const TENTHS_PER_MINUTE = 600;
const TENTHS_PER_DEGREE = 36_000;

/** Rounds to `decimalCount` decimals. A value that rounds to zero has no minus sign. */
export function formatDecimalDegrees(
  value: number,
  decimalCount: number,
): string {
  return Number(value.toFixed(decimalCount)).toFixed(decimalCount);
}

export function formatDms(value: number, axis: 'lat' | 'lon'): string {
  // Rounding to tenths of a second before splitting keeps seconds below 60.0.
  const tenths = Math.round(Math.abs(value) * TENTHS_PER_DEGREE);
  const degrees = Math.floor(tenths / TENTHS_PER_DEGREE);
  const minutes = Math.floor((tenths % TENTHS_PER_DEGREE) / TENTHS_PER_MINUTE);
  const seconds = (tenths % TENTHS_PER_MINUTE) / 10;

  const [positive, negative] = axis === 'lat' ? ['N', 'S'] : ['E', 'W'];
  const hemisphere = value < 0 && tenths > 0 ? negative : positive;
  const minutesText = String(minutes).padStart(2, '0');
  const secondsText = seconds.toFixed(1).padStart(4, '0');
  return `${degrees}°${minutesText}'${secondsText}"${hemisphere}`;
}

export function formatCoordinates(
  { lat, lon }: Coordinates,
  format: CoordFormat,
): string {
  if (format === 'dms') {
    return `${formatDms(lat, 'lat')} ${formatDms(lon, 'lon')}`;
  }
  return [lat, lon]
    .map(value => formatDecimalDegrees(value, COORDINATE_DECIMAL_COUNT))
    .join(', ');
}

/** Rounds up, so the text never claims more accuracy than the fix has. */
export function formatAccuracy(accuracyM: number): string {
  return `±${Math.max(1, Math.ceil(accuracyM))} m`;
}

export function formatAltitude(altitudeM: number): string {
  return `${Math.round(altitudeM)} m`;
}
