import { cacheResults } from '../collections';
import { locationCodec } from '../fields/locationCodec';
import { formatFieldLabel } from '../records/formatRecord';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../records/record';
import { containsLocation } from '../sharing/locationPrivacy';
import type { ReportContext } from './reportRequest';

/** Returns the fields of type that the report has, each with its label and formatter. */
export function listReportedFields(type: RecordType, context: ReportContext) {
  const fields = getDefinition(type).fields.filter(
    ({ codec, isExportOnly }) =>
      !(context.omitsCoordinates && codec === locationCodec) &&
      !(isExportOnly && context.format === 'pdf'),
  );
  return fields.map(field => {
    const { name, codec } = field;
    const toText = (value: unknown) =>
      value === null ? '' : codec.formatValue(value, context);
    const formatValue = codec.isCacheable ? cacheResults(toText) : toText;
    return { ...field, label: formatFieldLabel(name, context), formatValue };
  });
}

/** When the report omits coordinates, replaces each typed text that holds a position or a link. */
export function redactTypedLocations(
  record: FieldRecord,
  { t, omitsCoordinates }: Pick<ReportContext, 't' | 'omitsCoordinates'>,
): FieldRecord {
  if (!omitsCoordinates) {
    return record;
  }
  const replacements = getDefinition(record.type)
    .fields.filter(
      field =>
        !field.deriveValue &&
        !field.isExportOnly &&
        ['text', 'multiline'].includes(field.codec.control.type) &&
        containsLocation(String(getFieldValue(record, field))),
    )
    .map(({ name }) => [name, t('reports.redactedText')]);
  return { ...record, ...Object.fromEntries(replacements) };
}

export function formatTypeCounts(
  typeCounts: readonly { type: RecordType; count: number }[],
  t: ReportContext['t'],
): string {
  return typeCounts
    .map(({ type, count }) => `${t(`recordTypes.${type}`)}\u00A0${count}`)
    .join(' · ');
}
