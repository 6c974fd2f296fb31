import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';

/** Removes the report and its PDF. Its photos stay. */
export function deleteReport(
  context: AppContext,
  reportId: string,
): Promise<void> {
  const { reports, reportJobs } = context.stores;
  reportJobs.getState()[reportId]?.cancel();
  return runFileTransaction(
    context,
    [reports.get(reportId)?.pdfUri ?? null],
    () => reports.remove([reportId]),
  );
}
