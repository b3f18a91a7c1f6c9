import type { Token } from './tokens';

// English, Gujarati and Hindi, in lower case.
const MARKERS = [
  ['label', 'lat', false, /^(lat|latt?itude|અક્ષાં[શસ]|अक्षांश)$/],
  ['label', 'lng', false, /^(long?|lng|longt?itude|રેખાં[શસ]|देशांतर|रेखांश)$/],
  ['hemisphere', 'lat', false, /^(n|north|ઉ|ઉત્તર|ઉતર|उत्तर)$/],
  ['hemisphere', 'lat', true, /^(s|south|દ|દક્ષિણ|दक्षिण)$/],
  ['hemisphere', 'lng', false, /^(e|east|પૂ|પુ|પૂર્વ|પુર્વ|पूर्व)$/],
  ['hemisphere', 'lng', true, /^(w|west|પશ્ચિમ|पश्चिम)$/],
] as const;

const UNIT_PATTERNS = [
  /^(°|deg|degrees?|અંશ|ડિગ્રી|ડીગ્રી|अंश|डिग्री)$/,
  /^('|mins?|minutes?|કળા|કલા|મિનિટ|મિનીટ|मिनट)$/,
  /^("|secs?|seconds?|વિકળા|વિકલા|સેકન્ડ|સેકંડ|सेकंड)$/,
];

const SEPARATOR_PATTERN = /^([,;/|&]|and|અને|और)$/;
const FILLER_PATTERN =
  /^([-+=:.()[\]{}]|is|gps|geo|loc|location|position|coordinates?|સ્થળ|લોકેશન)$/;

/** Returns 0 for degrees, 1 for minutes, 2 for seconds, or -1. */
export function findUnitIndex(lexeme: string): number {
  return UNIT_PATTERNS.findIndex(pattern => pattern.test(lexeme));
}

/** Returns null for a lexeme that does not affect the reading. */
export function classifyLexeme(lexeme: string, isWord: boolean): Token | null {
  const marker = MARKERS.find(([, , , pattern]) => pattern.test(lexeme));
  if (marker) {
    const [kind, axis, isNegative] = marker;
    return { kind, axis, isNegative, isSingleLetter: lexeme.length === 1 };
  }
  if (SEPARATOR_PATTERN.test(lexeme)) {
    return { kind: 'separator' };
  }
  if (/^[.:)] $/.test(lexeme)) {
    return { kind: 'stop' };
  }
  return FILLER_PATTERN.test(lexeme)
    ? null
    : { kind: isWord ? 'word' : 'symbol' };
}
