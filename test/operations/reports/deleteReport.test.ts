import { deleteReport } from 'src/operations/reports/deleteReport';
import { listFilePaths } from '../../support/disk';
import { seedPhotos } from '../../support/photoRecords';
import { seedReport } from '../../support/reports';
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
  const expectedPaths = listFilePaths(context);

  await deleteReport(context, seedReport(context, photos).id);

  expect(listFilePaths(context)).toEqual(expectedPaths);
});

it('keeps the photos', async () => {
  await deleteReport(context, seedReport(context, photos).id);

  expect(context.stores.photos.getAll()).toEqual(photos);
});

it('accepts a report that was already deleted', async () => {
  await expect(deleteReport(context, 'deleted')).resolves.toBeUndefined();
});
