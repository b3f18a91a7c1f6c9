import {
  addRecord,
  expect,
  getControl,
  openHome,
  openHomeWithSamples,
  tapControls,
  test,
  updateSimulation,
} from './support/app';

test.use({ viewport: { width: 360, height: 740 } });

/** Restarts the app, because the offline notice appears once for each launch. */
async function restartOnline(page, ...tappedTestIds) {
  await page.clock.resume();
  await updateSimulation(page, { isAirplaneMode: false });
  await page.reload();
  for (const testId of tappedTestIds) {
    await getControl(page, testId).first().click();
  }
}

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Shows a notice, which must be wholly visible, and neither cover nor move the given views. Leaves the clock paused. */
async function expectNoticeBeside(page, ...testIds) {
  const listBoxes = () =>
    Promise.all(testIds.map(testId => getControl(page, testId).boundingBox()));
  await listBoxes();
  // A paused clock keeps the notice from expiring on a slow machine.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  const expectedBoxes = await listBoxes();
  await updateSimulation(page, { isAirplaneMode: true });
  const notice = getControl(page, 'notice');
  await expect(async () => {
    await page.clock.runFor(200);
    await expect(notice).toBeInViewport({ ratio: 1, timeout: 250 });
  }).toPass({ intervals: [50] });

  const noticeBox = await notice.boundingBox();
  expect(await listBoxes()).toEqual(expectedBoxes);
  expect(
    testIds.filter((_, index) =>
      isOverlapping(expectedBoxes[index], noticeBox),
    ),
  ).toEqual([]);
}

test('a notice neither covers nor moves a dialog, sheet or map button', async ({
  page,
}) => {
  await page.clock.install();
  await openHomeWithSamples(page, 20, {
    locationPermission: 'denied',
    tileMode: 'noKey',
  });
  await tapControls(page, 'open-map');
  await expectNoticeBeside(
    page,
    'map-my-location',
    'map-zoom-out',
    'map-zoom-in',
    'map-distance',
  );

  await restartOnline(page, 'tile-tree', 'record-row', 'record-delete');
  await expectNoticeBeside(page, 'dialog');

  await restartOnline(page, 'tile-tree', 'filter-custom');
  await expectNoticeBeside(page, 'sheet-close', 'filter-apply');

  await restartOnline(page, 'tile-tree', 'record-add', 'photo-camera');
  await expect(getControl(page, 'camera-stamp')).toBeVisible();
  await updateSimulation(page, { isAirplaneMode: true });
  await page.clock.fastForward(10_000);
  await expect(getControl(page, 'notice')).toBeHidden();
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'notice')).toContainText('No internet');
});

test('a notice neither covers nor moves a form, its banner or its footer', async ({
  page,
}) => {
  await page.clock.install();
  // Nothing else may change the form: a boundary adds a line, and a failed draft a second notice.
  await openHome(page);
  await addRecord(page, 'tree');
  await restartOnline(page, 'tile-tree', 'record-row', 'record-edit');
  await expect(getControl(page, 'shortcut-species').first()).toBeVisible();
  await updateSimulation(page, { storageMode: 'full' });
  await tapControls(page, 'record-save');
  await expectNoticeBeside(page, 'error-banner', 'record-save', 'photo-camera');
});

test('the end of a notice does not move a screen that is scrolled to its end', async ({
  page,
}) => {
  await page.clock.install();
  await openHomeWithSamples(page, 0);
  await tapControls(page, 'open-settings');
  await expectNoticeBeside(page, 'open-profile');
  const lastRow = getControl(page, 'open-about');
  await lastRow.evaluate(element => element.scrollIntoView());
  const expectedBox = await lastRow.boundingBox();
  await page.clock.resume();
  await expect(getControl(page, 'notice')).toBeHidden();
  await expect
    .poll(() =>
      getControl(page, 'settings')
        .locator('div[tabindex="0"]')
        .first()
        .boundingBox()
        .then(({ y, height }) => y + height),
    )
    .toBe(740);
  expect(await lastRow.boundingBox()).toEqual(expectedBox);
});
