import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Icon, Thumbnail, type IconName } from 'src/components/common';
import { useDisplayUri } from 'src/hooks';
import { PRESSED_OPACITY, RADII, SPACING, useColors } from 'src/theme';
import type { Photo } from 'src/types';
import { formatTimeOfDay, getCaptureTime, joinParts } from 'src/utils/format';
import { togglePhotos, type SelectionStore } from '../selection';

const LONG_PRESS_DELAY_MS = 400;

interface PhotoCellProps {
  photo: Photo;
  size: number;
  selection: SelectionStore;
  onOpen?: (photoId: string) => void;
}

interface Badge {
  icon: IconName;
  label: string;
}

function getBadges(photo: Photo): Badge[] {
  const badges: Badge[] = [];
  if (photo.note !== '') {
    badges.push({ icon: 'text', label: photo.note });
  }
  if (photo.addressState === 'pending') {
    badges.push({
      icon: 'map-marker-question-outline',
      label: 'Address pending',
    });
  }
  if (photo.lat === null) {
    badges.push({
      icon: 'map-marker-off-outline',
      label: 'Location unavailable',
    });
  }
  return badges;
}

function PhotoCell({
  photo,
  size,
  selection,
  onOpen,
}: PhotoCellProps): ReactElement {
  const colors = useColors();
  const uri = useDisplayUri(photo.thumbnailUri ?? photo.stampedUri);
  const isSelecting = useStore(selection, state => state.isActive);
  const isSelected = useStore(selection, state => state.photoIds.has(photo.id));
  const badges = getBadges(photo);
  const time = formatTimeOfDay(getCaptureTime(photo), photo.stampOptions.clock);
  const toggleSelected = (): void => togglePhotos(selection, [photo.id]);

  return (
    <Touchable
      testID="photo-cell"
      accessible
      accessibilityRole={isSelecting ? 'checkbox' : 'button'}
      accessibilityLabel={joinParts([
        `Photo at ${time}`,
        ...badges.map(badge => badge.label),
      ])}
      // On iOS, this button passes `selected` to VoiceOver but not `checked`.
      accessibilityState={{
        checked: isSelecting ? isSelected : undefined,
        selected: isSelected,
      }}
      activeOpacity={PRESSED_OPACITY}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={isSelecting ? toggleSelected : () => onOpen?.(photo.id)}
      onLongPress={toggleSelected}
    >
      <Thumbnail uri={uri} style={{ width: size, height: size }} />
      <View style={styles.badges}>
        {badges.map(({ icon }) => (
          <View
            key={icon}
            style={[styles.circle, { backgroundColor: colors.photoScrim }]}
          >
            <Icon name={icon} size={14} color="onPhoto" />
          </View>
        ))}
      </View>
      {isSelecting && (
        <View
          style={[
            styles.circle,
            styles.checkbox,
            {
              borderColor: colors.onPhoto,
              backgroundColor: isSelected ? colors.accent : colors.photoScrim,
            },
          ]}
        >
          {isSelected && <Icon name="check-bold" size={14} color="onAccent" />}
        </View>
      )}
    </Touchable>
  );
}

export default memo(PhotoCell);

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  checkbox: { position: 'absolute', top: 6, right: 6, borderWidth: 2 },
});
