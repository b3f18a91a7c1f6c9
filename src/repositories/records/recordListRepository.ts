import type { SqlExecutor } from '../../database/database';
import type { FieldRecord } from '../../domain/records/record';
import {
  isDamaged,
  type DamagedRecord,
} from '../../domain/storage/storedRecord';
import type { DateRange } from '../../domain/time/dateRange';
import {
  getSource,
  joinConditions,
  listFilterConditions,
  type RecordFilter,
} from './filterConditions';
import type { RecordRow } from './recordRepository';

export type { RecordFilter };

export type RecordCursor = readonly [
  localDate: string,
  localTime: string,
  rowId: number,
];

export interface RecordListItem {
  record: FieldRecord | DamagedRecord;
  firstPhotoId: string | null;
  /** Pass as `after`, with the same filter, to load the items that follow this one. */
  cursor: RecordCursor;
}

/** SQLite reads a negative LIMIT as none. */
export const NO_LIMIT = -1;

export interface PageRequest {
  limit: number;
  after?: RecordCursor;
  order?: 'newestFirst' | 'oldestFirst';
}

interface RecordListRow extends RecordRow {
  local_date: string;
  local_time: string;
  row_id: number;
}

async function selectMatchingRows<Row>(
  sql: SqlExecutor,
  filter: RecordFilter,
  columns: string,
  orderClause = '',
): Promise<Row[]> {
  const { expression, parameters } = joinConditions(
    await listFilterConditions(sql, filter),
  );
  return sql.execute<Row>(
    `SELECT ${columns} FROM ${getSource(filter).tableName} WHERE ${expression} ${orderClause}`,
    parameters,
  );
}

/** SQLite seeks by one bound on each side, and would prefer that of dateRange to the cursor. */
function narrowDateRange(
  dateRange: DateRange | undefined,
  { after, order }: PageRequest,
): DateRange | undefined {
  const boundName = order === 'oldestFirst' ? 'startDate' : 'endDate';
  return dateRange && after
    ? { ...dateRange, [boundName]: after[0] }
    : dateRange;
}

/** Loads one page by keyset, so a page deep in a list costs the same as the first. */
export async function loadRecordPage(
  sql: SqlExecutor,
  filter: RecordFilter,
  request: PageRequest,
): Promise<RecordListItem[]> {
  const { limit, after, order } = request;
  const { tableName, parseRow } = getSource(filter);
  const [comparison, direction] =
    order === 'oldestFirst' ? ['>', 'ASC'] : ['<', 'DESC'];
  const dateRange = narrowDateRange(filter.dateRange, request);
  const conditions = await listFilterConditions(sql, { ...filter, dateRange });
  if (after) {
    conditions.unshift({
      expression: `(local_date, local_time, row_id) ${comparison} (?, ?, ?)`,
      parameters: after,
    });
  }
  const { expression, parameters } = joinConditions(conditions);
  const rows = await sql.execute<RecordListRow>(
    `SELECT id, type, data, local_date, local_time, row_id FROM ${tableName} WHERE ${expression}
    ORDER BY local_date ${direction}, local_time ${direction}, row_id ${direction} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(row => {
    const { record, photos } = parseRow(row);
    return {
      record,
      firstPhotoId: photos[0]?.id ?? null,
      cursor: [row.local_date, row.local_time, row.row_id],
    };
  });
}

/** Bounds both the memory in use and the time between two yields to the UI. */
export const BATCH_LENGTH = 250;

/** Passes the matching records to handleBatch, oldest first. A damaged one is added to damagedRecords instead. */
export async function readRecordBatches(
  sql: SqlExecutor,
  filter: RecordFilter,
  damagedRecords: Map<string, DamagedRecord>,
  handleBatch: (records: FieldRecord[]) => unknown,
): Promise<void> {
  const unreadIds = filter.recordIds && (await listMatchingIds(sql, filter));
  let items: RecordListItem[] = [];
  do {
    items = await loadRecordPage(
      sql,
      // Each page binds only its own ids; binding all would make a long selection quadratic.
      { ...filter, recordIds: unreadIds?.splice(0, BATCH_LENGTH) },
      {
        limit: BATCH_LENGTH,
        after: items.at(-1)?.cursor,
        order: 'oldestFirst',
      },
    );
    const records: FieldRecord[] = [];
    for (const { record } of items) {
      if (isDamaged(record)) {
        damagedRecords.set(record.id, record);
      } else {
        records.push(record);
      }
    }
    if (records.length > 0) {
      await handleBatch(records);
    }
  } while (items.length === BATCH_LENGTH);
}

/** Returns the ids of all matching records, oldest first. */
export async function listMatchingIds(
  sql: SqlExecutor,
  filter: RecordFilter,
): Promise<string[]> {
  const rows = await selectMatchingRows<{ id: string }>(
    sql,
    filter,
    'id',
    'ORDER BY local_date, local_time, row_id',
  );
  return rows.map(({ id }) => id);
}

export async function countMatchingRecords(
  sql: SqlExecutor,
  filter: RecordFilter,
): Promise<number> {
  const [row] = await selectMatchingRows<{ record_count: number }>(
    sql,
    filter,
    'count(*) AS record_count',
  );
  return row?.record_count ?? 0;
}

/** Returns the dates of the first and the last matching record, or null when none matches. */
export async function findMatchingDateRange(
  sql: SqlExecutor,
  filter: RecordFilter,
): Promise<DateRange | null> {
  const [dateRange] = await selectMatchingRows<DateRange>(
    sql,
    filter,
    'min(local_date) AS startDate, max(local_date) AS endDate',
  );
  return dateRange?.startDate ? dateRange : null;
}
