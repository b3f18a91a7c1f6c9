import {
  expect,
  fillFields,
  getControl,
  openHome,
  openHomeWithSamples,
  returnToHome,
  saveForm,
  tapControls,
  test,
  updateSimulation,
} from './support/app';
import { countTaps } from './support/countTaps';
import { downloadFile, readPdfPages } from './support/reports';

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
  await expect(getControl(page, 'location-value')).toContainText(latitudeText);
}

test('each further tree takes at most 2 taps, and the unused form leaves no draft', async ({
  page,
}) => {
  await submitFirstTree(page);
  await expectTreeCount(page, 1);
  await expect(getControl(page, 'field-heightM')).toHaveValue('');
  await expect(getControl(page, 'field-condition-healthy')).toBeChecked();
  for (const treeCount of [2, 3]) {
    const tapCount = await countTaps(page, async () => {
      await measureTree(page, treeCount * 40);
      await tapControls(page, 'field-condition-damaged', 'record-save-next');
      await expectTreeCount(page, treeCount);
    });
    expect(tapCount).toBeLessThanOrEqual(2);
  }
  await expect(getControl(page, 'field-compartment')).toHaveValue('12');
  // What a keyboard leaves of a small phone.
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(getControl(page, 'tally-status')).toHaveText(
    /A-012 · ±6 m · 21.1243/,
  );
  await expect(getControl(page, 'tally-status')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(viewport);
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
  await expectLatitude(page, '21.1255');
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
  await expect(getControl(page, 'field-treeNumber')).toHaveValue('A-009');
  await fillFields(page, {
    girthCm: '125',
    treeNumber: '102',
    compartment: '21',
  });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'tally-tree')).toContainText('125 cm');
  await expect(getControl(page, 'field-girthCm')).toHaveValue('80');
  await expect(getControl(page, 'field-treeNumber')).toHaveValue('103');
  await expect(getControl(page, 'field-compartment')).toHaveValue('21');
  await returnToHome(page);
  await expect(getControl(page, 'open-drafts')).toBeVisible();
  await page.reload();
  await tapControls(page, 'open-drafts', 'record-save-next');
  await expectTreeCount(page, 2);
});

test('a tally with a heading is found again, continued, and gives its volume statement', async ({
  page,
}) => {
  await openHome(page);
  await tapControls(page, 'tile-tree', 'open-tallies', 'tally-add');
  await fillFields(page, {
    'tally-compartment': '2',
    'tally-village': 'Talala',
    'tally-surveyNumber': '45/2',
    'tally-applicant': 'Test Applicant',
  });
  await tapControls(page, 'tally-heading-save');
  await fillFields(page, {
    species: 'Teak',
    girthCm: '100',
    heightM: '10',
    condition: 'healthy',
    treeNumber: '12/2026',
  });
  await expect(getControl(page, 'location-value')).toBeVisible();
  await tapControls(page, 'record-save-next');
  await expectTreeCount(page, 1);

  await page.reload();
  await tapControls(page, 'open-today-tally', 'tally-continue');
  await expect(getControl(page, 'field-treeNumber')).toHaveValue('13/2026');
  await tapControls(page, 'field-girthCm');
  await measureTree(page, 50);
  await tapControls(page, 'record-save-next');
  await expectTreeCount(page, 2);
  await tapControls(page, 'tally-heading');
  await fillFields(page, { 'tally-compartment': '20' });
  await tapControls(page, 'tally-heading-save');
  await expect(getControl(page, 'field-compartment')).toHaveValue('20');
  await tapControls(page, 'tally-finish');
  await expect(getControl(page, 'tally-species-total')).toHaveText(
    '2 trees · 0.426 m³',
  );

  await tapControls(page, 'open-volume-methods', 'form-factor');
  await fillFields(page, { formFactor: '0.5' });
  await tapControls(page, 'form-factor-save', 'volume-table-add');
  await getControl(page, 'shortcut-species').first().click();
  await page.keyboard.type('Working plan\n31\n45\n0.05\n0.12\n');
  await tapControls(page, 'header-back', 'dialog-cancel');
  await page.reload();
  await tapControls(
    page,
    'open-today-tally',
    'open-volume-methods',
    'volume-table-draft',
  );
  await tapControls(
    page,
    'header-back',
    'dialog-cancel',
    'volume-table-save',
    'volume-table-row',
  );
  await fillFields(page, { source: 'Discarded' });
  await tapControls(page, 'header-back', 'dialog-confirm');
  await expect(getControl(page, 'volume-table-row')).toContainText(
    '31–60 cm · Working plan',
  );
  await expect(getControl(page, 'volume-table-draft')).toBeHidden();
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'tally-method')).toContainText(
    '0.120 m³ from a volume table and 0.398 m³ by rough estimate',
  );

  await tapControls(page, 'tally-statement');
  const { bytes } = await downloadFile(page, 'file-save');
  const [{ text }] = await readPdfPages(bytes);
  expect(text).toMatch(
    /Talala.*45\/2.*Test Applicant.*12\/2026.*0\.398.*13\/2026.*0\.120.*0\.518/s,
  );

  await tapControls(
    page,
    'sheet-close',
    'selection-start',
    'selection-all',
    'selection-change',
  );
  await fillFields(page, { 'new-value': '21' });
  await tapControls(page, 'selection-save');
  await expect(getControl(page, 'tally-heading')).toContainText('Compt. 21');
  await tapControls(page, 'tally-continue');
  await expect(getControl(page, 'field-compartment')).toHaveValue('21');
});

test('a new heading offers the compartment that the user stands in', async ({
  page,
}) => {
  await openHomeWithSamples(page, 5);
  await tapControls(page, 'tile-tree', 'open-tallies', 'tally-add');
  await tapControls(page, 'place-compartment', 'tally-heading-save');
  await expect(getControl(page, 'field-compartment')).toHaveValue('15');
});

test('a heading scrolls to the matches of a village, in the space above a keyboard', async ({
  page,
}) => {
  await openHome(page);
  await tapControls(page, 'tile-tree', 'open-tallies', 'tally-add');
  await fillFields(page, { 'tally-village': 'Talala' });
  await tapControls(page, 'tally-heading-save');
  await expect(getControl(page, 'record-form')).toBeVisible();
  await returnToHome(page);
  await tapControls(page, 'tile-tree', 'open-tallies', 'tally-add');
  await page.setViewportSize({ width: 320, height: 320 });
  await getControl(page, 'field-tally-village').fill('Tal');
  await expect(getControl(page, 'suggestion-tally-village')).toBeInViewport({
    ratio: 1,
  });
});
