import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { MapGroup } from '../../adapters/map';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { MapFilter } from '../../domain/map/clusters';
import type { Viewport } from '../../domain/map/viewport';
import {
  createRoute,
  createRouteLines,
  listMockLabels,
  type Route,
} from '../../domain/patrol/routeLines';
import type { StoredTrack } from '../../domain/patrol/storedTrack';
import { splitSegments } from '../../domain/patrol/track';
import { usePatrol } from '../../hooks/patrol/usePatrol';
import { useRoutes } from '../../hooks/patrol/useRoutes';
import { useIsScreenActive } from '../../hooks/ui/useIsScreenActive';
import type { RouteProps } from '../../navigation/routes';
import { listTracks } from '../../repositories/patrol/patrolRepository';
import type { MapColors } from '../../theme/mapColors';
import { createLabelMarker } from '../map/createLabelMarker';

const STROKE_WIDTHS = { route: 4, pastRoute: 2 };
const DASH_WIDTH = 2.5;
const NO_TRACKS: StoredTrack[] = [];

/** Returns the lines of routes in one style, with dashes across their gaps. */
export function useRouteLineGroups(
  key: keyof typeof STROKE_WIDTHS,
  routes: readonly Route[],
  viewport: Viewport,
  colors: MapColors,
): MapGroup[] {
  return useMemo(() => {
    const { lines, dashes } = createRouteLines(routes, viewport);
    return [
      {
        key,
        markers: [],
        shapes: {
          ...colors[key],
          polygons: [],
          lines,
          strokeWidth: STROKE_WIDTHS[key],
        },
      },
      {
        key: `${key}Gap`,
        markers: [],
        shapes: {
          ...colors.routeGap,
          polygons: [],
          lines: dashes,
          strokeWidth: DASH_WIDTH,
        },
      },
    ];
  }, [key, routes, viewport, colors]);
}

/** For the Map screen: the filter's routes, below the running patrol's and the one it was opened for. */
export function useRouteGroups(
  viewport: Viewport,
  colors: MapColors,
  { recordTypes, dateRange }: MapFilter,
): MapGroup[] {
  const { t } = useFormatContext();
  const { database, patrolRecorder } = useServices();
  const selectedTrack = useRoute<RouteProps<'Map'>['route']>().params?.track;
  const isActive = useIsScreenActive();
  const patrol = usePatrol();
  // A map in a pocket must not redraw the route every ten seconds.
  const visiblePatrol = isActive ? patrol : null;
  const { data: tracks = NO_TRACKS } = useQuery({
    queryKey: ['tracks', dateRange],
    queryFn: () => listTracks(database, dateRange),
    // An empty result then does not render the map again.
    select: result => (result.length > 0 ? result : undefined),
  });
  const pastRoutes = useRoutes(
    recordTypes.includes('tourDiary') ? tracks : NO_TRACKS,
    viewport,
  );
  const selectedRoutes = useRoutes(
    useMemo(() => (selectedTrack ? [selectedTrack] : []), [selectedTrack]),
    viewport,
  );
  const routes = useMemo(
    () =>
      visiblePatrol
        ? [
            ...selectedRoutes,
            createRoute(
              splitSegments(patrolRecorder.listPoints()),
              visiblePatrol.isMocked,
            ),
          ]
        : selectedRoutes,
    [visiblePatrol, patrolRecorder, selectedRoutes],
  );
  const mockGroup = useMemo(() => {
    // The selected route is usually among pastRoutes too.
    const markersByKey = new Map(
      listMockLabels([...pastRoutes, ...routes], viewport, t)
        .map(label => createLabelMarker(label, colors.routeGap.strokeColor))
        .map(marker => [marker.key, marker]),
    );
    return { key: 'mockRoute', markers: [...markersByKey.values()] };
  }, [pastRoutes, routes, viewport, colors, t]);
  return [
    ...useRouteLineGroups('pastRoute', pastRoutes, viewport, colors),
    ...useRouteLineGroups('route', routes, viewport, colors),
    mockGroup,
  ];
}
