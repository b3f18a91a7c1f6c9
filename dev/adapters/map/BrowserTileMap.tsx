import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { TileMapProps } from '../../../src/adapters/map';
import { GestureMap } from '../../../src/components/map/GestureMap';
import {
  createWorldProjection,
  expandViewport,
  WORLD_WIDTH_PX,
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

function listTiles({ center, zoom, width, height }: Viewport) {
  const tileZoom = Math.round(zoom);
  const sizePx = WORLD_WIDTH_PX * 2 ** (zoom - tileZoom);
  const centerPoint = createWorldProjection(zoom).toPoint(center);
  const left = centerPoint.x - width / 2;
  const top = centerPoint.y - height / 2;
  const tiles = [];
  for (let y = Math.floor(top / sizePx); y * sizePx < top + height; y++) {
    for (let x = Math.floor(left / sizePx); x * sizePx < left + width; x++) {
      tiles.push({
        id: `${tileZoom}/${x}/${y}`,
        transform: `translate(${x * sizePx - left} ${y * sizePx - top}) scale(${sizePx / 100})`,
      });
    }
  }
  return tiles;
}

/** Stands in for the Google map with tiles that are drawn locally. It contacts no host. */
export function BrowserTileMap({
  layer,
  colorScheme,
  onTilesLoaded,
  ...rendererProps
}: TileMapProps) {
  const { viewport } = rendererProps;
  const [cachedIds, setCachedIds] = useState(loadCachedTileIds);
  const tiles = useMemo(
    () =>
      listTiles(expandViewport(viewport)).map(tile => ({
        ...tile,
        id: `${layer}/${tile.id}`,
      })),
    [viewport, layer],
  );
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
