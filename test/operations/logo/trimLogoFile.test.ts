import { findColorBounds } from '../../support/imageInspection';
import { drawShapes, encodeImage } from '../../support/images';
import {
  BLACK,
  BLUE,
  createJpeg,
  createNoisyPng,
  createPixels,
  createPng,
  drawBackground,
  drawRect,
  drawWordmark,
  WHITE,
} from '../../support/logoImages';
import {
  importLogoFile,
  importLogoSource,
  renderLogoFile,
} from '../../support/logos';
import { createTestContext } from '../../support/testContext';

const WORDMARK = drawWordmark(40, 120, 400, 80);

describe('trimming', () => {
  it.each([
    ['transparent', ''],
    ['almost transparent', drawBackground('#FFFFFF0C')],
    ['white', drawBackground(WHITE)],
    ['light grey', drawBackground('#F0F0F0')],
    ['ivory', drawBackground('#FAF7F0')],
    ['white with a translucent last column', drawRect(0, 0, 499.5, 300, WHITE)],
  ])('removes margins that are %s', async (_name, background) => {
    const logo = await renderLogoFile(
      await createPng(500, 300, background, WORDMARK),
      'none',
    );

    expect(logo).toMatchObject({ width: 400, height: 80 });
  });

  it('removes the noisy margins of a scan', async () => {
    const pixels = await createPixels(
      500,
      300,
      drawBackground('#F6F6F6'),
      WORDMARK,
    );

    const logo = await renderLogoFile(await createNoisyPng(pixels, 12), 'none');

    expect(logo).toMatchObject({ width: 400, height: 80 });
  });

  it.each(['#F5E6C8', '#FACC15', BLACK])(
    'leaves a background of %s',
    async color => {
      const logo = await renderLogoFile(
        await createPng(500, 300, drawBackground(color), WORDMARK),
      );

      expect(logo).toMatchObject({ width: 500, height: 300 });
    },
  );

  it('keeps the white parts of a logo with transparency', async () => {
    const file = await createPng(
      500,
      300,
      drawRect(20, 100, 440, 120, WHITE),
      WORDMARK,
    );

    expect(await renderLogoFile(file, 'none')).toMatchObject({
      width: 440,
      height: 120,
    });
  });

  it('does not key out white', async () => {
    const logo = await renderLogoFile(
      await createJpeg(500, 300, WORDMARK),
      'none',
    );

    expect(logo.getPixel(120, 40)).toEqual([255, 255, 255, 255]);
  });

  it('keeps the colour of the logo', async () => {
    const logo = await renderLogoFile(
      await createPng(500, 300, WORDMARK),
      'none',
    );

    expect(logo.getPixel(0, 0)).toEqual([29, 78, 216, 255]);
  });

  it('keeps a hairline frame in a large canvas', async () => {
    const frame = drawRect(400.5, 400.5, 3199, 1599, 'none', 'stroke="black"');
    const file = await createPng(
      4000,
      2400,
      frame,
      drawWordmark(1000, 1100, 2000, 200),
    );

    const { size } = await importLogoSource(file);

    expect(size.width / size.height).toBeCloseTo(2, 1);
  });

  it.each([
    [true, WORDMARK],
    [false, drawWordmark(0, 0, 500, 300)],
  ])('reports isTrimmed as %s', async (expected, shapes) => {
    const { isTrimmed } = await importLogoFile(
      await createTestContext(),
      await createPng(500, 300, shapes),
    );

    expect(isTrimmed).toBe(expected);
  });
});

describe('scaling', () => {
  it.each([
    [2000, 500, 512, 128],
    [513, 513, 512, 512],
    [3000, 100, 512, 17],
    [200, 2000, 51, 512],
    [4800, 2, 512, 1],
    [510, 100, 510, 100],
    [65, 43, 65, 43],
  ])(
    'turns %d × %d into %d × %d',
    async (fileWidth, fileHeight, width, height) => {
      const file = await createPng(
        fileWidth,
        fileHeight,
        drawWordmark(0, 0, fileWidth, fileHeight),
      );

      expect(await renderLogoFile(file, 'none')).toMatchObject({
        width,
        height,
      });
    },
  );

  it.each([
    ['no metadata', image => image],
    ['a colour profile', image => image.withIccProfile('p3')],
  ])(
    'keeps every pixel of a small wordmark in a 4800 px canvas with %s',
    async (_name, addMetadata) => {
      const image = drawShapes(4800, 1200, drawWordmark(2201, 533, 400, 50));

      const logo = await renderLogoFile(
        await encodeImage(addMetadata(image).png()),
        'none',
      );

      expect(findColorBounds(logo, BLUE)).toEqual({
        x: 0,
        y: 0,
        width: 400,
        height: 50,
      });
    },
  );

  it('keeps the transparency of a 2000 × 500 PNG', async () => {
    const file = await createPng(2000, 500, drawWordmark(0, 0, 2000, 500));

    const logo = await renderLogoFile(file, 'none');

    expect({
      letterAlpha: logo.getPixel(50, 64)[3],
      gapAlpha: logo.getPixel(150, 64)[3],
    }).toEqual({ letterAlpha: 255, gapAlpha: 0 });
  });

  it('averages fine stripes instead of aliasing them', async () => {
    const stripes = Array.from({ length: 1500 }, (_, index) =>
      drawRect(2 * index, 0, 1, 600),
    );
    const logo = await renderLogoFile(
      await createPng(3000, 600, ...stripes),
      'none',
    );

    const alphas = Array.from(
      { length: 500 },
      (_, index) => logo.getPixel(index + 6, 50)[3],
    );

    expect(Math.max(...alphas) - Math.min(...alphas)).toBeLessThan(16);
  });
});
