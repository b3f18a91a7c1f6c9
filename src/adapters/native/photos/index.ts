import type { PhotoAdapters } from '../../photos';
import type { PlatformAdapters } from '../../platform';

export function createNativePhotoAdapters(
  _platform: PlatformAdapters,
): PhotoAdapters {
  return {};
}
