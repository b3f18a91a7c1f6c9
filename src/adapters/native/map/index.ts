import type { MapAdapters } from '../../map';
import type { PlatformAdapters } from '../../platform';

export function createNativeMapAdapters(
  _platform: PlatformAdapters,
): MapAdapters {
  return {};
}
