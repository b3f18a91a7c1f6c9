import { simulateRoute } from '../../dev/patrol/simulateRoute';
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
} from './support/app';
import { countTaps } from './support/countTaps';
import { downloadFile, readPdfPages } from './support/reports';

/** Delivers readings as one burst, with the phone's clock at the first and then at the last. */
async function replayReadings(page, readings) {
  await expect(getControl(page, 'patrol-pause')).toBeEnabled();
  await page.clock.setSystemTime(readings[0].timestampMs);
  await page.evaluate(
    json => window.devControls.emitGpsReadings(JSON.parse(json)),
    JSON.stringify(readings),
  );
  await page.clock.setSystemTime(readings.at(-1).timestampMs);
}

function getRoutePath(page, groupKey) {
  return getControl(page, `map-shapes-${groupKey}`).locator('path').last();
}

/** Starts a patrol shortly before its first reading, at startMs. */
async function startPatrol(page, startMs) {
  await openHome(page, { gpsMode: 'noFix', tileMode: 'noKey' });
  await tapControls(page, 'patrol-start');
  await page.clock.setSystemTime(startMs - 20000);
  await tapControls(page, 'dialog-confirm');
}

test('a patrol is saved in five taps across a restart, a GPS gap and midnight', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-30T09:00:00+05:30');
  await openHome(page, { gpsMode: 'noFix', tileMode: 'noKey' });
  await addRecord(page, 'tourDiary', { startTime: '06:00' });
  await page.evaluate(() =>
    window.devControls.adapters.preferences.setItem(
      'recordsPatrolRoute',
      'true',
    ),
  );
  const startMs = Date.parse('2026-03-31T23:00:20+05:30');
  const { readings, distanceM } = simulateRoute({
    seed: 7700,
    startMs,
    legs: [false, true, false].map(isSilent => ({
      travel: 'foot',
      durationS: 1800,
      isSilent,
    })),
  });
  await page.clock.setSystemTime(startMs - 20000);
  const viewportSize = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 568 });
  await getControl(page, 'recent-record').scrollIntoViewIfNeeded();
  let tapCount = await countTaps(page, () => tapControls(page, 'patrol-start'));
  await expect(getControl(page, 'patrol-duration')).toBeInViewport();
  await page.setViewportSize(viewportSize);
  await replayReadings(page, readings.slice(0, 900));
  await expect(getControl(page, 'patrol-distance')).toHaveText(/^1(\.\d)? km$/);
  await expect(getControl(page, 'patrol-start')).toBeHidden();
  await tapControls(page, 'patrol-map');
  await expect(getRoutePath(page, 'route')).toHaveAttribute('d', /^M[^M]+$/);
  await returnToHome(page);
  await addRecord(page, 'sighting');

  // Resume is the one tap that the restart adds.
  await page.reload();
  await expect(getControl(page, 'patrol-end')).toContainText('End at 23:15');
  await tapControls(page, 'patrol-resume');
  await replayReadings(page, readings.slice(910, 1800));
  await expect(getControl(page, 'patrol-battery-saver')).toBeHidden();
  await replayReadings(page, readings.slice(1800));
  await expect(getControl(page, 'patrol-battery-saver')).toBeVisible();
  tapCount += await countTaps(page, async () => {
    await tapControls(page, 'patrol-end');
    await getControl(page, 'shortcut-toPlace').getByText('Dedakadi').click();
    await tapControls(page, 'shortcut-purpose');
    await saveForm(page);
  });

  expect(tapCount).toBe(5);
  const detail = getControl(page, 'record-detail');
  await expect(detail).toContainText('Sasan – Dedakadi');
  await expect(detail).toContainText('31 Mar 2026, 23:00–00:30');
  await expect(getControl(page, 'value-endsNextDay')).toHaveText('Yes');
  await expect(getControl(page, 'value-mode')).toHaveText('On foot');
  await expect(getControl(page, 'value-workDone')).toContainText('Leopard × 3');
  await expect(getControl(page, 'route-warnings')).toContainText(
    /1 gap without GPS, of (29|30) min\. Not counted: .* in a straight line/,
  );
  const distanceKm = await getControl(page, 'value-distanceKm').innerText();
  expect(Math.abs((distanceKm * 1000) / distanceM - 1)).toBeLessThan(0.04);
  await expect(getRoutePath(page, 'routeGap')).toHaveAttribute('d', /^M/);
  await tapControls(page, 'route-map');
  await expect(getRoutePath(page, 'pastRoute')).toHaveAttribute('d', /^M/);
  await expect(page.getByText('Mock location')).toHaveCount(0);
});

