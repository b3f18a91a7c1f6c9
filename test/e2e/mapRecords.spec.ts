import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openHome,
  openHomeWithSamples,
  returnToHome,
  tapControls,
  test,
} from './support/app';
import { dragMap, readDistanceM, startDrag } from './support/map';

test(
  'removes a deleted record from the map, the list and the counts',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    await openHome(page);
    await addRecord(page, 'tree');
    await addRecord(page, 'sighting', { coordinates: '21.14, 70.84' });
    await tapControls(page, 'open-map');
    const pins = getControl(page, 'map-pin');
    await expect(pins).toHaveCount(2);
    await pins.and(page.getByLabel(/tree/i)).click();
    await expect(getControl(page, 'record-detail')).toContainText('Teak');
    await tapControls(page, 'record-delete', 'dialog-confirm');
    await expect(pins).toHaveCount(1);
    await expect(pins).toHaveAccessibleName(/sighting/i);
    await returnToHome(page);
    await expect(getControl(page, 'count-tree')).toHaveText('0');
    await tapControls(page, 'tile-tree');
    await expect(getControl(page, 'record-list')).toContainText(
      'No records yet',
    );
  },
);

test('shows all pins after a cold start with location off, and filters them by type and period', async ({
  page,
}) => {
  await openHome(page, { gpsMode: 'off', tileMode: 'noKey' });
  await addRecord(page, 'tree');
  await addRecord(page, 'sighting', { coordinates: '21.16, 70.6' });
  await addRecord(page, 'rescue', { coordinates: '21.05, 70.53' });
  await page.reload();
  await tapControls(page, 'open-map');
  const pins = getControl(page, 'map-pin');
  await expect(pins).toHaveCount(3);
  for (const pin of await pins.all()) {
    await expect(pin).toBeInViewport({ ratio: 0.99 });
  }
  await expect(getControl(page, 'map-distance')).toHaveText('No GPS fix');

  // A drag that starts on a pin pans the map and opens nothing.
  await dragMap(page, 0, 60, 'map-pin');
  await tapControls(page, 'map-my-location');
  await expect(getControl(page, 'gps-banner')).toBeVisible();
  await tapControls(
    page,
    'sheet-close',
    'map-filter',
    'map-filter-rescue',
    'map-filter-done',
  );
  await expect(pins).toHaveCount(1);
  await tapControls(page, 'map-filter', 'filter-custom');
  await fillFields(page, { endDate: '2020-01-31' });
  await tapControls(page, 'filter-apply');
  await expect(pins).toHaveCount(0);
  await tapControls(page, 'map-filter', 'filter-all', 'map-filter-done');
  await tapControls(page, 'map-pin', 'mini-map');
  await expect(getControl(page, 'map-center')).toHaveText(
    /21\.050000.*70\.530000/,
  );
});

test('lists the records at one spot', async ({ page }) => {
  await openHome(page);
  await addRecord(page, 'tree');
  await addRecord(page, 'sighting');
  await tapControls(page, 'open-map', 'map-cluster');
  const rows = getControl(page, 'record-row');
  await expect(rows).toHaveCount(2);
  await rows.filter({ hasText: 'Teak' }).click();
  await tapControls(page, 'record-delete', 'dialog-confirm');
  await expect(rows).toHaveText([/Leopard/]);
});

test('a tap on a cluster zooms in and opens no shape beneath it', async ({
  page,
}) => {
  await page.clock.install();
  await openHomeWithSamples(page, 0, { tileMode: 'noKey' });
  for (const coordinates of ['21.1243, 70.8212', '21.1243, 70.8232']) {
    await addRecord(page, 'tree', { coordinates });
  }
  await tapControls(page, 'open-map');
  await expect(getControl(page, 'map-pin')).toHaveCount(2);
  await tapControls(page, ...Array(5).fill('map-zoom-out'));
  const markers = page.getByTestId(/^map-(pin|cluster)$/);
  await expect(markers).toHaveText(['2']);
  await expect(getControl(page, 'map-shapes-overlays')).toBeVisible();
  // The paused clock makes the zoom end before the double-tap timeout does.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await tapControls(page, 'map-cluster');
  await expect
    .poll(async () => {
      await page.clock.runFor(10);
      return markers.count();
    })
    .toBeGreaterThan(1);
  await page.clock.runFor(1000);
  await page.clock.resume();
  await tapControls(page, 'map-overlays');
  await expect(getControl(page, 'shape-summary')).toHaveCount(0);
});

test('bounds the markers of 5,000 records, and redraws none during a pan', async ({
  page,
}) => {
  await openHomeWithSamples(page, 5000, { tileMode: 'noKey' });
  await tapControls(page, 'open-map');
  const markers = page.getByTestId(/^map-(pin|cluster)$/);
  await tapControls(page, ...Array(5).fill('map-zoom-out'));
  await expect(markers).toHaveText(['5000']);
  await tapControls(page, 'map-cluster');
  await expect.poll(() => markers.count()).toBeGreaterThan(1);
  for (let step = 0; step < 4; step++) {
    await tapControls(page, 'map-zoom-in');
    await expect.poll(() => markers.count()).toBeGreaterThan(5);
    expect(await markers.count()).toBeLessThanOrEqual(200);
  }

  // The sheet's query runs after the last cluster query, so the markers are settled.
  await tapControls(page, 'map-overlays');
  await expect(page.getByText('Sample beat')).toBeVisible();
  await tapControls(page, 'sheet-close');
  const initialDistanceM = await readDistanceM(page, 'map-distance');
  const changedNodes = await getControl(page, 'map-layer').evaluateHandle(
    layer => {
      const nodes = new Set();
      new window.MutationObserver(mutations =>
        mutations.forEach(({ target }) => nodes.add(target)),
      ).observe(layer, { attributes: true, childList: true, subtree: true });
      return nodes;
    },
  );
  await startDrag(page, -120, 200);
  await expect
    .poll(() => readDistanceM(page, 'map-distance'))
    .toBeGreaterThan(initialDistanceM + 1000);
  expect(
    await changedNodes.evaluate(nodes =>
      [...nodes].map(node => node.dataset.testid),
    ),
  ).toEqual(['map-layer']);
  await page.mouse.up();
  await expect
    .poll(() => changedNodes.evaluate(nodes => nodes.size))
    .toBeGreaterThan(1);
  expect(await markers.count()).toBeLessThanOrEqual(200);
});
