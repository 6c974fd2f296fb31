import { findColorBounds } from '../../support/imageInspection';
import {
  BLACK,
  BLUE,
  createJpeg,
  createPng,
  drawBackground,
  drawWordmark,
  WHITE,
} from '../../support/logoImages';
import { renderLogoFile } from '../../support/logos';

const WHITE_PIXEL = [255, 255, 255, 255];
const NEAR_BLACK_PIXEL = [10, 14, 26, 255];

function createWordmarkPng(color = BLUE, backgroundColor = 'none') {
  return createPng(
    500,
    300,
    drawBackground(backgroundColor),
    drawWordmark(50, 100, 400, 100, color),
  );
}

it.each([
  ['auto', BLACK, WHITE_PIXEL],
  ['auto', WHITE, NEAR_BLACK_PIXEL],
  ['light', WHITE, WHITE_PIXEL],
  ['dark', BLACK, NEAR_BLACK_PIXEL],
  ['none', BLACK, [0, 0, 0, 0]],
])(
  'draws the %s background between the letters of a %s wordmark as %j',
  async (background, color, expected) => {
    const logo = await renderLogoFile(
      await createWordmarkPng(color),
      background,
    );

    expect(logo.getPixel(logo.width * 0.32, logo.height / 2)).toEqual(expected);
  },
);

it('rounds the corners of the background', async () => {
  const logo = await renderLogoFile(await createWordmarkPng());

  expect(logo.getPixel(3, 3)[3]).toBeLessThanOrEqual(1);
});

it('stores white outside the corners, so that a PDF viewer draws no grey line', async () => {
  const logo = await renderLogoFile(await createWordmarkPng());

  expect(logo.getPixel(0, 0)).toEqual([255, 255, 255, 1]);
});

it('anti-aliases the corners of the background', async () => {
  const logo = await renderLogoFile(await createWordmarkPng());

  const alphas = Array.from({ length: 30 }, (_, x) => logo.getPixel(x, 0)[3]);

  expect(new Set(alphas).size).toBeGreaterThan(4);
});

it.each([
  ['transparent', createPng],
  ['white', createJpeg],
])(
  'pads a logo evenly whose %s margins are uneven',
  async (_name, createFile) => {
    const logo = await renderLogoFile(
      await createFile(500, 300, drawWordmark(8, 176, 400, 100)),
    );

    const { x, y, width, height } = findColorBounds(logo, BLUE);

    expect([x, y, logo.width - x - width, logo.height - y - height]).toEqual([
      29, 29, 29, 29,
    ]);
  },
);

it('pads a logo on off-white with the same off-white', async () => {
  const logo = await renderLogoFile(await createWordmarkPng(BLUE, '#FAF7F0'));

  expect(logo.getPixel(5, logo.height / 2)).toEqual([250, 247, 240, 255]);
});

it('keeps white space between a logo on white and the dark background', async () => {
  const logo = await renderLogoFile(
    await createWordmarkPng(BLUE, WHITE),
    'dark',
  );

  expect([5, 20].map(x => logo.getPixel(x, logo.height / 2))).toEqual([
    NEAR_BLACK_PIXEL,
    WHITE_PIXEL,
  ]);
});

it('adds nothing to a logo on a coloured background', async () => {
  const logo = await renderLogoFile(await createWordmarkPng(WHITE, BLUE));

  expect(logo.getPixel(0, 0)).toEqual([29, 78, 216, 255]);
});

it.each([
  [60, 40],
  [40, 400],
  [3000, 100],
])(
  'draws the background of a %d × %d logo at 512 px',
  async (width, height) => {
    const logo = await renderLogoFile(
      await createPng(width, height, drawWordmark(0, 0, width, height)),
    );

    expect(Math.max(logo.width, logo.height)).toBe(512);
  },
);
