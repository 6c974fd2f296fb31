import { readFileSync } from 'node:fs';
import path from 'node:path';
import { View } from 'react-native';
import { createAppContext } from 'src/operations/appContext';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { restampPhoto } from 'src/operations/photos/restampPhoto';
import { getPhoto, updatePhoto } from 'src/operations/photos/updatePhoto';
import { prepareApp } from 'src/operations/startApp';
import { startLocationTracking } from 'src/operations/startLocationTracking';
import { createFakeCameraPreview } from '../../dev/fakes/cameraPreview';
import { createFakeFonts } from '../../dev/fakes/fonts';
import { PROJECT_DIRECTORY } from '../../dev/node/projectFiles';
import { createSolidJpeg } from './images';
import { createTestServices } from './testContext';

const MINUTE_MS = 60_000;

/** Stands in for Chromium. The result has the page count and about the size of the real PDF. */
async function printFakePdf(html) {
  const pageCount = html.match(/Page \d+ of \d+/g).length;
  return new TextEncoder().encode('<</Type /Page\n'.repeat(pageCount) + html);
}

async function readFontFile(filePath) {
  return new Uint8Array(readFileSync(path.join(PROJECT_DIRECTORY, filePath)));
}

/**
 * Returns the context of an onboarded app, for `renderApp`. No service waits for real I/O, so Jest's
 * fake timers alone decide when a job finishes. Both views are spies.
 */
export async function createScreenContext(settings = {}, serviceChanges = {}) {
  const services = await createTestServices({
    printPdf: printFakePdf,
  });
  const frame = await createSolidJpeg({ width: 150, height: 200 });
  services.camera.readFrame = async () => frame;
  const context = createAppContext({
    ...services,
    fonts: createFakeFonts(services.graphics.skia, readFontFile),
    views: {
      CameraPreview: jest.fn(createFakeCameraPreview(services.camera)),
      PdfViewer: jest.fn(props => <View testID="pdf-viewer" {...props} />),
    },
    ...serviceChanges,
  });
  context.stores.settings.update({ onboarded: true, ...settings });
  await prepareApp(context);
  return context;
}

/** Captures a photo, stamps it with `changes` and moves the clock on by a minute. Call it before `renderApp`. */
export async function addPhoto(context, changes = {}) {
  const { clock } = context.services;
  const stopLocationTracking = startLocationTracking(context);
  const { id } = await capturePhoto(context);
  stopLocationTracking();
  updatePhoto(context, id, changes);
  await restampPhoto(context, id);
  clock.setNowMs(clock.getNowMs() + MINUTE_MS);
  return getPhoto(context, id);
}

/** Adds one photo for each note, taken at 14:03, 14:04 and so on. */
export async function addPhotos(context, notes) {
  const photos = [];
  for (const note of notes) {
    photos.push(await addPhoto(context, { note }));
  }
  return photos;
}

/** Replaces the photos in memory with `photoCount` records that share one photo's files. */
export async function setPhotoCopies(context, photoCount) {
  const photo = await addPhoto(context);
  const ids = Array.from({ length: photoCount }, (_, index) => `copy-${index}`);
  context.stores.photos.state.setState({
    records: new Map(ids.map(id => [id, { ...photo, id }])),
  });
}
