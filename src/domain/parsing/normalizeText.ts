// Zero-width joiners, direction marks and the byte order mark: keyboards and chat apps add them.
const INVISIBLE_PATTERN =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const INDIC_DIGIT_PATTERN = /[\u0966-\u096F\u0AE6-\u0AEF]/g;

/** The zeros of Devanagari (U+0966) and Gujarati (U+0AE6) are both 6 modulo 16. */
function toAsciiDigit(digit: string): string {
  return String((digit.charCodeAt(0) % 16) - 6);
}

/** Returns text in NFC with ASCII digits, single spaces and no invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .replace(INDIC_DIGIT_PATTERN, toAsciiDigit)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key that is equal for texts that differ only in case, spacing or digit script. */
export function toComparisonKey(text: string): string {
  return normalizeText(text).toLowerCase();
}

/** Also drops inner spaces, so that "12 A" and "12A" are one compartment or tree number. */
export function toIdentifierKey(text: string | null): string {
  return toComparisonKey(text ?? '').replace(/ /g, '');
}
