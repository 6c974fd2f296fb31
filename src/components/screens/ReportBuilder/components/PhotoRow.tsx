import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionSheet,
  DimmingPressable,
  RoundButton,
  Thumbnail,
  Typography,
  type SheetAction,
} from 'src/components/common';
import { useCurrentTime, useDisplayUri, usePhoto } from 'src/hooks';
import { SPACING } from 'src/theme';
import type { Photo } from 'src/types';
import {
  collapseWhitespace,
  formatDayLabel,
  formatTimeOfDay,
  getCaptureTime,
  getDayIndex,
  type ZonedTime,
} from 'src/utils/format';
import DraggableRow from './DraggableRow';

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
    <DraggableRow hasDivider={index > 0}>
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

      {isMenuOpen && (
        <ActionSheet
          title={`Photo ${photoNumber}`}
          actions={moveActions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </DraggableRow>
  );
}

export default memo(PhotoRow);

const styles = StyleSheet.create({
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
});
