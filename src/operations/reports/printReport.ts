import { getImageBudgetBytes } from 'src/domain/report/imageBudget';
import {
  buildReportHtml,
  type ReportContent,
} from 'src/domain/report/reportHtml';
import {
  getPageCount,
  isPrintedPhotoCurrent,
  type ReportDefinition,
} from 'src/domain/report/reportRules';
import {
  ReportPhotoMissingError,
  type JobOptions,
  type PrintedPdf,
  type Report,
} from 'src/types';
import { formatDate } from 'src/utils/format';
import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';
import { allocateFilePath, resolvePath } from '../files/paths';
import { removeTemporaryPath } from '../files/temporaryPath';
import { throwIfAborted } from '../jobs/cancellation';
import { getIsoTimestamp, getLocalTime } from '../time';
import { loadReportTheme } from './loadReportTheme';
import { prepareReportImages } from './prepareReportImages';
import { getReport, updateReport } from './updateReport';

/** A PDF below this fraction of its JPEGs' size was printed before its images loaded. */
const MIN_PDF_TO_IMAGE_BYTES = 0.25;

/** A photo with an unreadable record was not deleted, so a PDF without it must not replace one that has it. */
function assertPhotosReadable(
  { stores }: AppContext,
  photoIds: string[],
): void {
  const index = photoIds.findIndex(id => stores.photos.unreadableIds.has(id));
  if (index !== -1) {
    throw new ReportPhotoMissingError(index + 1);
  }
}

async function prepareContent(
  context: AppContext,
  definition: ReportDefinition,
  options: JobOptions,
): Promise<ReportContent> {
  const theme = await loadReportTheme(context);
  const photos = context.stores.photos.getMany(definition.photoIds);
  const budgetBytes = getImageBudgetBytes(
    [theme.logo?.pngBase64 ?? '', ...theme.fonts.map(font => font.base64)],
    photos.flatMap(photo => [photo.note, photo.address]).join(''),
  );
  const images = await prepareReportImages(
    context,
    definition.photoIds,
    budgetBytes,
    options,
  );
  if (images.length === 0) {
    throw new Error(
      `Every photo of the report was deleted: reportId=${definition.id}`,
    );
  }
  return {
    definition,
    companyName: context.stores.settings.get().companyName,
    generationDate: formatDate(getLocalTime(context.services.clock)),
    images,
    theme,
  };
}

function assertPdfComplete(
  { definition, images }: ReportContent,
  pageCount: number,
  sizeBytes: number,
): void {
  const expectedPageCount = getPageCount(images.length, definition.perPage);
  // iOS can add one blank last page, which is better than no report.
  if (pageCount < expectedPageCount || pageCount > expectedPageCount + 1) {
    throw new Error(
      `The PDF has the wrong length: pageCount=${pageCount}, expectedPageCount=${expectedPageCount}`,
    );
  }
  // A PDF stores identical images once, so each size counts once.
  const imageBytes = Array.from(
    new Set(images.map(image => image.sizeBytes)),
  ).reduce((sum, bytes) => sum + bytes);
  if (sizeBytes < imageBytes * MIN_PDF_TO_IMAGE_BYTES) {
    throw new Error(
      `The PDF lacks its images: sizeBytes=${sizeBytes}, imageBytes=${imageBytes}`,
    );
  }
}

async function storePdf(
  context: AppContext,
  reportId: string,
  content: ReportContent,
  pdf: PrintedPdf,
  signal?: AbortSignal,
): Promise<Report> {
  const { fileSystem, clock } = context.services;
  const { photos } = context.stores;
  const sizeBytes = await fileSystem.getSizeBytes(pdf.path);
  assertPdfComplete(content, pdf.pageCount, sizeBytes);

  const pdfUri = await allocateFilePath(context, 'reports');
  return runFileTransaction(
    context,
    [pdfUri, getReport(context, reportId).pdfUri],
    async () => {
      await fileSystem.moveFile(pdf.path, resolvePath(context, pdfUri));
      throwIfAborted(signal);
      const { title, site, perPage, includeCoords } = content.definition;
      const printedPhotos = content.images.map(image => image.photo);
      const isCurrent = printedPhotos.every(photo =>
        isPrintedPhotoCurrent(photo, photos.get(photo.id)),
      );
      return updateReport(context, reportId, {
        title,
        site,
        perPage,
        includeCoords,
        photoIds: printedPhotos
          .map(photo => photo.id)
          .filter(photoId => photos.get(photoId) !== undefined),
        pdfUri,
        pageCount: pdf.pageCount,
        sizeBytes,
        state: isCurrent ? 'ready' : 'draft',
        generatedAt: getIsoTimestamp(clock),
      });
    },
  );
}

/** Prints `definition`, and only then replaces the stored report's definition and PDF. */
export async function printReport(
  context: AppContext,
  definition: ReportDefinition,
  options: JobOptions,
): Promise<Report> {
  assertPhotosReadable(context, definition.photoIds);
  const content = await prepareContent(context, definition, options);
  throwIfAborted(options.signal);
  options.onProgress?.({
    phase: 'printing',
    completedCount: content.images.length,
    totalCount: content.images.length,
  });

  const pdf = await context.services.pdfWriter.printHtml(
    buildReportHtml(content),
    content.theme.paperSize,
  );
  try {
    return await storePdf(context, definition.id, content, pdf, options.signal);
  } finally {
    await removeTemporaryPath(context, pdf.path);
  }
}
