import type { MapAdapters } from '../../../src/adapters/map';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export async function createBrowserMapAdapters(
  _platform: PlatformAdapters,
): Promise<MapAdapters> {
  return {};
}
