import { formatFileSize } from 'src/utils/format';

it.each([
  [0, '0 kB'],
  [340_400, '340 kB'],
  [999_499, '999 kB'],
  [999_500, '1.0 MB'],
  [2_440_000, '2.4 MB'],
  [18_000_000, '18.0 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
