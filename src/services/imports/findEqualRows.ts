import type { SqlExecutor } from '../../database/database';
import { cacheResults, splitIntoChunks } from '../../domain/collections';
import type { FormatContext } from '../../domain/formatContext';
import type { AcceptedRow } from '../../domain/imports/readRegister';
import { getIncidentId } from '../../domain/incidents/incident';
import {
  getDefinition,
  type RecordFields,
  type RecordType,
} from '../../domain/records/record';
import { listValueColumns } from '../../domain/reports/exportColumns';
import { createDefaultOptions } from '../../domain/reports/reportRequest';
import {
  getMemberId,
  getRecordAuthor,
  type RecordAuthor,
} from '../../domain/staff/staffRecord';
import { getLocalDate } from '../../domain/time/dateTime';
import {
  BATCH_LENGTH,
  readRecordBatches,
} from '../../repositories/records/recordListRepository';
import { yieldToUi } from '../tasks/cancellation';

interface Comparison {
  type: RecordType;
  source: 'own' | 'staff';
  context: FormatContext;
  /** The records that a row already matches by id. */
  excludedIds: ReadonlySet<string>;
  signal?: AbortSignal;
}

/**
 * Returns the rows that would be exported like a stored record of their author, as in a corrected
 * copy of a file or an export without ids, each with getIncidentId of that record. A record matches
 * at most one row, because two trees can be equal.
 */
export async function findEqualRows(
  sql: SqlExecutor,
  rows: readonly AcceptedRow[],
  { type, source, context, excludedIds, signal }: Comparison,
): Promise<Map<AcceptedRow, string>> {
  const { fields: definedFields, getDateTime } = getDefinition(type);
  const dates = [
    ...new Set(rows.map(({ fields }) => getLocalDate(getDateTime(fields)))),
  ].sort();
  const dateRange = { startDate: dates[0] ?? '', endDate: dates.at(-1) ?? '' };
  // The app assigns the ids, so they differ between two imports of one row.
  const columns = listValueColumns(type, {
    ...context,
    ...createDefaultOptions(context),
    omitsCoordinates: false,
  }).filter(
    ({ key }) => !definedFields.find(({ name }) => name === key)?.isExportOnly,
  );
  const getCachedMemberId = cacheResults(getMemberId);
  const toKey = (fields: RecordFields, author?: RecordAuthor | null) =>
    [
      source === 'staff' && getCachedMemberId(author?.staffId ?? ''),
      ...columns.map(column => column.getValue(fields)),
    ].join('\0');

  const incidentIdsByKey = new Map<string, string[]>();
  const filter = { type, source, dateRange };
  await readRecordBatches(sql, filter, new Map(), records => {
    for (const record of records.filter(({ id }) => !excludedIds.has(id))) {
      const key = toKey(record, getRecordAuthor(record));
      const incidentIds = incidentIdsByKey.get(key) ?? [];
      incidentIds.push(getIncidentId(record));
      incidentIdsByKey.set(key, incidentIds);
    }
    return yieldToUi(signal);
  });

  const incidentIdsByRow = new Map<AcceptedRow, string>();
  for (const batch of splitIntoChunks(
    incidentIdsByKey.size > 0 ? rows : [],
    BATCH_LENGTH,
  )) {
    for (const row of batch) {
      const incidentId = incidentIdsByKey
        .get(toKey(row.fields, row.author))
        ?.pop();
      if (incidentId) {
        incidentIdsByRow.set(row, incidentId);
      }
    }
    await yieldToUi(signal);
  }
  return incidentIdsByRow;
}
