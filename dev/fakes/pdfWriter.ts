import {
  MAX_PRINT_HTML_BYTES,
  type PaperSize,
  type PdfWriter,
} from 'src/types';
import type { FakeDisk } from './disk';
import { createExclusiveRunner } from './exclusiveRunner';
import { writeTemporaryFile } from './fileSystem';

/** Prints with Chromium, which is also the engine behind Android's PDF writer. */
export type PrintPdf = (
  html: string,
  paperSize: PaperSize,
) => Promise<Uint8Array>;

export interface FakePdfWriter extends PdfWriter {
  printPdf: PrintPdf;
  lastHtml: string;
}

/** Chromium writes each page's dictionary uncompressed. */
function countPages(pdfBytes: Uint8Array): number {
  return (
    new TextDecoder('latin1').decode(pdfBytes).match(/<<\/Type \/Page\n/g)
      ?.length ?? 0
  );
}

export function createFakePdfWriter(
  disk: FakeDisk,
  printPdf: PrintPdf,
): FakePdfWriter {
  const runExclusively = createExclusiveRunner('PdfWriter');
  const writer: FakePdfWriter = {
    printPdf,
    lastHtml: '',
    printHtml: (html, paperSize) =>
      runExclusively(async () => {
        const sizeBytes = new TextEncoder().encode(html).length;
        if (sizeBytes > MAX_PRINT_HTML_BYTES) {
          throw new Error(
            `html must have at most ${MAX_PRINT_HTML_BYTES} bytes, received ${sizeBytes}`,
          );
        }
        writer.lastHtml = html;
        const pdfBytes = await writer.printPdf(html, paperSize);
        return {
          path: writeTemporaryFile(disk, pdfBytes),
          pageCount: countPages(pdfBytes),
        };
      }),
  };
  return writer;
}
