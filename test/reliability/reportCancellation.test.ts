import { saveNote } from 'src/operations/photos/saveNote';
import { createFakeDisk } from '../../dev/fakes/disk';
import { startPausedJob } from '../support/pausedCalls';
import {
  cancelGeneration,
  generateTestReport,
  waitForReportQueue,
} from '../support/reports';
import { createSeed, launchAppFromDisk } from '../support/seededApp';
import { listIntegrityViolations } from './support/storageChecks';

let seed;
let context;

beforeAll(async () => {
  seed = await createSeed();
});

beforeEach(async () => {
  context = await launchAppFromDisk(createFakeDisk(seed.disk));
});

function startPrinting(changes) {
  return startPausedJob(context.services.pdfWriter, 'printPdf', () =>
    generateTestReport(context, seed.photos, changes),
  );
}

describe.each([
  ['a generation', 'report-2'],
  ['a regeneration', 'report-1'],
])('cancelling %s', (_name, id) => {
  describe('and generating again while the cancelled print runs', () => {
    beforeEach(async () => {
      const { result, resumeJob } = await startPrinting({ id, title: 'First' });
      cancelGeneration(context, id);
      await Promise.allSettled([result]);
      const secondResult = generateTestReport(context, seed.photos, {
        id,
        title: 'Second',
      });
      await context.services.clock.advanceTime(0);
      resumeJob();
      await secondResult;
    });

    it('stores the second report', () => {
      expect(context.stores.reports.get(id)).toMatchObject({
        title: 'Second',
        state: 'ready',
      });
    });

    it('leaves consistent storage', () => {
      expect(listIntegrityViolations(context)).toEqual([]);
    });
  });

  it('after the PDF is stored keeps the finished report', async () => {
    context.stores.reports.state.subscribe(({ records }) => {
      if (records.get(id)?.state === 'ready') {
        cancelGeneration(context, id);
      }
    });

    await generateTestReport(context, seed.photos, { id, title: 'First' });

    expect(context.stores.reports.get(id)).toMatchObject({
      title: 'First',
      state: 'ready',
    });
  });

  it('leaves the disk as it was once the cancelled print ends', async () => {
    const { result, resumeJob } = await startPrinting({ id, title: 'First' });

    cancelGeneration(context, id);
    resumeJob();
    await Promise.allSettled([result, waitForReportQueue(context)]);

    const { files, values } = context.services.disk;
    expect([files, values]).toEqual([seed.disk.files, seed.disk.values]);
  });
});

it('does not restore "ready" when a note changed before the cancellation', async () => {
  const { result } = await startPrinting({ id: 'report-1' });
  saveNote(context, seed.photos[0].id, 'Crack');

  cancelGeneration(context, 'report-1');
  await Promise.allSettled([result]);

  expect(context.stores.reports.get('report-1').state).toBe('draft');
});
