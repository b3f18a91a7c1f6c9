import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, getControl, tapControls } from './app';

/** Uninstalls the app and waits for the first-launch popup. The fake Drive keeps its archive. */
export async function wipeApp(page) {
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => {
      window.devControls.wipeApp();
    }),
  ]);
  await expect(getControl(page, 'profile-save')).toBeVisible();
}

/** From Settings, backs up to Drive and waits for the result. */
export async function runDriveBackup(page) {
  await tapControls(page, 'backup-drive');
  await expect(getControl(page, 'backup-result')).toContainText(
    'Your Google Drive now has',
  );
}

/** Taps the row that makes a zip, saves the file and returns its bytes. */
export async function saveZipFile(page, rowTestId = 'backup-file') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControls(page, rowTestId, 'file-save'),
  ]);
  await expect(getControl(page, 'backup-panel')).toHaveCount(0);
  return readFileSync(await download.path());
}

export async function pickBackupFile(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControls(page, 'restore-file'),
  ]);
  await chooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

/** Returns an archive's rows and photo bytes, without the entries that say when it was made. */
export function readArchivedData(buffer) {
  const entries = unzipSync(buffer, {
    filter: ({ name }) => !/manifest|backupMeta/.test(name),
  });
  return Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => [
      path,
      path.endsWith('.jpg')
        ? Buffer.from(bytes).toString('base64')
        : JSON.parse(strFromU8(bytes)),
    ]),
  );
}

/** Runs statements on the app's database through a new connection, and restarts the app. */
export async function modifyDatabase(page, ...statements) {
  await page.evaluate(async texts => {
    const connection =
      await window.devControls.adapters.sql.openConnection('van-nondh.db');
    for (const text of texts) {
      await connection.execute(text, []);
    }
    await connection.close();
  }, statements);
  await page.reload();
}
