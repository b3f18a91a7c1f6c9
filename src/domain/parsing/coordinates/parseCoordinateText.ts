import { normalizeCoordinateText } from './normalizeCoordinateText';
import { parseCoordinatePair } from './parseCoordinatePair';
import { parseSentencePhrase } from './parseSentencePhrase';
import { createFailure, mergeResults, type PointResult } from './pointResult';
import { tokenizeCoordinates } from './tokenizeCoordinates';
import { hasLongFraction, isMarker, isNumber, type Token } from './tokens';

/** An easting and a northing, or a plus code. */
const GRID_PATTERN =
  /(^|[^\d.])\d{5,7}(\.\d+)?\D{1,12}\d{5,7}|[2-9cfghjmpqrvwx]{4}\+[2-9cfghjmpqrvwx]{2}/;

/** True for tokens that an ordinary sentence would not contain. */
function hasCoordinateNotation(tokens: readonly Token[]): boolean {
  const numbers = tokens.filter(isNumber);
  return (
    numbers.some(hasLongFraction) ||
    (numbers.length > 1 && numbers.some(number => number.unitIndex === 0)) ||
    (numbers.length > 0 && tokens.some(isMarker))
  );
}

/** Splits at unknown text, and after a caption such as "Tree 12:" or "1.". */
function splitPhrases(tokens: readonly Token[]): Token[][] {
  let phrase: Token[] = [];
  const phrases = [phrase];
  for (const token of tokens) {
    const isUnknown = token.kind === 'word' || token.kind === 'symbol';
    const endsCaption =
      (token.kind === 'stop' || token.kind === 'label') &&
      phrase.some(isNumber) &&
      !hasCoordinateNotation(phrase);
    if (isUnknown || endsCaption) {
      phrase = [];
      phrases.push(phrase);
    }
    if (!isUnknown && token.kind !== 'stop') {
      phrase.push(token);
    }
  }
  return phrases.filter(candidate => candidate.some(isNumber));
}

/** Reads coordinates that stand alone or inside a sentence. text must hold no link. */
export function parseCoordinateText(text: string): PointResult {
  const normalizedText = normalizeCoordinateText(text);
  if (/^\d+,\d+$/.test(normalizedText)) {
    // One number with a decimal comma is likelier than two whole degrees.
    return createFailure('coordinatesIncomplete');
  }
  const tokens = tokenizeCoordinates(normalizedText);
  const phrases = splitPhrases(tokens);
  const isSentence =
    phrases.length > 1 || tokens.some(({ kind }) => kind === 'word');
  const result = mergeResults(
    isSentence
      ? phrases.filter(hasCoordinateNotation).map(parseSentencePhrase)
      : phrases.map(parseCoordinatePair),
  );
  const isGridReference =
    !result.ok &&
    !tokens.filter(isNumber).some(hasLongFraction) &&
    GRID_PATTERN.test(normalizedText);
  return isGridReference ? createFailure('coordinatesGrid') : result;
}
