import { createAppContext } from 'src/operations/appContext';
import { prepareApp, startBackgroundWork } from 'src/operations/startApp';
import { createFakeClock } from '../../dev/fakes/clock';
import { createChromiumPrinter } from '../../dev/node/chromiumPrinter';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { loadSkia } from '../../dev/node/loadSkia';
import { createSolidJpeg } from './images';

/** 2027-01-08 14:03:22 -05:00 */
export const START_TIME_MS = Date.parse('2027-01-08T19:03:22.000Z');
const UTC_OFFSET_MIN = -300;

const printer = createChromiumPrinter();
let skiaPromise;

afterAll(() => printer.close());

/** Returns fake services with a manual clock, a white 600 × 800 camera frame and spies on `share`. */
export async function createTestServices(options = {}) {
  skiaPromise ??= loadSkia();
  const services = createNodeServices({
    skia: await skiaPromise,
    printPdf: printer.printPdf,
    clock: createFakeClock(START_TIME_MS, UTC_OFFSET_MIN),
    ...options,
  });
  const frame = await createSolidJpeg();
  services.camera.readFrame = async () => frame;
  services.share.onShare = jest.fn();
  services.share.onSave = jest.fn();
  return services;
}

/** Does what App does at launch. */
export async function launchApp(services) {
  const context = createAppContext(services);
  await prepareApp(context);
  startBackgroundWork(context);
  return context;
}

export async function createTestContext(settings = {}) {
  const context = await launchApp(await createTestServices());
  context.stores.settings.update(settings);
  return context;
}

/** Returns the files of the most recent share sheet. */
export function getSharedFiles(context) {
  return context.services.share.onShare.mock.lastCall[0];
}
