import {
  addRecord,
  expect,
  getControl,
  openHome,
  openHomeWithSamples,
  tapControls,
  test,
} from './support/app';
import { countTaps } from './support/countTaps';
import { downloadFile, readPdfPages } from './support/reports';
import { buildStaffFile, pickStaffFiles } from './support/staff';

/** Opens the records of a bar, and expects as many as its number says. */
async function expectRecordsOfBar(page, bar, expectedText) {
  const amount = Number((await bar.innerText()).split('\n').at(-1));
  await bar.click();
  await expect(getControl(page, 'record-row')).toHaveText(
    Array(amount).fill(new RegExp(expectedText)),
  );
  await tapControls(page, 'header-back');
}

test('kills by village against last year are three taps from Home, open their records and print', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-08T09:00:00+05:30' });
  await openHomeWithSamples(page, 700);
  const firstRow = getControl(page, 'summary-row').first();
  const tapCount = await countTaps(page, async () => {
    await tapControls(
      page,
      'open-reports',
      'open-summary',
      'summary-chart-village',
    );
    await expect(getControl(page, 'summary-type-livestockKill')).toBeChecked();
    await expect(firstRow).toBeVisible();
  });
  expect(tapCount).toBe(3);
  await expect(getControl(page, 'summary-dates')).toHaveText(
    '1 Apr 2026 – 8 Jan 2027, against 1 Apr 2025 – 8 Jan 2026.',
  );

  for (const series of ['current', 'previous']) {
    const bar = getControl(page, `summary-row-${series}`)
      .and(page.getByRole('button'))
      .last();
    const [, village] = (await bar.getAttribute('aria-label')).split(/[,:] /);
    await expectRecordsOfBar(page, bar, village);
  }
  await tapControls(page, 'summary-chart-month');
  await expect(getControl(page, 'summary-months')).toContainText('1–8 Jan');
  const monthBar = getControl(page, 'summary-months')
    .getByRole('button')
    .first();
  const [month] = (await monthBar.getAttribute('aria-label')).split(':');
  await expectRecordsOfBar(page, monthBar, month);

  await tapControls(page, 'summary-total-number', 'summary-print');
  await expect(getControl(page, 'report-ready')).toBeVisible();
  const [firstPage] = await readPdfPages(
    (await downloadFile(page, 'file-save')).bytes,
  );
  expect(firstPage.text).toMatch(
    /By month: Animals killed.*Apr.*1–8.*By village/s,
  );
});

test('two spellings of a village merge only on request, with Undo, or are declared different', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-08T09:00:00+05:30' });
  await openHome(page);
  for (const village of ['Talala', 'તાલાલા']) {
    await addRecord(page, 'livestockKill', { village, ownerName: village });
  }
  await tapControls(
    page,
    'open-reports',
    'open-summary',
    'summary-chart-village',
  );
  const rows = getControl(page, 'summary-row-current');
  await expect(rows).toHaveText(['Talala1', 'તાલાલા1']);
  await tapControls(
    page,
    'summary-spellings',
    'field-spelling-તાલાલા',
    'spelling-merge',
  );
  await expect(rows).toHaveText(['તાલાલા2']);
  await expect(getControl(page, 'summary-spellings')).toBeHidden();
  await tapControls(page, 'notice-undo');
  await expect(rows).toHaveText(['Talala1', 'તાલાલા1']);
  await tapControls(page, 'summary-spellings', 'spelling-dismiss');
  await expect(page.getByTestId('summary-spellings')).toHaveCount(0);
  await expect(rows).toHaveCount(2);
  await tapControls(page, 'notice-undo');
  await expect(getControl(page, 'summary-spellings')).toBeVisible();
});

test('My staff appears with the first file, and ranks each person and beat', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-01-08T09:00:00+05:30' });
  await openHome(page);
  await tapControls(page, 'open-reports', 'open-summary');
  await expect(getControl(page, 'summary')).toContainText(
    'None on these dates',
  );
  await expect(getControl(page, 'field-source')).toBeHidden();

  const buildFile = (staffId, date) =>
    buildStaffFile(
      { name: `Guard ${staffId}`, staffId, range: 'Sasan', beat: 'Dedakadi' },
      date,
    );
  await tapControls(page, 'header-back', 'staff-open');
  await pickStaffFiles(page, {
    'a.zip': buildFile('A', '2026-12-10'),
    'b.zip': buildFile('B', '2027-01-02'),
  });
  await tapControls(
    page,
    'sheet-close',
    'header-back',
    'open-summary',
    'field-source-staff',
    'summary-chart-beat',
  );
  const rows = getControl(page, 'summary-row-current');
  await expect(rows).toHaveText([/Dedakadi.*2/]);
  await tapControls(page, 'summary-chart-person');
  await expect(rows).toHaveText([/Guard [AB].*1/, /Guard [AB].*1/]);
  await tapControls(page, 'summary-period-thisMonth');
  await expect(getControl(page, 'staff-open')).toContainText(
    'Not sent: 1 of 2',
  );
  await rows.click();
  await expect(getControl(page, 'staff-records')).toContainText('Guard B');
  await expect(getControl(page, 'record-row')).toHaveText([/2 Jan 2027/]);
});
