import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CARD_SHADOW, RADII, SPACING, useColors } from 'src/theme';
import Typography from '../Typography';
import { useAnnouncement } from '../useAnnouncement';

interface LoadingViewProps {
  message: string;
}

/** Shows a spinner and `message` over the centre of its parent. */
export default function LoadingView({
  message,
}: LoadingViewProps): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={styles.overlay}>
      <View style={[styles.chip, { backgroundColor: colors.elevatedSurface }]}>
        <ActivityIndicator color={colors.primary} />
        <Typography variant="footnote" weight={500} style={styles.message}>
          {message}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    boxShadow: CARD_SHADOW,
  },
  message: { flexShrink: 1 },
});
