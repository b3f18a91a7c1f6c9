import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { BaseMap } from '../../domain/map/baseMap';
import type { Viewport } from '../../domain/map/viewport';

export function useBaseMaps() {
  const { baseMapStore } = useServices();
  return useQuery({
    queryKey: ['baseMaps'],
    queryFn: baseMapStore.listBaseMaps,
  });
}

/** The images of the previous viewport stay until the new ones have loaded. */
export function useTileImages(baseMap: BaseMap, viewport: Viewport) {
  const { baseMapStore } = useServices();
  return useQuery({
    queryKey: ['tileImages', baseMap.id, viewport],
    queryFn: () => baseMapStore.loadTileImages(baseMap, viewport),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    structuralSharing: false,
  }).data;
}
