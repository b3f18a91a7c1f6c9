import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { hasIntersection, type Bounds } from '../../domain/map/bounds';
import type { MapOverlay } from '../../domain/map/mapOverlay';
import type { IndexedOverlay } from '../../domain/map/overlayIndex';
import {
  findPlaces,
  getSearchBounds,
  type PlaceQuery,
  type ShapeMatch,
} from '../../domain/map/overlayPlaces';
import { listMapOverlays } from '../../repositories/map/mapOverlayRepository';
import type { AppServices } from '../../services/appServices';
import { loadOverlayIndex } from '../../services/map/overlayStore';
import { createStepRunner } from '../../services/tasks/createStepRunner';

const INDEX_QUERY_NAME = 'mapOverlayIndex';

/** An index is built once for each geometry file, and kept while its overlay is visible. */
function getIndexQuery(services: AppServices, overlay: MapOverlay) {
  return queryOptions({
    queryKey: [INDEX_QUERY_NAME, overlay.geometry.id],
    queryFn: () => loadOverlayIndex(services, overlay),
    staleTime: 'static',
    gcTime: Infinity,
  });
}

function getListQuery({ database }: AppServices) {
  return queryOptions({
    queryKey: ['mapOverlays'],
    async queryFn({ client }) {
      const overlays = await listMapOverlays(database);
      // Frees the index of each overlay that was hidden or removed.
      client.removeQueries({
        queryKey: [INDEX_QUERY_NAME],
        predicate: ({ queryKey, state }) =>
          state.status === 'success' &&
          !overlays.some(
            ({ isVisible, geometry }) =>
              isVisible && geometry.id === queryKey[1],
          ),
      });
      return overlays;
    },
  });
}

export function useMapOverlays() {
  return useQuery(getListQuery(useServices()));
}

/** Returns the visible overlays that intersect bounds, each as soon as its index is built. */
export function useIndexedOverlays(bounds: Bounds): IndexedOverlay[] {
  const services = useServices();
  const { data: overlays = [] } = useQuery({
    ...getListQuery(services),
    select: allOverlays =>
      allOverlays.filter(
        overlay => overlay.isVisible && hasIntersection(overlay.bounds, bounds),
      ),
    // An empty selection then causes no second render.
    placeholderData: [],
  });
  return useQueries({
    queries: overlays.map(overlay => getIndexQuery(services, overlay)),
    // The result keeps its identity while its contents are equal.
    combine: results =>
      overlays.flatMap((overlay, resultIndex) => {
        const index = results[resultIndex]?.data;
        return index ? { ...overlay, index } : [];
      }),
  });
}

/** Returns the polygons of the visible overlays that a location may lie in. */
export function usePlaces({ lat, lng, accuracyM }: PlaceQuery): ShapeMatch[] {
  const overlays = useIndexedOverlays(getSearchBounds({ lat, lng, accuracyM }));
  return useMemo(
    () => findPlaces(overlays, { lat, lng, accuracyM }),
    [overlays, lat, lng, accuracyM],
  );
}

/** Returns why overlay could not be drawn, or null. It starts no loading. */
export function useOverlayError(overlay: MapOverlay) {
  return useQuery({ ...getIndexQuery(useServices(), overlay), enabled: false })
    .error;
}

export function useOverlayColumns(overlay: MapOverlay) {
  const services = useServices();
  return useQuery({
    queryKey: ['mapOverlayColumns', overlay.geometry.id],
    async queryFn({ client, signal }) {
      const index = await client.fetchQuery(getIndexQuery(services, overlay));
      return createStepRunner({ signal })(index.listColumns());
    },
    staleTime: 'static',
  });
}
