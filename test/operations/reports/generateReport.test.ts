import { saveNote } from 'src/operations/photos/saveNote';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import { generateReport } from 'src/operations/reports/generateReport';
import { readStoredFile } from '../../support/disk';
import { printPages } from '../../support/pdfReports';
import { seedPhoto, seedPhotos } from '../../support/photoRecords';
import {
  createReportDefinition,
  generateTestReport,
} from '../../support/reports';
import { createTestContext } from '../../support/testContext';

let context;
let photos;

beforeEach(async () => {
  context = await createTestContext();
  photos = await seedPhotos(context, 2);
});

it('stores a ready report with the size of its PDF', async () => {
  const { pdfUri } = await generateTestReport(context, photos);

  expect(context.stores.reports.get('report-1')).toMatchObject({
    state: 'ready',
    pageCount: 2,
    sizeBytes: readStoredFile(context, pdfUri).length,
    generatedAt: '2027-01-08T19:03:22.000Z',
  });
});

it.each([0, 101])('rejects %d photos', async photoCount => {
  await expect(
    generateTestReport(context, Array(photoCount).fill(photos[0])),
  ).rejects.toThrow(`between 1 and 100 items, received ${photoCount}`);
});

it('prints the photos in the chosen order', async () => {
  const roofPhoto = await seedPhoto(context, { note: 'Roof', width: 200 });
  const wallPhoto = await seedPhoto(context, { note: 'Wall', width: 250 });

  expect(await printPages(context, [wallPhoto, roofPhoto])).toMatchObject([
    { text: expect.stringContaining('Wall'), images: [{ widthPx: 250 }] },
    { text: expect.stringContaining('Roof'), images: [{ widthPx: 200 }] },
  ]);
});

it('prints no coordinates when includeCoords is off', async () => {
  const [page] = await printPages(context, photos, { includeCoords: false });

  expect(page.text).not.toMatch(/40\.7128|±/);
});

it('re-stamps an outdated photo first', async () => {
  saveNote(context, photos[0].id, 'Roof');

  await generateTestReport(context, photos);

  expect(getPhoto(context, photos[0].id).stampedLines).toContainEqual({
    kind: 'note',
    text: 'Roof',
  });
});

it('counts the photos that it re-stamped', async () => {
  saveNote(context, photos[0].id, 'Roof');

  const { restampedCount } = await generateReport(
    context,
    createReportDefinition(photos),
  );

  expect(restampedCount).toBe(1);
});

it('publishes the progress of each photo, then of printing, then ends the job', async () => {
  const updates = [];
  context.stores.reportJobs.subscribe(jobs =>
    updates.push(jobs['report-1']?.progress),
  );

  await generateTestReport(context, photos);

  expect(updates.slice(-4)).toEqual([
    { phase: 'preparing', completedCount: 0, totalCount: 2 },
    { phase: 'preparing', completedCount: 1, totalCount: 2 },
    { phase: 'printing', completedCount: 2, totalCount: 2 },
    undefined,
  ]);
});

describe('regeneration', () => {
  it('updates the same record', async () => {
    await generateTestReport(context, photos);
    context.services.clock.setNowMs(Date.parse('2027-01-09T12:00:00Z'));

    await generateTestReport(context, photos, { title: 'Site B', perPage: 2 });

    expect(context.stores.reports.getAll()).toMatchObject([
      {
        title: 'Site B',
        pageCount: 1,
        createdAt: '2027-01-08T19:03:22.000Z',
        generatedAt: '2027-01-09T12:00:00.000Z',
      },
    ]);
  });

  it('makes an outdated report ready', async () => {
    await generateTestReport(context, photos);
    saveNote(context, photos[0].id, 'Roof');

    expect((await generateTestReport(context, photos)).state).toBe('ready');
  });

  it('adds no file but the latest PDF', async () => {
    const { files } = context.services.disk;
    const photoPaths = Array.from(files.keys());
    await generateTestReport(context, photos);

    const { pdfUri } = await generateTestReport(context, photos);

    expect(Array.from(files.keys())).toEqual([
      ...photoPaths,
      `/documents/${pdfUri}`,
    ]);
  });
});
