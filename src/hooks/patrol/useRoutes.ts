import { useQueries } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { hasIntersection } from '../../domain/map/bounds';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import { createRoute, type Route } from '../../domain/patrol/routeLines';
import type { StoredTrack } from '../../domain/patrol/storedTrack';
import { decodeOutline } from '../../domain/patrol/trackOutline';
import { loadRouteSegments } from '../../services/patrol/trackStore';

/** With more routes in view, they are drawn from their outlines and no file is read. */
const MAX_DETAILED_ROUTE_COUNT = 10;

/** Returns the routes of tracks that reach into viewport. Both must keep their identity between renders. */
export function useRoutes(
  tracks: readonly StoredTrack[],
  viewport: Viewport,
): Route[] {
  const services = useServices();
  const outlines = useMemo(
    () =>
      tracks.map(track => ({
        track,
        route: createRoute(decodeOutline(track.outline), track.isMocked),
      })),
    [tracks],
  );
  const visibleOutlines = useMemo(() => {
    const bounds = getViewportBounds(viewport);
    return outlines.filter(({ route }) =>
      hasIntersection(route.bounds, bounds),
    );
  }, [outlines, viewport]);
  const isDetailed = visibleOutlines.length <= MAX_DETAILED_ROUTE_COUNT;
  const detailedRoutes = useQueries({
    queries: (isDetailed ? visibleOutlines : []).map(({ track }) => ({
      queryKey: ['route', track.id, track.startMs, track.endMs],
      queryFn: async () =>
        createRoute(await loadRouteSegments(services, track), track.isMocked),
      staleTime: 'static' as const,
    })),
    combine: useCallback(
      (results: { data?: Route }[]) => results.map(({ data }) => data),
      [],
    ),
  });
  return useMemo(
    () =>
      visibleOutlines.map(({ route }, index) => detailedRoutes[index] ?? route),
    [visibleOutlines, detailedRoutes],
  );
}
