/** A4 in PostScript points. */
export const PAGE_SIZE_PT = { width: 595, height: 842 };

export interface PdfPrinter {
  /** Prints self-contained html on PAGE_SIZE_PT pages to the new file targetPath. */
  printPdf(html: string, targetPath: string): Promise<void>;
}

/** Adds to the end of an existing file, so that a large export is never whole in memory. */
export interface FileAppender {
  appendToFile(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
}

export interface ReportAdapters {
  pdfPrinter: PdfPrinter;
  fileAppender: FileAppender;
}
