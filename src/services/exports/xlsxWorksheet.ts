import type { ExportColumn } from '../../domain/fields/codec';
import { getColumnName } from '../../domain/imports/sheet';
import { getLocalDate, getLocalTime } from '../../domain/time/dateTime';
import { EPOCH_DATE, toSerialDate } from '../../domain/time/serialDate';
import { escapeMarkup } from '../reports/escapeMarkup';
import { getCellStyleIndex, SPREADSHEET_NAMESPACE } from './xlsxPackage';

/** In characters. */
const COLUMN_WIDTHS: Record<ExportColumn['valueType'], number> = {
  text: 20,
  longText: 50,
  number: 13,
  date: 13,
  time: 11,
  dateTime: 18,
};
/** These bound the table of shared strings. Any other text is written in its cell. */
const MAX_SHARED_COUNT_PER_COLUMN = 256;
const MAX_SHARED_TEXT_LENGTH = 500;

function encodeText(text: string): string {
  // Excel decodes _xHHHH_ as a character unless its underscore is itself encoded.
  const content = escapeMarkup(text).replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');
  return `<t${/\s/.test(content) ? ' xml:space="preserve"' : ''}>${content}</t>`;
}

/**
 * Returns a function that encodes a cell from after its reference. Compression takes most of an
 * export's time, so a repeated text is added to sharedStrings and written as its index.
 */
function createCellEncoder(
  valueType: ExportColumn['valueType'] | 'heading',
  sharedStrings: string[],
): (value: string | number) => string {
  const textStyle = `" s="${getCellStyleIndex(valueType === 'heading' ? 'heading' : 'text')}`;
  const sharedCells = new Map<string, string>();

  function encodeTextCell(text: string): string {
    if (
      sharedCells.size === MAX_SHARED_COUNT_PER_COLUMN ||
      text.length > MAX_SHARED_TEXT_LENGTH
    ) {
      return `${textStyle}" t="inlineStr"><is>${encodeText(text)}</is></c>`;
    }
    const index = sharedStrings.push(`<si>${encodeText(text)}</si>`) - 1;
    const cell = `${textStyle}" t="s"><v>${index}</v></c>`;
    sharedCells.set(text, cell);
    return cell;
  }

  function encodeDateCell(text: string): string {
    const [date, time] =
      valueType === 'time'
        ? [EPOCH_DATE, text]
        : [getLocalDate(text), getLocalTime(text)];
    const style = valueType === 'time' ? 'time' : 'dateTime';
    return `" s="${getCellStyleIndex(time ? style : 'date')}"><v>${toSerialDate(date, time || '00:00')}</v></c>`;
  }

  const isDate = ['date', 'time', 'dateTime'].includes(valueType);
  return value => {
    if (typeof value === 'number') {
      return `"><v>${value}</v></c>`;
    }
    return isDate
      ? encodeDateCell(value)
      : (sharedCells.get(value) ?? encodeTextCell(value));
  };
}

/** Encodes the XML of a worksheet whose heading row is frozen and has filters. */
export function createWorksheetEncoder<Row>(
  exportColumns: readonly Omit<ExportColumn<Row>, 'key'>[],
  sharedStrings: string[],
) {
  const columns = exportColumns.map((column, index) => ({
    ...column,
    cellStart: `<c r="${getColumnName(index)}`,
    encodeCell: createCellEncoder(column.valueType, sharedStrings),
  }));
  let rowNumber = 1;
  const getFilterRange = () =>
    `A1:${getColumnName(columns.length - 1)}${rowNumber}`;
  return {
    getFilterRange,
    encodeStart() {
      const widths = columns.map(
        ({ valueType }, index) =>
          `<col min="${index + 1}" max="${index + 1}" width="${COLUMN_WIDTHS[valueType]}" customWidth="1"/>`,
      );
      const encodeHeading = createCellEncoder('heading', sharedStrings);
      const headings = columns.map(
        ({ cellStart, heading }) => `${cellStart}1${encodeHeading(heading)}`,
      );
      return (
        `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">` +
        '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>' +
        `<cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`
      );
    },
    encodeRows(rows: readonly Row[]) {
      let xml = '';
      for (const row of rows) {
        const rowName = String(++rowNumber);
        xml += `<row r="${rowName}">`;
        for (const { cellStart, encodeCell, getValue } of columns) {
          const value = getValue(row);
          if (value !== null) {
            xml += cellStart + rowName + encodeCell(value);
          }
        }
        xml += '</row>';
      }
      return xml;
    },
    encodeEnd: () =>
      `</sheetData><autoFilter ref="${getFilterRange()}"/></worksheet>`,
  };
}
