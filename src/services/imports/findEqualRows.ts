import type { SqlExecutor } from '../../database/database';
import { splitIntoChunks } from '../../domain/collections';
import type { FormatContext } from '../../domain/formatContext';
import type { AcceptedRow } from '../../domain/imports/readRegister';
import {
  getDefinition,
  type RecordFields,
  type RecordType,
} from '../../domain/records/record';
import { listValueColumns } from '../../domain/reports/exportColumns';
import { createDefaultOptions } from '../../domain/reports/reportRequest';
import { getLocalDate } from '../../domain/time/dateTime';
import {
  BATCH_LENGTH,
  readRecordBatches,
} from '../../repositories/records/recordListRepository';
import { yieldToUi } from '../tasks/cancellation';

interface Comparison {
  type: RecordType;
  context: FormatContext;
  /** The records that a row already matches by id. */
  excludedIds: ReadonlySet<string>;
  signal?: AbortSignal;
}

/**
 * Returns the rows that would be exported like a stored record, as in a corrected copy of a file
 * or an export without ids. A record matches at most one row, because two trees can be equal.
 */
export async function findEqualRows(
  sql: SqlExecutor,
  rows: readonly AcceptedRow[],
  { type, context, excludedIds, signal }: Comparison,
): Promise<Set<AcceptedRow>> {
  const { getDateTime } = getDefinition(type);
  const dates = [
    ...new Set(rows.map(({ fields }) => getLocalDate(getDateTime(fields)))),
  ].sort();
  const dateRange = { startDate: dates[0] ?? '', endDate: dates.at(-1) ?? '' };
  const columns = listValueColumns(type, {
    ...context,
    ...createDefaultOptions(context),
    omitsCoordinates: false,
  });
  const toKey = (fields: RecordFields) =>
    columns.map(column => column.getValue(fields)).join('\0');

  const countsByKey = new Map<string, number>();
  await readRecordBatches(sql, { type, dateRange }, new Map(), records => {
    for (const key of records
      .filter(({ id }) => !excludedIds.has(id))
      .map(toKey)) {
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    }
    return yieldToUi(signal);
  });

  const equalRows = new Set<AcceptedRow>();
  for (const batch of splitIntoChunks(
    countsByKey.size > 0 ? rows : [],
    BATCH_LENGTH,
  )) {
    for (const row of batch) {
      const key = toKey(row.fields);
      const count = countsByKey.get(key);
      if (count) {
        countsByKey.set(key, count - 1);
        equalRows.add(row);
      }
    }
    await yieldToUi(signal);
  }
  return equalRows;
}
