import { hash } from 'node:crypto';
import { copyFileSync, cpSync, readdirSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import {
  loadPreferences,
  writePreferences,
} from '../../src/repositories/settings/preferencesRepository';
import { endUndo } from '../../src/services/storage/undo';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { updatePreferences } from '../../src/usecases/settings/updatePreferences';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { createTestTask, readUserData } from '../support/backupFixtures';
import { listCurrentFileIds } from '../support/listCurrentFileIds';
import { createRootDirectory } from '../support/openTestServices';
import { addTestPhoto, saveTestRecord } from '../support/recordFixtures';
import { readZipEntries } from './archiveFiles';
import { injectFaults } from './injectFaults';
import {
  restoreTestDrive,
  sendTestSupplement,
  setUpFakeDrive,
} from './setUpFakeDrive';

jest.setTimeout(900_000);

const drive = setUpFakeDrive();
let template, templateFiles, driveData, localData;

async function saveRecordWithPhoto() {
  return saveTestRecord(template, 'sighting', {}, [
    await addTestPhoto(template),
  ]);
}

/** Drive holds driveData in an archive and a supplement. The template install has changed since to localData. */
beforeEach(async () => {
  template = await drive.openInstall();
  await saveProfile(template, { details: SAMPLE_PROFILE });
  await updatePreferences(template, { girthUnit: 'm' });
  // A whole archive then takes two chunks.
  await saveTestRecord(template, 'sighting', {}, [
    await addTestPhoto(template, Buffer.alloc(270_000)),
  ]);
  const records = [];
  for (let index = 0; index < 2; index++) {
    records.push(await saveRecordWithPhoto());
    await sendTestSupplement(template);
  }
  templateFiles = [...drive.account.files.values()];
  driveData = await readUserData(template);
  await saveRecordWithPhoto();
  for (const { id } of records) {
    await endUndo(template, await deleteRecord(template, id));
  }
  await updatePreferences(template, { girthUnit: 'cm' });
  localData = await readUserData(template);
  await template.database.close();
});

/** Copies the disk as a kill leaves it: an open database is neither closed nor rolled back. */
async function copyInstall(services) {
  const rootDirectory = createRootDirectory();
  cpSync(services.rootDirectory, rootDirectory, { recursive: true });
  const adapters = createNodeAdapters(rootDirectory);
  await writePreferences(
    adapters.preferences,
    await loadPreferences(services.adapters.preferences),
  );
  return { rootDirectory, adapters };
}

function resetDrive() {
  drive.account = drive.server.createAccount();
  for (const { path: templatePath, resource } of templateFiles) {
    const path = `${createRootDirectory()}/archive.zip`;
    copyFileSync(templatePath, path);
    drive.account.files.set(resource.id, { path, resource });
  }
}

/** Runs runUseCase once for each of its operations, with a fault there. Returns their number. */
async function runWithEachFault(faultKind, runUseCase, checkOutcome) {
  for (let faultIndex = 0; ; faultIndex++) {
    resetDrive();
    const install = await copyInstall(template);
    const { faultyAdapters, fault } = injectFaults(
      install.adapters,
      faultKind,
      faultIndex,
    );
    const faultyServices = await drive.openInstall(
      install.rootDirectory,
      faultyAdapters,
    );
    // Up to restoreMode, a replacement runs the operations that the merge's case covers.
    fault.isArmed = faultKind !== 'error' || runUseCase !== restoreTestDrive;
    const { askUser, ...task } = createTestTask();
    task.askUser = question => {
      fault.isArmed ||= question.kind === 'restoreMode';
      return askUser(question);
    };
    const isSuccess = await runUseCase(faultyServices, task).then(
      () => true,
      () => false,
    );
    fault.isArmed = false;
    const dataBeforeRestart =
      faultKind === 'kill' ? null : await readUserData(faultyServices);

    const { rootDirectory, adapters } = await copyInstall(install);
    const services = await drive.openInstall(rootDirectory, adapters);
    try {
      await services.sweepStorage();
      const actualData = await readUserData(services);
      // Restored preferences whose copy failed apply at the restart.
      const { preferences } = actualData;
      expect({ ...(dataBeforeRestart ?? actualData), preferences }).toEqual(
        actualData,
      );
      expect(readdirSync(`${rootDirectory}/data/stores`)).toHaveLength(1);
      expect(await listCurrentFileIds(services)).toHaveLength(
        actualData.photos.length,
      );
      await checkOutcome({ services, actualData, isSuccess });
    } catch (error) {
      error.message = `Operation ${faultIndex} (${fault.operationName}): ${error.message}`;
      throw error;
    }
    await services.database.close();
    await (await install.adapters.sql.openConnection('van-nondh.db')).close();
    if (fault.operationName === null) {
      expect(isSuccess).toBe(true);
      return faultIndex;
    }
  }
}

const listTemplateFileIds = () =>
  templateFiles.map(({ resource }) => resource.id);

/** Reads the zips without the app: the newest has the records, and its chain has each photo. */
function expectLocalDataOnDrive() {
  const { files } = drive.account;
  let entries = {};
  let file = [...files.values()].at(-1);
  for (; file; file = files.get(file.resource.appProperties.previousFileId)) {
    entries = { ...readZipEntries(file.path), ...entries };
  }
  expect(entries['data/sightings-0001.json']).toMatchObject(localData.records);
  expect(
    localData.photos.map(({ id }) =>
      hash('sha256', entries[`photos/${id}.jpg`]),
    ),
  ).toEqual(localData.fileHashes);
}

function mergeTestDrive(services) {
  const restoreMode = { choice: 'confirm', returnsDeletedRows: true };
  return restoreTestDrive(services, createTestTask({ restoreMode }));
}

async function readMergedData() {
  const { rootDirectory, adapters } = await copyInstall(template);
  const services = await drive.openInstall(rootDirectory, adapters);
  await mergeTestDrive(services);
  const mergedData = await readUserData(services);
  expect(new Set(mergedData.fileHashes)).toEqual(
    new Set([...driveData.fileHashes, ...localData.fileHashes]),
  );
  return mergedData;
}

describe.each([
  ['error', 50],
  ['kill', 25],
  ['lostResponse', 4],
])('with the fault %s at each operation', (faultKind, minOperationCount) => {
  it.each([
    ['a whole backup', backUpToDrive, 1],
    ['a supplement', sendTestSupplement, 3],
  ])(
    '%s keeps the local data and a complete backup on Drive',
    async (_name, backUp, expectedFileCount) => {
      const operationCount = await runWithEachFault(
        faultKind,
        backUp,
        async ({ services, actualData, isSuccess }) => {
          expect(actualData).toEqual(localData);
          const { lastBackups, hasChanges, pendingArchive } =
            await loadBackupStatus(services.database);
          expect(hasChanges).toBe(!isSuccess);
          expect(drive.listFileIds()).toEqual(
            expect.arrayContaining([
              lastBackups[0].driveFileId,
              ...(isSuccess ? [] : listTemplateFileIds()),
            ]),
          );
          if (pendingArchive) {
            await backUp(services, createTestTask());
            expect(drive.listFileIds()).toHaveLength(expectedFileCount);
          }
          if (pendingArchive || isSuccess) {
            expectLocalDataOnDrive();
          }
        },
      );
      expect(operationCount).toBeGreaterThan(minOperationCount);
    },
  );

  it.each([
    ['a replacement', restoreTestDrive, () => driveData],
    ['a merge', mergeTestDrive, readMergedData],
  ])(
    '%s leaves exactly the old data or exactly the new',
    async (_name, restore, readExpectedData) => {
      const expectedData = await readExpectedData();
      const operationCount = await runWithEachFault(
        faultKind,
        restore,
        ({ actualData, isSuccess }) => {
          expect(actualData).toEqual(isSuccess ? expectedData : localData);
          expect(drive.listFileIds()).toEqual(listTemplateFileIds());
        },
      );
      expect(operationCount).toBeGreaterThan(minOperationCount);
    },
  );
});
