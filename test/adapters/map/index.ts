import { createElement } from 'react';
import type { TileMapProps } from '../../../src/adapters/map';
import type { PlatformAdapters } from '../../../src/adapters/platform';

/** A host element that exposes its props, so a test can fire the map's events. */
function FakeTileMap(props: TileMapProps) {
  return createElement('TileMap', { ...props, testID: 'map-tiles' });
}

export function createNodeMapAdapters(_platform: PlatformAdapters) {
  const tileMap = { hasApiKey: false };
  return {
    tileMap,
    getTileMap: () => (tileMap.hasApiKey ? FakeTileMap : null),
  };
}
