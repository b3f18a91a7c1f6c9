import type { SqlExecutor } from '../database/database';
import { toIdentifierKey } from '../domain/parsing/normalizeText';
import { RECORD_TYPES, type FieldRecord } from '../domain/records/record';
import type { RecordSelection } from '../domain/reports/recordSelection';
import type { DateRange } from '../domain/time/dateRange';
import { listSearchConditions, type SqlCondition } from './searchCondition';

/** Without a type it selects all types, and searchText then has no effect. */
export interface RecordFilter extends Partial<RecordSelection> {
  searchText?: string;
}

export type RecordCursor = readonly [
  localDate: string,
  localTime: string,
  rowId: number,
];

export interface RecordListItem {
  record: FieldRecord;
  firstPhotoId: string | null;
  /** Pass as `after`, with the same filter, to load the items that follow this one. */
  cursor: RecordCursor;
}

export interface PageRequest {
  limit: number;
  after?: RecordCursor;
  order?: 'newestFirst' | 'oldestFirst';
}

interface RecordListRow {
  data: string;
  local_date: string;
  local_time: string;
  row_id: number;
  first_photo_id: string | null;
}

function createInCondition(
  column: string,
  values: readonly string[],
): SqlCondition {
  return {
    expression: `${column} IN (${values.map(() => '?').join()})`,
    parameters: values,
  };
}

function joinConditions(conditions: readonly SqlCondition[]): SqlCondition {
  return {
    expression: conditions.map(({ expression }) => expression).join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

function createCarryOverCondition({
  startDate,
  endDate,
}: DateRange): SqlCondition {
  return {
    expression: `local_date < ? AND row_id IN (
      SELECT row_id FROM records WHERE type = 'rescue' AND status = 'in_care'
      UNION ALL
      SELECT row_id FROM records INDEXED BY rescues_by_release_date
      WHERE data ->> 'action' = 'treated_released'
        AND substr(data ->> 'releasedAt', 1, 10) BETWEEN ? AND ?)`,
    parameters: [startDate, startDate, endDate],
  };
}

async function listFilterConditions(
  sql: SqlExecutor,
  filter: RecordFilter,
): Promise<SqlCondition[]> {
  const { type, dateRange, statuses, compartment, searchText } = filter;
  const conditions = [createInCondition('type', type ? [type] : RECORD_TYPES)];
  if (dateRange) {
    conditions.push({
      expression: 'local_date BETWEEN ? AND ?',
      parameters: [dateRange.startDate, dateRange.endDate],
    });
  }
  if (statuses) {
    conditions.push(createInCondition('status', statuses));
  }
  if (compartment !== undefined) {
    conditions.push(
      createInCondition('compartment_key', [toIdentifierKey(compartment)]),
    );
  }
  if (filter.recordId !== undefined) {
    conditions.push(createInCondition('id', [filter.recordId]));
  }
  if (filter.carryOverRange) {
    conditions.push(createCarryOverCondition(filter.carryOverRange));
  }
  if (type && searchText) {
    conditions.push(...(await listSearchConditions(sql, type, searchText)));
  }
  return conditions;
}

async function selectPage(
  sql: SqlExecutor,
  filterConditions: readonly SqlCondition[],
  { limit, after, order }: PageRequest,
): Promise<RecordListItem[]> {
  const [comparison, direction] =
    order === 'oldestFirst' ? ['>', 'ASC'] : ['<', 'DESC'];
  const { expression, parameters } = joinConditions([
    ...(after
      ? [
          {
            expression: `(local_date, local_time, row_id) ${comparison} (?, ?, ?)`,
            parameters: after,
          },
        ]
      : []),
    ...filterConditions,
  ]);
  const rows = await sql.execute<RecordListRow>(
    `SELECT data, local_date, local_time, row_id,
      (SELECT id FROM photos WHERE record_id = records.id ORDER BY sort_index LIMIT 1) AS first_photo_id
    FROM records WHERE ${expression}
    ORDER BY local_date ${direction}, local_time ${direction}, row_id ${direction} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(row => ({
    record: JSON.parse(row.data),
    firstPhotoId: row.first_photo_id,
    cursor: [row.local_date, row.local_time, row.row_id],
  }));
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
  const dateRange = narrowDateRange(filter.dateRange, request);
  const conditions = await listFilterConditions(sql, { ...filter, dateRange });
  return selectPage(sql, conditions, request);
}

/** Returns a function whose each call loads the next matching records, oldest first. */
export function createRecordReader(
  sql: SqlExecutor,
  filter: RecordFilter,
): (limit: number) => Promise<FieldRecord[]> {
  let after: RecordCursor | undefined;
  return async function readRecords(limit) {
    const items = await loadRecordPage(sql, filter, {
      limit,
      after,
      order: 'oldestFirst',
    });
    after = items.at(-1)?.cursor ?? after;
    return items.map(({ record }) => record);
  };
}

export async function countMatchingRecords(
  sql: SqlExecutor,
  filter: RecordFilter,
): Promise<number> {
  const { expression, parameters } = joinConditions(
    await listFilterConditions(sql, filter),
  );
  const [row] = await sql.execute<{ record_count: number }>(
    `SELECT count(*) AS record_count FROM records WHERE ${expression}`,
    parameters,
  );
  return row?.record_count ?? 0;
}
