import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  JobProgressBar,
  TextButton,
  Typography,
  type ButtonAction,
} from 'src/components/common';
import { MAX_EMAIL_SIZE_BYTES } from 'src/domain/report/reportRules';
import type { ReportJob } from 'src/store';
import { SPACING } from 'src/theme';
import type { Report } from 'src/types';
import { formatCount, formatFileSize, joinParts } from 'src/utils/format';
import { getReportWarning } from '../../Reports/reportStatus';

interface ReportSummaryProps {
  report: Report;
  job: ReportJob | undefined;
  regenerateAction: ButtonAction;
}

export default function ReportSummary({
  report,
  job,
  regenerateAction,
}: ReportSummaryProps): ReactElement {
  const { title, pageCount, photoIds, sizeBytes, pdfUri } = report;
  const warning = job ? null : getReportWarning(report);
  return (
    <View style={styles.summary}>
      <View>
        <Typography weight={600} numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="caption" color="onSurfaceVariant">
          {joinParts([
            pageCount !== null && formatCount(pageCount, 'page'),
            report.state === 'ready' && formatCount(photoIds.length, 'photo'),
            sizeBytes !== null && formatFileSize(sizeBytes),
            warning && warning.label,
          ])}
        </Typography>
      </View>
      {job && (
        <View style={styles.progressRow}>
          <View style={styles.progress}>
            <JobProgressBar progress={job.progress} />
          </View>
          <TextButton label="Cancel" onPress={job.cancel} />
        </View>
      )}
      {warning && (
        <Banner
          tone={warning.tone}
          message={warning.description}
          action={pdfUri === null ? undefined : regenerateAction}
        />
      )}
      {sizeBytes !== null && sizeBytes > MAX_EMAIL_SIZE_BYTES && (
        <Banner
          tone="warning"
          message="This PDF may be too large to e-mail. Send it another way, or split it into smaller reports."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  progressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: -SPACING.sm,
  },
  progress: { flex: 1 },
});
