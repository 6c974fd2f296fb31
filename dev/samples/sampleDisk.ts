import dayjs from 'dayjs';
import { createSystemClock } from 'src/adapters/clock';
import { createAppContext } from 'src/operations/appContext';
import { importLogo } from 'src/operations/logo/importLogo';
import { saveLogo } from 'src/operations/logo/storedLogo';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { saveNote } from 'src/operations/photos/saveNote';
import { generateReport } from 'src/operations/reports/generateReport';
import { prepareApp } from 'src/operations/startApp';
import { startLocationTracking } from 'src/operations/startLocationTracking';
import { createFakeClock } from '../fakes/clock';
import {
  createFakeServices,
  type FakeServiceOptions,
} from '../fakes/createFakeServices';
import type { FakeDisk } from '../fakes/disk';
import { createFakeFonts } from '../fakes/fonts';
import { SAMPLE_POSITION } from '../fakes/location';
import { SAMPLE_LOGO_PATH, SAMPLE_PROFILE } from './scenes';
import { SITE_VISITS, type SiteVisit } from './siteVisits';

const PHOTO_INTERVAL_MS = 437_000;
/** Long enough for a new fix, and for the interval between geocoder requests. */
const FIX_DELAY_MS = 1000;

interface SampleDiskOptions
  extends Pick<FakeServiceOptions, 'skia' | 'printPdf'> {
  readProjectFile: (path: string) => Promise<Uint8Array>;
}

/** A visit ends at the current time of day. Just after midnight, its intervals shrink so that it stays in one day. */
function getCaptureTimeMs(
  { ageDays, scenes }: SiteVisit,
  photoIndex: number,
): number {
  const endTime = dayjs().subtract(ageDays, 'day');
  const intervalMs = Math.min(
    PHOTO_INTERVAL_MS,
    Math.floor(endTime.diff(endTime.startOf('day')) / scenes.length),
  );
  return endTime.valueOf() - (scenes.length - photoIndex) * intervalMs;
}

/** Runs the app's operations on a new disk, which ends with a profile, a logo, and the photos and reports of SITE_VISITS. */
export async function createSampleDisk({
  skia,
  printPdf,
  readProjectFile,
}: SampleDiskOptions): Promise<FakeDisk> {
  const clock = createFakeClock(0, 0);
  clock.getUtcOffsetMin = createSystemClock().getUtcOffsetMin;
  const fonts = createFakeFonts(skia, readProjectFile);
  const services = createFakeServices({ skia, printPdf, fonts, clock });
  const context = createAppContext(services);
  await prepareApp(context);
  const stopLocationTracking = startLocationTracking(context);

  context.stores.settings.update({ ...SAMPLE_PROFILE, onboarded: true });
  services.imagePicker.chooseFile = () => readProjectFile(SAMPLE_LOGO_PATH);
  const logo = await importLogo(context);
  await saveLogo(context, logo!.source, 'auto');

  for (const visit of SITE_VISITS) {
    services.location.position = { ...SAMPLE_POSITION, ...visit.coordinates };
    services.geocoder.getAddress = () => visit.address;
    const photoIds: string[] = [];
    for (const [index, scene] of visit.scenes.entries()) {
      clock.setNowMs(getCaptureTimeMs(visit, index) - FIX_DELAY_MS);
      await clock.advanceTime(FIX_DELAY_MS);
      services.camera.readFrame = () => readProjectFile(scene.path);
      const { id } = await capturePhoto(context);
      saveNote(context, id, scene.note);
      photoIds.push(id);
    }
    await generateReport(context, {
      ...visit.report,
      id: services.createId(),
      photoIds,
      includeCoords: true,
    });
  }

  stopLocationTracking();
  return services.disk;
}
