import { createRestoreTarget } from '../../src/services/backup/restore/restoreTarget';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import { restoreFromDrive } from '../../src/usecases/backup/restoreFromDrive';
import { createTestTask, readUserData } from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { startFakeDrive } from '../support/startFakeDrive';

export function restoreTestDrive(services, task = createTestTask()) {
  return restoreFromDrive(createRestoreTarget(services), task);
}

/** Backs up as if the whole archive were large enough for supplements. */
export function sendTestSupplement(services, task = createTestTask()) {
  return backUpToDrive(services, task, { minSupplementedBytes: 0 });
}

/** Runs a fake Drive for one test file, with a new account for each test. */
export function setUpFakeDrive() {
  const drive = {
    server: null,
    account: null,
    listFileIds: () => [...drive.account.files.keys()],
    /** Opens an install whose sign-in leads to the account. */
    async openInstall(rootDirectory, adapters) {
      const services = await openTestServices(rootDirectory, adapters);
      drive.server.connectAdapters(services.adapters, drive.account);
      return services;
    },
    async restartInstall({ database, rootDirectory, adapters }) {
      await database.close();
      const services = await drive.openInstall(rootDirectory, adapters);
      await services.sweepStorage();
      return services;
    },
    /** Returns the user data that a new install gets from the account. */
    async readBackedUpData(task) {
      const services = await drive.openInstall();
      await restoreTestDrive(services, task);
      return readUserData(services);
    },
  };
  beforeAll(async () => {
    drive.server = await startFakeDrive();
  });
  beforeEach(() => {
    drive.account = drive.server.createAccount();
  });
  afterAll(() => drive.server.stopServer());
  return drive;
}
