import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import {
  DISABLED_OPACITY,
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  useColors,
} from 'src/theme';
import Icon, { type IconName } from '../Icon';
import type { ButtonAction } from '../TextButton';
import Typography from '../Typography';

interface ButtonProps extends ButtonAction {
  variant?: 'filled' | 'outlined';
  /** `stretch` takes its width from the parent; `inline` and `compact` from the label. */
  size?: 'stretch' | 'inline' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
}

export default function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  size = 'stretch',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isFilled = variant === 'filled';
  const contentColor = isFilled ? 'onAccent' : 'onSurface';
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      borderless
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        isFilled
          ? { backgroundColor: colors.accent }
          : [styles.outlined, { borderColor: colors.outline }],
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.content}>
        {isBusy ? (
          <ActivityIndicator color={colors[contentColor]} />
        ) : (
          <>
            {icon && <Icon name={icon} color={contentColor} />}
            <Typography
              variant={size === 'compact' ? 'bodySmall' : 'body'}
              weight={600}
              color={contentColor}
              isCentered
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Typography>
          </>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.full, justifyContent: 'center' },
  outlined: { borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  stretch: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  inline: { minHeight: SIZES.control, paddingHorizontal: SPACING.xl },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
