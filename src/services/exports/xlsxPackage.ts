import { escapeMarkup } from '../reports/escapeMarkup';

const SCHEMA_ROOT = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_NAMESPACE = `${SCHEMA_ROOT}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SPREADSHEET_NAMESPACE = `${SCHEMA_ROOT}/spreadsheetml/2006/main`;
export const WORKBOOK_PATH = 'xl/workbook.xml';

/** A worksheet of a workbook. filterRange is like `A1:C9`. */
export interface SheetEntry {
  name: string;
  filterRange: string;
}

/** Relative to the directory `xl`. */
export function getWorksheetPath(sheetIndex: number): string {
  return `worksheets/sheet${sheetIndex + 1}.xml`;
}

/** quotePrefix keeps text from becoming a formula or a number when its cell is edited. */
const CELL_FORMATS = {
  number: 'numFmtId="0" fontId="0" fillId="0"',
  heading: 'numFmtId="0" fontId="1" fillId="2" applyFont="1" applyFill="1"',
  text: 'numFmtId="0" fontId="0" fillId="0" quotePrefix="1"',
  date: 'numFmtId="164" fontId="0" fillId="0" applyNumberFormat="1"',
  time: 'numFmtId="165" fontId="0" fillId="0" applyNumberFormat="1"',
  dateTime: 'numFmtId="166" fontId="0" fillId="0" applyNumberFormat="1"',
};
const CELL_STYLE_NAMES = Object.keys(CELL_FORMATS);

export type CellStyleName = keyof typeof CELL_FORMATS;

export function getCellStyleIndex(name: CellStyleName): number {
  return CELL_STYLE_NAMES.indexOf(name);
}

function buildStyleSheet(): string {
  const cellFormats = Object.values(CELL_FORMATS).map(
    attributes =>
      `<xf ${attributes} borderId="0" xfId="0" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>`,
  );
  // Excel reserves the first two fills.
  return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
<numFmts count="3"><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/><numFmt numFmtId="165" formatCode="hh:mm"/><numFmt numFmtId="166" formatCode="dd/mm/yyyy hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill><fill><patternFill patternType="solid"><fgColor rgb="FFE8E8E8"/></patternFill></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${cellFormats.length}">${cellFormats.join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

function buildRelationships(
  targets: readonly (readonly [type: string, target: string])[],
): string {
  const relationships = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMA_ROOT}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

/** Without the defined name of a filter's range, older Excel is reported to crash on Sort. */
function buildWorkbook(sheets: readonly SheetEntry[]): string {
  const sheetElements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const definedNames = sheets.map(({ name, filterRange }, index) => {
    const absoluteRange = filterRange.replace(/[A-Z]+|\d+/g, '$$$&');
    const reference = `'${name.replace(/'/g, "''")}'!${absoluteRange}`;
    return `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">${escapeMarkup(reference)}</definedName>`;
  });
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
<bookViews><workbookView/></bookViews>
<sheets>${sheetElements.join('')}</sheets>
<definedNames>${definedNames.join('')}</definedNames>
</workbook>`;
}

/** Returns the XML of every part but the worksheets, by path. sharedStrings are `si` elements. */
export function buildPackageParts(
  sheets: readonly SheetEntry[],
  sharedStrings: readonly string[],
): Record<string, string> {
  const targets = [
    ...sheets.map(
      (_sheet, index) => ['worksheet', getWorksheetPath(index)] as const,
    ),
    ['styles', 'styles.xml'] as const,
    ['sharedStrings', 'sharedStrings.xml'] as const,
  ];
  const overrides = targets.map(
    ([type, target]) =>
      `<Override PartName="/xl/${target}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMA_ROOT}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/${WORKBOOK_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
${overrides.join('')}
</Types>`,
    '_rels/.rels': buildRelationships([['officeDocument', WORKBOOK_PATH]]),
    'xl/_rels/workbook.xml.rels': buildRelationships(targets),
    'xl/styles.xml': buildStyleSheet(),
    'xl/sharedStrings.xml': `<sst xmlns="${SPREADSHEET_NAMESPACE}">${sharedStrings.join('')}</sst>`,
    [WORKBOOK_PATH]: buildWorkbook(sheets),
  };
}
