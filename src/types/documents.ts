import type { StyleProp, ViewStyle } from 'react-native';
import type { PaperSize } from './records';

/** Android's WebView discards a larger document and prints a blank page. */
export const MAX_PRINT_HTML_BYTES = 15_000_000;

export interface PrintedPdf {
  /** A temporary file that the caller moves or removes. iOS resolves even when it failed to write it. */
  path: string;
  pageCount: number;
}

export interface PdfWriter {
  /** Calls must not overlap, and `html` must not exceed MAX_PRINT_HTML_BYTES in UTF-8. */
  printHtml(html: string, paperSize: PaperSize): Promise<PrintedPdf>;
}

/** Any prop change reloads the document on a phone, so every prop must be stable. */
export interface PdfViewerProps {
  /** From `FileSystem.resolveDisplayUri`. */
  uri: string;
  onLoad: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export type SharedMimeType = 'image/jpeg' | 'application/pdf';

/** `unconfirmed`: the user cancelled, or the system does not report the outcome. */
export type SavePdfResult = 'savedToDownloads' | 'savedToFiles' | 'unconfirmed';

/** Every path must be in the cache directory. The recipient sees the file's name on disk. Calls must not overlap. */
export interface Share {
  /** Resolves when the share sheet closes, whether or not the user shared. */
  shareFiles(paths: string[], mimeType: SharedMimeType): Promise<void>;
  savePdf(path: string): Promise<SavePdfResult>;
}
