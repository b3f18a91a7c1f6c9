import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

const ANDROID_RESERVED_BYTES = 128 * 1024 * 1024;
const CONTENT_URI_PREFIX = 'content://documents/';

export const fakeDisk = { rootDirectory: '', isFull: false, excludedPaths: [] };

/** Makes each method asynchronous, and rejects with an Error of the test's own realm. */
function createNativeMethods(methods) {
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...args) => {
        try {
          return method(...args);
        } catch (error) {
          throw new Error(error.message);
        }
      },
    ]),
  );
}

export function createContentUri(path) {
  return CONTENT_URI_PREFIX + encodeURIComponent(path);
}

function resolveContentUri(uri) {
  return uri.startsWith(CONTENT_URI_PREFIX)
    ? decodeURIComponent(uri.slice(CONTENT_URI_PREFIX.length))
    : uri;
}

function resolveStreamPath(path) {
  return Platform.OS === 'android' && path.startsWith('/')
    ? fileURLToPath(`file://${path}`)
    : resolveContentUri(path);
}

function getAvailableBytes() {
  return fakeDisk.isFull ? 0 : 8e9;
}

function writeFile(path, content, encoding) {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, fakeDisk.isFull ? '' : content, encoding);
  if (fakeDisk.isFull) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

/** Follows FileAccessModule.kt. */
export const fakeFileAccess = {
  FileSystem: {
    df: async () => ({ internal_free: getAvailableBytes() }),
    symlink: async (sourcePath, linkPath) =>
      fs.symlinkSync(fs.realpathSync(sourcePath), linkPath),
  },
};

/** Follows RNFSManager.java and RNFSManager.m. Copy and move overwrite, as on Android. */
export const fakeReactNativeFs = Object.assign(
  {
    get DocumentDirectoryPath() {
      return `${fakeDisk.rootDirectory}/files`;
    },
    get CachesDirectoryPath() {
      return `${fakeDisk.rootDirectory}/cache`;
    },
  },
  createNativeMethods({
    exists: fs.existsSync,
    stat: fs.statSync,
    unlink: path => fs.rmSync(path, { recursive: true }),
    moveFile: fs.renameSync,
    copyFile: (sourcePath, targetPath) =>
      fs.copyFileSync(
        resolveStreamPath(sourcePath),
        resolveStreamPath(targetPath),
      ),
    mkdir(path, options) {
      fs.mkdirSync(path, { recursive: true });
      if (options?.NSURLIsExcludedFromBackupKey) {
        fakeDisk.excludedPaths.push(path);
      }
    },
    getFSInfo: () => ({
      freeSpace:
        getAvailableBytes() +
        (Platform.OS === 'android' ? ANDROID_RESERVED_BYTES : 0),
    }),
  }),
);

/** Follows ReactNativeBlobUtilFS.java and .mm. A write overwrites and creates parents. */
export const fakeBlobUtil = {
  fs: createNativeMethods({
    ls: fs.readdirSync,
    readFile: (path, encoding) =>
      Platform.OS === 'ios' &&
      encoding === 'utf8' &&
      !isUtf8(fs.readFileSync(path))
        ? undefined
        : fs.readFileSync(path, encoding),
    writeFile,
    cp: (source, targetPath) =>
      writeFile(targetPath, fs.readFileSync(resolveContentUri(source))),
    appendFile: (path, content, encoding) =>
      fs.appendFileSync(
        path,
        encoding === 'uri'
          ? fs.readFileSync(content)
          : Buffer.from(content, encoding),
      ),
    slice: (sourcePath, targetPath, start, end) =>
      fs.writeFileSync(
        targetPath,
        fs.readFileSync(resolveContentUri(sourcePath)).subarray(start, end),
      ),
    hash: (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  }),
};
