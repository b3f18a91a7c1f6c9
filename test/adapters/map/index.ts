import type { MapAdapters } from '../../../src/adapters/map';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export function createNodeMapAdapters(
  _platform: PlatformAdapters,
): MapAdapters {
  return {};
}
