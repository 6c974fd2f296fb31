import { readFileSync } from 'node:fs';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { createMissingThumbnails } from 'src/operations/photos/createThumbnail';
import { createFakeDisk } from '../../dev/fakes/disk';
import { PROJECT_DIRECTORY } from '../../dev/node/projectFiles';
import { createSolidJpeg } from './images';
import { createLogoPng } from './logoImages';
import { setLogo } from './logos';
import { generateTestReport } from './reports';
import { createTestServices, launchApp } from './testContext';

const FRAME_SIZE = { width: 120, height: 160 };
const FONT_BYTES = new Uint8Array(
  readFileSync(`${PROJECT_DIRECTORY}/assets/fonts/Poppins-Regular.ttf`),
);

const pdfsByHtml = new Map();

/** These tests launch the app hundreds of times, so they load one font and print each document once. */
async function createLightweightServices(options) {
  const services = await createTestServices(options);
  const { camera, fonts, graphics, pdfWriter } = services;
  const { printPdf } = pdfWriter;
  camera.readFrame = () => createSolidJpeg(FRAME_SIZE);
  fonts.loadStampFonts = async () => [
    { family: 'Poppins', data: graphics.skia.Data.fromBytes(FONT_BYTES) },
  ];
  pdfWriter.printPdf = (html, paperSize) => {
    if (!pdfsByHtml.has(html)) {
      pdfsByHtml.set(html, printPdf(html, paperSize));
    }
    return pdfsByHtml.get(html);
  };
  return services;
}

/** Launches offline, so that pending addresses stay pending, and waits for the background work. */
export async function launchAppFromDisk(disk, options = {}) {
  const services = await createLightweightServices({ disk, ...options });
  services.connectivity.setConnected(false);
  const context = await launchApp(services);
  await createMissingThumbnails(context);
  return context;
}

/** Launches on a copy of the disk as it is now, so jobs that still run in `context` cannot reach it. */
export function restartApp(context) {
  return launchAppFromDisk(createFakeDisk(context.services.disk));
}

/**
 * Returns a disk with two photos whose address is pending and a ready report of both.
 * Only the first photo refers to the first logo; the second photo has the current one.
 */
export async function createSeed() {
  const context = await launchAppFromDisk(createFakeDisk());
  await setLogo(context, await createLogoPng('#EA580C'), 'none');
  const firstPhoto = await capturePhoto(context);
  await setLogo(context, await createLogoPng('#1D4ED8'), 'none');
  const secondPhoto = await capturePhoto(context);
  const photos = [firstPhoto, secondPhoto];
  const report = await generateTestReport(context, photos);
  const settings = context.stores.settings.get();
  return { disk: context.services.disk, photos, report, settings };
}
