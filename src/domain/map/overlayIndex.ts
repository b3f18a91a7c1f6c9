import GeoJsonTileIndex from 'geojson-vt';
import type { Coordinates } from '../geo/location';
import type { OverlayCollection } from './mapOverlay';
import { listOverlayLabels, type OverlayLabel } from './overlayLabels';
import {
  createWorldProjection,
  getViewportBounds,
  WORLD_WIDTH_PX,
  type Viewport,
} from './viewport';

const TILE_EXTENT = 4096;
/** Clipped edges lie this far outside a tile, which tells them apart from real edges. */
const TILE_BUFFER = 1;
/** Tiles are drawn 512 to 1024 px wide, so 4 of 4096 units is at most one pixel. */
const SIMPLIFICATION_TOLERANCE = 4;
/** One tile unit is 4 cm at this zoom. */
const MAX_TILE_ZOOM = 18;

type TilePosition = [x: number, y: number];

export interface OverlayIndex {
  tiles: GeoJsonTileIndex;
  labels: OverlayLabel[];
}

export interface MapGeometry {
  /** Each polygon is its outer ring and then its holes, which wind the other way. */
  polygons: Coordinates[][][];
  /** Includes the outlines of the polygons. */
  lines: Coordinates[][];
}

export function createOverlayIndex(
  collection: OverlayCollection,
): OverlayIndex {
  const features = collection.features.filter(
    ({ geometry }) => geometry.type !== 'Point',
  );
  return {
    tiles: new GeoJsonTileIndex(
      { ...collection, features },
      {
        extent: TILE_EXTENT,
        buffer: TILE_BUFFER,
        tolerance: SIMPLIFICATION_TOLERANCE,
        maxZoom: MAX_TILE_ZOOM,
        indexMaxZoom: 0,
      },
    ),
    labels: listOverlayLabels(collection),
  };
}

function isOnClipEdge(start: number, end: number): boolean {
  return start === end && (start < 0 || start > TILE_EXTENT);
}

/** Splits ring into lines, without the segments that clipping to a tile added. */
function splitOutline(ring: TilePosition[]): TilePosition[][] {
  const lines: TilePosition[][] = [];
  let line: TilePosition[] = [];
  for (const position of ring) {
    const previous = line[line.length - 1];
    if (
      !previous ||
      isOnClipEdge(previous[0], position[0]) ||
      isOnClipEdge(previous[1], position[1])
    ) {
      line = [];
      lines.push(line);
    }
    line.push(position);
  }
  return lines.filter(({ length }) => length > 1);
}

/** Returns the geometry of the tiles that cover viewport, simplified to one pixel. */
export function queryOverlayGeometry(
  indexes: readonly OverlayIndex[],
  viewport: Viewport,
): MapGeometry {
  const tileZoom = Math.min(Math.floor(viewport.zoom) - 1, MAX_TILE_ZOOM);
  // In this projection one pixel is one tile unit.
  const { toPoint, toCoordinates } = createWorldProjection(
    tileZoom + Math.log2(TILE_EXTENT / WORLD_WIDTH_PX),
  );
  const geometry: MapGeometry = { polygons: [], lines: [] };

  function addTile(tileX: number, tileY: number) {
    const convertLine = (line: TilePosition[]) =>
      line.map(position =>
        toCoordinates({
          x: tileX * TILE_EXTENT + position[0],
          y: tileY * TILE_EXTENT + position[1],
        }),
      );
    const features = indexes.flatMap(
      ({ tiles }) => tiles.getTile(tileZoom, tileX, tileY)?.features ?? [],
    );
    for (const feature of features) {
      // Vector tiles number their geometry types: 2 is a line and 3 a polygon.
      if (feature.type === 2) {
        geometry.lines.push(...feature.geometry.map(convertLine));
      } else if (feature.type === 3) {
        geometry.polygons.push(feature.geometry.map(convertLine));
        geometry.lines.push(
          ...feature.geometry.flatMap(splitOutline).map(convertLine),
        );
      }
    }
  }

  const { west, south, east, north } = getViewportBounds(viewport);
  const start = toPoint({ lat: north, lng: west });
  const end = toPoint({ lat: south, lng: east });
  for (
    let y = Math.floor(start.y / TILE_EXTENT);
    y * TILE_EXTENT < end.y;
    y++
  ) {
    for (
      let x = Math.floor(start.x / TILE_EXTENT);
      x * TILE_EXTENT < end.x;
      x++
    ) {
      addTile(x, y);
    }
  }
  return geometry;
}
