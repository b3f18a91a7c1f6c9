import {
  appendFileSync,
  cpSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import {
  deleteDriveAccount,
  loadDriveAccount,
} from '../../src/repositories/backup/driveAccountRepository';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import { updatePreferences } from '../../src/usecases/settings/updatePreferences';
import {
  createTestTask,
  populateUserData,
  readUserData,
} from '../support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import { restoreTestDrive, setUpFakeDrive } from './setUpFakeDrive';

/** Three such photos make an archive of four chunks. */
const PHOTO_SIZE_BYTES = 300_000;

const drive = setUpFakeDrive();
const templateDirectory = mkdtempSync(`${tmpdir()}/van-nondh-`);
let services;

beforeAll(async () => {
  const template = await openTestServices(templateDirectory);
  await populateUserData(template, PHOTO_SIZE_BYTES);
  await template.database.close();
});
beforeEach(async () => {
  const rootDirectory = createRootDirectory();
  cpSync(templateDirectory, rootDirectory, { recursive: true });
  services = await drive.openInstall(rootDirectory);
  await updatePreferences(services, { girthUnit: 'm', language: 'gu' });
});
afterAll(() => rmSync(templateDirectory, { recursive: true }));

const listTransfers = ({ rootDirectory }) =>
  readdirSync(`${rootDirectory}/data/transfers`);

/** Returns a task that calls interruptTransfer once, half-way through a transfer. */
function createInterruptedTask(interruptTransfer, answersByKind) {
  const task = createTestTask(answersByKind);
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

it.each([
  'working',
  'dropConnection',
  'expireToken',
  'expireUpload',
  'rateLimit',
  'pagedList',
])('replaces the previous archive and restores it in mode %s', async mode => {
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
  expect(status).toEqual({
    changedRecordCount: 0,
    hasChanges: false,
    pendingArchive: null,
  });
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
  'keeps the previous archive in mode %s, and succeeds on a retry',
  async (mode, code) => {
    await backUpToDrive(services, createTestTask());
    await saveTestRecord(services, 'sighting');
    const previousFileIds = drive.listFileIds();
    drive.account.mode = mode;
    await expect(
      backUpToDrive(services, createTestTask()),
    ).rejects.toMatchObject({ code });
    expect(drive.listFileIds()).toEqual(previousFileIds);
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
  await saveTestRecord(services, 'sighting');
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

it.each([
  ['an upload', backUpToDrive],
  ['a download', restoreTestDrive],
])(
  'asks before the next chunk when %s moves to mobile data',
  async (_transfer, runUseCase) => {
    const { archive } = await backUpToDrive(services, createTestTask());
    await saveTestRecord(services, 'sighting');
    drive.account.transferredBytes = 0;
    const task = createInterruptedTask(
      () => services.adapters.connectivity.setState({ isMetered: true }),
      { mobileData: 'cancel' },
    );
    await expect(runUseCase(services, task)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(drive.account.transferredBytes).toBeLessThan(archive.sizeBytes);
    expect(task.questions.at(-1).sizeBytes).toBeLessThan(archive.sizeBytes / 2);
  },
);

it.each([
  ['forbidden', 'uploaded'],
  ['storageQuotaExceeded', 'driveFull'],
])(
  'stays signed in and drops the upload session after a 403 %s',
  async (reason, expectedOutcome) => {
    const { http, secrets } = services.adapters;
    const { sendRequest } = http;
    const refusedUrls = [];
    http.sendRequest = async request => {
      if (
        request.method !== 'PUT' ||
        request.url !== (refusedUrls[0] ?? request.url)
      ) {
        return sendRequest(request);
      }
      refusedUrls.push(request.url);
      const body = JSON.stringify({ error: { errors: [{ reason }] } });
      return { status: 403, headers: {}, body };
    };
    expect(
      await backUpToDrive(services, createTestTask()).then(
        ({ kind }) => kind,
        ({ code }) => code,
      ),
    ).toBe(expectedOutcome);
    expect(await loadDriveAccount(secrets)).not.toBeNull();
    await backUpToDrive(services, createTestTask());
    expect(refusedUrls).toHaveLength(1);
    expect(drive.listFileIds()).toHaveLength(1);
  },
);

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

it('continues an upload and a download after a restart with an emptied cache, and repeats no byte', async () => {
  await loseConnectionDuring(task => backUpToDrive(services, task));
  rmSync(services.adapters.files.cacheDirectory, { recursive: true });
  services = await drive.restartInstall(services);
  const task = createTestTask();
  const { archive } = await backUpToDrive(services, task);
  expect(task.questions).toMatchObject([{ kind: 'pendingUpload' }]);
  expect(drive.account.transferredBytes).toBe(archive.sizeBytes);

  let target = await drive.openInstall();
  await loseConnectionDuring(restoreTask =>
    restoreTestDrive(target, restoreTask),
  );
  rmSync(target.adapters.files.cacheDirectory, { recursive: true });
  target = await drive.restartInstall(target);
  await restoreTestDrive(target);
  expect(drive.account.transferredBytes).toBe(2 * archive.sizeBytes);
  expect(await readUserData(target)).toEqual(await readUserData(services));
  expect(listTransfers(target)).toEqual([]);
});

it.each([
  [
    'its archive is missing',
    () =>
      rmSync(`${services.rootDirectory}/data/transfers`, { recursive: true }),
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

it('keeps the previous archive when Drive stores other bytes than were sent', async () => {
  await backUpToDrive(services, createTestTask());
  const previousFileIds = drive.listFileIds();
  await saveTestRecord(services, 'sighting');
  const task = createInterruptedTask(() =>
    appendFileSync([...drive.account.sessions.values()].at(-1).path, 'x'),
  );
  await expect(backUpToDrive(services, task)).rejects.toMatchObject({
    code: 'driveTransferCorrupted',
  });
  expect(drive.listFileIds()).toEqual(previousFileIds);
});

it('discards a download whose checksum is wrong', async () => {
  await backUpToDrive(services, createTestTask());
  writeFileSync([...drive.account.files.values()][0].path, 'x', { flag: 'r+' });
  await expect(restoreTestDrive(services)).rejects.toMatchObject({
    code: 'driveTransferCorrupted',
  });
  expect(listTransfers(services)).toEqual([]);
});
