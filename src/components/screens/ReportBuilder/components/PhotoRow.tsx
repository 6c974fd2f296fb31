import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import Sortable from 'react-native-sortables';
import {
  ActionSheet,
  DimmingPressable,
  Icon,
  RoundButton,
  Thumbnail,
  Typography,
  type SheetAction,
} from 'src/components/common';
import { useCurrentTime, useDisplayUri, usePhoto } from 'src/hooks';
import { RADII, SIZES, SPACING, useColors } from 'src/theme';
import type { Photo } from 'src/types';
import {
  collapseWhitespace,
  formatDayLabel,
  formatTimeOfDay,
  getCaptureTime,
  getDayIndex,
  type ZonedTime,
} from 'src/utils/format';

interface PhotoRowProps {
  photoId: string;
  index: number;
  lastIndex: number;
  onMove: (photoId: string, newIndex: number) => void;
  onRemove: (photoId: string) => void;
}

function describeCaptureTime(photo: Photo, now: ZonedTime): string {
  const time = getCaptureTime(photo);
  return `${formatDayLabel(
    getDayIndex(time),
    getDayIndex(now),
  )} ${formatTimeOfDay(time, photo.stampOptions.clock)}`;
}

function PhotoRow({
  photoId,
  index,
  lastIndex,
  onMove,
  onRemove,
}: PhotoRowProps): ReactElement {
  const colors = useColors();
  const now = useCurrentTime();
  const photo = usePhoto(photoId);
  const uri = useDisplayUri(photo?.thumbnailUri);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const photoNumber = index + 1;
  const note = collapseWhitespace(photo?.note ?? '') || 'No note';
  const moveActions: SheetAction[] = [
    {
      label: 'Move to top',
      icon: 'arrow-collapse-up',
      isDisabled: index === 0,
      onPress: () => onMove(photoId, 0),
    },
    {
      label: 'Move up',
      icon: 'arrow-up',
      isDisabled: index === 0,
      onPress: () => onMove(photoId, index - 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      isDisabled: index === lastIndex,
      onPress: () => onMove(photoId, index + 1),
    },
    {
      label: 'Move to bottom',
      icon: 'arrow-collapse-down',
      isDisabled: index === lastIndex,
      onPress: () => onMove(photoId, lastIndex),
    },
  ];

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {index > 0 && <Divider style={styles.divider} />}
      <DimmingPressable
        role="button"
        aria-label={`Photo ${photoNumber}: ${note}`}
        accessibilityHint="Opens options to move it"
        accessibilityActions={moveActions
          .filter(action => !action.isDisabled)
          .map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={event =>
          moveActions
            .find(action => action.label === event.nativeEvent.actionName)
            ?.onPress()
        }
        onPress={() => setIsMenuOpen(true)}
        style={styles.summary}
      >
        <Typography
          variant="footnote"
          weight={600}
          color="onSurfaceVariant"
          style={styles.number}
        >
          {photoNumber}
        </Typography>
        <Thumbnail uri={uri} style={styles.thumbnail} />
        <View style={styles.text}>
          <Typography variant="bodySmall" weight={500} numberOfLines={1}>
            {note}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {photo ? describeCaptureTime(photo, now) : 'Photo unavailable'}
          </Typography>
        </View>
      </DimmingPressable>
      <RoundButton
        icon="close"
        color="onSurfaceVariant"
        label={`Remove photo ${photoNumber}`}
        onPress={() => onRemove(photoId)}
      />
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon
            name="drag-horizontal-variant"
            size={24}
            color="onSurfaceVariant"
          />
        </View>
      </Sortable.Handle>
      {isMenuOpen && (
        <ActionSheet
          title={`Photo ${photoNumber}`}
          actions={moveActions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

export default memo(PhotoRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
  },
  divider: {
    position: 'absolute',
    top: 0,
    right: SPACING.lg,
    left: SPACING.lg,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  number: { minWidth: 22, marginRight: 2 },
  thumbnail: { width: 48, height: 48 },
  text: { flex: 1, marginLeft: SPACING.md },
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
