import type { MapAdapters } from '../../map';
import { getBaseName, getParentDirectory } from '../../paths';
import type { PlatformAdapters } from '../../platform';
import { getBuildConfig } from '../buildConfig';
import { openNitroConnection } from '../createNativeSqlDriver';
import { GoogleTileMap } from './GoogleTileMap';
import { watchCompass } from './watchCompass';

export function createNativeMapAdapters({
  files,
}: PlatformAdapters): MapAdapters {
  return {
    // The SDK crashes or stays grey when it is mounted without a key.
    getTileMap: () => (getBuildConfig().mapsApiKey ? GoogleTileMap : null),
    openTileDatabase: async path =>
      openNitroConnection(
        getBaseName(path),
        getParentDirectory(path).slice(files.dataDirectory.length + 1),
      ),
    // The call defers loading the library, which start-up does not need.
    watchCompass: onHeading => watchCompass(onHeading),
  };
}
