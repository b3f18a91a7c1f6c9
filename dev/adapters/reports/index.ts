import type { PlatformAdapters } from '../../../src/adapters/platform';
import type { ReportAdapters } from '../../../src/adapters/reports';
import { decodeBase64 } from '../base64';
import { getOpfsFileHandle, writeOpfsFile } from '../opfs';
import { PDF_ENDPOINT_PATH } from './pdfEndpoint';

export async function createBrowserReportAdapters(
  _platform: PlatformAdapters,
): Promise<ReportAdapters> {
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
    fileAppender: {
      async appendToFile(path, content, encoding) {
        const handle = await getOpfsFileHandle(path);
        const { size } = await handle.getFile();
        const writable = await handle.createWritable({
          keepExistingData: true,
        });
        await writable.write({
          type: 'write',
          position: size,
          data: encoding === 'base64' ? decodeBase64(content) : content,
        });
        await writable.close();
      },
    },
  };
}
