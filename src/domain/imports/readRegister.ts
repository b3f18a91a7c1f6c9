import type { FieldName } from '../records/definition';
import { type RecordFields } from '../records/record';
import { idSchema } from '../schemas';
import type { RecordAuthor } from '../staff/staffRecord';
import type { Steps } from '../tasks/task';
import { toLocalDate } from '../time/dateTime';
import {
  isOwnExport,
  listUnusedIndexes,
  type ColumnMapping,
} from './columnMapping';
import { createTableFilter } from './createTableFilter';
import { listImportFields } from './importColumns';
import { inspectColumns, type DateDoubt } from './inspectColumns';
import { createRegisterRowParser, type RowIssue } from './parseRow';
import { createEntryFilter, createTextReader } from './rowTexts';
import { createClockInspector, findWarning } from './rowWarnings';
import { assertRowCount, type Sheet, type SheetRow } from './sheet';
import { TYPE_RULES, type RowTexts, type WarningCode } from './typeRules';

export interface AcceptedRow {
  rowNumber: number;
  fields: RecordFields;
  /** Only the app's own export has it. */
  recordId: string | null;
  /** Null for a row without a staff ID. */
  author: RecordAuthor | null;
  warningCode: WarningCode | null;
}

export interface RejectedRow {
  rowNumber: number;
  texts: RowTexts;
  /** At least one. An issue of the whole row has no name. */
  issues: (Omit<RowIssue, 'name'> & Partial<RowIssue>)[];
}

export interface RegisterRows {
  acceptedRows: AcceptedRow[];
  rejectedRows: RejectedRow[];
  /** The rows above the headings, and the titles, totals and repeated headings below them. */
  skippedRows: SheetRow[];
  /** The fields that a row needs and that have neither a column nor a constant. */
  missingNames: FieldName[];
  dateDoubt?: DateDoubt;
}

function createNoteAppender(mapping: ColumnMapping) {
  const indexes = mapping.keepsUnusedColumns ? listUnusedIndexes(mapping) : [];
  const { name = 'notes' } =
    listImportFields(mapping.type).find(
      ({ codec }) => codec.control.type === 'multiline',
    ) ?? {};
  return (texts: RowTexts, { cells }: SheetRow): void => {
    for (const index of indexes.filter(columnIndex => cells[columnIndex])) {
      const notes = texts[name] ?? mapping.constants[name] ?? '';
      texts[name] =
        `${notes}\n${mapping.headings[index]}: ${cells[index]}`.trim();
    }
  };
}

/** Reads every row below the headings. Each is accepted, rejected or skipped. */
export function* readRegister(
  sheets: readonly Sheet[],
  mapping: ColumnMapping,
): Steps<RegisterRows> {
  const { rows: allRows, isCsv } = sheets[mapping.sheetIndex] as Sheet;
  const rows = allRows.slice(mapping.headingRowIndex + 1);
  const { cellContexts, dateDoubt } = yield* inspectColumns(rows, mapping);
  const isEntry = createEntryFilter(allRows, mapping);
  const isInTable = createTableFilter(mapping);
  const clockInspector = createClockInspector<AcceptedRow>(mapping);
  const readTexts = createTextReader(mapping);
  const appendNotes = createNoteAppender(mapping);
  const parseRow = createRegisterRowParser(mapping, cellContexts);
  const today = toLocalDate(new Date());
  const columnCount = (isCsv && mapping.headings.length) || Infinity;
  const acceptedRows: AcceptedRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  const skippedRows = allRows.slice(0, Math.max(mapping.headingRowIndex, 0));

  function addEntry(row: SheetRow, isOtherTable: boolean): void {
    const { rowNumber, cells } = row;
    const ownTexts = readTexts(row);
    const {
      recordId,
      staffId,
      staffName: name = '',
      range = '',
      beat = '',
    } = ownTexts;
    const texts = TYPE_RULES[mapping.type].prepareTexts?.(ownTexts) ?? ownTexts;
    appendNotes(texts, row);
    const errorCode =
      (isOtherTable && 'otherTable') ||
      (cells.slice(columnCount).some(Boolean) && 'rowTooLong');
    const result = errorCode ? [{ errorCode } as const] : parseRow(texts, row);
    if (!Array.isArray(result)) {
      const acceptedRow = {
        rowNumber,
        fields: result,
        recordId:
          (isOwnExport(mapping) && idSchema.safeParse(recordId).data) || null,
        author: staffId ? { staffId, name, range, beat } : null,
        warningCode: findWarning(mapping, result, texts, today),
      };
      acceptedRows.push(acceptedRow);
      clockInspector.inspectRow(acceptedRow, texts);
    } else if (
      cells.filter(Boolean).length > 1 &&
      Object.keys(ownTexts).length > 0
    ) {
      rejectedRows.push({ rowNumber, texts, issues: result });
    } else {
      skippedRows.push(row);
    }
  }

  for (const [index, row] of rows.entries()) {
    const isOtherTable = !isInTable(row);
    if (isEntry(row)) {
      addEntry(row, isOtherTable);
    } else {
      skippedRows.push(row);
    }
    yield index / rows.length;
  }
  for (const row of clockInspector.listAmbiguousRows()) {
    row.warningCode ??= 'ambiguousClock';
  }
  assertRowCount(acceptedRows.length + rejectedRows.length);
  const requiredNames = rejectedRows.flatMap(({ issues }) =>
    issues.flatMap(({ name, errorCode }) =>
      name && errorCode === 'required' ? name : [],
    ),
  );
  const missingNames = [...new Set(requiredNames)].filter(
    name => mapping.columnIndexes[name] === undefined,
  );
  return { acceptedRows, rejectedRows, skippedRows, missingNames, dateDoubt };
}
