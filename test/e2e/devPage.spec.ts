import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1200, height: 800 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('profile-save').waitFor();
});

test('keeps the app in its frame, and shows it alone in a narrow window', async ({
  page,
}) => {
  const frameBox = await page.getByRole('main').boundingBox();
  const buttonBox = await page.getByTestId('profile-save').boundingBox();
  expect(buttonBox.x).toBeGreaterThanOrEqual(frameBox.x);
  expect(buttonBox.x + buttonBox.width).toBeLessThanOrEqual(
    frameBox.x + frameBox.width,
  );

  await page.setViewportSize({ width: 480, height: 800 });
  await expect(page.getByLabel('Font scale')).toHaveCount(0);
  expect(await page.getByRole('main').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 480,
    height: 800,
  });
});

test('has accessible controls', async ({ page }) => {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: ['#app > *'] }),
  );
  expect(violations).toEqual([]);
});

test('loads sample data, and scales its text but not its icons', async ({
  page,
}) => {
  await page.getByRole('button', { name: '30 records' }).click();
  const count = page.getByTestId('count-tree');
  await expect(count).toHaveText(/[1-9]/);
  const icon = page.getByTestId('tile-tree').locator('[style*="Ionicons"]');
  const [countSize, iconSize] = await Promise.all(
    [count, icon].map(locator =>
      locator.evaluate(element =>
        parseFloat(getComputedStyle(element).fontSize),
      ),
    ),
  );

  await page.getByLabel('Font scale').fill('1.5');
  await expect(count).toHaveCSS('font-size', `${countSize * 1.5}px`);
  await expect(icon).toHaveCSS('font-size', `${iconSize}px`);
});
