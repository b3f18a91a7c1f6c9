import assert from 'node:assert';
import { readdirSync } from 'node:fs';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { listDrafts } from '../../src/repositories/draftRepository';
import { loadRecordPhotos } from '../../src/repositories/photoRepository';
import { loadRecordPage } from '../../src/repositories/recordListRepository';
import { countRecordsByType } from '../../src/repositories/recordRepository';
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
  const recordCounts = await countRecordsByType(database);
  for (const type of RECORD_TYPES) {
    const records = await listRecords(database, { type });
    assert.strictEqual(recordCounts[type], records.length);
    for (const { id, notes, workDone } of records) {
      const searchText = notes ?? workDone;
      assert.ok(
        (await listRecords(database, { type, searchText })).some(
          record => record.id === id,
        ),
      );
      state.records[id] = createEntry(
        searchText,
        await loadRecordPhotos(database, id),
      );
    }
  }
  for (const { recordId, values, photos } of await listDrafts(database)) {
    state.drafts[recordId] = createEntry(values.notes, photos);
  }
  return state;
}

/** Asserts that the database is sound, and that the swept directories hold only referenced photos. */
export async function assertCleanStorage({ database, adapters: { files } }) {
  assert.strictEqual(
    (await database.execute('PRAGMA integrity_check'))[0].integrity_check,
    'ok',
  );
  assert.strictEqual(
    (await database.execute('PRAGMA foreign_key_check')).length,
    0,
  );
  const photos = [
    ...(await database.execute('SELECT id FROM photos')),
    ...(await listDrafts(database)).flatMap(draft => draft.photos),
  ];
  const expectedNames = new Set(photos.map(({ id }) => `${id}.jpg`));
  const actualNames = [files.dataDirectory, files.cacheDirectory]
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, withFileTypes: true }),
    )
    .filter(entry => entry.isFile() && !entry.name.includes('.db'))
    .map(({ name }) => name);
  assert.strictEqual(
    actualNames.sort().join(),
    [...expectedNames].sort().join(),
  );
}
