import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { restampPhoto } from 'src/operations/photos/restampPhoto';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import { readStoredFile } from '../support/disk';
import { decodeImage, findColorBounds } from '../support/imageInspection';
import { createSolidJpeg } from '../support/images';
import {
  BLACK,
  BLUE,
  createLogoPng,
  createPng,
  drawBackground,
  drawWordmark,
  RED,
  WHITE,
} from '../support/logoImages';
import { setLogo } from '../support/logos';
import { createTestContext } from '../support/testContext';

/** In a 600 × 800 photo, the logo ends above this row and the band starts below it. */
const LOGO_AREA_HEIGHT_PX = 200;

let context;

function readStampedFile({ id }) {
  return readStoredFile(context, getPhoto(context, id).stampedUri);
}

async function findLogoBounds(photo, color) {
  return findColorBounds(
    await decodeImage(readStampedFile(photo)),
    color,
    LOGO_AREA_HEIGHT_PX,
  );
}

beforeEach(async () => {
  context = await createTestContext({
    inspectorName: 'Inspector 7',
    companyName: 'Northspan',
  });
});

describe('a profile with a name, a company and a logo', () => {
  let photo;

  beforeEach(async () => {
    await setLogo(context, await createLogoPng(BLUE));
    photo = await capturePhoto(context);
  });

  it('stamps the name and the company', () => {
    expect(photo.stampedLines).toContainEqual({
      kind: 'identity',
      text: 'Inspector 7 · Northspan',
    });
  });

  it('stamps the logo', async () => {
    expect(await findLogoBounds(photo, BLUE)).toEqual({
      x: 502,
      y: 28,
      width: 70,
      height: 70,
    });
  });

  it('draws the old photo unchanged after the company changes', async () => {
    const stampedFile = readStampedFile(photo);

    context.stores.settings.update({ companyName: 'Southspan' });
    await restampPhoto(context, photo.id);

    expect(readStampedFile(photo)).toEqual(stampedFile);
  });

  it('stamps a new photo with the new company', async () => {
    context.stores.settings.update({ companyName: 'Southspan' });

    const { stampedLines } = await capturePhoto(context);

    expect(stampedLines).toContainEqual({
      kind: 'identity',
      text: 'Inspector 7 · Southspan',
    });
  });

  it('re-stamps the old photo with the old logo after the logo is replaced', async () => {
    const stampedFile = readStampedFile(photo);

    await setLogo(context, await createLogoPng(RED));
    await restampPhoto(context, photo.id);

    expect(readStampedFile(photo)).toEqual(stampedFile);
  });

  it('stamps no logo when its switch is off', async () => {
    context.stores.settings.update({ showLogo: false });

    expect(await findLogoBounds(await capturePhoto(context), BLUE)).toBeNull();
  });
});

describe('on a 600 × 800 photo', () => {
  it.each([
    ['1:3', 160, 480, { x: 550, y: 18, width: 32, height: 96 }],
    ['1:1', 400, 400, { x: 492, y: 18, width: 90, height: 90 }],
    ['8:1', 800, 100, { x: 492, y: 18, width: 90, height: 11 }],
  ])(
    'fits a %s logo top right in 15%% of the width and 12%% of the height',
    async (_name, width, height, expected) => {
      await setLogo(
        context,
        await createPng(width, height, drawBackground(BLACK)),
      );

      expect(await findLogoBounds(await capturePhoto(context), BLACK)).toEqual(
        expected,
      );
    },
  );

  it('gives a 1200 × 150 wordmark on a 2000 × 2000 canvas the full 15% of the width', async () => {
    await setLogo(
      context,
      await createPng(2000, 2000, drawWordmark(400, 925, 1200, 150, BLACK)),
      'none',
    );

    expect(await findLogoBounds(await capturePhoto(context), BLACK)).toEqual({
      x: 492,
      y: 18,
      width: 90,
      height: 11,
    });
  });

  it.each([
    [WHITE, WHITE],
    [WHITE, BLACK],
    [BLACK, WHITE],
    [BLACK, BLACK],
  ])('keeps a %s wordmark legible on a %s photo', async (logoColor, color) => {
    context.services.camera.readFrame = () => createSolidJpeg({ color });
    await setLogo(
      context,
      await createPng(400, 100, drawWordmark(0, 0, 400, 100, logoColor)),
    );

    const image = await decodeImage(
      readStampedFile(await capturePhoto(context)),
    );

    const [letterLevel] = image.getPixel(537, 33);
    const [gapLevel] = image.getPixel(521, 33);
    expect(Math.abs(letterLevel - gapLevel)).toBeGreaterThan(220);
  });
});
