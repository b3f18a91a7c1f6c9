import type { FormatContext } from '../formatContext';
import { formatCoordinates } from '../geo/formatCoordinates';
import { formatSpeciesName } from '../species/speciesCatalog';
import { formatDate, formatDateTime } from '../time/formatDate';
import type {
  FieldDefinition,
  FieldName,
  OptionValue,
  RecordSummary,
} from './definition';
import {
  getDefinition,
  getFieldValue,
  getRecordDateTime,
  type FieldRecord,
} from './record';
import { convertGirthToUnit } from './tree';

/** Returns the label of a field. A number's label names its unit, and its value does not. */
export function formatFieldLabel(
  name: FieldName,
  { t, girthUnit }: FormatContext,
): string {
  return t(`fields.${name}`, { unit: t(`units.${girthUnit}`) });
}

/** Returns the value of field as text for users, or an empty string when it is unset. */
export function formatFieldValue(
  record: FieldRecord,
  field: FieldDefinition,
  context: FormatContext,
): string {
  const { t, language } = context;
  const value = getFieldValue(record, field.name);
  if (value === null) {
    return '';
  }
  if (typeof value === 'object') {
    return formatCoordinates(value, context.coordinateFormat);
  }
  switch (field.kind) {
    case 'species':
      return formatSpeciesName(String(value), field.speciesKind, language);
    case 'picker':
    case 'chips':
      return t(`options.${value as OptionValue}`);
    case 'boolean':
      return t(value ? 'common.yes' : 'common.no');
    case 'girth':
      return String(convertGirthToUnit(Number(value), context.girthUnit));
    case 'date':
      return formatDate(String(value), language);
    case 'dateTime':
      return formatDateTime(String(value), language);
    default:
      return String(value);
  }
}

export interface FormattedField {
  name: FieldName;
  kind: FieldDefinition['kind'] | 'derived';
  label: string;
  /** Empty when the field is unset. */
  text: string;
}

/** Returns every field of record, derived ones included, in display order. */
export function formatRecordFields(
  record: FieldRecord,
  context: FormatContext,
): FormattedField[] {
  const { fields, derivedFields = [] } = getDefinition(record.type);
  return fields
    .flatMap((field): Omit<FormattedField, 'label'>[] => [
      {
        name: field.name,
        kind: field.kind,
        text: formatFieldValue(record, field, context),
      },
      ...derivedFields
        .filter(({ afterField }) => afterField === field.name)
        .map(({ name, formatValue }) => ({
          name,
          kind: 'derived' as const,
          text: formatValue(record, context),
        })),
    ])
    .map(field => ({ ...field, label: formatFieldLabel(field.name, context) }));
}

export function summarizeRecord(
  record: FieldRecord,
  context: FormatContext,
): RecordSummary {
  return getDefinition(record.type).getSummary(record, context);
}

/** Returns when record happened: a tour's date and hours, or any other record's date and time. */
export function formatRecordTime(
  record: FieldRecord,
  { language }: FormatContext,
): string {
  if (record.type !== 'tourDiary') {
    return formatDateTime(getRecordDateTime(record), language);
  }
  const date = formatDate(record.date, language);
  return record.isLeave
    ? date
    : `${date}, ${record.startTime}–${record.endTime}`;
}
