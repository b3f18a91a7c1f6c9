import { existsSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import { writeUnfiledPhotos } from '../../src/repositories/photos/photoSetRepository';
import { endUndo } from '../../src/services/storage/undo';
import { backUpToFile } from '../../src/usecases/backup/backUpToFile';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import {
  createTestArchive,
  createTestTask,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import { readZipEntries, writeTestFile } from './archiveFiles';

let services, documents, tree, photos;

beforeEach(async () => {
  services = await openTestServices();
  documents = services.adapters.documents;
  ({ tree, photos } = await populateUserData(services));
});

it('saves an archive in the documented layout, without a network', async () => {
  services.adapters.connectivity.setState({ isOffline: true });
  await backUpToFile(services, createTestTask());
  const [{ fileName, content, path }] = documents.savedFiles;
  const entries = readZipEntries(writeTestFile(content));

  expect(fileName).toMatch(/^van-nondh-backup-\d{4}-\d\d-\d\d-\d{4}\.zip$/);
  expect(entries['manifest.json']).toMatchObject({
    application: 'van-nondh',
    schemaVersion: 2,
    photoCount: 2,
    dataHashes: { 'trees-0001.json': expect.stringMatching(/^[0-9a-f]{64}$/) },
    rowCounts: {
      profiles: 1,
      postings: 2,
      trees: 1,
      drafts: 1,
      mapOverlays: 1,
      preferences: 1,
      backupMeta: 1,
    },
  });
  expect(entries['data/trees-0001.json']).toEqual([
    { ...tree, photos, ancestry: expect.stringMatching(/^[0-9a-f]{8}$/) },
  ]);
  expect(entries[`photos/${photos[0].id}.jpg`]).toHaveLength(
    photos[0].sizeBytes,
  );
  const [{ geometry }] = entries['data/mapOverlays-0001.json'];
  expect(entries[`geometry/${geometry.id}.json`].features).toHaveLength(1);
  expect(existsSync(path)).toBe(false);
  expect(
    readdirSync(
      `${services.rootDirectory}/data/stores/${services.fileStore.getStoreId()}`,
    ),
  ).toEqual(['geometry', 'photos']);
});

it('leaves a shared file in place for its recipient', async () => {
  await backUpToFile(services, createTestTask({ deliverFile: 'alternative' }));
  expect(existsSync(documents.sharedFiles[0].path)).toBe(true);
});

it('offers the same file again after a dismissed save dialog, and records no backup', async () => {
  documents.isCancelling = true;
  const task = createTestTask({ deliverFile: ['confirm', 'cancel'] });
  await expect(backUpToFile(services, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(task.questions).toHaveLength(2);
  expect((await loadBackupStatus(services.database)).lastBackups).toEqual([]);
});

it('counts the records that were added or edited since the backup', async () => {
  const getChangedCount = async () =>
    (await loadBackupStatus(services.database)).changedRecordCount;
  expect(await getChangedCount()).toBe(5);
  await backUpToFile(services, createTestTask());
  expect(await getChangedCount()).toBe(0);
  await saveTestRecord(services, 'sighting');
  await saveRecord(services, {
    id: tree.id,
    type: 'tree',
    fields: { heightM: 21 },
  });
  await saveRecord(services, {
    id: tree.id,
    type: 'tree',
    fields: { heightM: 22 },
  });
  expect(await getChangedCount()).toBe(2);
});

it('names the record of a truncated or missing photo, and still backs up', async () => {
  truncateSync(services.fileStore.getFilePath('photo', photos[0].id), 10);
  rmSync(services.fileStore.getFilePath('photo', photos[1].id));
  const { damagedFiles } = await backUpToFile(services, createTestTask());
  expect(damagedFiles).toEqual({
    fileCount: 2,
    areAllPhotos: true,
    owners: [tree],
    ownerCount: 1,
  });
  expect(documents.savedFiles).toHaveLength(1);
});

it('keeps the photos of a record that is deleted during the backup', async () => {
  const expectedData = await readUserData(services);
  const { createArchive } = services.adapters.zip;
  let deletion;
  services.adapters.zip.createArchive = async (...parameters) => {
    deletion = deleteRecord(services, tree.id).then(undoId =>
      endUndo(services, undoId),
    );
    await new Promise(resolve => setTimeout(resolve, 0));
    return createArchive(...parameters);
  };
  const target = await openTestServices();
  await restoreTestArchive(target, await createTestArchive(services));
  await deletion;
  expect(await readUserData(target)).toEqual(expectedData);
});

it.each([
  "INSERT INTO profiles SELECT 'second', data FROM profiles",
  "INSERT INTO row_states VALUES ('records', 'a b', 0, 0, true, '?')",
  'UPDATE revision_counter SET generation = 2147483648',
  "UPDATE drafts SET data = json_set(data, '$.photos[0].sizeBytes', 1e12)",
])('saves an archive that restores after %s', async statement => {
  await services.database.execute(statement);
  await backUpToFile(services, createTestTask());
  const target = await openTestServices();
  await restoreTestArchive(
    target,
    writeTestFile(documents.savedFiles[0].content),
  );
  expect(await readUserData(target)).toMatchObject({
    ...(await readUserData(services)),
    rowStates: expect.anything(),
  });
});

it.each([
  [
    'the phone lacks space',
    'backupNeedsStorage',
    () =>
      jest
        .spyOn(services.adapters.files, 'getFreeBytes')
        .mockResolvedValue(1000),
  ],
  [
    'the photos exceed 20 GB',
    'archiveTooLarge',
    () =>
      writeUnfiledPhotos(
        services.database,
        'set',
        Array.from({ length: 201 }, (_, index) => ({
          ...photos[0],
          id: `photo-${index}`,
          sizeBytes: 100e6,
        })),
      ),
  ],
  [
    'the manifest is written short',
    'backupFailed',
    () => {
      const { files } = services.adapters;
      const { writeText } = files;
      files.writeText = (path, text) =>
        writeText(path, path.endsWith('manifest.json') ? '{' : text);
    },
  ],
  [
    'the zip library drops entries',
    'backupFailed',
    () =>
      jest
        .spyOn(services.adapters.zip, 'listEntries')
        .mockResolvedValue([{ path: 'manifest.json', sizeBytes: 1 }]),
  ],
])('delivers no file when %s', async (_condition, code, arrangeCondition) => {
  await arrangeCondition();
  await expect(backUpToFile(services, createTestTask())).rejects.toMatchObject({
    code,
  });
  expect(documents.savedFiles).toEqual([]);
});
