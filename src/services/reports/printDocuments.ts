import type { ReportDocument } from '../../domain/reports/reportDocument';
import type { ReportContext } from '../../domain/reports/reportRequest';
import { escapeMarkup } from './escapeMarkup';
import { renderBlocks } from './renderBlocks';
import { renderLines } from './renderTable';
import type { ReportJob } from './reportJob';
import { loadReportStyles } from './reportStyles';

/** The Android converter's WebView has scripts and file access turned on. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";

/** The header and footer repeat as parts of a table, because only a recent WebView has margin boxes. */
function renderDocument(
  document: ReportDocument,
  staffName: string,
  { t }: ReportContext,
): string {
  const origin = `${t('reports.department')} · ${staffName}`;
  return `<table class="document">
<thead><tr><td><table class="header"><tr>
<td><p>${escapeMarkup(origin)}</p><h1>${escapeMarkup(document.title)}</h1></td>
<td class="subtitles">${renderLines(document.subtitles)}</td>
</tr></table></td></tr></thead>
<tbody><tr><td>${renderBlocks(document)}</td></tr></tbody>
<tfoot><tr><td class="footer">${escapeMarkup(t('reports.footer'))}</td></tr></tfoot>
</table>`;
}

/** Each of documents starts on a new page. */
export function renderReportHtml(
  documents: readonly ReportDocument[],
  staffName: string,
  styles: string,
  context: ReportContext,
): string {
  const titles = new Set(documents.map(({ title }) => title));
  const pageLabel = context.t('reports.page', {
    pageNumber: '" counter(page) "',
    pageCount: '" counter(pages) "',
  });
  return `<!DOCTYPE html>
<html lang="${context.language}">
<head>
<meta charset="utf-8"/>
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}"/>
<title>${escapeMarkup([...titles].join(', '))}</title>
<style>${styles}@page { @top-right { content: "${pageLabel}"; } }</style>
</head>
<body>
${documents.map(document => renderDocument(document, staffName, context)).join('\n')}
</body>
</html>`;
}

/** Prints documents as the job's next file. */
export async function printDocuments(
  { services, context, author, addOutputPath }: ReportJob,
  documents: readonly ReportDocument[],
): Promise<void> {
  const { device, pdfPrinter } = services.adapters;
  const styles = await loadReportStyles(device);
  const staffName = author.profile.name;
  const html = renderReportHtml(documents, staffName, styles, context);
  await pdfPrinter.printPdf(html, addOutputPath());
}
