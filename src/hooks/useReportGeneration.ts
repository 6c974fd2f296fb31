import { useStore } from 'zustand';
import type { ReportDefinition } from 'src/domain/report/reportRules';
import { generateReport } from 'src/operations/reports/generateReport';
import type { ReportJob } from 'src/store';
import { formatCount } from 'src/utils/format';
import { useAppContext } from './useAppContext';
import { useJob } from './useJob';
import { useToast } from './useToast';

interface ReportGeneration {
  /** The report's running generation, whichever screen started it. */
  job: ReportJob | undefined;
  startGeneration(definition: ReportDefinition, onSuccess?: () => void): void;
}

export function useReportGeneration(
  reportId: string,
  onError?: (message: string) => void,
): ReportGeneration {
  const context = useAppContext();
  const showToast = useToast();
  const { run } = useJob('generateReport', onError);

  return {
    job: useStore(context.stores.reportJobs, jobs => jobs[reportId]),
    startGeneration: (definition, onSuccess) =>
      run(async () => {
        const { restampedCount } = await generateReport(context, definition);
        if (restampedCount > 0) {
          showToast(
            `${formatCount(restampedCount, 'stamp')} updated for this report.`,
          );
        }
        onSuccess?.();
      }),
  };
}
