import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import {
  Card,
  DimmingPressable,
  JobProgressBar,
  Thumbnail,
  Typography,
} from 'src/components/common';
import {
  useAppContext,
  useDisplayUri,
  usePhoto,
  useReportGeneration,
} from 'src/hooks';
import { getReportTime } from 'src/operations/reports/getReportTime';
import { RADII, SPACING, useColors } from 'src/theme';
import type { Report } from 'src/types';
import { formatCount, formatDate, joinParts } from 'src/utils/format';
import { getReportWarning } from '../reportStatus';
import ReportMenu from './ReportMenu';

interface ReportCardProps {
  report: Report;
}

export default function ReportCard({ report }: ReportCardProps): ReactElement {
  const context = useAppContext();
  const colors = useColors();
  const navigation = useNavigation();
  const coverUri = useDisplayUri(usePhoto(report.photoIds[0])?.thumbnailUri);
  const { job } = useReportGeneration(report.id);
  const warning = job ? null : getReportWarning(report);

  return (
    <Card isPadded={false} style={styles.card}>
      <DimmingPressable
        role="button"
        onPress={() =>
          navigation.navigate('ReportPreview', { reportId: report.id })
        }
        style={styles.summary}
      >
        <Thumbnail
          uri={coverUri}
          fallbackIcon="file-document-outline"
          style={styles.cover}
        />
        <View style={styles.text}>
          <Typography weight={600} numberOfLines={2}>
            {report.title}
          </Typography>
          {report.site !== null && (
            <Typography
              variant="footnote"
              color="onSurfaceVariant"
              numberOfLines={1}
            >
              {report.site}
            </Typography>
          )}
          <Typography variant="caption" color="onSurfaceVariant">
            {joinParts([
              formatDate(getReportTime(context, report)),
              formatCount(report.photoIds.length, 'photo'),
            ])}
          </Typography>
          {job && <JobProgressBar progress={job.progress} />}
          {warning && (
            <View
              style={[
                styles.badge,
                { backgroundColor: colors[`${warning.tone}Container`] },
              ]}
            >
              <Typography variant="caption" weight={500} color={warning.tone}>
                {warning.label}
              </Typography>
            </View>
          )}
        </View>
      </DimmingPressable>
      <ReportMenu report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  cover: { width: 72, height: 72 },
  text: { flex: 1, gap: 1 },
  badge: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xs,
    paddingVertical: 3,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.small,
  },
});
