import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY, SIZES, SPACING, type ColorRole } from 'src/theme';
import Icon, { type IconName } from '../Icon';
import ModalPanel from '../ModalPanel';
import type { ButtonAction } from '../TextButton';
import Typography from '../Typography';

export interface SheetAction extends ButtonAction {
  icon: IconName;
  color?: ColorRole;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Also called before the chosen action. */
  onDismiss: () => void;
}

export default function ActionSheet({
  title,
  actions,
  onDismiss,
}: ActionSheetProps): ReactElement {
  return (
    <ModalPanel title={title} position="bottom" onDismiss={onDismiss}>
      <View role="menu" style={styles.menu}>
        {actions.map(({ label, icon, color, onPress, isDisabled }) => (
          <TouchableRipple
            key={label}
            role="menuitem"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          >
            <View style={[styles.item, isDisabled && styles.disabled]}>
              <Icon name={icon} size={24} color={color} />
              <Typography weight={500} color={color}>
                {label}
              </Typography>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -SPACING.xl },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.xl,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
