import { THUMBNAIL_JPEG_OPTIONS } from '../../domain/photos/photo';
import type { AppServices } from '../appServices';
import { prepareOutputPath } from '../storage/directories';
import { throwIfCancelled } from '../tasks/cancellation';

/**
 * Returns the path of the cached thumbnail of photoId, which is created when missing, or null
 * when the photo is missing or damaged. An aborted signal drops a request that is still queued.
 */
export async function ensureThumbnail(
  { adapters: { files, imageResizer }, fileStore }: AppServices,
  photoId: string,
  signal?: AbortSignal,
): Promise<string | null> {
  const targetPath = fileStore.getThumbnailPath(photoId);
  if (await files.getFileSize(targetPath)) {
    return targetPath;
  }
  // The lock allows one decode at a time, and keeps a deletion from leaving a thumbnail behind.
  return fileStore.runExclusive(async () => {
    throwIfCancelled(signal);
    if (await files.getFileSize(targetPath)) {
      return targetPath;
    }
    const sourcePath = await fileStore.findIntactPath('photo', photoId);
    if (!sourcePath) {
      return null;
    }
    try {
      // A power cut can leave an empty file.
      await prepareOutputPath(files, targetPath);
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
