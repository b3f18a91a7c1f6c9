import { appendFileSync, truncateSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { describeError } from '../../src/domain/errors';
import { createI18n } from '../../src/i18n/createI18n';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import {
  createTestArchive,
  createTestTask,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { saveTestRecord } from '../support/recordFixtures';
import {
  restoreTestDrive,
  sendTestSupplement,
  setUpFakeDrive,
} from './setUpFakeDrive';

const drive = setUpFakeDrive();
let oldPhone, newPhone, tree, photos, previousData, previousFileIds;

beforeEach(async () => {
  oldPhone = await drive.openInstall();
  newPhone = await drive.openInstall();
  ({ tree, photos } = await populateUserData(oldPhone));
  await backUpToDrive(oldPhone, createTestTask());
  previousData = await readUserData(oldPhone);
  previousFileIds = drive.listFileIds();
});

function expectPreviousArchiveReplaced() {
  expect(drive.listFileIds()).toHaveLength(1);
  expect(drive.listFileIds()).not.toEqual(previousFileIds);
}

describe('a backup of another phone', () => {
  beforeEach(() => saveTestRecord(newPhone, 'sighting'));

  it('is merged first, and then replaced by one that holds both', async () => {
    const task = createTestTask({ restoreMode: 'confirm' });
    await backUpToDrive(newPhone, task);
    expect(task.questions).toMatchObject([
      {
        kind: 'foreignArchive',
        archive: { recordCount: 5, ownerName: SAMPLE_PROFILE.name },
      },
      { kind: 'restoreMode', canReplace: false },
    ]);
    expectPreviousArchiveReplaced();
    const backedUpData = await drive.readBackedUpData();
    expect(backedUpData.records).toHaveLength(6);
    expect(backedUpData.fileHashes).toEqual(previousData.fileHashes);
  });

  it.each([
    [
      'backupNeedsStorage',
      'restoring',
      () => (newPhone.adapters.files.getFreeBytes = async () => 0),
    ],
    ['driveRefused', 'packing', () => (drive.account.mode = 'refuse')],
    [
      'driveTransferCorrupted',
      'uploading',
      () =>
        appendFileSync([...drive.account.sessions.values()].at(-1).path, 'x'),
    ],
  ])(
    'stays merged after %s, whose text does not deny that change',
    async (code, failingPhase, injectFault) => {
      const task = createTestTask({ restoreMode: 'confirm' });
      task.onProgress = ({ phase }) => phase === failingPhase && injectFault();
      const error = await backUpToDrive(newPhone, task).catch(cause => cause);
      expect(error).toMatchObject({ code });
      expect((await readUserData(newPhone)).records).toHaveLength(6);
      for (const language of ['en', 'gu']) {
        expect(describeError(error, createI18n(language).t)).not.toMatch(
          /was changed|બદલાયું નથી/,
        );
      }
    },
  );

  it('stays through a cancelled, a continued and a later upload when the user keeps both', async () => {
    const task = createTestTask({ foreignArchive: 'alternative' });
    task.onProgress = ({ phase }) => phase === 'uploading' && task.cancelTask();
    await expect(backUpToDrive(newPhone, task)).rejects.toMatchObject({
      code: 'cancelled',
    });
    newPhone = await drive.restartInstall(newPhone);
    const laterTask = createTestTask();
    await backUpToDrive(newPhone, laterTask, { isContinuing: true });
    await saveTestRecord(newPhone, 'tree');
    await backUpToDrive(newPhone, laterTask);

    expect(laterTask.questions).toEqual([]);
    expect(drive.listFileIds()).toEqual([
      ...previousFileIds,
      expect.any(String),
    ]);
  });

  it('stays when that phone adds a supplement between the merge and the end of the upload', async () => {
    const { http } = newPhone.adapters;
    const { sendRequest } = http;
    http.sendRequest = async request => {
      if (request.method === 'PUT') {
        await saveTestRecord(oldPhone, 'tree');
        await sendTestSupplement(oldPhone);
      }
      return sendRequest(request);
    };
    await backUpToDrive(newPhone, createTestTask());
    expect(drive.listFileIds()).toHaveLength(3);

    const task = createTestTask({ foreignArchive: 'alternative' });
    await backUpToDrive(newPhone, task);
    expect(task.questions).toMatchObject([{ archive: { recordCount: 6 } }]);
  });

  it('is deleted from the restore list only after a confirmation', async () => {
    await backUpToDrive(
      newPhone,
      createTestTask({ foreignArchive: 'alternative' }),
    );
    const deletion = { choice: 'alternative', backupIndex: 1 };
    const task = createTestTask({
      chooseBackup: [deletion, deletion, 'cancel'],
      deleteBackup: ['cancel', 'confirm'],
    });
    await expect(restoreTestDrive(newPhone, task)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(
      task.questions.flatMap(({ backups }) => backups?.length ?? []),
    ).toEqual([2, 2, 1]);
    expectPreviousArchiveReplaced();
    expect((await loadBackupStatus(newPhone.database)).hasChanges).toBe(false);
  });

  it.each([
    ['a newer app wrote it', { schemaVersion: '3' }, 'archiveTooNew'],
    ['its checksum is wrong', { md5: '0'.repeat(32) }, 'archiveDamaged'],
  ])('is not downloaded when %s', async (_condition, properties, code) => {
    const { resource } = drive.account.files.get(previousFileIds[0]);
    Object.assign(resource.appProperties, properties);
    drive.account.transferredBytes = 0;
    await expect(restoreTestDrive(newPhone)).rejects.toMatchObject({ code });
    expect(drive.account.transferredBytes).toBe(0);
  });
});

it('asks before data that was restored from a file replaces the archive', async () => {
  await restoreTestArchive(oldPhone, await createTestArchive(oldPhone));
  const task = createTestTask({ foreignArchive: 'cancel' });
  await expect(backUpToDrive(oldPhone, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(drive.listFileIds()).toEqual(previousFileIds);
});

describe('a backup with a damaged photo', () => {
  beforeEach(async () => {
    truncateSync(oldPhone.fileStore.getFilePath('photo', photos[0].id), 1);
    await saveTestRecord(oldPhone, 'sighting');
  });

  it('names the record, keeps the previous archive, and is made again once a merge has repaired the photo', async () => {
    const task = createTestTask();
    await backUpToDrive(oldPhone, task);
    expect(task.questions).toMatchObject([
      {
        kind: 'damagedLocalFiles',
        damagedFiles: { fileCount: 1, areAllPhotos: true, owners: [tree] },
      },
    ]);
    expect(await backUpToDrive(oldPhone, task)).toMatchObject({
      kind: 'unchanged',
      damagedFiles: { fileCount: 1 },
    });
    const chooseBackup = { choice: 'confirm', backupIndex: 1 };
    expect(
      await drive.readBackedUpData(createTestTask({ chooseBackup })),
    ).toEqual(previousData);

    await restoreTestDrive(
      oldPhone,
      createTestTask({ chooseBackup, restoreMode: 'confirm' }),
    );
    await backUpToDrive(oldPhone, createTestTask());
    expectPreviousArchiveReplaced();
    expect((await drive.readBackedUpData()).fileHashes).toEqual(
      previousData.fileHashes,
    );
  });

  it('replaces the previous archive when the user agrees', async () => {
    await backUpToDrive(
      oldPhone,
      createTestTask({ damagedLocalFiles: 'alternative' }),
    );
    expectPreviousArchiveReplaced();
  });
});
