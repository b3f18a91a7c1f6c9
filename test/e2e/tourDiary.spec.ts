import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openHome,
  returnToHome,
  saveForm,
  tapControls,
  test,
} from './support/app';

test('a tour that starts before a restart and ends after midnight is saved with its times', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-31T22:05:00+05:30');
  await openHome(page);
  await tapControls(page, 'tile-tourDiary', 'record-add', 'tour-start');
  await returnToHome(page);
  await expect(getControl(page, 'open-drafts')).toContainText(
    'On tour since 22:',
  );
  await page.clock.setSystemTime('2026-04-01T04:00:00+05:30');
  await page.reload();
  await tapControls(page, 'open-drafts', 'tour-end');
  await fillFields(page, {
    fromPlace: 'Sasan',
    toPlace: 'Sasan',
    mode: 'foot',
    purpose: 'Night patrolling',
  });
  await saveForm(page);
  await expect(getControl(page, 'record-detail')).toContainText(
    /31 Mar 2026, 22:\d\d–04:\d\d/,
  );
  await expect(getControl(page, 'value-endsNextDay')).toHaveText('Yes');
});

test('a new entry continues from the last one, and adds the records of its day', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-10T09:00:00+05:30');
  await openHome(page);
  await addRecord(page, 'tourDiary');
  await addRecord(page, 'sighting');
  await tapControls(page, 'tile-tourDiary', 'record-add');
  await expect(getControl(page, 'field-fromPlace')).toHaveValue('Dedakadi');
  await getControl(page, 'shortcut-toPlace').getByText('Sasan').click();
  await tapControls(page, 'shortcut-purpose');
  await fillFields(page, { mode: 'foot', workDone: 'Checked the waterhole' });
  await tapControls(page, 'tour-add-summary');
  await expect(getControl(page, 'field-workDone')).toHaveValue(
    'Checked the waterhole\nSightings (1): Leopard × 3 (Direct sighting)',
  );
  await expect(getControl(page, 'tour-add-summary')).toBeHidden();
  await saveForm(page);
  await expect(getControl(page, 'record-detail')).toContainText(
    'Dedakadi – Sasan',
  );
  await expect(getControl(page, 'value-purpose')).toHaveText('Patrolling');
});
