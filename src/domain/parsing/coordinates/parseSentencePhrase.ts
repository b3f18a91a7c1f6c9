import { isInGujarat } from '../../geo/location';
import { parseCoordinatePair } from './parseCoordinatePair';
import type { PointResult } from './pointResult';
import {
  hasFraction,
  hasLongFraction,
  isMarker,
  isNumber,
  type Token,
} from './tokens';

/** A single direction word belongs to the sentence, as in "Gir West 21.1243, 70.8242". */
function removeDirectionWord(phrase: readonly Token[]): readonly Token[] {
  const [marker, ...otherMarkers] = phrase.filter(isMarker);
  const isDirectionWord =
    marker?.kind === 'hemisphere' &&
    !marker.isSingleLetter &&
    otherMarkers.every(({ kind }) => kind === 'label');
  return isDirectionWord ? phrase.filter(token => token !== marker) : phrase;
}

function isCountOrSeparator(token: Token): boolean {
  return isNumber(token)
    ? !hasFraction(token) && token.unitIndex === null
    : token.kind === 'separator';
}

/** Removes whole numbers around decimal degrees, as in "Tree 12, 21.1243, 70.8242 3 cubs". */
function trimCounts(phrase: readonly Token[]): readonly Token[] {
  const flags = phrase.map(isCountOrSeparator);
  const trimmedPhrase = phrase.slice(
    flags.indexOf(false),
    flags.lastIndexOf(false) + 1,
  );
  return trimmedPhrase.filter(isNumber).every(hasLongFraction)
    ? trimmedPhrase
    : phrase;
}

/** Ignores what may belong to the sentence only when the remaining point is in Gujarat. */
export function parseSentencePhrase(phrase: readonly Token[]): PointResult {
  const result = parseCoordinatePair(trimCounts(removeDirectionWord(phrase)));
  return result.ok && isInGujarat(result.value)
    ? result
    : parseCoordinatePair(phrase);
}
