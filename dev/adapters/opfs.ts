import { getBaseName, getParentDirectory } from '../../src/adapters/paths';
import { getSimulation } from '../controls/simulation';

export const DATA_DIRECTORY = '/data';
export const CACHE_DIRECTORY = '/cache';

/** Resolves to null when operation fails because an entry is missing. */
export async function ignoreMissing<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}

export async function getOpfsDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function getOpfsFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const directory = await getOpfsDirectory(getParentDirectory(path));
  return directory.getFileHandle(getBaseName(path), options);
}

/** Returns a disk-backed File, which is unreadable once path is changed or removed. */
export async function getOpfsFile(path: string): Promise<File> {
  return (await getOpfsFileHandle(path)).getFile();
}

/** Creates path for streamed writing. Rejects when it exists or storageMode is `full`. */
export async function createOpfsWritable(
  path: string,
): Promise<FileSystemWritableFileStream> {
  if (getSimulation().storageMode === 'full') {
    throw new Error(`ENOSPC (No space left on device): ${path}`);
  }
  if (await ignoreMissing(getOpfsFileHandle(path))) {
    throw new Error(`EEXIST: path already exists: ${path}`);
  }
  return (await getOpfsFileHandle(path, { create: true })).createWritable();
}

export async function writeOpfsFile(
  path: string,
  content: Blob | BufferSource | string,
): Promise<void> {
  const writable = await createOpfsWritable(path);
  await writable.write(content);
  await writable.close();
}

/** Creates path when it is missing. */
export async function appendToOpfsFile(
  path: string,
  data: BufferSource | string,
): Promise<void> {
  const handle = await ignoreMissing(getOpfsFileHandle(path));
  if (!handle) {
    return writeOpfsFile(path, data);
  }
  const { size } = await handle.getFile();
  const writable = await handle.createWritable({ keepExistingData: true });
  await writable.write({ type: 'write', position: size, data });
  await writable.close();
}
