import type { LengthUnit } from '../fields/lengthCodec';
import type { InputField } from '../records/definition';
import { RECORD_TYPES, type RecordType } from '../records/record';
import { findHeadingUnit } from './headingKeys';
import {
  createHeadingMatcher,
  type HeadingMatch,
  type HeadingTexts,
} from './matchHeadings';
import { HEADING_SEARCH_ROW_COUNT, type Sheet, type SheetRow } from './sheet';

/** One matching cell can be a title or a value. */
export const MIN_MATCH_COUNT = 2;
const SAMPLE_ROW_COUNT = 20;
/** Where a heading puts its unit. Elsewhere, "K. M." is more likely the initials in a title above it. */
const UNIT_PART_PATTERN = /([([]|\bin |\S+માં).*|\S+$/is;

/** How a file is read. The app proposes it, and the user can change every part. */
export interface ColumnMapping extends HeadingMatch {
  type: RecordType;
  sheetIndex: number;
  /** The index in the sheet's rows of the last row of headings, or -1 for none. */
  headingRowIndex: number;
  /** By column index. A heading over two rows is joined. */
  headings: string[];
  /** By field name, the text for every row of a field that has no column. */
  constants: Partial<Record<string, string>>;
  /** By field name, the units that the user chose. */
  units: Partial<Record<string, LengthUnit>>;
  /** The answer to a DateDoubt. */
  isDateSwapped: boolean | null;
  /** Copies the cells of the unused columns into the record's notes. */
  keepsUnusedColumns: boolean;
}

/** What the user has fixed. The rest is chosen by the number of headings that match. */
export type MappingChoice = Partial<
  Pick<ColumnMapping, 'type' | 'sheetIndex' | 'headingRowIndex'>
>;

export function isWordCell(text: string): boolean {
  return /^[^\d૦-૯]/.test(text);
}

function countWordCells({ cells }: SheetRow): number {
  return cells.filter(isWordCell).length;
}

/** A heading in upperCells also covers the blank cells to its right. */
export function joinHeadings(
  cells: readonly string[],
  upperCells: readonly string[],
): HeadingTexts[] {
  let group = '';
  const length = Math.max(cells.length, upperCells.length);
  return Array.from({ length }, (_, index) => {
    const text = cells[index] ?? '';
    group = upperCells[index] || (text && group);
    const wholeText = group === text ? text : `${group} ${text}`.trim();
    return [wholeText, wholeText.replace(/[([].*/s, ''), text];
  });
}

/** Returns the headings of the row alone and, when the row above can be their upper half, of both. */
function listHeadingSets(rows: readonly SheetRow[], rowIndex: number) {
  const cells = rows[rowIndex]?.cells ?? [];
  const upperRow = rows[rowIndex - 1];
  return [
    joinHeadings(cells, []),
    ...(upperRow && countWordCells(upperRow) >= MIN_MATCH_COUNT
      ? [joinHeadings(cells, upperRow.cells)]
      : []),
  ];
}

/** Lists the rows with the most words first, so that one of them is taken when no heading is known. */
function listHeadingRowIndexes({ rows }: Sheet): number[] {
  const wordCounts = rows
    .slice(0, HEADING_SEARCH_ROW_COUNT)
    .map(countWordCells);
  const firstIndex = wordCounts.indexOf(Math.max(...wordCounts));
  // Only a row of data has several cells that start with a digit.
  const indexes = wordCounts.flatMap((count, index) =>
    (rows[index]?.cells.filter(Boolean).length ?? 0) - count < MIN_MATCH_COUNT
      ? index
      : [],
  );
  return [...new Set([firstIndex, ...indexes])];
}

function scoreMapping({
  columnIndexes,
  ambiguousKeys,
  headings,
}: ColumnMapping): number {
  const indexes = Object.values(columnIndexes) as number[];
  const unitCount = indexes.filter(index =>
    findHeadingUnit(headings[index]?.match(UNIT_PART_PATTERN)?.[0] ?? ''),
  ).length;
  return indexes.length < MIN_MATCH_COUNT
    ? 0
    : indexes.length +
        (ambiguousKeys.length + unitCount) / (headings.length + 1);
}

function findBestMapping(mappings: readonly ColumnMapping[]): ColumnMapping {
  const scores = mappings.map(scoreMapping);
  return mappings[scores.indexOf(Math.max(...scores))] as ColumnMapping;
}

/** True when other has most columns of mapping in the same positions. */
function isSameTable(mapping: ColumnMapping, other: ColumnMapping): boolean {
  const columns = Object.entries(mapping.columnIndexes);
  const sharedCount = columns.filter(
    ([key, index]) => other.columnIndexes[key] === index,
  ).length;
  return (
    other.type === mapping.type &&
    other.sheetIndex === mapping.sheetIndex &&
    sharedCount >= MIN_MATCH_COUNT &&
    2 * sharedCount > columns.length
  );
}

/** Headings that a later page repeats can match better, and would leave out the rows above them. */
function listFirstPageMappings(mappings: readonly ColumnMapping[]) {
  const bestMapping = findBestMapping(mappings);
  const tableMappings = mappings.filter(
    other => other === bestMapping || isSameTable(bestMapping, other),
  );
  const rowIndexes = tableMappings.map(other => other.headingRowIndex);
  let lastIndex = Math.min(...rowIndexes);
  while (rowIndexes.includes(lastIndex + 1)) {
    lastIndex++;
  }
  return tableMappings.filter(other => other.headingRowIndex <= lastIndex);
}

export function proposeMapping(
  sheets: readonly Sheet[],
  choice: MappingChoice,
): ColumnMapping {
  const matchHeadings = createHeadingMatcher();
  const types = choice.type ? [choice.type] : RECORD_TYPES;
  const mappings = sheets.flatMap((sheet, sheetIndex) => {
    if (sheetIndex !== (choice.sheetIndex ?? sheetIndex)) {
      return [];
    }
    const rowIndexes =
      choice.headingRowIndex === undefined
        ? listHeadingRowIndexes(sheet)
        : [choice.headingRowIndex];
    return rowIndexes.flatMap(headingRowIndex => {
      const sampleRows = sheet.rows.slice(
        headingRowIndex + 1,
        headingRowIndex + 1 + SAMPLE_ROW_COUNT,
      );
      return listHeadingSets(sheet.rows, headingRowIndex).flatMap(headings =>
        types.map((type): ColumnMapping => ({
          ...matchHeadings(type, headings, sampleRows),
          type,
          sheetIndex,
          headingRowIndex,
          headings: headings.map(([text = '']) => text),
          constants: {},
          units: {},
          isDateSwapped: null,
          keepsUnusedColumns: false,
        })),
      );
    });
  });
  return findBestMapping(listFirstPageMappings(mappings));
}

function omitKey<Value>(values: Record<string, Value>, key: string) {
  return Object.fromEntries(
    Object.entries(values).filter(([other]) => other !== key),
  );
}

/** Returns mapping with another source for key. It drops the unit and the constant of the earlier one. */
export function assignColumn(
  mapping: ColumnMapping,
  key: string,
  source: number | 'constant' | 'none',
): ColumnMapping {
  const columnIndexes = omitKey(mapping.columnIndexes, key);
  const constants = omitKey(mapping.constants, key);
  return {
    ...mapping,
    columnIndexes:
      typeof source === 'number'
        ? { ...columnIndexes, [key]: source }
        : columnIndexes,
    constants: source === 'constant' ? { ...constants, [key]: '' } : constants,
    units: omitKey(mapping.units, key),
    ambiguousKeys: mapping.ambiguousKeys.filter(other => other !== key),
  };
}

/** Returns the unit of a length, null while nobody has named it, and undefined for any other field. */
export function getColumnUnit(
  { columnIndexes, headings, units }: ColumnMapping,
  { name, codec }: InputField,
): LengthUnit | null | undefined {
  const columnIndex = columnIndexes[name];
  if (codec.defaultUnit === undefined || columnIndex === undefined) {
    return undefined;
  }
  const headingUnit = findHeadingUnit(headings[columnIndex] ?? '');
  return (
    units[name] ?? (headingUnit === undefined ? codec.defaultUnit : headingUnit)
  );
}

/** True for the app's own export, whose texts mean exactly what they say. */
export function isOwnExport({ columnIndexes }: ColumnMapping): boolean {
  return (
    columnIndexes.recordId !== undefined && columnIndexes.staffId !== undefined
  );
}

const SERIAL_HEADING_PATTERN =
  /^((sr|sl|s|serial)?[. ]*no|sr|#|(અનુ)?ક્રમ(ાંક)?|(અ|અનુ)?[. ]*નં(બર)?)\.?$/i;

/** Returns the indexes of the columns that have a heading and no field, without a serial number. */
export function listUnusedIndexes(mapping: ColumnMapping): number[] {
  const { range, beat, staffName, ...columnIndexes } = mapping.columnIndexes;
  const usedIndexes = [
    ...Object.values(columnIndexes),
    ...(columnIndexes.staffId === undefined ? [] : [range, beat, staffName]),
  ];
  // The other columns of an export follow from its fields.
  return isOwnExport(mapping)
    ? []
    : mapping.headings.flatMap((heading, index) =>
        heading &&
        !usedIndexes.includes(index) &&
        !SERIAL_HEADING_PATTERN.test(heading)
          ? index
          : [],
      );
}
