import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PDFResult } from 'react-native-html-to-pdf';
import type {
  Clock,
  FileSystem,
  Logger,
  PaperSize,
  PdfWriter,
  Size,
} from 'src/types';
import { createId } from './id';
import { PRINTED_PDF_PREFIX } from './temporaryFiles';
import { enforceTimeout } from './timeout';

// On iOS the call never settles when the page fails to load or its process is killed.
const PRINT_TIMEOUT_MS = 90_000;

function getPageSizePt(paperSize: PaperSize): Size {
  if (paperSize === 'letter') {
    return { width: 612, height: 792 };
  }
  // Android truncates fractions. iOS is reported to add a blank last page at 595 x 842.
  return Platform.OS === 'ios'
    ? { width: 595.2, height: 841.8 }
    : { width: 595, height: 842 };
}

export function createPdfWriter(
  fileSystem: FileSystem,
  clock: Clock,
  logger: Logger,
): PdfWriter {
  function removeLatePdf({ filePath }: PDFResult): void {
    fileSystem
      .removePath(filePath)
      .catch(error => logger.logError(`Failed to remove ${filePath}`, error));
  }

  return {
    async printHtml(html, paperSize) {
      // Without `directory`, the file stays in private temporary storage.
      const nativeCall = generatePDF({
        html,
        fileName: `${PRINTED_PDF_PREFIX}${createId()}`,
        ...getPageSizePt(paperSize),
        // iOS defaults to 10 pt of padding on beige paper.
        padding: 0,
        bgColor: '#FFFFFF',
      });
      const { filePath, numberOfPages } = await enforceTimeout(nativeCall, {
        clock,
        timeoutMs: PRINT_TIMEOUT_MS,
        description: 'generatePDF',
        onLateResult: removeLatePdf,
      });
      // Both platforms send numberOfPages as a string, despite its type.
      return { path: filePath, pageCount: Number(numberOfPages) };
    },
  };
}
