import { loadCurrentRevision, deleteRows } from '../../src/database/tables';
import {
  compareAncestry,
  MAX_VERSION_COUNT,
} from '../../src/domain/storage/ancestry';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import { writeDraft } from '../../src/repositories/forms/draftRepository';
import {
  listDeletedRows,
  readUserTables,
  writeUserRows,
} from '../../src/repositories/storage/userRowRepository';
import {
  DERIVED_TABLE_NAMES,
  LOCAL_TABLES,
  USER_TABLE_NAMES,
  USER_TABLES,
} from '../../src/repositories/storage/userTables';
import { addMapOverlay } from '../../src/services/map/overlayStore';
import { backUpToFile } from '../../src/usecases/backup/backUpToFile';
import { discardDraft } from '../../src/usecases/forms/discardDraft';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import {
  buildTestOverlay,
  createTestArchive,
  createTestTask,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
} from '../support/recordFixtures';

let services, database;
beforeEach(async () => {
  services = await openTestServices();
  database = services.database;
});

async function restoreToNewPhone() {
  const target = await openTestServices();
  await restoreTestArchive(target, await createTestArchive(services));
  return target;
}

async function listRows(sql, table) {
  const allRows = [];
  await readUserTables(sql, (_, rows) => allRows.push(...rows), [table]);
  return allRows;
}

it('declares every table as user data, derived or local', async () => {
  const tables = await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  expect(tables.map(({ name }) => name).sort()).toEqual(
    [
      ...USER_TABLE_NAMES,
      ...DERIVED_TABLE_NAMES,
      ...Object.keys(LOCAL_TABLES),
    ].sort(),
  );
});

it('has the same schema after a restore', async () => {
  const statement = 'SELECT type, name, sql FROM sqlite_schema ORDER BY name';
  expect(await (await restoreToNewPhone()).database.execute(statement)).toEqual(
    await database.execute(statement),
  );
});

it.each(USER_TABLES)(
  'counts each write to $archiveName, and restores a damaged row of it as it is',
  async table => {
    const revisions = [await loadCurrentRevision(database)];
    const data = { [table.idProperty ?? 'id']: 'row' };
    for (const unknown of [1, 2]) {
      await writeUserRows(database, table, [
        { id: 'row', data: { ...data, unknown } },
      ]);
      revisions.push(await loadCurrentRevision(database));
    }
    const rows = await listRows(database, table);
    expect(rows.map(row => row.data)).toEqual([{ ...data, unknown: 2 }]);
    expect(await listRows((await restoreToNewPhone()).database, table)).toEqual(
      rows,
    );

    await writeUserRows(database, table, rows);
    expect(await loadCurrentRevision(database)).toBe(revisions.at(-1));
    await deleteRows(database, table.tableName, ['row']);
    revisions.push(await loadCurrentRevision(database));
    expect(new Set(revisions).size).toBe(4);
  },
);

it.each([
  ['a deletion', true, record => deleteRecord(services, record.id)],
  ['a new map file', true, () => addMapOverlay(services, buildTestOverlay())],
  [
    'a draft with a photo',
    true,
    async () =>
      writeDraft(
        database,
        buildTestDraft('tree', { photos: [await addTestPhoto(services)] }),
      ),
  ],
  [
    'a discarded draft',
    false,
    async () => {
      const draft = buildTestDraft('tree');
      await writeDraft(database, draft);
      await discardDraft(services, draft.recordId);
    },
  ],
  [
    'a discarded edit',
    false,
    async ({ id }) => {
      await writeDraft(database, buildTestDraft('tree', { recordId: id }));
      await discardDraft(services, id);
    },
  ],
])(
  'after a backup, %s is a change: %s',
  async (_change, hasChanges, change) => {
    const record = await saveTestRecord(services, 'tree');
    await writeDraft(database, buildTestDraft('tree', { recordId: record.id }));
    await saveRecord(services, { ...record, fields: {} });
    await backUpToFile(services, createTestTask());
    expect(await loadBackupStatus(database)).toMatchObject({
      hasChanges: false,
    });
    await change(record);
    expect(await loadBackupStatus(database)).toMatchObject({ hasChanges });
  },
);

it('keeps the id of a deleted record, also through a backup', async () => {
  const { id } = await saveTestRecord(services, 'tree');
  await deleteRecord(services, id);
  expect(
    await listDeletedRows((await restoreToNewPhone()).database),
  ).toMatchObject([{ tableName: 'records', id }]);
});

it('tells which copy of a record descends from the other', async () => {
  const { id } = await saveTestRecord(services, 'tree');
  const otherPhone = await restoreToNewPhone();
  const table = USER_TABLES.find(({ recordType }) => recordType === 'tree');
  const editTree = (phone, notes) =>
    saveRecord(phone, { id, type: 'tree', fields: { notes } });
  const loadAncestry = async phone =>
    (await listRows(phone.database, table))[0].ancestry;
  const compareCopies = async (first, second) =>
    compareAncestry(await loadAncestry(first), await loadAncestry(second));

  expect(await compareCopies(services, otherPhone)).toBe('same');
  for (let index = 1; index < MAX_VERSION_COUNT; index++) {
    await editTree(services, `edit ${index}`);
  }
  expect(await compareCopies(services, otherPhone)).toBe('descendant');
  expect(await compareCopies(otherPhone, services)).toBe('ancestor');
  await editTree(otherPhone, 'other edit');
  expect(await compareCopies(services, otherPhone)).toBe('diverged');
  await editTree(services, 'last edit');
  expect((await loadAncestry(services)).split(' ')).toHaveLength(
    MAX_VERSION_COUNT,
  );
});
