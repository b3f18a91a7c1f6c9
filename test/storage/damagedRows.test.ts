import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { isDamaged } from '../../src/domain/storage/storedRecord';
import { loadProfile } from '../../src/repositories/profile/profileRepository';
import { loadRecordPage } from '../../src/repositories/records/recordListRepository';
import { loadRecordWithPhotos } from '../../src/repositories/records/recordRepository';
import { listDamagedRows } from '../../src/repositories/storage/userRowRepository';
import { listCompartments } from '../../src/repositories/trees/treeRepository';
import { endUndo, undoChange } from '../../src/services/storage/undo';
import { backUpToFile } from '../../src/usecases/backup/backUpToFile';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { deleteDamagedRows } from '../../src/usecases/storage/cleanUpStorage';
import {
  createTestArchive,
  createTestTask,
  mergeTestArchive,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord, TEST_DATE_TIME } from '../support/recordFixtures';
import {
  generateTestReport,
  MARCH_2026,
  readPrintedHtml,
} from '../support/reportFixtures';

let services, tree, photos;
beforeEach(async () => {
  services = await openTestServices();
  ({ tree, photos } = await populateUserData(services));
  await saveTestRecord(services, 'tree', { species: 'Neem', compartment: '7' });
});

async function expectDeletableDamage() {
  const { database } = services;
  const items = await loadRecordPage(database, {}, { limit: 10 });
  expect(items.map(({ record }) => record).filter(isDamaged)).toMatchObject([
    { id: tree.id },
  ]);
  expect(await listCompartments(database, MARCH_2026)).toEqual(['7']);
  const undoId = await deleteRecord(services, tree.id);
  expect(await loadRecordWithPhotos(database, tree.id)).toBeNull();
  await undoChange(services, undoId);
  expect(
    isDamaged((await loadRecordWithPhotos(database, tree.id)).record),
  ).toBe(true);
}

describe.each([
  ['species', "json_remove(data, '$.species')"],
  ['girthCm', "json_set(data, '$.girthCm', 2500)"],
  ['compartment', "json_set(data, '$.compartment', json('[7]'))"],
])('a tree whose %s is invalid', (fieldName, expression) => {
  beforeEach(() =>
    services.database.execute(
      `UPDATE records SET data = ${expression} WHERE id = ?`,
      [tree.id],
    ),
  );

  it('is listed as damaged, with its time and photos, and can be deleted', async () => {
    expect(
      await loadRecordWithPhotos(services.database, tree.id),
    ).toMatchObject({
      record: { invalidFieldNames: [fieldName], dateTime: TEST_DATE_TIME },
      photos,
    });
    await expectDeletableDamage();
  });

  it('is named in a register, and counted as left out of an export', async () => {
    const { files } = await generateTestReport(services, { type: 'tree' });
    const { html } = readPrintedHtml(files[0]);
    expect(html).toMatch(/Neem.*Damaged records.*10 Mar 2026, 09:30/s);
    expect(html).not.toContain('Teak');
    const csvReport = await generateTestReport(
      services,
      { type: 'tree' },
      { format: 'csv' },
    );
    expect(csvReport.damagedRecordCount).toBe(1);
    await expect(
      generateTestReport(services, { type: 'tree', recordId: tree.id }),
    ).rejects.toMatchObject({ code: 'recordDamaged' });
  });

  it('is backed up and restored as it is', async () => {
    const target = await openTestServices();
    await restoreTestArchive(target, await createTestArchive(services));
    const { records, fileHashes } = await readUserData(services);
    expect(await readUserData(target)).toMatchObject({ records, fileHashes });
    services = target;
    await expectDeletableDamage();
  });
});

it('lists, backs up and deletes a record whose bytes are no longer JSON', async () => {
  await services.database.close();
  const path = `${services.rootDirectory}/data/database/van-nondh.db`;
  const prefix = `{"type":"tree","id":"${tree.id}"`;
  writeFileSync(
    path,
    readFileSync(path, 'latin1').replaceAll(prefix, `?${prefix.slice(1)}`),
    'latin1',
  );
  services = await openTestServices(services.rootDirectory);
  const archivePath = await createTestArchive(services);
  await expectDeletableDamage();
  await restoreTestArchive(services, archivePath);
  await expectDeletableDamage();
});

it('deletes the photos of a record after a damaged row has named a file that cannot exist', async () => {
  const { database, fileStore } = services;
  await database.execute(
    "UPDATE drafts SET data = json_set(data, '$.photos[0].id', ?)",
    ['0'.repeat(300)],
  );
  await endUndo(
    services,
    await deleteDamagedRows(services, await listDamagedRows(database)),
  );
  await endUndo(services, await deleteRecord(services, tree.id));
  expect(existsSync(fileStore.getFilePath('photo', photos[0].id))).toBe(false);
});

it('backs up and restores a record whose id is damaged, before and after its deletion', async () => {
  await services.database.execute(
    "UPDATE records SET id = 'a b' WHERE id = ?",
    [tree.id],
  );
  tree.id = 'a b';
  const archivePath = await createTestArchive(services);
  await deleteRecord(services, tree.id);
  await restoreTestArchive(services, await createTestArchive(services));
  expect((await readUserData(services)).records).toHaveLength(5);
  await restoreTestArchive(services, archivePath);
  await expectDeletableDamage();
});

it('names damaged drafts, postings and map files, and deletes them on request', async () => {
  const { database } = services;
  await database.execute(
    "UPDATE drafts SET data = json_remove(data, '$.values')",
  );
  await database.execute(
    "UPDATE map_overlays SET data = json_remove(data, '$.bounds')",
  );
  await database.execute("UPDATE postings SET data = '7' WHERE rowid = 1");
  expect(await readUserData(services)).toMatchObject({
    drafts: [],
    overlays: [],
    postings: [{}],
  });
  await restoreTestArchive(services, await createTestArchive(services));

  const rows = await listDamagedRows(database);
  expect(rows).toMatchObject([
    { rowName: 'posting' },
    { rowName: 'draft' },
    { rowName: 'mapOverlay', title: 'બીટની હદ' },
  ]);
  await deleteDamagedRows(services, rows);
  expect(await listDamagedRows(database)).toEqual([]);
});

it('asks for a damaged profile again, and replaces it', async () => {
  await services.database.execute("UPDATE profiles SET data = '{}'");
  expect(await loadProfile(services.database)).toBeNull();
  await saveProfile(services, { details: SAMPLE_PROFILE });
  expect(await listDamagedRows(services.database)).toEqual([]);
});

it('keeps one profile when a merge returns deleted rows after the profile was entered again', async () => {
  const { database } = services;
  const archivePath = await createTestArchive(services);
  await database.execute("UPDATE profiles SET data = '{}'");
  await saveProfile(services, { details: SAMPLE_PROFILE });
  const { id } = await loadProfile(database);
  await mergeTestArchive(services, archivePath, {
    restoreMode: { choice: 'confirm', returnsDeletedRows: true },
  });
  expect(await database.execute('SELECT id FROM profiles')).toEqual([{ id }]);
});

it('names the map file whose geometry is missing, and still backs up', async () => {
  const [{ geometry, name }] = (await readUserData(services)).overlays;
  rmSync(services.fileStore.getFilePath('geometry', geometry.id));
  expect((await backUpToFile(services, createTestTask())).damagedFiles).toEqual(
    {
      fileCount: 1,
      areAllPhotos: false,
      owners: [{ rowName: 'mapOverlay', title: name }],
      ownerCount: 1,
    },
  );
});
