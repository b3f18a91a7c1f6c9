import assert from 'node:assert';
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { loadPendingOperation } from '../../src/repositories/backup/backupRepository';
import { listDrafts } from '../../src/repositories/forms/draftRepository';
import { loadPatrol } from '../../src/repositories/patrol/patrolRepository';
import { loadRecordPage } from '../../src/repositories/records/recordListRepository';
import { loadRecordWithPhotos } from '../../src/repositories/records/recordRepository';
import { listReferencedFiles } from '../../src/repositories/storage/fileRepository';
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import {
  assertConsistentTables,
  listFileIds,
  readUserTables,
} from '../support/inspectUserTables';
import { readPhotoContent } from './runAction';

async function listRecords(database, filter) {
  return (await loadRecordPage(database, filter, { limit: 100 })).map(
    ({ record }) => record,
  );
}

/** Returns the stored data in the model's shape. Throws when a photo, count or search term is missing. */
export async function readState(services) {
  const { database } = services;
  const state = { records: {}, drafts: {} };
  const createEntry = (text, photos) => ({
    text,
    photos: photos.map(photo => readPhotoContent(services, photo)),
  });
  await assertConsistentTables(services, await readUserTables(database));
  for (const type of RECORD_TYPES) {
    const records = await listRecords(database, { type });
    for (const { id, notes, workDone } of records) {
      const searchText = notes ?? workDone;
      assert.ok(
        (await listRecords(database, { type, searchText })).some(
          record => record.id === id,
        ),
      );
      state.records[id] = createEntry(
        searchText,
        (await loadRecordWithPhotos(database, id)).photos,
      );
    }
  }
  for (const { recordId, values, photos } of await listDrafts(database)) {
    state.drafts[recordId] = createEntry(values.notes, photos);
  }
  return state;
}

/** Asserts that the database is sound, and that the swept directories hold only intact, referenced files and a pending upload. */
export async function assertCleanStorage(services) {
  const {
    database,
    fileStore,
    adapters: { files },
  } = services;
  assert.strictEqual(
    (await database.execute('PRAGMA integrity_check'))[0].integrity_check,
    'ok',
  );
  assert.strictEqual(
    (await database.execute('PRAGMA foreign_key_check')).length,
    0,
  );
  for (const { kind, id } of await listReferencedFiles(database)) {
    assert.ok(
      await fileStore.findIntactPath(kind, id),
      `${kind} ${id} is damaged`,
    );
  }
  const expectedNames = new Set(listFileIds(await readUserTables(database)));
  if (await loadPendingOperation(database, 'upload')) {
    expectedNames.add('archive');
  }
  const actualNames = [files.dataDirectory, files.cacheDirectory]
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, withFileTypes: true }),
    )
    .filter(entry => entry.isFile() && !entry.name.includes('.db'))
    .map(({ name }) => parse(name).name);
  assert.strictEqual(
    actualNames.sort().join(),
    [...expectedNames].sort().join(),
  );
}

/** Launches on the files in rootDirectory, and asserts that the sweep leaves clean storage. */
export async function recoverServices(rootDirectory) {
  const services = await openAppServices(createNodeAdapters(rootDirectory));
  await services.sweepStorage();
  await assertCleanStorage(services);
  return services;
}

/** Returns a hash of every user table and of the running patrol. Throws when the tables are inconsistent. */
export async function hashUserData(services) {
  const tables = await readUserTables(services.database);
  await assertConsistentTables(services, tables);
  return createHash('sha256')
    .update(JSON.stringify([tables, await loadPatrol(services.database)]))
    .digest('hex');
}
