import { loadPhotoChecksum } from '../../repositories/photoChecksumRepository';
import type { AppServices } from '../appServices';

/**
 * Returns the path of photoId, or null when its file is missing or differs from its checksum.
 * Decoders report no error for a truncated JPEG; they draw the part that exists.
 */
export async function findIntactPhotoPath(
  { adapters: { files }, database, photoStore }: AppServices,
  photoId: string,
): Promise<string | null> {
  const path = photoStore.getPhotoPath(photoId);
  if (!(await files.getFileSize(path))) {
    return null;
  }
  const expectedSha256 = await loadPhotoChecksum(database, photoId);
  // A photo without a checksum was written a moment ago, and its draft is still pending.
  const isIntact =
    expectedSha256 === null ||
    expectedSha256 === (await files.hashFile(path, 'sha256'));
  return isIntact ? path : null;
}
