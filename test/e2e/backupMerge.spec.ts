import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openHome,
  tapControls,
  test,
} from './support/app';
import {
  modifyDatabase,
  pickBackupFile,
  runDriveBackup,
  saveZipFile,
  wipeApp,
} from './support/backup';

test("a new phone merges the old phone's backup before its own, and asks for the transfer", async ({
  page,
}) => {
  await openHome(page);
  await addRecord(page, 'tree');
  await tapControls(page, 'open-settings');
  await runDriveBackup(page);
  await wipeApp(page);
  await openHome(page);
  await addRecord(page, 'sighting');
  await modifyDatabase(
    page,
    "UPDATE postings SET data = json_set(data, '$.range', 'Jasadhar')",
  );

  await tapControls(page, 'open-settings', 'backup-drive');
  await expect(getControl(page, 'dialog')).toContainText(
    /Made by Test Forester.*Merge it first.*Keep both backups/s,
  );
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'merge-added')).toContainText('1 record');
  await expect(getControl(page, 'restore-replace')).toHaveCount(0);
  await tapControls(page, 'restore-merge', 'transfer-confirm');
  await expect(getControl(page, 'backup-panel')).toContainText(
    /Jasadhar.*Choose the date/s,
  );
  await fillFields(page, { transferDate: '2026-09-01' });
  await tapControls(page, 'transfer-confirm');
  await expect(getControl(page, 'backup-result')).toContainText(
    'Your Google Drive now has 2 records',
  );
  await tapControls(page, 'backup-drive');
  await expect(getControl(page, 'backup-result')).toContainText(
    'nothing was sent',
  );

  await tapControls(page, 'restore-drive');
  await expect(getControl(page, 'drive-backup')).toHaveCount(1);
  await tapControls(page, 'backup-delete-0', 'dialog-confirm');
  await expect(getControl(page, 'settings')).toContainText(
    '2 records are only on this phone',
  );
});

test('a merge shows both copies of a changed record, and Storage removes a leftover store', async ({
  page,
}) => {
  const setNotes = notes =>
    `UPDATE records SET data = json_set(data, '$.notes', '${notes}')`;
  await openHome(page);
  await addRecord(page, 'tree');
  await modifyDatabase(page, setNotes('Fire scar'));
  await tapControls(page, 'open-settings');
  const archive = await saveZipFile(page);
  await modifyDatabase(
    page,
    setNotes('Hollow trunk'),
    "UPDATE row_states SET ancestry = '00000000' WHERE table_name = 'records'",
  );

  await tapControls(page, 'open-settings');
  await pickBackupFile(page, archive);
  await expect(getControl(page, 'merge-conflicting')).toContainText('1 record');
  await tapControls(page, 'restore-merge');
  await expect(getControl(page, 'conflict-local')).toContainText(
    'Hollow trunk',
  );
  await expect(getControl(page, 'conflict-backup')).toContainText('Fire scar');
  await tapControls(page, 'conflict-keep-backup');
  await expect(getControl(page, 'backup-result')).toContainText('was merged');

  await page.evaluate(async () => {
    const { files } = window.devControls.adapters;
    await files.createDirectory(`${files.dataDirectory}/stores/old/photos`);
    await files.writeText(
      `${files.dataDirectory}/stores/old/photos/a.jpg`,
      'x'.repeat(300_000),
    );
  });
  await tapControls(page, 'open-storage');
  await expect(getControl(page, 'storage-leftovers')).toContainText('0.3');
  await tapControls(page, 'storage-remove-leftovers', 'dialog-confirm');
  await expect(getControl(page, 'storage')).toContainText('no leftover files');
});
