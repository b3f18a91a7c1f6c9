import { toComparisonKey } from '../parsing/normalizeText';

/** Splits at spaces and punctuation only, so Gujarati combining marks stay inside their word. */
const SEPARATOR_PATTERN = /[^0-9a-z\u00C0-\u0963\u0966-\u1FFF\u3040-\uD7FF]+/;
/** Longer words are cut: a prefix of this length already identifies them. */
const MAX_WORD_LENGTH = 32;

export function splitComparisonKey(key: string): string[] {
  return key
    .split(SEPARATOR_PATTERN)
    .filter(Boolean)
    .map(word => word.slice(0, MAX_WORD_LENGTH));
}

export function splitIntoWords(text: string): string[] {
  return splitComparisonKey(toComparisonKey(text));
}

/** A word with a digit is an identifier, and matches only as typed: 124 is not a typo of 123. */
export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

/** Joins each two adjacent words, because Savar Kundla is also written Savarkundla. */
export function listCompounds(words: readonly string[]): string[] {
  return words
    .slice(1)
    .map((word, index) => `${words[index]}${word}`)
    .filter(compound => !hasDigit(compound));
}
