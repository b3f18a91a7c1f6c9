import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { createFormValues } from '../../src/domain/forms/draft';
import { createFormSchema } from '../../src/domain/forms/formSchema';
import { CLAIM_PAPERS } from '../../src/domain/incidents/claimPapers';
import { listInputFields } from '../../src/domain/records/definition';
import { deriveRecord } from '../../src/domain/records/deriveRecord';
import {
  getDefinition,
  parseRecord,
  RECORD_TYPES,
} from '../../src/domain/records/record';
import { selectRecords } from '../../src/repositories/records/recordRepository';
import { openTestServices } from '../support/openTestServices';
import { TEST_DATE_TIME } from '../support/recordFixtures';
import { generateTestReport } from '../support/reportFixtures';
import { importContent } from './importFixtures';

const SEED = Number(process.env.SEED ?? 1);
const SAMPLE_COUNT = 60;
const AWKWARD_TEXTS = [
  '=1+1',
  "'=1",
  "'",
  '-',
  '"',
  'Total',
  'કુલ',
  '007',
  '1,2;3',
  'a\nb',
  '<b>&amp;',
  '_x0041_',
  '#N/A',
  '૧૨',
  '07/01/2026',
  'ક્ષેત્ર 🐆',
  ' ',
  '\t',
];

const padNumber = value => String(value).padStart(2, '0');
const text = fc
  .array(fc.constantFrom(...AWKWARD_TEXTS), { minLength: 1, maxLength: 3 })
  .map(parts => parts.join(''));
const time = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(parts => parts.map(padNumber).join(':'));
const location = fc
  .tuple(
    fc.integer({ min: -9e8, max: 9e8 }),
    fc.integer({ min: -18e8, max: 18e8 }),
    fc.option(fc.nat(9999).map(tenths => tenths / 10)),
    fc.constantFrom(
      { source: 'gps' },
      { source: 'map' },
      { source: 'manual' },
      { source: 'gps', isMocked: true },
    ),
  )
  .map(([lat, lng, accuracyM, source]) => ({
    lat: lat / 1e7,
    lng: lng / 1e7,
    accuracyM,
    ...source,
  }));

/** The fields whose values their control does not describe. */
const NAMED_VALUES = {
  count: fc.integer({ min: 27, max: 10000 }),
  papers: fc.subarray([...CLAIM_PAPERS], { minLength: 1 }),
  incidentId: fc.noBias(fc.uuid()),
  events: fc.option(
    fc.tuple(text, location).map(([careCentre, point]) => [
      { kind: 'released', dateTime: '2026-03-20', location: point },
      {
        kind: 'shifted',
        dateTime: '2026-03-25T08:00:00+05:30',
        careCentre: `Centre ${careCentre}.`,
      },
    ]),
    { freq: 2 },
  ),
};

/** A later field has a later date, as the rules of each type require. */
function createValueArbitrary(
  { name, codec: { control } },
  fieldIndex,
  language,
) {
  const date = `2026-03-${padNumber(fieldIndex + 1)}`;
  const integer = fc.integer({ min: 1, max: 9 });
  const arbitraries = {
    text,
    multiline: text,
    // An export writes a known species by its name in the export's language.
    species: fc.oneof(
      text,
      fc.constant(
        {
          tree: { en: 'Teak', gu: 'સાગ' },
          animal: { en: 'Leopard', gu: 'દીપડો' },
        }[control.speciesKind]?.[language],
      ),
    ),
    decimal: fc.integer({ min: 1000, max: 40000 }).map(value => value / 1000),
    numeric: integer,
    count: integer,
    date: fc.constant(date),
    time,
    dateTime: fc
      .option(time)
      .map(value => (value ? `${date}T${value}:00+05:30` : date)),
    switch: fc.boolean(),
    location: fc.option(location),
  };
  return (
    NAMED_VALUES[name] ??
    arbitraries[control.type] ??
    fc.constantFrom(...control.options)
  );
}

/** Returns the random records that the form of type would save. */
function generateRecords(type, language, seed) {
  const definition = getDefinition(type);
  const schema = createFormSchema(
    definition,
    { girthUnit: 'cm' },
    { location: null },
  );
  const model = Object.fromEntries(
    listInputFields(definition).map((field, index) => {
      const arbitrary = createValueArbitrary(field, index, language);
      return [field.name, field.isRequired ? arbitrary : fc.option(arbitrary)];
    }),
  );
  return fc
    .sample(fc.record(model), { seed, numRuns: SAMPLE_COUNT })
    .flatMap((values, index) => {
      const { data } = schema.safeParse(
        createFormValues(definition, ({ name }) => values[name]),
      );
      if (!data) {
        return [];
      }
      const metadata = {
        id: `record-${index}`,
        createdAt: TEST_DATE_TIME,
        updatedAt: TEST_DATE_TIME,
      };
      const { record, conflicts } = deriveRecord(
        parseRecord(type, { ...data, ...metadata }),
        undefined,
        TEST_DATE_TIME,
      );
      return conflicts.length > 0 ? [] : record;
    });
}

async function listStoredValues({ database }) {
  const records = await selectRecords(database, 'ORDER BY id');
  return records.map(record => ({ ...record, createdAt: '', updatedAt: '' }));
}

describe.each(RECORD_TYPES)('%s', type => {
  it.each([
    ['csv', 'en', 'cm', SEED],
    ['csv', 'gu', 'm', SEED + 1],
    ['xlsx', 'en', 'm', SEED + 2],
    ['xlsx', 'gu', 'cm', SEED + 3],
  ])(
    'keeps every field through %s in %s with girth in %s',
    async (format, language, girthUnit, seed) => {
      const records = generateRecords(type, language, seed);
      const unsetFields = listInputFields(getDefinition(type)).filter(
        ({ name }) => !records.some(record => record[name]),
      );
      expect(unsetFields.map(({ name }) => name)).toEqual([]);
      const services = await openTestServices();
      await insertSampleRecords(services, records);
      const expectedValues = await listStoredValues(services);
      const { files } = await generateTestReport(
        services,
        { type },
        { format, language, girthUnit },
      );
      await services.database.execute('DELETE FROM records');

      const { rejectedRows } = await importContent(
        services,
        readFileSync(files[0].path),
      );
      expect(rejectedRows).toEqual([]);
      expect(await listStoredValues(services)).toEqual(expectedValues);
    },
  );
});
