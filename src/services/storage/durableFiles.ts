import type { FileSystem } from '../../adapters/files';
import type { SqlExecutor } from '../../database/database';
import {
  getStoredFilePath,
  type FileKey,
  type FileWithKind,
  type StoredFile,
} from '../../domain/storage/storedFile';
import {
  deleteUnsyncedFiles,
  listUnsyncedFiles,
  loadUnsyncedPart,
  writeUnsyncedPart,
} from '../../repositories/storage/fileRepository';
import { prepareOutputPath } from './directories';
import { READ_BYTES } from './readFileBytes';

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
  const path = getStoredFilePath(storeDirectory, key);
  for (let offset = 0; offset < file.sizeBytes; offset += READ_BYTES) {
    const base64 = await files.readBase64(path, READ_BYTES, offset);
    await writeUnsyncedPart(sql, { ...key, ...file }, offset, base64);
  }
  return file;
}

/** Creates path from the copy of file, and renews the time of that copy. */
async function writeFromCopy(
  { sql, files }: StoreAccess,
  file: FileWithKind,
  path: string,
): Promise<void> {
  let base64: string;
  for (
    let offset = 0;
    (base64 = await loadUnsyncedPart(sql, file.id, offset));
    offset += (base64.length / 4) * 3
  ) {
    await (offset === 0
      ? files.writeBase64(path, base64)
      : files.appendToFile(path, base64, 'base64'));
    await writeUnsyncedPart(sql, file, offset, base64);
  }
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
      await writeStoredFile(store, file, path =>
        writeFromCopy(store, file, path),
      );
    } else if (file.ageMs >= SYNC_DELAY_MS) {
      syncedIds.push(file.id);
    }
  }
  await deleteUnsyncedFiles(sql, syncedIds);
}
