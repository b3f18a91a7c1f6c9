import type { FileSystem } from '../../adapters/files';
import { AppError } from '../../domain/errors';
import {
  BYTES_PER_MEGABYTE,
  MIN_FREE_MEGABYTES,
} from '../../domain/photos/photo';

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

/** Rejects with `storageFull` when one more photo could leave no room to save its record. */
export async function assertSpaceForPhoto(files: FileSystem): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < MIN_FREE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError(
      'storageFull',
      `freeBytes must be at least ${MIN_FREE_MEGABYTES} MB, received ${freeBytes}`,
    );
  }
}
