import { useAdapters } from '../../context/ServicesContext';
import type { MapLayer } from '../../domain/map/mapLayer';
import type { Viewport } from '../../domain/map/viewport';
import { MAP_LAYER_ENTRY } from '../../repositories/settings/deviceStateRepository';
import { useDeviceState } from '../settings/useDeviceState';
import { useTileStatus } from './useTileStatus';

export type BaseLayer = ReturnType<typeof useBaseLayer>;

/** Returns the layer to draw: the chosen one, or the offline map when tiles are unavailable. */
export function useBaseLayer(viewport: Viewport) {
  const TileMap = useAdapters().getTileMap();
  const [savedLayer, saveLayer] = useDeviceState(MAP_LAYER_ENTRY);
  const chosenLayer = TileMap ? savedLayer : 'offline';
  const needsTiles = chosenLayer !== undefined && chosenLayer !== 'offline';
  const { attemptNumber, retryTiles, ...tileStatus } = useTileStatus(
    needsTiles,
    viewport,
  );
  /** Undefined while the saved choice loads. */
  const layer = tileStatus.hasFailed ? 'offline' : chosenLayer;
  return {
    ...tileStatus,
    layer,
    TileMap,
    rendererKey: `${layer}/${attemptNumber}`,
    selectLayer(newLayer: MapLayer) {
      saveLayer(newLayer);
      if (newLayer !== layer) {
        retryTiles();
      }
    },
  };
}
