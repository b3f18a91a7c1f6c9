import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { splitIntoChunks } from '../../src/domain/collections';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import { updatePreferences } from '../../src/usecases/settings/updatePreferences';
import {
  createTestTask,
  populateUserData,
  readUserData,
} from '../support/backupFixtures';
import { addTestPhoto, saveTestRecord } from '../support/recordFixtures';
import { readZipEntries } from './archiveFiles';
import {
  restoreTestDrive,
  sendTestSupplement,
  setUpFakeDrive,
} from './setUpFakeDrive';

const drive = setUpFakeDrive();
let services, wholeBytes;

beforeEach(async () => {
  services = await drive.openInstall();
  await populateUserData(services, 100_000);
  wholeBytes = (await backUpToDrive(services, createTestTask())).archive
    .sizeBytes;
});

const getNewestFile = () => [...drive.account.files.values()].at(-1);

async function addRecordAndSupplement(task) {
  const photo = await addTestPhoto(services, randomBytes(1000));
  const record = await saveTestRecord(services, 'sighting', {}, [photo]);
  await sendTestSupplement(services, task);
  return { record, photo, file: getNewestFile() };
}

it('shows both sizes, and reads, stores and sends only the tables and new files', async () => {
  await addRecordAndSupplement();
  const { files } = services.adapters;
  files.getFreeBytes = async () => wholeBytes / 10;
  const hashFile = jest.spyOn(files, 'hashFile');
  const task = createTestTask();
  const { photo, file } = await addRecordAndSupplement(task);

  const [question] = task.questions;
  expect(question.wholeBytes / wholeBytes).toBeCloseTo(1, 1);
  expect(question.supplementBytes).toBeLessThan(wholeBytes / 20);
  const listPhotoNames = paths =>
    new Set(paths.flatMap(path => /photos\/.*/.exec(path)?.[0] ?? []));
  const expectedNames = new Set([`photos/${photo.id}.jpg`]);
  expect(listPhotoNames(Object.keys(readZipEntries(file.path)))).toEqual(
    expectedNames,
  );
  expect(listPhotoNames(hashFile.mock.calls.flat())).toEqual(expectedNames);
  expect(await drive.readBackedUpData()).toEqual(await readUserData(services));
});

it('needs free space only for the supplement itself, and copies no file', async () => {
  const { files } = services.adapters;
  const photo = await addTestPhoto(services, randomBytes(200_000));
  await saveTestRecord(services, 'sighting', {}, [photo]);
  const copyFile = jest.spyOn(files, 'copyFile');
  files.getFreeBytes = async () => photo.sizeBytes;
  await expect(sendTestSupplement(services)).rejects.toMatchObject({
    code: 'backupNeedsStorage',
  });
  files.getFreeBytes = async () => photo.sizeBytes * 1.15;
  await sendTestSupplement(services);
  expect(copyFile).not.toHaveBeenCalled();
  expect(await drive.readBackedUpData()).toEqual(await readUserData(services));
});

it('sends nothing when the zip holds a link in place of its file', async () => {
  const { files } = services.adapters;
  files.linkFile = (sourcePath, linkPath) =>
    files.writeText(linkPath, sourcePath);
  await expect(addRecordAndSupplement()).rejects.toMatchObject({
    code: 'backupFailed',
  });
  expect(drive.listFileIds()).toHaveLength(1);
});

it.each([
  [
    'the user chooses it',
    () =>
      sendTestSupplement(
        services,
        createTestTask({ supplement: 'alternative' }),
      ),
  ],
  [
    'the archive is under 50 MB',
    () => backUpToDrive(services, createTestTask()),
  ],
])(
  'replaces all parts by a whole archive when %s',
  async (_condition, backUp) => {
    await addRecordAndSupplement();
    await saveTestRecord(services, 'tree');
    await backUp();
    expect(drive.listFileIds()).toHaveLength(1);
    expect(await drive.readBackedUpData()).toEqual(
      await readUserData(services),
    );
  },
);

it('asks before a supplement hides the valid copy of a damaged record, and keeps it for a merge', async () => {
  const { records } = await readUserData(services);
  await services.database.execute(
    "UPDATE records SET data = json_remove(data, '$.species') WHERE type = 'tree'",
  );
  const task = createTestTask();
  await sendTestSupplement(services, task);
  await restoreTestDrive(
    services,
    createTestTask({
      chooseBackup: { choice: 'confirm', backupIndex: 1 },
      restoreMode: 'confirm',
      conflict: 'alternative',
    }),
  );
  expect((await readUserData(services)).records).toEqual(records);
  expect(task.questions).toEqual([{ kind: 'damagedLocalRecords' }]);
});

