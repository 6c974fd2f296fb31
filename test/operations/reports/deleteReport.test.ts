import { deleteReport } from 'src/operations/reports/deleteReport';
import { seedPhotos } from '../../support/pdfPhotos';
import { seedReport } from '../../support/pdfReports';
import { createTestContext } from '../../support/testContext';

let context;
let photos;

beforeEach(async () => {
  context = await createTestContext();
  photos = await seedPhotos(context, 1);
});

it('removes only that record', async () => {
  const otherReport = seedReport(context, photos, { id: 'report-2' });

  await deleteReport(context, seedReport(context, photos).id);

  expect(context.stores.reports.getAll()).toEqual([otherReport]);
});

it('removes the PDF and no other file', async () => {
  const expectedPaths = Array.from(context.services.disk.files.keys());

  await deleteReport(context, seedReport(context, photos).id);

  expect(Array.from(context.services.disk.files.keys())).toEqual(expectedPaths);
});

it('keeps the photos', async () => {
  await deleteReport(context, seedReport(context, photos).id);

  expect(context.stores.photos.getAll()).toEqual(photos);
});

it('accepts a report that was already deleted', async () => {
  await expect(deleteReport(context, 'deleted')).resolves.toBeUndefined();
});
