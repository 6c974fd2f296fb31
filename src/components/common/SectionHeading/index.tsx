import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from 'src/theme';
import TextButton, { type ButtonAction } from '../TextButton';
import Typography from '../Typography';

interface SectionHeadingProps {
  title: string;
  action?: ButtonAction;
}

export default function SectionHeading({
  title,
  action,
}: SectionHeadingProps): ReactElement {
  return (
    <View
      style={[styles.row, action ? styles.withAction : styles.withoutAction]}
    >
      <Typography
        role="heading"
        variant="label"
        color="onSurfaceVariant"
        style={styles.title}
      >
        {title}
      </Typography>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  withAction: {
    marginRight: -SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  withoutAction: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  title: { flex: 1 },
});
