import {
  expect,
  fillFields,
  getControl,
  openHome,
  returnToHome,
  saveForm,
  tapControls,
  test,
  updateSimulation,
} from './support/app';
import { countTaps } from './support/countTaps';

async function expectLatitude(page, latitudeText) {
  await expect(getControl(page, 'record-form')).toContainText(latitudeText);
}

async function expectTreeCount(page, treeCount) {
  await expect(getControl(page, 'record-form')).toContainText(
    `${treeCount} tree`,
  );
}

async function submitFirstTree(page, simulation = {}) {
  await openHome(page, simulation);
  await tapControls(page, 'tile-tree', 'record-add');
  await fillFields(page, {
    species: 'Teak',
    girthCm: '120',
    heightM: '14',
    condition: 'healthy',
    compartment: '12',
    treeNumber: 'A-009',
  });
  await expectLatitude(page, '21.1243');
  await tapControls(page, 'record-save-next');
}

/** Enters a tree as a user does: it types wherever the cursor is. */
async function measureTree(page, girth, latitudeText = '21.1243') {
  await expect(getControl(page, 'field-girthCm')).toBeFocused();
  await page.keyboard.type(`${girth}\n11\n`);
  await tapControls(page, 'field-condition-healthy');
  await expectLatitude(page, latitudeText);
}

test('each further tree takes at most 2 taps, and the unused form leaves no draft', async ({
  page,
}) => {
  await submitFirstTree(page);
  await expectTreeCount(page, 1);
  await expect(getControl(page, 'field-heightM')).toHaveValue('');
  await expect(getControl(page, 'field-condition-healthy')).not.toBeChecked();
  for (const treeCount of [2, 3]) {
    const tapCount = await countTaps(page, async () => {
      await measureTree(page, treeCount * 40);
      await tapControls(page, 'record-save-next');
      await expectTreeCount(page, treeCount);
    });
    expect(tapCount).toBeLessThanOrEqual(2);
  }
  await expect(getControl(page, 'field-compartment')).toHaveValue('12');
  await expectLatitude(page, '21.1243');
  await tapControls(page, 'tally-finish');
  for (const hasText of [/Teak #A-010.*80 cm/, /Teak #A-011.*120 cm/]) {
    await expect(
      getControl(page, 'record-row').filter({ hasText }),
    ).toHaveCount(1);
  }
  await page.reload();
  await expect(getControl(page, 'count-tree')).toHaveText('3');
  await expect(getControl(page, 'open-drafts')).toBeHidden();
});

test('the screen stays awake until the tally is finished', async ({ page }) => {
  await page.addInitScript(() => {
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount++;
      return { release: () => window.wakeLockCount-- };
    };
  });
  const countWakeLocks = () => page.evaluate(() => window.wakeLockCount);
  await submitFirstTree(page);
  await expect.poll(countWakeLocks).toBe(1);
  await tapControls(page, 'tally-finish');
  await expect.poll(countWakeLocks).toBe(0);
});

test('a tree gets the time and location at which it was measured', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-10T09:00:00+05:30');
  await submitFirstTree(page);
  await expectTreeCount(page, 1);
  await expectLatitude(page, '21.1243');
  await page.clock.setSystemTime('2026-03-10T09:30:00+05:30');
  await updateSimulation(page, { gpsLat: 21.1255 });
  await expect(getControl(page, 'location-distance')).toBeVisible();
  await measureTree(page, 80, '21.1255');
  await saveForm(page);
  await expect(getControl(page, 'value-location')).toContainText('21.1255');
  await expect(getControl(page, 'value-observedAt')).toContainText('09:3');
});

test('one confirmation of poor accuracy covers the tally, and a repeated number needs its own', async ({
  page,
}) => {
  await submitFirstTree(page, { gpsAccuracyM: 90 });
  await expect(getControl(page, 'dialog')).toContainText('90 m');
  await tapControls(page, 'dialog-confirm');
  await expectTreeCount(page, 1);
  await measureTree(page, 80);
  await fillFields(page, { compartment: '૧૨', treeNumber: 'a-૦૦૯' });
  await tapControls(page, 'record-save-next');
  await expect(getControl(page, 'dialog')).toContainText('already has a tree');
  await tapControls(page, 'dialog-confirm');
  await expectTreeCount(page, 2);
});

test('the tally keeps its input through a correction and a restart', async ({
  page,
}) => {
  await submitFirstTree(page);
  await expectTreeCount(page, 1);
  await measureTree(page, 80);
  await tapControls(page, 'tally-tree');
  await expect(getControl(page, 'field-girthCm')).toHaveValue('120');
  await fillFields(page, { girthCm: '125' });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'tally-tree')).toContainText('125 cm');
  await expect(getControl(page, 'field-girthCm')).toHaveValue('80');
  await returnToHome(page);
  await expect(getControl(page, 'open-drafts')).toBeVisible();
  await page.reload();
  await tapControls(page, 'open-drafts', 'record-save-next');
  await expectTreeCount(page, 2);
});
