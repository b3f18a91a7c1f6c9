import {
  addRecord,
  expect,
  fillFields,
  fillNewRecord,
  getControl,
  openHome,
  saveForm,
  tapControls,
  test,
  updateSimulation,
  waitForShieldRemoval,
} from './support/app';
import {
  calculateGeodesicM,
  dragMap,
  getCenterPoint,
  GPS_POSITION,
  holdPoint,
  locatePoint,
  MAP_RENDERERS,
  readCoordinates,
  readDistanceM,
  startDrag,
} from './support/map';

/** One pixel at zoom 16 in Gir. */
const PIXEL_SIZE_M = 2.2;

async function openMapAtPosition(page, simulation) {
  await openHome(page, simulation);
  await tapControls(page, 'open-map');
  await expect(getControl(page, 'map-distance')).toHaveText('0 m from you');
}

async function measureBadgeError(page) {
  const crosshair = await locatePoint(
    page,
    await getCenterPoint(page, 'map-crosshair'),
  );
  return Math.abs(
    (await readDistanceM(page, 'map-distance')) /
      calculateGeodesicM(GPS_POSITION, crosshair) -
      1,
  );
}

/** No timeout of a gesture recogniser expires during performGesture, on a machine of any speed. */
async function runOnPausedClock(page, performGesture) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await performGesture();
  await page.clock.resume();
}

for (const [rendererId, simulation] of MAP_RENDERERS) {
  test(
    `updates the distance badge during a pan on ${rendererId}`,
    { tag: '@acceptance-6' },
    async ({ page }) => {
      await openMapAtPosition(page, simulation);
      await expect(getControl(page, rendererId)).toBeVisible();
      await startDrag(page, -90, 90);
      await expect(getControl(page, 'map-distance')).toContainText(
        'north-east',
      );
      await expect.poll(() => measureBadgeError(page)).toBeLessThan(0.006);
      const { x, y } = await getCenterPoint(page, 'map-view');
      await page.mouse.move(x, y - 200, { steps: 10 });
      await expect(getControl(page, 'map-distance')).toContainText(
        'south of you',
      );
      await expect.poll(() => measureBadgeError(page)).toBeLessThan(0.006);
      await page.mouse.up();
      await expect.poll(() => measureBadgeError(page)).toBeLessThan(0.006);
      await tapControls(page, 'map-my-location');
      await expect(getControl(page, 'map-distance')).toHaveText('0 m from you');
    },
  );

  test(`picks the crosshair and a long press within one pixel on ${rendererId}`, async ({
    page,
  }) => {
    await openHome(page, simulation);
    await fillNewRecord(page, 'rescue', { action: 'treated_released' });
    await tapControls(page, 'location-pick-on-map');
    await expect(getControl(page, 'map-distance')).toHaveText('0 m from you');
    await dragMap(page, 80, -60);
    const expectedLocation = await locatePoint(
      page,
      await getCenterPoint(page, 'map-crosshair'),
    );
    await tapControls(page, 'map-use-point');

    await tapControls(
      page,
      'releaseLocation-line',
      'releaseLocation-pick-on-map',
    );
    await tapControls(page, 'map-my-location');
    await expect(getControl(page, 'map-distance')).toHaveText('0 m from you');
    const expectedReleaseLocation = await locatePoint(page, { x: 90, y: 250 });
    await holdPoint(page, { x: 90, y: 250 });
    await page.mouse.up();
    await tapControls(page, 'dialog-confirm');

    await saveForm(page);
    expect(
      calculateGeodesicM(
        await readCoordinates(page, 'value-location'),
        expectedLocation,
      ),
    ).toBeLessThan(PIXEL_SIZE_M);
    expect(
      calculateGeodesicM(
        await readCoordinates(page, 'value-releaseLocation'),
        expectedReleaseLocation,
      ),
    ).toBeLessThan(PIXEL_SIZE_M);
  });
}

