import type { ReportDefinition } from 'src/domain/report/reportRules';
import {
  CancelledError,
  type JobOptions,
  type JobProgress,
  type Report,
} from 'src/types';
import { MAX_REPORT_PHOTO_COUNT } from 'src/utils/schema/limits';
import type { AppContext } from '../appContext';
import {
  assertFreeSpace,
  PROCESSING_FREE_BYTES,
  runWithFreeSpace,
} from '../files/freeSpace';
import { rejectOnAbort } from '../jobs/cancellation';
import { restampOutdatedPhotos } from '../photos/restampPhoto';
import { getIsoTimestamp } from '../time';
import { printReport } from './printReport';
import { endGeneration } from './updateReport';

export interface GenerationResult {
  report: Report;
  restampedCount: number;
}

function createReport(
  context: AppContext,
  definition: ReportDefinition,
): Report {
  return {
    ...definition,
    pdfUri: null,
    pageCount: null,
    sizeBytes: null,
    state: 'draft',
    createdAt: getIsoTimestamp(context.services.clock),
    generatedAt: null,
  };
}

function enqueueGeneration(
  context: AppContext,
  definition: ReportDefinition,
  options: JobOptions,
): Promise<GenerationResult> {
  return context.reportQueue.enqueue(() =>
    runWithFreeSpace(context, PROCESSING_FREE_BYTES, async () => {
      const { restampedCount } = await restampOutdatedPhotos(
        context,
        definition.photoIds,
        options,
      );
      return {
        report: await printReport(context, definition, options),
        restampedCount,
      };
    }),
  );
}

/** Restores the report, or removes it when it is new. */
function undoGeneration(
  context: AppContext,
  reportId: string,
  previousReport: Report | undefined,
): void {
  const { reports } = context.stores;
  // A photo that changed during the generation has made the report a draft, which must stay.
  if (reports.get(reportId)?.state === 'generating') {
    endGeneration(context, reportId, previousReport?.state ?? 'draft');
  }
  if (!previousReport) {
    reports.remove([reportId]);
  }
}

/**
 * Creates or regenerates the report with `definition.id`. `stores.reportJobs` holds its progress
 * and its cancel function. After a failure or a cancellation, the previous PDF is kept.
 */
export function generateReport(
  context: AppContext,
  definition: ReportDefinition,
): Promise<GenerationResult> {
  const { reports, reportJobs } = context.stores;
  const { id, photoIds } = definition;

  return context.singleFlight.run(`generateReport:${id}`, async () => {
    if (photoIds.length < 1 || photoIds.length > MAX_REPORT_PHOTO_COUNT) {
      throw new Error(
        `photoIds must have between 1 and ${MAX_REPORT_PHOTO_COUNT} items, received ${photoIds.length}`,
      );
    }
    const previousReport = reports.get(id);
    const report = previousReport ?? createReport(context, definition);
    const controller = new AbortController();
    const { signal } = controller;
    const cancelJob = (): void => {
      // Once the new PDF is stored, there is nothing left to restore.
      if (reports.get(id)?.pdfUri === report.pdfUri) {
        controller.abort();
      }
    };
    const onProgress = (progress: JobProgress): void =>
      reportJobs.setState({ [id]: { progress, cancel: cancelJob } });

    try {
      reports.save(id, { ...report, state: 'generating' });
      onProgress({
        phase: 'preparing',
        completedCount: 0,
        totalCount: photoIds.length,
      });
      // A native print cannot be interrupted, so a cancelled job finishes unobserved and discards its PDF.
      return await Promise.race([
        enqueueGeneration(context, definition, { signal, onProgress }),
        rejectOnAbort(signal),
      ]);
    } catch (error) {
      if (error instanceof CancelledError) {
        undoGeneration(context, id, previousReport);
      } else {
        endGeneration(context, id, 'failed');
        await assertFreeSpace(context, PROCESSING_FREE_BYTES);
      }
      throw error;
    } finally {
      reportJobs.setState({ [id]: undefined });
    }
  });
}
