import { useState, type ReactElement } from 'react';
import {
  DeletePhotosDialog,
  RoundButton,
  useGoBack,
} from 'src/components/common';
import { useAppContext, useJob } from 'src/hooks';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { findReportsWithPhotos } from 'src/operations/reports/markReportsOutdated';

interface DeleteButtonProps {
  photoId: string;
}

export default function DeleteButton({
  photoId,
}: DeleteButtonProps): ReactElement {
  const context = useAppContext();
  const goBack = useGoBack();
  const deleteJob = useJob('deletePhotos');
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function deletePhoto(): void {
    setIsPromptOpen(false);
    deleteJob.run(async () => {
      await deletePhotos(context, [photoId]);
      goBack();
    });
  }

  return (
    <>
      <RoundButton
        icon="trash-can-outline"
        label="Delete photo"
        isDisabled={deleteJob.isRunning}
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <DeletePhotosDialog
          photoCount={1}
          affectedReports={findReportsWithPhotos(context, [photoId])}
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={deletePhoto}
        />
      )}
    </>
  );
}
