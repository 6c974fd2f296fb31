import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { saveNote } from 'src/operations/photos/saveNote';
import { deleteReport } from 'src/operations/reports/deleteReport';
import { createFakeDisk } from '../../dev/fakes/disk';
import { startPausedJob } from '../support/pausedCalls';
import { generateTestReport, waitForReportQueue } from '../support/reports';
import { createSeed, launchAppFromDisk } from '../support/seededApp';
import { resolveAddressesOnline } from './support/operations';
import { listIntegrityViolations } from './support/storageChecks';

const STEPS = [
  ['imageResizer', 'resizeImage'],
  ['pdfWriter', 'printPdf'],
  ['fileSystem', 'moveFile'],
];

let seed;
let context;

beforeAll(async () => {
  seed = await createSeed();
});

beforeEach(async () => {
  context = await launchAppFromDisk(createFakeDisk(seed.disk));
});

describe.each([
  ['a generation', 'report-2'],
  ['a regeneration', 'report-1'],
])('during %s', (_name, id) => {
  const runGeneration = () => generateTestReport(context, seed.photos, { id });

  /** Calls `runOverlap` while the generation is at its first call of the method. */
  async function generateWithOverlap(serviceName, methodName, runOverlap) {
    const { result, resumeJob } = await startPausedJob(
      context.services[serviceName],
      methodName,
      runGeneration,
    );
    const generation = Promise.allSettled([result]);
    const overlap = runOverlap();
    await context.services.clock.advanceTime(0);
    resumeJob();
    await Promise.all([generation, overlap, waitForReportQueue(context)]);
    return context.stores.reports.get(id);
  }

  const deleteFirstPhoto = () => deletePhotos(context, [seed.photos[0].id]);

  describe.each(STEPS)('at %s.%s', (...step) => {
    it('deleting a printed photo leaves a draft without it', async () => {
      expect(
        await generateWithOverlap(...step, deleteFirstPhoto),
      ).toMatchObject({
        state: 'draft',
        photoIds: [seed.photos[1].id],
      });
    });

    it.each([
      ['a note edit', () => saveNote(context, seed.photos[0].id, 'Crack')],
      ['an arriving address', () => resolveAddressesOnline(context)],
    ])('%s leaves a draft', async (_change, changePhoto) => {
      const report = await generateWithOverlap(...step, changePhoto);

      expect(report.state).toBe('draft');
    });

    it('a deleted report stays deleted', async () => {
      await generateWithOverlap(...step, () => deleteReport(context, id));

      expect(context.services.disk.values.has(`report:${id}`)).toBe(false);
    });

    it.each([
      ['a photo', deleteFirstPhoto],
      ['every photo', () => deletePhotos(context, seed.report.photoIds)],
      ['the report', () => deleteReport(context, id)],
    ])(
      'deleting %s leaves consistent storage',
      async (_target, runDeletion) => {
        await generateWithOverlap(...step, runDeletion);

        expect(listIntegrityViolations(context)).toEqual([]);
      },
    );
  });

  it('a photo that is deleted before it is prepared is left out', async () => {
    const report = await generateWithOverlap(
      'imageResizer',
      'resizeImage',
      () => deletePhotos(context, [seed.photos[1].id]),
    );

    expect(report).toMatchObject({ state: 'ready', pageCount: 1 });
  });

  it('a second Generate tap starts no second print', async () => {
    const printHtml = jest.spyOn(context.services.pdfWriter, 'printHtml');

    await generateWithOverlap('pdfWriter', 'printPdf', runGeneration);

    expect(printHtml).toHaveBeenCalledTimes(1);
  });

  it('both Generate taps get the ready report', async () => {
    const reports = await Promise.all([runGeneration(), runGeneration()]);

    expect(reports).toMatchObject([
      { id, state: 'ready' },
      { id, state: 'ready' },
    ]);
  });

  it('another report waits for the PDF writer', async () => {
    await generateWithOverlap('pdfWriter', 'printPdf', () =>
      generateTestReport(context, seed.photos, { id: 'report-3' }),
    );

    expect(context.stores.reports.getMany([id, 'report-3'])).toMatchObject([
      { state: 'ready' },
      { state: 'ready' },
    ]);
  });
});
