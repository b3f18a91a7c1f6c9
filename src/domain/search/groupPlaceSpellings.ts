import { groupItems } from '../collections';
import { toComparisonKey } from '../parsing/normalizeText';
import { createPhoneticKeys } from './phoneticKeys';
import { splitIntoWords } from './words';

export interface PlaceSpelling {
  name: string;
  recordCount: number;
}

function getGroupKey({ name }: PlaceSpelling): string {
  const words = splitIntoWords(name);
  // Numbers are compared one by one: "Plot 1/12" is not "Plot 11/2".
  return [
    createPhoneticKeys(words.join('')).phoneticKey,
    ...(words.join(' ').match(/\d+/g) ?? []),
  ].join(' ');
}

/**
 * Returns the sets of spellings that are likely one place, each with its most used spelling first.
 * Two villages can sound alike, so a group is only ever offered to the user, never applied.
 */
export function groupPlaceSpellings<Spelling extends PlaceSpelling>(
  spellings: readonly Spelling[],
): Spelling[][] {
  const sortedSpellings = spellings
    .filter(({ name }) => splitIntoWords(name).length > 0)
    .sort((first, second) => second.recordCount - first.recordCount);
  return groupItems(sortedSpellings, getGroupKey).filter(
    group => new Set(group.map(({ name }) => toComparisonKey(name))).size > 1,
  );
}
