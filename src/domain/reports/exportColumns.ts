import { MESSAGES, type Language } from '../../i18n/messages';
import type { ExportColumn } from '../fields/codec';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordFields,
  type RecordType,
} from '../records/record';
import { getRecordAuthor, type RecordAuthor } from '../staff/staffRecord';
import { listReportedFields } from './reportFields';
import type { ReportContext } from './reportRequest';
import { findRecordPosting, type ReportAuthor } from './staffBlocks';

/** The columns that say whose row it is, and which. They follow those of the fields. */
export const SOURCE_KEYS = [
  'staffName',
  'staffId',
  'range',
  'beat',
  'recordId',
] as const;
export type SourceKey = (typeof SOURCE_KEYS)[number];

export function getSourceHeadings(
  language: Language,
): Record<SourceKey, string> {
  const { staffName, recordId } = MESSAGES[language].imports;
  const { staffId, range, beat } = MESSAGES[language].profile;
  return { staffName, staffId, range, beat, recordId };
}

/** Returns the columns for every field in the definition of type, in display order. */
export function listValueColumns(
  type: RecordType,
  context: ReportContext,
): ExportColumn<RecordFields>[] {
  const { isPlaceholder } = getDefinition(type);
  return listReportedFields(type, context).flatMap(field => {
    const { name, codec, label, formatValue } = field;
    const textColumn: ExportColumn = {
      key: name,
      heading: label,
      valueType: 'text',
      getValue: value => formatValue(value) || null,
    };
    const columns = codec.listExportColumns?.(textColumn, context);
    return (columns ?? [textColumn]).map(column => ({
      ...column,
      getValue(record: RecordFields) {
        const value = getFieldValue(record, field);
        return value === null || isPlaceholder?.(record, name)
          ? null
          : column.getValue(value);
      },
    }));
  });
}

/** A record that another person sent has its own author, and any other has that of the report. */
export function listExportColumns(
  type: RecordType,
  context: ReportContext,
  reportAuthor: ReportAuthor,
): ExportColumn<FieldRecord>[] {
  const getPerson = (record: FieldRecord) =>
    getRecordAuthor(record) ?? reportAuthor.profile;
  const getPosting = (
    record: FieldRecord,
  ): Pick<RecordAuthor, 'range' | 'beat'> =>
    getRecordAuthor(record) ?? findRecordPosting(reportAuthor, record);
  const getters: Record<SourceKey, (record: FieldRecord) => string | null> = {
    staffName: record => getPerson(record).name,
    staffId: record => getPerson(record).staffId,
    range: record => getPosting(record).range || null,
    beat: record => getPosting(record).beat || null,
    recordId: record => record.id,
  };
  const headings = getSourceHeadings(context.language);
  return [
    ...listValueColumns(type, context),
    ...SOURCE_KEYS.map(key => ({
      key,
      heading: headings[key],
      valueType: 'text' as const,
      getValue: getters[key],
    })),
  ];
}
