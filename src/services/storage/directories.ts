import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../adapters/files';

/** The one entry of the temporary directory that start-up keeps: a transfer that can continue. */
export const RESUMABLE_DIRECTORY_NAME = 'resumable';

export function getStoreRoot(files: FileSystem): string {
  return `${files.dataDirectory}/stores`;
}

/** Returns the directory whose `photos/` holds the photo files of storeId. */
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
