import { cpSync } from 'node:fs';
import { MIGRATIONS } from '../../src/database/migrations';
import { RECORD_TABLES } from '../../src/domain/backup/archiveLayout';
import { getDefinition } from '../../src/domain/records/record';
import { loadPatrol } from '../../src/repositories/patrol/patrolRepository';
import { countMatchingRecords } from '../../src/repositories/records/recordListRepository';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import { assertCleanStorage } from '../crash/inspectStorage';
import { readUserData, restoreTestArchive } from '../support/backupFixtures';
import {
  assertConsistentTables,
  readUserTables,
} from '../support/inspectUserTables';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';

const DIRECTORY_NAMES = MIGRATIONS.map((_, index) => `version${index + 1}`);

function openFixtureDatabase(directoryName) {
  const rootDirectory = createRootDirectory();
  cpSync(`${__dirname}/${directoryName}/data`, `${rootDirectory}/data`, {
    recursive: true,
  });
  return openTestServices(rootDirectory);
}

function readSchema({ database }) {
  return database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe.each(DIRECTORY_NAMES)('%s', directoryName => {
  const fixtureDirectory = `${__dirname}/${directoryName}`;
  // Version 1 lists photos apart from their records; later versions list whole tables.
  const {
    preferences,
    photos = [],
    tables = {},
    runningPatrol = null,
    ...expectedData
  } = require(`${fixtureDirectory}/expected.json`);

  async function expectUsableData(services) {
    await services.sweepStorage();
    const actualData = await readUserData(services);
    expect(actualData).toMatchObject(expectedData);
    const actualTables = await readUserTables(services.database);
    expect(actualTables).toMatchObject(tables);
    await assertConsistentTables(services, actualTables);
    await assertCleanStorage(services);
    for (const photo of photos) {
      const record = actualData.records.find(
        ({ id }) => id === photo.record_id,
      );
      expect(record.photos[photo.sort_index]).toMatchObject({
        id: photo.id,
        lat: photo.lat,
        lng: photo.lng,
        takenAt: photo.taken_at,
        sizeBytes: photo.size_bytes,
        sha256: photo.sha256,
      });
    }
    expect(
      await countMatchingRecords(services.database, {
        type: 'tree',
        searchText: 'holow',
      }),
    ).toBe(1);
    for (const record of actualData.records) {
      const savedRecord = await saveRecord(services, {
        id: record.id,
        type: record.type,
        fields: {},
      });
      expect({ ...savedRecord, photos: record.photos }).toMatchObject({
        ...record,
        updatedAt: savedRecord.updatedAt,
      });
    }
  }

  it('opens its database with every row and file', async () => {
    const services = await openFixtureDatabase(directoryName);
    await expectUsableData(services);
    expect(await loadPatrol(services.database)).toEqual(runningPatrol);
  });

  it('restores its archive with every row and file', async () => {
    const services = await openTestServices();
    await restoreTestArchive(services, `${fixtureDirectory}/backup.zip`);
    await expectUsableData(services);
    expect(await readUserData(services)).toMatchObject({ preferences });
  });
});

describe('the newest fixture', () => {
  it('has the schema of a new database', async () => {
    const services = await openFixtureDatabase(DIRECTORY_NAMES.at(-1));
    expect(await readSchema(services)).toEqual(
      await readSchema(await openTestServices()),
    );
  });

  it('has a row in every user table, and a value in every field of a record', async () => {
    const { database } = await openFixtureDatabase(DIRECTORY_NAMES.at(-1));
    const tables = await readUserTables(database);
    const listRows = tableName => Object.values(tables[tableName]);
    const emptyTableNames = Object.keys(tables).filter(
      name => listRows(name).length === 0,
    );
    const emptyFieldNames = Object.entries(RECORD_TABLES).flatMap(
      ([type, tableName]) =>
        Object.keys(getDefinition(type).schema.shape)
          .filter(name => !listRows(tableName).some(row => row[name]))
          .map(name => `${type}.${name}`),
    );
    expect([...emptyTableNames, ...emptyFieldNames]).toEqual([]);
  });
});
