import { getReport } from 'src/operations/reports/updateReport';
import { CancelledError } from 'src/types';
import { listFilePaths, readStoredFile } from '../../support/disk';
import { seedPhotos } from '../../support/photoRecords';
import {
  cancelGeneration,
  generateTestReport,
  SEEDED_PDF_BYTES,
  seedReport,
  waitForReportQueue,
} from '../../support/reports';
import { createTestContext } from '../../support/testContext';

let context;
let photos;

beforeEach(async () => {
  context = await createTestContext();
  photos = await seedPhotos(context, 3);
});

/** Cancels the job when it calls `service[methodName]`. Returns a spy on that method. */
function cancelOnCall(service, methodName) {
  const method = service[methodName];
  return jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...parameters) => {
      cancelGeneration(context, 'report-1');
      return method(...parameters);
    });
}

/** Resolves with the error of a generation, after the work that outlasts a cancellation has ended. */
async function attemptGeneration() {
  const result = await generateTestReport(context, photos, {
    title: 'Site B',
  }).catch(error => error);
  await waitForReportQueue(context);
  return result;
}

describe.each([
  ['imageResizer', 'resizeImage'],
  ['pdfWriter', 'printHtml'],
])('Cancel during %s.%s', (serviceName, methodName) => {
  beforeEach(() => {
    cancelOnCall(context.services[serviceName], methodName);
  });

  it('rejects with CancelledError', async () => {
    expect(await attemptGeneration()).toBeInstanceOf(CancelledError);
  });

  it('leaves no record of a new report', async () => {
    await attemptGeneration();

    expect(context.stores.reports.getAll()).toEqual([]);
  });

  it('restores the record of an existing report', async () => {
    const report = seedReport(context, photos);

    await attemptGeneration();

    expect(getReport(context, report.id)).toEqual(report);
  });

  it('keeps the previous PDF and adds no file', async () => {
    seedReport(context, photos);
    const expectedPaths = listFilePaths(context);

    await attemptGeneration();

    expect(listFilePaths(context)).toEqual(expectedPaths);
  });
});

it('resizes no further photo after Cancel', async () => {
  const resizeImage = cancelOnCall(
    context.services.imageResizer,
    'resizeImage',
  );

  await attemptGeneration();

  expect(resizeImage).toHaveBeenCalledTimes(1);
});

describe('a failed regeneration', () => {
  beforeEach(async () => {
    seedReport(context, photos);
    jest
      .spyOn(context.services.pdfWriter, 'printHtml')
      .mockRejectedValueOnce(new Error('PDF_CONVERSION_TIMEOUT'));
    await attemptGeneration();
  });

  it('marks the report as failed', () => {
    expect(getReport(context, 'report-1').state).toBe('failed');
  });

  it('keeps the previous PDF', () => {
    const { pdfUri } = getReport(context, 'report-1');

    expect(readStoredFile(context, pdfUri)).toEqual(SEEDED_PDF_BYTES);
  });

  it('keeps the title that the previous PDF shows', () => {
    expect(getReport(context, 'report-1').title).toBe('Site A');
  });

  it('can be retried', async () => {
    expect((await generateTestReport(context, photos)).state).toBe('ready');
  });
});
