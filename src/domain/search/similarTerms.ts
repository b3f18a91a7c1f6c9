import Fuse from 'fuse.js';

const MAX_SIMILAR_TERM_COUNT = 8;
/** Allows one edit in a three-letter word, and two in a five-letter word. */
const FUZZY_THRESHOLD = 0.4;

export interface SearchTerm {
  id: number;
  term: string;
}

/** Returns the letter pairs of term, its edges included. A number has none: 124 is not a typo of 123. */
export function listBigrams(term: string): string[] {
  if (/\d/.test(term)) {
    return [];
  }
  const paddedTerm = ` ${term} `;
  return [
    ...new Set(
      Array.from({ length: term.length + 1 }, (_, index) =>
        paddedTerm.slice(index, index + 2),
      ),
    ),
  ];
}

export function selectSimilarTerms(
  word: string,
  candidates: readonly SearchTerm[],
): SearchTerm[] {
  return new Fuse(candidates, {
    keys: ['term'],
    threshold: FUZZY_THRESHOLD,
    ignoreLocation: true,
  })
    .search(word, { limit: MAX_SIMILAR_TERM_COUNT })
    .map(({ item }) => item);
}
