import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { saveReportPdf, shareReport } from 'src/operations/reports/shareReport';
import { MissingFileError } from 'src/types';
import { seedPhotos } from '../../support/photoRecords';
import { SEEDED_PDF_BYTES, seedReport } from '../../support/reports';
import { createTestContext, getSharedFiles } from '../../support/testContext';

let context;
let photos;

beforeEach(async () => {
  context = await createTestContext();
  photos = await seedPhotos(context, 1);
});

it.each([
  [{ title: 'A/B: 50% #2?' }, 'A B 50 2 2027-01-08.pdf'],
  [{ generatedAt: '2027-01-06T03:00:00.000Z' }, 'Site A 2027-01-05.pdf'],
])('shares a report with %j as %s', async (changes, expectedName) => {
  await shareReport(context, seedReport(context, photos, changes).id);

  expect(getSharedFiles(context)[0].name).toBe(expectedName);
});

it('opens one share sheet for a double tap', async () => {
  const { id } = seedReport(context, photos);

  await Promise.all([shareReport(context, id), shareReport(context, id)]);

  expect(context.services.share.onShare).toHaveBeenCalledTimes(1);
});

it('shares the same report again', async () => {
  const { id } = seedReport(context, photos);

  await shareReport(context, id);
  await shareReport(context, id);

  expect(context.services.share.onShare).toHaveBeenCalledTimes(2);
});

it('shares the PDF of a report that has no photos left', async () => {
  const { id } = seedReport(context, photos);
  await deletePhotos(context, [photos[0].id]);

  await shareReport(context, id);

  expect(getSharedFiles(context)[0].bytes).toEqual(SEEDED_PDF_BYTES);
});

it.each([null, 'reports/absent.pdf'])(
  'rejects a report whose pdfUri is %s',
  async pdfUri => {
    const { id } = seedReport(context, photos, { pdfUri });

    await expect(shareReport(context, id)).rejects.toThrow(MissingFileError);
  },
);

it('saves the PDF under the name that recipients see', async () => {
  await saveReportPdf(context, seedReport(context, photos).id);

  expect(context.services.share.onSave).toHaveBeenCalledWith({
    name: 'Site A 2027-01-08.pdf',
    mimeType: 'application/pdf',
    bytes: SEEDED_PDF_BYTES,
  });
});

it('returns where the PDF was saved', async () => {
  expect(await saveReportPdf(context, seedReport(context, photos).id)).toBe(
    'savedToDownloads',
  );
});
