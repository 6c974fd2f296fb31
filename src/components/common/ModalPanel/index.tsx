import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { RADII, SPACING, useColors } from 'src/theme';
import Typography from '../Typography';

interface ModalPanelProps extends PropsWithChildren {
  title: string;
  position?: 'center' | 'bottom';
  /** Without it, neither the backdrop nor Android's back button closes the panel. */
  onDismiss?: () => void;
}

/** The surface of a dialog or an action sheet. It shows for as long as it is mounted. */
export default function ModalPanel({
  title,
  position = 'center',
  onDismiss,
  children,
}: ModalPanelProps): ReactElement {
  const colors = useColors();
  // Paper fades a modal in only when `visible` changes after it has mounted.
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    Keyboard.dismiss();
    setIsVisible(true);
  }, []);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close"
        style={styles[position]}
        contentContainerStyle={[
          styles.panel,
          { backgroundColor: colors.elevatedSurface },
        ]}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Typography role="heading" variant="title" numberOfLines={2}>
            {title}
          </Typography>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  center: { padding: SPACING.xl },
  bottom: { padding: SPACING.sm, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderRadius: RADII.dialog },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
});
