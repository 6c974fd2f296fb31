import type { Report, ReportState } from 'src/types';
import type { AppContext } from '../appContext';

export function getReport(context: AppContext, reportId: string): Report {
  const report = context.stores.reports.get(reportId);
  if (!report) {
    throw new Error(`No such report: reportId=${reportId}`);
  }
  return report;
}

export function updateReport(
  context: AppContext,
  reportId: string,
  changes: Partial<Report>,
): Report {
  const report = { ...getReport(context, reportId), ...changes };
  context.stores.reports.save(reportId, report);
  return report;
}

/**
 * Sets the state of a report whose generation stopped without a new PDF. It never throws: on a full
 * disk the state changes in memory, and the next launch marks the stored record as failed.
 */
export function endGeneration(
  context: AppContext,
  reportId: string,
  state: ReportState,
): void {
  const { reports } = context.stores;
  const report = reports.get(reportId);
  if (!report) {
    return;
  }
  try {
    reports.save(reportId, { ...report, state });
  } catch (error) {
    reports.publish(reportId, { ...report, state });
    context.services.logger.logError(
      `The report's state is not stored: reportId=${reportId}, state=${state}`,
      error,
    );
  }
}
