import type { ReactElement } from 'react';
import PromptDialog from '../PromptDialog';
import TextButton from '../TextButton';

interface DiscardDialogProps {
  message: string;
  onKeepEditing: () => void;
  onDiscard: () => void;
}

export default function DiscardDialog({
  message,
  onKeepEditing,
  onDiscard,
}: DiscardDialogProps): ReactElement {
  return (
    <PromptDialog
      title="Discard changes?"
      message={message}
      onDismiss={onKeepEditing}
    >
      <TextButton label="Keep editing" onPress={onKeepEditing} />
      <TextButton label="Discard" color="error" onPress={onDiscard} />
    </PromptDialog>
  );
}
