import sharp from 'sharp';
import { findColorBounds } from '../../support/imageInspection';
import { drawShapes, encodeImage } from '../../support/images';
import {
  BLACK,
  BLUE,
  createPng,
  drawBackground,
  drawRect,
  drawWordmark,
  RED,
  WHITE,
} from '../../support/logoImages';
import { renderLogoFile } from '../../support/logos';

const WORDMARK_BOUNDS = { x: 0, y: 0, width: 160, height: 40 };

function drawLogo(color = BLACK, backgroundColor = WHITE) {
  return drawShapes(
    240,
    120,
    drawBackground(backgroundColor) + drawWordmark(40, 40, 160, 40, color),
  );
}

function drawTransparentLogo() {
  return drawLogo(BLACK, 'none');
}

it.each([
  ['an RGB PNG', () => drawLogo().removeAlpha().png()],
  ['an RGBA PNG', () => drawTransparentLogo().png()],
  [
    'a 16-bit RGBA PNG',
    () => drawTransparentLogo().toColourspace('rgb16').png(),
  ],
  [
    'a greyscale PNG',
    () => drawLogo().removeAlpha().toColourspace('b-w').png(),
  ],
  [
    'a 16-bit greyscale PNG with alpha',
    () => drawTransparentLogo().toColourspace('grey16').png(),
  ],
  ['a 1-bit palette PNG', () => drawLogo().png({ colours: 2 })],
  [
    'a palette PNG with transparency',
    () => drawTransparentLogo().png({ palette: true }),
  ],
  ['an interlaced PNG', () => drawLogo().png({ progressive: true })],
  ['a baseline JPEG', () => drawLogo().jpeg()],
  ['a progressive JPEG', () => drawLogo().jpeg({ progressive: true })],
  ['a greyscale JPEG', () => drawLogo().toColourspace('b-w').jpeg()],
])('accepts %s', async (_name, createImage) => {
  const logo = await renderLogoFile(await encodeImage(createImage()), 'none');

  expect(findColorBounds(logo, BLACK)).toEqual(WORDMARK_BOUNDS);
});

it('accepts a CMYK JPEG in its own colours', async () => {
  const file = await encodeImage(
    drawLogo(RED)
      .removeAlpha()
      .withIccProfile('cmyk')
      .toColourspace('cmyk')
      .jpeg(),
  );

  expect(findColorBounds(await renderLogoFile(file, 'none'), RED)).toEqual(
    WORDMARK_BOUNDS,
  );
});

it.each(['png', 'jpeg'])(
  'accepts a %s with trailing bytes up to 1 byte under the limit',
  async format => {
    const file = new Uint8Array(5 * 1024 * 1024 - 1);
    file.set(await encodeImage(drawLogo().toFormat(format)));

    expect(findColorBounds(await renderLogoFile(file, 'none'), BLACK)).toEqual(
      WORDMARK_BOUNDS,
    );
  },
);

it.each([
  [1, 0, 0],
  [2, 96, 0],
  [3, 96, 32],
  [4, 0, 32],
  [5, 0, 0],
  [6, 32, 0],
  [7, 32, 96],
  [8, 0, 96],
])(
  'applies EXIF orientation %d, which moves the top left corner to %d, %d',
  async (orientation, x, y) => {
    const png = await createPng(
      128,
      64,
      drawBackground(BLUE),
      drawRect(0, 0, 32, 32, RED),
    );
    const file = await encodeImage(
      sharp(png)
        .withMetadata({ orientation })
        .jpeg({ chromaSubsampling: '4:4:4' }),
    );

    expect(findColorBounds(await renderLogoFile(file), RED)).toEqual({
      x,
      y,
      width: 32,
      height: 32,
    });
  },
);
