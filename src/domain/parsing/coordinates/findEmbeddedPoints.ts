import { isInGujarat } from '../../location/location';
import { parseCoordinatePair } from './parseCoordinatePair';
import {
  hasCoordinateNotation,
  isMarker,
  isNumber,
  type NumberToken,
  type Token,
} from './tokens';

/** The most tokens that a pair has before or after its numbers, as in "Long, Lat: ". */
const MAX_MARGIN = 4;

function areGujaratDegrees(...tokens: (Token | undefined)[]): boolean {
  const values = tokens.map(token => (isNumber(token) ? +token.digits : NaN));
  return isInGujarat({ lat: Math.min(...values), lng: Math.max(...values) });
}

/** True if a neighbouring number may belong to the pair: "N 22 21.124 E 70.8", "21.1243, 70.82 42". */
function hasOpenEdge(tokens: readonly Token[], start: number, end: number) {
  const numbers = tokens.slice(start, end).filter(isNumber);
  const [first, last] = [numbers[0], numbers.at(-1)];
  const [middle, second] = numbers.slice(numbers.length / 2 - 1);
  const caption = tokens[start - 2];
  const hasOpenStart =
    areGujaratDegrees(tokens[start - 1], second) &&
    first?.unitIndex === null &&
    !(first.decimalCount > 0 && caption && !isMarker(caption));
  const [next, afterNext] = tokens.slice(end, end + 2);
  const fullDecimalCount = afterNext?.kind === 'word' ? 3 : 4;
  const hasOpenEnd =
    isNumber(next) &&
    numbers.length < 6 &&
    (last?.decimalCount
      ? last.decimalCount <
        Math.min(middle?.decimalCount ?? 0, fullDecimalCount)
      : last?.unitIndex !== 1 || next.unitIndex || isMarker(afterNext));
  return hasOpenStart || hasOpenEnd;
}

/** Returns 0, and the distance to each marker that comes before any number in neighbours. */
function listMargins(neighbours: readonly Token[]): number[] {
  const isMargin = (length: number) =>
    isMarker(neighbours[length - 1]) &&
    !neighbours.slice(0, length).some(isNumber);
  return [0, ...neighbours.map((_, index) => index + 1).filter(isMargin)];
}

function readPoints(tokens: readonly Token[], start: number, end: number) {
  const preceding = tokens.slice(Math.max(start - MAX_MARGIN, 0), start);
  for (const before of listMargins(preceding.reverse())) {
    for (const after of listMargins(tokens.slice(end, end + MAX_MARGIN))) {
      const pair = tokens.slice(start - before, end + after);
      const result = hasCoordinateNotation(pair) && parseCoordinatePair(pair);
      if (result && result.ok && isInGujarat(result.value)) {
        return [result];
      }
    }
  }
  return [];
}

/** Returns a function that reads the pairs that start at a token, among other text, by the degrees of Gujarat. */
export function createEmbeddedPointFinder(tokens: readonly Token[]) {
  const indexes = [...tokens.keys()].filter(index => isNumber(tokens[index]));
  const positions = new Map(
    indexes.map((index, position) => [tokens[index], position]),
  );
  const hasWord = tokens.some(({ kind }) => kind === 'word');
  return function findEmbeddedPoints(first: NumberToken) {
    const position = positions.get(first)!;
    const start = indexes[position]!;
    return [1, 2, 3].flatMap(componentCount => {
      const second = tokens[indexes[position + componentCount] ?? -1];
      const end = (indexes[position + 2 * componentCount - 1] ?? -1) + 1;
      const isCandidate =
        end > 0 &&
        (componentCount > 1 || (isNumber(second) && second.decimalCount > 0)) &&
        (hasWord || indexes.length > 2 * componentCount) &&
        areGujaratDegrees(first, second) &&
        !hasOpenEdge(tokens, start, end);
      return isCandidate ? readPoints(tokens, start, end) : [];
    });
  };
}
