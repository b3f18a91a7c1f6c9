import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openFreshApp,
  openHome,
  PROFILE_INPUTS,
  tapControls,
  test,
} from './support/app';

test('the species of earlier sightings come before the common ones', async ({
  page,
}) => {
  await openHome(page);
  await addRecord(page, 'sighting', { species: 'dipdo' });
  await tapControls(page, 'tile-add-sighting');
  await expect(getControl(page, 'shortcut-species')).toContainText([
    'Leopard',
    'Asiatic lion',
    'Spotted deer',
  ]);
});

test('a typo finds the species, and only a tap replaces the typed name', async ({
  page,
}) => {
  await openHome(page);
  await tapControls(page, 'tile-tree', 'record-add');
  await fillFields(page, { species: 'taek' });
  await expect(getControl(page, 'suggestion-species').first()).toContainText(
    'Tectona grandis',
  );
  await page.keyboard.press('Enter');
  await expect(getControl(page, 'field-girthCm')).toBeFocused();
  await expect(getControl(page, 'field-species')).toHaveValue('taek');
  await fillFields(page, { species: 'સાગ' });
  await getControl(page, 'suggestion-species').first().click();
  await expect(getControl(page, 'field-species')).toHaveValue('Teak');
});

test('an unlisted name is offered again, and the names of one species share a chip', async ({
  page,
}) => {
  await openHome(page);
  for (const species of ['sag', 'સાગ', 'Unlisted fig']) {
    await addRecord(page, 'tree', { species });
  }
  await tapControls(page, 'tile-tree', 'record-add');
  await expect(getControl(page, 'shortcut-species')).toHaveText([
    'Unlisted fig',
    'Teak',
    'Neem',
    'Babul',
    'Cutch tree',
    'Flame of the forest',
    'Indian laurel',
    'Axlewood',
  ]);
  await fillFields(page, { species: 'unl' });
  await expect(getControl(page, 'suggestion-species')).toHaveText([
    'Unlisted fig',
  ]);
});

test('the profile suggests divisions with their circle, and accepts any other value', async ({
  page,
}) => {
  await openFreshApp(page);
  await fillFields(page, { name: 'Test Forester' });
  await page.keyboard.press('Enter');
  await expect(getControl(page, 'field-staffId')).toBeFocused();
  await fillFields(page, { division: 'gir w' });
  await tapControls(page, 'suggestion-division');
  await expect(getControl(page, 'field-division')).toHaveValue('Gir West');
  await expect(getControl(page, 'field-circle')).toHaveValue(
    'Junagadh Wildlife',
  );
  await expect(getControl(page, 'field-range')).toBeFocused();
  await fillFields(page, { ...PROFILE_INPUTS, division: 'Gir Central' });
  await tapControls(page, 'profile-save');
  await expect(getControl(page, 'home')).toContainText('Gir Central');
});
