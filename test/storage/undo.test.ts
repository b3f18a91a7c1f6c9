import { deleteRows } from '../../src/database/tables';
import { writeDraft } from '../../src/repositories/forms/draftRepository';
import {
  selectRecords,
  writeRecords,
} from '../../src/repositories/records/recordRepository';
import { listDeletedRows } from '../../src/repositories/storage/userRowRepository';
import {
  endUndo,
  runUndoableTransaction,
  undoChange,
} from '../../src/services/storage/undo';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import {
  createTestArchive,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { listCurrentFileIds } from '../support/listCurrentFileIds';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  buildTestRecord,
  saveTestRecord,
} from '../support/recordFixtures';

let services, database, photo, tree;
beforeEach(async () => {
  services = await openTestServices();
  database = services.database;
  photo = await addTestPhoto(services);
  tree = await saveTestRecord(services, 'tree', {}, [photo]);
});

/** An Undo writes a new version of each row. */
const readContent = async () => ({
  ...(await readUserData(services)),
  rowStates: null,
});

async function expectExpiredUndo(undoId) {
  const expectedContent = await readContent();
  await expect(undoChange(services, undoId)).rejects.toMatchObject({
    code: 'undoExpired',
  });
  expect(await readContent()).toEqual(expectedContent);
}

it('returns a deleted record to its position, with its draft and photos, once', async () => {
  await saveTestRecord(services, 'tree');
  await writeDraft(
    database,
    buildTestDraft('tree', {
      recordId: tree.id,
      photos: [await addTestPhoto(services)],
    }),
  );
  services = await restartTestServices(services);
  const expectedContent = await readContent();
  const undoId = await deleteRecord(services, tree.id);
  await services.sweepStorage();
  expect(await readContent()).toMatchObject({ records: [{}], drafts: [] });

  await undoChange(services, undoId);
  expect(await readContent()).toEqual(expectedContent);
  expect(await listDeletedRows(services.database)).toEqual([]);
  await endUndo(services, undoId);
  await expectExpiredUndo(undoId);
  expect(await listCurrentFileIds(services)).toHaveLength(2);
});

it.each([
  ['its end', undoId => endUndo(services, undoId)],
  [
    'the next launch',
    async () => (services = await restartTestServices(services)),
  ],
  [
    'a restore',
    async () =>
      restoreTestArchive(
        services,
        await createTestArchive(await openTestServices()),
      ),
  ],
])('holds the photos of a deleted record until %s', async (_event, end) => {
  const undoId = await deleteRecord(services, tree.id);
  await services.fileStore.deleteUnreferencedFiles([photo.id]);
  expect(await listCurrentFileIds(services)).toEqual([photo.id]);
  await end(undoId);
  expect(await listCurrentFileIds(services)).toEqual([]);
  expect(
    await services.database.execute('SELECT id FROM unsynced_files'),
  ).toEqual([]);
  await expectExpiredUndo(undoId);
});

it('holds a shared photo that its other record drops meanwhile', async () => {
  const other = await saveTestRecord(services, 'sighting', {}, [photo]);
  const undoId = await deleteRecord(services, tree.id);
  await saveRecord(services, { ...other, fields: {}, photos: [] });
  await undoChange(services, undoId);
  expect((await readContent()).fileHashes).toEqual([photo.sha256]);
});

it('reverts insertions, edits and deletions that span several batches', async () => {
  const buildRecords = type =>
    Array.from({ length: 1100 }, () => ({
      ...buildTestRecord(type),
      photos: [],
    }));
  const trees = buildRecords('tree');
  await database.runTransaction(sql => writeRecords(sql, trees));
  const expectedContent = JSON.stringify(await readContent());
  const undoId = await runUndoableTransaction(database, async sql => {
    await writeRecords(
      sql,
      trees.map(record => ({ ...record, compartment: '21' })),
    );
    await deleteRows(
      sql,
      'records',
      trees.slice(600).map(({ id }) => id),
    );
    await writeRecords(sql, buildRecords('rescue'));
  });
  await undoChange(services, undoId);
  expect(JSON.stringify(await readContent())).toBe(expectedContent);
});

it('keeps what was saved after the change', async () => {
  const trees = [
    await saveTestRecord(services, 'tree'),
    await saveTestRecord(services, 'tree'),
  ];
  const undoId = await runUndoableTransaction(database, async sql => {
    await writeRecords(sql, [{ ...tree, notes: 'bulk', photos: [photo] }]);
    await deleteRows(
      sql,
      'records',
      trees.map(({ id }) => id),
    );
  });
  const laterTrees = [
    await saveRecord(services, { ...tree, fields: { notes: 'later' } }),
    await saveTestRecord(services, 'tree'),
  ];
  await undoChange(services, undoId);
  expect(new Set(await selectRecords(database, ''))).toEqual(
    new Set([...trees, ...laterTrees]),
  );
});
