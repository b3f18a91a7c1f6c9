import { Geodesic } from 'geographiclib-geodesic';
import { readFileSync } from 'node:fs';
import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openHome,
  returnToHome,
  tapControls,
  test,
  updateSimulation,
} from './support/app';
import {
  dragMap,
  getCenterPoint,
  GPS_POSITION,
  importBaseMap,
  locatePoint,
} from './support/map';

test('measures an area by crosshair and on foot, through a restart, and shares it', async ({
  page,
}) => {
  await openHome(page, { tileMode: 'noKey' });
  await tapControls(page, 'open-map');
  await expect(getControl(page, 'map-distance')).toHaveText('0 m from you');
  await tapControls(
    page,
    'map-tools',
    'map-tool-area',
    'measure-add-position',
    'measure-add-position',
  );
  await expect(getControl(page, 'notice')).toContainText('already added');
  await dragMap(page, -100, 0);
  const corners = [
    GPS_POSITION,
    await locatePoint(page, await getCenterPoint(page, 'map-crosshair')),
    { lat: 21.126, lng: 70.826 },
    { lat: 21.126, lng: 70.824 },
  ];
  await tapControls(page, 'measure-add-crosshair');
  async function addCorner(index) {
    await updateSimulation(page, {
      gpsLat: corners[index].lat,
      gpsLng: corners[index].lng,
    });
    await tapControls(page, 'measure-add-position');
  }
  await addCorner(3);
  await addCorner(2);
  const result = getControl(page, 'measure-result');
  await expect(result).toHaveText(/^The lines cross/);
  await expect(getControl(page, 'measure-finish')).toBeDisabled();
  await tapControls(page, 'measure-undo', 'measure-undo', 'measure-discard');
  await expect(getControl(page, 'dialog')).toContainText('The 2 points');
  await tapControls(page, 'dialog-cancel');

  await page.reload();
  await tapControls(page, 'open-map');
  await expect(getControl(page, 'map-position')).toBeVisible();
  await addCorner(2);
  await updateSimulation(page, { gpsAccuracyM: 80 });
  await addCorner(3);
  await tapControls(page, 'dialog-confirm');
  await expect(result).toContainText('4 points');
  const polygon = Geodesic.WGS84.Polygon(false);
  corners.forEach(({ lat, lng }) => polygon.AddPoint(lat, lng));
  const expectedHectares = polygon.Compute(false, true).area / 10_000;
  expect(
    Math.abs(parseFloat(await result.innerText()) / expectedHectares - 1),
  ).toBeLessThan(0.005);

  await tapControls(page, 'measure-finish');
  await expect(getControl(page, 'measure-source')).toContainText('±80 m');
  await fillFields(page, { overlayName: 'Fire 12' });
  const download = page.waitForEvent('download');
  await tapControls(page, 'measure-share');
  expect((await download).suggestedFilename()).toBe('Fire-12.kml');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    '70.826,21.126 70.824,21.126 70.8242,21.1243<',
  );
  await expect(result).toBeHidden();
  await tapControls(page, 'map-overlays');
  await expect(getControl(page, 'overlay-row')).toHaveText([/Fire 12/]);
});

test('draws a base map under the pins and in the mini map, and says that backups omit it', async ({
  page,
}) => {
  await openHome(page);
  await addRecord(page, 'tree');
  await tapControls(page, 'open-map', 'map-layers', 'map-open-base-maps');
  await importBaseMap(page);
  const tile = getControl(page, 'base-map-tile');
  await expect(tile).toBeVisible();
  await page.reload();
  await tapControls(page, 'open-map');
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 1);
  await tapControls(page, 'map-pin');
  await expect(
    getControl(page, 'mini-map').getByTestId('base-map-tile'),
  ).toBeVisible();
  await returnToHome(page);
  await tapControls(page, 'open-settings');
  await expect(getControl(page, 'base-map-backup-note')).toBeVisible();
  await returnToHome(page);
  await tapControls(
    page,
    'open-map',
    'map-layers',
    'map-open-base-maps',
    'base-map-remove',
    'dialog-confirm',
    'sheet-close',
  );
  await expect(getControl(page, 'map-grid')).toBeVisible();
  await expect(tile).toBeHidden();
});
