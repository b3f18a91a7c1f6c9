import { existsSync } from 'node:fs';
import { useEffect, useEffectEvent } from 'react';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import type {
  PdfViewerProps,
  ReportAdapters,
} from '../../../src/adapters/reports';

/** Reports one page for any file that exists. */
function FakePdfViewer({ path, onLoad, onError }: PdfViewerProps) {
  const loadFile = useEffectEvent(() =>
    existsSync(path) ? onLoad(1) : onError(new Error('Load pdf failed')),
  );
  useEffect(() => loadFile(), []);
  return null;
}

export function createNodeReportAdapters({
  files,
}: PlatformAdapters): ReportAdapters {
  return {
    // Writes the HTML itself. Tests of real pages replace this with printPdfInChromium.
    pdfPrinter: {
      printPdf: (html, targetPath) => files.writeText(targetPath, html),
    },
    getPdfViewer: () => FakePdfViewer,
  };
}
