import { readFile } from 'node:fs/promises';
import {
  addRecord,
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
import { capturePhoto } from './support/photos';

test.use({ locale: 'gu-IN', viewport: { width: 360, height: 740 } });
test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2026-03-10T09:00:00+05:30' });
  await openHome(page);
});

async function startLionSighting(page, testId = 'tile-add-sighting') {
  await tapControls(page, testId);
  await getControl(page, 'shortcut-species').getByText('સિંહ').click();
  await expect(getControl(page, 'record-form')).toContainText('21.1243');
}

async function incrementCounts(page, counts) {
  for (const [name, count] of Object.entries(counts)) {
    await tapControls(page, ...Array(count).fill(`field-${name}-increment`));
  }
}

/** Taps testIds and Share. The browser's stand-in downloads the photos and the caption. */
async function sendMessage(page, photoCount, ...testIds) {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  const tapCount = await countTaps(page, () =>
    tapControls(page, ...testIds, 'share-text-send'),
  );
  await expect(getControl(page, 'share-text-send')).toBeHidden();
  await expect.poll(() => downloads.length).toBe(photoCount + 1);
  const caption = downloads.find(download =>
    download.suggestedFilename().endsWith('.txt'),
  );
  return { tapCount, text: await readFile(await caption.path(), 'utf8') };
}

test('the first sighting of one animal takes 4 taps from Home', async ({
  page,
}) => {
  const tapCount = await countTaps(page, async () => {
    await startLionSighting(page);
    await incrementCounts(page, { count: 1 });
    await saveForm(page);
  });
  expect(tapCount).toBe(4);
  await expect(getControl(page, 'record-detail')).toContainText('સિંહ × 1');
  await expect(getControl(page, 'value-evidence')).toHaveText('પ્રત્યક્ષ અવલોકન');
  await expect(getControl(page, 'value-adults')).toBeHidden();
});

test('a pride with three photos needs no keyboard, and is sent in 2 taps', async ({
  page,
}) => {
  const focusedInputIds = await page.evaluateHandle(() => {
    const testIds = [];
    window.addEventListener(
      'focusin',
      ({ target }) =>
        target.matches('input, textarea') &&
        testIds.push(target.dataset.testid),
    );
    return testIds;
  });
  await tapControls(page, 'home-camera');
  await expect(getControl(page, 'camera-stamp')).toContainText('21.1243');
  for (let index = 0; index < 3; index++) {
    await capturePhoto(page);
  }
  await tapControls(page, 'camera-done');
  await startLionSighting(page, 'photo-type-sighting');
  await getControl(page, 'field-maleCount-increment').dblclick();
  await incrementCounts(page, { femaleCount: 3, young: 4 });
  await saveForm(page);
  expect(await focusedInputIds.jsonValue()).toEqual([]);

  await tapControls(page, 'record-share-text');
  await expect(getControl(page, 'share-omissions')).toContainText('3 ફોટા');
  expect((await sendMessage(page, 0)).text).not.toMatch(/21\.12|http/);

  await tapControls(page, 'record-share-text');
  await fillFields(page, { includesCoordinates: true });
  await page.reload();
  await tapControls(page, 'tile-sighting', 'record-row');
  const { tapCount, text } = await sendMessage(page, 3, 'record-share-text');
  expect(tapCount).toBe(2);
  expect(text).toContain('કુલ સંખ્યા: 9\nનર: 2\nમાદા: 3\nબચ્ચાં: 4');
  expect(text).toMatch(/21\.1243.*Sasan/s);
});

test('a photo without a fix is left out with the location when its caption has coordinates', async ({
  page,
}) => {
  await updateSimulation(page, { gpsMode: 'noFix' });
  await tapControls(page, 'home-camera', 'camera-caption');
  await getControl(page, 'field-caption').fill('21.1243, 70.8242');
  await tapControls(page, 'caption-done');
  await expect(getControl(page, 'camera-stamp')).toContainText('GPS મળ્યું નથી');
  await capturePhoto(page);
  await tapControls(page, 'camera-done', 'photo-type-sighting');
  await fillFields(page, {
    species: 'સિંહ',
    count: '1',
    coordinates: '21.1243, 70.8242',
  });
  await saveForm(page);
  await tapControls(page, 'record-share-text');
  const preview = getControl(page, 'share-preview');
  await expect(preview).toContainText('સિંહ');
  await expect(preview.getByTestId('photo-thumbnail')).toHaveCount(0);
  await tapControls(page, 'field-includesCoordinates');
  await expect(preview.getByTestId('photo-thumbnail')).toHaveCount(1);
});

test('a total that was stepped stays, also after a restart', async ({
  page,
}) => {
  await startLionSighting(page);
  await incrementCounts(page, { count: 3, maleCount: 2, young: 1 });
  await returnToHome(page);
  await expect(getControl(page, 'open-drafts')).toBeVisible();
  await page.reload();
  await tapControls(page, 'open-drafts', 'field-young-increment');
  await expect(getControl(page, 'field-young')).toHaveValue('2');
  await expect(getControl(page, 'field-count')).toHaveValue('3');
  await tapControls(page, 'record-save', 'dialog-alternative');
  await expect(getControl(page, 'value-count')).toHaveText('4');
});

test('the records of today are sent from Home in 2 taps', async ({ page }) => {
  await expect(getControl(page, 'day-report')).toBeHidden();
  await addRecord(page, 'sighting', {
    evidence: 'pugmark',
    pugmarkLengthCm: '8.5',
  });
  await addRecord(page, 'rescue', { informantName: 'Informant 1' });
  const { tapCount, text } = await sendMessage(page, 0, 'day-report');
  expect(tapCount).toBe(2);
  expect(text).toMatch(/^દૈનિક અહેવાલ, 10 માર્ચ 2026.*: 8\.5.*2\. રેસ્ક્યુ/s);
  expect(text).not.toMatch(/Informant|21\.12/);
});
