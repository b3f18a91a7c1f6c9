import { toAppError } from '../../domain/errors';
import type { Photo } from '../../domain/photos/photo';
import type { Stamp } from '../../domain/photos/stamp';
import type { Size } from '../../domain/pixels';
import type { AppServices } from '../../services/appServices';
import type { PhotoStamper } from '../../services/photos/loadPhotoStamper';
import { assertSpaceForPhoto } from '../../services/storage/assertFreeSpace';
import { runInTemporaryDirectory } from '../../services/storage/directories';

export interface CaptureInput {
  /** Writes the camera's frame, and returns the preview's size as the phone was held. */
  captureFrame(targetPath: string): Promise<Size>;
  stampPhoto: PhotoStamper;
  stamp: Stamp;
}

/** Adds the cropped and stamped frame to the file store. The unstamped frame is never kept. */
export async function captureStampedPhoto(
  { adapters: { files }, fileStore }: AppServices,
  { captureFrame, stampPhoto, stamp }: CaptureInput,
): Promise<Photo> {
  try {
    await assertSpaceForPhoto(files);
    const jpegBase64 = await runInTemporaryDirectory(files, async directory => {
      const framePath = `${directory}/frame.jpg`;
      const previewSize = await captureFrame(framePath);
      return stampPhoto(
        await files.readBase64(framePath),
        previewSize,
        stamp.text,
      );
    });
    const file = await fileStore.addFile('photo', path =>
      files.writeBase64(path, jpegBase64),
    );
    return { ...file, ...stamp.origin };
  } catch (error) {
    throw toAppError(error, 'photoCaptureFailed');
  }
}
