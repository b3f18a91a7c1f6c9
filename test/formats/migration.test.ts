import fs from 'node:fs';
import { DATABASE_NAME } from '../../src/database/openDatabase';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import { countMatchingRecords } from '../../src/repositories/records/recordListRepository';
import { listDamagedRecordIds } from '../../src/repositories/records/recordRepository';
import { listRecentValues } from '../../src/repositories/search/searchIndexRepository';
import { listDamagedRows } from '../../src/repositories/storage/userRowRepository';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { readZipEntries, writeZipEntries } from '../backup/archiveFiles';
import { readUserData, restoreTestArchive } from '../support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';

const FIXTURE_DIRECTORY = `${__dirname}/version1`;
const ARCHIVE_PATH = `${FIXTURE_DIRECTORY}/backup.zip`;

function copyInstall(sourceDirectory) {
  const rootDirectory = createRootDirectory();
  fs.cpSync(`${sourceDirectory}/data`, `${rootDirectory}/data`, {
    recursive: true,
  });
  return rootDirectory;
}

/** Runs statement without migrating the database. */
async function executeSql(rootDirectory, statement, parameters = []) {
  const { sql } = createNodeAdapters(rootDirectory);
  const connection = await sql.openConnection(DATABASE_NAME);
  const rows = await connection.execute(statement, parameters);
  await connection.close();
  return rows;
}

let rootDirectory;
beforeEach(() => {
  rootDirectory = copyInstall(FIXTURE_DIRECTORY);
});
afterEach(() => jest.restoreAllMocks());

it('loses nothing when the process is killed before any of its writes to the disk', async () => {
  const killedInstalls = [];
  for (const functionName of ['writeSync', 'writeFileSync', 'fsyncSync']) {
    const writeToDisk = fs[functionName];
    jest.spyOn(fs, functionName).mockImplementation((...parameters) => {
      // SQLite writes a frame's short header and then its page. A kill between them covers both.
      if (functionName !== 'writeSync' || parameters[3] > 100) {
        killedInstalls.push(copyInstall(rootDirectory));
      }
      return writeToDisk(...parameters);
    });
  }
  const services = await openTestServices(rootDirectory);
  jest.restoreAllMocks();
  const expectedData = await readUserData(services);

  expect(expectedData.records).toHaveLength(10);
  expect(killedInstalls.length).toBeGreaterThan(30);
  for (const directory of killedInstalls) {
    const restartedServices = await openTestServices(directory);
    await restartedServices.sweepStorage();
    expect(await readUserData(restartedServices)).toEqual(expectedData);
  }
});

