import { resolvePath } from 'src/operations/files/paths';
import { generateReport } from 'src/operations/reports/generateReport';

export const SEEDED_PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.4'));

export function createReportDefinition(photos, changes = {}) {
  return {
    id: 'report-1',
    title: 'Site A',
    site: null,
    photoIds: photos.map(photo => photo.id),
    perPage: 1,
    includeCoords: true,
    ...changes,
  };
}

export async function generateTestReport(context, photos, changes = {}) {
  const { report } = await generateReport(
    context,
    createReportDefinition(photos, changes),
  );
  return report;
}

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

export function cancelGeneration(context, reportId) {
  context.stores.reportJobs.getState()[reportId].cancel();
}

/** A cancelled generation rejects at once, but its print continues in the queue. */
export function waitForReportQueue(context) {
  return context.reportQueue.enqueue(async () => {});
}
