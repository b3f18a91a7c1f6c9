import { millisecondsInDay } from 'date-fns/constants';
import type {
  ExportColumn,
  ExportValue,
} from '../../domain/reports/exportColumns';
import { getLocalDate, getLocalTime } from '../../domain/time/dateTime';
import { escapeMarkup } from '../reports/escapeMarkup';
import { XML_DECLARATION, type ExportEncoder } from './exportEncoder';
import {
  getCellStyleIndex,
  SPREADSHEET_NAMESPACE,
  type CellStyleName,
} from './xlsxPackage';

/** Day 0 of Excel's 1900 date system. */
const EPOCH_DATE = '1899-12-30';
const EPOCH_MS = Date.parse(EPOCH_DATE);
const SERIAL_DATE_SCALE = 1e10;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** In characters. */
const COLUMN_WIDTHS: Record<ExportColumn['valueType'], number> = {
  text: 20,
  longText: 50,
  number: 13,
  date: 13,
  time: 11,
  dateTime: 18,
};

/** Returns A for 0, Z for 25 and AA for 26. */
function getColumnName(columnIndex: number): string {
  const quotient = Math.floor(columnIndex / COLUMN_LETTERS.length);
  const prefix = quotient > 0 ? getColumnName(quotient - 1) : '';
  return prefix + COLUMN_LETTERS[columnIndex % COLUMN_LETTERS.length];
}

/** A cell has no time zone, so the local time is read as UTC and stays as it was entered. */
function toSerialDate(localDate: string, localTime: string): number {
  const timeMs = Date.parse(`${localDate}T${localTime}:00Z`);
  const dayCount = (timeMs - EPOCH_MS) / millisecondsInDay;
  // Rounded up, or a reader that truncates would show 00:15 as 00:14:59.999.
  return Math.ceil(dayCount * SERIAL_DATE_SCALE) / SERIAL_DATE_SCALE;
}

function toCellNumber(text: string, style: CellStyleName): number | string {
  switch (style) {
    case 'date':
      return toSerialDate(text, '00:00');
    case 'time':
      return toSerialDate(EPOCH_DATE, text);
    case 'dateTime':
      return toSerialDate(getLocalDate(text), getLocalTime(text));
    default:
      return text;
  }
}

function encodeCell(
  reference: string,
  value: ExportValue,
  style: CellStyleName,
): string {
  if (value === null) {
    return '';
  }
  const attributes = `r="${reference}" s="${getCellStyleIndex(style)}"`;
  if (style !== 'text' && style !== 'heading') {
    return `<c ${attributes}><v>${toCellNumber(String(value), style)}</v></c>`;
  }
  // Excel decodes _xHHHH_ as a character unless its underscore is itself encoded.
  const text = escapeMarkup(String(value)).replace(
    /_(?=x[0-9a-f]{4}_)/gi,
    '_x005F_',
  );
  return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

/** Encodes the XML of a worksheet whose heading row is frozen and has filters. */
export function createWorksheetEncoder(
  exportColumns: readonly ExportColumn[],
): ExportEncoder {
  const columns = exportColumns.map((column, index) => ({
    ...column,
    name: getColumnName(index),
    style: column.valueType === 'longText' ? 'text' : column.valueType,
  }));
  let rowNumber = 1;
  return {
    encoding: 'utf8',
    encodeStart() {
      const widths = columns.map(
        ({ valueType }, index) =>
          `<col min="${index + 1}" max="${index + 1}" width="${COLUMN_WIDTHS[valueType]}" customWidth="1"/>`,
      );
      const headings = columns.map(({ name, heading }) =>
        encodeCell(`${name}1`, heading, 'heading'),
      );
      return (
        `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">` +
        '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>' +
        `<cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`
      );
    },
    encodeRecords: records =>
      records
        .map(record => {
          rowNumber++;
          const cells = columns.map(({ name, style, getValue }) =>
            encodeCell(name + rowNumber, getValue(record), style),
          );
          return `<row r="${rowNumber}">${cells.join('')}</row>`;
        })
        .join(''),
    encodeEnd: () =>
      `</sheetData><autoFilter ref="A1:${getColumnName(columns.length - 1)}${rowNumber}"/></worksheet>`,
  };
}
