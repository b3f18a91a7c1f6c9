import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../adapters/files';
import { getParentDirectory } from '../../adapters/paths';
import {
  FILE_DIRECTORY_NAMES,
  parseFileId,
} from '../../domain/storage/storedFile';
import { throwIfCancelled } from '../tasks/cancellation';

export function getStoreRoot(files: FileSystem): string {
  return `${files.dataDirectory}/stores`;
}

export function getStoreDirectory(files: FileSystem, storeId: string): string {
  return `${getStoreRoot(files)}/${storeId}`;
}

export function getThumbnailDirectory(
  files: FileSystem,
  storeId: string,
): string {
  return `${files.cacheDirectory}/thumbnails/${storeId}`;
}

export function getTemporaryRoot(files: FileSystem): string {
  return `${files.cacheDirectory}/temporary`;
}

export async function listStoreFileIds(
  files: FileSystem,
  storeDirectory: string,
): Promise<string[]> {
  let fileIds: string[] = [];
  for (const directoryName of FILE_DIRECTORY_NAMES) {
    const names = await files.listDirectory(
      `${storeDirectory}/${directoryName}`,
    );
    fileIds = fileIds.concat(
      names.flatMap(name => parseFileId(`${directoryName}/${name}`) ?? []),
    );
  }
  return fileIds;
}

/** In the app's own directories, the name of every file has a dot, and that of no directory. */
export async function measureDirectory(
  files: FileSystem,
  directory: string,
  signal?: AbortSignal,
): Promise<number> {
  let totalBytes = 0;
  for (const name of await files.listDirectory(directory)) {
    throwIfCancelled(signal);
    const path = `${directory}/${name}`;
    totalBytes += name.includes('.')
      ? ((await files.getFileSize(path)) ?? 0)
      : await measureDirectory(files, path, signal);
  }
  return totalBytes;
}

/** Creates the parent directory of path, and removes what is at path. */
export async function prepareOutputPath(
  files: FileSystem,
  path: string,
): Promise<void> {
  await files.createDirectory(getParentDirectory(path));
  await files.removePath(path);
}

/** Removes all but the stored files from a store: a backup or restore puts its rows beside them. */
export async function removeArchiveRows(
  files: FileSystem,
  storeDirectory: string,
): Promise<void> {
  for (const name of await files.listDirectory(storeDirectory)) {
    if (!FILE_DIRECTORY_NAMES.includes(name)) {
      await files.removePath(`${storeDirectory}/${name}`);
    }
  }
}

/** Creates an empty directory that the next start-up removes. */
export async function createTemporaryDirectory(
  files: FileSystem,
): Promise<string> {
  const directory = `${getTemporaryRoot(files)}/${createUuid()}`;
  await files.createDirectory(directory);
  return directory;
}

/** Removes a path that a later clean-up also covers. Never rejects, so it hides no result. */
export async function discardPath(
  files: FileSystem,
  path: string,
): Promise<void> {
  await files.removePath(path).catch(() => undefined);
}

/** Runs action with an empty directory, and removes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  files: FileSystem,
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(files);
  try {
    return await action(directory);
  } finally {
    await discardPath(files, directory);
  }
}
