import { unzipSync } from 'fflate';
import {
  addRecord,
  expect,
  fillNewRecord,
  getControl,
  openHome,
  tapControls,
  test,
} from './support/app';
import { modifyDatabase, pickBackupFile, saveZipFile } from './support/backup';

test('exports a database of a newer app, and restores a backup beside it', async ({
  page,
}) => {
  await openHome(page);
  await addRecord(page, 'tree');
  await tapControls(page, 'open-settings');
  const archive = await saveZipFile(page);

  await modifyDatabase(page, 'PRAGMA user_version = 99');
  await expect(getControl(page, 'recovery')).toContainText('Update the app');
  await expect(getControl(page, 'recovery-start-empty')).toHaveCount(0);
  const exportedFiles = unzipSync(await saveZipFile(page, 'recovery-export'));
  expect(
    Buffer.from(exportedFiles['database/van-nondh.db']).includes(
      'Test Forester',
    ),
  ).toBe(true);

  await pickBackupFile(page, archive);
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'count-tree')).toHaveText('1');
  await tapControls(page, 'open-settings');
  await expect(getControl(page, 'recovery-export')).toBeVisible();
});

test('leads to recovery when a save finds the database damaged', async ({
  page,
}) => {
  await openHome(page);
  // Only a save or a search reads this table, and it then finds an index page in place of a table page.
  await modifyDatabase(
    page,
    'PRAGMA writable_schema = ON',
    `UPDATE sqlite_schema SET rootpage = (SELECT rootpage FROM sqlite_schema WHERE name = 'one_current_store')
    WHERE name = 'search_terms'`,
  );
  await fillNewRecord(page, 'tree');
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'dialog')).toContainText('is damaged');
  await tapControls(
    page,
    'dialog-cancel',
    'header-back',
    'header-back',
    'open-recovery',
  );
  await tapControls(page, 'recovery-start-empty', 'dialog-confirm');
  await expect(getControl(page, 'profile-save')).toBeVisible();
});
