import { kml as convertKml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { parse as parseCsv } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { readSheet } from 'read-excel-file/node';
import { textCodec } from '../../src/domain/fields/textCodecs';
import { sightingDefinition } from '../../src/domain/records/sighting';
import { markDates } from '../../src/usecases/diary/markDates';
import { openTestServices } from '../support/openTestServices';
import { TEST_LOCATION } from '../support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
} from '../support/reportFixtures';

const NOTES = 'Near the well, "east" side\nવૃક્ષ & <b>ક્ષેત્ર</b> ]]> 🐆';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

async function exportFile(type, format, options) {
  const { files } = await generateTestReport(
    services,
    { type },
    { format, ...options },
  );
  return readFileSync(files[0].path);
}

async function exportCsv(type, options) {
  return parseCsv(await exportFile(type, 'csv', options), {
    bom: true,
    columns: true,
  });
}

async function exportXlsx(type, options) {
  const [headings, ...rows] = await readSheet(
    await exportFile(type, 'xlsx', options),
  );
  return rows.map(row =>
    Object.fromEntries(headings.map((heading, index) => [heading, row[index]])),
  );
}

async function exportKml(type) {
  const xml = String(await exportFile(type, 'kml'));
  return convertKml(new DOMParser().parseFromString(xml, 'text/xml')).features;
}

describe('Excel', () => {
  it('holds real numbers and dates, and keeps text as text', async () => {
    await insertTestRecords(services, 'tree', [
      {
        observedAt: '2026-03-01T00:15:00+05:30',
        species: 'સાગ',
        compartment: '007',
        treeNumber: '=1+1',
        notes: NOTES,
      },
    ]);
    expect(await exportXlsx('tree', { girthUnit: 'm' })).toEqual([
      {
        Species: 'Teak',
        'Girth (m)': 3.14,
        'Diameter (m)': 0.999,
        'Height (m)': 20,
        Condition: 'Healthy',
        'Crown diameter (m)': null,
        Compartment: '007',
        'Tree number': '=1+1',
        'Date and time': new Date('2026-03-01T00:15:00Z'),
        Latitude: 21.1243,
        Longitude: 70.8242,
        'Accuracy (m)': 5,
        'Location source': 'GPS',
        Notes: NOTES,
        'Staff name': 'Sample Forester',
        'Staff ID': 'SAMPLE-1',
        Range: 'Sasan',
        Beat: null,
        'Record ID': expect.stringMatching(/^[\da-f-]{36}$/),
      },
    ]);
  });

  it('holds a tour’s times, and none for a leave day', async () => {
    await insertTestRecords(services, 'tourDiary', [{ distanceKm: 0 }]);
    await markDates(services, { dates: ['2026-03-11'], dayKind: 'leave' });
    expect(await exportXlsx('tourDiary')).toMatchObject([
      {
        Date: new Date('2026-03-10'),
        'End time': new Date('1899-12-30T12:00:00Z'),
        'Distance (km)': 0,
        Leave: 'No',
      },
      {
        Date: new Date('2026-03-11'),
        'End time': null,
        'Mode of travel': null,
        Leave: 'Yes',
      },
    ]);
  });

  it('defines the name of its filter range', async () => {
    await insertTestRecords(services, 'tourDiary', [{}, {}]);
    const parts = unzipSync(
      new Uint8Array(await exportFile('tourDiary', 'xlsx')),
    );
    const [, columnName] = strFromU8(parts['xl/worksheets/sheet1.xml']).match(
      /<autoFilter ref="A1:([A-Z]+)3"/,
    );
    expect(strFromU8(parts['xl/workbook.xml'])).toContain(
      `name="_xlnm._FilterDatabase" localSheetId="0" hidden="1">&#39;Tour Diary&#39;!$A$1:$${columnName}$3<`,
    );
  });

  it('replaces characters that XML forbids', async () => {
    await insertTestRecords(services, 'tree', [
      { notes: 'a\u000Bb\uFFFFc\uD83Dd' },
    ]);
    expect((await exportXlsx('tree'))[0].Notes).toBe('a b c d');
  });

  it('has Gujarati headings and values, and no coordinates when they are omitted', async () => {
    await insertTestRecords(services, 'rescue', [
      { releaseLocation: TEST_LOCATION },
    ]);
    const [row] = await exportXlsx('rescue', {
      language: 'gu',
      omitsCoordinates: true,
    });
    expect(row).toMatchObject({ પ્રજાતિ: 'દીપડો', સ્થિતિ: 'ચાલુ' });
    expect(JSON.stringify(row)).not.toMatch(/21\.124|70\.824|અક્ષાંશ/);
  });
});

