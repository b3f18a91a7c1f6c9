import type { ReportDocument } from '../../domain/reports/reportDocument';
import { renderReportHtml } from './renderReportHtml';
import type { ReportJob } from './reportJob';
import { loadReportStyles } from './reportStyles';

/** Prints document to a file whose name ends in fileNameSuffix, and returns its path. */
export async function printDocument(
  { services, context, getOutputPath }: ReportJob,
  document: ReportDocument,
  fileNameSuffix?: string,
): Promise<string> {
  const { device, pdfPrinter } = services.adapters;
  const styles = await loadReportStyles(device);
  const path = getOutputPath(fileNameSuffix);
  await pdfPrinter.printPdf(renderReportHtml(document, styles, context), path);
  return path;
}
