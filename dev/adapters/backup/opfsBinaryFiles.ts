import {
  appendToOpfsFile,
  createOpfsWritable,
  getOpfsDirectory,
  getOpfsFile,
} from '../opfs';
import type { BinaryFiles } from './binaryFiles';

async function listFilesRecursively(directory: string): Promise<string[]> {
  let paths: string[] = [];
  for await (const { kind, name } of (
    await getOpfsDirectory(directory)
  ).values()) {
    if (kind === 'file') {
      paths.push(name);
    } else {
      const childPaths = await listFilesRecursively(`${directory}/${name}`);
      paths = paths.concat(childPaths.map(path => `${name}/${path}`));
    }
  }
  return paths;
}

export const opfsBinaryFiles: BinaryFiles = {
  listFilesRecursively,
  createWritable: createOpfsWritable,
  async readBytes(path, startOffset, endOffset) {
    const file = await getOpfsFile(path);
    return new Uint8Array(
      await file.slice(startOffset, endOffset).arrayBuffer(),
    );
  },
  appendBytes: appendToOpfsFile,
};
