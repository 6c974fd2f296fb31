import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import {
  DISABLED_OPACITY,
  RADII,
  SIZES,
  useColors,
  type ColorRole,
} from 'src/theme';
import Icon, { type IconName } from '../Icon';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tonal' | 'outlined';
  color?: ColorRole;
  isDisabled?: boolean;
}

export default function RoundButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
}: RoundButtonProps): ReactElement {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'tonal' && { backgroundColor: colors.elevatedSurface },
        variant === 'outlined' && [
          styles.outlined,
          { borderColor: colors.outline },
        ],
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { width: SIZES.control, height: SIZES.control, borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
