import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openHome,
  openHomeWithSamples,
  returnToHome,
  tapControls,
  test,
} from './support/app';
import { countTaps } from './support/countTaps';
import { downloadFile, readPdfPages } from './support/reports';

test('correcting 60 compartments takes at most 8 taps from Home, and can be undone', async ({
  page,
}) => {
  await openHomeWithSamples(page, 150);
  await tapControls(
    page,
    'tile-tree',
    'selection-start',
    'selection-all',
    'selection-change',
  );
  await fillFields(page, { 'new-value': '47' });
  await tapControls(page, 'selection-save');
  await expect(getControl(page, 'notice-undo')).toBeVisible();
  await returnToHome(page);
  await addRecord(page, 'tree', { compartment: '470', treeNumber: '47' });

  const tapCount = await countTaps(page, async () => {
    await tapControls(page, 'tile-tree', 'record-search');
    await page.keyboard.type('47');
    await tapControls(page, 'filter-exact');
    await expect(getControl(page, 'match-count')).toHaveText('60 records');
    await tapControls(
      page,
      'selection-start',
      'selection-all',
      'selection-change',
    );
    await expect(getControl(page, 'field-new-value')).toBeFocused();
    await page.keyboard.type('74');
    await tapControls(page, 'selection-save');
  });
  expect(tapCount).toBeLessThanOrEqual(8);
  await expect(page.getByText('No records match')).toBeVisible();
  await expect(page.getByText('60 records changed.')).toBeVisible();
  await tapControls(page, 'filter-remove-value');
  const getRows = compartment =>
    getControl(page, 'record-row').getByText(
      new RegExp(`Compt.\u00A0${compartment}$`),
    );
  await expect(getRows(74).first()).toBeVisible();
  await expect(getRows(470)).toHaveCount(1);
  await tapControls(page, 'notice-undo');
  await expect(getRows(47).first()).toBeVisible();
  await expect(getRows(74)).toHaveCount(0);
});

test('a long press selects; the selection is reported, released and deleted', async ({
  page,
}) => {
  await openHome(page);
  await addRecord(page, 'rescue', {
    species: 'Sambar',
    rescuedAt: '2026-03-01',
  });
  await addRecord(page, 'rescue', {
    species: 'Nilgai',
    rescuedAt: '2026-03-20',
  });
  await tapControls(page, 'tile-rescue');
  const rows = getControl(page, 'record-row');
  const sambar = rows.filter({ hasText: 'Sambar' });
  const nilgai = rows.filter({ hasText: 'Nilgai' });
  await sambar.hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await tapControls(page, 'selection-report');
  const { bytes } = await downloadFile(page, 'file-save');
  const reportText = JSON.stringify(await readPdfPages(bytes));
  expect(reportText).toContain('Sambar');
  expect(reportText).not.toContain('Nilgai');

  await tapControls(page, 'sheet-close');
  await nilgai.click();
  await tapControls(
    page,
    'selection-change',
    'field-new-value-released',
    'selection-save',
  );
  await expect(getControl(page, 'error-new-statusTime')).toBeVisible();
  await fillFields(page, { 'new-statusTime': '2026-03-10' });
  await tapControls(page, 'selection-save');
  await expect(sambar).toContainText('Released');
  await expect(sambar).not.toBeChecked();
  await expect(nilgai).toBeChecked();

  // A checked record that the search hides is not deleted.
  await sambar.click();
  await getControl(page, 'record-search').fill('nilgai');
  await expect(page.getByText('1 selected')).toBeVisible();
  await tapControls(page, 'selection-delete', 'dialog-confirm', 'filter-clear');
  await expect(rows).toHaveText([/Sambar/]);
  await tapControls(page, 'notice-undo', 'selection-start', 'header-back');
  await expect(getControl(page, 'record-add')).toBeVisible();
  await expect(rows).toHaveCount(2);
});

test('a claim that is paid from Pending claims leaves that list until Undo', async ({
  page,
}) => {
  await openHome(page);
  for (const ownerName of ['Owner 1', 'Owner 2']) {
    await addRecord(page, 'livestockKill', {
      ownerName,
      observedAt: '2026-03-01',
    });
  }
  await tapControls(page, 'follow-up-livestockKill', 'selection-start');
  const rows = getControl(page, 'record-row');
  await rows.filter({ hasText: 'Owner 1' }).click();
  await tapControls(page, 'selection-change');
  await fillFields(page, {
    changedField: 'compensationStatus',
    'new-value': 'paid',
    'new-statusTime': '2026-03-10',
  });
  await tapControls(page, 'selection-save');
  await expect(rows).toHaveText([/Owner 2/]);
  await tapControls(page, 'notice-undo');
  await expect(rows).toHaveCount(2);
});

test('Select all stays within the records of a summary row until its pill is removed', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-10T09:00:00+05:30');
  await openHome(page);
  for (const village of ['Talala', 'Sasan']) {
    await addRecord(page, 'livestockKill', { village });
  }
  await tapControls(
    page,
    'open-reports',
    'open-summary',
    'summary-chart-village',
  );
  await getControl(page, 'summary-row-current').first().click();
  await tapControls(page, 'selection-start', 'selection-all');
  await expect(page.getByText('1 selected')).toBeVisible();
  await tapControls(page, 'filter-remove-subset');
  await expect(getControl(page, 'record-row')).toHaveCount(2);
  await tapControls(page, 'selection-all');
  await expect(page.getByText('2 selected')).toBeVisible();
});
