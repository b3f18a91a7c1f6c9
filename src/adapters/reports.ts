import type { ComponentType } from 'react';

/** A4 in PostScript points. */
export const PAGE_SIZE_PT = { width: 595, height: 842 };

export interface PdfPrinter {
  /** Prints self-contained html on PAGE_SIZE_PT pages to the new file targetPath. */
  printPdf(html: string, targetPath: string): Promise<void>;
}

/** The viewer fills its parent, and scrolls and zooms by itself. Another path needs a new mount. */
export interface PdfViewerProps {
  path: string;
  onLoad(pageCount: number): void;
  /** pageNumber counts from 1. */
  onPageChange(pageNumber: number): void;
  onError(error: unknown): void;
}

export interface ReportAdapters {
  pdfPrinter: PdfPrinter;
  /** A function, so that start-up does not load the viewer's library. */
  getPdfViewer(): ComponentType<PdfViewerProps>;
}
