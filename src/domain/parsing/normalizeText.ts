// Zero-width joiners, direction marks and the byte order mark: keyboards and chat apps add them.
const INVISIBLE_PATTERN =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const INDIC_DIGIT_PATTERN = /[\u0966-\u096F\u0AE6-\u0AEF]/g;
const CHUNK_LENGTH = 200;
/** A chunk ends inside a word only when that word is longer than CHUNK_LENGTH. */
const CHUNK_PATTERN = new RegExp(
  `[^]{1,${CHUNK_LENGTH}}\\S{0,${CHUNK_LENGTH}}`,
  'g',
);

const ANUSVARA = '\u0A82';
const SPLIT_VOWEL_PATTERN = /[અઆ\u0A82\u0ABE-\u0ACC][\u0A82\u0ABE-\u0ACC]+/g;
/** Gujarati vowels typed in parts. They render like the single character, but NFC does not compose them. */
const COMPOSED_VOWELS: Partial<Record<string, string>> = {
  '\u0ABE\u0AC5': '\u0AC9',
  '\u0ABE\u0AC7': '\u0ACB',
  '\u0ABE\u0AC8': '\u0ACC',
  'અ\u0ABE': 'આ',
  'અ\u0AC5': 'ઍ',
  'અ\u0AC7': 'એ',
  'અ\u0AC8': 'ઐ',
  'અ\u0AC9': 'ઑ',
  'અ\u0ACB': 'ઓ',
  'અ\u0ACC': 'ઔ',
  'આ\u0AC5': 'ઑ',
  'આ\u0AC7': 'ઓ',
  'આ\u0AC8': 'ઔ',
  'અ\u0ABE\u0AC5': 'ઑ',
  'અ\u0ABE\u0AC7': 'ઓ',
  'અ\u0ABE\u0AC8': 'ઔ',
};

export type Replacement = readonly [pattern: RegExp, replacement: string];

export function applyReplacements(
  text: string,
  replacements: readonly Replacement[],
): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** The zeros of Devanagari (U+0966) and Gujarati (U+0AE6) are both 6 modulo 16. */
function toAsciiDigit(digit: string): string {
  return String((digit.charCodeAt(0) % 16) - 6);
}

/** Works in chunks, because String.normalize takes quadratic time for a run of combining marks. */
function convertToNfc(text: string): string {
  return text.length > CHUNK_LENGTH
    ? text.replace(CHUNK_PATTERN, chunk => chunk.normalize('NFC'))
    : text.normalize('NFC');
}

/** Returns text in NFC with ASCII digits, single spaces and no invisible characters. */
export function normalizeText(text: string): string {
  return convertToNfc(text.replace(INVISIBLE_PATTERN, ''))
    .replace(INDIC_DIGIT_PATTERN, toAsciiDigit)
    .replace(/\s+/g, ' ')
    .trim();
}

function composeVowel(sequence: string): string {
  // Code point order is the letter, the sign ા, then the sign above it; the anusvara goes last.
  const parts = sequence.replace(ANUSVARA, '');
  const vowel = COMPOSED_VOWELS[[...parts].sort().join('')] ?? parts;
  return sequence.includes(ANUSVARA) ? vowel + ANUSVARA : vowel;
}

/** Returns a key that is equal for texts that differ only in case, spacing, digit script or split vowels. */
export function toComparisonKey(text: string): string {
  return normalizeText(text)
    .replace(SPLIT_VOWEL_PATTERN, composeVowel)
    .toLowerCase();
}

/** Also drops inner spaces, so that "12 A" and "12A" are one compartment or tree number. */
export function toIdentifierKey(text: string | null): string {
  return toComparisonKey(text ?? '').replace(/ /g, '');
}
