import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { RoundButton, type IconName } from 'src/components/common';
import { SPACING } from 'src/theme';
import type { CameraPosition, FlashMode } from 'src/types';
import GpsBadge from './GpsBadge';

export const TOOLBAR_HEIGHT = 68;

const FLASH_ICONS: Record<FlashMode, IconName> = {
  auto: 'flash-auto',
  on: 'flash',
  off: 'flash-off',
};
const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = {
  auto: 'on',
  on: 'off',
  off: 'auto',
};

interface ToolbarProps {
  isVisible: boolean;
  isSaving: boolean;
  /** Null hides the control. */
  flashMode: FlashMode | null;
  /** Null hides the control. */
  position: CameraPosition | null;
  onFlashModeChange: (flashMode: FlashMode) => void;
  onPositionChange: (position: CameraPosition) => void;
}

export default function Toolbar({
  isVisible,
  isSaving,
  flashMode,
  position,
  onFlashModeChange,
  onPositionChange,
}: ToolbarProps): ReactElement {
  const navigation = useNavigation();
  const otherPosition = position === 'back' ? 'front' : 'back';
  return (
    <View style={styles.toolbar}>
      <GpsBadge isVisible={isVisible} />
      {flashMode !== null && (
        <RoundButton
          variant="tonal"
          icon={FLASH_ICONS[flashMode]}
          label={`Flash: ${flashMode}`}
          isDisabled={isSaving}
          onPress={() => onFlashModeChange(NEXT_FLASH_MODES[flashMode])}
        />
      )}
      {position !== null && (
        <RoundButton
          variant="tonal"
          icon="camera-flip-outline"
          label={`Switch to ${otherPosition} camera`}
          isDisabled={isSaving}
          onPress={() => onPositionChange(otherPosition)}
        />
      )}
      <RoundButton
        variant="tonal"
        icon="cog-outline"
        label="Settings"
        isDisabled={isSaving}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
});
