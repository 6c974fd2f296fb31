import { saveNote } from 'src/operations/photos/updatePhoto';
import { createFakeDisk } from '../../dev/fakes/disk';
import { generateTestReport } from '../support/testContext';
import { startPausedJob, waitForReportQueue } from './support/pausedJob';
import { createSeed, launchOnDisk } from './support/phone';
import { listStorageProblems } from './support/storageChecks';

let seed;
let context;

beforeAll(async () => {
  seed = await createSeed();
});

beforeEach(async () => {
  context = await launchOnDisk(createFakeDisk(seed.disk));
});

function startPrinting(changes) {
  return startPausedJob(context.services.pdfWriter, 'printPdf', () =>
    generateTestReport(context, seed.photos, changes),
  );
}

function cancelJob(reportId) {
  context.stores.reportJobs.getState()[reportId].cancel();
}

describe.each([
  ['a generation', 'report-2'],
  ['a regeneration', 'report-1'],
])('cancelling %s', (_name, id) => {
  describe('and generating again while the cancelled print runs', () => {
    beforeEach(async () => {
      const { result, resume } = await startPrinting({ id, title: 'First' });
      cancelJob(id);
      await Promise.allSettled([result]);
      const secondResult = generateTestReport(context, seed.photos, {
        id,
        title: 'Second',
      });
      await context.services.clock.advanceTime(0);
      resume();
      await secondResult;
    });

    it('stores the second report', () => {
      expect(context.stores.reports.get(id)).toMatchObject({
        title: 'Second',
        state: 'ready',
      });
    });

    it('leaves consistent storage', () => {
      expect(listStorageProblems(context)).toEqual([]);
    });
  });

  it('after the PDF is stored keeps the finished report', async () => {
    context.stores.reports.state.subscribe(({ records }) => {
      if (records.get(id)?.state === 'ready') {
        cancelJob(id);
      }
    });

    await generateTestReport(context, seed.photos, { id, title: 'First' });

    expect(context.stores.reports.get(id)).toMatchObject({
      title: 'First',
      state: 'ready',
    });
  });

  it('leaves the disk as it was once the cancelled print ends', async () => {
    const { result, resume } = await startPrinting({ id, title: 'First' });

    cancelJob(id);
    resume();
    await Promise.allSettled([result, waitForReportQueue(context)]);

    const { files, values } = context.services.disk;
    expect([files, values]).toEqual([seed.disk.files, seed.disk.values]);
  });
});

it('does not restore "ready" when a note changed before the cancellation', async () => {
  const { result } = await startPrinting({ id: 'report-1' });
  saveNote(context, seed.photos[0].id, 'Crack');

  cancelJob('report-1');
  await Promise.allSettled([result]);

  expect(context.stores.reports.get('report-1').state).toBe('draft');
});
