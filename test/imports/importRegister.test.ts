import { readFileSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { assignColumn } from '../../src/domain/imports/columnMapping';
import { describeIssues } from '../../src/domain/imports/describeIssues';
import { formatRecordTime } from '../../src/domain/records/formatRecord';
import { selectRecords } from '../../src/repositories/records/recordRepository';
import { undoChange } from '../../src/services/storage/undo';
import { importRegister } from '../../src/usecases/imports/importRegister';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import { openTestServices } from '../support/openTestServices';
import {
  generateTestReport,
  insertTestRecords,
  readPrintedHtml,
} from '../support/reportFixtures';
import {
  FORMAT_CONTEXT,
  importContent,
  previewContent,
} from './importFixtures';

const HEADINGS = 'Date,Species,Girth (cm),Height,Condition';
const TEAK = '10/03/2026,Teak,120,15,Healthy';

let services;
beforeEach(async () => {
  services = await openTestServices();
  await saveProfile(services, { details: SAMPLE_PROFILE });
});

const listRecords = () => selectRecords(services.database, 'ORDER BY row_id');

async function exportTrees(source) {
  const { files } = await generateTestReport(
    source,
    { type: 'tree' },
    { format: 'csv' },
  );
  return readFileSync(files[0].path, 'utf8');
}

it('adds equal rows once each, and nothing the second time, even after an edit', async () => {
  const lines = [HEADINGS, TEAK, TEAK];
  const preview = await importContent(services, lines);
  const [{ id }] = await listRecords();
  await saveRecord(services, { id, type: 'tree', fields: { heightM: 16 } });

  expect((await importContent(services, lines)).knownRows).toHaveLength(2);
  await importRegister(services, preview, {});
  expect(await listRecords()).toMatchObject([
    { heightM: 16, location: null },
    { heightM: 15 },
  ]);
});

it('adds only the corrected and the new rows of a changed file', async () => {
  const { rejectedRows } = await importContent(services, [
    HEADINGS,
    TEAK,
    '11/03/2026,Neem,9000,9,Bent',
  ]);
  expect(describeIssues('tree', rejectedRows[0], FORMAT_CONTEXT)).toEqual([
    {
      subject: 'Condition: “Bent”',
      reason: 'Write one of these: Healthy, Damaged, Dead',
    },
    { subject: 'Girth: “9000”', reason: 'Must be at most 2000 cm.' },
  ]);
  await importContent(services, [
    HEADINGS,
    '11/03/2026,Neem,90,9,Dead',
    TEAK,
    TEAK,
  ]);
  expect((await listRecords()).map(({ species }) => species)).toEqual([
    'Teak',
    'Neem',
    'Teak',
  ]);
});

it('undoes an import, which can then be repeated', async () => {
  const { undoId } = await importContent(services, [HEADINGS, TEAK]);
  await undoChange(services, undoId);
  expect(await listRecords()).toEqual([]);
  await importContent(services, [HEADINGS, TEAK]);
  expect(await listRecords()).toHaveLength(1);
});

it('keeps no row of an import that is cancelled after its first batch', async () => {
  const preview = await previewContent(services, [
    HEADINGS,
    ...Array(400).fill(TEAK),
  ]);
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    importRegister(services, preview, {
      signal: controller.signal,
      onProgress,
    }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
  expect(await listRecords()).toEqual([]);
});

it('takes a unit, a constant, a column and the order of dates from the user', async () => {
  const lines = [
    'Date,Species,Girth,Size,Owner',
    '03/04/2026,Teak,1.2,15,Owner 1',
    '03/25/2026,Teak,0.9,12,',
  ];
  const preview = await previewContent(services, lines, mapping => ({
    ...mapping,
    constants: { heightM: '10' },
  }));
  expect(preview).toMatchObject({
    newRows: [],
    missingNames: ['heightM', 'condition'],
    dateDoubt: { rowNumber: 2 },
  });
  expect(preview.rejectedRows[0].issues).toContainEqual({
    name: 'girthCm',
    errorCode: 'unitMissing',
  });

  await importContent(services, lines, mapping => ({
    ...assignColumn(mapping, 'heightM', 3),
    units: { girthCm: 'm' },
    constants: { condition: 'dead', location: '21.1243, 70.8242' },
    isDateSwapped: true,
    keepsUnusedColumns: true,
  }));
  expect(await listRecords()).toMatchObject([
    {
      observedAt: '2026-03-04',
      girthCm: 120,
      heightM: 15,
      condition: 'dead',
      location: null,
      notes: 'Owner: Owner 1',
    },
    { observedAt: '2026-03-25', notes: '' },
  ]);
});

it('links only the claims that share a time and a location', async () => {
  await importContent(services, [
    'Incident ID,Date,Owner,Village,Animal,Number,Lat,Long',
    '1,10/03/2026 09:30,Owner 1,Talala,Cow,1,21.1,70.8',
    '1,10/03/2026 09:30,Owner 2,Talala,Goat,2,21.1,70.8',
    '1,10/03/2026,Owner 3,Talala,Cow,1,,',
  ]);
  const records = await listRecords();
  expect(records.map(({ incidentId }) => incidentId)).toEqual([
    null,
    records[0].id,
    null,
  ]);
});

it('adds only the corrected claim of an incident, and links it to the stored ones', async () => {
  const buildLines = animal => [
    'Date,Owner,Village,Animal,Number,Lat,Long',
    `10/03/2026 09:30,Owner 1,Talala,${animal},1,21.1,70.8`,
    '10/03/2026 09:30,Owner 2,Talala,Goat,2,21.1,70.8',
    '10/03/2026 09:30,Owner 3,Talala,Sheep,1,21.1,70.8',
  ];
  await importContent(services, buildLines('Cwo'));
  await importContent(services, buildLines('Cow'));
  const records = await listRecords();
  expect(records).toMatchObject([
    { ownerName: 'Owner 2', incidentId: null },
    { ownerName: 'Owner 3', incidentId: records[0].id },
    { ownerName: 'Owner 1', incidentId: records[0].id },
  ]);
});

it.each([
  [
    'compensationStatus',
    'paid',
    'Date,Owner,Village,Animal,Number\n10/03/2020,Owner 1,Talala,Cow,1',
  ],
  ['status', 'closed', 'Date,Species,Reason\n10/03/2020,Leopard,Injured'],
])(
  'warns of a row without %s, until all are given %s',
  async (name, status, content) => {
    expect((await previewContent(services, content)).newRows).toMatchObject([
      { warningCode: 'assumedStatus' },
    ]);
    const { newRows } = await importContent(services, content, mapping => ({
      ...mapping,
      constants: { [name]: status },
    }));
    expect(newRows).toMatchObject([{ warningCode: null }]);
    expect(await listRecords()).toMatchObject([{ [name]: status }]);
  },
);

it('keeps the village of a claim that was copied and changed in an export', async () => {
  await insertTestRecords(services, 'livestockKill', [{ incidentId: 'first' }]);
  const { files } = await generateTestReport(
    services,
    { type: 'livestockKill' },
    { format: 'csv' },
  );
  const [headings, row] = readFileSync(files[0].path, 'utf8').split('\r\n');
  await importContent(services, [
    headings,
    row,
    row.replace('Talala', 'Amrutvel'),
  ]);
  const [original, copy] = await listRecords();
  expect([original.village, copy.village]).toEqual(['Talala', 'Amrutvel']);
  expect(copy.incidentId).not.toBe('first');
});

it('skips the rows of an own export, with ids or without', async () => {
  await insertTestRecords(services, 'tree', [
    { species: 'સાગ', observedAt: '2026-03-10T09:30:45+05:30' },
  ]);
  const text = await exportTrees(services);
  for (const content of [text, text.replace('Record ID', 'Other')]) {
    expect(await previewContent(services, content)).toMatchObject({
      newRows: [],
      knownRows: [{ rowNumber: 2 }],
    });
  }
});

it('files the rows of another staff ID under that person, once, with Undo', async () => {
  const guardServices = await openTestServices();
  await saveProfile(guardServices, {
    details: { ...SAMPLE_PROFILE, staffId: 'G-7', beat: 'Dedakadi' },
  });
  await insertTestRecords(guardServices, 'tree', [{}]);
  const text = await exportTrees(guardServices);

  const { staffRows, undoId } = await importContent(services, text);
  expect(staffRows).toMatchObject([
    { author: { staffId: 'G-7', range: 'Sasan', beat: 'Dedakadi' } },
  ]);
  expect(await listRecords()).toEqual([]);
  expect((await previewContent(services, text)).staffRows).toEqual([]);
  await undoChange(services, undoId);
  expect((await previewContent(services, text)).staffRows).toHaveLength(1);
});

it('adds only the new rows of a changed file of other staff, for each person', async () => {
  const lines = [`${HEADINGS},Staff ID`, `${TEAK},G-7`];
  await importContent(services, lines);
  expect(
    await previewContent(services, [lines[0], `${TEAK},G-8`, lines[1], TEAK]),
  ).toMatchObject({
    staffRows: [{ rowNumber: 2 }],
    knownRows: [{ rowNumber: 3 }],
    newRows: [{ rowNumber: 4 }],
  });
});

it.each([
  ['tree', HEADINGS, TEAK],
  [
    'tourDiary',
    'Date,From,To,Mode,Purpose',
    '10/03/2026,Sasan,Talala,Walk,Patrol',
  ],
  ['sighting', 'Date,Species,Count', '10/03/2026,Lion,2'],
  [
    'livestockKill',
    'Date,Owner,Village,Animal,Number',
    '10/03/2026,Owner 1,Talala,Cow,1',
  ],
  [
    'rescue',
    'Date,Species,Reason,Release date',
    '10/03/2026,Leopard,Injured,12/03/2026',
  ],
])('shows and prints no time for a %s without one', async (type, ...lines) => {
  await importContent(services, lines);
  const [record] = await listRecords();
  expect(formatRecordTime(record, FORMAT_CONTEXT)).toBe('10 Mar 2026');
  for (const [selection, format] of [
    [{ type }, 'pdf'],
    [{ type, recordId: record.id }, 'pdf'],
    [{ type }, 'csv'],
  ]) {
    const {
      files: [file],
    } = await generateTestReport(services, selection, { format });
    const text =
      format === 'csv'
        ? readFileSync(file.path, 'utf8')
        : JSON.stringify(readPrintedHtml(file).sections);
    expect(text).toMatch(/10\/03\/2026|2026-03-10/);
    expect(text).not.toMatch(/\d\d:\d\d|NaN|null|undefined/);
  }
});
