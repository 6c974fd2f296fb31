import { useEffect, type ComponentType, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CameraPreviewProps } from 'src/types';
import type { FakeCamera } from './camera';

export function createFakeCameraPreview(
  camera: FakeCamera,
): ComponentType<CameraPreviewProps> {
  return function FakeCameraPreview({
    position,
    isActive,
    onStatusChange,
    onRotationChange,
    style,
  }: CameraPreviewProps): ReactElement {
    const { state, hasFlash, previewUri, rotationDegrees } = useStore(
      camera.device,
    );

    useEffect(() => {
      const isStopped = state === 'ready' && !isActive;
      onStatusChange({
        state: isStopped ? 'starting' : state,
        hasFlash: hasFlash && position === 'back',
      });
    }, [state, hasFlash, position, isActive, onStatusChange]);

    useEffect(
      () => onRotationChange(rotationDegrees),
      [rotationDegrees, onRotationChange],
    );

    const frameStyle =
      rotationDegrees % 180 === 0
        ? styles.portraitFrame
        : styles.landscapeFrame;
    return (
      <View
        testID={isActive ? `${position}-camera-running` : 'camera-stopped'}
        style={[styles.container, style]}
      >
        {previewUri !== null && state === 'ready' && (
          <Image
            source={{ uri: previewUri }}
            style={[
              frameStyle,
              { transform: [{ rotate: `${rotationDegrees}deg` }] },
            ]}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  portraitFrame: { width: '100%', height: '100%' },
  landscapeFrame: { width: '133.34%', height: '75%' },
});
