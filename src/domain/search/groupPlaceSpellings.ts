import { toComparisonKey } from '../parsing/normalizeText';
import { createPhoneticKeys } from './phoneticKeys';
import { splitIntoWords } from './words';

export interface PlaceSpelling {
  name: string;
  recordCount: number;
}

/**
 * Returns the sets of spellings that are likely one place, each with its most used spelling first.
 * Two villages can sound alike, so a group is only ever offered to the user, never applied.
 */
export function groupPlaceSpellings<Spelling extends PlaceSpelling>(
  spellings: readonly Spelling[],
): Spelling[][] {
  const groups = new Map<string, Spelling[]>();
  const sortedSpellings = [...spellings].sort(
    (first, second) => second.recordCount - first.recordCount,
  );
  for (const spelling of sortedSpellings) {
    const words = splitIntoWords(spelling.name);
    // Numbers are compared one by one: "Plot 1/12" is not "Plot 11/2".
    const key = [
      createPhoneticKeys(words.join('')).phoneticKey,
      ...(words.join(' ').match(/\d+/g) ?? []),
    ].join(' ');
    if (key !== '') {
      groups.set(key, [...(groups.get(key) ?? []), spelling]);
    }
  }
  return [...groups.values()].filter(
    group => new Set(group.map(({ name }) => toComparisonKey(name))).size > 1,
  );
}
