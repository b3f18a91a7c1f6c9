import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import { startTimeout } from '../../../domain/tasks/startTimeout';
import type { FileSystem } from '../../files';
import { PAGE_SIZE_PT, type PdfPrinter } from '../../reports';

/** Android rejects by itself after 30 s. On iOS a page that fails to load never settles. */
const CONVERSION_TIMEOUT_MS = 60_000;

/** Android ignores these. Without bgColor, iOS pages are beige. */
const IOS_OPTIONS = {
  bgColor: '#FFFFFF',
  padding: 28,
  shouldPrintBackgrounds: true,
};

/** Returns the path of the PDF, which the library puts in the system's temporary directory. */
function convertHtml(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = startTimeout(
      () =>
        reject(new Error(`generatePDF exceeded ${CONVERSION_TIMEOUT_MS} ms`)),
      CONVERSION_TIMEOUT_MS,
    );
    generatePDF({ html, ...PAGE_SIZE_PT, ...IOS_OPTIONS })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(cancelTimeout);
  });
}

export function createNativePdfPrinter(files: FileSystem): PdfPrinter {
  // During a conversion Android rejects a second call, and iOS abandons the first.
  const mutex = new Mutex();
  return {
    printPdf: (html, targetPath) =>
      mutex.runExclusive(async () => {
        const filePath = await convertHtml(html);
        try {
          // iOS resolves even when its write failed.
          if (!(await files.getFileSize(filePath))) {
            throw new Error('generatePDF resolved without writing filePath');
          }
          await files.moveFile(filePath, targetPath);
        } finally {
          await files.removePath(filePath);
        }
      }),
  };
}
