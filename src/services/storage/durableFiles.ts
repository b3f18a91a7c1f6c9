import type { FileSystem } from '../../adapters/files';
import type { SqlExecutor } from '../../database/database';
import { deleteRows } from '../../database/tables';
import {
  getStoredFilePath,
  type FileKey,
  type FileWithKind,
  type StoredFile,
} from '../../domain/storage/storedFile';
import {
  listUnsyncedFiles,
  loadUnsyncedBase64,
  writeUnsyncedFile,
} from '../../repositories/storage/fileRepository';
import { prepareOutputPath } from './directories';

/** Android and iOS write dirty pages to the disk within about a minute. */
const SYNC_DELAY_MS = 5 * 60_000;

interface StoreAccess {
  sql: SqlExecutor;
  files: FileSystem;
  storeDirectory: string;
}

export async function isFileIntact(
  files: FileSystem,
  directory: string,
  file: FileWithKind,
): Promise<boolean> {
  const path = getStoredFilePath(directory, file);
  return (
    (await files.getFileSize(path)) === file.sizeBytes &&
    (await files.hashFile(path, 'sha256')) === file.sha256
  );
}

/** Copies file from sourceDirectory when it is intact there, and returns whether it is. */
export async function copyIntactFile(
  files: FileSystem,
  file: FileWithKind,
  sourceDirectory: string,
  outputDirectory: string,
): Promise<boolean> {
  const isIntact = await isFileIntact(files, sourceDirectory, file);
  if (isIntact) {
    const path = getStoredFilePath(outputDirectory, file);
    await prepareOutputPath(files, path);
    await files.copyFile(getStoredFilePath(sourceDirectory, file), path);
  }
  return isIntact;
}

/** Calls writeFile with the vacant path of a file in the store, and describes what it wrote. */
export async function writeStoredFile(
  { files, storeDirectory }: Omit<StoreAccess, 'sql'>,
  { kind, id }: FileKey,
  writeFile: (path: string) => Promise<void>,
): Promise<StoredFile> {
  const path = getStoredFilePath(storeDirectory, { kind, id });
  await prepareOutputPath(files, path);
  await writeFile(path);
  const sha256 = await files.hashFile(path, 'sha256');
  return { id, sizeBytes: (await files.getFileSize(path)) ?? 0, sha256 };
}

/** Like writeStoredFile, and copies the file to the database, so that it survives a power cut. */
export async function writeDurableFile(
  { sql, files, storeDirectory }: StoreAccess,
  key: FileKey,
  writeFile: (path: string) => Promise<void>,
): Promise<StoredFile> {
  const file = await writeStoredFile({ files, storeDirectory }, key, writeFile);
  const base64 = await files.readBase64(getStoredFilePath(storeDirectory, key));
  await writeUnsyncedFile(sql, { ...key, ...file }, base64);
  return file;
}

/**
 * Rewrites each file that differs from its copy in the database, and then deletes the copies of
 * files that have surely reached the disk. Skips the copies that are younger than minAgeMs.
 */
export async function repairUnsyncedFiles(
  store: StoreAccess,
  minAgeMs = SYNC_DELAY_MS,
): Promise<void> {
  const { sql, files, storeDirectory } = store;
  const syncedIds = [];
  for (const file of await listUnsyncedFiles(sql, minAgeMs)) {
    if (!(await isFileIntact(files, storeDirectory, file))) {
      const base64 = await loadUnsyncedBase64(sql, file.id);
      await writeStoredFile(store, file, path =>
        files.writeBase64(path, base64),
      );
      await writeUnsyncedFile(sql, file, base64);
    } else if (file.ageMs >= SYNC_DELAY_MS) {
      syncedIds.push(file.id);
    }
  }
  await deleteRows(sql, 'unsynced_files', syncedIds);
}
