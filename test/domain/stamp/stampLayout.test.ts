import { getLogoRect, getStampMetrics } from 'src/domain/stamp/stampLayout';

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };

it.each([
  [PORTRAIT, 100],
  [LANDSCAPE, 75],
])('sizes the text on %j to %p px', (size, expected) => {
  expect(getStampMetrics(size).fontSize).toBe(expected);
});

it.each([
  [1, PORTRAIT, { x: 2460, y: 90, width: 450, height: 450 }],
  [8, PORTRAIT, { x: 2460, y: 90, width: 450, height: 56.25 }],
  [0.25, PORTRAIT, { x: 2790, y: 90, width: 120, height: 480 }],
  [1, LANDSCAPE, { x: 3572.5, y: 67.5, width: 360, height: 360 }],
])(
  'fits a logo of aspect ratio %p into the top right of %j',
  (aspectRatio, size, expected) => {
    expect(getLogoRect(size, aspectRatio)).toEqual(expected);
  },
);
