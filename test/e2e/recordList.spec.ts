import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openHome,
  openHomeWithSamples,
  saveForm,
  tapControls,
  test,
} from './support/app';

function readScrollOffset(page) {
  return page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')].map(
        element => element.scrollTop,
      ),
    ),
  );
}

test('search tolerates a typo, and a date range includes both ends', async ({
  page,
}) => {
  await openHome(page);
  await addRecord(page, 'sighting', {
    species: 'Leopard',
    observedAt: '2026-03-01',
  });
  await addRecord(page, 'sighting', {
    species: 'Sambar',
    observedAt: '2026-03-31',
  });
  await addRecord(page, 'sighting', { species: 'Nilgai' });
  await tapControls(page, 'tile-sighting');
  const rows = getControl(page, 'record-row');
  await expect(rows).toHaveText([/Nilgai/, /Sambar/, /Leopard/]);
  await getControl(page, 'record-search').fill('lepard');
  await expect(rows).toHaveText([/Leopard/]);
  await tapControls(page, 'filter-today');
  await expect(page.getByText('No records match')).toBeVisible();
  await tapControls(page, 'filter-clear', 'filter-custom');
  await fillFields(page, { startDate: '2026-03-01', endDate: '2026-03-31' });
  await tapControls(page, 'filter-apply');
  await expect(rows).toHaveText([/Sambar/, /Leopard/]);
});

test('an empty list says so and offers Add', async ({ page }) => {
  await openHome(page);
  await tapControls(page, 'tile-rescue');
  await expect(page.getByText('No records yet')).toBeVisible();
  await expect(getControl(page, 'record-add')).toBeVisible();
});

test('a long list loads further pages and mounts few rows', async ({
  page,
}) => {
  await openHomeWithSamples(page, 1000);
  await tapControls(page, 'tile-tree');
  const rows = getControl(page, 'record-row');
  await rows.first().hover();
  const { height: rowHeight } = await rows.first().boundingBox();
  const initialRowCount = await rows.count();
  await page.mouse.wheel(0, 1000);
  await expect.poll(() => rows.count()).toBeGreaterThan(initialRowCount);
  await expect.poll(() => readScrollOffset(page)).toBe(1000);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5000);
      return readScrollOffset(page);
    })
    .toBeGreaterThan(rowHeight * 150);
  expect(await rows.count()).toBeLessThan(40);
});

test('a list keeps its scroll position after an edit and Back', async ({
  page,
}) => {
  await openHomeWithSamples(page, 300);
  await tapControls(page, 'tile-tree');
  const rows = getControl(page, 'record-row');
  await rows.first().hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 8000 - (await readScrollOffset(page)));
      return readScrollOffset(page);
    })
    .toBeGreaterThanOrEqual(8000);
  const readRowText = () =>
    page.evaluate(
      () =>
        [
          ...document.querySelectorAll(
            '[data-testid=record-list] [data-testid=record-row]',
          ),
        ]
          .filter(row => row.getBoundingClientRect().top > 300)
          .sort(
            (first, second) =>
              first.getBoundingClientRect().top -
              second.getBoundingClientRect().top,
          )[0]?.textContent,
    );
  await expect.poll(readRowText).toBeTruthy();
  const expectedText = await readRowText();
  const row = rows.filter({ hasText: expectedText });
  await row.click();
  await tapControls(page, 'record-edit');
  await fillFields(page, { notes: 'Marked' });
  await saveForm(page);
  await tapControls(page, 'header-back');
  await expect(row).toBeInViewport();
  expect(await readScrollOffset(page)).toBeGreaterThanOrEqual(8000);
});

test('Today and This month follow the date past midnight', async ({ page }) => {
  await page.clock.install({ time: '2026-03-30T22:00:00+05:30' });
  await openHome(page);
  await addRecord(page, 'sighting');
  await tapControls(page, 'tile-sighting', 'filter-today');
  await expect(getControl(page, 'match-count')).toHaveText('1 record');
  await page.clock.fastForward('03:00:00');
  await expect(page.getByText('No records match')).toBeVisible();
  await expect(getControl(page, 'filter-today')).toBeChecked();

  await tapControls(page, 'header-back', 'open-reports');
  await page.clock.fastForward('24:00:00');
  await tapControls(page, 'field-period-custom');
  await expect(getControl(page, 'field-startDate')).toHaveValue('2026-04-01');
});
