import { parseCoordinateText } from './coordinates/parseCoordinateText';
import { LINK_PATTERN, parseMapLink } from './coordinates/parseMapLink';
import { mergeResults, type PointResult } from './coordinates/pointResult';
import { normalizeText } from './normalizeText';

/**
 * Reads the one point in typed or pasted text: decimal degrees, degrees and minutes, degrees,
 * minutes and seconds, or a map link. Text with no reading, or with several, is refused.
 */
export function parseCoordinates(text: string): PointResult {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { ok: false, errorCode: 'required' };
  }
  const results = [
    ...(normalizedText.match(LINK_PATTERN) ?? []).map(parseMapLink),
    parseCoordinateText(normalizedText.replace(LINK_PATTERN, ' link ')),
  ];
  // A shared message often holds a point beside a short link, or a link beside an address.
  const pointResults = results.filter(
    result => result.ok || result.errorCode === 'coordinatesMultiple',
  );
  return mergeResults(pointResults.length > 0 ? pointResults : results);
}
