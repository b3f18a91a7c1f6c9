import { readFile } from 'node:fs/promises';
import {
  addRecord,
  expect,
  fillFields,
  fillNewRecord,
  getControl,
  openHome,
  returnToHome,
  saveForm,
  tapControls,
  test,
  updateSimulation,
} from './support/app';

test.beforeEach(({ page }) => openHome(page));

test('a rescue in care is reached from Home, then released, closed and reopened', async ({
  page,
}) => {
  await addRecord(page, 'rescue', { action: 'died' });
  await addRecord(page, 'rescue', {
    action: 'shifted_to_centre',
    rescuedAt: '2025-01-10',
  });
  await expect(getControl(page, 'follow-up-rescue')).toContainText('1 rescue');
  await tapControls(page, 'follow-up-rescue');
  await expect(getControl(page, 'record-row')).toHaveText([/In care/]);
  await updateSimulation(page, { gpsLat: 21.2001 });
  await tapControls(page, 'record-row', 'rescue-release');
  await expect(getControl(page, 'record-form')).toContainText('21.2001');
  await expect(getControl(page, 'field-species')).toBeHidden();
  await saveForm(page);
  await expect(getControl(page, 'value-status')).toHaveText('Released');
  await expect(getControl(page, 'value-location')).toContainText('21.1243');
  await expect(getControl(page, 'value-releaseLocation')).toContainText(
    '21.2001',
  );
  await tapControls(page, 'rescue-close');
  await expect(getControl(page, 'value-status')).toHaveText('Closed');
  await tapControls(page, 'rescue-reopen');
  await expect(getControl(page, 'value-status')).toHaveText('Released');
  await returnToHome(page);
  await expect(getControl(page, 'follow-up-rescue')).toBeHidden();
});

test('Release shows an unsaved edit, and saves it with the release', async ({
  page,
}) => {
  await fillNewRecord(page, 'rescue');
  await saveForm(page);
  await tapControls(page, 'record-edit');
  await fillFields(page, { condition: 'Recovered' });
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'unsaved-edit')).toBeVisible();
  await tapControls(page, 'rescue-release');
  await expect(getControl(page, 'release-with-edit')).toBeVisible();
  await saveForm(page);
  await expect(getControl(page, 'value-status')).toHaveText('Released');
  await expect(getControl(page, 'value-condition')).toHaveText('Recovered');
});

test('a claim is paid from Detail, and a second owner gets a claim of their own', async ({
  page,
}) => {
  await addRecord(page, 'livestockKill', { suspectedPredator: 'savaj' });
  await tapControls(
    page,
    'follow-up-livestockKill',
    'record-row',
    'field-compensationStatus-paid',
  );
  await expect(getControl(page, 'value-compensationStatus')).toHaveText('Paid');
  await tapControls(page, 'kill-add-another');
  await fillFields(page, {
    ownerName: 'Owner 2',
    livestockType: 'goat',
    number: '2',
  });
  await saveForm(page);
  await expect(getControl(page, 'value-ownerName')).toHaveText('Owner 2');
  await expect(getControl(page, 'value-suspectedPredator')).toHaveText(
    'Asiatic lion',
  );
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'record-row')).toHaveText([/Owner 2, Talala/]);
  await returnToHome(page);
  await expect(getControl(page, 'count-livestockKill')).toHaveText('2');
  await expect(getControl(page, 'follow-up-livestockKill')).toContainText(
    '1 claim',
  );
});

test('shared text has coordinates only when they are switched on for that message', async ({
  page,
}) => {
  async function shareText(inputs) {
    await tapControls(page, 'record-share-text');
    await fillFields(page, inputs);
    const download = page.waitForEvent('download');
    await tapControls(page, 'share-text-send');
    return readFile(await (await download).path(), 'utf8');
  }
  await fillNewRecord(page, 'sighting');
  await saveForm(page);
  expect(await shareText({ includesCoordinates: true })).toContain('21.1243');
  const text = await shareText({});
  expect(text).toContain('Species: Leopard');
  expect(text).not.toContain('21.12');
});
