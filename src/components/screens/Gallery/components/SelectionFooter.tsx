import type { ReactElement, ReactNode } from 'react';
import { Banner, Button, ButtonRow } from 'src/components/common';
import { MAX_REPORT_PHOTO_COUNT } from 'src/utils/schema/limits';

interface SelectionFooterProps {
  label: string;
  selectedCount: number;
  /** Photos that the report already has. */
  existingCount?: number;
  leading?: ReactNode;
  onPress: () => void;
}

export default function SelectionFooter({
  label,
  selectedCount,
  existingCount = 0,
  leading,
  onPress,
}: SelectionFooterProps): ReactElement {
  const excessCount = existingCount + selectedCount - MAX_REPORT_PHOTO_COUNT;
  return (
    <>
      {excessCount > 0 && (
        <Banner
          tone="warning"
          message={`A report holds up to ${MAX_REPORT_PHOTO_COUNT} photos. Deselect ${excessCount} to continue.`}
        />
      )}
      <ButtonRow leading={leading}>
        <Button
          label={label}
          icon="file-document-plus-outline"
          isDisabled={selectedCount === 0 || excessCount > 0}
          onPress={onPress}
        />
      </ButtonRow>
    </>
  );
}
