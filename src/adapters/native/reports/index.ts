import type { PlatformAdapters } from '../../platform';
import type { PdfPrinter, ReportAdapters } from '../../reports';
import { createNativePdfPrinter } from './createNativePdfPrinter';
import { NativePdfViewer } from './NativePdfViewer';

export function createNativeReportAdapters({
  files,
}: PlatformAdapters): ReportAdapters {
  // Created on first use, so that start-up evaluates no report code.
  let printer: PdfPrinter | undefined;
  return {
    pdfPrinter: {
      printPdf: (html, targetPath) =>
        (printer ??= createNativePdfPrinter(files)).printPdf(html, targetPath),
    },
    getPdfViewer: () => NativePdfViewer,
  };
}
