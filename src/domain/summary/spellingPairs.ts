import { toComparisonKey } from '../parsing/normalizeText';
import {
  groupPlaceSpellings,
  type PlaceSpelling,
} from '../search/groupPlaceSpellings';
import { SERIES_NAMES } from './comparedPeriods';
import type { Summary } from './summary';

export interface VillageSpelling extends PlaceSpelling {
  recordIds: string[];
}

/** The more used spelling comes first. */
export type SpellingPair = readonly [VillageSpelling, VillageSpelling];

export function getPairKey(pair: SpellingPair): string {
  return pair
    .map(({ name }) => toComparisonKey(name))
    .sort()
    .join('\n');
}

/**
 * Returns the villages of summary that sound alike, in pairs, so that the user judges each spelling
 * by itself, without the pairs of excludedKeys. Received records are read-only, and so have none.
 */
export function listSpellingPairs(
  { scope, listRows }: Summary,
  excludedKeys: readonly string[] = [],
): SpellingPair[] {
  if (scope.source === 'staff') {
    return [];
  }
  const spellings = listRows('village').map(({ label, listRecordIds }) => {
    const recordIds = SERIES_NAMES.flatMap(series =>
      listRecordIds(series, 'claimCount'),
    );
    return { name: label, recordCount: recordIds.length, recordIds };
  });
  return groupPlaceSpellings(spellings)
    .flatMap(group =>
      group.flatMap((first, index) =>
        group.slice(index + 1).map(second => [first, second] as const),
      ),
    )
    .filter(pair => !excludedKeys.includes(getPairKey(pair)));
}
