import { toAppError } from '../domain/errors';
import type { Size } from '../domain/images/imageSize';
import type { Stamp } from '../domain/images/stamp';
import type { Photo } from '../domain/photo';
import type { AppServices } from '../services/appServices';
import { assertSpaceForPhoto } from '../services/photos/assertSpaceForPhoto';
import type { PhotoStamper } from '../services/photos/loadPhotoStamper';
import { runInTemporaryDirectory } from '../services/storage/directories';

export interface CaptureInput {
  /** Writes the camera's frame, and returns the preview's size as the phone was held. */
  captureFrame(targetPath: string): Promise<Size>;
  stampPhoto: PhotoStamper;
  stamp: Stamp;
}

/** Adds the cropped and stamped frame to the photo store. The unstamped frame is never kept. */
export async function captureStampedPhoto(
  { adapters: { files }, photoStore }: AppServices,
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
    return await photoStore.addPhoto(stamp.origin, path =>
      files.writeBase64(path, jpegBase64),
    );
  } catch (error) {
    throw toAppError(error, 'photoCaptureFailed');
  }
}
