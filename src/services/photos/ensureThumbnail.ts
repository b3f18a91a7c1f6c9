import { getParentDirectory } from '../../adapters/paths';
import { THUMBNAIL_JPEG_OPTIONS } from '../../domain/images/photoLimits';
import type { AppServices } from '../appServices';
import { throwIfCancelled } from '../tasks/cancellation';
import { findIntactPhotoPath } from './findIntactPhotoPath';

/**
 * Returns the path of the cached thumbnail of photoId, which is created when missing, or null
 * when the photo is missing or damaged. An aborted signal drops a request that is still queued.
 */
export async function ensureThumbnail(
  services: AppServices,
  photoId: string,
  signal?: AbortSignal,
): Promise<string | null> {
  const {
    adapters: { files, imageResizer },
    photoStore,
  } = services;
  const targetPath = photoStore.getThumbnailPath(photoId);
  if (await files.getFileSize(targetPath)) {
    return targetPath;
  }
  // The lock allows one decode at a time, and keeps a deletion from leaving a thumbnail behind.
  return photoStore.runExclusive(async () => {
    throwIfCancelled(signal);
    if (await files.getFileSize(targetPath)) {
      return targetPath;
    }
    const sourcePath = await findIntactPhotoPath(services, photoId);
    if (!sourcePath) {
      return null;
    }
    try {
      await files.createDirectory(getParentDirectory(targetPath));
      // A power cut can leave an empty file.
      await files.removePath(targetPath);
      await imageResizer.resizeImage({
        sourcePath,
        targetPath,
        ...THUMBNAIL_JPEG_OPTIONS,
      });
      return targetPath;
    } catch {
      // With storage full, the photo itself is shown.
      await files.removePath(targetPath);
      return sourcePath;
    }
  });
}
