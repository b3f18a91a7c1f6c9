import Fuse from 'fuse.js';
import { hasDigit } from './words';

const MAX_SIMILAR_TERM_COUNT = 8;
/** Allows one edit in a three-letter word, and two in a five-letter word. */
const FUZZY_THRESHOLD = 0.4;

export interface SearchTerm {
  id: number;
  term: string;
}

/** Returns the letter pairs of term, its edges included. A number has none. */
export function listBigrams(term: string): string[] {
  if (hasDigit(term)) {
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

function swapAdjacentLetters(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word.charAt(index + 1) +
      word.charAt(index) +
      word.slice(index + 2),
  );
}

/** Returns word with each pair of neighbouring letters swapped. Such a typo shares few bigrams with a short word. */
export function listTranspositions(word: string): string[] {
  // A swap can make ા and ે neighbours, which a comparison key composes to ો.
  const decomposedWord = word.replace('\u0ACB', '\u0ABE\u0AC7');
  return [...new Set([word, decomposedWord])].flatMap(swapAdjacentLetters);
}

function isOneEditApart(word: string, term: string): boolean {
  const index = Array.from({ length: word.length + 1 }).findIndex(
    (_, letterIndex) => word[letterIndex] !== term[letterIndex],
  );
  const [wordTail, termTail] = [word.slice(index + 1), term.slice(index + 1)];
  return (
    wordTail === termTail ||
    wordTail === term.slice(index) ||
    termTail === word.slice(index)
  );
}

/** Returns the candidates that are one typing mistake from word. */
export function selectOneEditTerms(
  word: string,
  candidates: readonly SearchTerm[],
): SearchTerm[] {
  const transpositions = listTranspositions(word);
  return candidates.filter(
    ({ term }) => transpositions.includes(term) || isOneEditApart(word, term),
  );
}

/** Prefers terms that are one typing mistake from word, because fuse.js also admits looser matches. */
export function selectSimilarTerms(
  word: string,
  candidates: readonly SearchTerm[],
): SearchTerm[] {
  const closestTerms = selectOneEditTerms(word, candidates);
  if (closestTerms.length > 0) {
    return closestTerms;
  }
  return new Fuse(candidates, {
    keys: ['term'],
    threshold: FUZZY_THRESHOLD,
    ignoreLocation: true,
  })
    .search(word, { limit: MAX_SIMILAR_TERM_COUNT })
    .map(({ item }) => item);
}
