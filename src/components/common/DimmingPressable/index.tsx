import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from 'src/theme';

interface DimmingPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Dims while pressed or disabled. It is for rows and images, which have no shape for a ripple to fill. */
export default function DimmingPressable({
  style,
  ...pressableProps
}: DimmingPressableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
