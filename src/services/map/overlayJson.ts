import {
  listLines,
  type OverlayCollection,
  type OverlayFeature,
} from '../../domain/map/mapOverlay';
import { sumBy } from '../../domain/numbers';
import type { Steps } from '../../domain/tasks/task';
import { PIECE_VERTEX_COUNT } from './writeTextPieces';

const COLLECTION_START = '{"type":"FeatureCollection","features":[';
const COLLECTION_END = ']}';
/** JSON.stringify writes no line break, so this occurs only between two batches of features. */
const BATCH_SEPARATOR = ',\n';
const BATCH_VERTEX_COUNT = 5000;

/** Yields the JSON text of a collection in short pieces, however long one of its lines is. */
export function* serializeCollection({ features }: OverlayCollection) {
  let batchVertexCount = 0;
  yield COLLECTION_START;
  for (const [featureIndex, feature] of features.entries()) {
    const { properties, geometry } = feature;
    const lines = listLines(geometry);
    let separator = featureIndex > 0 ? ',' : '';
    if (batchVertexCount >= BATCH_VERTEX_COUNT) {
      separator = BATCH_SEPARATOR;
      batchVertexCount = 0;
    }
    batchVertexCount += sumBy(lines, line => line.length);
    if (geometry.type === 'Point') {
      yield separator + JSON.stringify(feature);
      continue;
    }
    const depth = geometry.type === 'Polygon' ? 2 : 1;
    yield `${separator}{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":{"type":"${geometry.type}","coordinates":${'['.repeat(depth)}`;
    for (const [lineIndex, line] of lines.entries()) {
      for (let start = 0; start < line.length; start += PIECE_VERTEX_COUNT) {
        const positions = line.slice(start, start + PIECE_VERTEX_COUNT);
        const lineSeparator = lineIndex > 0 ? '],[' : '';
        yield (
          (start > 0 ? ',' : lineSeparator) +
          JSON.stringify(positions).slice(1, -1)
        );
      }
    }
    yield `${']'.repeat(depth)}}}`;
  }
  yield COLLECTION_END;
}

/** Parses a stored collection, one batch in each step. A migrated file is a single batch. */
export function* parseCollection(text: string): Steps<OverlayCollection> {
  const batches = text.startsWith(COLLECTION_START)
    ? text.split(BATCH_SEPARATOR)
    : [text];
  const featureBatches: OverlayFeature[][] = [];
  for (const [index, batch] of batches.entries()) {
    const start = index > 0 ? COLLECTION_START : '';
    const end = index < batches.length - 1 ? COLLECTION_END : '';
    featureBatches.push(JSON.parse(start + batch + end).features);
    yield;
  }
  return { type: 'FeatureCollection', features: featureBatches.flat() };
}
