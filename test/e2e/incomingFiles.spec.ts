import { readFileSync } from 'node:fs';
import {
  expect,
  fillFields,
  getControl,
  openFreshApp,
  openHome,
  tapControls,
  test,
} from './support/app';
import { openWithApp } from './support/staff';

const BACKUP_BYTES = readFileSync('test/formats/version1/backup.zip');

test('files and links open above a form, which keeps what was typed', async ({
  page,
}) => {
  await openHome(page);
  await tapControls(page, 'tile-livestockKill', 'record-add');
  await fillFields(page, { village: 'Talala' });

  await openWithApp(
    page,
    'beat.kml',
    readFileSync('test/fixtures/mapOverlays/beat.kml'),
  );
  await expect(getControl(page, 'map-layers')).toBeVisible();
  await tapControls(page, 'map-overlays');
  await expect(page.getByRole('dialog')).toContainText('beat');
  await tapControls(page, 'sheet-close', 'header-back');

  await page.evaluate(() =>
    window.devControls.adapters.incomingFiles.openWithApp('geo:21.5,70.5'),
  );
  await expect(getControl(page, 'map-view')).toContainText(/21\.50*\D+70\.50*/);
  await tapControls(page, 'header-back');

  const register =
    'Date,Village,Owner,Livestock type,Number\n10/03/2026,Sasan,Owner 1,Cow,1\n';
  await openWithApp(page, 'DOC-0002', Buffer.from(register));
  await expect(getControl(page, 'import')).toContainText('DOC-0002');
  await tapControls(page, 'header-back');

  await openWithApp(page, 'photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0]));
  await expect(getControl(page, 'error-banner')).toContainText(
    'Van Nondh cannot open this file',
  );
  await tapControls(page, 'incoming-close');

  await openWithApp(page, 'backup', BACKUP_BYTES);
  await expect(getControl(page, 'restore-file')).toBeVisible();
  await tapControls(page, 'incoming-close');
  await expect(getControl(page, 'field-village')).toHaveValue('Talala');
});

test('a backup restores before a profile exists, and later closes an open form', async ({
  page,
}) => {
  await openFreshApp(page);
  await openWithApp(page, 'backup', BACKUP_BYTES);
  await tapControls(
    page,
    'restore-file',
    'dialog-confirm',
    'tile-sighting',
    'record-add',
  );
  await fillFields(page, { count: '7' });

  await openWithApp(page, 'backup', BACKUP_BYTES);
  await tapControls(page, 'restore-file', 'restore-merge');
  await expect(getControl(page, 'backup-result')).toBeVisible();
  await tapControls(page, 'incoming-close');
  await expect(getControl(page, 'home')).toBeVisible();
  await tapControls(page, 'tile-sighting');
  // Home has the same link, and stays in view while the list loads.
  await getControl(page, 'record-list').getByTestId('open-drafts').click();
  await expect(getControl(page, 'field-count')).toHaveValue('7');
});
