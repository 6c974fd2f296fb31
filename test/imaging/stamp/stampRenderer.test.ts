import sharp from 'sharp';
import {
  countChangedPixels,
  decodeImage,
  getColorName,
  readExif,
} from '../../support/imageInspection';
import {
  createOrientedJpeg,
  createSolidJpeg,
  EXIF_ORIENTATIONS,
} from '../../support/images';
import { createTestRenderer } from '../../support/stampRendering';
import { createTestServices } from '../../support/testContext';

const LINES = [{ kind: 'dateTime', text: '2027-01-08 14:03:22 -05:00' }];
let renderStamp;
let logo;

beforeAll(async () => {
  renderStamp = createTestRenderer(await createTestServices());
  logo = await createSolidJpeg({ width: 512, height: 256, color: '#0000FF' });
});

it.each(EXIF_ORIENTATIONS)(
  'stamps an original of orientation %p upright',
  async orientation => {
    const original = await createOrientedJpeg(orientation);

    const image = await decodeImage(
      await renderStamp({ original, logo, lines: LINES }),
    );

    expect({
      size: [image.width, image.height],
      topLeft: getColorName(image, 40, 40),
      topRight: getColorName(image, 540, 40),
      bottomRight: getColorName(image, 590, 790),
    }).toEqual({
      size: [600, 800],
      topLeft: 'red',
      topRight: 'blue',
      bottomRight: 'band',
    });
  },
);

it('tags the output as upright, so that no viewer rotates it again', async () => {
  const bytes = await renderStamp({ original: await createOrientedJpeg(6) });

  expect(await readExif(bytes)).toMatchObject({
    Orientation: 1,
    ExifImageWidth: 600,
    ExifImageHeight: 800,
  });
});

it("copies none of the original's EXIF", async () => {
  const original = await sharp(await createSolidJpeg())
    .withExif({ IFD0: { Model: 'Camera model' } })
    .toBuffer();

  const bytes = await renderStamp({ original: new Uint8Array(original) });

  expect(bytes.includes('Camera model')).toBe(false);
});

it.each([
  [4250, 4000, [4250, 4000]],
  [5120, 3400, [4096, 2720]],
])('renders a %p × %p original at %j', async (width, height, expected) => {
  const original = await createSolidJpeg({ width, height });

  const image = await decodeImage(await renderStamp({ original }));

  expect([image.width, image.height]).toEqual(expected);
});

it('leaves nothing of one photo in the next', async () => {
  const before = await renderStamp({});
  const landscape = await createSolidJpeg({
    width: 900,
    height: 600,
    color: '#000000',
  });
  await renderStamp({ original: landscape, logo, lines: LINES });

  const after = await renderStamp({});

  expect(await countChangedPixels(before, after)).toBe(0);
});

it('draws the new logo after the logo changes', async () => {
  await renderStamp({ logo });
  const redLogo = await createSolidJpeg({
    width: 512,
    height: 256,
    color: '#FF0000',
  });

  const image = await decodeImage(await renderStamp({ logo: redLogo }));

  expect(getColorName(image, 540, 40)).toBe('red');
});

it('rejects an original that is not an image', async () => {
  await expect(renderStamp({ original: new Uint8Array(100) })).rejects.toThrow(
    'not a supported image',
  );
});
