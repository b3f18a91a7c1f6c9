import type { SqlExecutor } from '../../database/database';
import { toIdentifierKey } from '../../domain/parsing/normalizeText';
import {
  getInputField,
  getValueKey,
  type FieldMatch,
} from '../../domain/records/fieldMatch';
import { RECORD_TYPES, type RecordType } from '../../domain/records/record';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import type { DateRange } from '../../domain/time/dateRange';
import {
  listSearchConditions,
  type SqlCondition,
} from '../search/searchCondition';
import { parseStaffRow } from '../staff/staffRecordRepository';
import { parseRecordRow } from './recordRepository';

/** Without a type it selects all types. searchText applies only to own records of one type. */
export interface RecordFilter extends Partial<RecordSelection> {
  searchText?: string;
  /** Has no effect without a type. */
  fieldMatch?: FieldMatch;
}

const SOURCES = {
  own: {
    tableName: 'records',
    recordPath: '$',
    parseRow: parseRecordRow,
  },
  staff: {
    tableName: 'staff_records',
    recordPath: '$.copies[0].content.record',
    parseRow: parseStaffRow,
  },
};

/** A row with malformed JSON gives NULL, and so matches no value. */
const FIELD_TEXT = "iif(json_valid(data), ifnull(data ->> ?, '') || '', NULL)";

/** Returns the condition for the rows of scope whose field name has any spelling of value. */
async function loadFieldCondition(
  sql: SqlExecutor,
  { tableName, recordPath }: ReturnType<typeof getSource>,
  type: RecordType,
  scope: SqlCondition,
  { name, value }: FieldMatch,
): Promise<SqlCondition> {
  if (name === 'compartment') {
    return {
      expression: 'compartment_key = ?',
      parameters: [toIdentifierKey(value)],
    };
  }
  const field = getInputField(type, name);
  const valueKey = getValueKey(field, value);
  const path = `${recordPath}.${name}`;
  const rows = await sql.execute<{ text: string | null }>(
    `SELECT DISTINCT ${FIELD_TEXT} AS text FROM ${tableName} WHERE ${scope.expression}`,
    [path, ...scope.parameters],
  );
  const spellings = rows
    .flatMap(({ text }) => text ?? [])
    .filter(text => getValueKey(field, text) === valueKey);
  return {
    expression: `${FIELD_TEXT} IN (SELECT value FROM json_each(?))`,
    parameters: [path, JSON.stringify(spellings)],
  };
}

export function getSource({ source = 'own' }: RecordFilter) {
  return SOURCES[source];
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

export function joinConditions(
  conditions: readonly SqlCondition[],
): SqlCondition {
  return {
    expression: conditions.map(({ expression }) => expression).join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

function createCarryOverCondition(
  tableName: string,
  { startDate, endDate }: DateRange,
): SqlCondition {
  return {
    expression: `local_date < ? AND row_id IN (
      SELECT row_id FROM ${tableName}, json_each(care_periods) AS period
      WHERE care_end_date >= ? AND period.value ->> 'endDate' >= ? AND period.value ->> 'startDate' <= ?)`,
    parameters: [startDate, startDate, startDate, endDate],
  };
}

export async function listFilterConditions(
  sql: SqlExecutor,
  filter: RecordFilter,
): Promise<SqlCondition[]> {
  const { type, dateRange, statuses, compartment, searchText } = filter;
  const conditions = [createInCondition('type', type ? [type] : RECORD_TYPES)];
  const { tableName } = getSource(filter);
  if (filter.memberId !== undefined) {
    // The unary plus keeps SQLite on the index of dates.
    conditions.push({
      expression: '+id GLOB ?',
      parameters: [`${filter.memberId}-*`],
    });
  }
  if (dateRange) {
    conditions.push({
      expression: 'local_date BETWEEN ? AND ?',
      parameters: [dateRange.startDate, dateRange.endDate],
    });
  }
  if (statuses) {
    conditions.push(createInCondition('status', statuses));
  }
  if (filter.tallyId !== undefined) {
    conditions.push({
      // The subquery makes SQLite use trees_by_tally, and not scan all trees in date order.
      expression: `row_id IN (SELECT row_id FROM ${tableName} WHERE tally_id = ?)`,
      parameters: [filter.tallyId],
    });
  }
  if (compartment !== undefined) {
    conditions.push(
      createInCondition('compartment_key', [toIdentifierKey(compartment)]),
    );
  }
  if (filter.recordId !== undefined) {
    conditions.push(createInCondition('id', [filter.recordId]));
  }
  if (filter.recordIds) {
    conditions.push({
      expression: 'id IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(filter.recordIds)],
    });
  }
  if (filter.carryOverRange) {
    conditions.push(createCarryOverCondition(tableName, filter.carryOverRange));
  }
  if (type && searchText && filter.source !== 'staff') {
    conditions.push(...(await listSearchConditions(sql, type, searchText)));
  }
  if (type && filter.fieldMatch) {
    const source = getSource(filter);
    const scope = joinConditions(conditions);
    conditions.push(
      await loadFieldCondition(sql, source, type, scope, filter.fieldMatch),
    );
  }
  return conditions;
}
