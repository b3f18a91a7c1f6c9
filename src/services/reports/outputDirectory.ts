import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../adapters/files';
import { discardPath, getTemporaryRoot } from '../storage/directories';

const DIRECTORY_PREFIX = 'report-';

/**
 * Removes the files of earlier reports, and runs writeFiles with an empty directory. Unless it
 * fails, its files stay until the next report or launch: an Android recipient reads them late.
 */
export async function runInOutputDirectory<Result>(
  files: FileSystem,
  writeFiles: (outputDirectory: string) => Promise<Result>,
): Promise<Result> {
  const root = getTemporaryRoot(files);
  for (const name of await files.listDirectory(root)) {
    if (name.startsWith(DIRECTORY_PREFIX)) {
      await files.removePath(`${root}/${name}`);
    }
  }
  const outputDirectory = `${root}/${DIRECTORY_PREFIX}${createUuid()}`;
  await files.createDirectory(outputDirectory);
  try {
    return await writeFiles(outputDirectory);
  } catch (error) {
    // A failed removal must not hide the cause.
    await discardPath(files, outputDirectory);
    throw error;
  }
}
