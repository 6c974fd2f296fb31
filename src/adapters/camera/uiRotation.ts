import { Platform } from 'react-native';
import type { UiRotation } from 'src/types';

/**
 * Converts the value of VisionCamera's `onUIRotationChanged`: -90, 0, 90 or 180.
 *
 * Its sign differs by platform. A phone turned clockwise has the orientation `right` on iOS
 * (CMAccelerometerData+deviceOrientation.swift) but `left` on Android (CameraOrientation+degrees.kt),
 * and one formula serves both. The value is therefore clockwise on iOS and anticlockwise on Android.
 */
export function convertUiRotation(libraryDegrees: number): UiRotation {
  const clockwiseDegrees =
    Platform.OS === 'android' ? -libraryDegrees : libraryDegrees;
  return ((clockwiseDegrees + 360) % 360) as UiRotation;
}
