import type { Tone } from 'src/theme';
import type { Report } from 'src/types';

export interface ReportWarning {
  tone: Tone;
  label: string;
  description: string;
}

/** Returns why the PDF of a report with no running job is absent or outdated, or null when it is current. */
export function getReportWarning({
  state,
  photoIds,
  pdfUri,
}: Report): ReportWarning | null {
  const hasPdf = pdfUri !== null;
  if (state === 'ready') {
    return null;
  }
  if (photoIds.length === 0) {
    return {
      tone: 'warning',
      label: 'No photos left',
      description: `All of its photos were deleted.${
        hasPdf ? ' This PDF still shows them.' : ''
      }`,
    };
  }
  const pdfStatus = hasPdf ? ' This PDF still has the earlier content.' : '';
  if (state === 'draft') {
    return {
      tone: 'warning',
      label: 'Needs regenerating',
      description: `A note, address or photo has changed.${pdfStatus}`,
    };
  }
  return {
    tone: 'error',
    label: 'Generating failed',
    description: `The report couldn’t be generated.${pdfStatus}`,
  };
}
