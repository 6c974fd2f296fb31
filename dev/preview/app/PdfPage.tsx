import { RenderingCancelledException, type PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactElement } from 'react';

const MIN_PIXEL_RATIO = 2;
const PAGE_STYLE = {
  display: 'flex',
  background: '#FFFFFF',
};
const CANVAS_STYLE = { width: '100%' };

interface PdfPageProps {
  page: PDFPageProxy;
  onError: () => void;
}

function PageCanvas({ page, onError }: PdfPageProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isRendered, setIsRendered] = useState(false);

  useEffect(() => {
    const canvas = canvasRef.current!;
    const widthPx =
      canvas.clientWidth * Math.max(MIN_PIXEL_RATIO, window.devicePixelRatio);
    const viewport = page.getViewport({
      scale: widthPx / page.getViewport({ scale: 1 }).width,
    });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const renderTask = page.render({ canvas, viewport });
    renderTask.promise.then(
      () => setIsRendered(true),
      error => {
        if (!(error instanceof RenderingCancelledException)) {
          onError();
        }
      },
    );
    return () => {
      renderTask.cancel();
      page.cleanup();
    };
  }, [page, onError]);

  return (
    <canvas
      ref={canvasRef}
      style={CANVAS_STYLE}
      data-testid={isRendered ? `pdf-page-${page.pageNumber}` : undefined}
    />
  );
}

/** Has a canvas only while it is on screen, because 100 canvases take hundreds of megabytes. */
export function PdfPage({ page, onError }: PdfPageProps): ReactElement {
  const pageRef = useRef<HTMLDivElement>(null);
  const [isVisible, setIsVisible] = useState(false);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const observer = new IntersectionObserver(entries =>
      entries.forEach(entry => setIsVisible(entry.isIntersecting)),
    );
    observer.observe(pageRef.current!);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={pageRef}
      role="img"
      aria-label={`Page ${page.pageNumber}`}
      style={{ ...PAGE_STYLE, aspectRatio: width / height }}
    >
      {isVisible && <PageCanvas page={page} onError={onError} />}
    </div>
  );
}
