import type { MapAdapters } from '../../../src/adapters/map';
import type { PlatformAdapters } from '../../../src/adapters/platform';

/** Behaves like a build without a maps API key. */
export function createNodeMapAdapters(
  _platform: PlatformAdapters,
): MapAdapters {
  return { getTileMap: () => null };
}
