import type { SqlExecutor } from '../database/database';
import type { OptionValue } from '../domain/records/definition';
import {
  RECORD_TYPES,
  type FieldRecord,
  type RecordType,
} from '../domain/records/record';
import { splitIntoTerms } from '../domain/search/searchTerms';
import type { DateRange } from '../domain/time/dateRange';
import { createWordCondition, type SqlCondition } from './searchCondition';

/** Bounds the size of the SQL expression when a whole paragraph is pasted into search. */
const MAX_SEARCH_WORD_COUNT = 12;

export interface RecordFilter {
  /** Undefined selects all types; searchText then has no effect. */
  type?: RecordType;
  dateRange?: DateRange;
  statuses?: readonly OptionValue[];
  compartment?: string;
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
  /** Pass as `after` to load the items that follow this one. */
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
    conditions.push({
      expression: "data ->> 'compartment' = ?",
      parameters: [compartment],
    });
  }
  if (type && searchText) {
    for (const word of splitIntoTerms(searchText).slice(
      0,
      MAX_SEARCH_WORD_COUNT,
    )) {
      conditions.push(await createWordCondition(sql, type, word));
    }
  }
  return conditions;
}

/** Loads one page by keyset, so a page deep in a list costs the same as the first. */
export async function loadRecordPage(
  sql: SqlExecutor,
  filter: RecordFilter,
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
    ...(await listFilterConditions(sql, filter)),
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
