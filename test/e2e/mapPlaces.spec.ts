import {
  buildPolygon,
  readOverlayFixtureBytes,
} from '../support/mapOverlayFixtures';
import {
  expect,
  fillFields,
  getControl,
  openHome,
  saveForm,
  tapControls,
  test,
} from './support/app';
import { getCenterPoint, importOverlay } from './support/map';

test('names, measures and relabels the compartments of a projected shapefile', async ({
  page,
}) => {
  const shapefile = readOverlayFixtureBytes('projected/32642.zip');
  await openHome(page, { tileMode: 'noKey' });
  await tapControls(page, 'open-map', 'map-overlays');
  await importOverlay(page, 'Sasan.zip', shapefile);
  await expect(getControl(page, 'map-place')).toHaveText('You are in 41');

  await tapControls(page, 'map-my-location');
  await expect(getControl(page, 'map-distance')).toContainText('0 m');
  const { x, y } = await getCenterPoint(page, 'map-view');
  await page.mouse.click(x - 60, y + 60);
  await expect(getControl(page, 'shape-size')).toHaveText(/^3059\.\d+\sha$/);
  await expect(getControl(page, 'shape-attributes')).toContainText(
    '1965-09-18',
  );

  await tapControls(page, 'sheet-close', 'map-overlays', 'overlay-columns');
  await getControl(page, 'field-labelColumn').selectOption(
    'Village: સાસણ, Lakhpat, Ahwa',
  );
  await tapControls(page, 'overlay-columns-done');
  await importOverlay(page, 'DOC-WA0001', shapefile);
  await expect(page.getByText('already on the map as “Sasan”')).toBeVisible();
  await expect(getControl(page, 'map-place')).toHaveText('You are in સાસણ');
});

test('offers both compartments near an edge, and shows 900 of them in the mini map', async ({
  page,
}) => {
  // Squares of 0.002°. The line between 466 and 467 is 10 m east of the simulated position.
  const features = Array.from({ length: 900 }, (_, index) => {
    const x = 792.3 + 2 * (index % 30);
    const y = 93.3 + 2 * Math.floor(index / 30);
    const edge = Array.from(
      { length: 21 },
      (__, step) => `${x + step / 10},${y}`,
    );
    return buildPolygon(
      { Compt_No: index + 1 },
      `${edge.join(' ')} ${x + 2},${y + 2} ${x},${y + 2}`,
    );
  });
  await openHome(page, { tileMode: 'noKey', gpsAccuracyM: 15 });
  await tapControls(page, 'open-map', 'map-overlays');
  await importOverlay(page, 'Range.geojson', JSON.stringify(features));
  await expect(getControl(page, 'map-place')).toHaveText(
    'You are near the edge of 466 / 467',
  );
  await tapControls(page, 'map-overlays', 'overlay-columns');
  await getControl(page, 'field-compartmentColumn').selectOption(
    'Compt_No: 1, 2, 3',
  );
  await tapControls(page, 'overlay-columns-done', 'sheet-close', 'header-back');

  await tapControls(page, 'tile-tree', 'record-add');
  const offers = getControl(page, 'place-compartment');
  await expect(offers).toContainText(['466', '467']);
  await offers.last().click();
  await fillFields(page, {
    species: 'Teak',
    girthCm: '90',
    heightM: '12',
    condition: 'healthy',
  });
  await saveForm(page);
  await expect(getControl(page, 'value-compartment')).toHaveText('467');
  await expect(
    getControl(page, 'mini-map').getByTestId('map-shapes-overlays'),
  ).toBeVisible();
});
