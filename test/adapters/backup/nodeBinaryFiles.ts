import fs from 'node:fs';
import type { BinaryFiles } from '../../../dev/adapters/backup/binaryFiles';

export const nodeBinaryFiles: BinaryFiles = {
  async readBytes(path, startOffset, endOffset) {
    const bytes = new Uint8Array(Math.max(endOffset - startOffset, 0));
    const descriptor = fs.openSync(path, 'r');
    try {
      return bytes.subarray(
        0,
        fs.readSync(descriptor, bytes, 0, bytes.length, startOffset),
      );
    } finally {
      fs.closeSync(descriptor);
    }
  },
  appendBytes: async (path, bytes) => fs.appendFileSync(path, bytes),
  async createWritable(path) {
    const descriptor = fs.openSync(path, 'wx');
    return new WritableStream({
      write: chunk => fs.appendFileSync(descriptor, chunk),
      close: () => fs.closeSync(descriptor),
    });
  },
  listFilesRecursively: async directory =>
    fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(path => fs.statSync(`${directory}/${path}`).isFile()),
};
