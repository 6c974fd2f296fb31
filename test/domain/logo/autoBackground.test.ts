import { chooseAutoBackground } from 'src/domain/logo/autoBackground';
import { detectMargin } from 'src/domain/logo/margins';
import {
  BLACK,
  BLUE,
  createPixels,
  drawBackground,
  drawRect,
  drawWordmark,
  WHITE,
} from '../../support/logoImages';

/** Has a contrast above 2:1 on both backgrounds. */
const ORANGE = '#EA580C';
const SOFT_SHADOW =
  '<filter id="blur" y="-1" height="3" x="-1" width="3"><feGaussianBlur stdDeviation="8"/></filter>' +
  drawRect(50, 32, 300, 40, '#000000B0', 'filter="url(#blur)"');

async function chooseBackground(shapes) {
  const pixels = await createPixels(400, 100, shapes);
  return chooseAutoBackground(pixels, detectMargin(pixels));
}

/** Draws 20 equal squares, so each has 5% of the outline. */
function drawSquares(whiteCount, blackCount) {
  return Array(20)
    .fill(ORANGE)
    .fill(WHITE, 0, whiteCount)
    .fill(BLACK, whiteCount, whiteCount + blackCount)
    .map((color, index) => drawRect(5 + index * 20, 40, 10, 10, color))
    .join('');
}

it.each([
  ['light', 'a dark wordmark', drawWordmark(50, 30, 300, 40, BLACK)],
  ['dark', 'a white wordmark', drawWordmark(50, 30, 300, 40, WHITE)],
  ['dark', 'a yellow wordmark', drawWordmark(50, 30, 300, 40, '#FACC15')],
  [
    'dark',
    'a translucent white wordmark',
    drawWordmark(50, 30, 300, 40, '#FFFFFF30'),
  ],
  [
    'dark',
    'a white mark with a soft shadow',
    SOFT_SHADOW + drawRect(50, 30, 300, 40, WHITE),
  ],
  [
    'dark',
    'a white mark with a black matte',
    drawRect(49, 29, 302, 42, '#00000060') + drawRect(50, 30, 300, 40, WHITE),
  ],
  [
    'light',
    'white letters inside a dark shape',
    drawRect(40, 20, 320, 60, BLACK) + drawWordmark(50, 30, 300, 40, WHITE),
  ],
  [
    'light',
    'a wordmark on white',
    drawBackground(WHITE) + drawWordmark(50, 30, 300, 40),
  ],
  [
    'light',
    'heavy letters on white with no margin',
    drawBackground(BLUE) +
      drawRect(100, 0, 40, 100, WHITE) +
      drawRect(260, 0, 40, 100, WHITE),
  ],
  [
    'light',
    'a rounded icon with white corners',
    drawBackground(WHITE) + drawRect(0, 0, 400, 100, BLUE, 'rx="16"'),
  ],
  [
    'none',
    'a wordmark on a colour',
    drawBackground(BLUE) + drawWordmark(50, 30, 300, 40, WHITE),
  ],
  [
    'none',
    'a colour with a white strip on one side',
    drawBackground(BLUE) + drawRect(0, 0, 20, 100, WHITE),
  ],
])('chooses %s for %s', async (expected, _name, shapes) => {
  expect(await chooseBackground(shapes)).toBe(expected);
});

it.each([
  ['light', 2, 0],
  ['dark', 3, 0],
  ['dark', 3, 1],
  ['light', 3, 2],
])(
  'chooses %s when %d of 20 parts are white and %d black',
  async (expected, whiteCount, blackCount) => {
    expect(await chooseBackground(drawSquares(whiteCount, blackCount))).toBe(
      expected,
    );
  },
);
