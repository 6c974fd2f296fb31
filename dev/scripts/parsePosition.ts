import type { Coordinates } from 'src/types';

export function parsePosition(text: string): Coordinates {
  const values = text
    .split(',')
    .map(part => (part.trim() === '' ? NaN : Number(part)));
  const [lat, lon] = values;
  if (values.length !== 2 || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new Error(
      `--position must be LAT,LON in decimal degrees, received "${text}"`,
    );
  }
  return { lat, lon };
}