describe('CSV', () => {
  it('keeps Gujarati, a comma, a quote and a line break in one row, marked as UTF-8', async () => {
    await insertTestRecords(services, 'livestockKill', [
      { village: 'સાસણ ગીર', notes: NOTES },
    ]);
    expect(await exportCsv('livestockKill')).toMatchObject([
      {
        Village: 'સાસણ ગીર',
        Notes: NOTES,
        'Date and time': '2026-03-10 09:30',
        'Number killed': '1',
        Latitude: '21.1243',
      },
    ]);
    expect(
      (await exportFile('livestockKill', 'csv')).toString('hex', 0, 3),
    ).toBe('efbbbf');
  });

  it('guards text that starts like a formula, and leaves a negative number alone', async () => {
    const texts = ['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n+2'];
    const location = { ...TEST_LOCATION, lat: -21.5 };
    await insertTestRecords(
      services,
      'tree',
      texts.map(notes => ({ notes, location })),
    );
    const rows = await exportCsv('tree');
    expect(rows.map(row => row.Notes)).toEqual(texts.map(text => `'${text}`));
    expect(rows[0].Latitude).toBe('-21.5');
  });

  it('has a column for a field that is added to a definition', async () => {
    const replacement = jest.replaceProperty(sightingDefinition, 'fields', [
      ...sightingDefinition.fields,
      { name: 'village', codec: textCodec },
    ]);
    await insertTestRecords(services, 'sighting', [{}]);
    const [row] = await exportCsv('sighting').finally(replacement.restore);
    expect(row).toHaveProperty('Village', '');
  });
});

describe('KML', () => {
  it('has a point for a rescue and one for its release, with the record’s values', async () => {
    const releaseLocation = { ...TEST_LOCATION, lat: 21.5, lng: 70.5 };
    await insertTestRecords(services, 'rescue', [
      { notes: NOTES, releaseLocation },
    ]);
    const features = await exportKml('rescue');
    expect(features).toMatchObject([
      {
        geometry: { coordinates: [70.8242, 21.1243] },
        properties: {
          name: 'Leopard',
          notes: NOTES,
          reason: 'Fell into a well',
          timestamp: '2026-03-10T09:30:00+05:30',
        },
      },
      {
        geometry: { coordinates: [70.5, 21.5] },
        properties: { name: 'Leopard (Release location)' },
      },
    ]);
    expect(features[0].properties.description.value).toContain(
      '&lt;b&gt;ક્ષેત્ર&lt;/b&gt;',
    );
  });

  it('keeps line breaks in a balloon, and gives a release its own time or none', async () => {
    const [rescuedAt, releasedAt] = ['10', '12'].map(
      day => `2026-03-${day}T09:30:00+05:30`,
    );
    const rescue = { rescuedAt, releaseLocation: TEST_LOCATION };
    await insertTestRecords(services, 'rescue', [
      {
        ...rescue,
        releasedAt,
        action: 'treated_released',
        notes: 'First\nSecond',
      },
      rescue,
    ]);
    const points = (await exportKml('rescue')).map(
      ({ properties }) => properties,
    );
    expect(points[0].description.value).toContain('First<br/>Second');
    expect(points.map(({ timestamp }) => timestamp)).toEqual([
      rescuedAt,
      releasedAt,
      rescuedAt,
      undefined,
    ]);
  });

  it('refuses when no record has a location, and otherwise counts those left out', async () => {
    const generateKml = () =>
      generateTestReport(services, { type: 'tourDiary' }, { format: 'kml' });
    await insertTestRecords(services, 'tourDiary', [{}]);
    await expect(generateKml()).rejects.toMatchObject({
      code: 'reportHasNoLocations',
    });
    await insertTestRecords(services, 'tourDiary', [
      { location: TEST_LOCATION },
    ]);
    expect(await generateKml()).toMatchObject({ unlocatedRecordCount: 1 });
  });

  it('refuses when the only record with a location is damaged', async () => {
    await insertTestRecords(services, 'tourDiary', [
      {},
      { location: TEST_LOCATION },
    ]);
    await services.database.execute(
      `UPDATE records SET data = json_remove(data, '$.mode') WHERE data ->> 'location' IS NOT NULL`,
    );
    await expect(
      generateTestReport(services, { type: 'tourDiary' }, { format: 'kml' }),
    ).rejects.toMatchObject({ code: 'reportHasNoLocations' });
  });

  it('has the release of a rescue that has no location of its own', async () => {
    await insertTestRecords(services, 'rescue', [
      { location: null, releaseLocation: TEST_LOCATION },
    ]);
    expect(await exportKml('rescue')).toHaveLength(1);
  });
});

it('writes each of 1,201 records once and in order in every format', async () => {
  const treeNumbers = Array.from({ length: 1201 }, (_, index) => `T${index}`);
  await insertTestRecords(
    services,
    'tree',
    treeNumbers.map(treeNumber => ({ treeNumber })),
  );
  for (const rows of [await exportXlsx('tree'), await exportCsv('tree')]) {
    expect(rows.map(row => row['Tree number'])).toEqual(treeNumbers);
  }
  const features = await exportKml('tree');
  expect(features.map(({ properties }) => properties.treeNumber)).toEqual(
    treeNumbers,
  );
});
