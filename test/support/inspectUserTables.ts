import assert from 'node:assert';
import { statSync } from 'node:fs';
import { RECORD_TABLES } from '../../src/domain/backup/archiveLayout';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { loadRecordPage } from '../../src/repositories/records/recordListRepository';
import { countRecordsByType } from '../../src/repositories/records/recordRepository';
import { listReferencedFiles } from '../../src/repositories/storage/fileRepository';
import { USER_TABLES } from '../../src/repositories/storage/userTables';

/** Returns `{ [archiveName]: { [id]: data } }` for every user table, read without the repositories. */
export async function readUserTables(sql) {
  const tables = {};
  for (const { archiveName, tableName, recordType } of USER_TABLES) {
    const rows = await sql.execute(
      `SELECT id, data FROM ${tableName} ${recordType ? `WHERE type = '${recordType}'` : ''} ORDER BY id`,
    );
    tables[archiveName] = Object.fromEntries(
      rows.map(({ id, data }) => [id, JSON.parse(data)]),
    );
  }
  return tables;
}

/** Returns the sorted ids of the stored files anywhere inside value. */
export function listFileIds(value) {
  const fileIds = new Set();
  JSON.stringify(value, (_key, item) => {
    if (item?.sha256 && item.id) {
      fileIds.add(item.id);
    }
    return item;
  });
  return [...fileIds].sort();
}

/** Asserts that no row of tables is damaged, and that counts, lists and files agree with the rows. */
export async function assertConsistentTables({ database, fileStore }, tables) {
  for (const { archiveName, schema } of USER_TABLES) {
    for (const data of Object.values(tables[archiveName])) {
      assert.ok(
        schema.safeParse(data).success,
        `${archiveName} has a damaged row: ${JSON.stringify(data)}`,
      );
    }
  }
  const recordCounts = await countRecordsByType(database);
  for (const type of RECORD_TYPES) {
    const expectedIds = Object.keys(tables[RECORD_TABLES[type]]).sort();
    const items = await loadRecordPage(database, { type }, { limit: 10_000 });
    const actualIds = items.map(({ record }) => record.id).sort();
    assert.strictEqual(recordCounts[type], expectedIds.length);
    assert.strictEqual(actualIds.join(), expectedIds.join());
  }
  const files = await listReferencedFiles(database);
  const referencedIds = files.map(({ id }) => id).sort();
  assert.strictEqual(referencedIds.join(), listFileIds(tables).join());
  for (const { kind, id, sizeBytes } of files) {
    assert.strictEqual(
      statSync(fileStore.getFilePath(kind, id)).size,
      sizeBytes,
    );
  }
}
