import type { TFunction } from 'i18next';
import { formatDistance } from '../../domain/location/describeLocation';
import type { Coordinates } from '../../domain/location/location';
import { hasIntersection } from '../../domain/map/bounds';
import { queryOverlayGeometry } from '../../domain/map/overlayGeometry';
import type { IndexedOverlay } from '../../domain/map/overlayIndex';
import {
  selectVisibleLabels,
  splitLabel,
  type OverlayLabel,
} from '../../domain/map/overlayLabels';
import {
  createShapePaths,
  PATH_UNITS_PER_PX,
} from '../../domain/map/shapePaths';
import {
  calculateScaleBar,
  createProjection,
  getViewportBounds,
  type Viewport,
} from '../../domain/map/viewport';
import {
  createRoute,
  createRouteLines,
  fitRouteCamera,
  listMockLabels,
  type Route,
} from '../../domain/patrol/routeLines';
import { decodeOutline } from '../../domain/patrol/trackOutline';
import type { Size } from '../../domain/pixels';
import type { DateRange } from '../../domain/time/dateRange';
import { listMapOverlays } from '../../repositories/map/mapOverlayRepository';
import { listTracks } from '../../repositories/patrol/patrolRepository';
import { MAP_COLORS } from '../../theme/mapColors';
import type { AppServices } from '../appServices';
import { loadOverlayIndex } from '../map/overlayStore';
import { escapeMarkup } from '../reports/escapeMarkup';
import { loadRouteSegments } from './trackStore';

/** Two patrols a day for a month. More routes are drawn from their outlines. */
const MAX_LOADED_TRACK_COUNT = 62;
const MAX_LABEL_COUNT = 80;
const LEGEND_LINE_HEIGHT_PX = 20;
const LEGEND_HEIGHT_PX = 48;
const LINE_HEIGHT_PX = 14;
/** Grey and thin, so that routes stand out on a black and white printer too. */
const BOUNDARY_COLOR = '#666';

async function loadRoutes(
  services: AppServices,
  dateRange: DateRange,
): Promise<Route[]> {
  const tracks = await listTracks(services.database, dateRange);
  const routes: Route[] = [];
  for (const track of tracks) {
    const segments =
      tracks.length <= MAX_LOADED_TRACK_COUNT
        ? await loadRouteSegments(services, track)
        : decodeOutline(track.outline);
    if (segments.length > 0) {
      routes.push(createRoute(segments, track.isMocked));
    }
  }
  return routes;
}

async function loadVisibleOverlays(
  services: AppServices,
  viewport: Viewport,
): Promise<IndexedOverlay[]> {
  const overlays: IndexedOverlay[] = [];
  for (const overlay of await listMapOverlays(services.database)) {
    // The map names a damaged overlay; it must not stop a report.
    const index =
      overlay.isVisible &&
      hasIntersection(overlay.bounds, getViewportBounds(viewport)) &&
      (await loadOverlayIndex(services, overlay).catch(() => null));
    if (index) {
      overlays.push({ ...overlay, index });
    }
  }
  return overlays;
}

function drawLines(
  lines: Coordinates[][],
  viewport: Viewport,
  color: string,
  widthPx: number,
): string {
  const paths = createShapePaths({ polygons: [], lines }, viewport, widthPx);
  return paths
    ? `<path d="${paths.strokePath}" transform="scale(${1 / PATH_UNITS_PER_PX})" fill="none" stroke="${color}" stroke-width="${widthPx * PATH_UNITS_PER_PX}" stroke-linejoin="round"/>`
    : '';
}

function drawLabels(
  labels: readonly OverlayLabel[],
  viewport: Viewport,
): string {
  const { toPoint } = createProjection(viewport);
  const elements = labels.map(({ hasDot, coordinates, name }) => {
    const { x, y } = toPoint(coordinates);
    const lines = splitLabel(name).map(
      (line, index) =>
        `<text y="${(index + Number(hasDot)) * LINE_HEIGHT_PX}">${escapeMarkup(line)}</text>`,
    );
    return `<g transform="translate(${Math.round(x)} ${Math.round(y)})">${hasDot ? '<circle r="2.5"/>' : ''}${lines.join('')}</g>`;
  });
  return `<g text-anchor="middle" stroke="#fff" stroke-width="3" stroke-linejoin="round" paint-order="stroke">${elements.join('')}</g>`;
}

function drawLegend(
  viewport: Viewport,
  { hasDashes, mockedCount }: { hasDashes: boolean; mockedCount: number },
  t: TFunction,
): string {
  const { distanceM, widthPx } = calculateScaleBar(viewport);
  const barWidthPx = Math.round(widthPx);
  const note = `${hasDashes ? t('patrol.dashedLine') : ''} ${t('patrol.northIsUp')}`;
  return (
    `<g transform="translate(1 ${viewport.height + LEGEND_LINE_HEIGHT_PX})">` +
    `<path d="M0 -7V0H${barWidthPx}V-7" fill="none" stroke="#000"/>` +
    `<text x="${barWidthPx + 6}">${formatDistance(distanceM, t)}</text>` +
    (mockedCount > 0
      ? `<text y="${LEGEND_LINE_HEIGHT_PX}" font-weight="bold">${t('patrol.mockedRoutes', { count: mockedCount })}</text>`
      : '') +
    `<text x="${viewport.width - 2}" text-anchor="end">${note.trim()}</text></g>`
  );
}

/**
 * Returns an SVG of the routes in dateRange over the visible overlays, or null without a route.
 * It fills the width of its container. size is the map's, in CSS pixels; a legend lies below it.
 */
export async function drawRouteMap(
  services: AppServices,
  dateRange: DateRange,
  size: Size,
  t: TFunction,
): Promise<string | null> {
  const routes = await loadRoutes(services, dateRange);
  if (routes.length === 0) {
    return null;
  }
  const { width, height } = size;
  const viewport = { ...size, ...fitRouteCamera(routes, size) };
  const overlays = await loadVisibleOverlays(services, viewport);
  const { lines, dashes } = createRouteLines(routes, viewport);
  const mockLabels = listMockLabels(routes, viewport, t);
  const { strokeColor } = MAP_COLORS.light.route;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="100%" viewBox="0 0 ${width} ${height + LEGEND_HEIGHT_PX}" font-size="11">` +
    // The inner element clips the map.
    `<svg width="${width}" height="${height}">` +
    drawLines(
      queryOverlayGeometry(overlays, viewport).lines,
      viewport,
      BOUNDARY_COLOR,
      0.6,
    ) +
    drawLines(lines, viewport, strokeColor, 2) +
    drawLines(dashes, viewport, strokeColor, 1.2) +
    drawLabels(
      selectVisibleLabels(overlays, viewport, MAX_LABEL_COUNT),
      viewport,
    ) +
    `<g font-weight="bold">${drawLabels(mockLabels, viewport)}</g>` +
    `<rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" fill="none" stroke="#000"/></svg>` +
    `${drawLegend(viewport, { hasDashes: dashes.length > 0, mockedCount: mockLabels.length }, t)}</svg>`
  );
}
