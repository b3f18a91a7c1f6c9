import { appendFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { loadBackupStatus } from '../../src/repositories/backupRepository';
import {
  deleteDriveAccount,
  loadDriveAccount,
} from '../../src/repositories/driveAccountRepository';
import { backUpToDrive } from '../../src/usecases/backUpToDrive';
import {
  createTestTask,
  populateUserData,
  readUserData,
} from '../support/backupFixtures';
import { saveTestRecord } from '../support/recordFixtures';
import { restoreTestDrive, setUpFakeDrive } from './setUpFakeDrive';

/** Three such photos make an archive of four chunks. */
const PHOTO_SIZE_BYTES = 300_000;

const drive = setUpFakeDrive();
let services;

beforeEach(async () => {
  services = await drive.openInstall();
  await populateUserData(services, PHOTO_SIZE_BYTES);
});

const listTransfers = ({ rootDirectory }) =>
  readdirSync(`${rootDirectory}/cache/temporary/resumable`);

/** Returns a task that calls interruptTransfer once, half-way through a transfer. */
function createInterruptedTask(interruptTransfer) {
  const task = createTestTask();
  let isInterrupted = false;
  task.onProgress = ({ totalBytes, fraction }) => {
    if (totalBytes && fraction > 0.5 && !isInterrupted) {
      isInterrupted = true;
      interruptTransfer(task);
    }
  };
  return task;
}

async function loseConnectionDuring(runUseCase) {
  const task = createInterruptedTask(() => (drive.account.mode = 'offline'));
  await expect(runUseCase(task)).rejects.toMatchObject({
    code: 'driveUnreachable',
  });
  drive.account.mode = 'working';
}

async function restartInstall({ database, rootDirectory, adapters }) {
  await database.close();
  const restartedServices = await drive.openInstall(rootDirectory, adapters);
  await restartedServices.sweepStorage();
  return restartedServices;
}

it.each([
  'working',
  'dropConnection',
  'expireToken',
  'expireUpload',
  'rateLimit',
  'pagedList',
])('replaces the earlier archive and restores it in mode %s', async mode => {
  drive.account.mode = mode;
  await backUpToDrive(services, createTestTask());
  await saveTestRecord(services, 'sighting');
  const task = createTestTask();
  await backUpToDrive(services, task);

  expect(task.questions).toEqual([]);
  expect(task.progressEvents.at(-1)).toMatchObject({
    phase: 'uploading',
    fraction: 1,
  });
  const { lastBackups, ...status } = await loadBackupStatus(services.database);
  expect(status).toEqual({ changedRecordCount: 0, pendingArchive: null });
  expect(drive.listFileIds()).toEqual([lastBackups[0].driveFileId]);
  expect(listTransfers(services)).toEqual([]);
  expect(await drive.readBackedUpData()).toEqual(await readUserData(services));
});

it.each([
  ['offline', 'driveUnreachable'],
  ['refuse', 'driveRefused'],
  ['stall', 'driveTimeout'],
  ['full', 'driveFull'],
])(
  'keeps the earlier archive in mode %s, and succeeds on a retry',
  async (mode, code) => {
    await backUpToDrive(services, createTestTask());
    await saveTestRecord(services, 'sighting');
    const earlierFileIds = drive.listFileIds();
    drive.account.mode = mode;
    await expect(
      backUpToDrive(services, createTestTask()),
    ).rejects.toMatchObject({ code });
    expect(drive.listFileIds()).toEqual(earlierFileIds);
    expect((await loadBackupStatus(services.database)).changedRecordCount).toBe(
      1,
    );
    expect((await loadDriveAccount(services.adapters.secrets)) === null).toBe(
      mode === 'refuse',
    );

    drive.account.mode = 'working';
    await backUpToDrive(services, createTestTask());
    expect(await drive.readBackedUpData()).toEqual(
      await readUserData(services),
    );
  },
);

it('reports airplane mode before it signs in or sends a request', async () => {
  const sendRequest = jest.spyOn(services.adapters.http, 'sendRequest');
  services.adapters.connectivity.setState({ isOffline: true });
  await expect(backUpToDrive(services, createTestTask())).rejects.toMatchObject(
    { code: 'driveOffline' },
  );
  expect(sendRequest).not.toHaveBeenCalled();
});

it('reports an account without a backup', () =>
  expect(restoreTestDrive(services)).rejects.toMatchObject({
    code: 'driveHasNoBackup',
  }));

it('confirms the size on mobile data before it transfers', async () => {
  const { archive } = await backUpToDrive(services, createTestTask());
  services.adapters.connectivity.setState({ isMetered: true });
  for (const runUseCase of [backUpToDrive, restoreTestDrive]) {
    const task = createTestTask({ mobileData: 'cancel' });
    await expect(runUseCase(services, task)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(task.questions.at(-1).sizeBytes / archive.sizeBytes).toBeCloseTo(
      1,
      1,
    );
  }
  expect(drive.account.transferredBytes).toBe(archive.sizeBytes);
});

it('needs 2.1 times the archive in free space before it downloads', async () => {
  const { archive } = await backUpToDrive(services, createTestTask());
  services.adapters.files.getFreeBytes = async () => archive.sizeBytes * 2.09;
  await expect(restoreTestDrive(services)).rejects.toMatchObject({
    code: 'backupNeedsStorage',
  });
  expect(drive.account.transferredBytes).toBe(archive.sizeBytes);
  services.adapters.files.getFreeBytes = async () => archive.sizeBytes * 2.11;
  expect((await restoreTestDrive(services)).kind).toBe('restored');
});

it('continues an upload and a download after a restart, and repeats no byte', async () => {
  await loseConnectionDuring(task => backUpToDrive(services, task));
  services = await restartInstall(services);
  const task = createTestTask();
  const { archive } = await backUpToDrive(services, task);
  expect(task.questions).toMatchObject([{ kind: 'pendingUpload' }]);
  expect(drive.account.transferredBytes).toBe(archive.sizeBytes);

  let target = await drive.openInstall();
  await loseConnectionDuring(restoreTask =>
    restoreTestDrive(target, restoreTask),
  );
  target = await restartInstall(target);
  await restoreTestDrive(target);
  expect(drive.account.transferredBytes).toBe(2 * archive.sizeBytes);
  expect(await readUserData(target)).toEqual(await readUserData(services));
  expect(listTransfers(target)).toEqual([]);
});

it.each([
  [
    'the system empties the cache',
    () =>
      rmSync(`${services.rootDirectory}/cache/temporary`, { recursive: true }),
  ],
  ['the session expires', () => drive.account.sessions.clear()],
  [
    'the user changes the account',
    () => {
      drive.account = drive.server.createAccount();
      drive.server.connectAdapters(services.adapters, drive.account);
      return deleteDriveAccount(services.adapters.secrets);
    },
  ],
])('starts a cancelled upload again when %s', async (_event, causeEvent) => {
  const task = createInterruptedTask(({ cancelTask }) => cancelTask());
  await expect(backUpToDrive(services, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  await causeEvent();
  await backUpToDrive(services, createTestTask(), { isContinuing: true });
  expect(await drive.readBackedUpData()).toEqual(await readUserData(services));
});

it('keeps the earlier archive when Drive stores other bytes than were sent', async () => {
  await backUpToDrive(services, createTestTask());
  const earlierFileIds = drive.listFileIds();
  const task = createInterruptedTask(() =>
    appendFileSync([...drive.account.sessions.values()].at(-1).path, 'x'),
  );
  await expect(backUpToDrive(services, task)).rejects.toMatchObject({
    code: 'driveTransferCorrupted',
  });
  expect(drive.listFileIds()).toEqual(earlierFileIds);
});

it('discards a download whose checksum is wrong', async () => {
  await backUpToDrive(services, createTestTask());
  writeFileSync([...drive.account.files.values()][0].path, 'x', { flag: 'r+' });
  await expect(restoreTestDrive(services)).rejects.toMatchObject({
    code: 'driveTransferCorrupted',
  });
  expect(listTransfers(services)).toEqual([]);
});
