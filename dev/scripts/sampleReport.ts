// Runs the core job with no UI, through the app's own operations.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createSystemClock } from 'src/adapters/clock';
import { getErrorMessage } from 'src/domain/errorMessages';
import { inspectImage } from 'src/imaging/imageHeader';
import { createAppContext, type AppContext } from 'src/operations/appContext';
import { resolvePath } from 'src/operations/files/paths';
import { importLogo } from 'src/operations/logo/importLogo';
import { saveLogo } from 'src/operations/logo/storedLogo';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { saveNote } from 'src/operations/photos/saveNote';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import { generateReport } from 'src/operations/reports/generateReport';
import { prepareApp, startBackgroundWork } from 'src/operations/startApp';
import { LogoRefusedError, type RelativePath, type Report } from 'src/types';
import type { FakeServices } from '../fakes/createFakeServices';
import { readDiskFile } from '../fakes/disk';
import { SAMPLE_POSITION } from '../fakes/location';
import { createChromiumPrinter } from '../node/chromiumPrinter';
import { createNodeServices } from '../node/createNodeServices';
import { loadSkia } from '../node/loadSkia';
import { readProjectFile } from '../node/projectFiles';
import { SAMPLE_PROFILE } from '../samples/scenes';
import {
  parseSampleReportOptions,
  type SampleReportOptions,
} from './sampleReportOptions';

/** A camera always delivers a whole image, so the app does not check one. A file needs the check. */
async function readPhotoFile(photoPath: string): Promise<Uint8Array> {
  const bytes = await readProjectFile(photoPath);
  if (
    inspectImage(Buffer.from(bytes).toString('latin1')).status !== 'complete'
  ) {
    throw new Error(`${photoPath} is not a whole JPEG or PNG image.`);
  }
  return bytes;
}

async function buildReport(
  context: AppContext,
  services: FakeServices,
  options: SampleReportOptions,
): Promise<Report> {
  const { logoPath, title, perPage } = options;
  services.imagePicker.chooseFile = async () =>
    logoPath === null ? null : readProjectFile(logoPath);
  const logo = await importLogo(context);
  if (logo) {
    await saveLogo(context, logo.source, 'auto');
  }

  const photoIds: string[] = [];
  for (const photo of options.photos) {
    services.camera.readFrame = () => readPhotoFile(photo.path);
    const { id } = await capturePhoto(context);
    saveNote(context, id, photo.note);
    photoIds.push(id);
  }
  const { report } = await generateReport(context, {
    id: services.createId(),
    title,
    site: null,
    photoIds,
    perPage,
    includeCoords: true,
  });
  return report;
}

async function writeOutputFiles(
  context: AppContext,
  services: FakeServices,
  report: Report,
  outputDirectory: string,
): Promise<void> {
  async function exportFile(
    storedPath: RelativePath | null,
    fileName: string,
  ): Promise<void> {
    if (storedPath !== null) {
      await writeFile(
        path.join(outputDirectory, fileName),
        readDiskFile(services.disk, resolvePath(context, storedPath)),
      );
    }
  }

  await mkdir(outputDirectory, { recursive: true });
  for (const [index, photoId] of report.photoIds.entries()) {
    await exportFile(
      getPhoto(context, photoId).stampedUri,
      `photo-${String(index + 1).padStart(3, '0')}.jpg`,
    );
  }
  await exportFile(context.stores.settings.get().logoUri, 'logo.png');
  await exportFile(report.pdfUri, 'report.pdf');
  await writeFile(
    path.join(outputDirectory, 'report.html'),
    services.pdfWriter.lastHtml,
  );
}

async function main(): Promise<void> {
  const options = parseSampleReportOptions(process.argv.slice(2));
  const printer = createChromiumPrinter();
  const services = createNodeServices({
    skia: await loadSkia(),
    printPdf: printer.printPdf,
    clock: createSystemClock(),
  });
  services.location.position = { ...SAMPLE_POSITION, ...options.position };
  services.geocoder.getAddress = () => options.address;

  const context = createAppContext(services);
  context.stores.settings.update({
    inspectorName: SAMPLE_PROFILE.inspectorName,
    companyName: options.companyName,
    coordFormat: options.isDms ? 'dms' : 'decimal',
    showAddress: options.address !== '',
  });
  await prepareApp(context);
  const stopBackgroundWork = startBackgroundWork(context);
  try {
    const report = await buildReport(context, services, options);
    await writeOutputFiles(context, services, report, options.outputDirectory);
    console.log(
      `${path.join(options.outputDirectory, 'report.pdf')}: pageCount=${
        report.pageCount
      }, sizeBytes=${report.sizeBytes}`,
    );
  } finally {
    stopBackgroundWork();
    await printer.close();
  }
}

main().catch((error: Error) => {
  console.error(
    error instanceof LogoRefusedError
      ? getErrorMessage('importLogo', error)
      : error.message,
  );
  process.exitCode = 1;
});
