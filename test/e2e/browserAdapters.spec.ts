import { test as baseTest, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { defineFileSystemContract } from '../contracts/fileSystemContract';
import { defineSqlDriverContract } from '../contracts/sqlDriverContract';
import { goOffline } from './support/app';

/** Returns an object whose methods run those of handle in the page. */
function createRemoteObject(handle) {
  async function callMethod(method, ...args) {
    const result = await handle.evaluateHandle(
      (object, call) => object[call.method](...call.args),
      { method, args },
    );
    return method === 'openConnection'
      ? createRemoteObject(result)
      : result.jsonValue();
  }
  return new Proxy(
    {},
    {
      get: (_, method) =>
        method === 'then' ? undefined : callMethod.bind(null, method),
    },
  );
}

async function getAdapter(page, name) {
  return createRemoteObject(
    await page.waitForFunction(key => window.devControls?.adapters[key], name),
  );
}

function updateSimulation(page, changes) {
  return page.evaluate(
    values => window.devControls.updateSimulation(values),
    changes,
  );
}

const test = baseTest.extend({
  async page({ page }, provide) {
    await page.goto('/');
    await page.waitForFunction(() => window.devControls);
    await provide(page);
  },
  files: async ({ page }, provide) => provide(await getAdapter(page, 'files')),
  sql: async ({ page }, provide) => provide(await getAdapter(page, 'sql')),
  async directory({ files }, provide) {
    await files.createDirectory('/cache/contract');
    await provide('/cache/contract');
  },
});

test.describe('browser file system', () =>
  defineFileSystemContract(test, expect));
test.describe('browser SQL driver', () =>
  defineSqlDriverContract(test, expect));

test('keeps rows and files over a reload, until the app is wiped', async ({
  page,
  sql,
  files,
}) => {
  async function readStoredState() {
    const connection = await (
      await getAdapter(page, 'sql')
    ).openConnection('a.db');
    return {
      tables: await connection.execute('SELECT name FROM sqlite_schema', []),
      fileSize: await (await getAdapter(page, 'files')).getFileSize('/data/a'),
    };
  }
  const connection = await sql.openConnection('a.db');
  await connection.execute('PRAGMA journal_mode=WAL', []);
  await connection.execute('CREATE TABLE items (id)', []);
  await files.writeText('/data/a', 'text');

  await page.reload();
  expect(await readStoredState()).toEqual({
    tables: [{ name: 'items' }],
    fileSize: 4,
  });

  await page.setViewportSize({ width: 1200, height: 800 });
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Wipe app' }).click(),
  ]);
  expect(await readStoredState()).toEqual({ tables: [], fileSize: null });
});

test('fails writes but not reads while storage is full', async ({
  page,
  sql,
  files,
}) => {
  const connection = await sql.openConnection('a.db');
  await updateSimulation(page, { storageMode: 'full' });
  await expect(
    connection.execute('CREATE TABLE items (id)', []),
  ).rejects.toThrow('disk is full');
  await expect(files.writeText('/data/a', 'text')).rejects.toThrow('ENOSPC');
  expect(await connection.execute('SELECT 1 AS value', [])).toEqual([
    { value: 1 },
  ]);
});

test('explains why a second tab cannot start', async ({ page }) => {
  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('status')).toContainText(
    'already open in another tab',
  );
});

test('picks a file and downloads it again', async ({ page, directory }) => {
  const documents = await getAdapter(page, 'documents');
  page.once('filechooser', chooser =>
    chooser.setFiles({
      name: 'બીટ.kml',
      mimeType: 'text/xml',
      buffer: Buffer.from('<kml/>'),
    }),
  );
  const [{ fileName, path }] = await documents.pickFiles({
    kind: 'any',
    maxCount: 1,
    outputDirectory: directory,
  });
  expect(fileName).toBe('બીટ.kml');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    documents.saveFile({ path, mimeType: 'text/xml' }),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toBe('<kml/>');
});

test('reports the offline state, and reads fonts in it', async ({ page }) => {
  const connectivity = await getAdapter(page, 'connectivity');
  await updateSimulation(page, { isMobileData: true });
  expect(await connectivity.getState()).toEqual({
    isOffline: false,
    isMetered: true,
  });
  await goOffline(page);
  await expect
    .poll(() => connectivity.getState())
    .toMatchObject({ isOffline: true });
  const font = await (
    await getAdapter(page, 'device')
  ).readFontBase64('NotoSansGujarati-Bold.ttf');
  expect(Buffer.from(font, 'base64').includes('glyf')).toBe(true);
});
