import { assertAtMost } from '../errors';

const MAX_REGISTER_BYTES = 20 * 1024 * 1024;
const MAX_ROW_COUNT = 50_000;
/** The headings are among this many first rows. */
export const HEADING_SEARCH_ROW_COUNT = 30;
/** No register is wider, and one stray cell far to the right would make every row long. */
const MAX_COLUMN_COUNT = 256;

export interface SheetRow {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed. A workbook's dates are `yyyy-MM-dd`, with `HH:mm` when they have a time. */
  cells: string[];
  /** The columns whose text comes from a merged cell that starts in a row above. */
  mergedIndexes?: number[];
}

export interface Sheet {
  name: string;
  /** Without the blank ones. */
  rows: SheetRow[];
  isCsv: boolean;
}

export interface RegisterFile {
  fileName: string;
  sha256: string;
  /** At least one, and none without rows. */
  sheets: Sheet[];
}

export function assertRowCount(rowCount: number): void {
  assertAtMost('registerTooManyRows', 'rowCount', rowCount, MAX_ROW_COUNT);
}

export function assertRegisterSize(sizeBytes: number): void {
  assertAtMost('registerTooLarge', 'sizeBytes', sizeBytes, MAX_REGISTER_BYTES);
}

/** Adds a row unless it is blank. texts can have holes. */
export function appendRow(
  rows: SheetRow[],
  rowNumber: number,
  texts: readonly (string | undefined)[],
): void {
  const cells: string[] = [];
  while (cells.length < Math.min(texts.length, MAX_COLUMN_COUNT)) {
    cells.push(texts[cells.length]?.trim() ?? '');
  }
  if (cells.some(Boolean)) {
    assertRowCount(rows.push({ rowNumber, cells }) - HEADING_SEARCH_ROW_COUNT);
  }
}

export interface MergedRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

/** Repeats the text of each range in its lower rows. A row that has nothing of its own stays absent. */
export function fillMergedCells(
  rows: readonly SheetRow[],
  ranges: readonly MergedRange[],
): void {
  const indexesByNumber = new Map(
    rows.map((row, index) => [row.rowNumber, index]),
  );
  for (const { columnIndex, firstRowNumber, lastRowNumber } of ranges) {
    let index = indexesByNumber.get(firstRowNumber) ?? rows.length;
    const text = rows[index]?.cells[columnIndex];
    let row = rows[++index];
    for (; text && row && row.rowNumber <= lastRowNumber; row = rows[++index]) {
      while (row.cells.length < columnIndex) {
        row.cells.push('');
      }
      row.cells[columnIndex] = text;
      row.mergedIndexes = [...(row.mergedIndexes ?? []), columnIndex];
    }
  }
}

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** Returns A for 0, Z for 25 and AA for 26. */
export function getColumnName(columnIndex: number): string {
  const quotient = Math.floor(columnIndex / LETTER_COUNT);
  const prefix = quotient > 0 ? getColumnName(quotient - 1) : '';
  return (
    prefix +
    String.fromCharCode(FIRST_LETTER_CODE + (columnIndex % LETTER_COUNT))
  );
}

/** Returns the column index of a cell reference such as `AA7`. */
export function getColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (
    let index = 0;
    reference.charCodeAt(index) >= FIRST_LETTER_CODE;
    index++
  ) {
    columnNumber =
      columnNumber * LETTER_COUNT +
      reference.charCodeAt(index) -
      FIRST_LETTER_CODE +
      1;
  }
  return columnNumber - 1;
}
