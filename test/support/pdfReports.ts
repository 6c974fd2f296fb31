import { readStoredFile } from './disk';
import { readPdf } from './pdf';
import { generateTestReport } from './reports';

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
