import type { LocationAdapters } from '../../../src/adapters/location';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export async function createBrowserLocationAdapters(
  _platform: PlatformAdapters,
): Promise<LocationAdapters> {
  return {};
}
