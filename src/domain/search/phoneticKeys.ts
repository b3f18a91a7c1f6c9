import Sanscript from '@indic-transliteration/sanscript';
import { cacheResults } from '../collections';
import { applyReplacements, type Replacement } from '../parsing/normalizeText';
import { selectSimilarTerms } from './similarTerms';

/** The search index stores both keys, so a change to their rules needs a migration that rebuilds it. */
export interface PhoneticKeys {
  /** Equal for the usual spellings of a word, in Gujarati and in Latin script. */
  phoneticKey: string;
  /** Also equal when vowels or nasals differ, as in Mehsana and મહેસાણા. */
  consonantKey: string;
}

const GUJARATI_PATTERN = /[\u0A80-\u0AFF]/;
/** A shorter prefix of a phonetic key starts unrelated words. */
const MIN_PREFIX_LENGTH = 2;

/** Sanscript has no mapping for the nukta, or for the vowels of English loanwords. */
const LOANWORD_REPLACEMENTS: readonly Replacement[] = [
  [/\u0ABC/g, ''],
  [/ઍ/g, 'એ'],
  [/ઑ/g, 'ઓ'],
  [/\u0AC5/g, '\u0AC7'],
  [/\u0AC9/g, '\u0ACB'],
];

/** Converts ITRANS, which follows Sanskrit, to Gujarati pronunciation. */
const PRONUNCIATION_REPLACEMENTS: readonly Replacement[] = [
  // The inherent vowel is silent at the end of a word, except after a conjunct such as દ્ર.
  [/([^ry]|(?:^|[aeiouAIU])[ry])a(?=\d|$)/g, '$1'],
  [/(M|\.N)$/, ''],
  [/M(?=[pbm])/g, 'm'],
  [/M|[.~]N/g, 'n'],
  [/j~n/g, 'gn'],
  [/RRi/g, 'ru'],
];

/** Removes the distinctions that romanised Gujarati does not make consistently. */
const SPELLING_REPLACEMENTS: readonly Replacement[] = [
  [/e[ea]/g, 'i'],
  [/oo/g, 'u'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/x/g, 'ks'],
  [/[tc]ch/g, 'ch'],
  [/c(?=[ei])/g, 's'],
  [/c(?!h)/g, 'k'],
  [/y/g, 'i'],
  [/([a-z]h?)\1+/g, '$1'],
  [/([bcdgjkpst])h+/g, '$1'],
  // Gujarati script does not show whether an inner "a" is spoken: Gadhada and Gadhda are both ગઢડા.
  [/([a-z])a(?=[a-z])/g, '$1'],
];

const CONSONANT_REPLACEMENTS: readonly Replacement[] = [
  [/[aeiouh]|(?!^)[mnv]/g, ''],
  [/([a-z])\1+/g, '$1'],
];

/** The start of a word that decides its first sound: a conjunct, a spelling with c, or one letter. */
const ONSET_PATTERN = /^(.\u0ACD.|tch|c.h?|.?)/;

function romanizeWord(word: string): string {
  const gujaratiWord = applyReplacements(word, LOANWORD_REPLACEMENTS);
  return applyReplacements(
    Sanscript.t(gujaratiWord, 'gujarati', 'itrans'),
    PRONUNCIATION_REPLACEMENTS,
  ).toLowerCase();
}

/** word must be a comparison key without spaces or punctuation. */
export function createPhoneticKeys(word: string): PhoneticKeys {
  const phoneticKey = applyReplacements(
    GUJARATI_PATTERN.test(word) ? romanizeWord(word) : word,
    SPELLING_REPLACEMENTS,
  );
  return {
    phoneticKey,
    consonantKey: applyReplacements(phoneticKey, CONSONANT_REPLACEMENTS),
  };
}

const getOnsetInitial = cacheResults((onset: string) =>
  createPhoneticKeys(onset).consonantKey.charAt(0),
);

/** Returns the first letter of the consonant key of word, without creating the key, or '' when word starts with a vowel or h. */
export function getInitialConsonant(word: string): string {
  return getOnsetInitial(ONSET_PATTERN.exec(word)![0]);
}

export function isSameScript(first: string, second: string): boolean {
  return GUJARATI_PATTERN.test(first) === GUJARATI_PATTERN.test(second);
}

/** Returns the prefix shared by the phonetic keys of all completions of an unfinished word. */
export function getPhoneticPrefix({ phoneticKey }: PhoneticKeys): string {
  return phoneticKey.length > MIN_PREFIX_LENGTH
    ? phoneticKey.replace(/a$/, '')
    : phoneticKey;
}

/** Returns the candidates that start like query. */
export function selectCompletions<Candidate extends PhoneticKeys>(
  query: PhoneticKeys,
  candidates: readonly Candidate[],
): Candidate[] {
  const prefix = getPhoneticPrefix(query);
  return prefix.length < MIN_PREFIX_LENGTH
    ? []
    : candidates.filter(({ phoneticKey }) => phoneticKey.startsWith(prefix));
}

/** Returns the candidates that sound almost like query. */
export function selectNearMatches<Candidate extends PhoneticKeys>(
  query: PhoneticKeys,
  candidates: readonly Candidate[],
): Candidate[] {
  if (getPhoneticPrefix(query).length < MIN_PREFIX_LENGTH) {
    return [];
  }
  const shortlist = candidates.filter(
    ({ consonantKey }) => consonantKey === query.consonantKey,
  );
  return selectSimilarTerms(
    query.phoneticKey,
    shortlist.map(({ phoneticKey }, id) => ({ id, term: phoneticKey })),
  ).flatMap(({ id }) => shortlist[id] ?? []);
}
