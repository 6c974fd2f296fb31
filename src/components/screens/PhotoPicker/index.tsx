import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  Button,
  MessageView,
  ScreenLayout,
  useGoBack,
} from 'src/components/common';
import { usePhotos } from 'src/hooks';
import type { ScreenProps } from 'src/types';
import { formatCount } from 'src/utils/format';
import NoPhotosMessage from '../Gallery/components/NoPhotosMessage';
import PhotoGrid from '../Gallery/components/PhotoGrid';
import SelectionFooter from '../Gallery/components/SelectionFooter';
import { createSelectionStore } from '../Gallery/selection';

export default function PhotoPicker({
  navigation,
  route,
}: ScreenProps<'PhotoPicker'>): ReactElement {
  const goBack = useGoBack();
  const { excludedPhotoIds } = route.params;
  const allPhotos = usePhotos();
  const photos = useMemo(() => {
    const excludedIds = new Set(excludedPhotoIds);
    return allPhotos.filter(photo => !excludedIds.has(photo.id));
  }, [allPhotos, excludedPhotoIds]);

  const [selection] = useState(() => createSelectionStore(true));
  const { photoIds } = useStore(selection);

  const footer = (
    <SelectionFooter
      label={
        photoIds.size === 0
          ? 'Add photos'
          : `Add ${formatCount(photoIds.size, 'photo')}`
      }
      selectedCount={photoIds.size}
      existingCount={excludedPhotoIds.length}
      onPress={() =>
        navigation.popTo(
          'ReportBuilder',
          { photoIds: Array.from(photoIds) },
          { merge: true },
        )
      }
    />
  );
  const allAddedMessage = (
    <MessageView
      icon="check-all"
      title="Nothing left to add"
      message="Every photo is already in this report."
    >
      <Button label="Back to report" size="inline" onPress={goBack} />
    </MessageView>
  );

  return (
    <ScreenLayout title="Choose photos" footer={photos.length > 0 && footer}>
      <PhotoGrid
        photos={photos}
        selection={selection}
        emptyState={
          allPhotos.length === 0 ? <NoPhotosMessage /> : allAddedMessage
        }
      />
    </ScreenLayout>
  );
}
