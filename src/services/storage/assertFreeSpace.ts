import type { FileSystem } from '../../adapters/files';
import { AppError } from '../../domain/errors';

/** Covers file system overhead and the database's journal. */
const SPACE_MARGIN_FACTOR = 1.1;

/** Throws unless the phone has room for sizeBytes with a margin, and for extraBytes. */
export async function assertFreeSpace(
  files: FileSystem,
  sizeBytes: number,
  extraBytes = 0,
): Promise<void> {
  const requiredBytes = sizeBytes * SPACE_MARGIN_FACTOR + extraBytes;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'backupNeedsStorage',
      `freeBytes ${freeBytes} is less than requiredBytes ${requiredBytes}`,
      { megabytes: Math.ceil((requiredBytes - freeBytes) / 1e6) },
    );
  }
}
