import type { ReactElement } from 'react';
import { ScreenLayout } from 'src/components/common';
import { usePhoto } from 'src/hooks';
import type { ScreenProps } from 'src/types';
import DeleteButton from './components/DeleteButton';
import PhotoActions from './components/PhotoActions';
import PhotoContent from './components/PhotoContent';
import { useStampJobs } from './useStampJobs';

export default function PhotoDetail({
  route,
}: ScreenProps<'PhotoDetail'>): ReactElement {
  const { photoId, isNewCapture = false } = route.params;
  const photo = usePhoto(photoId);
  const jobs = useStampJobs(photoId);

  // The photo is undefined between its deletion and the screen's closing.
  return (
    <ScreenLayout
      title="Photo"
      trailingAction={<DeleteButton photoId={photoId} />}
      footer={<PhotoActions jobs={jobs} isNewCapture={isNewCapture} />}
    >
      {photo && (
        // A second tap in the Gallery changes photoId in place. The key discards the first photo's note.
        <PhotoContent
          key={photoId}
          photo={photo}
          jobs={jobs}
          isNewCapture={isNewCapture}
        />
      )}
    </ScreenLayout>
  );
}
