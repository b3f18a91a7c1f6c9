import { AppError } from '../../domain/errors';
import type { Photo } from '../../domain/photos/photo';
import { getLocalDate, getLocalTime } from '../../domain/time/dateTime';
import type { AppServices } from '../../services/appServices';
import { createTemporaryDirectory } from '../../services/storage/directories';

/** Returns dated copies of photos for the share sheet, which the next start-up removes. */
export async function copyPhotosForSharing(
  { adapters: { files }, fileStore }: AppServices,
  photos: readonly Photo[],
) {
  const directory = await createTemporaryDirectory(files);
  const sharedFiles = [];
  for (const [index, { id, takenAt }] of photos.entries()) {
    const sourcePath = await fileStore.findIntactPath('photo', id);
    if (!sourcePath) {
      throw new AppError(
        'photoDamaged',
        `The file of photo ${id} is missing or damaged`,
      );
    }
    const time = getLocalTime(takenAt).replace(':', '');
    const suffix = photos.length > 1 ? `-${index + 1}` : '';
    const path = `${directory}/van-nondh-${getLocalDate(takenAt)}-${time}${suffix}.jpg`;
    await files.copyFile(sourcePath, path);
    sharedFiles.push({ path, mimeType: 'image/jpeg' });
  }
  return sharedFiles;
}

/** Opens one share sheet with all of photos, as they are. */
export async function sharePhotos(
  services: AppServices,
  photos: readonly Photo[],
): Promise<void> {
  await services.adapters.documents.shareFiles(
    await copyPhotosForSharing(services, photos),
  );
}
