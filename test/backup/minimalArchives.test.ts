import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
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

it.each(['backup-in-folder.zip', 'backup-macos-files.zip'])(
  'restores %s, which was zipped again on a computer',
  async fileName => {
    await restoreTestArchive(
      services,
      `${__dirname}/../fixtures/backups/${fileName}`,
    );
    const { records, fileHashes } = await readUserData(services);
    expect(records).toHaveLength(5);
    expect(fileHashes.filter(Boolean)).toHaveLength(3);
  },
);

it("keeps a computer's own files out of the store, and so out of the next backup", async () => {
  const expectedData = await readUserData(services);
  const entries = Object.entries({
    ...unzipSync(readFileSync(await createTestArchive(services))),
    'photos/Thumbs.db': 1,
    'data/._trees-0001.json': 1,
  }).map(([path, content]) => [`Desktop/મારો બેકઅપ/${path}`, content]);
  const target = await openTestServices();
  await restoreTestArchive(
    target,
    writeZipEntries(Object.fromEntries(entries)),
  );
  await restoreTestArchive(target, await createTestArchive(target));
  expect(await readUserData(target)).toEqual(expectedData);
});

it('keeps the language and the profile when the backup has none', async () => {
  const { profile } = await readUserData(services);
  await restoreTestArchive(
    services,
    await createTestArchive(await openTestServices()),
  );
  expect(await readUserData(services)).toMatchObject({
    profile,
    preferences: { girthUnit: 'cm', language: 'gu' },
  });
});

it('leaves no row of the replaced data in any table', async () => {
  await services.database.execute('DELETE FROM profiles');
  await restoreTestArchive(
    services,
    await createTestArchive(await openTestServices()),
  );
  const filledTables = [];
  for (const { name } of await services.database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  )) {
    const rows = await services.database.execute(`SELECT * FROM ${name}`);
    if (rows.length > 0) {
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
