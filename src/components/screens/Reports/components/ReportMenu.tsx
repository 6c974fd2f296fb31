import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import {
  ActionSheet,
  PromptDialog,
  RoundButton,
  TextButton,
  type SheetAction,
} from 'src/components/common';
import { useAppContext, useJob, useReportGeneration } from 'src/hooks';
import { deleteReport } from 'src/operations/reports/deleteReport';
import type { Report } from 'src/types';

interface ReportMenuProps {
  report: Report;
}

export default function ReportMenu({ report }: ReportMenuProps): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const { job, startGeneration } = useReportGeneration(report.id);
  const deleteJob = useJob('deleteReport');
  const [openPanel, setOpenPanel] = useState<'menu' | 'deletePrompt' | null>(
    null,
  );
  const closePanel = (): void => setOpenPanel(null);
  const hasPhotos = report.photoIds.length > 0;

  const actions: SheetAction[] = [
    job
      ? { label: 'Cancel generating', icon: 'close', onPress: job.cancel }
      : {
          label: 'Regenerate',
          icon: 'refresh',
          isDisabled: !hasPhotos,
          onPress: () => startGeneration(report),
        },
    {
      label: 'Edit',
      icon: 'pencil-outline',
      // With no photos left, a new PDF would replace the only record of them.
      isDisabled: job !== undefined || !hasPhotos,
      onPress: () =>
        navigation.navigate('ReportBuilder', {
          reportId: report.id,
          photoIds: [],
        }),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      color: 'error',
      onPress: () => setOpenPanel('deletePrompt'),
    },
  ];

  function confirmDeletion(): void {
    closePanel();
    deleteJob.run(() => deleteReport(context, report.id));
  }

  return (
    <>
      <RoundButton
        icon="dots-vertical"
        label={`Options for ${report.title}`}
        onPress={() => setOpenPanel('menu')}
      />
      {openPanel === 'menu' && (
        <ActionSheet
          title={report.title}
          actions={actions}
          onDismiss={closePanel}
        />
      )}
      {openPanel === 'deletePrompt' && (
        <PromptDialog
          title="Delete this report?"
          message={`“${report.title}” and its PDF will be deleted. ${
            hasPhotos
              ? 'Its photos stay in the Gallery.'
              : 'Its photos are already gone, so it can’t be made again.'
          }`}
          onDismiss={closePanel}
        >
          <TextButton label="Cancel" onPress={closePanel} />
          <TextButton label="Delete" color="error" onPress={confirmDeletion} />
        </PromptDialog>
      )}
    </>
  );
}
