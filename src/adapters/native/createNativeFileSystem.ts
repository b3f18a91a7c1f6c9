import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import { v4 as generateUuid } from 'uuid';
import type { FileSystem } from '../files';
import { getParentDirectory } from '../paths';
import { createSymbolicLink } from './createSymbolicLink';
import { readFreeBytes } from './readFreeBytes';

/** Relative to the documents directory, which is also nitro-sqlite's base directory. */
export const DATA_DIRECTORY_NAME = 'data';

/** Both libraries overwrite silently, and blob-util creates missing parents. */
async function assertCreatable(path: string) {
  if (await RNFS.exists(path)) {
    throw new Error(`EEXIST: path already exists: ${path}`);
  }
  if (!(await RNFS.exists(getParentDirectory(path)))) {
    throw new Error(`ENOENT: the parent directory is missing: ${path}`);
  }
}

/** Removes the partial file that a failed write leaves behind. */
export async function createFile(
  path: string,
  writeContent: () => Promise<unknown>,
) {
  await assertCreatable(path);
  try {
    await writeContent();
  } catch (error) {
    await removePath(path);
    throw error;
  }
}

async function removePath(path: string) {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

/** On Android, copyFile parses each path as a URI without encoding it first. */
export function escapeCopyPath(path: string): string {
  return Platform.OS === 'android'
    ? path.replace(/[%#?]/g, encodeURIComponent)
    : path;
}

function copyFile(sourcePath: string, targetPath: string) {
  return createFile(targetPath, () =>
    RNFS.copyFile(escapeCopyPath(sourcePath), escapeCopyPath(targetPath)),
  );
}

/** RNFS.read fails on an empty file on Android, and declares its numbers as pointers on iOS. */
export async function readBase64Range(
  path: string,
  startOffset: number,
  endOffset: number,
): Promise<string> {
  const slicePath = `${RNFS.CachesDirectoryPath}/${generateUuid()}.slice`;
  try {
    await BlobUtil.fs.slice(path, slicePath, startOffset, endOffset);
    return await BlobUtil.fs.readFile(slicePath, 'base64');
  } finally {
    await removePath(slicePath);
  }
}

/**
 * Content goes through blob-util: it converts UTF-8 natively, streams hashes, and keeps the
 * system's disk-full message, which react-native-fs replaces with ENOENT on iOS.
 */
export function createNativeFileSystem(): FileSystem {
  return {
    dataDirectory: `${RNFS.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`,
    cacheDirectory: RNFS.CachesDirectoryPath,
    createDirectory: path =>
      RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    listDirectory: async path =>
      (await RNFS.exists(path)) ? BlobUtil.fs.ls(path) : [],
    getFileSize: async path =>
      (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null,
    // iOS resolves no value for invalid UTF-8.
    readText: async path => (await BlobUtil.fs.readFile(path, 'utf8')) ?? '',
    writeText: (path, text) =>
      createFile(path, () => BlobUtil.fs.writeFile(path, text, 'utf8')),
    readBase64: async (path, maxBytes, startOffset = 0) =>
      maxBytes !== undefined &&
      (startOffset > 0 || (await RNFS.stat(path)).size > maxBytes)
        ? readBase64Range(path, startOffset, startOffset + maxBytes)
        : BlobUtil.fs.readFile(path, 'base64'),
    writeBase64: (path, base64) =>
      createFile(path, () => BlobUtil.fs.writeFile(path, base64, 'base64')),
    async appendToFile(path, content, encoding) {
      await BlobUtil.fs.appendFile(path, content, encoding);
    },
    copyFile,
    async linkFile(sourcePath, targetPath) {
      if (!(await createSymbolicLink(sourcePath, targetPath))) {
        await copyFile(sourcePath, targetPath);
      }
    },
    async moveFile(sourcePath, targetPath) {
      await assertCreatable(targetPath);
      await RNFS.moveFile(sourcePath, targetPath);
    },
    removePath,
    hashFile: (path, algorithm) => BlobUtil.fs.hash(path, algorithm),
    getFreeBytes: () => readFreeBytes(),
  };
}
