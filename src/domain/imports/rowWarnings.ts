import { isInGujarat } from '../location/location';
import { hasDayPeriod } from '../parsing/parseTime';
import {
  getDefinition,
  getFieldValue,
  type RecordFields,
} from '../records/record';
import { getLocalDate, getLocalTime } from '../time/dateTime';
import { isOwnExport, type ColumnMapping } from './columnMapping';
import { listFieldColumns, listImportFields } from './importColumns';
import { TYPE_RULES, type RowTexts, type WarningCode } from './typeRules';

/** True for a claim or rescue that has its initial status only because the file gives none. */
function hasAssumedStatus(
  { type, constants }: ColumnMapping,
  fields: RecordFields,
  texts: RowTexts,
): boolean {
  const { status } = getDefinition(type);
  return (
    status !== undefined &&
    !(texts[status.name] ?? constants[status.name]) &&
    getFieldValue(fields, status) === status.options[0]
  );
}

export function findWarning(
  mapping: ColumnMapping,
  fields: RecordFields,
  texts: RowTexts,
  today: string,
): WarningCode | null {
  const { type } = mapping;
  if (getLocalDate(getDefinition(type).getDateTime(fields)) > today) {
    return 'futureDate';
  }
  if (fields.location && !isInGujarat(fields.location)) {
    return 'outsideGujarat';
  }
  return (
    TYPE_RULES[type].findWarning?.(fields) ??
    (hasAssumedStatus(mapping, fields, texts) ? 'assumedStatus' : null)
  );
}

/** Finds times such as 2:30, which can mean the afternoon in a file that never uses the 24-hour clock. */
export function createClockInspector<Row extends { fields: RecordFields }>(
  mapping: ColumnMapping,
) {
  const timeFields = listImportFields(mapping.type).filter(({ codec }) =>
    ['time', 'dateTime'].includes(codec.control.type),
  );
  const nightRows = new Set<Row>();
  let uses24Hours = isOwnExport(mapping);
  return {
    inspectRow(row: Row, texts: RowTexts): void {
      for (const field of uses24Hours ? [] : timeFields) {
        const value = String(getFieldValue(row.fields, field) ?? '');
        const time =
          field.codec.control.type === 'time' ? value : getLocalTime(value);
        if (
          time &&
          !listFieldColumns(field).some(({ key }) =>
            hasDayPeriod(texts[key] ?? ''),
          )
        ) {
          uses24Hours ||= time >= '13:00';
          if (time >= '01:00' && time < '06:00') {
            nightRows.add(row);
          }
        }
      }
    },
    listAmbiguousRows: () => (uses24Hours ? [] : [...nightRows]),
  };
}
