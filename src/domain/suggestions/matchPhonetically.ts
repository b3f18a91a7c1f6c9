import {
  createPhoneticKeys,
  getInitialConsonant,
  isSameScript,
  selectCompletions,
  selectNearMatches,
  type PhoneticKeys,
} from '../search/phoneticKeys';
import { splitComparisonKey } from '../search/words';
import type { Suggestion } from './suggestion';

interface Pronunciation extends PhoneticKeys {
  text: string;
  isWholeName: boolean;
  suggestion: Suggestion;
}

/** By initial, so that no keystroke transliterates a whole catalog. Suggestions keep their identity. */
const caches: Record<string, WeakMap<Suggestion, Pronunciation[]>> = {};

/** Returns the aliases of suggestion, and the words in them, whose getInitialConsonant is initial. */
function createPronunciations(suggestion: Suggestion, initial: string) {
  const pronunciations: Pronunciation[] = [];
  for (const aliasKey of suggestion.aliasKeys) {
    const words = splitComparisonKey(aliasKey);
    const wholeName = words.join('');
    for (const text of words.length > 1 ? [wholeName, ...words] : words) {
      if (getInitialConsonant(text) === initial) {
        pronunciations.push({
          ...createPhoneticKeys(text),
          text,
          isWholeName: text === wholeName,
          suggestion,
        });
      }
    }
  }
  return pronunciations;
}

function listPronunciations(
  candidates: readonly Suggestion[],
  initial: string,
): Pronunciation[] {
  const cache = (caches[initial] ??= new WeakMap());
  return candidates.flatMap(candidate => {
    if (!cache.has(candidate)) {
      cache.set(candidate, createPronunciations(candidate, initial));
    }
    return cache.get(candidate) ?? [];
  });
}

function getSuggestion({ suggestion }: Pronunciation): Suggestion {
  return suggestion;
}

/**
 * `homophones` sound like the comparison key query, whole names first. Completions and near
 * matches are only in the other script.
 */
export function matchPhonetically(
  query: string,
  candidates: readonly Suggestion[],
) {
  const queryText = splitComparisonKey(query).join('');
  const queryKeys = createPhoneticKeys(queryText);
  const isOtherScript = ({ text }: Pronunciation) =>
    !isSameScript(text, queryText);
  const initial = queryKeys.consonantKey.charAt(0);
  // A word that starts with a vowel or h has no initial consonant, but can have any consonant key.
  const listAllPronunciations = () =>
    [...new Set([initial, ''])].flatMap(letter =>
      listPronunciations(candidates, letter),
    );
  const pronunciations = queryKeys.phoneticKey.startsWith(initial)
    ? listPronunciations(candidates, initial)
    : listAllPronunciations();
  return {
    homophones: pronunciations
      .filter(({ phoneticKey }) => phoneticKey === queryKeys.phoneticKey)
      .sort((first, second) => +second.isWholeName - +first.isWholeName)
      .map(getSuggestion),
    completions: selectCompletions(queryKeys, pronunciations)
      .filter(isOtherScript)
      .map(getSuggestion),
    listNearMatches: () =>
      selectNearMatches(
        queryKeys,
        listAllPronunciations().filter(isOtherScript),
      ).map(getSuggestion),
  };
}
