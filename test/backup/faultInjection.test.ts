import { copyFileSync, cpSync, readdirSync } from 'node:fs';
import { storeFile } from '../../dev/fakeDrive/uploadRoutes';
import { loadBackupStatus } from '../../src/repositories/backupRepository';
import {
  loadPreferences,
  writePreferences,
} from '../../src/repositories/preferencesRepository';
import { backUpToDrive } from '../../src/usecases/backUpToDrive';
import { updatePreferences } from '../../src/usecases/updatePreferences';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import {
  createTestTask,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';
import { addTestPhoto, saveTestRecord } from '../support/recordFixtures';
import { injectFaults } from './injectFaults';
import { restoreTestDrive, setUpFakeDrive } from './setUpFakeDrive';

jest.setTimeout(900_000);

const drive = setUpFakeDrive();
let template, templateFile, driveData, localData;

/** Drive holds driveData, and the template install has changed since to localData. */
beforeEach(async () => {
  template = await drive.openInstall();
  // The archive then takes two chunks.
  await populateUserData(template, 90_000);
  await backUpToDrive(template, createTestTask());
  [templateFile] = drive.account.files.values();
  driveData = await readUserData(template);
  await saveTestRecord(template, 'sighting', { notes: 'later' }, [
    await addTestPhoto(template),
  ]);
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

/** Runs runUseCase once for each of its operations, with a fault there. Returns their number. */
async function runWithEachFault(faultKind, runUseCase, checkOutcome) {
  for (let faultIndex = 0; ; faultIndex++) {
    drive.account = drive.server.createAccount();
    const archivePath = `${createRootDirectory()}/archive.zip`;
    copyFileSync(templateFile.path, archivePath);
    await storeFile(drive.account, archivePath, templateFile.resource);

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
    fault.isArmed = true;
    const isSuccess = await runUseCase(faultyServices, createTestTask()).then(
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

async function expectWholeArchivesOnDrive() {
  expect(drive.account.files.size).toBeGreaterThan(0);
  for (const { path, resource } of drive.account.files.values()) {
    if (resource.md5Checksum !== templateFile.resource.md5Checksum) {
      const services = await openTestServices();
      await restoreTestArchive(services, path);
      expect(await readUserData(services)).toEqual(localData);
    }
  }
}

describe.each([
  ['error', 50],
  ['kill', 50],
  ['lostResponse', 4],
])('with the fault %s at each operation', (faultKind, minOperationCount) => {
  it('a backup keeps the local data and a whole archive on Drive', async () => {
    const operationCount = await runWithEachFault(
      faultKind,
      backUpToDrive,
      async ({ services, actualData, isSuccess }) => {
        expect(actualData).toEqual(localData);
        await expectWholeArchivesOnDrive();
        const { lastBackups, changedRecordCount, pendingArchive } =
          await loadBackupStatus(services.database);
        expect(changedRecordCount).toBe(isSuccess ? 0 : 1);
        expect(drive.account.files.has(lastBackups[0].driveFileId)).toBe(
          isSuccess,
        );
        if (pendingArchive) {
          await backUpToDrive(services, createTestTask());
          expect(drive.listFileIds()).toHaveLength(1);
          expect(await drive.readBackedUpData()).toEqual(localData);
        }
      },
    );
    expect(operationCount).toBeGreaterThan(minOperationCount);
  });

  it('a restore leaves exactly the old data or exactly the new', async () => {
    const operationCount = await runWithEachFault(
      faultKind,
      restoreTestDrive,
      async ({ actualData, isSuccess }) => {
        expect(actualData).toEqual(isSuccess ? driveData : localData);
        await expectWholeArchivesOnDrive();
      },
    );
    expect(operationCount).toBeGreaterThan(minOperationCount);
  });
});
