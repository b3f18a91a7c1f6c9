import type { PhotoAdapters } from '../../../src/adapters/photos';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { resizeImageOnCanvas } from './resizeImageOnCanvas';

export async function createBrowserPhotoAdapters(
  _platform: PlatformAdapters,
): Promise<PhotoAdapters> {
  return { imageResizer: { resizeImage: resizeImageOnCanvas } };
}
