import Papa from 'papaparse';
import type { RecordType } from '../../domain/records/record';
import {
  listExportColumns,
  type ExportValue,
} from '../../domain/reports/exportColumns';
import type { ReportContext } from '../../domain/reports/reportRequest';
import type { ExportEncoder } from './exportEncoder';

/** Without it, Excel reads the file in the system's code page and garbles Gujarati. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/** Text that matches gets a leading apostrophe. Spreadsheets can trim spaces before a formula. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function encodeRows(rows: ExportValue[][]): string {
  const text = Papa.unparse(rows, {
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
    // Quotes keep a semicolon or a tab from starting a cell where that is the list separator.
    quotes: value => typeof value === 'string',
  });
  return text && text + NEWLINE;
}

export function createCsvEncoder(
  type: RecordType,
  context: ReportContext,
): ExportEncoder {
  const columns = listExportColumns(type, context);
  return {
    encoding: 'utf8',
    encodeStart: () =>
      BYTE_ORDER_MARK + encodeRows([columns.map(({ heading }) => heading)]),
    encodeRecords: records =>
      encodeRows(
        records.map(record => columns.map(column => column.getValue(record))),
      ),
    encodeEnd: () => '',
  };
}
