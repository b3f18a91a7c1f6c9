import type { MapAdapters } from '../../map';
import type { PlatformAdapters } from '../../platform';
import { getBuildConfig } from '../buildConfig';
import { GoogleTileMap } from './GoogleTileMap';

export function createNativeMapAdapters(
  _platform: PlatformAdapters,
): MapAdapters {
  // The SDK crashes or stays grey when it is mounted without a key.
  return {
    getTileMap: () => (getBuildConfig().mapsApiKey ? GoogleTileMap : null),
  };
}
