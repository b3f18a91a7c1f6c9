import {
  expect,
  fillFields,
  fillNewRecord,
  getControl,
  openHome,
  returnToHome,
  saveForm,
  tapControls,
  test,
} from './support/app';

test.beforeEach(({ page }) => openHome(page));

test('a draft is offered after a restart, in the current unit', async ({
  page,
}) => {
  await fillNewRecord(page, 'tree');
  await returnToHome(page);
  await tapControls(page, 'open-settings');
  await fillFields(page, { girthUnit: 'm' });
  await expect(getControl(page, 'field-girthUnit')).toHaveValue('m');
  await page.reload();
  await expect(getControl(page, 'count-tree')).toHaveText('0');
  await tapControls(page, 'open-drafts');
  await expect(getControl(page, 'field-girthCm')).toHaveValue('3.14');
  await saveForm(page);
  await expect(getControl(page, 'value-girthCm')).toHaveText('3.14');
});

test('an untouched form leaves no draft', async ({ page }) => {
  await tapControls(page, 'tile-tree', 'record-add');
  await returnToHome(page);
  await fillNewRecord(page, 'sighting');
  await returnToHome(page);
  await expect(getControl(page, 'open-drafts')).toContainText('1 draft');
});

test('several drafts are listed, and one can be discarded', async ({
  page,
}) => {
  for (const recordType of ['tree', 'sighting']) {
    await fillNewRecord(page, recordType);
    await returnToHome(page);
  }
  await expect(getControl(page, 'open-drafts')).toContainText('2 drafts');
  await tapControls(page, 'open-drafts');
  await getControl(page, 'draft-discard').first().click();
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'draft-row')).toHaveText([/Teak/]);
});

test('discarding an edit leaves the saved record as it was', async ({
  page,
}) => {
  await fillNewRecord(page, 'tree');
  await saveForm(page);
  await tapControls(page, 'record-edit');
  await fillFields(page, { girthCm: '200' });
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'unsaved-edit')).toBeVisible();
  await tapControls(page, 'record-edit');
  await expect(getControl(page, 'field-girthCm')).toHaveValue('200');
  await tapControls(page, 'record-discard', 'dialog-confirm');
  await expect(getControl(page, 'value-girthCm')).toHaveText('314');
  await expect(getControl(page, 'unsaved-edit')).toBeHidden();
});
