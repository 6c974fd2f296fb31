import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from 'src/theme';
import ModalPanel from '../ModalPanel';
import Typography from '../Typography';

interface PromptDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Shown below the message. */
  content?: ReactNode;
  onDismiss?: () => void;
}

/** The children are its text buttons. */
export default function PromptDialog({
  title,
  message,
  content,
  onDismiss,
  children,
}: PromptDialogProps): ReactElement {
  return (
    <ModalPanel title={title} onDismiss={onDismiss}>
      {message !== undefined && (
        <Typography variant="bodySmall" color="onSurfaceVariant">
          {message}
        </Typography>
      )}
      {content}
      <View style={styles.actions}>{children}</View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    marginHorizontal: -SPACING.md,
  },
});
