import type { ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  RoundButton,
  useGoBack,
} from 'src/components/common';
import type { StampJobs } from '../useStampJobs';

interface PhotoActionsProps {
  jobs: StampJobs;
  isNewCapture: boolean;
}

export default function PhotoActions({
  jobs,
  isNewCapture,
}: PhotoActionsProps): ReactElement {
  const goBack = useGoBack();
  return (
    <ButtonRow
      leading={
        isNewCapture && (
          <RoundButton
            variant="outlined"
            icon="share-variant-outline"
            label="Share"
            onPress={jobs.startSharing}
          />
        )
      }
    >
      <Button
        variant="outlined"
        label="Re-stamp"
        isDisabled={jobs.isRestamping}
        onPress={jobs.startRestamping}
      />
      {isNewCapture ? (
        <Button label="Next photo" onPress={goBack} />
      ) : (
        <Button
          label="Share"
          icon="share-variant-outline"
          onPress={jobs.startSharing}
        />
      )}
    </ButtonRow>
  );
}
