import { toAppError } from '../../domain/errors';
import type { Photo } from '../../domain/photo';
import type { AppServices } from '../appServices';
import { runInTemporaryDirectory } from '../storage/directories';

/** Over 250 dots an inch at the printed size, at about half the bytes of the stored photo. */
const MAX_EDGE_PX = 1200;
const JPEG_QUALITY = 80;

/** Returns photo as a JPEG in base64, or null when its file is missing or damaged. */
export async function loadReportPhoto(
  { adapters: { files, imageResizer }, photoStore }: AppServices,
  photo: Photo,
): Promise<string | null> {
  const sourcePath = photoStore.getPhotoPath(photo.id);
  try {
    // Decoders accept a truncated JPEG and fill in the rest, which is where the stamp is.
    if ((await files.getFileSize(sourcePath)) !== photo.sizeBytes) {
      return null;
    }
    return await runInTemporaryDirectory(files, async directory => {
      const targetPath = `${directory}/photo.jpg`;
      await imageResizer.resizeImage({
        sourcePath,
        targetPath,
        maxEdgePx: MAX_EDGE_PX,
        quality: JPEG_QUALITY,
      });
      return files.readBase64(targetPath);
    });
  } catch (error) {
    if (toAppError(error).code === 'storageFull') {
      throw error;
    }
    return null;
  }
}
