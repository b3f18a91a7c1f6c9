import Papa from 'papaparse';
import { AppError } from '../../domain/errors';
import {
  appendRow,
  type Sheet,
  type SheetRow,
} from '../../domain/imports/sheet';
import type { Steps } from '../../domain/tasks/task';
import { removeFormulaGuard } from '../exports/writeCsv';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 60;
const STEP_ROW_COUNT = 500;
/** Hermes copies a slice, so each step takes only about the text that its rows need. */
const MIN_SLICE_LENGTH = 64 * 1024;

function parseRows(text: string, delimiter: string, rowCount: number) {
  return Papa.parse<string[]>(text, {
    delimiter,
    // On Hermes, Papa's own guess reads the whole text again for each quoted cell.
    newline: '\n',
    preview: rowCount,
    // The fast mode splits the whole text, whatever the preview.
    fastMode: false,
  });
}

/**
 * Returns the delimiter that gives the most cells in rows of one length. Papa's own guess fails
 * on title rows, which have one cell.
 */
function findDelimiter(text: string): string {
  const scores = DELIMITERS.map(delimiter => {
    const lengths = parseRows(text, delimiter, SAMPLE_ROW_COUNT).data.map(
      ({ length }) => length,
    );
    return Math.max(
      ...lengths.map(
        length =>
          (length - 1) * lengths.filter(other => other === length).length,
      ),
    );
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function* readCsv(content: string): Steps<Sheet[]> {
  // Excel obeys a first line such as "sep=;", and shows no row for it.
  const text = content.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const delimiter = findDelimiter(text);
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let sliceLength = MIN_SLICE_LENGTH;
  for (let offset = 0; offset < text.length;) {
    const { data, errors, meta } = parseRows(
      text.slice(offset, offset + sliceLength),
      delimiter,
      STEP_ROW_COUNT,
    );
    if (!meta.truncated && offset + sliceLength < text.length) {
      sliceLength *= 2;
      continue;
    }
    // An unclosed quote would swallow the following rows.
    if (errors[0]) {
      throw new AppError('registerQuotes', `CSV error ${errors[0].code}`, {
        rowNumber: rowNumber + (errors[0].row ?? 0) + 1,
      });
    }
    for (const cells of data) {
      appendRow(rows, ++rowNumber, cells.map(removeFormulaGuard));
    }
    offset = meta.truncated ? offset + meta.cursor : text.length;
    yield offset / text.length;
  }
  return [{ name: '', rows, isCsv: true }];
}
