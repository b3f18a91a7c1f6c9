import { createMD5, createSHA256 } from 'hash-wasm';
import type { FileSystem } from '../../src/adapters/files';
import { getBaseName, getParentDirectory } from '../../src/adapters/paths';
import { getSimulation } from '../controls/simulation';
import { decodeBase64, encodeBlobAsBase64 } from './base64';
import {
  appendToOpfsFile,
  CACHE_DIRECTORY,
  DATA_DIRECTORY,
  getOpfsDirectory,
  getOpfsFile,
  ignoreMissing,
  writeOpfsFile,
} from './opfs';

const LOW_FREE_BYTES = 10 * 1024 * 1024;

async function copyFile(sourcePath: string, targetPath: string) {
  await writeOpfsFile(targetPath, await getOpfsFile(sourcePath));
}

async function removePath(path: string) {
  await ignoreMissing(
    getOpfsDirectory(getParentDirectory(path)).then(directory =>
      directory.removeEntry(getBaseName(path), { recursive: true }),
    ),
  );
}

async function createDirectory(path: string) {
  await getOpfsDirectory(path, { create: true });
}

/** Files in the origin private file system (OPFS), which survives a reload. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  await Promise.all([DATA_DIRECTORY, CACHE_DIRECTORY].map(createDirectory));
  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectory,
    copyFile,
    linkFile: copyFile,
    removePath,
    async listDirectory(path) {
      const directory = await ignoreMissing(getOpfsDirectory(path));
      const names = [];
      for await (const name of directory?.keys() ?? []) {
        names.push(name);
      }
      return names;
    },
    getFileSize: async path =>
      (await ignoreMissing(getOpfsFile(path)))?.size ?? null,
    readText: async path => (await getOpfsFile(path)).text(),
    writeText: writeOpfsFile,
    readBase64: async (path, maxBytes, startOffset = 0) =>
      encodeBlobAsBase64(
        (await getOpfsFile(path)).slice(startOffset).slice(0, maxBytes),
      ),
    writeBase64: async (path, base64) =>
      writeOpfsFile(path, decodeBase64(base64)),
    appendToFile: async (path, content, encoding) =>
      appendToOpfsFile(
        path,
        encoding === 'base64' ? decodeBase64(content) : content,
      ),
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await removePath(sourcePath);
    },
    async hashFile(path, algorithm) {
      const hasher = await (algorithm === 'md5' ? createMD5() : createSHA256());
      for await (const chunk of (await getOpfsFile(path)).stream()) {
        hasher.update(chunk);
      }
      return hasher.digest('hex');
    },
    async getFreeBytes() {
      if (getSimulation().storageMode !== 'normal') {
        return LOW_FREE_BYTES;
      }
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
