import {
  formatHexColor,
  getContrastRatio,
  getHueDegrees,
  parseHexColor,
} from 'src/domain/color';

it('parses a hex colour', () => {
  expect(parseHexColor('#0A0E1A')).toEqual([10, 14, 26]);
});

it('formats each channel as two upper-case digits', () => {
  expect(formatHexColor([10, 0, 255])).toBe('#0A00FF');
});

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#000000', 21],
  ['#767676', '#FFFFFF', 4.54],
  ['#FF0000', '#FFFFFF', 4],
  ['#1D4ED8', '#1D4ED8', 1],
])('gives %s on %s a contrast ratio of %d', (first, second, expected) => {
  expect(
    getContrastRatio(parseHexColor(first), parseHexColor(second)),
  ).toBeCloseTo(expected);
});

it.each([
  ['#FF0000', 0],
  ['#FFFF00', 60],
  ['#008000', 120],
  ['#0000FF', 240],
])('gives %s a hue of %d degrees', (color, expected) => {
  expect(getHueDegrees(parseHexColor(color))).toBeCloseTo(expected);
});
