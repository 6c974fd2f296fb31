import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TextButton, Typography } from 'src/components/common';
import type { PhotoDay } from 'src/domain/gallery/photoDays';
import { useCurrentTime } from 'src/hooks';
import { SIZES, SPACING } from 'src/theme';
import { formatCount, formatDayLabel, getDayIndex } from 'src/utils/format';
import { hasAllPhotos, togglePhotos, type SelectionStore } from '../selection';

interface DayHeadingProps {
  day: PhotoDay;
  selection: SelectionStore;
}

export default function DayHeading({
  day,
  selection,
}: DayHeadingProps): ReactElement {
  const photoIds = day.photos.map(photo => photo.id);
  const isSelecting = useStore(selection, state => state.isActive);
  const isDaySelected = useStore(selection, state =>
    hasAllPhotos(state, photoIds),
  );
  const dayLabel = formatDayLabel(day.dayIndex, getDayIndex(useCurrentTime()));
  const actionLabel = isDaySelected ? 'Clear day' : 'Select day';

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Typography role="heading" weight={600}>
          {dayLabel}
        </Typography>
        <Typography variant="caption" color="onSurfaceVariant">
          {formatCount(photoIds.length, 'photo')}
        </Typography>
      </View>
      {isSelecting && (
        <TextButton
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${dayLabel}`}
          onPress={() => togglePhotos(selection, photoIds)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginRight: -SPACING.sm,
    paddingLeft: 2,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
