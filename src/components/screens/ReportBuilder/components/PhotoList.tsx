import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController, type UseFormReturn } from 'react-hook-form';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Card, IconTile, Typography } from 'src/components/common';
import { DURATIONS_MS, SPACING } from 'src/theme';
import { MAX_REPORT_PHOTO_COUNT } from 'src/utils/schema/limits';
import type { ReportFormValues } from '../useReportForm';
import PhotoRow from './PhotoRow';

/** About one screen of rows. The list is not virtualized, so the others mount after the screen has appeared. */
const INITIAL_ROW_COUNT = 8;

interface PhotoListProps {
  form: UseFormReturn<ReportFormValues>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function PhotoList({
  form: { control, getValues },
  scrollRef,
}: PhotoListProps): ReactElement {
  const { value: photoIds, onChange } = useController({
    control,
    name: 'photoIds',
  }).field;
  const rowCount = useDeferredValue(MAX_REPORT_PHOTO_COUNT, INITIAL_ROW_COUNT);
  const lastIndex = photoIds.length - 1;

  const movePhoto = useCallback(
    (photoId: string, newIndex: number) => {
      const reorderedIds = getValues('photoIds').filter(id => id !== photoId);
      reorderedIds.splice(newIndex, 0, photoId);
      onChange(reorderedIds);
    },
    [getValues, onChange],
  );
  const removePhoto = useCallback(
    (photoId: string) =>
      onChange(getValues('photoIds').filter(id => id !== photoId)),
    [getValues, onChange],
  );

  const renderRow = useCallback(
    ({ item, index }: { item: string; index: number }) => (
      <PhotoRow
        photoId={item}
        index={index}
        lastIndex={lastIndex}
        onMove={movePhoto}
        onRemove={removePhoto}
      />
    ),
    [lastIndex, movePhoto, removePhoto],
  );

  if (photoIds.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <IconTile icon="image-multiple-outline" />
        <View style={styles.emptyText}>
          <Typography variant="bodySmall" weight={500}>
            No photos in this report
          </Typography>
          <Typography variant="footnote" color="onSurfaceVariant">
            Add at least one to generate it.
          </Typography>
        </View>
      </Card>
    );
  }

  return (
    <Card isPadded={false} style={styles.listCard}>
      <Sortable.Grid
        data={photoIds.slice(0, rowCount)}
        sortEnabled={rowCount >= photoIds.length}
        renderItem={renderRow}
        onDragEnd={({ data }) => onChange(data)}
        scrollableRef={scrollRef}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.03}
        inactiveItemOpacity={0.6}
        activationAnimationDuration={DURATIONS_MS.short}
        dropAnimationDuration={DURATIONS_MS.long}
      />
    </Card>
  );
}

// Typing the title must not render up to 100 rows.
export default memo(PhotoList);

const styles = StyleSheet.create({
  listCard: { paddingVertical: SPACING.xs },
  emptyCard: { flexDirection: 'row', alignItems: 'center' },
  emptyText: { flex: 1 },
});
