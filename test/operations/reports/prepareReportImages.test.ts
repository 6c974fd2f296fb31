import sharp from 'sharp';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { prepareReportImages } from 'src/operations/reports/prepareReportImages';
import { removeStoredFile } from '../../support/disk';
import { decodeImage } from '../../support/imageInspection';
import { createDetailedJpeg, drawShapes } from '../../support/images';
import { seedPhoto, seedPhotos } from '../../support/photoRecords';
import { createTestContext } from '../../support/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function prepareJpegs(photos, budgetBytes = 10_000_000) {
  const images = await prepareReportImages(
    context,
    photos.map(photo => photo.id),
    budgetBytes,
    {},
  );
  return images.map(image => Buffer.from(image.jpegBase64, 'base64'));
}

it('uses the stamped image', async () => {
  const [jpeg] = await prepareJpegs([await capturePhoto(context)]);

  const [bandRed] = (await decodeImage(jpeg)).getPixel(595, 795);
  expect(bandRed).toBeLessThan(128);
});

it('carries no EXIF into the report', async () => {
  const [jpeg] = await prepareJpegs([await capturePhoto(context)]);

  expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
});

it.each([
  [1, 0, 0],
  [2, 300, 0],
  [3, 300, 200],
  [4, 0, 200],
  [5, 0, 0],
  [6, 0, 200],
  [7, 300, 200],
  [8, 300, 0],
])(
  'turns the stored corner of EXIF orientation %d at %d, %d to the top left',
  async (orientation, x, y) => {
    const shapes = `<rect x="${x}" y="${y}" width="100" height="100" fill="#FFFFFF"/>`;
    const frame = await drawShapes(400, 300, shapes)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    context.services.camera.readFrame = async () => new Uint8Array(frame);

    const [jpeg] = await prepareJpegs([await capturePhoto(context)]);

    const [cornerRed] = (await decodeImage(jpeg)).getPixel(20, 20);
    expect(cornerRed).toBeGreaterThan(240);
  },
);

it('passes the budget that a plain photo leaves to the next photo', async () => {
  const plainPhoto = await seedPhoto(context);
  const detailedPhoto = await seedPhoto(
    context,
    { width: 2400, height: 1800 },
    await createDetailedJpeg(2400, 1800),
  );

  const [, jpeg] = await prepareJpegs([plainPhoto, detailedPhoto], 200_000);

  expect(jpeg.length).toBeGreaterThan(100_000);
});

it('skips a photo that was deleted', async () => {
  expect(
    await prepareJpegs([{ id: 'deleted' }, await seedPhoto(context)]),
  ).toHaveLength(1);
});

it('names the number of a photo whose files are missing', async () => {
  const photos = await seedPhotos(context, 2);
  removeStoredFile(context, photos[1].originalUri);
  removeStoredFile(context, photos[1].stampedUri);

  await expect(prepareJpegs(photos)).rejects.toMatchObject({
    name: 'ReportPhotoMissingError',
    photoNumber: 2,
  });
});
