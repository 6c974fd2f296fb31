import { useCallback, useState, type ReactElement } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';
import {
  DeletePhotosDialog,
  LoadingView,
  ProgressDialog,
  RoundButton,
  ScreenLayout,
  TextButton,
} from 'src/components/common';
import { createPhotoSearch } from 'src/domain/gallery/photoSearch';
import { useAppContext, useJob, usePhotos, usePhotoSharing } from 'src/hooks';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { findReportsWithPhotos } from 'src/operations/reports/markReportsOutdated';
import type { ScreenProps } from 'src/types';
import { formatCount } from 'src/utils/format';
import GalleryBanners from './components/GalleryBanners';
import NoPhotosMessage from './components/NoPhotosMessage';
import PhotoGrid from './components/PhotoGrid';
import SelectionFooter from './components/SelectionFooter';
import { createSelectionStore, endSelection } from './selection';

export default function Gallery({
  navigation,
}: ScreenProps<'Gallery'>): ReactElement {
  const context = useAppContext();
  const photos = usePhotos();
  const shareJob = usePhotoSharing();
  const deleteJob = useJob('deletePhotos');
  const [isDeletePromptOpen, setIsDeletePromptOpen] = useState(false);

  const [selection] = useState(() => createSelectionStore(false));
  const { isActive: isSelecting, photoIds, query } = useStore(selection);
  const selectedIds = Array.from(photoIds);
  const isActionDisabled = selectedIds.length === 0 || deleteJob.isRunning;

  // Android's back button leaves multi-select before it leaves the screen.
  usePreventRemove(isSelecting, () => endSelection(selection));

  const openPhoto = useCallback(
    (photoId: string) => navigation.navigate('PhotoDetail', { photoId }),
    [navigation],
  );

  function createReport(): void {
    endSelection(selection);
    navigation.navigate('ReportBuilder', { photoIds: selectedIds });
  }

  function countHiddenPhotos(): number {
    const selectedPhotos = context.stores.photos.getMany(selectedIds);
    const searchPhotos = createPhotoSearch();
    return selectedPhotos.length - searchPhotos(selectedPhotos, query).length;
  }

  function deleteSelection(): void {
    setIsDeletePromptOpen(false);
    endSelection(selection);
    deleteJob.run(() => deletePhotos(context, selectedIds));
  }

  const selectionLayout = {
    title: `${selectedIds.length} selected`,
    leadingAction: (
      <RoundButton
        icon="close"
        label="Cancel selection"
        onPress={() => endSelection(selection)}
      />
    ),
    trailingAction: (
      <RoundButton
        icon="trash-can-outline"
        label="Delete selected photos"
        isDisabled={isActionDisabled}
        onPress={() => setIsDeletePromptOpen(true)}
      />
    ),
    footer: (
      <SelectionFooter
        label="Create report"
        selectedCount={selectedIds.length}
        leading={
          <RoundButton
            variant="outlined"
            icon="share-variant-outline"
            label="Share selected photos"
            isDisabled={isActionDisabled}
            onPress={() => shareJob.startSharing(selectedIds)}
          />
        }
        onPress={createReport}
      />
    ),
  };
  const browsingLayout = {
    title: 'Gallery',
    trailingAction: photos.length > 0 && (
      <TextButton
        label="Select"
        onPress={() => selection.setState({ isActive: true })}
      />
    ),
  };

  return (
    <ScreenLayout {...(isSelecting ? selectionLayout : browsingLayout)}>
      <PhotoGrid
        photos={photos}
        selection={selection}
        banners={<GalleryBanners photos={photos} />}
        emptyState={<NoPhotosMessage />}
        onOpenPhoto={openPhoto}
      />
      {deleteJob.isRunning && <LoadingView message="Deleting photos…" />}
      {shareJob.progress && (
        <ProgressDialog
          title={`Sharing ${formatCount(selectedIds.length, 'photo')}`}
          progress={shareJob.progress}
          onCancel={shareJob.cancel}
        />
      )}
      {isDeletePromptOpen && (
        <DeletePhotosDialog
          photoCount={selectedIds.length}
          hiddenCount={countHiddenPhotos()}
          affectedReports={findReportsWithPhotos(context, selectedIds)}
          onCancel={() => setIsDeletePromptOpen(false)}
          onConfirm={deleteSelection}
        />
      )}
    </ScreenLayout>
  );
}
