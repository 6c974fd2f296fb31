import type { StyleProp, ViewStyle } from 'react-native';

export type CameraPosition = 'back' | 'front';
export type FlashMode = 'auto' | 'on' | 'off';

/** Clockwise degrees by which a view must turn to look upright while the UI stays portrait. */
export type UiRotation = 0 | 90 | 180 | 270;

export interface CameraStatus {
  /** `unavailable`: no camera at this position. `interrupted`: the system or another app holds it. */
  state: 'starting' | 'ready' | 'interrupted' | 'unavailable' | 'error';
  hasFlash: boolean;
}

/** The preview shows the whole 3:4 frame and handles pinch to zoom and tap to focus. Remount it to retry after an error. */
export interface CameraPreviewProps {
  position: CameraPosition;
  isActive: boolean;
  onStatusChange: (status: CameraStatus) => void;
  onRotationChange: (rotationDegrees: UiRotation) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /**
   * Resolves with the absolute path of a temporary JPEG that the caller moves or removes.
   * Rejects unless a mounted preview is `ready`.
   */
  takePhoto(flashMode: FlashMode): Promise<string>;
}
