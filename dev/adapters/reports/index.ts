import type { ReportAdapters } from '../../../src/adapters/reports';
import { writeOpfsFile } from '../opfs';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { PDF_ENDPOINT_PATH } from './pdfEndpoint';

export async function createBrowserReportAdapters(): Promise<ReportAdapters> {
  return {
    pdfPrinter: {
      async printPdf(html, targetPath) {
        const response = await fetch(PDF_ENDPOINT_PATH, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ html }),
        });
        if (!response.ok) {
          throw new Error(await response.text());
        }
        await writeOpfsFile(targetPath, await response.blob());
      },
    },
    getPdfViewer: () => BrowserPdfViewer,
  };
}
