import {
  calculateLineBounds,
  listLines,
  type MapOverlay,
  type OverlayFeature,
} from '../../domain/map/mapOverlay';
import type { Steps } from '../../domain/tasks/task';
import { PIECE_VERTEX_COUNT } from './writeTextPieces';

/** A repeated import is recognised by the hash of its text, so the line breaks must not move. */
const TEXT_LINE_VERTEX_COUNT = 5000;

/** Holds each geometry as JSON text, which takes a third of the memory of its positions. */
export interface SerializedOverlay extends Pick<
  MapOverlay,
  'bounds' | 'vertexCount'
> {
  features: {
    properties: OverlayFeature['properties'];
    vertexCount: number;
    geometryPieces: string[];
  }[];
}

export function createSerializedOverlay(): SerializedOverlay {
  return { features: [], bounds: calculateLineBounds([]), vertexCount: 0 };
}

/** Adds a feature to overlay in short pieces, however long one of its lines is. */
export function* appendFeature(
  overlay: SerializedOverlay,
  { properties, geometry }: Omit<OverlayFeature, 'type'>,
): Steps {
  const depth = ['Point', 'LineString', 'Polygon'].indexOf(geometry.type);
  const lines = listLines(geometry);
  const geometryPieces: string[] = [];
  let prefix = `{"type":"${geometry.type}","coordinates":${'['.repeat(depth)}`;
  let vertexCount = 0;
  for (const [index, line] of lines.entries()) {
    const lineEnd = index < lines.length - 1 ? '],[' : `${']'.repeat(depth)}}`;
    for (let start = 0, end; start < line.length; start = end) {
      end = start + PIECE_VERTEX_COUNT;
      const positions = line.slice(start, end);
      const json = JSON.stringify(positions).slice(1, -1);
      // Unlike concatenation, join allocates no spare capacity.
      geometryPieces.push(
        [prefix, json, end < line.length ? ',' : lineEnd].join(''),
      );
      prefix = '';
      overlay.bounds = calculateLineBounds([positions], overlay.bounds);
      yield;
    }
    vertexCount += line.length;
  }
  overlay.vertexCount += vertexCount;
  overlay.features.push({ properties, vertexCount, geometryPieces });
}

/** Yields the text of a GeoJSON FeatureCollection in short pieces. */
export function* serializeCollection({ features }: SerializedOverlay) {
  let lineVertexCount = 0;
  yield '{"type":"FeatureCollection","features":[';
  for (const [index, feature] of features.entries()) {
    let separator = index > 0 ? ',' : '';
    if (lineVertexCount >= TEXT_LINE_VERTEX_COUNT) {
      separator = ',\n';
      lineVertexCount = 0;
    }
    lineVertexCount += feature.vertexCount;
    yield `${separator}{"type":"Feature","properties":${JSON.stringify(feature.properties)},"geometry":`;
    yield* feature.geometryPieces;
    yield '}';
  }
  yield ']}';
}
