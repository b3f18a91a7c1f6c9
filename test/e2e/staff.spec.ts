import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openHome,
  PROFILE_INPUTS,
  returnToHome,
  tapControls,
  test,
} from './support/app';
import { wipeApp } from './support/backup';
import { downloadFile, readPdfPages } from './support/reports';
import { buildStaffFile, openWithApp, pickStaffFiles } from './support/staff';

test("an officer opens the staff's files, prints their register and removes a person", async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-04-03T10:00:00+05:30');
  await openHome(page);
  await addRecord(page, 'livestockKill');
  await tapControls(page, 'open-reports', 'report-generate');
  await expect(getControl(page, 'report-ready')).toBeVisible();
  await tapControls(page, 'staff-send');
  await page.getByRole('dialog').getByRole('switch').click();
  await expect(page.getByTestId('report-ready')).toHaveCount(0);
  await expect(getControl(page, 'staff-contents')).toContainText(/Kills\s1/);
  await expect(page.getByTestId('field-source')).toHaveCount(0);
  const { fileName, bytes } = await downloadFile(page, 'staff-share');
  expect(fileName).toBe('Test-Forester_2026-04-01_2026-04-30_Van-Nondh.zip');

  await wipeApp(page);
  await fillFields(page, {
    ...PROFILE_INPUTS,
    name: 'Test Officer',
    staffId: 'RFO-1',
  });
  await openWithApp(page, 'DOC-0001', bytes);
  await expect(getControl(page, 'incoming-deferred')).toBeVisible();
  await tapControls(page, 'incoming-close', 'profile-save');
  await expect(getControl(page, 'staff-member')).toContainText(
    '1 Apr 2026 – 3 Apr 2026',
  );

  const lateGuard = {
    name: 'Test Guard',
    staffId: 'G-2',
    range: 'Sasan',
    beat: 'Dedakadi',
  };
  await pickStaffFiles(page, {
    'again.zip': bytes,
    'march.zip': buildStaffFile(lateGuard, '2026-03-31'),
    'cut.zip': bytes.subarray(0, 200),
  });
  await expect(getControl(page, 'staff-files-received')).toContainText(
    'Test Forester: nothing new Test Guard: 1 new',
  );
  await expect(getControl(page, 'staff-file-error')).toContainText(
    'cut.zip: This staff file is damaged',
  );
  await tapControls(page, 'sheet-close');
  await expect(getControl(page, 'staff-missing')).toHaveText(
    'Not sent: 1 of 2',
  );

  await returnToHome(page);
  await expect(getControl(page, 'tile-livestockKill')).toContainText('0');
  await tapControls(
    page,
    'open-reports',
    'field-source-staff',
    'report-generate',
  );
  const pages = await readPdfPages(
    (await downloadFile(page, 'file-share')).bytes,
  );
  const text = pages.map(pdfPage => pdfPage.text).join(' ');
  expect(text).toMatch(
    /Test Forester TEST-1 01\/04\/2026 – 03\/04\/2026 1 1 1/,
  );
  expect(text).toContain('Test Guard G-2 Not sent');

  await tapControls(page, 'staff-open');
  await getControl(page, 'staff-member').first().click();
  await tapControls(page, 'record-row');
  await expect(getControl(page, 'value-author')).toContainText(
    'Test Guard · Dedakadi',
  );
  await tapControls(page, 'sheet-close', 'staff-remove', 'dialog-confirm');
  await expect(getControl(page, 'staff-missing')).toHaveText('All have sent');
  await tapControls(page, 'notice-undo');
  await expect(getControl(page, 'staff-member')).toHaveCount(2);
});
