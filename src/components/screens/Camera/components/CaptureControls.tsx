import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import {
  DimmingPressable,
  Icon,
  Thumbnail,
  Typography,
} from 'src/components/common';
import { useDisplayUri, usePhotos } from 'src/hooks';
import {
  DARK_COLORS,
  DISABLED_OPACITY,
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from 'src/theme';
import type { Photo } from 'src/types';

export const MIN_CONTROLS_HEIGHT = 120;

const TILE_SIZE = 56;
const TILE_RADIUS = 16;

interface ShortcutProps extends PropsWithChildren {
  routeName: 'Gallery' | 'Reports';
  isDisabled: boolean;
}

interface CaptureControlsProps {
  isReady: boolean;
  isSaving: boolean;
  onShutterPress: () => void;
}

function findNewestPhoto(photos: Photo[]): Photo | undefined {
  return photos.reduce(
    (newest, photo) => (photo.capturedAt >= newest.capturedAt ? photo : newest),
    photos[0],
  );
}

function NewestThumbnail(): ReactElement {
  const uri = useDisplayUri(findNewestPhoto(usePhotos())?.thumbnailUri);
  return uri === null ? (
    <Icon name="image-multiple-outline" size={26} />
  ) : (
    <Thumbnail uri={uri} style={styles.thumbnail} />
  );
}

function Shortcut({
  routeName,
  isDisabled,
  children,
}: ShortcutProps): ReactElement {
  const navigation = useNavigation();
  return (
    <DimmingPressable
      role="button"
      aria-label={routeName}
      disabled={isDisabled}
      onPress={() => navigation.navigate(routeName)}
      style={styles.shortcut}
    >
      <View style={styles.tile}>{children}</View>
      <Typography
        variant="caption"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {routeName}
      </Typography>
    </DimmingPressable>
  );
}

export default function CaptureControls({
  isReady,
  isSaving,
  onShutterPress,
}: CaptureControlsProps): ReactElement {
  const isShutterDisabled = !isReady || isSaving;
  return (
    <View style={styles.controls}>
      <Shortcut routeName="Gallery" isDisabled={isSaving}>
        <NewestThumbnail />
      </Shortcut>
      <Pressable
        role="button"
        aria-label="Take photo"
        aria-busy={isSaving}
        disabled={isShutterDisabled}
        onPress={onShutterPress}
        style={[styles.shutter, isShutterDisabled && styles.disabled]}
      >
        {({ pressed }) => (
          <View
            style={[styles.shutterDisc, pressed && styles.pressedShutterDisc]}
          />
        )}
      </Pressable>
      <Shortcut routeName="Reports" isDisabled={isSaving}>
        <Icon name="file-document-outline" size={26} />
      </Shortcut>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  shortcut: {
    width: SIZES.shutter,
    alignItems: 'center',
    gap: 6,
    paddingTop: 23,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_RADIUS,
    backgroundColor: DARK_COLORS.elevatedSurface,
  },
  thumbnail: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 2,
    borderRadius: TILE_RADIUS,
    borderColor: DARK_COLORS.onSurface,
  },
  shutter: {
    width: SIZES.shutter,
    height: SIZES.shutter,
    padding: SPACING.xs + 1,
    borderWidth: 4,
    borderRadius: RADII.full,
    borderColor: DARK_COLORS.accent,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: RADII.full,
    backgroundColor: DARK_COLORS.onSurface,
  },
  pressedShutterDisc: { transform: [{ scale: 0.88 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
