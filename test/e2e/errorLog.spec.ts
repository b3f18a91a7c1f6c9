import {
  expect,
  fillNewRecord,
  getControl,
  openHome,
  tapControls,
  test,
  updateSimulation,
} from './support/app';
import { downloadFile } from './support/reports';

test('a failed save is in the error log after a restart, without what was typed', async ({
  page,
}) => {
  await openHome(page);
  await fillNewRecord(page, 'livestockKill');
  await updateSimulation(page, { storageMode: 'full' });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'error-banner')).toBeVisible();
  await updateSimulation(page, { storageMode: 'normal' });
  await page.reload();

  await tapControls(page, 'open-settings', 'open-about', 'open-error-log');
  await expect(getControl(page, 'error-log')).toContainText(
    'AppError: storageFull',
  );
  const { fileName, bytes } = await downloadFile(page, 'error-log-share');
  expect(fileName).toMatch(/^van-nondh-errors-[\d-]{10}\.txt$/);
  expect(bytes.toString()).toMatch(/storageFull[^]*\nCaused by .*\n {2}at /);
  expect(bytes.toString()).not.toMatch(/Owner|Talala|Forester|21\.12|70\.82/);
});
