import { normalizeText } from '../parsing/normalizeText';

/** A year such as 2026, or a financial year such as 2026-27. */
const YEAR_SOURCE = '20[1-4]\\d(?:-(?:20)?[1-5]\\d)?(?!\\d)';
const YEAR_PATTERN = new RegExp(`^${YEAR_SOURCE}$`);
const NUMBER_PATTERN = new RegExp(`(${YEAR_SOURCE}|\\d+)`);
/** At most 15 digits are incremented, which a double holds exactly. */
const LAST_DIGITS_PATTERN = /\d{1,15}$/;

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
 * Increments the counter in treeNumber and keeps its width. The counter is the number that
 * advanced from previousNumber, or else the last one that is not a year. Without any, returns ''.
 */
export function incrementTreeNumber(
  treeNumber: string,
  previousNumber = '',
): string {
  const text = normalizeText(treeNumber);
  // Numbers are at the odd indexes.
  const parts = text.split(NUMBER_PATTERN);
  const previousParts = normalizeText(previousNumber).split(NUMBER_PATTERN);
  const indexes = [...parts.keys()].filter(index => index % 2 === 1).reverse();
  const counterIndex =
    indexes.find(
      index =>
        index in previousParts && incrementPart(previousParts, index) === text,
    ) ??
    indexes.find(index => !YEAR_PATTERN.test(parts[index] ?? '')) ??
    indexes[0];
  return counterIndex === undefined ? '' : incrementPart(parts, counterIndex);
}
