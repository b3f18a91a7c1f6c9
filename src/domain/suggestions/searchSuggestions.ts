import { toComparisonKey } from '../parsing/normalizeText';
import { isSameScript } from '../search/phoneticKeys';
import {
  listBigrams,
  listTranspositions,
  selectSimilarTerms,
} from '../search/similarTerms';
import { matchPhonetically } from './matchPhonetically';
import { deduplicateSuggestions, type Suggestion } from './suggestion';

/** As many rows as fit between a field and the keyboard. */
const MAX_MATCH_COUNT = 5;
/** Shorter text is similar to almost every name, and longer text is a sentence. */
const MIN_FUZZY_LENGTH = 3;
const MAX_FUZZY_LENGTH = 32;
/** fuse.js scores only this many aliases on a keystroke. */
const SHORTLIST_LENGTH = 20;

function filterByAlias(
  candidates: readonly Suggestion[],
  isMatch: (aliasKey: string) => boolean,
): Suggestion[] {
  return candidates.filter(({ aliasKeys }) => aliasKeys.some(isMatch));
}

/** Returns whole names first, then names that start with query, then names with such a word. */
function listPrefixMatches(query: string, candidates: readonly Suggestion[]) {
  const matches = filterByAlias(candidates, key => key.includes(query));
  return [
    ...filterByAlias(matches, key => key === query),
    ...filterByAlias(matches, key => key.startsWith(query)),
    ...filterByAlias(
      matches,
      key => key.includes(` ${query}`) || key.includes(`-${query}`),
    ),
  ];
}

function listFuzzyMatches(query: string, candidates: readonly Suggestion[]) {
  if (query.length < MIN_FUZZY_LENGTH || query.length > MAX_FUZZY_LENGTH) {
    return [];
  }
  const bigrams = listBigrams(query);
  const shortlist = candidates
    .flatMap(({ aliasKeys }, id) =>
      aliasKeys.map(term => {
        const paddedTerm = ` ${term} `;
        const shared = bigrams.filter(bigram => paddedTerm.includes(bigram));
        return { id, term, sharedCount: shared.length };
      }),
    )
    .filter(({ sharedCount }) => sharedCount > 1)
    .sort(
      (first, second) =>
        second.sharedCount - first.sharedCount ||
        first.term.length - second.term.length,
    )
    .slice(0, SHORTLIST_LENGTH);
  const transpositions = new Set(listTranspositions(query));
  return [
    ...filterByAlias(candidates, key =>
      [key, ...key.split(' ')].some(word => transpositions.has(word)),
    ),
    ...selectSimilarTerms(query, shortlist).flatMap(
      ({ id }) => candidates[id] ?? [],
    ),
  ];
}

function listMatches(query: string, candidates: readonly Suggestion[]) {
  const prefixMatches = deduplicateSuggestions(
    listPrefixMatches(query, candidates),
  );
  const sufficientCount = query.length < MIN_FUZZY_LENGTH ? 1 : MAX_MATCH_COUNT;
  if (prefixMatches.length >= sufficientCount) {
    return prefixMatches;
  }
  const { homophones, completions, listNearMatches } = matchPhonetically(
    query,
    candidates,
  );
  const matches = [...prefixMatches, ...homophones];
  // Otherwise લીમ would offer Limonia, the wood apple, beside લીમડો.
  const isOnlyInOtherScript = ({ aliasKeys }: Suggestion) =>
    !aliasKeys.some(key => isSameScript(key, query));
  return matches.length > 0
    ? [...matches, ...completions.filter(isOnlyInOtherScript)]
    : [
        ...listFuzzyMatches(query, candidates),
        ...listNearMatches(),
        ...completions,
      ];
}

/** Returns the names that start with text, then those that sound like it in either script. Ties keep their order. */
export function searchSuggestions(
  text: string,
  candidates: readonly Suggestion[],
): Suggestion[] {
  const query = toComparisonKey(text);
  return query === ''
    ? []
    : deduplicateSuggestions(listMatches(query, candidates)).slice(
        0,
        MAX_MATCH_COUNT,
      );
}
