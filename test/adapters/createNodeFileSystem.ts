import { createHash } from 'node:crypto';
import fs from 'node:fs';
import type { FileSystem } from '../../src/adapters/files';

const CHUNK_SIZE_BYTES = 1024 * 1024;

function* readChunks(path: string, maxBytes = Infinity, startOffset = 0) {
  const descriptor = fs.openSync(path, 'r');
  try {
    const endOffset = Math.min(
      fs.fstatSync(descriptor).size,
      startOffset + maxBytes,
    );
    for (
      let offset = startOffset;
      offset < endOffset;
      offset += CHUNK_SIZE_BYTES
    ) {
      const chunk = Buffer.alloc(
        Math.min(CHUNK_SIZE_BYTES, endOffset - offset),
      );
      fs.readSync(descriptor, chunk, 0, chunk.length, offset);
      yield chunk;
    }
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Uses synchronous calls, so that every promise settles under Jest's fake timers too. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const dataDirectory = `${rootDirectory}/data`;
  const cacheDirectory = `${rootDirectory}/cache`;
  fs.mkdirSync(dataDirectory, { recursive: true });
  fs.mkdirSync(cacheDirectory, { recursive: true });

  return {
    dataDirectory,
    cacheDirectory,
    async createDirectory(path) {
      fs.mkdirSync(path, { recursive: true });
    },
    listDirectory: async path =>
      fs.existsSync(path) ? fs.readdirSync(path) : [],
    getFileSize: async path =>
      fs.statSync(path, { throwIfNoEntry: false })?.size ?? null,
    readText: async path => fs.readFileSync(path, 'utf8'),
    writeText: async (path, text) =>
      fs.writeFileSync(path, text, { flag: 'wx' }),
    readBase64: async (path, maxBytes, startOffset) =>
      Buffer.concat(
        Array.from(readChunks(path, maxBytes, startOffset)),
      ).toString('base64'),
    writeBase64: async (path, base64) =>
      fs.writeFileSync(path, base64, { encoding: 'base64', flag: 'wx' }),
    appendToFile: async (path, content, encoding) =>
      fs.appendFileSync(path, content, encoding),
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL),
    linkFile: async (sourcePath, targetPath) =>
      fs.symlinkSync(fs.realpathSync(sourcePath), targetPath),
    async moveFile(sourcePath, targetPath) {
      if (fs.existsSync(targetPath)) {
        throw new Error(`EEXIST: targetPath already exists: ${targetPath}`);
      }
      fs.renameSync(sourcePath, targetPath);
    },
    removePath: async path => fs.rmSync(path, { recursive: true, force: true }),
    async hashFile(path, algorithm) {
      const hash = createHash(algorithm);
      for (const chunk of readChunks(path)) {
        hash.update(chunk);
      }
      return hash.digest('hex');
    },
    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
