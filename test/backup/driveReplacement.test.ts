import { truncateSync } from 'node:fs';
import { backUpToDrive } from '../../src/usecases/backUpToDrive';
import {
  createTestArchive,
  createTestTask,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { restoreTestDrive, setUpFakeDrive } from './setUpFakeDrive';

const drive = setUpFakeDrive();
let oldPhone, newPhone, tree, photos, earlierData, earlierFileIds;

beforeEach(async () => {
  oldPhone = await drive.openInstall();
  newPhone = await drive.openInstall();
  ({ tree, photos } = await populateUserData(oldPhone));
  await backUpToDrive(oldPhone, createTestTask());
  earlierData = await readUserData(oldPhone);
  earlierFileIds = drive.listFileIds();
});

function expectEarlierArchiveReplaced() {
  expect(drive.listFileIds()).toHaveLength(1);
  expect(drive.listFileIds()).not.toEqual(earlierFileIds);
}

describe('an archive of another install', () => {
  it('is offered for a restore, and is then replaced without a question', async () => {
    const task = createTestTask();
    await backUpToDrive(newPhone, task);
    expect(task.questions).toMatchObject([
      { kind: 'foreignArchive', archive: { recordCount: 5 } },
      { kind: 'restore' },
    ]);
    expect(await readUserData(newPhone)).toEqual(earlierData);
    expect(drive.listFileIds()).toEqual(earlierFileIds);

    await backUpToDrive(newPhone, createTestTask({ foreignArchive: 'cancel' }));
    expectEarlierArchiveReplaced();
  });

  it('is replaced only after a second confirmation', async () => {
    const foreignArchive = 'alternative';
    await expect(
      backUpToDrive(
        newPhone,
        createTestTask({ foreignArchive, replaceArchive: 'cancel' }),
      ),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(drive.listFileIds()).toEqual(earlierFileIds);
    await backUpToDrive(newPhone, createTestTask({ foreignArchive }));
    expectEarlierArchiveReplaced();
  });

  it('is not downloaded when a newer app wrote it', async () => {
    drive.account.files.get(
      earlierFileIds[0],
    ).resource.appProperties.schemaVersion = '2';
    drive.account.transferredBytes = 0;
    await expect(restoreTestDrive(newPhone)).rejects.toMatchObject({
      code: 'archiveTooNew',
    });
    expect(drive.account.transferredBytes).toBe(0);
  });
});

it('asks before data that was restored from a file replaces the archive', async () => {
  await restoreTestArchive(oldPhone, await createTestArchive(oldPhone));
  const task = createTestTask({ foreignArchive: 'cancel' });
  await expect(backUpToDrive(oldPhone, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(drive.listFileIds()).toEqual(earlierFileIds);
});

describe('a backup with a damaged photo', () => {
  beforeEach(() =>
    truncateSync(oldPhone.photoStore.getPhotoPath(photos[0].id), 1),
  );

  it('names the record, and keeps the earlier archive restorable', async () => {
    const task = createTestTask();
    await backUpToDrive(oldPhone, task);
    expect(task.questions).toEqual([
      {
        kind: 'damagedLocalPhotos',
        damagedPhotos: { photoCount: 1, owners: [tree] },
      },
    ]);
    expect(drive.listFileIds()).toHaveLength(2);
    expect(
      await drive.readBackedUpData(
        createTestTask({ restore: ['alternative'] }),
      ),
    ).toEqual(earlierData);
  });

  it('replaces the earlier archive when the user agrees', async () => {
    await backUpToDrive(
      oldPhone,
      createTestTask({ damagedLocalPhotos: 'alternative' }),
    );
    expectEarlierArchiveReplaced();
  });
});
