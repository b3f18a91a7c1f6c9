import type { Coordinates } from '../location/location';
import type { Steps } from '../tasks/task';
import { hasIntersection, mergeBounds, type Bounds } from './bounds';
import {
  calculateLineBounds,
  listLines,
  NAME_COLUMN,
  type MapOverlay,
  type OverlayFeature,
  type OverlayGeometry,
} from './mapOverlay';
import { getColumnValue, summarizeColumns } from './overlayColumns';
import { createPathFactory, type OverlayPath } from './overlayPaths';

export interface OverlayShape {
  type: OverlayGeometry['type'];
  /** The same object for all parts of a split feature. */
  properties: OverlayFeature['properties'];
  bounds: Bounds;
  /** A line, or an outer ring and then its holes. A point has only bounds. */
  paths: OverlayPath[];
  /** Set when the shape is first labelled: false when it has no room for a label. */
  labelPoint?: Coordinates | false;
}

/** Has only functions, so the query cache never compares or copies the shapes. */
export type OverlayIndex = ReturnType<typeof createShapeQueries>;

export interface IndexedOverlay extends MapOverlay {
  index: OverlayIndex;
}

/** Takes the features of a collection one at a time, so that they are never all in memory. */
export function createIndexBuilder() {
  const shapes: OverlayShape[] = [];
  const createPath = createPathFactory();

  function* addFeature({ geometry, properties }: OverlayFeature): Steps {
    const lines = listLines(geometry);
    const paths: OverlayPath[] = [];
    for (const line of geometry.type === 'Point' ? [] : lines) {
      paths.push(yield* createPath(line));
    }
    shapes.push({
      type: geometry.type,
      properties:
        shapes[shapes.length - (properties.partIndex ?? 0)]?.properties ??
        properties,
      // A shape of one section shares its bounds.
      bounds: paths[0]
        ? paths[0]
            .map(({ bounds }) => bounds)
            .reduce((first, second) => mergeBounds([first, second]))
        : calculateLineBounds(lines),
      paths: paths.slice(),
    });
  }

  return { addFeature, index: createShapeQueries(shapes) };
}

function createShapeQueries(shapes: readonly OverlayShape[]) {
  return {
    listShapes: (bounds: Bounds) =>
      shapes.filter(shape => hasIntersection(shape.bounds, bounds)),
    /** Returns all parts of the feature that a shape belongs to. */
    listParts: ({ properties }: OverlayShape) =>
      shapes.filter(shape => shape.properties === properties),
    listColumns: () => summarizeColumns(shapes),
  };
}

export function getShapeCenter({ bounds }: OverlayShape): Coordinates {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: (bounds.west + bounds.east) / 2,
  };
}

/** Returns the value in the user's label column, or else the default label. */
export function getShapeLabel(
  { columns }: MapOverlay,
  { properties }: Pick<OverlayShape, 'properties'>,
): string {
  return (
    getColumnValue(properties, columns?.label ?? NAME_COLUMN) ||
    (properties.name ?? '')
  );
}
