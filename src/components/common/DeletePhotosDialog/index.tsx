import type { ReactElement } from 'react';
import type { Report } from 'src/types';
import { formatCount } from 'src/utils/format';
import Banner from '../Banner';
import PromptDialog from '../PromptDialog';
import TextButton from '../TextButton';

const MAX_NAMED_REPORT_COUNT = 3;

interface DeletePhotosDialogProps {
  photoCount: number;
  /** How many of the photos a search hides. */
  hiddenCount?: number;
  affectedReports: Report[];
  onCancel: () => void;
  onConfirm: () => void;
}

function describeAffectedReports(reports: Report[]): string {
  const titles = reports
    .slice(0, MAX_NAMED_REPORT_COUNT)
    .map(report => `“${report.title}”`);
  const otherCount = reports.length - titles.length;
  const others =
    otherCount > 0 ? ` and ${formatCount(otherCount, 'other report')}` : '';
  const reportNames = titles.join(', ') + others;
  return `Used in ${reportNames}. Existing PDFs are kept, but will be out of date.`;
}

export default function DeletePhotosDialog({
  photoCount,
  hiddenCount = 0,
  affectedReports,
  onCancel,
  onConfirm,
}: DeletePhotosDialogProps): ReactElement {
  return (
    <PromptDialog
      title={
        photoCount === 1 ? 'Delete this photo?' : `Delete ${photoCount} photos?`
      }
      message="This phone holds the only copy. Deleting can’t be undone."
      content={
        <>
          {hiddenCount > 0 && (
            <Banner
              tone="error"
              icon="eye-off-outline"
              message={`This includes ${formatCount(
                hiddenCount,
                'photo',
              )} hidden by your search.`}
            />
          )}
          {affectedReports.length > 0 && (
            <Banner
              tone="warning"
              icon="file-document-alert-outline"
              message={describeAffectedReports(affectedReports)}
            />
          )}
        </>
      }
      onDismiss={onCancel}
    >
      <TextButton label="Cancel" onPress={onCancel} />
      <TextButton label="Delete" color="error" onPress={onConfirm} />
    </PromptDialog>
  );
}
