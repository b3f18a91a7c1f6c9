import { isFieldSet } from '../../records/formatRecord';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../../records/record';
import type { LabeledText, TableBlock, TableColumn } from '../reportDocument';
import { listReportedFields } from '../reportFields';
import type { ReportContext } from '../reportRequest';
import type { RegisterColumn } from './register';

export function createSerialColumn({ t }: ReportContext): TableColumn {
  return {
    heading: t('reports.serialNumber'),
    widthPercent: 4.5,
    style: 'number',
  };
}

/** Returns a function that lists a record's filled fields that none of columns shows. */
export function createRemarkLister(
  type: RecordType,
  columns: readonly RegisterColumn[],
  context: ReportContext,
): (record: FieldRecord) => LabeledText[] {
  const { isPlaceholder } = getDefinition(type);
  const shownNames = columns.flatMap(({ fieldNames }) => fieldNames);
  const remarkFields = listReportedFields(type, context).filter(
    ({ name }) => !shownNames.includes(name),
  );
  return record =>
    remarkFields
      .filter(
        field =>
          isFieldSet(record, field) && !isPlaceholder?.(record, field.name),
      )
      .map(field => ({
        label: field.label,
        text: field.formatValue(getFieldValue(record, field)),
      }));
}

/** Returns a function that builds a table of records. Serial numbers continue across its calls. */
export function createRecordTableBuilder(
  columns: readonly RegisterColumn[],
  context: ReportContext,
  listRemarks?: (record: FieldRecord) => LabeledText[],
): (records: readonly FieldRecord[]) => TableBlock {
  const tableColumns = [createSerialColumn(context), ...columns];
  let serialNumber = 0;
  return records => ({
    kind: 'table',
    columns: tableColumns,
    rows: records.map(record => ({
      cells: [
        String(++serialNumber),
        ...columns.map(column => column.formatCell(record)),
      ],
      remarks: listRemarks?.(record),
    })),
  });
}
