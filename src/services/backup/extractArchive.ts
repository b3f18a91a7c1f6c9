import type { Adapters } from '../../adapters';
import type { Zip } from '../../adapters/backup';
import {
  isPhotoEntryPath,
  PHOTO_DIRECTORY_PATH,
} from '../../domain/backup/archiveLayout';
import type { BackupTask } from '../../domain/backup/backupTask';
import { AppError, toAppError } from '../../domain/errors';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { throwIfCancelled } from '../tasks/cancellation';

/** With less free space than this, a failed extraction is attributed to the disk. */
const MIN_FREE_BYTES = 4e6;

type ExtractionParameters = Parameters<Zip['extractEntries']>;

/** Returns false when an entry is unreadable. Rejects on cancellation and on a full disk. */
async function tryExtraction(
  { files, zip }: Adapters,
  ...parameters: ExtractionParameters
): Promise<boolean> {
  try {
    await zip.extractEntries(...parameters);
    return true;
  } catch (error) {
    throwIfCancelled(parameters[3]?.signal);
    if (toAppError(error).code === 'storageFull') {
      throw error;
    }
    // The zip library's message does not always name a full disk.
    await assertFreeSpace(files, MIN_FREE_BYTES);
    return false;
  }
}

export async function extractRequiredEntries(
  adapters: Adapters,
  ...parameters: ExtractionParameters
): Promise<void> {
  if (!(await tryExtraction(adapters, ...parameters))) {
    throw new AppError(
      'archiveDamaged',
      `Cannot extract ${parameters[1].join()}`,
    );
  }
}

/** Extracts every readable photo. The caller finds the others by their size and hash. */
export async function extractPhotos(
  adapters: Adapters,
  archivePath: string,
  outputDirectory: string,
  { signal, onProgress }: BackupTask,
): Promise<void> {
  // The library stops at the first entry with a wrong CRC, so bisection isolates each such entry.
  async function extractByBisection(
    entryPaths: readonly string[],
  ): Promise<void> {
    const isExtracted = await tryExtraction(
      adapters,
      archivePath,
      entryPaths,
      outputDirectory,
      { signal },
    );
    if (!isExtracted && entryPaths.length > 1) {
      const middleIndex = Math.ceil(entryPaths.length / 2);
      await extractByBisection(entryPaths.slice(0, middleIndex));
      await extractByBisection(entryPaths.slice(middleIndex));
    }
  }

  const isComplete = await tryExtraction(
    adapters,
    archivePath,
    [PHOTO_DIRECTORY_PATH],
    outputDirectory,
    {
      signal,
      onProgress: fraction => onProgress?.({ phase: 'unpacking', fraction }),
    },
  );
  if (!isComplete) {
    const entries = await adapters.zip.listEntries(archivePath);
    await extractByBisection(
      entries.map(({ path }) => path).filter(isPhotoEntryPath),
    );
  }
}
