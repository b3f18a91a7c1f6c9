import type {
  LabeledText,
  TableBlock,
  TableCell,
  TableRow,
} from '../../domain/reports/reportDocument';
import { escapeMarkup } from './escapeMarkup';

/** A signed page leaves no cell blank, so that nothing can be written in afterwards. */
const EMPTY_CELL_MARK = '–';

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

/** Each record is its own tbody, which keeps its remarks on the page of its cells. */
function renderRow(
  { cells, remarks = [], isTotal }: TableRow,
  classAttributes: readonly string[],
): string {
  const cellsHtml = cells
    .map(
      (cell, index) => `<td${classAttributes[index]}>${renderCell(cell)}</td>`,
    )
    .join('');
  if (remarks.length === 0) {
    return `<tbody${isTotal ? ' class="total"' : ''}><tr>${cellsHtml}</tr></tbody>`;
  }
  return (
    `<tbody><tr class="with-remarks">${cellsHtml}</tr>` +
    `<tr><td></td><td class="remarks" colspan="${cells.length - 1}">${remarks.map(renderRemark).join(' · ')}</td></tr></tbody>`
  );
}

export function renderTable({ columns, rows }: TableBlock): string {
  const classAttributes = columns.map(({ style }) =>
    style ? ` class="${style}"` : '',
  );
  const headings = columns.map(({ heading, widthPercent }, index) => {
    const width = widthPercent ? ` style="width:${widthPercent}%"` : '';
    return `<th${classAttributes[index]}${width}>${escapeMarkup(heading)}</th>`;
  });
  const body = rows.map(row => renderRow(row, classAttributes));
  return `<table class="grid"><thead><tr>${headings.join('')}</tr></thead>${body.join('')}</table>`;
}
