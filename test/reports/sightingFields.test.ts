import { parse as parseCsv } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { convertRecordToValues } from '../../src/domain/forms/draft';
import { createFormSchema } from '../../src/domain/forms/formSchema';
import { sightingDefinition } from '../../src/domain/records/sighting';
import { countMatchingRecords } from '../../src/repositories/records/recordListRepository';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord } from '../support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
  readPrintedHtml,
} from '../support/reportFixtures';

const type = 'sighting';
const PUGMARK_FIELDS = {
  evidence: 'pugmark',
  subAdults: 1,
  travelDirection: 'northEast',
  placeName: 'Kamleshwar dam',
  pugmarkLengthCm: 12.5,
  pugmarkWidthCm: 11,
  pugmarkFreshness: 'fresh',
};
const EXPECTED_CELLS = [
  ['Sub-adults', '1'],
  ['Direction of travel', 'North-east'],
  ['Place name', 'Kamleshwar dam'],
  ['Pugmark length (cm)', '12.5'],
  ['Pugmark width (cm)', '11'],
  ['Pugmark freshness', 'Fresh'],
];

describe('a stored pugmark', () => {
  let services;
  beforeEach(async () => {
    services = await openTestServices();
    await insertTestRecords(services, type, [PUGMARK_FIELDS, {}]);
  });

  it('is found by its place, direction and freshness', async () => {
    for (const searchText of ['kamleshwar', 'ઉત્તર', 'fresh']) {
      expect(
        await countMatchingRecords(services.database, { type, searchText }),
      ).toBe(1);
    }
  });

  it('is printed in the register', async () => {
    const { files } = await generateTestReport(services, { type });
    const text = readPrintedHtml(files[0])
      .sections.flatMap(({ rows }) => rows)
      .join();
    for (const cell of EXPECTED_CELLS) {
      expect(text).toContain(cell.join(': '));
    }
  });

  it('is exported after the released columns', async () => {
    const { files } = await generateTestReport(
      services,
      { type },
      { format: 'csv' },
    );
    const [row] = parseCsv(readFileSync(files[0].path), {
      bom: true,
      columns: true,
    });
    expect(Object.entries(row).slice(14, 21)).toEqual([
      ['Identification marks', ''],
      ...EXPECTED_CELLS,
    ]);
  });
});

it('drops the size and freshness when the evidence is no longer a pugmark', () => {
  const values = convertRecordToValues(
    buildTestRecord(type, PUGMARK_FIELDS),
    'cm',
  );
  const schema = createFormSchema(sightingDefinition, { girthUnit: 'cm' });
  expect(schema.parse(values)).toMatchObject(PUGMARK_FIELDS);
  expect(schema.parse({ ...values, evidence: 'scat' })).toMatchObject({
    pugmarkLengthCm: null,
    pugmarkWidthCm: null,
    pugmarkFreshness: null,
  });
});

it('counts sub-adults against the total', () => {
  expect(() =>
    buildTestRecord(type, { count: 2, adults: 1, subAdults: 1, young: 1 }),
  ).toThrow('count');
});
