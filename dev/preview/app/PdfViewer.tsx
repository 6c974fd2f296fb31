import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { PdfViewerProps } from 'src/types';
import { PdfPage } from './PdfPage';

GlobalWorkerOptions.workerSrc = workerUrl;

function loadPages(pdf: PDFDocumentProxy): Promise<PDFPageProxy[]> {
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
}

/** As on a phone, a changed callback reloads the document. */
export function PdfViewer({
  uri,
  onLoad,
  onError,
  style,
}: PdfViewerProps): ReactElement {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);

  useEffect(() => {
    const loadingTask = getDocument({ url: uri });
    let isCurrent = true;
    const loading = loadingTask.promise.then(loadPages).then(
      loadedPages => {
        if (isCurrent) {
          setPages(loadedPages);
          onLoad();
        }
      },
      () => {
        if (isCurrent) {
          onError();
        }
      },
    );
    return () => {
      setPages([]);
      isCurrent = false;
      // pdf.js throws in its worker when a task is destroyed while it loads.
      loading.then(() => loadingTask.destroy());
    };
  }, [uri, onLoad, onError]);

  return (
    <ScrollView
      testID="pdf-viewer"
      style={[styles.viewer, style]}
      contentContainerStyle={styles.pages}
    >
      {pages.map(page => (
        <PdfPage key={page.pageNumber} page={page} onError={onError} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, alignSelf: 'stretch' },
  pages: { gap: 12, paddingBottom: 12 },
});
