import { useQueries } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { hasIntersection, type Bounds } from '../../domain/map/bounds';
import {
  createOverlayIndex,
  type OverlayIndex,
} from '../../domain/map/overlayIndex';
import {
  listMapOverlays,
  loadMapOverlay,
} from '../../repositories/mapOverlayRepository';
import { yieldToUi } from '../../services/tasks/yieldToUi';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Keeps an index while the user goes back and forth between the map and a form. */
const INDEX_LIFETIME_MS = 10 * 60_000;

export function useMapOverlays() {
  return useDatabaseQuery('mapOverlays', listMapOverlays);
}

function listLoadedIndexes(
  results: { data?: OverlayIndex | null }[],
): OverlayIndex[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** Loads the visible overlays that intersect bounds and have at most maxVertexCount vertices. */
export function useOverlayIndexes(
  bounds: Bounds,
  maxVertexCount: number,
): OverlayIndex[] {
  const { database } = useServices();
  const { data: summaries = [] } = useMapOverlays();
  return useQueries({
    queries: summaries
      .filter(
        summary =>
          summary.isVisible &&
          summary.vertexCount <= maxVertexCount &&
          hasIntersection(summary.bounds, bounds),
      )
      .map(({ id }) => ({
        queryKey: ['mapOverlayIndex', id],
        async queryFn() {
          const overlay = await loadMapOverlay(database, id);
          await yieldToUi();
          return overlay && createOverlayIndex(overlay.geoJson);
        },
        // The geometry of an id never changes, so invalidation must not rebuild its index.
        staleTime: 'static' as const,
        gcTime: INDEX_LIFETIME_MS,
        structuralSharing: false,
      })),
    combine: listLoadedIndexes,
  });
}
