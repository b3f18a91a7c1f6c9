import {
  expect,
  fillFields,
  getControl,
  openHome,
  openHomeWithSamples,
  RECORD_INPUTS,
  returnToHome,
  tapControls,
  test,
  waitForShieldRemoval,
} from './support/app';
import { runDriveBackup, wipeApp } from './support/backup';
import { getCenterPoint } from './support/map';
import { openCamera } from './support/photos';

test.beforeEach(({ page }) =>
  page.clock.install({ time: '2026-03-10T09:00:00+05:30' }),
);

/**
 * Double-clicks point. The second click comes once expectedResult has appeared. The page's clock is
 * paused between the two, so that they are one double tap on a machine of any speed.
 */
async function expectOnePressAt(page, point, expectedResult, stallMs = 0) {
  await waitForShieldRemoval(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.mouse.click(point.x, point.y);
  // Like a blocked thread, fastForward runs each due timer only once.
  await page.clock.fastForward(stallMs);
  await expect
    .poll(async () => {
      await page.clock.runFor(10);
      return expectedResult.isVisible();
    })
    .toBe(true);

  const pressedTestIds = await page.evaluateHandle(() => {
    const testIds = [];
    window.addEventListener(
      'pointerdown',
      ({ target }) =>
        testIds.push(target.closest('[data-testid]')?.dataset.testid),
      { capture: true, once: true },
    );
    return testIds;
  });
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.clock.resume();
  await waitForShieldRemoval(page);
  await expect(expectedResult).toBeVisible();
  expect(await pressedTestIds.jsonValue()).toEqual(['press-shield']);
}

async function expectOnePress(page, testId, expectedResult, stallMs) {
  await getControl(page, testId).click({ trial: true });
  const point = await getCenterPoint(page, testId);
  await expectOnePressAt(page, point, expectedResult, stallMs);
}

test('a double tap answers only one backup question, also when the thread stalls', async ({
  page,
}) => {
  const getDialog = hasText => getControl(page, 'dialog').filter({ hasText });
  await openHomeWithSamples(page, 20);
  await tapControls(page, 'open-settings');
  await runDriveBackup(page);
  await wipeApp(page);
  await openHome(page);

  await tapControls(page, 'open-settings', 'restore-drive');
  await expectOnePress(page, 'backup-delete-0', getDialog('erased for good'));
  await tapControls(page, 'dialog-cancel', 'backup-open-0');
  await expectOnePress(page, 'restore-replace', getDialog('20 records'), 2000);
});

test('a double tap presses nothing on the screen that it opens', async ({
  page,
}) => {
  const form = getControl(page, 'record-form');
  const detail = getControl(page, 'record-detail');
  await openHome(page, { tileMode: 'noKey' });
  await tapControls(page, 'tile-tree');
  await expectOnePress(page, 'record-add', form);
  await fillFields(page, { ...RECORD_INPUTS.tree, girthCm: '1.2' });

  await openCamera(page);
  await expectOnePress(
    page,
    'camera-shutter',
    getControl(page, 'photo-thumbnail'),
  );
  await expect(getControl(page, 'camera-count')).toHaveText('1 of 6');
  await expectOnePress(page, 'camera-done', form);

  await tapControls(page, 'location-pick-on-map');
  await expect(getControl(page, 'map-scale')).toHaveText('200 m');
  await getControl(page, 'map-zoom-in').dblclick();
  await expect(getControl(page, 'map-scale')).toHaveText('50 m');
  await expectOnePress(page, 'map-use-point', form);

  await tapControls(page, 'record-save');
  await expect(getControl(page, 'dialog-confirm')).toHaveText('Yes, save');
  await expectOnePress(page, 'dialog-confirm', detail);

  // The scrim of this sheet lies over Delete.
  const deletePoint = await getCenterPoint(page, 'record-delete');
  await tapControls(page, 'record-share-text');
  await expectOnePressAt(
    page,
    deletePoint,
    page.getByRole('button', { name: 'Delete' }),
  );

  await returnToHome(page);
  await tapControls(page, 'open-reports');
  await fillFields(page, {
    recordType: 'tree',
    period: 'thisMonth',
    format: 'csv',
  });
  await expectOnePress(
    page,
    'report-generate',
    getControl(page, 'report-ready'),
  );
});
