import type { SqlExecutor } from '../database/database';
import {
  normalizeText,
  toComparisonKey,
} from '../domain/parsing/normalizeText';
import type { DateRange } from '../domain/time/dateRange';

const SORT_DIGIT_COUNT = 10;

/** Also drops inner spaces, so that "12 A" and "12A" are one compartment. */
export function toCompartmentKey(text: string): string {
  return toComparisonKey(text).replace(/ /g, '');
}

/** Returns each distinct compartment text of the trees in dateRange, as it was typed. */
export async function listCompartmentSpellings(
  sql: SqlExecutor,
  dateRange?: DateRange,
): Promise<string[]> {
  const rows = await sql.execute<{ spelling: string }>(
    `SELECT DISTINCT data ->> 'compartment' AS spelling FROM records
    WHERE type = 'tree' ${dateRange ? 'AND local_date BETWEEN ? AND ?' : ''}
      AND spelling IS NOT NULL`,
    dateRange ? [dateRange.startDate, dateRange.endDate] : [],
  );
  return rows.map(({ spelling }) => spelling);
}

/** Pads numbers, so that compartment 2 sorts before 12. */
function toSortKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(SORT_DIGIT_COUNT, '0'));
}

/** Returns one name for each compartment that has a tree in dateRange, in natural order. */
export async function listCompartments(
  sql: SqlExecutor,
  dateRange: DateRange,
): Promise<string[]> {
  const spellings = await listCompartmentSpellings(sql, dateRange);
  const namesByKey = new Map(
    spellings.map(text => [toCompartmentKey(text), normalizeText(text)]),
  );
  return [...namesByKey.values()]
    .filter(Boolean)
    .sort((first, second) => (toSortKey(first) < toSortKey(second) ? -1 : 1));
}
