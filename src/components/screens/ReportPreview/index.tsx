import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, MessageView, ScreenLayout } from 'src/components/common';
import { useDisplayUri, useReport, useReportGeneration } from 'src/hooks';
import { useColors } from 'src/theme';
import type { ScreenProps } from 'src/types';
import ReportMenu from '../Reports/components/ReportMenu';
import ExportActions from './components/ExportActions';
import PdfPages from './components/PdfPages';
import ReportSummary from './components/ReportSummary';

export default function ReportPreview({
  navigation,
  route,
}: ScreenProps<'ReportPreview'>): ReactElement {
  const colors = useColors();
  const report = useReport(route.params.reportId);
  const { job, startGeneration } = useReportGeneration(route.params.reportId);
  const pdfUri = useDisplayUri(report?.pdfUri);

  const isDeleted = report === undefined;
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (isDeleted) {
    return <ScreenLayout title="Report" />;
  }

  const regenerateAction = {
    label: 'Regenerate',
    isDisabled: job !== undefined || report.photoIds.length === 0,
    onPress: () => startGeneration(report),
  };

  return (
    <ScreenLayout
      title="Report"
      trailingAction={<ReportMenu report={report} />}
      footer={
        pdfUri !== null && (
          <ExportActions
            report={report}
            isDisabled={job !== undefined}
            regenerateAction={regenerateAction}
          />
        )
      }
    >
      <View
        style={[styles.content, { backgroundColor: colors.surfaceVariant }]}
      >
        <ReportSummary
          report={report}
          job={job}
          regenerateAction={regenerateAction}
        />
        {pdfUri === null ? (
          <MessageView
            icon="file-document-outline"
            tone="warning"
            title="No PDF yet"
            message="It appears here once the report is generated."
          >
            <Button {...regenerateAction} icon="refresh" size="inline" />
          </MessageView>
        ) : (
          <PdfPages key={pdfUri} uri={pdfUri} />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
