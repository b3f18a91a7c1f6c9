import type { Adapters } from '../../../adapters';
import type { ZipEntry } from '../../../adapters/backup';
import {
  assertContainedPath,
  normalizeEntries,
  sumSizeBytes,
} from '../../../domain/backup/archiveLayout';
import { AppError, toAppError } from '../../../domain/errors';
import type { TaskControls } from '../../../domain/tasks/task';
import { assertFreeSpace } from '../../storage/assertFreeSpace';
import {
  prepareOutputPath,
  runInTemporaryDirectory,
} from '../../storage/directories';
import { throwIfCancelled } from '../../tasks/cancellation';

/** The first three bytes of a zip file, `PK\x03`. */
const ZIP_SIGNATURE_BASE64 = 'UEsD';
/** With less free space than this, a failed extraction is attributed to the disk. */
const MIN_FREE_BYTES = 4e6;

export function getRootName(path: string): string {
  return path.replace(/\/.*/, '');
}

async function listZipEntries(
  { files, zip }: Adapters,
  archivePath: string,
): Promise<ZipEntry[]> {
  try {
    return await zip.listEntries(archivePath);
  } catch (error) {
    const isZip =
      (await files.readBase64(archivePath, 3)) === ZIP_SIGNATURE_BASE64;
    const code = isZip ? 'archiveDamaged' : 'archiveNotRecognized';
    throw new AppError(code, String(error), {}, error);
  }
}

/** Opens a zip file. Each selected path is that of a file or a directory, relative to the archive's root. */
export async function openZipReader(adapters: Adapters, archivePath: string) {
  const { files, zip } = adapters;
  const { entries, rootPrefix, isRepacked } = normalizeEntries(
    await listZipEntries(adapters, archivePath),
  );
  entries.forEach(assertContainedPath);

  /** Rejects with `archiveDamaged` for an unreadable entry. A retry overwrites, so it needs no space. */
  async function extractEntries(
    selectedPaths: readonly string[],
    outputDirectory: string,
    { isRetry, ...controls }: TaskControls & { isRetry?: boolean } = {},
  ): Promise<void> {
    const paths = new Set(selectedPaths);
    const zipPaths = [...paths].map(path => rootPrefix + path);
    const selectedEntries = entries.filter(
      ({ path }) => paths.has(path) || paths.has(getRootName(path)),
    );

    async function extractRepacked(directory: string) {
      await zip.extractEntries(archivePath, zipPaths, directory, controls);
      for (const { path } of selectedEntries) {
        const outputPath = `${outputDirectory}/${path}`;
        await prepareOutputPath(files, outputPath);
        await files.moveFile(`${directory}/${rootPrefix}${path}`, outputPath);
      }
    }

    if (!isRetry) {
      await assertFreeSpace(files, sumSizeBytes(selectedEntries));
    }
    try {
      await (isRepacked
        ? runInTemporaryDirectory(files, extractRepacked)
        : zip.extractEntries(archivePath, zipPaths, outputDirectory, controls));
    } catch (error) {
      throwIfCancelled(controls.signal);
      if (toAppError(error).code === 'storageFull') {
        throw error;
      }
      // The zip library's message does not always name a full disk.
      await assertFreeSpace(files, MIN_FREE_BYTES);
      const message = `Cannot extract ${[...paths].join()}`;
      throw new AppError('archiveDamaged', message, {}, error);
    }
  }

  return { entries, extractEntries };
}
