import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController, type Control } from 'react-hook-form';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Card, IconTile, Typography } from 'src/components/common';
import { DURATIONS_MS, SPACING } from 'src/theme';
import type { ReportFormValues } from '../useReportForm';
import PhotoRow from './PhotoRow';

interface PhotoListProps {
  control: Control<ReportFormValues>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function PhotoList({ control, scrollRef }: PhotoListProps): ReactElement {
  const { value: photoIds, onChange } = useController({
    control,
    name: 'photoIds',
  }).field;

  const renderRow = useCallback(
    ({ item: photoId, index }: { item: string; index: number }) => {
      const otherIds = photoIds.filter(id => id !== photoId);
      return (
        <PhotoRow
          photoId={photoId}
          index={index}
          lastIndex={photoIds.length - 1}
          onMove={newIndex =>
            onChange([
              ...otherIds.slice(0, newIndex),
              photoId,
              ...otherIds.slice(newIndex),
            ])
          }
          onRemove={() => onChange(otherIds)}
        />
      );
    },
    [photoIds, onChange],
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
        data={photoIds}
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
