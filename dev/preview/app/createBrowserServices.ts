import { createSystemClock } from 'src/adapters/clock';
import type { SkiaApi } from 'src/types';
import { createFakeCameraPreview } from '../../fakes/cameraPreview';
import {
  createFakeServices,
  type FakeServices,
} from '../../fakes/createFakeServices';
import type { FakeDisk } from '../../fakes/disk';
import { createFakeFonts } from '../../fakes/fonts';
import { chooseImageFile } from '../chooseImageFile';
import { downloadFile, resolveDisplayUri } from './blobUrls';
import { PdfViewer } from './PdfViewer';
import { printPdf, readProjectFile } from './serverRequests';

export function createBrowserServices(
  disk: FakeDisk,
  skia: SkiaApi,
): FakeServices {
  const fakes = createFakeServices({
    disk,
    skia,
    printPdf,
    fonts: createFakeFonts(skia, readProjectFile),
    clock: createSystemClock(),
  });
  fakes.views = {
    CameraPreview: createFakeCameraPreview(fakes.camera),
    PdfViewer,
  };
  fakes.fileSystem.resolveDisplayUri = path => resolveDisplayUri(disk, path);
  fakes.imagePicker.chooseFile = chooseImageFile;
  fakes.share.onShare = files => files.forEach(downloadFile);
  fakes.share.onSave = downloadFile;
  fakes.logger.logError = (message, error) => {
    fakes.logger.entries.push({ message, error });
    console.warn(message, error);
  };
  return fakes;
}