it('uploads nothing while nothing has changed, also on a phone that has just restored', async () => {
  await addRecordAndSupplement();
  const newPhone = await drive.openInstall();
  await restoreTestDrive(newPhone);
  drive.account.transferredBytes = 0;
  for (const phone of [services, newPhone]) {
    expect((await sendTestSupplement(phone)).kind).toBe('unchanged');
  }
  expect(drive.account.transferredBytes).toBe(0);
  await updatePreferences(services, { girthUnit: 'cm' });
  expect((await sendTestSupplement(services)).kind).toBe('uploaded');
});

it('downloads only the supplement for a merge that needs no earlier file', async () => {
  const otherPhone = await drive.openInstall();
  await restoreTestDrive(otherPhone);
  const { file } = await addRecordAndSupplement();
  drive.account.transferredBytes = 0;
  await restoreTestDrive(
    otherPhone,
    createTestTask({ restoreMode: 'confirm' }),
  );
  expect(drive.account.transferredBytes).toBe(Number(file.resource.size));
  expect(await readUserData(otherPhone)).toEqual(await readUserData(services));
});

it('restores without a missing supplement, names what it held, and sends that again', async () => {
  const { record, file } = await addRecordAndSupplement();
  await addRecordAndSupplement();
  drive.account.files.delete(file.resource.id);

  const newPhone = await drive.openInstall();
  const task = createTestTask();
  await restoreTestDrive(newPhone, task);
  expect(task.questions).toMatchObject([
    { archive: { recordCount: 7, hasMissingPart: true } },
    { damagedFiles: { fileCount: 1, owners: [record] } },
  ]);
  expect((await readUserData(newPhone)).records).toHaveLength(7);
  expect((await loadBackupStatus(newPhone.database)).hasChanges).toBe(true);

  await sendTestSupplement(services);
  expect(Number(getNewestFile().resource.size)).toBeLessThan(wholeBytes / 20);
  expect(await drive.readBackedUpData()).toEqual(await readUserData(services));
});

it.each([
  ['Drive reports', ({ resource }) => (resource.md5Checksum = '0'.repeat(32))],
  [
    'only the download shows',
    ({ path }) => writeFileSync(path, 'x', { flag: 'r+' }),
  ],
])(
  'takes the previous tables, and says so, when %s that the newest supplement is damaged',
  async (_source, damageFile) => {
    await addRecordAndSupplement();
    const expectedData = await readUserData(services);
    damageFile((await addRecordAndSupplement()).file);
    const task = createTestTask();
    expect(await drive.readBackedUpData(task)).toEqual(expectedData);
    expect(task.questions.at(-1).archive).toMatchObject({
      recordCount: 6,
      hasMissingPart: true,
    });
  },
);

it('claims no backup when the whole archive disappears during the upload', async () => {
  const [wholeFileId] = drive.listFileIds();
  const task = createTestTask();
  task.onProgress = ({ phase }) =>
    phase === 'uploading' && drive.account.files.delete(wholeFileId);
  await expect(addRecordAndSupplement(task)).rejects.toMatchObject({
    code: 'driveBackupChanged',
  });
  expect((await loadBackupStatus(services.database)).lastBackups).toEqual([]);

  await sendTestSupplement(services);
  expect(drive.listFileIds()).toHaveLength(1);
  expect(await drive.readBackedUpData()).toEqual(await readUserData(services));
});

it('restores the repaired photo of a supplement, and not its damaged copy in a whole archive of over 500 files', async () => {
  const photos = [];
  for (let index = 0; index < 502; index++) {
    photos.push(await addTestPhoto(services));
  }
  for (const recordPhotos of splitIntoChunks(photos, 6)) {
    await saveTestRecord(services, 'sighting', {}, recordPhotos);
  }
  const path = services.fileStore.getFilePath('photo', photos[0].id);
  const intactBytes = readFileSync(path);
  writeFileSync(path, 'damaged');
  await backUpToDrive(
    services,
    createTestTask({ damagedLocalFiles: 'alternative' }),
  );
  writeFileSync(path, intactBytes);
  await sendTestSupplement(services);

  const { fileHashes } = await drive.readBackedUpData();
  expect(fileHashes).toEqual((await readUserData(services)).fileHashes);
});
