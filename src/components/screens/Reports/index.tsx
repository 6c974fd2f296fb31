import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  MessageView,
  ScreenLayout,
} from 'src/components/common';
import { describeUnreadableRecords } from 'src/domain/errorMessages';
import { useAppContext, useReports } from 'src/hooks';
import { getReportTime } from 'src/operations/reports/getReportTime';
import { SPACING } from 'src/theme';
import type { ScreenProps } from 'src/types';
import ReportCard from './components/ReportCard';

export default function Reports({
  navigation,
}: ScreenProps<'Reports'>): ReactElement {
  const context = useAppContext();
  const reports = useReports();
  const newestFirst = useMemo(
    () =>
      [...reports].sort(
        (first, second) =>
          getReportTime(context, second).timeMs -
          getReportTime(context, first).timeMs,
      ),
    [context, reports],
  );
  const unreadableCount = context.stores.reports.unreadableIds.size;

  return (
    <ScreenLayout
      title="Reports"
      footer={
        <Button
          label="New report"
          icon="plus"
          onPress={() =>
            navigation.navigate('PhotoPicker', { excludedPhotoIds: [] })
          }
        />
      }
    >
      <FlatList
        data={newestFirst}
        renderItem={({ item }) => <ReportCard report={item} />}
        ListHeaderComponent={
          unreadableCount > 0 ? (
            <Banner
              tone="warning"
              message={describeUnreadableRecords(unreadableCount, 'report')}
            />
          ) : null
        }
        ListEmptyComponent={
          <MessageView
            icon="file-document-outline"
            title="No reports yet"
            message="Turn your photos into a PDF with your logo, notes and locations, ready to send."
          />
        }
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
