import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'src/hooks';
import { RADII, SIZES, SPACING } from 'src/theme';

const TOAST_DURATION_MS = 4000;

interface Toast {
  id: number;
  message: string;
  isVisible: boolean;
}

/** Shows toasts below the header, where neither the keyboard nor a screen's main button is. */
export default function ToastHost({
  children,
}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>({
    id: 0,
    message: '',
    isVisible: false,
  });

  const showToast = useCallback((message: string) => {
    setToast(({ id }) => ({ id: id + 1, message, isVisible: true }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastProvider value={showToast}>
      {children}
      {toast.message !== '' && (
        <Snackbar
          key={toast.id}
          role="alert"
          visible={toast.isVisible}
          duration={TOAST_DURATION_MS}
          onDismiss={() =>
            setToast(current => ({ ...current, isVisible: false }))
          }
          wrapperStyle={[styles.wrapper, { top: insets.top + SIZES.header }]}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', pointerEvents: 'none' },
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADII.small },
});
