import {
  addRecord,
  expect,
  fillFields,
  getControl,
  openHome,
  openHomeWithSamples,
  tapControls,
  test,
} from './support/app';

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
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5000);
      return page.evaluate(() =>
        Math.max(
          ...[...document.querySelectorAll('div')].map(
            element => element.scrollTop,
          ),
        ),
      );
    })
    .toBeGreaterThan(rowHeight * 150);
  expect(await rows.count()).toBeLessThan(40);
});