it('stays at version 1 when the disk is full, and migrates at the next launch', async () => {
  const adapters = createNodeAdapters(rootDirectory);
  jest
    .spyOn(adapters.files, 'writeText')
    .mockRejectedValue(new Error('ENOSPC'));
  await expect(openTestServices(rootDirectory, adapters)).rejects.toMatchObject(
    {
      code: 'storageFull',
    },
  );
  expect(await executeSql(rootDirectory, 'PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
  const { overlays } = await readUserData(
    await openTestServices(rootDirectory),
  );
  expect(overlays[0].geoJson.features).toHaveLength(1);
});

it('repairs a geometry file that a power cut empties after the commit', async () => {
  const services = await openTestServices(rootDirectory);
  const { overlays } = await readUserData(services);
  fs.truncateSync(
    services.fileStore.getFilePath('geometry', overlays[0].geometry.id),
  );
  expect(await readUserData(await restartTestServices(services))).toMatchObject(
    { overlays },
  );
});

it('computes the derived columns and tables anew', async () => {
  await executeSql(
    rootDirectory,
    `UPDATE records SET terms = '["stale"]', compartment_key = 'stale'`,
  );
  const { database } = await openTestServices(rootDirectory);
  const countTrees = filter =>
    countMatchingRecords(database, { type: 'tree', ...filter });
  expect(await countTrees({ searchText: 'hollow' })).toBe(1);
  expect(await countTrees({ compartment: '12' })).toBe(1);
});

it('keeps exact coordinates, the order of suggestions and the backup status', async () => {
  const [lat, lng] = [21 + 1 / 3, 70.1 + 0.2];
  await executeSql(rootDirectory, 'UPDATE photos SET lat = ?, lng = ?', [
    lat,
    lng,
  ]);
  await executeSql(
    rootDirectory,
    `UPDATE records SET revision = 11, data = json_set(data, '$.species', 'Chital')
    WHERE row_id = (SELECT min(row_id) FROM records WHERE type = 'sighting')`,
  );
  await executeSql(rootDirectory, 'UPDATE revision_counter SET revision = 11');
  await executeSql(
    rootDirectory,
    "INSERT INTO last_backups VALUES ('file', '2026-03-10T09:30:00Z', 9, NULL)",
  );
  const services = await openTestServices(rootDirectory);
  const { database } = services;
  expect((await readUserData(services)).photos[0]).toMatchObject({ lat, lng });
  expect(await listRecentValues(database, 'animal')).toEqual([
    'Chital',
    'Leopard',
  ]);
  expect((await loadBackupStatus(database)).changedRecordCount).toBe(2);
});

it.each(['{}', '[1]'])('carries over rows whose data is %s', async data => {
  for (const table of [
    'records',
    'profiles',
    'postings',
    'drafts',
    'map_overlays',
  ]) {
    await executeSql(rootDirectory, `UPDATE ${table} SET data = ?`, [data]);
  }
  const services = await openTestServices(rootDirectory);
  const { records, photos } = await readUserData(services);
  const recordIds = records.map(({ id }) => id);
  expect(await listDamagedRecordIds(services.database, recordIds)).toHaveLength(
    10,
  );
  expect(await listDamagedRows(services.database)).toHaveLength(5);
  expect(photos).toHaveLength(2);
});

it('carries over a record whose column `type` is damaged, with its photos', async () => {
  await executeSql(
    rootDirectory,
    "UPDATE records SET type = 'tre?' WHERE type = 'tree'",
  );
  const { records, photos } = await readUserData(
    await openTestServices(rootDirectory),
  );
  expect(records).toHaveLength(10);
  expect(photos).toHaveLength(2);
});

it('carries over records whose bytes are no longer JSON', async () => {
  const path = `${rootDirectory}/data/database/${DATABASE_NAME}`;
  const text = fs.readFileSync(path, 'latin1');
  fs.writeFileSync(
    path,
    text.replaceAll('"createdAt":', '"createdAt"?'),
    'latin1',
  );
  const { records, photos } = await readUserData(
    await openTestServices(rootDirectory),
  );
  expect(records.filter(record => record.unreadableText)).toHaveLength(10);
  expect(photos).toHaveLength(2);
});

it('gives a database and its archive the same rows and version ids', async () => {
  const restoredServices = await openTestServices();
  await restoreTestArchive(restoredServices, ARCHIVE_PATH);
  const restoredData = await readUserData(restoredServices);
  expect(restoredData.rowStates).toHaveLength(13);
  expect(await readUserData(await openTestServices(rootDirectory))).toEqual({
    ...restoredData,
    preferences: expect.anything(),
  });
});

it.each([
  ['no record', { recordId: 'other' }],
  ['the wrong type', { recordType: 'rescue' }],
  ['an id that is a path', { id: '../a' }],
])('rejects an archive whose photo has %s', async (_defect, changes) => {
  const entries = readZipEntries(ARCHIVE_PATH);
  Object.assign(entries['data/photos-0001.json'][0], changes);
  await expect(
    restoreTestArchive(await openTestServices(), writeZipEntries(entries)),
  ).rejects.toMatchObject({ code: 'archiveDamaged' });
});

describe('a map file whose id is a path', () => {
  const id = '../../../outside';
  const listOutsidePaths = services =>
    fs
      .readdirSync(services.rootDirectory, { recursive: true })
      .filter(path => path.includes('outside'));

  it('makes its archive fail, and writes no file', async () => {
    const entries = readZipEntries(ARCHIVE_PATH);
    entries['data/mapOverlays-0001.json'][0].id = id;
    const services = await openTestServices();
    await expect(
      restoreTestArchive(services, writeZipEntries(entries)),
    ).rejects.toMatchObject({ code: 'archiveDamaged' });
    expect(listOutsidePaths(services)).toEqual([]);
  });

  it('stays in its database as a damaged row, and writes no file', async () => {
    await executeSql(
      rootDirectory,
      'INSERT INTO map_overlays SELECT ?, data FROM map_overlays',
      [id],
    );
    await executeSql(
      rootDirectory,
      'INSERT INTO map_overlay_geometries SELECT ?, geo_json FROM map_overlay_geometries',
      [id],
    );
    const services = await openTestServices(rootDirectory);
    expect(await listDamagedRows(services.database)).toMatchObject([{ id }]);
    expect(listOutsidePaths(services)).toEqual([]);
  });
});
