import { normalizeText, toIdentifierKey } from '../parsing/normalizeText';
import type { TreeFields } from '../records/tree';
import { resolvePeriod } from '../time/dateRange';
import { getLocalDate } from '../time/dateTime';

/** A year such as 2026, or a financial year such as 2026-27. */
const YEAR_SOURCE = '20[1-4]\\d(?:-(?:20)?[1-5]\\d)?(?!\\d)';
const YEAR_PATTERN = new RegExp(`^${YEAR_SOURCE}$`);
const NUMBER_PATTERN = new RegExp(`(${YEAR_SOURCE}|\\d+)`);
/** At most 15 digits are incremented, which a double holds exactly. */
const LAST_DIGITS_PATTERN = /\d{1,15}$/;

type NumberedTree = Pick<
  TreeFields,
  'treeNumber' | 'compartment' | 'observedAt'
>;

function incrementPart(parts: readonly string[], counterIndex: number): string {
  return parts
    .map((part, index) =>
      index === counterIndex
        ? part.replace(LAST_DIGITS_PATTERN, digits =>
            String(Number(digits) + 1).padStart(digits.length, '0'),
          )
        : part,
    )
    .join('');
}

/**
 * Removes a final `/26` or `/26-27` from text when that is the year or financial year of
 * observedAt. It stays after the name of compartment, where it is the tree's own number.
 */
function removeShortYear(
  text: string,
  { observedAt, compartment }: NumberedTree,
): string {
  const localDate = getLocalDate(observedAt);
  const { startDate, endDate } = resolvePeriod('financialYear', localDate);
  const [year, startYear, endYear] = [localDate, startDate, endDate].map(date =>
    date.slice(2, 4),
  );
  const serial = text.replace(
    new RegExp(`/ ?(${year}|${startYear}(-${endYear})?)$`),
    '',
  );
  return toIdentifierKey(serial) === toIdentifierKey(compartment)
    ? text
    : serial;
}

/**
 * Increments the counter in the number of tree and keeps its width. The counter is the number that
 * advanced from previousNumber, or else the last one that is not a year. Without any, returns ''.
 */
export function incrementTreeNumber(
  tree: NumberedTree,
  previousNumber = '',
): string {
  const text = normalizeText(tree.treeNumber ?? '');
  // Numbers are at the odd indexes.
  const parts = text.split(NUMBER_PATTERN);
  const previousParts = normalizeText(previousNumber).split(NUMBER_PATTERN);
  const serialParts = removeShortYear(text, tree).split(NUMBER_PATTERN);
  const indexes = [...parts.keys()].filter(index => index % 2 === 1).reverse();
  const counterIndex =
    indexes.find(
      index =>
        index in previousParts && incrementPart(previousParts, index) === text,
    ) ??
    indexes.find(
      index => index in serialParts && !YEAR_PATTERN.test(parts[index] ?? ''),
    ) ??
    indexes[0];
  return counterIndex === undefined ? '' : incrementPart(parts, counterIndex);
}
