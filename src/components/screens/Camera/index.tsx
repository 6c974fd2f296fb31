import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { fitAspectRatio } from 'src/domain/geometry';
import {
  useAppContext,
  useIsForeground,
  useJob,
  usePermissions,
} from 'src/hooks';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { DARK_COLORS } from 'src/theme';
import type {
  CameraPosition,
  CameraStatus,
  FlashMode,
  ScreenProps,
} from 'src/types';
import CameraPermissionMessage from './components/CameraPermissionMessage';
import CaptureControls, {
  MIN_CONTROLS_HEIGHT,
} from './components/CaptureControls';
import Toolbar, { TOOLBAR_HEIGHT } from './components/Toolbar';
import Viewfinder from './components/Viewfinder';

const FRAME_ASPECT_RATIO = 3 / 4;

export default function Camera({
  navigation,
}: ScreenProps<'Camera'>): ReactElement {
  const context = useAppContext();
  const hasPermission = usePermissions().statuses.camera === 'granted';
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;

  const [position, setPosition] = useState<CameraPosition>('back');
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const [status, setStatus] = useState<CameraStatus>({
    state: 'starting',
    hasFlash: false,
  });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const captureJob = useJob('capturePhoto', setErrorMessage);

  // A capture error is stale once the user has left to deal with it.
  useEffect(
    () => navigation.addListener('blur', () => setErrorMessage(null)),
    [navigation],
  );

  const insets = useSafeAreaInsets();
  const screenSize = useSafeAreaFrame();
  const frameSize = fitAspectRatio(FRAME_ASPECT_RATIO, {
    width: screenSize.width,
    height:
      screenSize.height -
      insets.top -
      insets.bottom -
      TOOLBAR_HEIGHT -
      MIN_CONTROLS_HEIGHT,
  });

  function takePhoto(): void {
    captureJob.run(async () => {
      setErrorMessage(null);
      const photo = await capturePhoto(
        context,
        status.hasFlash ? flashMode : 'off',
      );
      navigation.navigate('PhotoDetail', {
        photoId: photo.id,
        isNewCapture: true,
      });
    });
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Toolbar
        isVisible={isVisible}
        isSaving={captureJob.isRunning}
        flashMode={hasPermission && status.hasFlash ? flashMode : null}
        position={hasPermission ? position : null}
        onFlashModeChange={setFlashMode}
        onPositionChange={setPosition}
      />
      <View style={[styles.frame, frameSize]}>
        {hasPermission ? (
          <Viewfinder
            size={frameSize}
            position={position}
            status={status}
            isVisible={isVisible}
            isSaving={captureJob.isRunning}
            errorMessage={errorMessage}
            onStatusChange={setStatus}
          />
        ) : (
          <CameraPermissionMessage />
        )}
      </View>
      <CaptureControls
        isReady={hasPermission && status.state === 'ready'}
        isSaving={captureJob.isRunning}
        onShutterPress={takePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.surface,
  },
});
