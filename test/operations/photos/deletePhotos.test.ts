import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { getReport } from 'src/operations/reports/updateReport';
import { listFilePaths } from '../../support/disk';
import { seedPhoto } from '../../support/photoRecords';
import { seedReport } from '../../support/reports';
import { createTestContext } from '../../support/testContext';

let context;
let photos;

beforeEach(async () => {
  context = await createTestContext();
  photos = await Promise.all(
    ['wall', 'roof', 'gate'].map(id => seedPhoto(context, { id })),
  );
});

it('removes only the selected records', async () => {
  await deletePhotos(context, ['wall', 'gate']);

  expect(context.stores.photos.getAll()).toMatchObject([{ id: 'roof' }]);
});

it('removes only the files of the selected photos', async () => {
  await deletePhotos(context, ['wall', 'gate']);

  expect(listFilePaths(context)).toEqual([
    '/documents/originals/roof.jpg',
    '/documents/stamped/roof.jpg',
    '/documents/thumbnails/roof.jpg',
  ]);
});

it('ignores a photo that was already deleted', async () => {
  await deletePhotos(context, ['deleted']);

  expect(context.stores.photos.getAll()).toHaveLength(3);
});

it.each([
  [['roof'], ['wall', 'gate']],
  [['wall', 'roof', 'gate'], []],
])(
  'after deleting %j, leaves an outdated report of %j',
  async (photoIds, expectedIds) => {
    const report = seedReport(context, photos);

    await deletePhotos(context, photoIds);

    expect(getReport(context, report.id)).toEqual({
      ...report,
      photoIds: expectedIds,
      state: 'draft',
    });
  },
);

it('leaves a report of other photos unchanged', async () => {
  const report = seedReport(context, [photos[0]]);

  await deletePhotos(context, ['gate']);

  expect(getReport(context, report.id)).toEqual(report);
});
