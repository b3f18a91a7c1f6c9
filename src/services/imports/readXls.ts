import { read, utils, type CellObject } from '@e965/xlsx';
import {
  appendRow,
  fillMergedCells,
  type Sheet,
  type SheetRow,
} from '../../domain/imports/sheet';
import type { Steps } from '../../domain/tasks/task';
import { createNumberCellFormatter } from './formatNumberCell';

/** Reads what SheetJS can: .xls, .ods, and the HTML or XML text that portals send under the name .xls. */
export function* readXls(content: Uint8Array | string): Steps<Sheet[]> {
  const workbook = read(content, {
    type: typeof content === 'string' ? 'string' : 'array',
    dense: true,
    // Otherwise the text 07/01/2027 in HTML becomes the first of July.
    raw: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const formatNumberCell = createNumberCellFormatter(
    Boolean(workbook.Workbook?.WBProps?.date1904),
  );

  function readCell(cell: CellObject | undefined): string {
    if (cell?.t === 'n') {
      return formatNumberCell(Number(cell.v), String(cell.z ?? ''));
    }
    return cell?.t === 'e' ? utils.format_cell(cell) : String(cell?.v ?? '');
  }

  const sheets: Sheet[] = [];
  for (const name of workbook.SheetNames) {
    const { '!data': data = [], '!merges': merges = [] } =
      workbook.Sheets[name] ?? {};
    const rows: SheetRow[] = [];
    for (const [rowIndex, cells] of data.entries()) {
      appendRow(rows, rowIndex + 1, cells?.map(readCell) ?? []);
      yield;
    }
    fillMergedCells(
      rows,
      merges.map(({ s: start, e: end }) => ({
        columnIndex: start.c,
        firstRowNumber: start.r + 1,
        lastRowNumber: end.r + 1,
      })),
    );
    sheets.push({ name, rows, isCsv: false });
  }
  return sheets;
}
