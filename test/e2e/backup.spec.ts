import { strToU8, zipSync } from 'fflate';
import {
  addRecord,
  expect,
  fillFields,
  fillNewRecord,
  getControl,
  goOffline,
  openHome,
  RECORD_INPUTS,
  returnToHome,
  saveForm,
  tapControls,
  test,
  updateSimulation,
} from './support/app';
import {
  modifyDatabase,
  pickBackupFile,
  readArchivedData,
  runDriveBackup,
  saveZipFile,
  wipeApp,
} from './support/backup';
import { listPhotoPaths, readAppFile, takePhoto } from './support/photos';

async function readPhotoFiles(page) {
  const paths = (await listPhotoPaths(page)).sort();
  return Promise.all(
    paths.map(async path => (await readAppFile(page, path)).toString('base64')),
  );
}

test(
  'records and edits in airplane mode, where Backup shows an offline error',
  { tag: '@acceptance-9' },
  async ({ page }) => {
    await openHome(page);
    await goOffline(page);
    await fillNewRecord(page, 'sighting');
    await saveForm(page);
    await tapControls(page, 'record-edit');
    await fillFields(page, { notes: 'Edited offline' });
    await saveForm(page);
    await expect(getControl(page, 'record-detail')).toContainText(
      'Edited offline',
    );
    await returnToHome(page);
    await expect(getControl(page, 'count-sighting')).toHaveText('1');

    await tapControls(page, 'open-settings', 'backup-drive');
    await expect(getControl(page, 'error-banner')).toContainText(
      'No internet. Your records are safe on this phone.',
    );
    await expect(getControl(page, 'error-banner')).toBeInViewport();
  },
);

test(
  'restores every field and photo from Drive after the app is wiped',
  { tag: '@acceptance-10' },
  async ({ page }) => {
    const recordTypes = Object.keys(RECORD_INPUTS);
    await openHome(page);
    for (const recordType of recordTypes) {
      await fillNewRecord(page, recordType);
      if (recordType === 'tree' || recordType === 'rescue') {
        await fillFields(page, { notes: 'સાસણ ગીર, "ક્ષેત્ર"\nબીજી લીટી' });
        await takePhoto(page);
      }
      await saveForm(page);
      await returnToHome(page);
    }
    await tapControls(page, 'open-settings');
    await runDriveBackup(page);
    await expect(getControl(page, 'drive-account')).toContainText(
      '@example.com',
    );
    const expectedData = readArchivedData(await saveZipFile(page));
    const expectedPhotos = await readPhotoFiles(page);
    expect(expectedPhotos).toHaveLength(2);

    await wipeApp(page);
    await tapControls(page, 'profile-restore', 'restore-drive');
    await expect(getControl(page, 'dialog')).toContainText(
      '5 records and 2 photos',
    );
    await tapControls(page, 'dialog-confirm');
    for (const recordType of recordTypes) {
      await expect(getControl(page, `count-${recordType}`)).toHaveText('1');
    }
    await expect(getControl(page, 'backup-status')).toContainText(
      'All records are backed up',
    );
    expect(await readPhotoFiles(page)).toEqual(expectedPhotos);
    await tapControls(page, 'open-settings');
    expect(readArchivedData(await saveZipFile(page))).toEqual(expectedData);
  },
);

test('explains each Drive failure, and succeeds on Retry', async ({ page }) => {
  await openHome(page, { driveMode: 'notConfigured' });
  await tapControls(page, 'open-settings');
  await expect(getControl(page, 'backup-drive')).toContainText('not set up');
  for (const [driveMode, expectedText] of [
    ['refuse', 'sign in'],
    ['stall', 'took too long'],
    ['offline', 'No internet connection'],
    ['full', 'Google Drive is full'],
  ]) {
    await updateSimulation(page, { driveMode });
    await tapControls(page, 'backup-drive');
    await expect(getControl(page, 'error-banner')).toContainText(expectedText);
  }
  await updateSimulation(page, {
    driveMode: 'dropConnection',
    isMobileData: true,
  });
  await tapControls(page, 'backup-retry');
  await expect(getControl(page, 'dialog')).toContainText('0.1 MB');
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'backup-result')).toBeVisible();
  await tapControls(page, 'drive-sign-out');
  await expect(getControl(page, 'drive-account')).toHaveCount(0);
});

test('uploads while the user records, continues after a kill, and reminds after seven days', async ({
  page,
}) => {
  await openHome(page);
  await page.evaluate(() => {
    window.devControls.adapters.device.setKeepAwake = isEnabled =>
      (window.isKeptAwake = isEnabled);
  });
  // An unanswered chunk keeps the upload running.
  await page.route(/upload_id=/, () => undefined);
  await tapControls(
    page,
    'open-settings',
    'backup-drive',
    'backup-background',
    'header-back',
  );
  await addRecord(page, 'tree');
  const statusCard = getControl(page, 'backup-status');
  await expect(statusCard).toContainText('Sending to Google Drive');
  expect(await page.evaluate(() => window.isKeptAwake)).toBe(true);

  await page.reload();
  await page.unrouteAll();
  await expect(statusCard).toContainText('has not reached Google Drive yet');
  await tapControls(page, 'backup-status', 'backup-continue');
  await expect(getControl(page, 'dialog')).toContainText(
    'does not have your later changes',
  );
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'backup-result')).toBeVisible();
  await returnToHome(page);
  await expect(statusCard).toContainText(
    '1 record changed since the last backup',
  );
  await expect(statusCard).not.toContainText('Back up now');

  await modifyDatabase(
    page,
    "UPDATE last_backups SET created_at = '2020-03-10T09:30:00+05:30'",
  );
  await expect(statusCard).toContainText(
    /Back up now.*Google Drive10 Mar 2020, 09:30FileNot yet/,
  );
});

test('rejects a truncated or newer file, and restores a whole one offline', async ({
  page,
}) => {
  await openHome(page, { isAirplaneMode: true });
  await addRecord(page, 'tree');
  await tapControls(page, 'open-settings');
  const archive = await saveZipFile(page);
  await returnToHome(page);
  await addRecord(page, 'rescue');
  await tapControls(page, 'open-settings');

  await pickBackupFile(page, archive.subarray(0, archive.length / 2));
  await expect(getControl(page, 'error-banner')).toContainText(
    'damaged or incomplete',
  );
  const manifest = strToU8('{"application":"van-nondh","schemaVersion":3}');
  await pickBackupFile(
    page,
    Buffer.from(zipSync({ 'manifest.json': manifest })),
  );
  await expect(getControl(page, 'error-banner')).toContainText(
    'Update the app to restore this backup',
  );

  await pickBackupFile(page, archive);
  await tapControls(page, 'restore-replace');
  await expect(getControl(page, 'dialog')).toContainText(
    /will be erased.*1 record.*Rescue.*has 1 record .*replace .*2 records/s,
  );
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'backup-result')).toBeVisible();
  await returnToHome(page);
  await expect(getControl(page, 'count-rescue')).toHaveText('0');
  await expect(getControl(page, 'count-tree')).toHaveText('1');
});
