import { toComparisonKey } from '../parsing/normalizeText';
import { searchSuggestions } from '../suggestions/searchSuggestions';
import { createTextSuggestion } from '../suggestions/suggestion';
import type { Tally } from './tally';

/** Keeps the tallies whose heading contains text, or has a name that text spells in another way. */
export function searchTallies(
  tallies: readonly Tally[],
  text: string,
): Tally[] {
  const query = toComparisonKey(text);
  const names = tallies.flatMap(({ village, applicant }) => [
    village,
    applicant,
  ]);
  const similarKeys = searchSuggestions(
    text,
    [...new Set(names)].filter(Boolean).map(createTextSuggestion),
  ).map(({ key }) => key);
  return tallies.filter(({ village, applicant, surveyNumber, compartments }) =>
    [village, applicant, surveyNumber, ...compartments]
      .map(toComparisonKey)
      .some(key => key.includes(query) || similarKeys.includes(key)),
  );
}