test('the map marks a route from mock fixes, while it runs and when it is saved', async ({
  page,
}) => {
  const startMs = Date.parse('2026-03-10T08:00:20+05:30');
  await startPatrol(page, startMs);
  const { readings } = simulateRoute({
    seed: 7702,
    startMs,
    legs: [{ travel: 'foot', durationS: 600 }],
  });
  await replayReadings(
    page,
    readings.map(reading => ({ ...reading, isMocked: true })),
  );
  const labels = getControl(page, 'map-overlay-label');
  await tapControls(page, 'patrol-map');
  await expect(labels).toHaveText(['Mock location']);
  await returnToHome(page);
  await tapControls(page, 'patrol-end');
  await fillFields(page, {
    fromPlace: 'Sasan',
    toPlace: 'Talala',
    purpose: 'Patrolling',
  });
  await saveForm(page);
  await tapControls(page, 'route-map');
  await expect(labels).toHaveText(['Mock location']);
});

test('a forgotten patrol is trimmed to its rest, and a corrected distance shows beside the measured one', async ({
  page,
}) => {
  const startMs = Date.parse('2026-03-10T08:00:20+05:30');
  await openHome(page, { gpsMode: 'noFix' });
  await tapControls(page, 'patrol-start');
  await expect(page.getByText('stays on this phone')).toBeVisible();
  await page.clock.setSystemTime(startMs - 20000);
  await tapControls(page, 'dialog-confirm');
  const { readings } = simulateRoute({
    seed: 7701,
    startMs,
    legs: [
      { travel: 'motorcycle', durationS: 1200 },
      { travel: 'rest', durationS: 3600 },
    ],
  });
  await replayReadings(page, readings);
  await tapControls(page, 'patrol-end');
  await expect(getControl(page, 'patrol-idle')).toContainText('from 08:20');
  await tapControls(page, 'patrol-end-at-rest');
  await expect(getControl(page, 'patrol-idle')).toBeHidden();
  const distanceInput = getControl(page, 'field-distanceKm');
  await expect(distanceInput).toHaveValue(/^(9|10)(\.\d)?$/);
  await fillFields(page, { endTime: '08:10' });
  await expect(distanceInput).toHaveValue(/^[45](\.\d)?$/);
  const measuredKm = await distanceInput.inputValue();

  await tapControls(page, 'record-discard');
  await expect(page.getByText('This patrol’s route of')).toBeVisible();
  await tapControls(page, 'dialog-cancel');
  await fillFields(page, {
    fromPlace: 'Sasan',
    toPlace: 'Talala',
    distanceKm: '7.5',
    purpose: 'Patrolling',
  });
  await saveForm(page);
  await expect(getControl(page, 'value-mode')).toContainText(/vehicle/i);
  await expect(getControl(page, 'route-distance')).toHaveText(
    `${measuredKm} km`,
  );
  await expect(getControl(page, 'route-corrected-distance')).toHaveText(
    '7.5 km',
  );
  const downloadPromise = page.waitForEvent('download');
  await tapControls(page, 'route-share-gpx');
  expect((await downloadPromise).suggestedFilename()).toBe(
    'Route_2026-03-10_0800.gpx',
  );
});

test('a later end after an interruption is a gap in the entry, on Detail and in the printed diary', async ({
  page,
}) => {
  const startMs = Date.parse('2026-03-10T08:00:20+05:30');
  await startPatrol(page, startMs);
  const legs = [{ travel: 'foot', durationS: 1200 }];
  await replayReadings(
    page,
    simulateRoute({ seed: 7703, startMs, legs }).readings,
  );
  await expect(getControl(page, 'patrol-distance')).toHaveText(/^1\.\d km$/);
  await addRecord(page, 'sighting');
  await page.reload();
  await page.clock.setSystemTime('2026-03-10T12:00:00+05:30');
  await tapControls(page, 'patrol-end');
  await fillFields(page, {
    endTime: '10:00',
    fromPlace: 'Sasan',
    toPlace: 'Talala',
    purpose: 'Patrolling',
  });
  const expectedText = '1 gap without GPS, of 1 h 40 min.';
  await expect(getControl(page, 'patrol-summary')).toContainText(expectedText);
  await saveForm(page);
  await expect(getControl(page, 'route-warnings')).toContainText(expectedText);
  await returnToHome(page);
  await tapControls(page, 'open-reports', 'report-generate');
  const pages = await readPdfPages(
    (await downloadFile(page, 'file-save')).bytes,
  );
  expect(pages[0].text.replace(/\s+/g, ' ')).toContain(expectedText);
});
