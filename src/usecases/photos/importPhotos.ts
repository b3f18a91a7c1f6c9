import type { ImagePicker } from '../../adapters/photos';
import type { PickedFile } from '../../adapters/platform';
import { AppError, toAppError } from '../../domain/errors';
import { MAX_PHOTO_COUNT, type Photo } from '../../domain/photos/photo';
import type { TaskControls } from '../../domain/tasks/task';
import type { AppServices } from '../../services/appServices';
import { importPhotoFile } from '../../services/photos/importPhotoFile';
import { assertSpaceForPhoto } from '../../services/storage/assertFreeSpace';
import { runInTemporaryDirectory } from '../../services/storage/directories';

export interface ImportProgress {
  fileIndex: number;
  fileCount: number;
}

/** After an abort, onPhoto is not called. */
interface PhotoImportInput extends TaskControls<ImportProgress> {
  pickImages: ImagePicker;
  /** How many more photos the record can hold. */
  maxCount: number;
  /** Called as each photo is stored, so that a kill loses none that were already imported. */
  onPhoto(photo: Photo): void;
}

async function importFiles(
  services: AppServices,
  pickedFiles: PickedFile[],
  { maxCount, onPhoto, onProgress, signal }: PhotoImportInput,
): Promise<AppError[]> {
  const errors: AppError[] = [];
  let addedCount = 0;
  for (const [fileIndex, file] of pickedFiles.entries()) {
    const skippedCount = pickedFiles.length - fileIndex;
    if (addedCount >= maxCount) {
      const values = { skippedCount, limit: MAX_PHOTO_COUNT };
      return [
        ...errors,
        new AppError('photoLimitExceeded', `maxCount is ${maxCount}`, values),
      ];
    }
    onProgress?.({ fileIndex, fileCount: pickedFiles.length });
    try {
      const photo = await importPhotoFile(services, file);
      if (signal?.aborted) {
        await services.fileStore.deleteUnreferencedFiles([photo.id]);
        return [
          new AppError('photoImportInterrupted', 'signal was aborted', {
            skippedCount,
          }),
        ];
      }
      onPhoto(photo);
      addedCount++;
    } catch (error) {
      const { code, message, values } = toAppError(error, 'photoUnreadable');
      errors.push(
        new AppError(code, message, { ...values, fileName: file.fileName }),
      );
      if (code === 'storageFull') {
        break;
      }
    }
  }
  return errors;
}

/** Opens a picker and imports the chosen files one at a time. Returns why any was not added. */
export async function importPhotos(
  services: AppServices,
  input: PhotoImportInput,
): Promise<AppError[]> {
  const { files } = services.adapters;
  try {
    await assertSpaceForPhoto(files);
    return await runInTemporaryDirectory(files, async outputDirectory =>
      importFiles(
        services,
        await input.pickImages({ maxCount: input.maxCount, outputDirectory }),
        input,
      ),
    );
  } catch (error) {
    return [toAppError(error, 'galleryUnavailable')];
  }
}
