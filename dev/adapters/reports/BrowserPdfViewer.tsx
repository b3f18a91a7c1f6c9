import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, type UIEvent } from 'react';
import type { PdfViewerProps } from '../../../src/adapters/reports';
import { getOpfsFile } from '../opfs';

const PIXELS_PER_POINT = 2;
const ZOOMED_WIDTH = '250%';
const SCROLLER_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
} as const;
const PAGES_STYLE = { display: 'grid', gap: 10 };

/** Appends a canvas for each page to container, and returns their number. */
async function renderPages(path: string, container: HTMLElement) {
  const { getDocument, GlobalWorkerOptions } =
    await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const data = await (await getOpfsFile(path)).arrayBuffer();
  const loadingTask = getDocument({ data });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
      const canvas = container.appendChild(document.createElement('canvas'));
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.width = '100%';
      await page.render({ canvas, viewport }).promise;
    }
    return pdf.numPages;
  } finally {
    await loadingTask.destroy();
  }
}

/** Draws the pages with PDF.js. A double click zooms. */
export function BrowserPdfViewer({
  path,
  onLoad,
  onPageChange,
  onError,
}: PdfViewerProps) {
  const pagesRef = useRef<HTMLDivElement>(null!);
  const loadPages = useEffectEvent(() => {
    renderPages(path, pagesRef.current).then(onLoad, onError);
  });
  useEffect(() => loadPages(), []);

  function reportPage({ currentTarget: scroller }: UIEvent) {
    const fraction =
      scroller.scrollTop / (scroller.scrollHeight - scroller.clientHeight || 1);
    onPageChange(
      1 + Math.round(fraction * (pagesRef.current.childElementCount - 1)),
    );
  }

  function toggleZoom() {
    const { style } = pagesRef.current;
    style.width = style.width ? '' : ZOOMED_WIDTH;
  }

  return (
    <div
      tabIndex={0}
      onScroll={reportPage}
      onDoubleClick={toggleZoom}
      style={SCROLLER_STYLE}
    >
      <div ref={pagesRef} style={PAGES_STYLE} />
    </div>
  );
}
