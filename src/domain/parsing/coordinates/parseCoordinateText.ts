import { isInGujarat } from '../../location/location';
import { createEmbeddedPointFinder } from './findEmbeddedPoints';
import { normalizeCoordinateText } from './normalizeCoordinateText';
import { parseCoordinatePair } from './parseCoordinatePair';
import { isPointList, mergeResults, type PointResult } from './pointResult';
import { tokenizeCoordinates } from './tokenizeCoordinates';
import { hasCoordinateNotation, isNumber, type Token } from './tokens';

/** An easting and a northing, or a plus code. */
const GRID_PATTERN =
  /(^|[^\d.])\d{5,7}(\.\d+)?\D{1,12}\d{5,7}|[2-9cfghjmpqrvwx]{4}\+[2-9cfghjmpqrvwx]{2}/;
const LONG_FRACTION_PATTERN = /\.\d{3}/;

/** A message repeats its point in a few notations. A text with more is a list, and is read no further. */
const MAX_POINT_COUNT = 20;

/** Splits at unknown text, and after a caption such as "Tree 12:" or "1.". */
function splitPhrases(tokens: readonly Token[]): Token[][] {
  let phrase: Token[] = [];
  const phrases = [phrase];
  for (const token of tokens) {
    const isUnknown = token.kind === 'word' || token.kind === 'symbol';
    const isCaption =
      phrase.length === 1 && isNumber(phrase[0]) && !phrase[0].decimalCount;
    if (isUnknown || (isCaption && /stop|label/.test(token.kind))) {
      phrase = [];
      phrases.push(phrase);
    }
    if (!isUnknown && token.kind !== 'stop') {
      phrase.push(token);
    }
  }
  return phrases.filter(candidate => candidate.some(isNumber));
}

function readPhrases(tokens: readonly Token[]): PointResult[] {
  const phrases = splitPhrases(tokens);
  const isSentence =
    phrases.length > 1 || tokens.some(({ kind }) => kind === 'word');
  const findEmbeddedPoints = createEmbeddedPointFinder(tokens);
  const results: PointResult[] = [];
  let pointCount = 0;
  for (const phrase of isSentence
    ? phrases.filter(hasCoordinateNotation)
    : phrases) {
    const previousCount = pointCount;
    for (const token of phrase.filter(isNumber)) {
      const points = findEmbeddedPoints(token);
      results.push(...points);
      pointCount += points.length;
      if (pointCount > MAX_POINT_COUNT) {
        return [{ ok: false, errorCode: 'coordinatesMultiple' }];
      }
    }
    if (pointCount === previousCount) {
      results.push(parseCoordinatePair(phrase));
    }
  }
  return results;
}

/** Reads coordinates that stand alone or inside a sentence. text must hold no link. */
export function parseCoordinateText(text: string): PointResult {
  const plainText = normalizeCoordinateText(text);
  if (/^\d+,\d+$/.test(plainText)) {
    // One number with a decimal comma is likelier than two whole degrees.
    return { ok: false, errorCode: 'coordinatesIncomplete' };
  }
  const results = readPhrases(tokenizeCoordinates(plainText));
  const result = mergeResults(results);
  if (!result.ok) {
    return !isPointList(result) &&
      GRID_PATTERN.test(plainText) &&
      !LONG_FRACTION_PATTERN.test(plainText)
      ? { ok: false, errorCode: 'coordinatesGrid' }
      : result;
  }
  // Any two measurements are a point somewhere, so only one in Gujarat outweighs a failure.
  const failure = results.find(({ ok }) => !ok);
  return failure && !isInGujarat(result.value) ? failure : result;
}
