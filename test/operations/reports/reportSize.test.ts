import sharp from 'sharp';
import { readDiskFile } from '../../../dev/fakes/disk';
import { writeTemporaryFile } from '../../../dev/fakes/fileSystem';
import { createDetailedJpeg } from '../../support/images';
import { setLogo } from '../../support/logos';
import { printPages, readReportPdf } from '../../support/pdfReports';
import { seedPhoto } from '../../support/photoRecords';
import { generateTestReport } from '../../support/reports';
import { createTestContext } from '../../support/testContext';

const LARGE_REPORT_TIMEOUT_MS = 900_000;
const NOTE = ''.padEnd(500, 'Ballast blocks are seated. ');

/** Seeds different 12 MP photos, alternately landscape and portrait. */
async function seedDetailedPhotos(context, photoCount) {
  const photos = [];
  for (let index = 0; index < photoCount; index++) {
    const [width, height] = index % 2 === 0 ? [4032, 3024] : [3024, 4032];
    const jpeg = await createDetailedJpeg(width, height, index);
    photos.push(await seedPhoto(context, { width, height, note: NOTE }, jpeg));
  }
  return photos;
}

/** Resizes with libvips, which decodes 12 MP several times faster than Skia does in WebAssembly. */
async function resizeJpeg(disk, path, { maxSize, quality }) {
  const { data, info } = await sharp(Buffer.from(readDiskFile(disk, path)))
    .resize({ ...maxSize, fit: 'inside' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  return {
    path: writeTemporaryFile(disk, new Uint8Array(data)),
    width: info.width,
    height: info.height,
    sizeBytes: info.size,
  };
}

function getLongEdgePx(image) {
  return Math.max(image.widthPx, image.heightPx);
}

it('keeps at least 2000 px of each of 5 photos', async () => {
  const context = await createTestContext();

  const pages = await printPages(context, await seedDetailedPhotos(context, 5));

  expect(
    pages.filter(page => getLongEdgePx(page.images[0]) >= 2000),
  ).toHaveLength(5);
});

describe('100 different 12 MP photos with full notes and a photographic logo', () => {
  let context;
  let report;

  beforeAll(async () => {
    context = await createTestContext();
    await setLogo(context, await createDetailedJpeg(1000, 1000));
    const { disk, imageResizer } = context.services;
    imageResizer.resizeImage = (path, options) =>
      resizeJpeg(disk, path, options);
    report = await generateTestReport(
      context,
      await seedDetailedPhotos(context, 100),
    );
  }, LARGE_REPORT_TIMEOUT_MS);

  it('need at most 15 MB of HTML', () => {
    expect(
      Buffer.byteLength(context.services.pdfWriter.lastHtml),
    ).toBeLessThanOrEqual(15_000_000);
  });

  it('give a PDF of at most 12 MB', () => {
    expect(report.sizeBytes).toBeLessThanOrEqual(12_000_000);
  });

  it(
    'are all present, with at least 800 px each',
    async () => {
      const pages = await readReportPdf(context, report);

      expect(
        pages.filter(page => getLongEdgePx(page.images[1]) >= 800),
      ).toHaveLength(100);
    },
    LARGE_REPORT_TIMEOUT_MS,
  );
});
