import type { Coordinates } from '../location/location';
import type { Point } from '../pixels';
import { RECORD_TYPES, type RecordType } from '../records/record';
import type { DateRange } from '../time/dateRange';
import type { Bounds } from './bounds';
import { clampZoom, fitCamera, MAX_ZOOM } from './camera';
import { countCells } from './cellGrid';
import {
  createProjection,
  getViewportBounds,
  measureBounds,
  type MapCamera,
  type Viewport,
} from './viewport';

export const MAX_MARKER_COUNT = 200;
/** Leaves markers for the user's position, a target and overlay labels. */
export const MAX_CLUSTER_COUNT = 180;
/** Markers that are closer on both axes would cover each other. */
const MIN_MARKER_DISTANCE_PX = 48;

/** What the map shows. A release point is dated by the release. */
export interface MapFilter {
  recordTypes: readonly RecordType[];
  /** Undefined means all dates. */
  dateRange?: DateRange;
}

export const ALL_RECORDS: MapFilter = { recordTypes: RECORD_TYPES };

export function hidesRecords({ recordTypes, dateRange }: MapFilter): boolean {
  return recordTypes.length < RECORD_TYPES.length || dateRange !== undefined;
}

/** One or more records that are drawn as one marker. */
export interface RecordCluster extends MapFilter {
  coordinates: Coordinates;
  recordCount: number;
  /** Null unless recordCount is 1. */
  recordId: string | null;
  /** True when it holds only release points. */
  isRelease: boolean;
  /** The grid cells that hold the records. */
  cells: Bounds[];
}

/** Returns the finest level with at most MAX_CLUSTER_COUNT cells of 64 px or more in viewport. */
export function selectClusterLevel(viewport: Viewport): number {
  const bounds = getViewportBounds(viewport);
  let level = Math.floor(viewport.zoom) + 2;
  while (countCells(bounds, level) > MAX_CLUSTER_COUNT) {
    level -= 1;
  }
  return level;
}

export function combineClusters(
  larger: RecordCluster,
  smaller: RecordCluster,
): RecordCluster {
  return {
    ...larger,
    recordCount: larger.recordCount + smaller.recordCount,
    recordTypes: RECORD_TYPES.filter(
      type =>
        larger.recordTypes.includes(type) || smaller.recordTypes.includes(type),
    ),
    recordId: null,
    isRelease: larger.isRelease && smaller.isRelease,
    cells: [...larger.cells, ...smaller.cells],
  };
}

/** Merges clusters of adjacent cells whose markers would overlap in viewport. */
export function mergeOverlappingClusters(
  clusters: readonly RecordCluster[],
  viewport: Viewport,
): RecordCluster[] {
  const { toPoint } = createProjection(viewport);
  const markers: (Point & { cluster: RecordCluster })[] = [];
  const sortedClusters = [...clusters].sort(
    (first, second) => second.recordCount - first.recordCount,
  );
  for (const cluster of sortedClusters) {
    const { x, y } = toPoint(cluster.coordinates);
    const neighbor = markers.find(
      marker =>
        Math.abs(marker.x - x) < MIN_MARKER_DISTANCE_PX &&
        Math.abs(marker.y - y) < MIN_MARKER_DISTANCE_PX,
    );
    if (neighbor) {
      neighbor.cluster = combineClusters(neighbor.cluster, cluster);
    } else {
      markers.push({ x, y, cluster });
    }
  }
  return markers.map(({ cluster }) => cluster);
}

/** Returns a camera that splits the records within bounds, or null when they are at one spot. */
export function getExpansionCamera(
  bounds: Bounds,
  viewport: Viewport,
): MapCamera | null {
  const { width, height } = measureBounds(bounds, MAX_ZOOM);
  if (
    viewport.zoom >= MAX_ZOOM ||
    Math.max(width, height) < MIN_MARKER_DISTANCE_PX
  ) {
    return null;
  }
  const { center, zoom } = fitCamera(bounds, viewport);
  return { center, zoom: clampZoom(Math.max(zoom, viewport.zoom + 1)) };
}
