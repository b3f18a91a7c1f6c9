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
  updateSimulation,
} from './support/app';

test.beforeEach(({ page }) => openHome(page));

test(
  'a girth of 314 cm gives a diameter of about 100 cm',
  { tag: '@acceptance-2' },
  async ({ page }) => {
    await fillNewRecord(page, 'tree', { girthCm: '314' });
    await expect(getControl(page, 'hint-girthCm')).toHaveText(
      'Diameter: 99.9 cm',
    );
    await saveForm(page);
    await expect(getControl(page, 'value-diameter')).toHaveText('99.9 cm');
    await returnToHome(page);
    await expect(getControl(page, 'count-tree')).toHaveText('1');
  },
);

test(
  'a sighting whose adults and young exceed count is not saved',
  { tag: '@acceptance-3' },
  async ({ page }) => {
    await fillNewRecord(page, 'sighting', {
      count: '3',
      adults: '2',
      young: '2',
    });
    await tapControls(page, 'record-save');
    await expect(getControl(page, 'error-count')).toContainText(
      'more than the total',
    );
    await expect(getControl(page, 'error-count')).toBeInViewport();
    await returnToHome(page);
    await expect(getControl(page, 'count-sighting')).toHaveText('0');
  },
);

test(
  'a rescue in care becomes released',
  { tag: '@acceptance-7' },
  async ({ page }) => {
    await fillNewRecord(page, 'rescue', { action: 'shifted_to_centre' });
    await saveForm(page);
    await expect(getControl(page, 'value-status')).toHaveText('In care');
    await tapControls(page, 'record-edit');
    await fillFields(page, { action: 'treated_released' });
    await tapControls(page, 'field-releasedAt-now');
    await saveForm(page);
    await expect(getControl(page, 'value-status')).toHaveText('Released');
  },
);

test('an empty form marks every required field, and each error clears when it is fixed', async ({
  page,
}) => {
  await tapControls(page, 'tile-tourDiary', 'record-add', 'record-save');
  for (const name of ['fromPlace', 'toPlace', 'mode', 'purpose']) {
    await expect(getControl(page, `error-${name}`)).toHaveText(
      'This is required.',
    );
  }
  await fillFields(page, { fromPlace: 'Sasan' });
  await expect(getControl(page, 'error-fromPlace')).toBeHidden();
});

test('a decimal comma and Gujarati digits are read as numbers', async ({
  page,
}) => {
  await fillNewRecord(page, 'tree', { girthCm: '૩૧૪', heightM: '1,5' });
  await saveForm(page);
  await expect(getControl(page, 'value-girthCm')).toHaveText('314');
  await expect(getControl(page, 'value-heightM')).toHaveText('1.5');
});

test('girth is typed and shown in the chosen unit', async ({ page }) => {
  await tapControls(page, 'open-settings');
  await fillFields(page, { girthUnit: 'm' });
  await returnToHome(page);
  await fillNewRecord(page, 'tree', { girthCm: '314' });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'error-girthCm')).toHaveText(
    'Must be at most 20 m.',
  );
  await expect(page.getByRole('alert')).toHaveText(
    'Girth (m): Must be at most 20 m.',
  );
  await fillFields(page, { girthCm: '3.14' });
  await saveForm(page);
  await expect(getControl(page, 'value-diameter')).toHaveText('0.999 m');
});

test('one dialog asks about an implausible girth and corrects swapped coordinates', async ({
  page,
}) => {
  await fillNewRecord(page, 'tree', {
    girthCm: '1.2',
    heightM: '12',
    coordinates: '70.8242, 21.1243',
  });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'dialog')).toContainText(
    /1\.2 cm is unusual.*outside Gujarat/s,
  );
  await expect(getControl(page, 'dialog-alternative')).toContainText(
    /21\.1243.*70\.8242/,
  );
  await tapControls(page, 'dialog-alternative');
  await expect(getControl(page, 'value-girthCm')).toHaveText('1.2');
  await expect(getControl(page, 'value-location')).toContainText(
    '21.124300, 70.824200',
  );
});

test('a night patrol is saved with Ends next day', async ({ page }) => {
  await fillNewRecord(page, 'tourDiary', {
    startTime: '22:00',
    endTime: '04:00',
  });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'error-endTime')).toContainText(
    'Ends next day',
  );
  await fillFields(page, { endsNextDay: true });
  await saveForm(page);
  await expect(getControl(page, 'value-endsNextDay')).toHaveText('Yes');
});

test('two taps on Save during a slow write make one record and one Detail screen', async ({
  page,
}) => {
  await fillNewRecord(page, 'tree');
  await updateSimulation(page, { commitDelayMs: 500 });
  await getControl(page, 'record-save').dblclick();
  await expect(page.getByTestId('record-detail')).toHaveCount(1);
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'record-row')).toHaveCount(1);
  await page.reload();
  await expect(getControl(page, 'count-tree')).toHaveText('1');
  await expect(getControl(page, 'open-drafts')).toBeHidden();
});

test('a full disk keeps the form open, and Save works once there is space', async ({
  page,
}) => {
  await fillNewRecord(page, 'tree');
  await updateSimulation(page, { storageMode: 'full' });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'error-banner')).toContainText(
    'storage is full',
  );
  await expect(getControl(page, 'field-girthCm')).toHaveValue('314');
  await updateSimulation(page, { storageMode: 'normal' });
  await saveForm(page);
  await returnToHome(page);
  await expect(getControl(page, 'count-tree')).toHaveText('1');
});
