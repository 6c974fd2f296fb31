import type { Services } from 'src/types';
import { version as appVersion } from '../../package.json';
import { createAppState } from './appState';
import { createCamera } from './camera';
import { createSystemClock } from './clock';
import { createConnectivity } from './connectivity';
import { createFileSystem } from './fileSystem';
import { createFonts } from './fonts';
import { createGeocoder } from './geocoder';
import { createGraphics } from './graphics';
import { createId } from './id';
import { createImagePicker } from './imagePicker';
import { createImageResizer } from './imageResizer';
import { createKeyValueStorage } from './keyValueStorage';
import { createLocationProvider } from './location';
import { createLogger } from './logger';
import { PdfViewer } from './PdfViewer';
import { createPdfWriter } from './pdfWriter';
import { createPermissions } from './permissions';
import { getRegionCode } from './region';
import { createShare } from './share';
import { createSystemUi } from './systemUi';

/** Call it once: it opens the key-value storage and configures native libraries. */
export function createNativeServices(): Services {
  const clock = createSystemClock();
  const fileSystem = createFileSystem();
  const logger = createLogger();
  const { camera, CameraPreview } = createCamera(logger);

  return {
    appState: createAppState(),
    camera,
    clock,
    connectivity: createConnectivity(),
    fileSystem,
    fonts: createFonts(),
    geocoder: createGeocoder(logger),
    graphics: createGraphics(fileSystem, clock),
    imagePicker: createImagePicker(),
    imageResizer: createImageResizer(),
    keyValueStorage: createKeyValueStorage(fileSystem, logger),
    location: createLocationProvider(clock),
    logger,
    pdfWriter: createPdfWriter(fileSystem, clock, logger),
    permissions: createPermissions(),
    share: createShare(),
    systemUi: createSystemUi(),
    views: { CameraPreview, PdfViewer },
    appVersion,
    regionCode: getRegionCode(),
    createId,
  };
}
