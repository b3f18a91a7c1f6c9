import type { Adapters } from '../../adapters';
import { AppError, type ErrorCode } from '../../domain/errors';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { runInTemporaryDirectory } from '../storage/directories';

interface PickFileOptions<Result> {
  /** The code of a failed copy. */
  unreadableCode: ErrorCode;
  /** Throws when the task cannot take a file of sizeBytes. */
  assertSize?(sizeBytes: number): void;
  processFile(file: { fileName: string; path: string }): Promise<Result>;
}

/**
 * Lets the user pick a task's input, and passes a temporary copy to processFile. Returns null on cancel.
 * A file that is too large for the task or for the phone is refused before it is copied.
 */
export function runWithPickedFile<Result>(
  { documents, files }: Adapters,
  { unreadableCode, assertSize, processFile }: PickFileOptions<Result>,
): Promise<Result | null> {
  return runInTemporaryDirectory(files, async outputDirectory => {
    const [file] = await documents.pickFiles({
      kind: 'any',
      maxCount: 1,
      outputDirectory,
      async beforeCopy(sizeBytes) {
        assertSize?.(sizeBytes);
        await assertFreeSpace(files, sizeBytes);
      },
    });
    if (!file) {
      return null;
    }
    const { fileName, path } = file;
    if (path === null) {
      throw new AppError(unreadableCode, 'The picked file could not be copied');
    }
    // A provider can omit the size, or understate it.
    assertSize?.((await files.getFileSize(path)) ?? 0);
    return processFile({ fileName, path });
  });
}
