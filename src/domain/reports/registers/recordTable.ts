import { formatFieldLabel } from '../../records/formatRecord';
import {
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../../records/record';
import type { LabeledText, TableBlock, TableColumn } from '../reportDocument';
import { createFieldFormatter, listReportedFields } from '../reportFields';
import type { ReportContext } from '../reportRequest';
import type { RegisterColumn } from './register';

export function createSerialColumn({ t }: ReportContext): TableColumn {
  // Fits five digits.
  return {
    heading: t('reports.serialNumber'),
    widthPercent: 6.2,
    style: 'number',
  };
}

/** Returns a function that lists a record's filled fields that none of columns shows. */
export function createRemarkLister(
  type: RecordType,
  columns: readonly RegisterColumn[],
  context: ReportContext,
): (record: FieldRecord) => LabeledText[] {
  const shownNames = columns.flatMap(({ fieldNames }) => fieldNames);
  const remarkFields = listReportedFields(type, context)
    .filter(({ name }) => !shownNames.includes(name))
    .map(field => ({
      name: field.name,
      label: formatFieldLabel(field.name, context),
      formatValue: createFieldFormatter(field, context),
    }));
  return record =>
    remarkFields
      .filter(({ name }) => getFieldValue(record, name) !== false)
      .map(({ label, formatValue }) => ({ label, text: formatValue(record) }))
      .filter(({ text }) => text !== '');
}

/** Returns a function that builds a table of records. Serial numbers continue across its calls. */
export function createRecordTableBuilder(
  columns: readonly RegisterColumn[],
  context: ReportContext,
  listRemarks?: (record: FieldRecord) => LabeledText[],
): (records: readonly FieldRecord[]) => TableBlock {
  let serialNumber = 0;
  return records => ({
    kind: 'table',
    columns: [createSerialColumn(context), ...columns],
    rows: records.map(record => ({
      cells: [
        String(++serialNumber),
        ...columns.map(column => column.formatCell(record)),
      ],
      remarks: listRemarks?.(record),
    })),
  });
}
