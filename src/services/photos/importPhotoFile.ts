import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem } from '../../adapters/files';
import type { PickedFile } from '../../adapters/platform';
import { AppError } from '../../domain/errors';
import {
  type Photo,
  type PhotoOrigin,
  BYTES_PER_MEGABYTE,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_MEGAPIXELS,
  STORED_JPEG_OPTIONS,
} from '../../domain/photos/photo';
import { toDateTime } from '../../domain/time/dateTime';
import type { AppServices } from '../appServices';
import { assertSpaceForPhoto } from '../storage/assertFreeSpace';
import {
  readExifLocation,
  readExifTime,
  readPixelCount,
} from './readImageTags';

const JPEG_BASE64_PREFIX = '/9j/';
const JPEG_HEADER_BYTES = 256 * 1024;
/** Bounds the memory that one read takes; a 50-megapixel HEIC is about 8 MB. */
const MAX_METADATA_READ_BYTES = 12 * BYTES_PER_MEGABYTE;

/** A JPEG has its metadata at the start. WebP, PNG and HEIC can have it after the pixels. */
async function readMetadataBytes(files: FileSystem, path: string) {
  const headerBase64 = await files.readBase64(path, JPEG_HEADER_BYTES);
  return fromBase64(
    headerBase64.startsWith(JPEG_BASE64_PREFIX)
      ? headerBase64
      : await files.readBase64(path, MAX_METADATA_READ_BYTES),
  );
}

/** Adds a resized copy of a picked file to the file store, with its EXIF coordinates and time. */
export async function importPhotoFile(
  { adapters: { files, imageResizer }, fileStore }: AppServices,
  { path }: PickedFile,
): Promise<Photo> {
  await assertSpaceForPhoto(files);
  const sizeBytes = path && (await files.getFileSize(path));
  if (!path || !sizeBytes) {
    throw new Error('The picked file is empty or was not copied');
  }
  if (sizeBytes > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError('photoFileTooLarge', `sizeBytes is ${sizeBytes}`, {
      limit: MAX_IMPORT_MEGABYTES,
    });
  }
  const bytes = await readMetadataBytes(files, path);
  const pixelCount = readPixelCount(bytes) ?? 0;
  if (pixelCount > MAX_IMPORT_MEGAPIXELS * 1e6) {
    throw new AppError('photoTooManyPixels', `pixelCount is ${pixelCount}`, {
      limit: MAX_IMPORT_MEGAPIXELS,
    });
  }
  const captureTime = readExifTime(bytes);
  const origin: PhotoOrigin = {
    ...(readExifLocation(bytes) ?? { lat: null, lng: null }),
    takenAt: captureTime ?? toDateTime(new Date()),
    timeSource: captureTime ? 'capture' : 'import',
    source: 'gallery',
  };
  const file = await fileStore.addFile('photo', targetPath =>
    imageResizer.resizeImage({
      sourcePath: path,
      targetPath,
      ...STORED_JPEG_OPTIONS,
    }),
  );
  return { ...file, ...origin };
}
