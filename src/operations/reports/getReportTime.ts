import type { Report } from 'src/types';
import type { ZonedTime } from 'src/utils/format';
import type { AppContext } from '../appContext';
import { getLocalTime } from '../time';

/** The time by which a report is listed and named. */
export function getReportTime(context: AppContext, report: Report): ZonedTime {
  return getLocalTime(
    context.services.clock,
    Date.parse(report.generatedAt ?? report.createdAt),
  );
}
