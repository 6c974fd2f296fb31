import sharp from 'sharp';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { readStoredFile } from '../support/disk';
import { decodeImage } from '../support/imageInspection';
import { encodeImage } from '../support/images';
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
import { POINTS_PER_MM, readPdf } from '../support/pdf';
import { generateTestReport } from '../support/reports';
import { createTestContext } from '../support/testContext';

const EMBEDDED_PNG_PATTERN = /(?<=image\/png;base64,)[\w+/=]+/g;

let context;

beforeEach(async () => {
  context = await createTestContext({
    inspectorName: 'Inspector 7',
    companyName: 'Northspan',
  });
});

async function generateTwoPageReport() {
  return generateTestReport(context, [
    await capturePhoto(context),
    await capturePhoto(context),
  ]);
}

async function generateHtml() {
  await generateTwoPageReport();
  return context.services.pdfWriter.lastHtml;
}

it.each([
  ['1:3', 160, 480, [5, 16]],
  ['1:1', 400, 400, [16, 16]],
  ['8:1', 800, 100, [45, 6]],
])(
  'fits a %s logo in 45 × 16 mm on every page',
  async (_name, width, height, expectedMm) => {
    await setLogo(
      context,
      await createPng(width, height, drawBackground(BLUE)),
    );
    const { pdfUri } = await generateTwoPageReport();

    const pages = await readPdf(readStoredFile(context, pdfUri));

    const sizesMm = pages.map(({ images: [{ rect }] }) =>
      [rect.width, rect.height].map(length =>
        Math.round(length / POINTS_PER_MM),
      ),
    );
    expect(sizesMm).toEqual([expectedMm, expectedMm]);
  },
);

it('embeds the file with the background once for all pages', async () => {
  await setLogo(context, await createLogoPng(WHITE));
  const file = readStoredFile(context, context.stores.settings.get().logoUri);

  const html = await generateHtml();

  expect(html.match(EMBEDDED_PNG_PATTERN)).toEqual([
    Buffer.from(file).toString('base64'),
  ]);
});

it.each([WHITE, BLACK])(
  'keeps a %s wordmark legible on white paper',
  async logoColor => {
    await setLogo(
      context,
      await createPng(400, 100, drawWordmark(0, 0, 400, 100, logoColor)),
    );

    const [pngBase64] = (await generateHtml()).match(EMBEDDED_PNG_PATTERN);

    const printedLogo = sharp(Buffer.from(pngBase64, 'base64')).flatten({
      background: WHITE,
    });
    const image = await decodeImage(await encodeImage(printedLogo));
    const [letterLevel] = image.getPixel(256, image.height / 2);
    const [gapLevel] = image.getPixel(165, image.height / 2);
    expect(Math.abs(letterLevel - gapLevel)).toBeGreaterThan(220);
  },
);

it('takes the brand colour from the logo', async () => {
  await setLogo(context, await createLogoPng(RED));

  expect(await generateHtml()).toContain('--accent: #B91C1C');
});

it('takes slate when there is no logo', async () => {
  expect(await generateHtml()).toContain('--accent: #1F2937');
});
