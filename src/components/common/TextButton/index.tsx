import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import {
  DISABLED_OPACITY,
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  type ColorRole,
} from 'src/theme';
import Typography from '../Typography';

export interface ButtonAction {
  label: string;
  /** For a label that is ambiguous without the text around it. */
  accessibilityLabel?: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface TextButtonProps extends ButtonAction {
  color?: ColorRole;
}

export default function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  isDisabled = false,
  color = 'primary',
}: TextButtonProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      borderless
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Typography
        variant="bodySmall"
        weight={600}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Typography>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.small,
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
