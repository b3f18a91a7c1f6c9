import type { FieldName } from '../../records/definition';
import { formatFieldLabel } from '../../records/formatRecord';
import {
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../../records/record';
import { getLocalDate, getLocalTime } from '../../time/dateTime';
import { formatDate } from '../../time/formatDate';
import type { TableColumn } from '../reportDocument';
import {
  cacheResults,
  createFieldFormatter,
  listReportedFields,
} from '../reportFields';
import type { ReportContext } from '../reportRequest';
import type { RegisterColumn } from './register';

export const DATE_WIDTH_PERCENT = 12;
/** Fits one coordinate in degrees, minutes and seconds. */
const LOCATION_WIDTH_PERCENT = 13;

/** Returns the functions that build register columns from the definition of type. */
export function createColumnFactory(type: RecordType, context: ReportContext) {
  const formatters = new Map(
    listReportedFields(type, context).map(field => [
      field.name,
      createFieldFormatter(field, context),
    ]),
  );
  const formatLocalDate = cacheResults((localDate: string) =>
    formatDate(localDate, context.language),
  );

  /** Returns an empty string for a field that is unset or left out of the report. */
  function formatField(record: FieldRecord, name: FieldName): string {
    return formatters.get(name)?.(record) ?? '';
  }

  /** Shows each field on its own line. The heading defaults to the first field's label. */
  function createColumn(
    fieldNames: readonly [FieldName, ...FieldName[]],
    layout: Partial<TableColumn> = {},
  ): RegisterColumn {
    return {
      heading: formatFieldLabel(fieldNames[0], context),
      ...layout,
      fieldNames,
      formatCell: record => fieldNames.map(name => formatField(record, name)),
    };
  }

  function createDateTimeColumn(name: FieldName): RegisterColumn {
    return {
      ...createColumn([name], { widthPercent: DATE_WIDTH_PERCENT }),
      formatCell(record) {
        const dateTime = getFieldValue(record, name);
        return typeof dateTime === 'string'
          ? [formatLocalDate(getLocalDate(dateTime)), getLocalTime(dateTime)]
          : '';
      },
    };
  }

  return {
    formatField,
    formatLocalDate,
    createColumn,
    createDateTimeColumn,
    /** Empty when the report omits coordinates. */
    locationColumns: formatters.has('location')
      ? [createColumn(['location'], { widthPercent: LOCATION_WIDTH_PERCENT })]
      : [],
  };
}
