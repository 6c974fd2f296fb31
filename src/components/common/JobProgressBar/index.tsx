import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADII, SPACING, useColors } from 'src/theme';
import type { JobProgress } from 'src/types';
import Typography from '../Typography';

interface JobProgressBarProps {
  progress: JobProgress;
}

function describeProgress({
  phase,
  completedCount,
  totalCount,
}: JobProgress): string {
  if (phase === 'printing') {
    return 'Writing the PDF…';
  }
  const action = phase === 'restamping' ? 'Updating stamp' : 'Preparing photo';
  return `${action} ${completedCount + 1} of ${totalCount}`;
}

export default function JobProgressBar({
  progress,
}: JobProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Typography variant="footnote" color="onSurfaceVariant">
        {describeProgress(progress)}
      </Typography>
      <View style={styles.bar}>
        <ProgressBar
          progress={progress.completedCount / progress.totalCount}
          indeterminate={progress.phase === 'printing'}
          color={colors.accent}
          style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { height: 6, borderRadius: RADII.full },
});
