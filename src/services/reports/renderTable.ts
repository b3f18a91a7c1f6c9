import { fitColumnWidths } from '../../domain/reports/columnWidths';
import type {
  LabeledText,
  TableBlock,
  TableCell,
  TableRow,
} from '../../domain/reports/reportDocument';
import { escapeMarkup } from './escapeMarkup';

/** A signed page leaves no cell blank, so that nothing can be written in afterwards. */
const EMPTY_CELL_MARK = '–';
/** So many last rows share a page, so that neither a total nor a trailer starts one. */
const CLOSING_ROW_COUNT = 2;

export function renderLines(lines: readonly string[]): string {
  return lines.map(line => line && `<p>${escapeMarkup(line)}</p>`).join('');
}

export function renderCell(cell: TableCell): string {
  const html =
    typeof cell === 'string'
      ? escapeMarkup(cell)
      : escapeMarkup(cell[0] ?? '') + renderLines(cell.slice(1));
  return html || EMPTY_CELL_MARK;
}

function renderRemark({ label, text }: LabeledText): string {
  return `<b>${escapeMarkup(label)}:</b> ${escapeMarkup(text)}`;
}

function renderRow(
  { cells, remarks = [], isTotal }: TableRow,
  classAttributes: readonly string[],
  signatureHeightMm?: number,
): string {
  const signatureHtml = signatureHeightMm
    ? `<td rowspan="${remarks.length > 0 ? 2 : 1}" style="height:${signatureHeightMm}mm"></td>`
    : '';
  const cellsHtml = cells
    .map(
      (cell, index) => `<td${classAttributes[index]}>${renderCell(cell)}</td>`,
    )
    .join('');
  if (remarks.length === 0) {
    return `<tr${isTotal ? ' class="total"' : ''}>${cellsHtml}${signatureHtml}</tr>`;
  }
  return (
    `<tr class="with-remarks">${cellsHtml}${signatureHtml}</tr>` +
    `<tr><td></td><td class="remarks" colspan="${cells.length - 1}">${remarks.map(renderRemark).join(' · ')}</td></tr>`
  );
}

/** trailerHtml follows the table on the page of its last rows. */
export function renderTable(table: TableBlock, trailerHtml: string): string {
  const { columns, rows, signatureHeightMm } = table;
  const widths = fitColumnWidths(table);
  const classAttributes = columns.map(({ style }) =>
    style ? ` class="${style}"` : '',
  );
  const headings = columns.map(
    ({ heading }, index) =>
      `<th${classAttributes[index]} style="width:${widths[index]?.toFixed(2)}%">${escapeMarkup(heading)}</th>`,
  );
  const rowsHtml = rows.map(row =>
    renderRow(row, classAttributes, signatureHeightMm),
  );
  const trailerRowHtml =
    trailerHtml &&
    `<tr class="trailer"><td colspan="${columns.length}">${trailerHtml}</td></tr>`;
  // No page ends inside a tbody, which also keeps a record's remarks with its cells.
  const bodies = [
    ...rowsHtml.slice(0, -CLOSING_ROW_COUNT),
    rowsHtml.slice(-CLOSING_ROW_COUNT).join('') + trailerRowHtml,
  ];
  return `<table class="grid"><thead><tr>${headings.join('')}</tr></thead><tbody>${bodies.join('</tbody><tbody>')}</tbody></table>`;
}
