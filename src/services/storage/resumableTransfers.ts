import type { FileSystem } from '../../adapters/files';
import type { SqlExecutor } from '../../database/database';
import { loadPendingOperation } from '../../repositories/backupRepository';
import { getTemporaryRoot, RESUMABLE_DIRECTORY_NAME } from './directories';

const DOWNLOAD_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const DOWNLOAD_NAME_PATTERN = /^download-(\d+)-(\w+)$/;

function getResumableRoot(files: FileSystem): string {
  return `${getTemporaryRoot(files)}/${RESUMABLE_DIRECTORY_NAME}`;
}

export function getTransferPaths(files: FileSystem, directoryName: string) {
  const directory = `${getResumableRoot(files)}/${directoryName}`;
  return { directory, archivePath: `${directory}/archive.zip` };
}

/** Returns the paths of the download whose checksum is md5, and removes every other download. */
export async function openDownloadDirectory(files: FileSystem, md5: string) {
  let directoryName = `download-${Date.now()}-${md5}`;
  for (const name of await files.listDirectory(getResumableRoot(files))) {
    const nameMatch = DOWNLOAD_NAME_PATTERN.exec(name);
    if (nameMatch?.[2] === md5) {
      directoryName = name;
    } else if (nameMatch) {
      await files.removePath(getTransferPaths(files, name).directory);
    }
  }
  const paths = getTransferPaths(files, directoryName);
  await files.createDirectory(paths.directory);
  return paths;
}

/** Returns all transfer directories except the pending upload's and a recent download's. */
export async function listAbandonedTransfers(
  sql: SqlExecutor,
  files: FileSystem,
): Promise<string[]> {
  const pendingUpload = await loadPendingOperation(sql, 'upload');
  function isContinuable(name: string): boolean {
    const startedAtMs = Number(DOWNLOAD_NAME_PATTERN.exec(name)?.[1]);
    return (
      name === pendingUpload?.directoryName ||
      Math.abs(Date.now() - startedAtMs) < DOWNLOAD_LIFETIME_MS
    );
  }
  return (await files.listDirectory(getResumableRoot(files)))
    .filter(name => !isContinuable(name))
    .map(name => getTransferPaths(files, name).directory);
}
