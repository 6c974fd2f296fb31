import { useState, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  PromptDialog,
  TextButton,
  type ButtonAction,
} from 'src/components/common';
import { useAppContext, useJob, useToast } from 'src/hooks';
import { saveReportPdf, shareReport } from 'src/operations/reports/shareReport';
import type { Report } from 'src/types';
import { getReportWarning } from '../../Reports/reportStatus';

const SAVED_MESSAGES = {
  savedToDownloads: 'Saved to your Downloads folder.',
  savedToFiles: 'Saved to Files.',
};

interface ExportActionsProps {
  report: Report;
  isDisabled: boolean;
  regenerateAction: ButtonAction;
}

export default function ExportActions({
  report,
  isDisabled,
  regenerateAction,
}: ExportActionsProps): ReactElement {
  const context = useAppContext();
  const showToast = useToast();
  const shareJob = useJob('shareReport');
  const saveJob = useJob('saveReportPdf');
  /** The export that waits for the user's answer about an outdated PDF. */
  const [pendingExport, setPendingExport] = useState<ButtonAction | null>(null);
  const warning = getReportWarning(report);

  async function savePdf(): Promise<void> {
    const result = await saveReportPdf(context, report.id);
    if (result !== 'unconfirmed') {
      showToast(SAVED_MESSAGES[result]);
    }
  }

  function createExportAction(
    label: string,
    exportPdf: () => void,
  ): ButtonAction {
    return {
      label,
      isDisabled: isDisabled || shareJob.isRunning || saveJob.isRunning,
      onPress: warning
        ? () => setPendingExport({ label, onPress: exportPdf })
        : exportPdf,
    };
  }

  function answerPrompt(action: ButtonAction): void {
    setPendingExport(null);
    action.onPress();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outlined"
          icon="tray-arrow-down"
          {...createExportAction('Save', () => saveJob.run(savePdf))}
        />
        <Button
          icon="share-variant-outline"
          {...createExportAction('Share', () =>
            shareJob.run(() => shareReport(context, report.id)),
          )}
        />
      </ButtonRow>
      {pendingExport && warning && (
        <PromptDialog
          title={
            report.state === 'draft'
              ? 'This PDF is out of date'
              : 'This PDF may be out of date'
          }
          message={warning.description}
          onDismiss={() => setPendingExport(null)}
        >
          <TextButton label="Cancel" onPress={() => setPendingExport(null)} />
          <TextButton
            label={`${pendingExport.label} old PDF`}
            onPress={() => answerPrompt(pendingExport)}
          />
          <TextButton
            {...regenerateAction}
            onPress={() => answerPrompt(regenerateAction)}
          />
        </PromptDialog>
      )}
    </>
  );
}
