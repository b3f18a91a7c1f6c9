import type { LocationAdapters } from '../../../src/adapters/location';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export function createNodeLocationAdapters(
  _platform: PlatformAdapters,
): LocationAdapters {
  return {};
}
