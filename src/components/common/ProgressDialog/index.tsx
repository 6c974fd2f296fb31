import type { ReactElement } from 'react';
import type { JobProgress } from 'src/types';
import JobProgressBar from '../JobProgressBar';
import PromptDialog from '../PromptDialog';
import TextButton from '../TextButton';

interface ProgressDialogProps {
  title: string;
  progress: JobProgress;
  onCancel: () => void;
}

export default function ProgressDialog({
  title,
  progress,
  onCancel,
}: ProgressDialogProps): ReactElement {
  return (
    <PromptDialog
      title={title}
      content={<JobProgressBar progress={progress} />}
    >
      <TextButton label="Cancel" onPress={onCancel} />
    </PromptDialog>
  );
}
