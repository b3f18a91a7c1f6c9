import type { LocationAdapters } from '../../location';
import type { PlatformAdapters } from '../../platform';

export function createNativeLocationAdapters(
  _platform: PlatformAdapters,
): LocationAdapters {
  return {};
}
