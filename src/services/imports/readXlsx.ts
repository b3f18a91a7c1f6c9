import type { TNode } from 'txml/txml';
import type { Sheet } from '../../domain/imports/sheet';
import { scaleProgress, type Steps } from '../../domain/tasks/task';
import { WORKBOOK_PATH } from '../exports/xlsxPackage';
import { listChildren } from '../map/xmlReader';
import type { PackedEntry } from '../map/zipEntries';
import { readXlsxRows } from './readXlsxRows';
import { forEachElement, parseElement, readElementText } from './xlsxParts';

/** The built-in number formats that change how a cell is read. */
const BUILT_IN_FORMATS = [
  { format: '0.00', ids: [2] },
  { format: 'd', ids: [14, 15, 16, 17] },
  { format: 'h', ids: [18, 19, 20, 21, 45, 46, 47] },
  { format: 'd h', ids: [22] },
];

/** Returns the number format of each cell style. */
function* readStyleFormats(entry: PackedEntry | undefined): Steps<string[]> {
  const formatsById = new Map(
    BUILT_IN_FORMATS.flatMap(({ format, ids }) =>
      ids.map(id => [id, format] as const),
    ),
  );
  const formatIds: number[] = [];
  yield* forEachElement(entry, ['numFmts', 'cellXfs'], xml => {
    const element = parseElement(xml);
    for (const { attributes } of listChildren(element, 'numFmt')) {
      formatsById.set(Number(attributes.numFmtId), attributes.formatCode ?? '');
    }
    for (const { attributes } of listChildren(element, 'xf')) {
      formatIds.push(Number(attributes.numFmtId));
    }
  });
  return formatIds.map(id => formatsById.get(id) ?? '');
}

/** Reads everything but the cells. Hidden sheets come last. */
function* readWorkbook(entries: readonly PackedEntry[]) {
  const findEntry = (path: string) =>
    entries.find(entry => entry.path === path);
  const items: TNode['attributes'][] = [];
  const addElement = (xml: string) => items.push(parseElement(xml).attributes);
  yield* forEachElement(
    findEntry(WORKBOOK_PATH),
    ['workbookPr', 'sheet'],
    addElement,
  );
  yield* forEachElement(
    findEntry('xl/_rels/workbook.xml.rels'),
    ['Relationship'],
    addElement,
  );

  function findPart(isMatch: (item: TNode['attributes']) => unknown) {
    const target = items.find(isMatch)?.Target ?? '';
    return findEntry(target.startsWith('/') ? target.slice(1) : `xl/${target}`);
  }

  const strings: string[] = [];
  yield* forEachElement(
    findPart(item => item.Type?.endsWith('/sharedStrings')),
    ['si'],
    xml => strings.push(readElementText(xml)),
  );
  const sheetItems = items.filter(item => item.sheetId);
  const visibleItems = sheetItems.filter(
    ({ state }) => !/hidden/i.test(state ?? ''),
  );
  return {
    strings,
    formats: yield* readStyleFormats(
      findPart(item => item.Type?.endsWith('/styles')),
    ),
    uses1904: items.some(
      ({ date1904 }) => date1904 === '1' || date1904 === 'true',
    ),
    worksheets: [...new Set([...visibleItems, ...sheetItems])].map(sheet => ({
      name: sheet.name ?? '',
      entry: findPart(item => item.Id && item.Id === sheet['r:id']),
    })),
  };
}

/** SheetJS reads a workbook in one call that cannot pause, and holds an object for every cell. */
export function* readXlsx(entries: readonly PackedEntry[]): Steps<Sheet[]> {
  const { worksheets, ...tables } = yield* scaleProgress(
    readWorkbook(entries),
    0,
  );
  const sheets: Sheet[] = [];
  for (const { name, entry } of worksheets) {
    sheets.push({
      name,
      rows: yield* readXlsxRows(entry, tables),
      isCsv: false,
    });
  }
  return sheets;
}
