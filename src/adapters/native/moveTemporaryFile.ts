import type { FileSystem } from '../files';

/** Moves a library's output file. It is removed on failure, because no sweep covers its directory. */
export async function moveTemporaryFile(
  files: FileSystem,
  temporaryPath: string,
  targetPath: string,
): Promise<void> {
  try {
    await files.moveFile(temporaryPath, targetPath);
  } catch (error) {
    await files.removePath(temporaryPath);
    throw error;
  }
}
