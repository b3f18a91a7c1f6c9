import { useAdapters } from '../../context/ServicesContext';
import type { MapLayer } from '../../domain/map/mapLayer';
import type { Viewport } from '../../domain/map/viewport';
import { useMapLayer } from './useMapLayer';
import { useTileStatus } from './useTileStatus';

export type BaseLayer = ReturnType<typeof useBaseLayer>;

/** Returns the layer to draw: the chosen one, or the offline map when tiles are unavailable. */
export function useBaseLayer(viewport: Viewport) {
  const TileMap = useAdapters().getTileMap();
  const [savedLayer, saveLayer] = useMapLayer();
  const chosenLayer = TileMap ? savedLayer : 'offline';
  const needsTiles = chosenLayer !== undefined && chosenLayer !== 'offline';
  const { status, attemptNumber, retryTiles, markTilesLoaded } = useTileStatus(
    needsTiles,
    viewport,
  );
  const hasFailed = needsTiles && status === 'failed';
  /** Undefined while the saved choice loads. */
  const layer = hasFailed ? 'offline' : chosenLayer;
  return {
    layer,
    TileMap,
    hasFailed,
    rendererKey: `${layer}/${attemptNumber}`,
    markTilesLoaded,
    selectLayer(newLayer: MapLayer) {
      saveLayer(newLayer);
      if (newLayer !== layer) {
        retryTiles();
      }
    },
  };
}
