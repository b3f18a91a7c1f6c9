import type { PhotoAdapters } from '../../../src/adapters/photos';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export function createNodePhotoAdapters(
  _platform: PlatformAdapters,
): PhotoAdapters {
  return {};
}
