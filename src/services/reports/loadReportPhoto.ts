import { toAppError } from '../../domain/errors';
import type { AppServices } from '../appServices';
import { findIntactPhotoPath } from '../photos/findIntactPhotoPath';
import { runInTemporaryDirectory } from '../storage/directories';

/** Over 250 dots an inch at the printed size, at about half the bytes of the stored photo. */
const JPEG_OPTIONS = { maxEdgePx: 1200, quality: 80 };

/** Returns the photo as a JPEG in base64, or null when its file is missing or damaged. */
export async function loadReportPhoto(
  services: AppServices,
  photoId: string,
): Promise<string | null> {
  const { files, imageResizer } = services.adapters;
  try {
    const sourcePath = await findIntactPhotoPath(services, photoId);
    if (!sourcePath) {
      return null;
    }
    return await runInTemporaryDirectory(files, async directory => {
      const targetPath = `${directory}/photo.jpg`;
      // The lock allows one decode at a time.
      await services.photoStore.runExclusive(() =>
        imageResizer.resizeImage({ sourcePath, targetPath, ...JPEG_OPTIONS }),
      );
      return files.readBase64(targetPath);
    });
  } catch (error) {
    if (toAppError(error).code === 'storageFull') {
      throw error;
    }
    return null;
  }
}
