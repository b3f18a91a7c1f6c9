import { expect, getControl, test } from './support/app';

test('the development server serves the app', async ({ page }) => {
  process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    // A running `npm run dev` keeps its own port, dependency cache and lock.
    cacheDir: '../.cache/vite-test',
    server: { port: 0, watch: null },
    logLevel: 'error',
  });
  try {
    await server.listen();
    await page.goto(server.resolvedUrls.local[0]);
    await expect(getControl(page, 'profile-save')).toBeVisible();
  } finally {
    await page.close();
    await server.close();
  }
});

// A second development server would need the lock that a running `npm run dev` holds.
test('the other tests run on a build, not on a development server', async ({
  request,
}) => {
  const html = await (await request.get('/')).text();
  expect(html).not.toContain('/@vite/client');
  expect(html).toContain('/assets/');
});

test('a failed test is not retried, and keeps its trace', ({ trace }) => {
  expect([test.info().project.retries, trace.mode]).toEqual([
    0,
    'retain-on-failure',
  ]);
});
