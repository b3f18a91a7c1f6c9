import {
  appendRow,
  fillMergedCells,
  getColumnIndex,
  type MergedRange,
  type SheetRow,
} from '../../domain/imports/sheet';
import type { Steps } from '../../domain/tasks/task';
import type { PackedEntry } from '../map/zipEntries';
import { createNumberCellFormatter } from './formatNumberCell';
import { forEachElement, parseElement, readElementText } from './xlsxParts';

/**
 * The column, the other attributes, and either a plain value or any other content. Only that needs the XML parser.
 * Content is matched tag by tag, because Hermes runs `[^]*?` to the end of the row for each cell.
 */
const CELL_PATTERN =
  /<c(?: r="([A-Z]+)\d+")?([^>/]*)(?:><v>([^<&_]*)<\/v><\/c>|\/>|>((?:[^<]*<)+?)\/c>)/g;

/** What the cells of all sheets refer to. */
interface WorkbookTables {
  strings: readonly string[];
  /** The number format of each cell style. */
  formats: readonly string[];
  uses1904: boolean;
}

function readMergedRange(xml: string): MergedRange {
  const reference = parseElement(xml).attributes.ref ?? '';
  const [firstRowNumber = 0, lastRowNumber = 0] =
    reference.match(/\d+/g)?.map(Number) ?? [];
  return {
    columnIndex: getColumnIndex(reference),
    firstRowNumber,
    lastRowNumber,
  };
}

/** Returns a function that gives the texts of a `row` element by column index. */
function createRowReader({ strings, formats, uses1904 }: WorkbookTables) {
  const formatNumberCell = createNumberCellFormatter(uses1904);
  const attributesByText = new Map<
    string,
    ReturnType<typeof parseAttributes>
  >();

  function parseAttributes(text: string) {
    const {
      r: reference,
      s: styleIndex,
      t: cellType,
    } = parseElement(`<c${text}/>`).attributes;
    return {
      reference,
      cellType: cellType ?? 'n',
      format: formats[Number(styleIndex ?? 0)] ?? '',
    };
  }

  return (xml: string): string[] => {
    const texts: string[] = [];
    CELL_PATTERN.lastIndex = 0;
    for (let match; (match = CELL_PATTERN.exec(xml));) {
      const attributeText = match[2] ?? '';
      let attributes = attributesByText.get(attributeText);
      if (!attributes) {
        attributes = parseAttributes(attributeText);
        if (!attributes.reference) {
          attributesByText.set(attributeText, attributes);
        }
      }
      let text = match[3] ?? (match[4] ? readElementText(match[0]) : '');
      if (text && attributes.cellType === 'n') {
        text = formatNumberCell(Number(text), attributes.format);
      } else if (text && attributes.cellType === 's') {
        text = strings[Number(text)] ?? '';
      }
      const reference = match[1] ?? attributes.reference;
      texts[reference ? getColumnIndex(reference) : texts.length] = text;
    }
    return texts;
  };
}

export function* readXlsxRows(
  entry: PackedEntry | undefined,
  tables: WorkbookTables,
): Steps<SheetRow[]> {
  const readRow = createRowReader(tables);
  const rows: SheetRow[] = [];
  const ranges: MergedRange[] = [];
  let rowNumber = 0;
  yield* forEachElement(entry, ['row', 'mergeCell'], xml => {
    if (xml.startsWith('<row')) {
      rowNumber = Number(
        /^[^>]*?\sr=["'](\d+)/.exec(xml)?.[1] ?? rowNumber + 1,
      );
      appendRow(rows, rowNumber, readRow(xml));
    } else {
      ranges.push(readMergedRange(xml));
    }
  });
  fillMergedCells(rows, ranges);
  return rows;
}
