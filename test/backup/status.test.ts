import { readFileSync, rmSync } from 'node:fs';
import { storeFile } from '../../dev/fakeDrive/uploadRoutes';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import { writeUnfiledPhotos } from '../../src/repositories/photos/photoSetRepository';
import { addMapOverlay } from '../../src/services/map/overlayStore';
import { moveToKeptDatabases } from '../../src/services/recovery/keptDatabases';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import { backUpToFile } from '../../src/usecases/backup/backUpToFile';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { updatePreferences } from '../../src/usecases/settings/updatePreferences';
import { receiveStaffFile } from '../../src/usecases/staff/receiveStaffFiles';
import { deleteRemovableFiles } from '../../src/usecases/storage/cleanUpStorage';
import {
  buildTestOverlay,
  createTestArchive,
  createTestTask,
  mergeTestArchive,
  populateUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { damageRow } from '../support/damageRow';
import { addTestPhoto, saveTestRecord } from '../support/recordFixtures';
import { buildGuardProfile, sendTestStaffFile } from '../support/staffFixtures';
import { readZipEntries, writeTestFile, writeZipEntries } from './archiveFiles';
import { restoreTestDrive, setUpFakeDrive } from './setUpFakeDrive';

const drive = setUpFakeDrive();
let services, tree, photos;

beforeEach(async () => {
  services = await drive.openInstall();
  ({ tree, photos } = await populateUserData(services));
});

const loadStatus = (phone = services) => loadBackupStatus(phone.database);

it.each([
  ['a deletion', () => deleteRecord(services, tree.id)],
  ['a preference', () => updatePreferences(services, { girthUnit: 'cm' })],
  ['a map file', () => addMapOverlay(services, buildTestOverlay())],
  [
    'a transfer',
    () =>
      saveProfile(services, {
        details: SAMPLE_PROFILE,
        transferDate: '2026-06-01',
      }),
  ],
])(
  'asks before Continue sends an archive that lacks %s, and then shows the change',
  async (_change, applyChange) => {
    const cancelledTask = createTestTask();
    cancelledTask.onProgress = ({ phase }) =>
      phase === 'uploading' && cancelledTask.cancelTask();
    await expect(backUpToDrive(services, cancelledTask)).rejects.toThrow();
    await applyChange();
    const task = createTestTask();
    await backUpToDrive(services, task, { isContinuing: true });
    expect(task.questions).toMatchObject([
      { kind: 'pendingUpload', isOutdated: true },
    ]);
    expect(await loadStatus()).toMatchObject({ hasChanges: true });
  },
);

/** Backs up to Drive without the tree's first photo, and returns the path of an archive that has it. */
async function backUpWithoutPhoto() {
  const archivePath = await createTestArchive(services);
  rmSync(services.fileStore.getFilePath('photo', photos[0].id));
  await backUpToDrive(services, createTestTask());
  return archivePath;
}

describe('the status and the next upload', () => {
  async function expectChanges(hasChanges) {
    expect(await loadStatus()).toMatchObject({ hasChanges });
    expect(await backUpToDrive(services, createTestTask())).toMatchObject({
      kind: hasChanges ? 'uploaded' : 'unchanged',
    });
    expect(await loadStatus()).toMatchObject({ hasChanges: false });
  }

  it.each([
    [{ girthUnit: 'cm' }, true],
    [{ locationChoices: { tree: true } }, true],
    [{ girthUnit: 'm' }, false],
  ])('count the preference %j as a change: %s', async (changes, hasChanges) => {
    await backUpToDrive(services, createTestTask());
    await updatePreferences(services, changes);
    await expectChanges(hasChanges);
  });

  it('count a photo that a merge has repaired', async () => {
    await mergeTestArchive(services, await backUpWithoutPhoto());
    await expectChanges(true);
  });

  it('count a photo that was taken from the kept recovery files', async () => {
    await restoreTestArchive(services, await backUpWithoutPhoto());
    await services.database.close();
    await moveToKeptDatabases(services.adapters);
    services = await drive.openInstall(services.rootDirectory);
    await restoreTestDrive(services);
    await deleteRemovableFiles(services, 'recoveryFiles');
    await expectChanges(true);
  });

  it('count a photo that only the phone has, also after a second restore by merging', async () => {
    await mergeTestArchive(services, await backUpWithoutPhoto());
    await restoreTestDrive(services);
    await restoreTestDrive(
      services,
      createTestTask({ restoreMode: 'confirm' }),
    );
    await expectChanges(true);
  });

  it('count no change after a version 1 backup with a map file was restored', async () => {
    const bytes = readFileSync(`${__dirname}/../formats/version1/backup.zip`);
    await storeFile(drive.account, writeTestFile(bytes), {});
    await restoreTestDrive(services);
    await expectChanges(false);
  });

  it('count the photos of an unreadable record only once', async () => {
    await damageRow(
      services.database,
      "UPDATE records SET data = '{' WHERE type = 'tree'",
    );
    await expectChanges(true);
    await expectChanges(false);
  });
});

it("follows Drive's list, when the file goes and when its account returns", async () => {
  await backUpToDrive(services, createTestTask());
  const backedUpStatus = await loadStatus();
  const { files } = drive.account;
  drive.account.files = new Map();
  await expect(restoreTestDrive(services)).rejects.toMatchObject({
    code: 'driveHasNoBackup',
  });
  expect(await loadStatus()).toMatchObject({
    lastBackups: [],
    changedRecordCount: 5,
  });

  drive.account.files = files;
  await backUpToDrive(services, createTestTask());
  expect(await loadStatus()).toEqual(backedUpStatus);
});

it("counts the changes of each destination, and keeps Drive's time when the file is restored", async () => {
  await backUpToFile(services, createTestTask());
  await saveTestRecord(services, 'sighting');
  const { archive } = await backUpToDrive(services, createTestTask());
  expect((await loadStatus()).lastBackups).toMatchObject([
    { destination: 'drive', hasChanges: false },
    { destination: 'file', changedRecordCount: 1 },
  ]);

  const [{ content }] = services.adapters.documents.savedFiles;
  await restoreTestArchive(services, writeTestFile(content));
  expect((await loadStatus()).lastBackups).toMatchObject([
    { destination: 'file', hasChanges: false },
    { destination: 'drive', createdAt: archive.createdAt, hasChanges: true },
  ]);
});

it.each([
  [true, 'confirm', 1],
  [false, 'cancel', 0],
])(
  'believes the user when the share sheet reports a cancellation: %s',
  async (isCancelling, shareSent, expectedCount) => {
    services.adapters.documents.isCancelling = isCancelling;
    const task = createTestTask({
      deliverFile: ['alternative', 'cancel'],
      shareSent,
    });
    await backUpToFile(services, task).catch(() => undefined);
    expect((await loadStatus()).lastBackups).toHaveLength(expectedCount);
  },
);

it("counts only a new phone's own work as changed after it has merged", async () => {
  await backUpToDrive(services, createTestTask());
  const newPhone = await drive.openInstall();
  await saveTestRecord(newPhone, 'sighting');
  await restoreTestDrive(newPhone, createTestTask({ restoreMode: 'confirm' }));
  expect(await loadStatus(newPhone)).toMatchObject({
    lastBackups: [{ destination: 'drive' }],
    changedRecordCount: 1,
  });
  await backUpToDrive(newPhone, createTestTask());
  expect((await drive.readBackedUpData()).records).toHaveLength(6);
});

it('does not count a restored backup as complete when the phone supplied one of its photos', async () => {
  const entries = readZipEntries(await createTestArchive(services));
  delete entries[Object.keys(entries).find(path => path.endsWith('.jpg'))];
  await restoreTestArchive(services, writeZipEntries(entries));
  expect(await loadStatus()).toMatchObject({ hasChanges: true });
});

it('asks before it deletes the backup that has a valid copy of a damaged record', async () => {
  await backUpToDrive(services, createTestTask());
  await services.database.execute(
    "UPDATE records SET data = json_remove(data, '$.species') WHERE type = 'tree'",
  );
  const task = createTestTask();
  await backUpToDrive(services, task);
  expect(task.questions).toEqual([{ kind: 'damagedLocalRecords' }]);
  expect(drive.listFileIds()).toHaveLength(2);
});

it('offers no merge on a new phone where only the language was chosen', async () => {
  const newPhone = await drive.openInstall();
  await updatePreferences(newPhone, { language: 'gu' });
  expect(
    await mergeTestArchive(newPhone, await createTestArchive(services)),
  ).toMatchObject([{ kind: 'restore', local: 'empty' }]);
});

describe('a phone without records', () => {
  let phone;
  beforeEach(async () => {
    phone = await drive.openInstall();
    await saveProfile(phone, { details: SAMPLE_PROFILE });
    expect(await loadStatus(phone)).toMatchObject({ hasChanges: false });
  });

  it('counts unfiled photos in its status, before replacing, and in a backup', async () => {
    await writeUnfiledPhotos(phone.database, 'set', [
      await addTestPhoto(phone),
    ]);
    expect(await loadStatus(phone)).toMatchObject({ hasChanges: true });
    const task = createTestTask({ restore: 'cancel' });
    await expect(
      restoreTestArchive(phone, await createTestArchive(services), task),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(task.questions.at(-1).local).toMatchObject({
      photoCount: 1,
      erased: { counts: { photoSet: 1 } },
    });
    const { archive } = await backUpToDrive(phone, createTestTask());
    expect(archive).toMatchObject({ recordCount: 0, photoCount: 1 });
  });

  it('asks for a backup of the records that staff have sent', async () => {
    await saveProfile(phone, { details: buildGuardProfile(1) });
    await receiveStaffFile(phone, await sendTestStaffFile(services));
    expect(await loadStatus(phone)).toMatchObject({ hasChanges: true });
  });
});
