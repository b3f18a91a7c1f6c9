import { listExportColumns } from '../../domain/reports/exportColumns';
import { roundSum } from '../../domain/reports/recordAmounts';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import type { TotalsRow } from '../../domain/reports/totals';
import {
  createStaffTotals,
  type StaffTotalsTable,
} from '../../domain/staff/staffTotals';
import { listStaffMembers } from '../../repositories/staff/staffMemberRepository';
import { XML_DECLARATION } from '../reports/escapeMarkup';
import { forEachRecordBatch } from '../reports/forEachRecordBatch';
import { createTextOutput, type ReportJob } from '../reports/reportJob';
import { packWorkbook } from './packWorkbook';
import { buildPackageParts, getWorksheetPath } from './xlsxPackage';
import { createWorksheetEncoder } from './xlsxWorksheet';

function listTotalsColumns({ groupColumns, measures }: StaffTotalsTable) {
  return [
    ...groupColumns.map(column => ({ ...column, getValue: column.formatCell })),
    ...measures.map(({ key, heading }) => ({
      heading,
      getValue: (row: TotalsRow) => roundSum(row.getSum(key)),
    })),
  ].map(column => ({ ...column, valueType: 'text' as const }));
}

/** Streams the XML of the records' worksheet, so that no row is kept, and then packs it with the other parts. */
export async function writeXlsx(
  job: ReportJob,
  selection: RecordSelection,
): Promise<void> {
  const { services, context, author } = job;
  const { type, source } = selection;
  const members =
    source === 'staff' && (await listStaffMembers(services.database));
  const tables = members ? createStaffTotals(selection, members, context) : [];
  const sharedStrings: string[] = [];
  const columns = listExportColumns(type, context, author);
  const recordSheet = createWorksheetEncoder(columns, sharedStrings);

  const { path, appendText } = await createTextOutput(job);
  await appendText(XML_DECLARATION + recordSheet.encodeStart());
  await forEachRecordBatch(job, selection, records => {
    for (const { totals } of tables) {
      records.forEach(record => totals.addRecord(record));
    }
    return appendText(recordSheet.encodeRows(records));
  });
  await appendText(recordSheet.encodeEnd());

  const name: string = context.t(`recordTypes.${type}`);
  const sheets = [{ name, filterRange: recordSheet.getFilterRange() }];
  const totalsParts: Record<string, string> = {};
  for (const table of tables) {
    const sheet = createWorksheetEncoder(
      listTotalsColumns(table),
      sharedStrings,
    );
    totalsParts[`xl/${getWorksheetPath(sheets.length)}`] =
      sheet.encodeStart() +
      sheet.encodeRows(table.totals.listRows()) +
      sheet.encodeEnd();
    sheets.push({ name: table.title, filterRange: sheet.getFilterRange() });
  }
  await packWorkbook(services.adapters, path, `xl/${getWorksheetPath(0)}`, {
    ...totalsParts,
    ...buildPackageParts(sheets, sharedStrings),
  });
}
