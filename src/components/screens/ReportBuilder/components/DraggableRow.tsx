import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import { Icon } from 'src/components/common';
import { RADII, SIZES, SPACING, useColors } from 'src/theme';

interface DraggableRowProps extends PropsWithChildren {
  hasDivider: boolean;
}

export default function DraggableRow({
  hasDivider,
  children,
}: DraggableRowProps): ReactElement {
  const { surface, elevatedSurface } = useColors();
  const { isActive } = useItemContext();
  // In the dark theme, a shadow alone does not show that the row is lifted.
  const surfaceStyle = useAnimatedStyle(() => ({
    backgroundColor: isActive.get() ? elevatedSurface : surface,
  }));

  return (
    <Animated.View style={[styles.row, surfaceStyle]}>
      {hasDivider && <Divider style={styles.divider} />}
      {children}
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon
            name="drag-horizontal-variant"
            size={24}
            color="onSurfaceVariant"
          />
        </View>
      </Sortable.Handle>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
  },
  divider: {
    position: 'absolute',
    top: 0,
    right: SPACING.lg,
    left: SPACING.lg,
  },
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
