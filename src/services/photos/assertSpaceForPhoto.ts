import type { FileSystem } from '../../adapters/files';
import { AppError } from '../../domain/errors';
import {
  BYTES_PER_MEGABYTE,
  MIN_FREE_MEGABYTES,
} from '../../domain/images/photoLimits';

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
