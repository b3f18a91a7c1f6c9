import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import { dirname, resolve } from 'node:path';

function readEntries(archivePath) {
  const reader = new Uint8ArrayReader(
    new Uint8Array(fs.readFileSync(archivePath)),
  );
  return new ZipReader(reader, {
    filenameValidation: 'tolerant',
    checkCrc32: true,
    useWebWorkers: false,
  }).getEntries();
}

/**
 * The native module below react-native-zip-archive's own JavaScript. It follows
 * RNZipArchiveModule.java: it writes directory entries, and adds to an existing archive.
 */
export const fakeZipArchiveModule = {
  addListener() {},
  removeListeners() {},
  async cancel() {},
  async zipFolder(directory, archivePath, compressionLevel) {
    const entries = fs.existsSync(archivePath)
      ? unzipSync(fs.readFileSync(archivePath))
      : {};
    for (const path of fs.readdirSync(directory, { recursive: true })) {
      const isDirectory = fs.statSync(`${directory}/${path}`).isDirectory();
      entries[isDirectory ? `${path}/` : path] = new Uint8Array(
        isDirectory ? [] : fs.readFileSync(`${directory}/${path}`),
      );
    }
    fs.writeFileSync(
      archivePath,
      zipSync(entries, { level: compressionLevel < 0 ? 6 : compressionLevel }),
    );
    return archivePath;
  },
  listContents: async archivePath =>
    (await readEntries(archivePath)).map(entry => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      compressedSize: entry.compressedSize,
      isDirectory: entry.directory,
      isEncrypted: entry.encrypted,
    })),
  async unzip(archivePath, directory, _charset, selectedPaths) {
    const entries = (await readEntries(archivePath)).filter(
      entry =>
        !entry.directory &&
        selectedPaths.some(path => `${entry.filename}/`.startsWith(`${path}/`)),
    );
    if (entries.length === 0) {
      throw new Error(
        'None of the requested entries were found in the archive',
      );
    }
    for (const entry of entries) {
      const path = resolve(directory, entry.filename);
      if (!path.startsWith(`${directory}/`)) {
        throw new Error(`ERR_UNSAFE_PATH: ${entry.filename}`);
      }
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, await entry.getData(new Uint8ArrayWriter()));
    }
    return directory;
  },
};
