import { utils, write } from '@e965/xlsx';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { isRegisterFile } from '../../src/services/imports/readSheets';
import { openTestServices } from '../support/openTestServices';
import { parseContent, previewContent } from './importFixtures';

const HEADINGS = 'Date,Species,Girth (cm),Height (m),Condition';
const LINES = [
  '07/01/2026,Teak,120.5,15,Healthy',
  '07/01/2026,સાગ,80,9.5,Dead',
];
const EXPECTED_RESULT = {
  records: [
    {
      observedAt: '2026-01-07',
      species: 'Teak',
      girthCm: 120.5,
      heightM: 15,
      condition: 'healthy',
    },
    {
      observedAt: '2026-01-07',
      species: 'સાગ',
      girthCm: 80,
      heightM: 9.5,
      condition: 'dead',
    },
  ],
  rejectedRows: [],
};

function writeWorkbook(bookType, { date1904 = false } = {}) {
  const date = { t: 'n', v: date1904 ? 44567 : 46029, z: 'm/d/yy' };
  const sheet = utils.aoa_to_sheet([
    ['Tree register'],
    [],
    ['Date', 'Species', 'Measurement', null, 'Condition'],
    [null, null, 'Girth (m)', 'Height'],
    [bookType === 'html' ? '07/01/2026' : date, 'Teak', 1.205, 15, 'Healthy'],
    [null, 'સાગ', { t: 'n', v: 0.7 + 0.1, f: '0.7+0.1' }, '9.5', 'Dead'],
    ['Total', null, 2.005],
  ]);
  sheet['!merges'] = ['A1:E1', 'A3:A4', 'B3:B4', 'C3:D3', 'E3:E4', 'A5:A6'].map(
    utils.decode_range,
  );
  const workbook = utils.book_new(utils.aoa_to_sheet([['Cover']]), 'Cover');
  utils.book_append_sheet(workbook, sheet, 'Register');
  workbook.Workbook = { WBProps: { date1904 } };
  return write(workbook, {
    type: 'buffer',
    bookType,
    bookSST: !date1904,
    sheet: 'Register',
  });
}

it.each([
  ['no change', [HEADINGS, ...LINES]],
  [
    'titles, blank rows, totals and a signature',
    [
      'Forest Department',
      'Range: Sasan,,Date: 1/2/26',
      '',
      HEADINGS,
      '1,2,3,4,5',
      'January',
      LINES[0],
      ',,,,',
      HEADINGS,
      LINES[1],
      'Total trees,2,200.5,,',
      '',
      'Prepared by',
    ],
  ],
  [
    'initials in a title, which look like a unit',
    [
      'Range: Sasan,,,Prepared by: K. M. Guard',
      HEADINGS.replace(' (m)', ''),
      ...LINES,
    ],
  ],
  [
    'semicolons and decimal commas',
    [
      'Trees, Sasan',
      ...[HEADINGS, ...LINES].map(line =>
        line.replace(/,/g, ';').replace(/\./g, ','),
      ),
    ],
  ],
  ['a separator line and CRLF', ['sep=,\r', `${HEADINGS}\r`, ...LINES]],
  [
    'UTF-16 with tabs',
    Buffer.from(
      `\uFEFF${[HEADINGS, ...LINES].join('\r\n').replace(/,/g, '\t')}`,
      'utf16le',
    ),
  ],
  [
    'other headings',
    [
      'DATE , name of species,G.B.H. at 1.37 m in c.m.,height_m,STATUS',
      ...LINES,
    ],
  ],
  [
    'Gujarati and a ditto mark',
    [
      'ક્રમ,તારીખ,વૃક્ષની જાત,ઘેરાવો (સે. મી.),ઉંચાઇ મીટરમાં,હાલત',
      '૧,૭-૧-૨૬,Teak,૧૨૦.૫,૧૫,તંદુરસ્ત',
      '૨,-do-,સાગ,૮૦,૯.૫,સૂકું',
      '૩,,,,,',
      ',કુલ,,૨૦૦.૫,,',
    ],
  ],
  [
    'units below the headings',
    ['Date,Species,Girth,Height,Condition', ',,(cm),(m),', ...LINES],
  ],
  [
    'three rows of headings',
    [
      'Date,Species,Measurement,,Condition',
      'Date,Species,Girth,Height,Condition',
      'Date,Species,cm,m,Condition',
      ...LINES,
    ],
  ],
  ...['xlsx', 'biff8', 'ods', 'html'].map(bookType => [
    `merged cells in ${bookType}`,
    writeWorkbook(bookType),
  ]),
  ['the 1904 date system', writeWorkbook('xlsx', { date1904: true })],
])('reads the same trees with %s', async (_name, content) => {
  expect(await parseContent('tree', content)).toMatchObject(EXPECTED_RESULT);
});

it('reads the first page, although the second has one more heading', async () => {
  const lines = [HEADINGS, LINES[0], 'Page 2', `${HEADINGS},Remarks`, LINES[1]];
  expect(await parseContent('tree', lines)).toMatchObject({
    records: EXPECTED_RESULT.records,
    rejectedRows: [{ rowNumber: 4 }],
  });
});

it('lists the rows above the headings as skipped', async () => {
  const lines = ['Trees', 'Neem,09/03/2026,90', HEADINGS, LINES[0], 'Total'];
  const { skippedRows } = await previewContent(await openTestServices(), lines);
  expect(skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2, 5]);
});

