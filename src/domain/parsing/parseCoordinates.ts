import { parseCoordinateText } from './coordinates/parseCoordinateText';
import { LINK_PATTERN, parseMapLink } from './coordinates/parseMapLink';
import { mergeResults, type PointResult } from './coordinates/pointResult';
import { normalizeText } from './normalizeText';

/** A message preview ends in an ellipsis. Below four decimals the lost digits exceed 11 m. */
const ELIDED_NUMBER_PATTERN = /\d\.\d[^.]{1,40}\.\d{1,3}(…|\.{3})/;

/**
 * Reads the one point in typed or pasted text: decimal degrees, degrees and minutes, degrees,
 * minutes and seconds, or a map link. Text with no reading, or with several, is refused.
 */
export function parseCoordinates(text: string): PointResult {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { ok: false, errorCode: 'required' };
  }
  if (ELIDED_NUMBER_PATTERN.test(normalizedText)) {
    return { ok: false, errorCode: 'coordinatesTruncated' };
  }
  // A shared message often holds a point beside a short link, or a link beside an address.
  return mergeResults([
    ...(normalizedText.match(LINK_PATTERN) ?? []).map(parseMapLink),
    parseCoordinateText(normalizedText.replace(LINK_PATTERN, ' link ')),
  ]);
}
