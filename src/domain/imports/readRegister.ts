import { isInGujarat } from '../location/location';
import type { FieldName } from '../records/definition';
import {
  getDefinition,
  getFieldValue,
  type RecordFields,
} from '../records/record';
import { idSchema } from '../schemas';
import type { RecordAuthor } from '../staff/staffRecord';
import type { Steps } from '../tasks/task';
import { getLocalDate, toLocalDate } from '../time/dateTime';
import {
  isOwnExport,
  listUnusedIndexes,
  type ColumnMapping,
} from './columnMapping';
import { listImportFields } from './importColumns';
import { inspectColumns, type DateDoubt } from './inspectColumns';
import { createRegisterRowParser, type RowIssue } from './parseRow';
import { createEntryFilter, createTextReader } from './rowTexts';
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

/** True for a claim or rescue that has its initial status only because the file gives none. */
function hasAssumedStatus(
  { type, constants }: ColumnMapping,
  fields: RecordFields,
  texts: RowTexts,
): boolean {
  const { status } = getDefinition(type);
  return (
    status !== undefined &&
    !(texts[status.name] ?? constants[status.name]) &&
    getFieldValue(fields, status) === status.options[0]
  );
}

function findWarning(
  mapping: ColumnMapping,
  fields: RecordFields,
  texts: RowTexts,
  today: string,
): WarningCode | null {
  const { type } = mapping;
  if (getLocalDate(getDefinition(type).getDateTime(fields)) > today) {
    return 'futureDate';
  }
  if (fields.location && !isInGujarat(fields.location)) {
    return 'outsideGujarat';
  }
  return (
    TYPE_RULES[type].findWarning?.(fields) ??
    (hasAssumedStatus(mapping, fields, texts) ? 'assumedStatus' : null)
  );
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
  const readTexts = createTextReader(mapping);
  const appendNotes = createNoteAppender(mapping);
  const parseRow = createRegisterRowParser(mapping, cellContexts);
  const today = toLocalDate(new Date());
  const columnCount = (isCsv && mapping.headings.length) || Infinity;
  const acceptedRows: AcceptedRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  const skippedRows = allRows.slice(0, Math.max(mapping.headingRowIndex, 0));

  function addEntry(row: SheetRow): void {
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
    const result = cells.slice(columnCount).some(Boolean)
      ? [{ errorCode: 'rowTooLong' as const }]
      : parseRow(texts, row);
    if (!Array.isArray(result)) {
      acceptedRows.push({
        rowNumber,
        fields: result,
        recordId:
          (isOwnExport(mapping) && idSchema.safeParse(recordId).data) || null,
        author: staffId ? { staffId, name, range, beat } : null,
        warningCode: findWarning(mapping, result, texts, today),
      });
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
    if (isEntry(row)) {
      addEntry(row);
    } else {
      skippedRows.push(row);
    }
    yield index / rows.length;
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