it('reads rich text, prefixed tags and cells without a reference', async () => {
  const encodeRow = line =>
    `<x:row>\n${line
      .split(',')
      .map(
        text =>
          `<x:c t="inlineStr"> <x:is><x:r><x:t>${text.slice(0, 1)}</x:t></x:r><x:r><x:t>${text.slice(1)}</x:t></x:r><x:rPh><x:t>guide</x:t></x:rPh></x:is></x:c>`,
      )
      .join('\n')}</x:row>`;
  const xml = `<x:worksheet><x:sheetData><x:row r="1"/>${[HEADINGS, ...LINES].map(encodeRow).join('')}</x:sheetData></x:worksheet>`;
  const parts = unzipSync(new Uint8Array(writeWorkbook('xlsx')));
  const bytes = zipSync({
    ...parts,
    'xl/worksheets/sheet2.xml': Uint8Array.from(strToU8(xml)),
  });
  expect(await parseContent('tree', bytes)).toMatchObject(EXPECTED_RESULT);
});

it('gives each rejected row the number that a spreadsheet shows', async () => {
  const lines = [
    'Trees',
    '',
    HEADINGS,
    '07/01/2026,"Two\nlines",80,9,Dead',
    ...Array(600).fill(LINES[0]),
    '',
    '07/01/2026,Teak,,9,Dead',
    '07/01/2026,Teak,1,2,9,Dead',
  ];
  const { records, rejectedRows } = await parseContent('tree', lines);
  expect(records).toHaveLength(601);
  expect(rejectedRows).toEqual([
    { rowNumber: 606, errorCode: 'required' },
    { rowNumber: 607, errorCode: 'rowTooLong' },
  ]);
});

it.each([
  ['month first', ['03/04/2026', '03/25/2026'], ['ambiguousDate']],
  [
    'exchanged by a spreadsheet',
    ['2026-07-01', '25/01/2026'],
    ['ambiguousDate'],
  ],
  ['in two notations', ['2026-01-07', '25/01/2026'], []],
  [
    'day first with one mistake',
    ['25/03/2026', '26/03/2026', '03/27/2026', '03/04/2026'],
    ['notADate'],
  ],
])(
  'rejects only the doubtful ones of dates that are %s',
  async (_name, dates, expectedCodes) => {
    const { rejectedRows } = await parseContent('tree', [
      HEADINGS,
      ...dates.map(date => `${date},Teak,80,9,Dead`),
    ]);
    expect(rejectedRows.map(({ errorCode }) => errorCode)).toEqual(
      expectedCodes,
    );
  },
);

it.each([
  ['registerEmpty', ['', ',,']],
  ['registerUnsupported', ['%PDF-1.7']],
  ['registerUnsupported', zipSync({ 'manifest.json': new Uint8Array(2) })],
  ['registerDamaged', writeWorkbook('xlsx').subarray(0, 3000)],
  ['registerDamaged', writeWorkbook('biff8').subarray(0, 600)],
  ['registerQuotes', [HEADINGS, '07/01/2026,"Teak,80,9,Dead', ...LINES]],
  [
    'registerColumnMissing',
    ['Date,Species,DBH (cm),Height,Condition', ...LINES],
  ],
  ['registerColumnAmbiguous', [`${HEADINGS},Date`, `${LINES[0]},09/01/2026`]],
  ['registerTooManyRows', Array(50_100).fill('a')],
  ['registerTooLarge', Buffer.alloc(20 * 1024 * 1024 + 1)],
])('refuses a file with %s', async (expectedCode, content) => {
  expect(await parseContent('tree', content)).toBe(expectedCode);
});

it('rejects 1.250 beside decimal commas, and reads an exponent and spaced groups', async () => {
  const lines = ['1.250', '1.25E+03', '1 250'].map(
    girth => `07/01/2026,Teak,${girth},"9,5",Dead`,
  );
  expect(await parseContent('tree', [HEADINGS, ...lines])).toMatchObject({
    records: [{ girthCm: 1250 }, { girthCm: 1250 }],
    rejectedRows: [{ rowNumber: 2, errorCode: 'ambiguousPoint' }],
  });
});

it('recognises a register by its bytes', () => {
  const contents = [
    writeWorkbook('xlsx'),
    writeWorkbook('biff8'),
    `${HEADINGS}\n`,
    '<kml>1,2\n</kml>',
    '{"a":1,\n"b":2}',
    zipSync({ 'doc.kml': new Uint8Array(2) }),
  ];
  expect(
    contents.map(content =>
      isRegisterFile(new Uint8Array(Buffer.from(content))),
    ),
  ).toEqual([true, true, true, false, false, false]);
});

it.each([
  ['Date,Species,Girth (inches),Height (m),Condition', [120.5, 80, 120.5]],
  ['Date,Species,Height (m),Girth (cm),Condition', [120.5, 80, 120.5]],
  ['DATE,Species,Girth,Height (m),Condition', [120.5, 80, 40, 120.5]],
])(
  'with a second table headed %s, reads the girths %j',
  async (headings, expectedGirths) => {
    const { records, rejectedRows } = await parseContent('tree', [
      HEADINGS,
      ...LINES,
      headings,
      '08/01/2026,Teak,40,12,Healthy',
      HEADINGS,
      LINES[0],
    ]);
    expect(records.map(({ girthCm }) => girthCm)).toEqual(expectedGirths);
    expect(
      rejectedRows.find(({ rowNumber }) => rowNumber === 5)?.errorCode,
    ).toBe(expectedGirths.includes(40) ? undefined : 'otherTable');
  },
);
