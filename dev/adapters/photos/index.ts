import type { PhotoAdapters } from '../../../src/adapters/photos';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export async function createBrowserPhotoAdapters(
  _platform: PlatformAdapters,
): Promise<PhotoAdapters> {
  return {};
}
