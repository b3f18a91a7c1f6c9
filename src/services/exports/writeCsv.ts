import Papa from 'papaparse';
import type { ExportValue } from '../../domain/fields/codec';
import type { FieldRecord } from '../../domain/records/record';
import { listExportColumns } from '../../domain/reports/exportColumns';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import { forEachRecordBatch } from '../reports/forEachRecordBatch';
import { createTextOutput, type ReportJob } from '../reports/reportJob';

/** Without it, Excel reads the file in the system's code page and garbles Gujarati. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/**
 * Text that matches gets a leading apostrophe. Spreadsheets can trim spaces before a formula.
 * Text that already has such an apostrophe matches too, so that an import can remove exactly one.
 */
const FORMULA_PATTERN = /^'*(\s*[=+\-@]|[\t\r])/;

export function removeFormulaGuard(text: string): string {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function encodeRows(rows: ExportValue[][]): string {
  const text = Papa.unparse(rows, {
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
    // Quotes keep a semicolon or a tab from starting a cell where that is the list separator.
    quotes: value => typeof value === 'string',
  });
  return text + NEWLINE;
}

export async function writeCsv(
  job: ReportJob,
  selection: RecordSelection,
): Promise<void> {
  const { appendText } = await createTextOutput(job);
  const columns = listExportColumns(selection.type, job.context, job.author);
  const listValues = (record: FieldRecord) =>
    columns.map(column => column.getValue(record));
  const headings = columns.map(({ heading }) => heading);
  await appendText(BYTE_ORDER_MARK + encodeRows([headings]));
  await forEachRecordBatch(job, selection, records =>
    appendText(encodeRows(records.map(listValues))),
  );
}
