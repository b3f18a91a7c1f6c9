import { appendFileSync } from 'node:fs';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import type { ReportAdapters } from '../../../src/adapters/reports';

export function createNodeReportAdapters({
  files,
}: PlatformAdapters): ReportAdapters {
  return {
    // Writes the HTML itself. Tests of real pages replace this with printPdfInChromium.
    pdfPrinter: {
      printPdf: (html, targetPath) => files.writeText(targetPath, html),
    },
    fileAppender: {
      appendToFile: async (path, content, encoding) =>
        appendFileSync(path, content, encoding),
    },
  };
}
