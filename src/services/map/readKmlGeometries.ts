import { AppError } from '../../domain/errors';
import type { Steps } from '../../domain/tasks/task';
import { assertOverlayLimit } from './overlayLimits';
import type { XmlReader } from './xmlReader';

const STEP_TEXT_LENGTH = 32 * 1024;
const TUPLE_BOUNDARY_PATTERN = /[^\s,]\s+[^\s,]/g;

/** The values of a position. The feature collector checks the first two, and drops the altitude. */
type Tuple = unknown[];

/** Parses tuples that are separated by single spaces. */
function parseTuples(text: string): Tuple[] {
  let tuples: Tuple[];
  try {
    // Several times faster than splitting, but it refuses numbers such as `.5` and `nan`.
    tuples = JSON.parse(`[[${text.replaceAll(' ', '],[')}]]`);
  } catch {
    tuples = text.split(' ').map(tuple => tuple.split(','));
  }
  // A decimal comma or a missing space would silently move a boundary.
  if (tuples.some(tuple => tuple.length > 3)) {
    throw new AppError(
      'overlayBadCoordinates',
      'A tuple must have at most 3 values',
    );
  }
  return tuples;
}

function* readTuples(text: string, line: Tuple[]): Steps {
  for (let start = 0, end; start < text.length; start = end) {
    TUPLE_BOUNDARY_PATTERN.lastIndex = start + STEP_TEXT_LENGTH;
    end = (TUPLE_BOUNDARY_PATTERN.exec(text)?.index ?? text.length) + 1;
    // Without a JIT, these calls are several times faster than one regular expression.
    const tuples = text
      .slice(start, end)
      .replaceAll('\n', ' ')
      .replaceAll('\r', ' ')
      .replaceAll('\t', ' ')
      .split(' ')
      .filter(Boolean)
      .join(' ')
      // Google Earth accepts spaces around the commas of a tuple.
      .replaceAll(' ,', ',')
      .replaceAll(', ', ',');
    line.push(...(tuples ? parseTuples(tuples) : []));
    assertOverlayLimit('vertexCount', line.length);
    yield;
  }
}

/** Returns the position lists of the `coordinates` or `gx:coord` elements below the cursor. */
function* readLines(reader: XmlReader): Steps<Tuple[][]> {
  const line: Tuple[] = [];
  const nestedLines: Tuple[][] = [];
  for (const name of reader.enterElement()) {
    if (name === 'coordinates') {
      for (const text of reader.readTextPieces(TUPLE_BOUNDARY_PATTERN)) {
        yield* readTuples(text, line);
        yield reader.getFraction();
      }
    } else if (name === 'coord') {
      // An empty element marks a time at which the track had no fix.
      const text = reader.readText();
      if (text) {
        assertOverlayLimit('vertexCount', line.push(text.split(/\s+/)));
      }
    } else if (name === 'outerBoundaryIs') {
      nestedLines.unshift(...(yield* readLines(reader)));
    } else {
      nestedLines.push(...(yield* readLines(reader)));
    }
    yield reader.getFraction();
  }
  return line.length > 0 ? [line] : nestedLines;
}

/** Appends the GeoJSON geometries of the element at the cursor, which is called name. */
export function* readKmlGeometries(
  reader: XmlReader,
  name: string,
  geometries: object[],
): Steps {
  switch (name) {
    case 'Polygon':
      geometries.push({ type: name, coordinates: yield* readLines(reader) });
      break;
    case 'Point':
      geometries.push({
        type: name,
        coordinates: (yield* readLines(reader))[0]?.[0] ?? [],
      });
      break;
    case 'LineString':
    case 'LinearRing':
    case 'Track':
      geometries.push({
        type: 'LineString',
        coordinates: (yield* readLines(reader))[0] ?? [],
      });
      break;
    default:
      for (const childName of reader.enterElement()) {
        yield* readKmlGeometries(reader, childName, geometries);
      }
  }
  yield;
}
