import type { FieldName } from '../../records/definition';
import { formatFieldLabel } from '../../records/formatRecord';
import {
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../../records/record';
import { getLocalDate, getLocalTime } from '../../time/dateTime';
import { formatDate } from '../../time/formatDate';
import { listReportedFields } from '../reportFields';
import type { ReportContext } from '../reportRequest';
import type { RegisterColumn } from './register';

export const DATE_WIDTH_PERCENT = 10.5;
/** Fits one coordinate in degrees, minutes and seconds. */
const LOCATION_WIDTH_PERCENT = 13;

/** Returns the functions that build register columns from the definition of type. */
export function createColumnFactory<Type extends RecordType>(
  type: Type,
  context: ReportContext,
) {
  type Column = RegisterColumn<FieldRecord<Type>>;
  const fields = new Map(
    listReportedFields(type, context).map(field => [field.name, field]),
  );
  const formatLocalDate = (localDate: string) =>
    formatDate(localDate, context.language, context.datePattern);

  /** Returns an empty string for a field that is unset or left out of the report. */
  function formatField(record: object, name: FieldName): string {
    const field = fields.get(name);
    return field ? field.formatValue(getFieldValue(record, field)) : '';
  }

  /** By default, it shows each field on its own line under the first field's label. */
  function createColumn(
    fieldNames: readonly [FieldName, ...FieldName[]],
    overrides: Partial<Column> = {},
  ): Column {
    return {
      heading: formatFieldLabel(fieldNames[0], context),
      fieldNames,
      formatCell: record => fieldNames.map(name => formatField(record, name)),
      ...overrides,
    };
  }

  function createDateTimeColumn(name: FieldName): Column {
    return createColumn([name], {
      widthPercent: DATE_WIDTH_PERCENT,
      formatCell(record) {
        const dateTime = getFieldValue(record, { name }) as string | null;
        return dateTime
          ? [formatLocalDate(getLocalDate(dateTime)), getLocalTime(dateTime)]
          : '';
      },
    });
  }

  return {
    formatField,
    formatLocalDate,
    createColumn,
    createDateTimeColumn,
    /** Empty when the report omits coordinates. */
    locationColumns: fields.has('location')
      ? [createColumn(['location'], { widthPercent: LOCATION_WIDTH_PERCENT })]
      : [],
  };
}
