import { readFileSync, writeFileSync } from 'node:fs';
import { loadRecordWithPhotos } from '../../src/repositories/records/recordRepository';
import { openAppServices } from '../../src/services/appServices';
import { createRecoveryTarget } from '../../src/services/backup/restore/restoreTarget';
import {
  hasKeptDatabase,
  moveToKeptDatabases,
} from '../../src/services/recovery/keptDatabases';
import { restoreFromFile } from '../../src/usecases/backup/restoreFromFile';
import { exportRecoveryFiles } from '../../src/usecases/recovery/exportRecoveryFiles';
import {
  createTestArchive,
  createTestTask,
  populateUserData,
  readUserData,
} from '../support/backupFixtures';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import { readZipEntries, writeTestFile, writeZipEntries } from './archiveFiles';

let services,
  adapters,
  databasePath,
  archivePath,
  backedUpData,
  tree,
  photoPath;

beforeEach(async () => {
  services = await openTestServices();
  adapters = services.adapters;
  databasePath = `${adapters.files.dataDirectory}/database/van-nondh.db`;
  const fixtures = await populateUserData(services);
  tree = fixtures.tree;
  photoPath = services.fileStore.getFilePath('photo', fixtures.photos[0].id);
  archivePath = await createTestArchive(services);
  backedUpData = await readUserData(services);
});

function restoreInRecovery(path, task = createTestTask()) {
  adapters.documents.pickedPaths = [path];
  return restoreFromFile(createRecoveryTarget(adapters), task);
}

describe.each([
  ['databaseDamaged', bytes => bytes.fill(0xff, 0, 100)],
  // Offset 60 of the header holds user_version.
  ['databaseTooNew', bytes => bytes.writeUInt32BE(99, 60)],
])('after the start-up error %s', (code, modifyBytes) => {
  let databaseBytes, photoBytes;

  beforeEach(async () => {
    await services.database.close();
    photoBytes = readFileSync(photoPath);
    databaseBytes = readFileSync(databasePath);
    modifyBytes(databaseBytes);
    writeFileSync(databasePath, databaseBytes);
    await expect(openAppServices(adapters)).rejects.toMatchObject({ code });
  });

  async function expectExportedFiles(isDatabaseClosed) {
    await exportRecoveryFiles(adapters, createTestTask(), { isDatabaseClosed });
    const contents = Object.values(
      readZipEntries(writeTestFile(adapters.documents.savedFiles[0].content)),
    ).filter(ArrayBuffer.isView);
    expect(contents.some(bytes => databaseBytes.equals(bytes))).toBe(true);
    expect(contents.some(bytes => photoBytes.equals(bytes))).toBe(true);
    expect(readFileSync(photoPath).equals(photoBytes)).toBe(true);
  }

  it('exports the database and photos, and leaves them in place', async () => {
    await expectExportedFiles(true);
    expect(readFileSync(databasePath).equals(databaseBytes)).toBe(true);
  });

  it('restores a backup, and keeps the old files exportable', async () => {
    await restoreInRecovery(archivePath);
    const restoredServices = await openTestServices(
      services.rootDirectory,
      adapters,
    );
    await restoredServices.sweepStorage();
    expect(await readUserData(restoredServices)).toEqual(backedUpData);
    await expectExportedFiles(false);
  });

  it('leaves the database in place when the backup has an invalid row', async () => {
    const path = writeZipEntries({
      ...readZipEntries(archivePath),
      'data/trees-0001.json': [{}],
    });
    await expect(restoreInRecovery(path)).rejects.toMatchObject({
      code: 'archiveDamaged',
    });
    expect(readFileSync(databasePath).equals(databaseBytes)).toBe(true);
    expect(await hasKeptDatabase(adapters.files)).toBe(false);
  });

  it('finishes a restore that is cancelled after the database was moved', async () => {
    const task = createTestTask();
    task.onProgress = ({ phase }) => phase === 'restoring' && task.cancelTask();
    await restoreInRecovery(archivePath, task);
    const restoredServices = await openTestServices(
      services.rootDirectory,
      adapters,
    );
    expect(await readUserData(restoredServices)).toEqual(backedUpData);
  });

  it('does not claim that nothing changed when it fails after the database was moved', async () => {
    const readText = jest.spyOn(adapters.files, 'readText');
    const task = createTestTask();
    task.onProgress = ({ phase }) =>
      phase === 'restoring' && readText.mockRejectedValueOnce(new Error('EIO'));
    await expect(restoreInRecovery(archivePath, task)).rejects.toMatchObject({
      code: 'recoveryRestoreFailed',
    });
    await expectExportedFiles(false);
  });

  it('starts empty without deleting a file', async () => {
    await moveToKeptDatabases(adapters);
    expect(
      (await readUserData(await restartTestServices(services))).records,
    ).toEqual([]);
    await expectExportedFiles(false);
  });
});

it('reports damage that only a later query finds', async () => {
  const [{ rootpage, page_size: pageSize }] = await services.database.execute(
    "SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = 'records'",
  );
  await services.database.close();
  writeFileSync(
    databasePath,
    readFileSync(databasePath).fill(
      0xff,
      (rootpage - 1) * pageSize,
      rootpage * pageSize,
    ),
  );
  const onDamage = jest.fn();
  const { database } = await openAppServices(adapters, onDamage);
  expect(onDamage).not.toHaveBeenCalled();
  await expect(loadRecordWithPhotos(database, tree.id)).rejects.toThrow(
    'malformed',
  );
  expect(onDamage).toHaveBeenCalled();
  await database.close();
});
