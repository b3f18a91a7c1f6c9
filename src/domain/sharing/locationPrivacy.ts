import { isInGujarat } from '../location/location';
import {
  convertWideCharacters,
  normalizeCoordinateText,
} from '../parsing/coordinates/normalizeCoordinateText';
import { LINK_PATTERN } from '../parsing/coordinates/parseMapLink';
import { isPointList } from '../parsing/coordinates/pointResult';
import { tokenizeCoordinates } from '../parsing/coordinates/tokenizeCoordinates';
import { isNumber } from '../parsing/coordinates/tokens';
import { normalizeText } from '../parsing/normalizeText';
import { parseCoordinates } from '../parsing/parseCoordinates';

/** The whole degrees of Gujarat. */
const LAT = '(?<!\\d)0?2[0-4]';
const LNG = '(?<!\\d)0?(6[89]|7[0-4])';

/** Matches the degrees of both axes in either order, with middle between them and end after them. */
function createPairPattern(middle: string, end: string): RegExp {
  return new RegExp(`(${LAT}${middle}${LNG}|${LNG}${middle}${LAT})${end}`);
}

/** Follows degrees: optional minutes and seconds, then three decimals. */
const FRACTION = '([^\\d.]{1,12}\\d\\d?){0,2}\\.\\d{3}';
/** A plus code, or a UTM easting and a northing of Gujarat in either order. */
const GRID_PATTERN =
  /[2-9cfghjmpqrvwx]{4}\+[2-9cfghjmpqrvwx]{2}|\d{6}(\.\d+)?\D{1,12}2[2-7]\d{5}(?!\d)|2[2-7]\d{5}(\.\d+)?\D{1,12}0?\d{6}(?!\d)/i;
/** These match whatever unit follows a number: "m" can also stand for minutes or males. */
const LOCATION_PATTERNS = [
  LINK_PATTERN,
  GRID_PATTERN,
  /\d ?° ?\d/,
  createPairPattern(`${FRACTION}.{1,40}`, FRACTION),
];
/** What the parser refuses and a reader can use, once measurements are masked. A lone 1.250 matches none. */
const DECIMAL_ANGLE_PATTERNS = [
  /\d\d\.\d{3}|\d\.\d{4}|\d\.\d{3}.*\d\.\d{3}/,
  new RegExp(`(${LAT}|${LNG})${FRACTION}`),
  createPairPattern('\\.\\d+\\W+', '\\.\\d'),
];
/** A pair without marks, which the parser reads only when it stands alone. It matches the output of toDigitGroups. */
const BARE_PAIR_PATTERN = createPairPattern('( \\d+){1,3}[ ,]+', ' \\d');

const ENGLISH_UNITS =
  '[kc]?m|m[23]|mtr|meter|metre|cu|cum|cubic|cmt|cft|sq|kg|ha|hectare|acre|ltr|liter|litre';
/** These can take a suffix, except મી, with which મીનીટ starts. */
const GUJARATI_UNITS =
  'મી(?![\u0A81-\u0AE3])|મીટર|(કિ|કી|સે|ઘ|ચો)\\.? ?(મી|ગ્રા)|કિલો|ઘન|ચોરસ|હેક્ટર|હે\\.|એકર|લિટર|લીટર';
const MEASUREMENT_PATTERN = new RegExp(
  `\\b\\d+\\.\\d{1,4} ?((${ENGLISH_UNITS})s?\\b|${GUJARATI_UNITS})`,
  'gi',
);
const DOTTED_DATE_PATTERN = /\b\d\d?\.\d\d?\.20\d\d\b/g;
/** Both angles of a point in Gujarat have two digits, so a tree number or a count needs no parsing. */
const TWO_NUMBERS_PATTERN = /\d\d\D.*\d\d/;

/** Reduces text to its groups of digits, with "," for a separator and "w" for a word that no notation has. */
function toDigitGroups(text: string): string {
  const dottedText = text.replace(/(\d),(?=\d)/g, '$1.');
  return tokenizeCoordinates(normalizeCoordinateText(dottedText))
    .flatMap((token, index, tokens) => {
      const previous = tokens[index - 1];
      switch (token.kind) {
        case 'number':
          return token.digits.split('.').filter(Boolean);
        case 'word':
          return 'w';
        case 'separator':
          return isNumber(previous) && previous.unitIndex !== null ? [] : ',';
        default:
          return [];
      }
    })
    .join(' ');
}

function hasParsedPoint(text: string): boolean {
  const result = parseCoordinates(text);
  return result.ok ? isInGujarat(result.value) : isPointList(result);
}

/** True when text, which the user typed, holds coordinates or a link. */
export function containsLocation(text: string): boolean {
  const plainText = convertWideCharacters(normalizeText(text)).replace(
    DOTTED_DATE_PATTERN,
    'date',
  );
  const maskedText = plainText.replace(MEASUREMENT_PATTERN, 'measurement ');
  return (
    LOCATION_PATTERNS.some(pattern => plainText.search(pattern) >= 0) ||
    DECIMAL_ANGLE_PATTERNS.some(pattern => pattern.test(maskedText)) ||
    (TWO_NUMBERS_PATTERN.test(plainText) &&
      (BARE_PAIR_PATTERN.test(toDigitGroups(plainText)) ||
        hasParsedPoint(maskedText)))
  );
}
