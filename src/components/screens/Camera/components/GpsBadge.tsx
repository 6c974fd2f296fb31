import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from 'src/components/common';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING, useColors } from 'src/theme';
import { getGpsStatus } from '../locationDisplay';
import { useLocationSnapshot } from '../useLocationSnapshot';

interface GpsBadgeProps {
  isVisible: boolean;
}

export default function GpsBadge({ isVisible }: GpsBadgeProps): ReactElement {
  const colors = useColors();
  const { label, color } = getGpsStatus(useLocationSnapshot(isVisible));
  return (
    <View
      accessible
      role="status"
      aria-label={`GPS: ${label}`}
      style={[styles.badge, { backgroundColor: colors.elevatedSurface }]}
    >
      <View style={[styles.indicator, { backgroundColor: colors[color] }]} />
      <Typography
        variant="footnote"
        weight={500}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    marginRight: 'auto',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
  },
  indicator: { width: 8, height: 8, borderRadius: RADII.full },
  label: { flexShrink: 1 },
});
