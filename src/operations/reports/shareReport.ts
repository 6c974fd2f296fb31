import { buildReportFileName } from 'src/domain/fileNames';
import { MissingFileError, type SavePdfResult } from 'src/types';
import type { AppContext } from '../appContext';
import { resolveExistingPath } from '../files/paths';
import { createShareDirectory } from '../files/shareDirectory';
import { getReportTime } from './getReportTime';
import { getReport } from './updateReport';

async function copyPdfForSharing(
  context: AppContext,
  reportId: string,
): Promise<string> {
  const report = getReport(context, reportId);
  const pdfPath = await resolveExistingPath(context, report.pdfUri);
  if (pdfPath === null) {
    throw new MissingFileError(
      `The report has no PDF: reportId=${reportId}, pdfUri=${report.pdfUri}`,
    );
  }
  const fileName = buildReportFileName(
    report.title,
    getReportTime(context, report),
  );
  const copyPath = `${await createShareDirectory(context)}/${fileName}`;
  await context.services.fileSystem.copyFile(pdfPath, copyPath);
  return copyPath;
}

export function shareReport(
  context: AppContext,
  reportId: string,
): Promise<void> {
  return context.singleFlight.run('shareReport', async () =>
    context.services.share.shareFiles(
      [await copyPdfForSharing(context, reportId)],
      'application/pdf',
    ),
  );
}

export function saveReportPdf(
  context: AppContext,
  reportId: string,
): Promise<SavePdfResult> {
  return context.singleFlight.run('saveReportPdf', async () =>
    context.services.share.savePdf(await copyPdfForSharing(context, reportId)),
  );
}
