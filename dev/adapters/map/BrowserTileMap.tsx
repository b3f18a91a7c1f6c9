import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { TileMapProps } from '../../../src/adapters/map';
import { GestureMap } from '../../../src/components/map/GestureMap';
import {
  formatTile,
  getTileFrame,
  getVisibleRange,
  listTiles,
} from '../../../src/domain/map/tiles';
import {
  expandViewport,
  type Viewport,
} from '../../../src/domain/map/viewport';
import { downloadTiles, loadCachedTileIds } from './tileCache';

const TILE_COLORS = {
  light: {
    land: '#F1EEE4',
    forest: '#CFE6C3',
    river: '#A5CFEE',
    road: '#FFFFFF',
  },
  dark: {
    land: '#1F2A37',
    forest: '#1C3A32',
    river: '#17405F',
    road: '#435064',
  },
  satellite: {
    land: '#5B5A3A',
    forest: '#2F4A2A',
    river: '#27454F',
    road: '#948A6C',
  },
};

function layOutTiles(viewport: Viewport, layer: string) {
  return listTiles(getVisibleRange(viewport, Math.round(viewport.zoom))).map(
    tile => {
      const { left, top, width } = getTileFrame(tile, viewport);
      return {
        id: `${layer}/${formatTile(tile)}`,
        transform: `translate(${left} ${top}) scale(${width / 100})`,
      };
    },
  );
}

/** Stands in for the Google map with tiles that are drawn locally. It contacts no host. */
export function BrowserTileMap({
  layer,
  colorScheme,
  onReady,
  onTilesLoaded,
  ...rendererProps
}: TileMapProps) {
  const { viewport } = rendererProps;
  const [cachedIds, setCachedIds] = useState(loadCachedTileIds);
  const tiles = useMemo(
    () => layOutTiles(expandViewport(viewport), layer),
    [viewport, layer],
  );
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  // Like the Android SDK, it reports only the first complete view.
  const hasReportedRef = useRef(false);
  const reportTilesLoaded = useEffectEvent(onTilesLoaded);
  useEffect(() => {
    const missingIds = tiles
      .map(({ id }) => id)
      .filter(id => !cachedIds.has(id));
    if (missingIds.length > 0) {
      return downloadTiles(missingIds, () => setCachedIds(loadCachedTileIds()));
    }
    if (!hasReportedRef.current) {
      hasReportedRef.current = true;
      reportTilesLoaded();
    }
  }, [tiles, cachedIds]);

  const colors = TILE_COLORS[layer === 'road' ? colorScheme : layer];
  return (
    <GestureMap {...rendererProps} testID="map-tiles">
      <svg aria-hidden width="100%" height="100%">
        {tiles
          .filter(({ id }) => cachedIds.has(id))
          .map(({ id, transform }) => (
            <g key={id} transform={transform} data-testid={`map-tile-${layer}`}>
              <rect width={100.5} height={100.5} fill={colors.land} />
              <path
                d="M45 12q30-14 44 8t-10 30-38-8 4-30"
                fill={colors.forest}
              />
              <path
                d="M0 75q25-16 50 0t50 0"
                fill="none"
                stroke={colors.river}
                strokeWidth={2}
              />
              <path
                d="M22 0q14 25 0 50t0 50"
                fill="none"
                stroke={colors.road}
                strokeWidth={2}
              />
            </g>
          ))}
      </svg>
    </GestureMap>
  );
}
