import type { MapAdapters } from '../../../src/adapters/map';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { getSimulation } from '../../controls/simulation';
import { BrowserTileMap } from './BrowserTileMap';

export async function createBrowserMapAdapters(
  _platform: PlatformAdapters,
): Promise<MapAdapters> {
  return {
    getTileMap: () =>
      getSimulation().tileMode === 'noKey' ? null : BrowserTileMap,
  };
}
