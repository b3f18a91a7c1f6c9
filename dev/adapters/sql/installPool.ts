import initializeSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

const POOL_DIRECTORY = 'sqlite';
/** After a reload, the previous page's worker holds its files until the browser ends it. */
const RELEASE_TIMEOUT_MS = 5_000;
const RETRY_INTERVAL_MS = 100;

async function assertFilesUnlocked(directory: FileSystemDirectoryHandle) {
  for await (const handle of directory.values()) {
    if (handle instanceof FileSystemDirectoryHandle) {
      await assertFilesUnlocked(handle);
    } else if (handle instanceof FileSystemFileHandle) {
      await (await handle.createWritable()).abort();
    }
  }
}

async function waitForPoolRelease() {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, {
    create: true,
  });
  const deadline = performance.now() + RELEASE_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertFilesUnlocked(directory);
    } catch (cause) {
      if (performance.now() > deadline) {
        throw new Error(
          'Van Nondh is already open in another tab. Close that tab, then reload this one.',
          { cause },
        );
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
  }
}

/** Installs SQLite's OPFS pool, which only one tab can hold. */
export async function installPool(): Promise<SAHPoolUtil> {
  // A failed installation tries to delete the pool, so the locks are checked first.
  const [sqlite] = await Promise.all([
    initializeSqlite(),
    waitForPoolRelease(),
  ]);
  return sqlite.installOpfsSAHPoolVfs({
    directory: POOL_DIRECTORY,
    initialCapacity: 12,
  });
}
