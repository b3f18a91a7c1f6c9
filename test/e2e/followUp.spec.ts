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

test('a second tap on Release starts now, and offers the time and location entered before', async ({
  page,
}) => {
  await fillNewRecord(page, 'rescue', { rescuedAt: '2025-01-10' });
  await saveForm(page);
  await tapControls(page, 'rescue-release');
  await expect(getControl(page, 'releaseLocation-value')).toBeVisible();
  await fillFields(page, { releasedAt: '2025-02-01' });
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'unsaved-edit')).toBeVisible();
  await updateSimulation(page, { gpsLat: 21.3001 });
  await page.reload();
  await tapControls(page, 'follow-up-rescue', 'record-row', 'rescue-release');
  await expect(getControl(page, 'record-form')).toContainText('21.3001');
  await tapControls(page, 'release-resume');
  await expect(getControl(page, 'field-releasedAt')).toHaveValue('2025-02-01');
  await expect(getControl(page, 'releaseLocation-value')).toContainText(
    '21.1243',
  );
});

test('an abandoned release stays out of a later edit, and a second release is a new one', async ({
  page,
}) => {
  await fillNewRecord(page, 'rescue', {
    action: 'shifted_to_centre',
    rescuedAt: '2025-01-10',
  });
  await saveForm(page);
  await tapControls(page, 'rescue-release');
  await fillFields(page, { notes: 'Eats well' });
  await tapControls(page, 'header-back', 'record-edit');
  await expect(getControl(page, 'release-resume')).toBeVisible();
  await fillFields(page, { condition: 'Recovered' });
  await saveForm(page);
  await expect(getControl(page, 'value-condition')).toHaveText('Recovered');
  await expect(getControl(page, 'value-status')).toHaveText('In care');

  await tapControls(page, 'rescue-release');
  await expect(getControl(page, 'releaseLocation-value')).toBeVisible();
  await saveForm(page);
  await tapControls(page, 'step-released', 'sheet-close', 'step-released');
  await fillFields(page, { eventTime: '2025-01-09' });
  await expect(getControl(page, 'error-eventTime')).toContainText('order');
  await fillFields(page, { eventTime: '2025-02-01' });
  await tapControls(page, 'sheet-close', 'dialog-cancel', 'event-save');
  await expect(getControl(page, 'step-released')).toContainText('1 Feb 2025');

  await tapControls(page, 'record-edit');
  await fillFields(page, { action: 'shifted_to_centre' });
  await saveForm(page);
  await updateSimulation(page, { gpsLat: 21.3001 });
  // A restart drops the fix of the first release, which would still be current.
  await page.reload();
  await tapControls(page, 'follow-up-rescue', 'record-row', 'rescue-release');
  await expect(getControl(page, 'record-form')).toContainText('21.3001');
  await saveForm(page);
  await expect(getControl(page, 'step-released')).toHaveText([
    /1 Feb 2025.*21\.1/,
    /^(?!.*2025).*21\.3001/,
  ]);
});

test('an attack on two owners is one form, and each claim is followed to payment', async ({
  page,
}) => {
  await fillNewRecord(page, 'livestockKill', {
    suspectedPredator: 'savaj',
    livestockType: 'goat',
    number: '3',
  });
  await tapControls(page, 'claim-add');
  await expect(getControl(page, 'field-ownerName_2')).toBeFocused();
  await fillFields(page, { ownerName_2: 'Owner 2', livestockType_2: 'calf' });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'error-number_2')).toBeInViewport();
  await fillFields(page, { number_2: '1' });
  await saveForm(page);
  await expect(getControl(page, 'claim-toggle')).toHaveText([
    /Owner 1Goat × 3/,
    /Owner 2Calf × 1/,
  ]);
  await expect(getControl(page, 'value-suspectedPredator')).toHaveText(
    'Asiatic lion',
  );

  // Both presses land before the first is saved.
  await getControl(page, 'field-compensationStatus').evaluate(chips => {
    chips.querySelector('[data-testid$=paid]').click();
    chips.querySelector('[data-testid$=not_applied]').click();
  });
  await expect(
    getControl(page, 'notice').filter({
      hasText: 'Saved: Not applied · Goat × 3',
    }),
  ).toBeVisible();
  await tapControls(page, 'paper-application', 'paper-panchnama');
  await returnToHome(page);
  await tapControls(page, 'follow-up-livestockKill');
  await expect(getControl(page, 'record-row')).toHaveText([
    /Owner 1.*Not applied.*Waiting (since today|1 day).*Missing papers: Vet’s report/,
    /Owner 2.*Missing papers: All/,
  ]);

  await getControl(page, 'record-row').last().click();
  await tapControls(page, 'field-compensationStatus-paid', 'step-paid');
  await fillFields(page, { paidAmountInr: '2' });
  await tapControls(page, 'sheet-close', 'dialog-confirm');
  await expect(getControl(page, 'step-paid')).not.toContainText('₹');
  await tapControls(page, 'step-paid', 'sheet-close', 'step-paid');
  await fillFields(page, { paidAmountInr: '20,000' });
  await tapControls(page, 'sheet-close', 'dialog-cancel', 'claim-save');
  await expect(getControl(page, 'step-paid')).toContainText('₹20,000');

  await tapControls(page, 'kill-add-another');
  await getControl(page, 'shortcut-ownerName').last().click();
  await fillFields(page, { livestockType_3: 'sheep', number_3: '2' });
  await getControl(page, 'claim-remove').first().click();
  await tapControls(page, 'dialog-confirm');
  await fillFields(page, { village: 'Sasan' });
  await saveForm(page);
  await expect(getControl(page, 'claim-card')).toHaveText([
    /Owner 2Calf × 1.*₹20,000/,
    /Owner 2Sheep × 2/,
  ]);
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'record-row')).toHaveText([/Owner 2, Sasan/]);
});
