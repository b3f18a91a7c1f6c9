import type { MapAdapters } from '../../../src/adapters/map';
import { createNodeConnection, openSqliteFile } from '../createNodeSqlDriver';

/** Behaves like a build without a maps API key, on a phone without a compass. */
export function createNodeMapAdapters(): MapAdapters {
  return {
    getTileMap: () => null,
    openTileDatabase: async path => createNodeConnection(openSqliteFile(path)),
    watchCompass: () => () => undefined,
  };
}
