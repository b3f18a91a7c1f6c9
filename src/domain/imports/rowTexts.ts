import { normalizeText } from '../parsing/normalizeText';
import { findDateReadings } from '../parsing/parseDate';
import { isOwnExport, type ColumnMapping } from './columnMapping';
import type { SheetRow } from './sheet';
import type { RowTexts } from './typeRules';

const TOTAL_WORDS =
  '(grand |sub[ -]?)?totals?|(એકંદર |પેટા )?ક[ુૂ]લ( સરવાળો)?|એકંદરે?|સરવાળો|ટોટલ';
const TOTAL_LABEL_PATTERN = new RegExp(`^(${TOTAL_WORDS})[ .:=-]*$`, 'i');
const TOTAL_WORD_PATTERN = new RegExp(`(^| )(${TOTAL_WORDS})($|[ .:(])`, 'i');
const WORD_PATTERN = /[a-z\u0A80-\u0AE3]/i;
const BLANK_PATTERN = /^([-–—_.\u200B-\u200F]+|n[./]?a\.?|nil|null|ન[િી]લ)$/i;
const DITTO_PATTERN =
  /^[-– ]*(["“”〃]|''|,,|do|ditto|same as above|સદર|એજન|ઉપર મુજબ)[-–. ]*$/i;

function isTotalRow({ cells }: SheetRow): boolean {
  const label = cells.find(text => TOTAL_WORD_PATTERN.test(text));
  return (
    label !== undefined &&
    (TOTAL_LABEL_PATTERN.test(label) ||
      (label === cells.find(text => WORD_PATTERN.test(text)) &&
        !cells.some(text => findDateReadings(text)?.date)))
  );
}

/** A printed form numbers its columns 1, 2, 3 below the headings. */
function isNumberingRow({ cells }: SheetRow): boolean {
  return cells
    .filter(Boolean)
    .every(
      (text, index) =>
        text.length < 6 &&
        normalizeText(text).replace(/[().-]/g, '') === String(index + 1),
    );
}

/** Returns a function that is false for a total, and for headings that are repeated on a later page. */
export function createEntryFilter(
  rows: readonly SheetRow[],
  mapping: ColumnMapping,
): (row: SheetRow) => boolean {
  const toKey = ({ cells }: SheetRow) => cells.join('');
  const headingKeys = new Set(
    rows.slice(0, mapping.headingRowIndex + 1).map(toKey),
  );
  const isExact = isOwnExport(mapping);
  return row =>
    !headingKeys.has(toKey(row)) &&
    ((isExact && Boolean(row.cells[mapping.columnIndexes.recordId ?? -1])) ||
      !(isTotalRow(row) || isNumberingRow(row)));
}

/** Returns a function that must get the rows in order, because a ditto mark repeats the cell above. */
export function createTextReader(
  mapping: ColumnMapping,
): (row: SheetRow) => RowTexts {
  const columns = Object.entries(mapping.columnIndexes).map(
    ([key, columnIndex = -1]) => ({ key, columnIndex }),
  );
  const isExact = isOwnExport(mapping);
  let previousTexts: RowTexts = {};
  return ({ cells }) => {
    const texts: RowTexts = {};
    for (const { key, columnIndex } of columns) {
      const text = cells[columnIndex];
      if (text && (isExact || !BLANK_PATTERN.test(text))) {
        texts[key] =
          !isExact && DITTO_PATTERN.test(text) ? previousTexts[key] : text;
      }
    }
    previousTexts = texts;
    return texts;
  };
}
