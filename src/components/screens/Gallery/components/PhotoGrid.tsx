import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MessageView, TextButton } from 'src/components/common';
import { groupPhotosByDay } from 'src/domain/gallery/photoDays';
import { createPhotoSearch } from 'src/domain/gallery/photoSearch';
import { SPACING } from 'src/theme';
import type { Photo } from 'src/types';
import { buildGridRows, COLUMN_COUNT, type GridRow } from '../gridRows';
import type { SelectionStore } from '../selection';
import DayHeading from './DayHeading';
import PhotoCell from './PhotoCell';
import SearchInput from './SearchInput';

const CELL_GAP = SPACING.xs;

interface PhotoGridProps {
  photos: Photo[];
  selection: SelectionStore;
  banners?: ReactNode;
  emptyState: ReactNode;
  /** Must be stable, or every cell renders with the grid. */
  onOpenPhoto?: (photoId: string) => void;
}

export default function PhotoGrid({
  photos,
  selection,
  banners,
  emptyState,
  onOpenPhoto,
}: PhotoGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const cellSize =
    (useSafeAreaFrame().width -
      2 * SPACING.lg -
      (COLUMN_COUNT - 1) * CELL_GAP) /
    COLUMN_COUNT;

  const query = useStore(selection, state => state.query);
  const setQuery = (text: string): void => selection.setState({ query: text });
  const deferredQuery = useDeferredValue(query);
  const [searchPhotos] = useState(createPhotoSearch);
  const days = useMemo(() => groupPhotosByDay(photos), [photos]);
  const rows = useMemo(() => {
    const matchingDays = days.map(day => ({
      ...day,
      photos: searchPhotos(day.photos, deferredQuery),
    }));
    return buildGridRows(matchingDays.filter(day => day.photos.length > 0));
  }, [days, searchPhotos, deferredQuery]);

  const listRef = useRef<FlashListRef<GridRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery]);

  const renderRow = useCallback(
    ({ item }: { item: GridRow }) =>
      item.type === 'heading' ? (
        <DayHeading day={item} selection={selection} />
      ) : (
        <View style={styles.cells}>
          {/* A column key lets the list reuse a cell's views for another photo. */}
          {item.photos.map((photo, columnIndex) => (
            <PhotoCell
              key={columnIndex}
              photo={photo}
              size={cellSize}
              selection={selection}
              onOpen={onOpenPhoto}
            />
          ))}
        </View>
      ),
    [cellSize, selection, onOpenPhoto],
  );

  const noResultsMessage = (
    <MessageView
      icon="magnify"
      title="No matching photos"
      message="No note or address has all of those words."
    >
      <TextButton label="Show all photos" onPress={() => setQuery('')} />
    </MessageView>
  );

  return (
    <>
      {photos.length > 0 && <SearchInput query={query} onChange={setQuery} />}
      {banners}
      {photos.length === 0 && emptyState}
      {photos.length > 0 && rows.length === 0 && noResultsMessage}
      {rows.length > 0 && (
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: SPACING.lg,
            paddingBottom: insets.bottom + SPACING.lg,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: CELL_GAP, paddingBottom: CELL_GAP },
});
