import type { Clock, Fonts, Services, SkiaApi } from 'src/types';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeDisk, type FakeDisk } from './disk';
import { createFakeFileSystem } from './fileSystem';
import { createFakeGeocoder, type FakeGeocoder } from './geocoder';
import { createFakeGraphics } from './graphics';
import { createFakeImagePicker, type FakeImagePicker } from './imagePicker';
import { createFakeImageResizer } from './imageResizer';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLocation, type FakeLocation } from './location';
import {
  createFakePdfWriter,
  type FakePdfWriter,
  type PrintPdf,
} from './pdfWriter';
import { createFakeShare, type FakeShare } from './share';
import {
  createFakeAppState,
  createFakeConnectivity,
  createFakeLogger,
  createFakePermissions,
  type FakeAppState,
  type FakeConnectivity,
  type FakeLogger,
  type FakePermissions,
} from './system';

export interface FakeServices extends Services {
  disk: FakeDisk;
  appState: FakeAppState;
  camera: FakeCamera;
  connectivity: FakeConnectivity;
  geocoder: FakeGeocoder;
  imagePicker: FakeImagePicker;
  location: FakeLocation;
  logger: FakeLogger;
  pdfWriter: FakePdfWriter;
  permissions: FakePermissions;
  share: FakeShare;
}

/** The parts that Node and the browser provide differently. */
export interface FakeServiceOptions {
  skia: SkiaApi;
  fonts: Fonts;
  printPdf: PrintPdf;
  clock: Clock;
  disk?: FakeDisk;
  documentDirectory?: string;
}

/** Returns a phone that is online, has every permission and has a fix. An entry point with a UI replaces `views`. */
export function createFakeServices({
  skia,
  fonts,
  printPdf,
  clock,
  disk = createFakeDisk(),
  documentDirectory,
}: FakeServiceOptions): FakeServices {
  const connectivity = createFakeConnectivity();
  const graphics = createFakeGraphics(disk, skia);
  return {
    disk,
    appState: createFakeAppState(),
    camera: createFakeCamera(disk),
    clock,
    connectivity,
    fileSystem: createFakeFileSystem(disk, documentDirectory),
    fonts,
    geocoder: createFakeGeocoder(clock, connectivity),
    graphics,
    imagePicker: createFakeImagePicker(disk),
    imageResizer: createFakeImageResizer(disk, graphics),
    keyValueStorage: createFakeKeyValueStorage(disk),
    location: createFakeLocation(clock),
    logger: createFakeLogger(),
    pdfWriter: createFakePdfWriter(disk, printPdf),
    permissions: createFakePermissions(),
    share: createFakeShare(disk),
    systemUi: { hideLaunchScreen: async () => {}, setTheme: () => {} },
    views: { CameraPreview: () => null, PdfViewer: () => null },
    appVersion: 'preview',
    regionCode: null,
    createId: () => crypto.randomUUID(),
  };
}
