import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRootDirectory } from '../support/openTestServices';

export function writeTestFile(bytes) {
  const path = `${createRootDirectory()}/backup.zip`;
  writeFileSync(path, bytes);
  return path;
}

/** Reads a zip with a library that the app's adapters do not use. JSON entries are parsed. */
export function readZipEntries(archivePath) {
  return Object.fromEntries(
    Object.entries(unzipSync(new Uint8Array(readFileSync(archivePath)))).map(
      ([path, bytes]) => [
        path,
        path.endsWith('.json') ? JSON.parse(strFromU8(bytes)) : bytes,
      ],
    ),
  );
}

/** Writes a deflated zip. A value that is not binary becomes JSON. */
export function writeZipEntries(entries) {
  const encodedEntries = Object.entries(entries).map(([path, value]) => [
    path,
    new Uint8Array(
      ArrayBuffer.isView(value) ? value : strToU8(JSON.stringify(value)),
    ),
  ]);
  return writeTestFile(zipSync(Object.fromEntries(encodedEntries)));
}
