import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import {
  insertSampleRecords,
  SAMPLE_PROFILE,
} from '../../dev/sampleData/insertSampleRecords';
import { getDefinition, RECORD_TYPES } from '../../src/domain/records/record';
import { writeDraft } from '../../src/repositories/forms/draftRepository';
import { addMapOverlay } from '../../src/services/map/overlayStore';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import {
  buildTestOverlay,
  createTestArchive,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  buildTestRecord,
  saveTestRecord,
  VALID_FIELDS,
} from '../support/recordFixtures';
import { readZipEntries } from './archiveFiles';

const generateDouble = (min, max) => fc.double({ min, max, noNaN: true });
const text = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom(
    'સિંહ',
    "'); DROP TABLE records; --",
    '"\\\r\n\u2028',
    'a\u0000b',
    '\uD83D',
    '\uFEFF ',
    'ક'.repeat(10_000),
  ),
);
const lat = generateDouble(-90, 90);
const lng = generateDouble(-180, 180);
const dateTime = fc
  .tuple(
    fc.date({
      min: new Date(0),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    }),
    fc.constantFrom('+05:30', '-03:00', 'Z'),
  )
  .map(([date, offset]) => date.toISOString().slice(0, 19) + offset);

const VALUES_BY_CONTROL = {
  decimal: fc.oneof(generateDouble(0.1, 100), generateDouble(1, 2000)),
  numeric: fc.integer({ min: 0, max: 10_000 }),
  switch: fc.boolean(),
  dateTime,
  date: dateTime.map(value => value.slice(0, 10)),
  time: dateTime.map(value => value.slice(11, 16)),
  location: fc.record({
    lat,
    lng,
    accuracyM: fc.option(generateDouble(0, 5000)),
    source: fc.constantFrom('gps', 'map', 'manual'),
  }),
};

const photoInputs = fc.array(
  fc.record({
    bytes: fc.uint8Array({ maxLength: 2000, size: 'max' }),
    lat: fc.option(lat),
    lng: fc.option(lng),
    takenAt: dateTime,
  }),
  { maxLength: 6 },
);

/** Starts from a valid record, and applies each generated value that keeps it valid. */
function generateRecordInput(type) {
  const { fields, schema, deriveValues, listConflicts } = getDefinition(type);
  const changes = fields.map(({ name, codec: { control } }) =>
    fc
      .option(
        control?.options
          ? fc.constantFrom(...control.options)
          : (VALUES_BY_CONTROL[control?.type] ?? text),
      )
      .map(value => ({ [name]: value })),
  );
  function applyChange(values, change) {
    const { data } = schema.safeParse({ ...values, ...change });
    return data && !listConflicts?.({ ...data, ...deriveValues?.(data) }).length
      ? { ...values, ...change }
      : values;
  }
  return fc.record({
    type: fc.constant(type),
    fields: fc
      .tuple(...changes)
      .map(values => values.reduce(applyChange, VALID_FIELDS[type])),
    photos: photoInputs,
  });
}

const userData = fc.record({
  name: fc.option(text),
  records: fc.array(fc.oneof(...RECORD_TYPES.map(generateRecordInput)), {
    maxLength: 8,
  }),
  drafts: fc.array(
    fc.record({ notes: text, girthCm: text, photos: photoInputs }),
    { maxLength: 2 },
  ),
  overlays: fc.array(fc.tuple(text, fc.tuple(lng, lat)), { maxLength: 2 }),
});

async function writeUserData(services, { name, records, drafts, overlays }) {
  const addPhotos = inputs =>
    Promise.all(
      inputs.map(async ({ bytes, ...origin }) => ({
        ...(await addTestPhoto(services, Buffer.from(bytes))),
        ...origin,
      })),
    );
  if (name) {
    await saveProfile(services, { details: { ...SAMPLE_PROFILE, name } });
  }
  for (const { type, fields, photos } of records) {
    await saveTestRecord(services, type, fields, await addPhotos(photos));
  }
  for (const { photos, ...values } of drafts) {
    const draft = buildTestDraft('tree', { photos: await addPhotos(photos) });
    await writeDraft(services.database, {
      ...draft,
      values: { ...draft.values, ...values },
    });
  }
  for (const overlay of overlays) {
    await addMapOverlay(services, buildTestOverlay(...overlay));
  }
}

async function expectRoundTrip(source) {
  const archivePath = await createTestArchive(source);
  const target = await openTestServices();
  const { damagedFiles } = await restoreTestArchive(target, archivePath);
  expect(damagedFiles.fileCount).toBe(0);
  expect(await readUserData(target)).toEqual(await readUserData(source));
  return archivePath;
}

it('returns arbitrary valid data unchanged', () =>
  fc.assert(
    fc.asyncProperty(userData, async data => {
      const source = await openTestServices();
      await writeUserData(source, data);
      await expectRoundTrip(source);
    }),
    { seed: 1, numRuns: 40 },
  ));

it.each([0, 1])('returns a record with %i photos', async photoCount => {
  const source = await openTestServices();
  await saveTestRecord(
    source,
    'tree',
    {},
    photoCount ? [await addTestPhoto(source)] : [],
  );
  await expectRoundTrip(source);
});

it.each([
  ['rows', 2000, '', [1000, 1000]],
  ['bytes', 150, 'ક'.repeat(10_000), [66, 66, 18]],
])(
  'splits a table into files that are bounded by %s',
  async (_bound, length, notes, expectedCounts) => {
    const source = await openTestServices();
    await insertSampleRecords(
      source,
      Array.from({ length }, () => buildTestRecord('tree', { notes })),
    );
    const entries = readZipEntries(await expectRoundTrip(source));
    const paths = Object.keys(entries).filter(path =>
      /^data\/(trees|rescues)/.test(path),
    );
    expect(paths.sort().map(path => entries[path].length)).toEqual(
      expectedCounts,
    );
  },
);

const itWithUnzip = spawnSync('unzip', ['-v']).error ? it.skip : it;

itWithUnzip('writes an archive that unzip -t accepts', async () => {
  const source = await openTestServices();
  await populateUserData(source);
  const { status, stdout } = spawnSync('unzip', [
    '-t',
    await createTestArchive(source),
  ]);
  expect(String(stdout)).toContain('No errors detected');
  expect(status).toBe(0);
});
