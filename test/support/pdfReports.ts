import { resolvePath } from 'src/operations/files/paths';
import { readPdf } from './pdf';
import {
  createReportDefinition,
  generateTestReport,
  readStoredFile,
} from './testContext';

export function readReportPdf(context, report) {
  return readPdf(readStoredFile(context, report.pdfUri));
}

/** Generates a report of `photos` and returns the pages of its stored PDF. */
export async function printPages(context, photos, changes = {}) {
  return readReportPdf(
    context,
    await generateTestReport(context, photos, changes),
  );
}

/** Returns the rectangle of the first run of exactly `text`. */
export function getTextRect(page, text) {
  return page.textRuns.find(run => run.text === text).rect;
}

function getOverlapPt(first, second) {
  return Math.min(
    first.x + first.width - second.x,
    second.x + second.width - first.x,
    first.y + first.height - second.y,
    second.y + second.height - first.y,
  );
}

/** Returns the pairs of text runs and images that overlap by more than kerning explains. */
export function findOverlaps(page) {
  const items = [...page.textRuns, ...page.images];
  return items.flatMap((first, index) =>
    items
      .slice(index + 1)
      .filter(second => getOverlapPt(first.rect, second.rect) > 1)
      .map(second => [first, second]),
  );
}

export const SEEDED_PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.4'));

/** Stores a ready report without printing it. Its file holds SEEDED_PDF_BYTES. */
export function seedReport(context, photos, changes = {}) {
  const pdfUri = `reports/${context.services.createId()}.pdf`;
  const report = {
    ...createReportDefinition(photos),
    pdfUri,
    pageCount: photos.length,
    sizeBytes: SEEDED_PDF_BYTES.length,
    state: 'ready',
    createdAt: '2027-01-08T19:03:22.000Z',
    generatedAt: '2027-01-08T19:03:22.000Z',
    ...changes,
  };
  context.services.disk.files.set(
    resolvePath(context, pdfUri),
    SEEDED_PDF_BYTES,
  );
  context.stores.reports.save(report.id, report);
  return report;
}
