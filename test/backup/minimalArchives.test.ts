import { createHash } from 'node:crypto';
import {
  createTestArchive,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { TEST_DATE_TIME, VALID_FIELDS } from '../support/recordFixtures';
import { writeZipEntries } from './archiveFiles';

let services;

beforeEach(async () => {
  services = await openTestServices();
  await populateUserData(services);
});

it('restores a minimal archive that another program wrote', async () => {
  const photoBytes = Buffer.from('photo');
  const photoRows = ['z', 'a'].map(id => ({
    id,
    recordId: 'tree-1',
    recordType: 'tree',
    fileUri: `photos/${id}.jpg`,
    takenAt: TEST_DATE_TIME,
    sizeBytes: photoBytes.length,
    sha256: createHash('sha256').update(photoBytes).digest('hex'),
  }));
  const times = {
    createdAt: TEST_DATE_TIME,
    updatedAt: '2026-03-10T04:00:00.000Z',
  };
  const location = { lat: 21, lng: 70, source: 'map' };
  const posting = {
    designation: 'DCF',
    circle: 'Junagadh',
    division: 'Gir West',
  };
  const path = writeZipEntries({
    'photos/': new Uint8Array(),
    'photos/a.jpg': photoBytes,
    'photos/z.jpg': photoBytes,
    'photos/unreferenced.jpg': photoBytes,
    'data/photos-0002.json': [photoRows[1]],
    'data/photos-0001.json': [photoRows[0]],
    'data/trees-0001.json': [
      { ...VALID_FIELDS.tree, ...times, location, id: 'tree-1' },
    ],
    'data/profiles-0001.json': [
      {
        ...posting,
        ...times,
        id: 'p',
        name: 'Tester',
        staffId: '1',
        confirmedStaff: true,
      },
    ],
    'data/': new Uint8Array(),
    'manifest.json': {
      application: 'van-nondh',
      schemaVersion: 1,
      ...times,
      rowCounts: { profiles: 1, trees: 1, photos: 2 },
    },
  });
  await restoreTestArchive(services, path);
  expect(await readUserData(services)).toMatchObject({
    records: [
      {
        id: 'tree-1',
        notes: '',
        crownDiameterM: null,
        location: { accuracyM: null },
      },
    ],
    postings: [{ ...posting, effectiveFrom: null }],
    photos: [{ id: 'z' }, { id: 'a' }],
    fileHashes: photoRows.map(({ sha256 }) => sha256),
    preferences: { girthUnit: 'm', language: 'gu' },
  });
});

it('leaves no row of the replaced data in any table', async () => {
  await restoreTestArchive(
    services,
    await createTestArchive(await openTestServices()),
  );
  const filledTables = [];
  for (const { name } of await services.database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  )) {
    const rows = await services.database.execute(`SELECT * FROM ${name}`);
    if (rows.some(row => row.record_count !== 0)) {
      filledTables.push(name);
    }
  }
  expect(filledTables).toEqual([
    'history_fields',
    'last_backups',
    'revision_counter',
    'stores',
  ]);
});
