import { AppError } from '../domain/errors';
import type { Photo } from '../domain/photo';
import { getLocalDate, getLocalTime } from '../domain/time/dateTime';
import type { AppServices } from '../services/appServices';
import { findIntactPhotoPath } from '../services/photos/findIntactPhotoPath';
import { createTemporaryDirectory } from '../services/storage/directories';

/** Opens the share sheet with a copy of photo, which the next start-up removes. */
export async function sharePhoto(
  services: AppServices,
  photo: Photo,
): Promise<void> {
  const { files, documents } = services.adapters;
  const sourcePath = await findIntactPhotoPath(services, photo.id);
  if (!sourcePath) {
    throw new AppError(
      'photoDamaged',
      `The file of photo ${photo.id} is missing or damaged`,
    );
  }
  const time = getLocalTime(photo.takenAt).replace(':', '');
  const directory = await createTemporaryDirectory(files);
  const path = `${directory}/van-nondh-${getLocalDate(photo.takenAt)}-${time}.jpg`;
  await files.copyFile(sourcePath, path);
  await documents.shareFiles([{ path, mimeType: 'image/jpeg' }]);
}
