import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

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

function resolveStreamPath(path) {
  return Platform.OS === 'android' ? fileURLToPath(`file://${path}`) : path;
}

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
    getFSInfo() {
      const { bfree, bsize } = fs.statfsSync(fakeDisk.rootDirectory);
      return { freeSpace: bfree * bsize };
    },
  }),
);

/** Follows ReactNativeBlobUtilFS.java and .mm. A write overwrites and creates parents. */
export const fakeBlobUtil = {
  fs: createNativeMethods({
    ls: fs.readdirSync,
    readFile: fs.readFileSync,
    writeFile(path, content, encoding) {
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, fakeDisk.isFull ? '' : content, encoding);
      if (fakeDisk.isFull) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
    },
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
        fs.readFileSync(sourcePath).subarray(start, end),
      ),
    hash: (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  }),
};
