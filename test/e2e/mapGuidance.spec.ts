import {
  expect,
  fillFields,
  fillNewRecord,
  getControl,
  openHome,
  saveForm,
  tapControls,
  test,
  updateSimulation,
} from './support/app';
import { dragMap, getCenterPoint } from './support/map';

async function measureOffsetPx(page) {
  const position = await getCenterPoint(page, 'map-position');
  const center = await getCenterPoint(page, 'map-view');
  return Math.hypot(position.x - center.x, position.y - center.y);
}

const expectArrow = (page, rotationDeg) =>
  expect(getControl(page, 'map-arrow')).toHaveAttribute(
    'style',
    new RegExp(`rotate\\(${rotationDeg}deg`),
  );

test('guides to a record by compass, through a restart and a correction, until it is deleted', async ({
  page,
}) => {
  await openHome(page, { tileMode: 'noKey', compassHeadingDeg: 90 });
  await fillNewRecord(page, 'tree', { coordinates: '21.1343, 70.8242' });
  await saveForm(page);
  await tapControls(page, 'record-go-to');
  const instruction = getControl(page, 'map-target');
  await expect(instruction).toHaveText(/Teak.*1\.11 km to go.*north, 0°/);
  await expectArrow(page, 270);
  await expect(getControl(page, 'map-target-marker')).toBeInViewport();

  await updateSimulation(page, { gpsLat: 21.1343, gpsLng: 70.8262 });
  await expect(instruction).toHaveText(/208 m to go.*west, 270°/);
  await expectArrow(page, 180);
  await expect.poll(() => measureOffsetPx(page)).toBeLessThan(1);
  await expect(getControl(page, 'map-distance')).toBeHidden();
  await dragMap(page, 0, 60);
  await expect(getControl(page, 'map-distance')).toHaveText(
    /^The cross is [\d.]+ m from you$/,
  );

  await page.reload();
  await tapControls(page, 'open-map');
  await expect(instruction).toContainText('208 m to go');
  await tapControls(page, 'map-pin', 'record-edit');
  await fillFields(page, { coordinates: '21.1343, 70.8252' });
  await saveForm(page);
  await tapControls(page, 'header-back');
  await expect(instruction).toContainText('104 m to go');
  await updateSimulation(page, { gpsLng: 70.82523 });
  await expect(instruction).toContainText('You have arrived');
  await tapControls(page, 'map-pin', 'record-delete', 'dialog-confirm');
  await expect(getControl(page, 'map-center')).toBeVisible();
  await expect(instruction).toBeHidden();
});

test('guides to typed coordinates by GPS course, with the screen on', async ({
  page,
}) => {
  await openHome(page, { tileMode: 'noKey', hasCompass: false });
  await page.evaluate(() => {
    navigator.wakeLock.request = async () => {
      window.hasWakeLock = true;
      return { release: () => (window.hasWakeLock = false) };
    };
  });
  const readWakeLock = () => page.evaluate(() => window.hasWakeLock);
  await tapControls(page, 'open-map', 'map-go-to');
  await getControl(page, 'field-coordinates').fill('Sasan');
  await getControl(page, 'field-coordinates').blur();
  await expect(getControl(page, 'map-go-to-submit')).toBeDisabled();
  await expect(getControl(page, 'error-location')).toBeVisible();
  await fillFields(page, { coordinates: '૭૦.૮૨૬૨, ૨૧.૧૧૪૩' });
  await tapControls(page, 'location-swap', 'map-go-to-submit');
  const instruction = getControl(page, 'map-target');
  await expect(instruction).toContainText('Walk to get an arrow');
  await expect(getControl(page, 'map-arrow')).toBeHidden();
  await expect.poll(readWakeLock).toBe(true);

  await updateSimulation(page, { gpsLng: 70.8262, isGpsMocked: true });
  await expectArrow(page, 90);
  await expect(instruction).toHaveText(/1\.11 km to go.*south, 180°/);
  await expect(getControl(page, 'map-mock-location')).toBeVisible();
  await tapControls(page, 'map-target-clear');
  await expect.poll(readWakeLock).toBe(false);
});
