import type { FormatContext } from '../formatContext';
import { convertRecordToValues } from '../forms/draft';
import { formatDateTime } from '../time/formatDate';
import type { FieldDefinition, FieldName, RecordSummary } from './definition';
import {
  getDefinition,
  getFieldValue,
  getRecordDateTime,
  type FieldRecord,
} from './record';

/** Returns the label of a field. A number's label names its unit, and its value does not. */
export function formatFieldLabel(
  name: FieldName,
  { t, girthUnit }: FormatContext,
): string {
  return t(`fields.${name}`, { unit: t(`units.${girthUnit}`) });
}

/** Returns the value of field as text for users, or an empty string when it is unset. */
export function formatFieldValue(
  fields: object,
  field: FieldDefinition,
  context: FormatContext,
): string {
  const value = getFieldValue(fields, field);
  return value === null ? '' : field.codec.formatValue(value, context);
}

/** False for an unset field, empty text, a switch that is off and an implied value. */
export function isFieldSet(fields: object, field: FieldDefinition): boolean {
  const value = getFieldValue(fields, field);
  return (
    value !== null &&
    value !== '' &&
    value !== false &&
    !('impliedValue' in field && value === field.impliedValue)
  );
}

export type FilledField = FieldDefinition & { label: string; text: string };

/** Returns the set fields of record in reading order, without those that its form hides. */
export function listFilledFields(
  record: FieldRecord,
  context: FormatContext,
): FilledField[] {
  const {
    fields,
    leadingNames = [],
    getFixedInputs,
    isPlaceholder,
  } = getDefinition(record.type);
  const fixedInputs =
    getFixedInputs?.(convertRecordToValues(record, context.girthUnit)) ?? {};
  const leadingFields = leadingNames.flatMap(
    leadingName => fields.find(({ name }) => name === leadingName) ?? [],
  );
  return [...new Set([...leadingFields, ...fields])]
    .filter(
      field =>
        !field.isExportOnly &&
        !isPlaceholder?.(record, field.name) &&
        !(field.name in fixedInputs) &&
        isFieldSet(record, field),
    )
    .map(field => ({
      ...field,
      label: formatFieldLabel(field.name, context),
      text: formatFieldValue(record, field, context),
    }));
}

export function summarizeRecord(
  record: FieldRecord,
  context: FormatContext,
): RecordSummary {
  return getDefinition(record.type).getSummary(record, context);
}

export function formatRecordTime(
  record: FieldRecord,
  context: FormatContext,
): string {
  return (
    getDefinition(record.type).formatTime?.(record, context) ??
    formatDateTime(getRecordDateTime(record), context.language)
  );
}
