import { sumNumbers } from '../numbers';
import type { TableBlock, TableCell, TableColumn } from './reportDocument';

/** A4 less the page's margins. */
export const CONTENT_WIDTH_MM = 186;
// These two repeat the page's CSS.
export const CELL_PADDING_MM = 2.7;
export const FONT_SIZE_MM = 3;

/** A wider word is no name, and breaks. */
const MAX_WORD_WIDTH_PERCENT = 25;
const BOLD_WIDTH_FACTOR = 1.1;
/** Headings are bold, but smaller. */
const HEADING_WIDTH_FACTOR = 1.04;
const DEFAULT_CHARACTER_WIDTH_EM = 0.66;

/** Upper bounds of the advance widths in the report's font, with Gujarati at its larger size. */
const CHARACTER_WIDTHS_EM = new Map(
  (
    [
      [0, '\u0A81\u0A82\u0ABC\u0AC1\u0AC2\u0AC3\u0AC5\u0AC7\u0AC8\u0ACD'],
      [0.32, "ijlJ.,:;'!()-\u0A83\u0ABE\u0ABF\u0AC0\u0AC9\u0ACB\u0ACC"],
      [0.43, 'Ifrt/"°'],
      [0.575, '0123456789acekvxyzsEFLSTY–'],
      [0.6, 'કઙટઠડઢદફર'],
      [0.62, 'bdghnopqu'],
      [0.75, 'DGHUઇઈઉઘતથધનપમયલવષહ'],
      [0.87, 'NOQw&%ખગચછઝઞબળશસ'],
      [0.95, 'mMW@જણભ'],
      [1.03, 'અઊઋઍએઐ'],
      [1.33, 'આઑઓઔ'],
    ] as const
  ).flatMap(([widthEm, characters]) =>
    [...characters].map(character => [character, widthEm] as const),
  ),
);

export function listCellLines(cell: TableCell = ''): readonly string[] {
  return typeof cell === 'string' ? [cell] : cell;
}

function measureLongestWordEm(text: string): number {
  let longestEm = 0;
  let wordEm = 0;
  for (const character of text) {
    if (character > ' ') {
      wordEm +=
        CHARACTER_WIDTHS_EM.get(character) ?? DEFAULT_CHARACTER_WIDTH_EM;
      longestEm = wordEm > longestEm ? wordEm : longestEm;
    }
    if (character <= ' ' || character === '–') {
      wordEm = 0;
    }
  }
  return longestEm;
}

/** Returns each column's declared width in percent, or its equal share of the remainder. */
export function listPreferredWidths(columns: readonly TableColumn[]): number[] {
  const declaredWidths = columns.flatMap(column => column.widthPercent ?? []);
  const sharedWidth =
    (100 - sumNumbers(declaredWidths)) /
    (columns.length - declaredWidths.length);
  return columns.map(({ widthPercent = sharedWidth }) => widthPercent);
}

function listMinimumWidths({ columns, rows }: TableBlock): number[] {
  const hasBoldRow = rows.some(({ isTotal }) => isTotal);
  return columns.map(({ heading, style }, index) => {
    const texts = new Set(
      rows.map(row => listCellLines(row.cells[index]).join(' ')),
    );
    const widthEm = Math.max(
      measureLongestWordEm(heading) * HEADING_WIDTH_FACTOR,
      measureLongestWordEm([...texts].join(' ')) *
        (hasBoldRow || style === 'narrative' ? BOLD_WIDTH_FACTOR : 1),
    );
    const widthMm = widthEm * FONT_SIZE_MM + CELL_PADDING_MM;
    return Math.min(MAX_WORD_WIDTH_PERCENT, (100 * widthMm) / CONTENT_WIDTH_MM);
  });
}

/**
 * Returns widths in percent in which each column's longest word fits, as far as the others have
 * room to spare. An automatic table layout would instead let a long word push text off the page.
 */
export function fitColumnWidths(table: TableBlock): number[] {
  const preferredWidths = listPreferredWidths(table.columns);
  const margins = listMinimumWidths(table).map(
    (width, index) => (preferredWidths[index] ?? 0) - width,
  );
  const surplus = sumNumbers(margins.filter(margin => margin > 0));
  const deficit = -sumNumbers(margins.filter(margin => margin < 0));
  const movedWidth = Math.min(surplus, deficit);
  return preferredWidths.map((width, index) => {
    const margin = margins[index] ?? 0;
    return movedWidth > 0
      ? width - (margin * movedWidth) / (margin > 0 ? surplus : deficit)
      : width;
  });
}
