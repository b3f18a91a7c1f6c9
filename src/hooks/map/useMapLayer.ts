import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../context/ServicesContext';
import type { MapLayer } from '../../domain/map/mapLayer';
import {
  loadMapLayer,
  writeMapLayer,
} from '../../repositories/mapLayerRepository';

const QUERY_KEY = ['mapLayer'];

/** Returns the layer that the user chose last, which is undefined while it loads. */
export function useMapLayer() {
  const { preferences } = useAdapters();
  const queryClient = useQueryClient();
  const { data: layer } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadMapLayer(preferences),
    staleTime: 'static',
  });
  function saveLayer(newLayer: MapLayer) {
    queryClient.setQueryData(QUERY_KEY, newLayer);
    // With full storage the choice still applies until the map is closed.
    writeMapLayer(preferences, newLayer).catch(() => undefined);
  }
  return [layer, saveLayer] as const;
}
