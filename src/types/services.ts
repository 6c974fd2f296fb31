import type { ComponentType } from 'react';
import type { Camera, CameraPreviewProps } from './camera';
import type { PdfViewerProps, PdfWriter, Share } from './documents';
import type { Fonts, Graphics, ImagePicker, ImageResizer } from './images';
import type { Geocoder, LocationProvider } from './location';
import type { FileSystem, KeyValueStorage } from './storage';
import type {
  AppStateSource,
  Clock,
  Connectivity,
  Logger,
  Permissions,
  SystemUi,
} from './system';

export interface NativeViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}

/** Everything that the app needs from the device. An entry point builds it once. */
export interface Services {
  appState: AppStateSource;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  fileSystem: FileSystem;
  fonts: Fonts;
  /** Null when the build has no GEOCODER_URL. */
  geocoder: Geocoder | null;
  graphics: Graphics;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  location: LocationProvider;
  logger: Logger;
  pdfWriter: PdfWriter;
  permissions: Permissions;
  share: Share;
  systemUi: SystemUi;
  views: NativeViews;
  appVersion: string;
  /** ISO 3166-1 alpha-2 code of the device's region, or null when it is unknown. */
  regionCode: string | null;
  /** Returns a UUID. */
  createId(): string;
}
