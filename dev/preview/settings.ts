import type { CameraStatus, PermissionStatuses } from 'src/types';

/** What the fakes do. The panel and the browser tests set it. */
export interface PreviewSettings {
  /** A scene's name, `allScenes` to advance after each photo, or the bytes of an image file. */
  cameraImage: string | Uint8Array;
  cameraState: CameraStatus['state'];
  flash: 'available' | 'none';
  cameraPermission: PermissionStatuses['camera'];
  cameraPromptResult: 'granted' | 'denied';
  locationPermission: PermissionStatuses['location'];
  locationPromptResult: 'granted' | 'approximate' | 'denied';
  fix: 'good' | 'weak' | 'mocked' | 'noAltitude' | 'noSignal' | 'switchedOff';
  network: 'online' | 'offline';
  geocoder: 'answers' | 'slow' | 'refuses' | 'unreachable' | 'notSetUp';
  freeStorage: 'ample' | 'low' | 'none';
}

export const DEFAULT_SETTINGS: PreviewSettings = {
  cameraImage: 'allScenes',
  cameraState: 'ready',
  flash: 'available',
  cameraPermission: 'undetermined',
  cameraPromptResult: 'granted',
  locationPermission: 'undetermined',
  locationPromptResult: 'granted',
  fix: 'good',
  network: 'online',
  geocoder: 'answers',
  freeStorage: 'ample',
};

export const GRANTED_PERMISSIONS: Partial<PreviewSettings> = {
  cameraPermission: 'granted',
  locationPermission: 'granted',
};
