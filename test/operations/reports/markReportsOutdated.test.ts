import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { restampPhoto } from 'src/operations/photos/restampPhoto';
import { saveNote } from 'src/operations/photos/saveNote';
import { getReport } from 'src/operations/reports/updateReport';
import { readStoredFile } from '../../support/disk';
import { seedPhoto } from '../../support/photoRecords';
import { SEEDED_PDF_BYTES, seedReport } from '../../support/reports';
import { createTestContext } from '../../support/testContext';

let context;
let photo;

beforeEach(async () => {
  context = await createTestContext();
  photo = await seedPhoto(context, { note: 'Roof' });
});

it('marks exactly the reports that hold a photo whose note changes', async () => {
  const otherPhoto = await seedPhoto(context);
  seedReport(context, [photo], { id: 'report-1' });
  seedReport(context, [otherPhoto], { id: 'report-2' });
  seedReport(context, [otherPhoto, photo], { id: 'report-3' });

  saveNote(context, photo.id, 'Wall');

  expect(context.stores.reports.getAll().map(report => report.state)).toEqual([
    'draft',
    'ready',
    'draft',
  ]);
});

it('marks a report when the address of its photo arrives', async () => {
  const { connectivity, clock } = context.services;
  connectivity.setConnected(false);
  const { id } = seedReport(context, [await capturePhoto(context)]);

  connectivity.setConnected(true);
  await clock.advanceTime(2000);

  expect(getReport(context, id).state).toBe('draft');
});

it('keeps the PDF of a marked report', () => {
  const { id } = seedReport(context, [photo]);

  saveNote(context, photo.id, 'Wall');

  expect(readStoredFile(context, getReport(context, id).pdfUri)).toEqual(
    SEEDED_PDF_BYTES,
  );
});

it.each([
  ['saving the same note', () => saveNote(context, photo.id, 'Roof ')],
  ['a re-stamp', () => restampPhoto(context, photo.id)],
  [
    'a profile change',
    () => context.stores.settings.update({ companyName: 'Southspan' }),
  ],
])('leaves a report ready after %s', async (_name, runAction) => {
  const { id } = seedReport(context, [photo]);

  await runAction();

  expect(getReport(context, id).state).toBe('ready');
});
