import { groupItems } from '../collections';
import type { Coordinates } from '../location/location';
import type { Bounds } from './bounds';
import {
  combineClusters,
  mergeOverlappingClusters,
  type RecordCluster,
} from './clusters';
import type { Viewport } from './viewport';

/** The records in one cell, or its release points whose rescues also share a cell. */
export interface CellGroup {
  cluster: RecordCluster;
  /** Where the rescues of release points are drawn, unless the filter hides them. */
  origin?: { cell: Bounds; coordinates: Coordinates };
}

function formatCells(cells: readonly Bounds[]): string {
  return cells.map(({ west, south }) => `${west},${south}`).join();
}

/** Merges groups into markers. A marker that holds both points of a rescue counts it once. */
export function mergeCellGroups(
  groups: readonly CellGroup[],
  viewport: Viewport,
): RecordCluster[] {
  const cellClusters = groupItems(
    groups.map(({ cluster }) => cluster),
    ({ cells }) => formatCells(cells),
  ).map(clusters => clusters.reduce(combineClusters));
  const markers = mergeOverlappingClusters(cellClusters, viewport);
  const markersByCell = new Map(
    markers.flatMap(marker =>
      marker.cells.map(cell => [formatCells([cell]), marker]),
    ),
  );
  for (const { cluster, origin } of groups) {
    const marker = markersByCell.get(formatCells(cluster.cells));
    if (
      marker &&
      origin &&
      marker === markersByCell.get(formatCells([origin.cell]))
    ) {
      marker.recordCount -= cluster.recordCount;
      if (marker.recordCount === 1) {
        marker.recordId = cluster.recordId;
        marker.coordinates = origin.coordinates;
      }
    }
  }
  return markers;
}
