import type { FileSystem } from '../../adapters/files';
import type { SqlExecutor } from '../../database/database';
import { loadPendingOperation } from '../../repositories/backup/backupRepository';
import { discardPath } from './directories';

const DOWNLOAD_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const DOWNLOAD_NAME_PATTERN = /^download-(\d+)-(\w+)$/;

/** It is outside the cache, which Android empties when space is low. */
function getTransferRoot(files: FileSystem): string {
  return `${files.dataDirectory}/transfers`;
}

export function getTransferPaths(files: FileSystem, directoryName: string) {
  const directory = `${getTransferRoot(files)}/${directoryName}`;
  return { directory, archivePath: `${directory}/archive.zip` };
}

/** Only a download has md5 and startedAtMs. */
async function listTransfers(files: FileSystem) {
  return (await files.listDirectory(getTransferRoot(files))).map(name => {
    const [, startedAtMs, md5] = DOWNLOAD_NAME_PATTERN.exec(name) ?? [];
    return { name, startedAtMs, md5, ...getTransferPaths(files, name) };
  });
}

/** Returns the paths of the new or unfinished download whose checksum is md5. */
export async function openDownloadDirectory(files: FileSystem, md5: string) {
  const paths =
    (await listTransfers(files)).find(transfer => transfer.md5 === md5) ??
    getTransferPaths(files, `download-${Date.now()}-${md5}`);
  await files.createDirectory(paths.directory);
  return paths;
}

/** Returns the directories of the downloads whose checksum is not among keptMd5s. */
export async function listDownloadDirectories(
  files: FileSystem,
  keptMd5s: readonly string[] = [],
): Promise<string[]> {
  return (await listTransfers(files))
    .filter(({ md5 }) => md5 && !keptMd5s.includes(md5))
    .map(({ directory }) => directory);
}

/** Removes the downloads whose checksum is not among keptMd5s. Never rejects. */
export async function discardDownloads(
  files: FileSystem,
  keptMd5s?: readonly string[],
): Promise<void> {
  const directories = await listDownloadDirectories(files, keptMd5s).catch(
    () => [],
  );
  for (const directory of directories) {
    await discardPath(files, directory);
  }
}

/** Returns all transfer directories except the pending upload's and those of recent downloads. */
export async function listAbandonedTransfers(
  sql: SqlExecutor,
  files: FileSystem,
): Promise<string[]> {
  const transfers = await listTransfers(files);
  const pendingUpload =
    transfers.length > 0 ? await loadPendingOperation(sql, 'upload') : null;
  return transfers.flatMap(({ name, startedAtMs, directory }) => {
    const isContinuable =
      name === pendingUpload?.directoryName ||
      Math.abs(Date.now() - Number(startedAtMs)) < DOWNLOAD_LIFETIME_MS;
    return isContinuable ? [] : directory;
  });
}