test(
  'picks a rescue location on the map when permission is denied',
  { tag: '@acceptance-4' },
  async ({ page }) => {
    await openHome(page, { locationPermission: 'denied' });
    await tapControls(page, 'tile-rescue', 'record-add');
    await expect(getControl(page, 'gps-banner').first()).toContainText(
      /permission|allow/i,
    );
    await fillFields(page, { species: 'Leopard', reason: 'well_fall' });
    await tapControls(page, 'location-pick-on-map');
    await expect(getControl(page, 'map-distance')).toHaveText('No GPS fix');
    await tapControls(page, 'map-use-point');
    await expect(getControl(page, 'notice')).toContainText('Zoom in first');
    await dragMap(page, 30, -70);
    await tapControls(page, ...Array(7).fill('map-zoom-in'));
    const expectedLocation = await readCoordinates(page, 'map-center');
    await tapControls(page, 'map-use-point');
    await saveForm(page);
    expect(
      calculateGeodesicM(
        await readCoordinates(page, 'value-location'),
        expectedLocation,
      ),
    ).toBeLessThan(0.5);
  },
);

test('zooms by button, double tap and pinch', async ({ page }) => {
  await page.clock.install();
  await openMapAtPosition(page, { tileMode: 'noKey' });
  const scaleBar = getControl(page, 'map-scale');
  await expect(scaleBar).toHaveText('200 m');
  await tapControls(page, 'map-zoom-in');
  await expect(scaleBar).toHaveText('100 m');
  await waitForShieldRemoval(page);
  await runOnPausedClock(page, () => page.mouse.dblclick(100, 300));
  await expect(scaleBar).toHaveText('50 m');

  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: 150,
        // Both fingers stay above the area of notices.
        y: 320 + offset,
      })),
    });
  await runOnPausedClock(page, async () => {
    await sendTouches('touchStart', [-200, 200]);
    for (let offset = 195; offset >= 30; offset -= 5) {
      await sendTouches('touchMove', [-offset, offset]);
    }
    await sendTouches('touchEnd', []);
  });
  await expect(scaleBar).toHaveText('200 m');
});

test('shows cached tiles offline, and otherwise the grid at the same position', async ({
  page,
}) => {
  await openMapAtPosition(page);
  await expect(getControl(page, 'map-tile-road').first()).toBeVisible();
  await dragMap(page, 60, 40);
  await tapControls(
    page,
    'map-my-location',
    'map-layers',
    'field-layer-offline',
  );
  await updateSimulation(page, { isAirplaneMode: true });
  await tapControls(page, 'map-layers', 'field-layer-road');
  await expect(getControl(page, 'map-tile-road').first()).toBeVisible();

  await dragMap(page, 60, 40);
  const expectedPoint = await getCenterPoint(page, 'map-position');
  await tapControls(page, 'map-layers', 'field-layer-satellite');
  await expect(getControl(page, 'map-offline')).toContainText('21.125°N');
  await expect(page.getByTestId('map-tiles')).toHaveCount(0);
  expect(await getCenterPoint(page, 'map-position')).toEqual({
    x: expect.closeTo(expectedPoint.x, 0),
    y: expect.closeTo(expectedPoint.y, 0),
  });

  await updateSimulation(page, { isAirplaneMode: false });
  await tapControls(page, 'map-layers', 'field-layer-satellite');
  await expect(getControl(page, 'map-tile-satellite').first()).toBeVisible();
  await updateSimulation(page, { isAirplaneMode: true });
  await tapControls(page, 'map-zoom-out');
  await expect(getControl(page, 'map-offline')).toBeVisible();
});

test('replaces slow tiles with the offline map', async ({ page }) => {
  await page.clock.install();
  await openMapAtPosition(page, { tileMode: 'slow' });
  await page.clock.fastForward(8000);
  await expect(getControl(page, 'map-offline')).toBeVisible();
  await expect(getControl(page, 'map-distance')).toHaveText('0 m from you');
});

test('pans after a resting finger, and picks the point of a long-pressed pin', async ({
  page,
}) => {
  await openHome(page, { tileMode: 'noKey' });
  await addRecord(page, 'tree', { coordinates: '21.1253, 70.8232' });
  await fillNewRecord(page, 'sighting');
  await tapControls(page, 'location-pick-on-map');
  await expect(getControl(page, 'map-distance')).toHaveText('0 m from you');
  await holdPoint(page, { x: 200, y: 450 });
  await page.mouse.move(200, 520, { steps: 10 });
  await page.mouse.up();
  await expect(getControl(page, 'map-distance')).toContainText('north of you');
  await expect(getControl(page, 'dialog')).toBeHidden();

  await holdPoint(page, await getCenterPoint(page, 'map-pin'));
  await page.mouse.up();
  await tapControls(page, 'dialog-confirm');
  await saveForm(page);
  expect(await readCoordinates(page, 'value-location')).toEqual({
    lat: 21.1253,
    lng: 70.8232,
  });
});
