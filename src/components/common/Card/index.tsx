import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_SHADOW, RADII, SPACING, useColors } from 'src/theme';

interface CardProps extends ViewProps {
  /** False for rows that reach the card's edges. */
  isPadded?: boolean;
}

export default function Card({
  isPadded = true,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: CARD_SHADOW },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
