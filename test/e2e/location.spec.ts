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

const GIR_TEXT = '21.124300, 70.824200';

test('takes a late first fix in airplane mode, and starts no draft for it', async ({
  page,
}) => {
  await openHome(page, { gpsMode: 'noFix', isAirplaneMode: true });
  await tapControls(page, 'tile-sighting', 'record-add');
  await expect(getControl(page, 'location-line')).toContainText(
    'Waiting for GPS',
  );
  await tapControls(page, 'location-line');
  await expect(getControl(page, 'gps-banner')).toContainText('No GPS fix yet');
  await expect(getControl(page, 'location-pick-on-map')).toBeEnabled();
  await expect(getControl(page, 'field-coordinates')).toBeEditable();

  await updateSimulation(page, { gpsMode: 'simulated' });
  await expect(getControl(page, 'location-value')).toHaveText(GIR_TEXT);
  await expect(getControl(page, 'gps-banner')).toBeHidden();

  await returnToHome(page);
  await page.reload();
  await expect(getControl(page, 'count-sighting')).toHaveText('0');
  await expect(page.getByText('not saved yet')).toHaveCount(0);
});

test('marks an approximate location, and saves it without a question once accepted', async ({
  page,
}) => {
  await openHome(page, { locationPermission: 'approximate' });
  await fillNewRecord(page, 'sighting', { coordinates: '' });
  await expect(getControl(page, 'location-accuracy')).toHaveText(
    'GPS · ±2 km (low accuracy)',
  );
  await expect(getControl(page, 'gps-banner-action')).toHaveText(
    'Allow precise location',
  );
  await tapControls(page, 'location-accept');
  await saveForm(page);
  await expect(getControl(page, 'value-location')).toContainText('±2 km');
});

test('keeps the mark of a mock location on the saved record', async ({
  page,
}) => {
  await openHome(page, { isGpsMocked: true });
  await fillNewRecord(page, 'sighting', { coordinates: '' });
  await expect(getControl(page, 'location-mock')).toBeVisible();
  await tapControls(page, 'location-use-gps');
  await saveForm(page);
  await expect(getControl(page, 'value-location')).toContainText(
    'Mock location',
  );
});

test('saves typed coordinates without the permission, and copies them in the chosen format', async ({
  page,
  context,
}) => {
  const expectedText = "N21°07.4580' E70°49.4520'";
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openHome(page, { locationPermission: 'denied' });
  await tapControls(page, 'open-settings');
  await fillFields(page, { coordinateFormat: 'decimalMinutes' });
  await returnToHome(page);

  await fillNewRecord(page, 'rescue', { coordinates: '21.07.458 70.49.452' });
  await expect(getControl(page, 'gps-banner')).toHaveCount(1);
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'error-location')).toContainText(
    'two decimal points',
  );

  await fillFields(page, { coordinates: '૭૦.૮૨૪૨, ૨૧.૧૨૪૩' });
  await tapControls(page, 'location-swap');
  await expect(getControl(page, 'location-understood')).toHaveText(
    expectedText,
  );
  await saveForm(page);
  await tapControls(page, 'location-copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(expectedText);
});

test('an unmoved crosshair keeps the fix that GPS refined while the map was open', async ({
  page,
}) => {
  await openHome(page, { gpsAccuracyM: 300 });
  await tapControls(page, 'tile-add-sighting');
  const accuracy = page.getByTestId('location-accuracy');
  await expect(accuracy).toContainText('±300 m');
  await tapControls(page, 'location-line', 'location-pick-on-map');
  await expect(getControl(page, 'map-use-point')).toBeVisible();
  await updateSimulation(page, { gpsLat: 21.126, gpsAccuracyM: 6 });
  await expect(accuracy).toHaveText('GPS · ±6 m');
  await tapControls(page, 'map-use-point');
  await expect(getControl(page, 'location-line')).toContainText(
    '21.126000, 70.824200GPS · ±6 m',
  );
});
