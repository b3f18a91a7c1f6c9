import type { KeyValueStore } from '../adapters/platform';
import { MAP_LAYERS, type MapLayer } from '../domain/map/mapLayer';

const MAP_LAYER_KEY = 'mapLayer';

/** Returns the road layer when none is stored or the store is unreadable. */
export async function loadMapLayer(store: KeyValueStore): Promise<MapLayer> {
  const storedValue = await store.getItem(MAP_LAYER_KEY).catch(() => null);
  return MAP_LAYERS.find(layer => layer === storedValue) ?? 'road';
}

export function writeMapLayer(
  store: KeyValueStore,
  layer: MapLayer,
): Promise<void> {
  return store.setItem(MAP_LAYER_KEY, layer);
}
