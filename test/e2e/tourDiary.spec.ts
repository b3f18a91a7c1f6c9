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
import { capturePhoto } from './support/photos';
import { printRegister } from './support/printRegister';
import { downloadFile, readPdfPages } from './support/reports';

test('a new entry continues from the last one, and adds the records of its day', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-10T09:00:00+05:30');
  await openHome(page);
  await addRecord(page, 'tourDiary', { endTime: '08:30' });
  await addRecord(page, 'sighting');
  await tapControls(page, 'tile-tourDiary', 'record-add');
  await expect(getControl(page, 'field-fromPlace')).toHaveValue('Dedakadi');
  await getControl(page, 'shortcut-toPlace').getByText('Sasan').click();
  await tapControls(page, 'shortcut-purpose');
  await fillFields(page, {
    startTime: '08:45',
    mode: 'foot',
    workDone: 'Checked the waterhole',
  });
  await tapControls(page, 'tour-add-summary');
  await expect(getControl(page, 'field-workDone')).toHaveValue(
    'Checked the waterhole\nSightings (1): Leopard × 3 (Direct sighting)',
  );
  await expect(getControl(page, 'tour-add-summary')).toBeHidden();
  await saveForm(page);
  await expect(getControl(page, 'record-detail')).toContainText(
    'Dedakadi – Sasan',
  );
  await expect(getControl(page, 'value-purpose')).toHaveText('Patrolling');

  await tapControls(page, 'record-edit');
  await fillFields(page, { startTime: '08:00' });
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'dialog')).toContainText(
    'Sasan – Dedakadi 10 Mar 2026, 00:00–08:30',
  );
  await tapControls(page, 'dialog-cancel');
  await returnToHome(page);
  await tapControls(page, 'home-camera');
  await capturePhoto(page);
  await tapControls(page, 'camera-done', 'photo-type-tourDiary');
  await expect(getControl(page, 'field-fromPlace')).toHaveValue('Sasan');
});

function expectDayKind(page, day, kind) {
  return expect(
    getControl(page, `calendar-2026-04-${day}`),
  ).toHaveAccessibleName(new RegExp(`: ${kind}$`));
}

test('the dates of a week are touch targets with no space between them on a small phone', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-04-16T18:00:00+05:30');
  await openHome(page);
  await tapControls(page, 'tile-tourDiary', 'open-calendar');
  for (const width of [320, 360]) {
    await page.setViewportSize({ width, height: 568 });
    await expect(async () => {
      const [box, nextBox] = await Promise.all(
        ['07', '08'].map(day =>
          getControl(page, `calendar-2026-04-${day}`).boundingBox(),
        ),
      );
      expect(box.width).toBeGreaterThanOrEqual(
        Math.min(48, Math.floor(width / 7)),
      );
      expect(box.height).toBeGreaterThanOrEqual(48);
      expect(nextBox.x).toBeCloseTo(box.x + box.width, 1);
    }).toPass({ timeout: 30_000 });
  }
});

test('the calendar completes a month from Reports', async ({ page }) => {
  await page.clock.setSystemTime('2026-04-06T18:00:00+05:30');
  await openHome(page);
  await addRecord(page, 'tourDiary', { distanceKm: '12' });
  await tapControls(page, 'open-reports');
  await expect(getControl(page, 'missing-dates')).toContainText(
    '5 days have no entry',
  );
  await tapControls(
    page,
    'missing-dates',
    'calendar-2026-04-05',
    'day-holiday',
  );
  await expectDayKind(page, '05', 'Weekly off or holiday');
  await tapControls(
    page,
    'calendar-select',
    'calendar-2026-04-01',
    'calendar-2026-04-02',
    'calendar-mark',
    'day-headquarters',
  );
  await expectDayKind(page, '02', 'At headquarters');
  await tapControls(page, 'notice-undo');
  await expectDayKind(page, '02', 'No entry');
  await tapControls(
    page,
    'calendar-select',
    'calendar-select-missing',
    'calendar-2026-04-04',
    'calendar-mark',
    'day-leave',
  );
  await expect(getControl(page, 'calendar-count-leave')).toHaveText('3 days');

  await tapControls(
    page,
    'calendar-2026-04-03',
    'day-repeat-tour',
    'record-save',
  );
  await expect(
    page.getByText('3 Apr 2026 is marked “Leave”', { exact: true }),
  ).toBeVisible();
  await tapControls(page, 'dialog-alternative');
  await expect(getControl(page, 'value-distanceKm')).toHaveText('12');
  await tapControls(page, 'header-back');
  await expectDayKind(page, '03', 'Tour');
  await tapControls(page, 'calendar-2026-04-01', 'record-row', 'record-edit');
  await fillFields(page, { dayKind: 'headquarters' });
  await saveForm(page);
  await tapControls(page, 'header-back');
  await expectDayKind(page, '01', 'At headquarters');

  await tapControls(page, 'header-back', 'report-generate');
  const { bytes } = await downloadFile(page, 'file-share');
  const [{ text }] = await readPdfPages(bytes);
  expect(text).toMatch(
    /Thursday[ –]+Leave 3 03\/04\/2026 Friday Sasan.*Saturday[ –]+No entry.*Days of leave 1/,
  );
});

test('Save asks about untouched times, and about a tour of more than 24 hours', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-04-06T17:00:00+05:30');
  await openHome(page);
  await tapControls(
    page,
    'tile-tourDiary',
    'open-calendar',
    'calendar-2026-04-06',
    'day-tour',
  );
  await fillFields(page, {
    fromPlace: 'Sasan',
    toPlace: 'Talala',
    mode: 'foot',
    purpose: 'Patrolling',
  });
  await tapControls(page, 'record-save');
  await expect(page.getByText('Are the times right?')).toBeVisible();
  await tapControls(page, 'dialog-cancel');
  await fillFields(page, {
    startTime: '08:00',
    endTime: '05:00',
    endsNextDay: true,
  });
  await fillFields(page, { endTime: '17:00' });
  await tapControls(page, 'record-save');
  await expect(page.getByText('is 33 h 0 min')).toBeVisible();
  await tapControls(page, 'dialog-alternative');
  await expect(getControl(page, 'record-detail')).toContainText('08:00–17:00');
  await expect(getControl(page, 'record-detail')).not.toContainText('next day');
});

test('a diary of 13 entries keeps its signatures with its totals', async ({
  browser,
}) => {
  for (const lineCount of [1, 2, 3]) {
    const entries = Array.from({ length: 13 }, (_, index) => ({
      date: `2026-03-${10 + index}`,
      workDone: Array(lineCount).fill('Checked the water point').join('\n'),
    }));
    const pages = await readPdfPages(
      await printRegister(browser, 'tourDiary', entries),
    );
    expect(pages.at(-1).text).toMatch(/On foot 13 52 h.*Countersigned by/);
  }
});
