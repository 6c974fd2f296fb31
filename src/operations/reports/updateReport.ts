import type { Report } from 'src/types';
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
