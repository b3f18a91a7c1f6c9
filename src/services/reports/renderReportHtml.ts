import type { ReportDocument } from '../../domain/reports/reportDocument';
import type { ReportContext } from '../../domain/reports/reportRequest';
import { escapeMarkup } from './escapeMarkup';
import { renderBlock } from './renderBlock';
import { renderLines } from './renderTable';

/** The Android converter's WebView has scripts and file access turned on. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";

/** The footer is the tfoot of a table around the body: the phones' converters have no page margin boxes. */
export function renderReportHtml(
  { title, subtitles, blocks }: ReportDocument,
  styles: string,
  { t, language }: ReportContext,
): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8"/>
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}"/>
<title>${escapeMarkup(title)}</title>
<style>${styles}</style>
</head>
<body>
<table class="page">
<tbody><tr><td>
<table class="header"><tr>
<td><p>${escapeMarkup(t('reports.department'))}</p><h1>${escapeMarkup(title)}</h1></td>
<td class="subtitles">${renderLines(subtitles)}</td>
</tr></table>
${blocks.map(renderBlock).join('\n')}
</td></tr></tbody>
<tfoot><tr><td class="footer">${escapeMarkup(t('reports.footer'))}</td></tr></tfoot>
</table>
</body>
</html>`;
}
