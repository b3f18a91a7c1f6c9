import {
  expect,
  fillFields,
  getControl,
  openHome,
  returnToHome,
  saveForm,
  tapControls,
  test,
} from './support/app';
import { chooseRegister } from './support/imports';

test('imports a register after its questions, and edits a row that has no time or location', async ({
  page,
}) => {
  await openHome(page);
  await tapControls(page, 'tile-tree', 'list-import');
  await chooseRegister(page, '%PDF-1.7');
  await expect(getControl(page, 'error-banner')).toContainText(
    'not an Excel or CSV file',
  );

  await chooseRegister(page);
  await expect(getControl(page, 'import-column-warning')).toContainText(
    'No column was found for: Condition',
  );
  await expect(getControl(page, 'import-confirm')).toBeDisabled();
  await fillFields(page, { 'unit-girthCm': 'm' });
  await tapControls(page, 'field-isDateSwapped-true', 'import-columns');
  await fillFields(page, {
    'column-condition': 'constant',
    'constant-condition': 'healthy',
  });
  await tapControls(page, 'import-columns-done');
  await expect(getControl(page, 'import-row')).toHaveText([
    /Row 5Height: “tall”/,
  ]);
  await tapControls(page, 'import-confirm');
  await expect(getControl(page, 'record-row')).toHaveText([
    /Neem.*90 cm.*25 Mar 2026\W?$/,
    /Teak.*120 cm.*4 Mar 2026\W?$/,
  ]);

  await getControl(page, 'record-row').last().click();
  await tapControls(page, 'record-edit');
  await expect(getControl(page, 'field-observedAt-time')).toHaveValue('');
  await fillFields(page, { heightM: '16' });
  await saveForm(page);
  await expect(getControl(page, 'record-detail')).toContainText(
    /4 Mar 2026[^,]/,
  );
  await expect(getControl(page, 'record-detail')).not.toContainText(
    /\d\d\.\d{4}/,
  );
});

test('adds a file only once, and undoes an import', async ({ page }) => {
  const content = 'તારીખ;માલિક;ગામ;પશુ;સંખ્યા\n૭/૧/૨૦૨૬;માલિક ૧;તાલાલા;ભેંસ;૨';
  await openHome(page);
  await tapControls(page, 'open-settings', 'open-import');
  await chooseRegister(page, content);
  await expect(getControl(page, 'field-importType')).toHaveValue(
    'livestockKill',
  );
  await tapControls(page, 'import-confirm', 'notice-undo', 'list-import');
  await chooseRegister(page, content);
  await tapControls(page, 'import-confirm');
  await expect(getControl(page, 'record-row')).toContainText('Buffalo × 2');

  await tapControls(page, 'header-back', 'open-import');
  await chooseRegister(page, content);
  await expect(getControl(page, 'import-knownRows')).toHaveText(
    'Already here: 1',
  );
  await expect(getControl(page, 'import-confirm')).toBeDisabled();
});

test('saves an edit of a tour, a kill and a rescue without a time or a location', async ({
  page,
}) => {
  await openHome(page);
  for (const [recordType, content, inputs] of [
    [
      'tourDiary',
      'From,To,Mode,Purpose,Date\nSasan,Talala,Walk,Patrol',
      { purpose: 'Census' },
    ],
    [
      'livestockKill',
      'Owner,Village,Animal,Number,Date\nOwner 1,Talala,Cow,1',
      { number: '2' },
    ],
    ['rescue', 'Species,Reason,Date\nLeopard,Injured', { reason: 'trapped' }],
  ]) {
    await tapControls(page, `tile-${recordType}`, 'list-import');
    await chooseRegister(page, `${content},10/03/2026`);
    await tapControls(page, 'import-confirm', 'record-row', 'record-edit');
    await fillFields(page, inputs);
    await saveForm(page);
    await expect(getControl(page, 'record-detail')).toContainText(
      '10 Mar 2026',
    );
    await expect(getControl(page, 'record-detail')).not.toContainText(
      '10 Mar 2026,',
    );
    await returnToHome(page);
  }
});
