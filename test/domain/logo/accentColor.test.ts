import { findAccentColor } from 'src/domain/logo/accentColor';
import {
  BLACK,
  BLUE,
  createPixels,
  drawBackground,
  drawRect,
  RED,
  WHITE,
} from '../../support/logoImages';

async function findAccentColorOfShapes(...shapes) {
  return findAccentColor(await createPixels(120, 120, ...shapes));
}

it('takes the saturated colour that covers the most area', async () => {
  expect(
    await findAccentColorOfShapes(
      drawBackground(RED),
      drawRect(0, 0, 45, 120, BLUE),
    ),
  ).toBe('#B91C1C');
});

it.each([BLACK, WHITE, '#6B7280', '#F0E0B4'])(
  'prefers a small saturated mark to a background of %s',
  async color => {
    expect(
      await findAccentColorOfShapes(
        drawBackground(color),
        drawRect(0, 0, 24, 24, BLUE),
      ),
    ).toBe('#1D4ED8');
  },
);

it('counts the shades of one hue together', async () => {
  const accentColor = await findAccentColorOfShapes(
    drawRect(0, 0, 42, 120, RED),
    drawRect(42, 0, 30, 120, '#0000C0'),
    drawRect(72, 0, 24, 120, '#000080'),
    drawRect(96, 0, 24, 120, '#4040FF'),
  );

  expect(accentColor).toBe('#0000C0');
});

// Each expected colour has a contrast between 4.5 and 4.8 with white.
it.each([
  ['#EA580C', '#CD4C08'],
  ['#FFFF00', '#777700'],
  ['#00FF00', '#008800'],
])('darkens %s to %s, which carries white text', async (color, expected) => {
  expect(await findAccentColorOfShapes(drawBackground(color))).toBe(expected);
});

it.each([
  ['black', drawBackground(BLACK)],
  ['white', drawBackground(WHITE)],
  [
    'black with a coloured speck',
    drawBackground(BLACK) + drawRect(0, 0, 6, 6, RED),
  ],
  ['transparent', ''],
])('gives slate to a logo that is %s', async (_name, shapes) => {
  expect(await findAccentColorOfShapes(shapes)).toBe('#1F2937');
});
