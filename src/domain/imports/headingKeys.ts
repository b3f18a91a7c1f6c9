import { findLengthUnit, type LengthUnit } from '../fields/lengthCodec';
import { toLabelKey } from '../parsing/labelIndex';
import {
  applyReplacements,
  toComparisonKey,
  type Replacement,
} from '../parsing/normalizeText';

const MAX_HEADING_LENGTH = 120;
const WORD_REPLACEMENTS: readonly Replacement[] = [
  [/['’]s\b|\bat [\d.]+/g, ''],
  [/[^a-z\d\u0A80-\u0AE3]+/g, ' '],
  // Joins the parts of "c.m." and "સે. મી.", whose last part alone means metres.
  [/(^| )([ckm]|સે|ક[િી]|મ[િી]|સે(?:ન્|ં)ટ[િી]|ક[િી]લો) (m\b|મ[િી])/g, '$1$2$3'],
];
const IGNORED_WORDS = new Set(
  'of the in and for name rs inr અને નામ માં રૂ રૂા'.split(' ').map(toLabelKey),
);
/** An English plural, and a Gujarati genitive or locative. */
const SUFFIX_PATTERN = /(..)(s|નુ|નિ|નો|ના|મા)$/;
const NUMBER_WORDS = new Map([
  ['no', 'number'],
  [toLabelKey('નં'), toLabelKey('નંબર')],
]);

function splitHeading(heading: string): string[] {
  const text = heading
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/([a-z])(?=[A-Z])/g, '$1 ');
  return applyReplacements(toComparisonKey(text), WORD_REPLACEMENTS)
    .split(' ')
    .filter(Boolean)
    .map(word => toLabelKey(word))
    .map(key =>
      findLengthUnit(key) ? key : key.replace(SUFFIX_PATTERN, '$1'),
    );
}

/** Returns a key that ignores word order and units, so that "Name of owner" equals "Owner’s name". */
export function toHeadingKey(heading: string): string {
  const words = splitHeading(heading).filter(word => !IGNORED_WORDS.has(word));
  const nouns = words.filter(word => !findLengthUnit(word));
  // "No." alone is a serial number, and "Km" alone a distance.
  return (nouns.length > 0 ? nouns : words)
    .map(word => (nouns.length > 1 && NUMBER_WORDS.get(word)) || word)
    .sort()
    .join(' ');
}

/** Returns the unit that heading names, null when it names several, and undefined for none. */
export function findHeadingUnit(
  heading: string,
): LengthUnit | null | undefined {
  const units = splitHeading(heading)
    .filter((word, index, words) => word !== 'in' || index === words.length - 1)
    .flatMap(word => findLengthUnit(word) ?? []);
  // In "Girth at 1.37 m" the unit belongs to the number.
  const [, numberUnit = ''] =
    /\d ?([a-z\u0A80-\u0AE3][^ ]*)/.exec(toComparisonKey(heading)) ?? [];
  const unitIndex = units.findIndex(
    unit => unit === findLengthUnit(numberUnit),
  );
  const [unit, ...otherUnits] = new Set(
    units.filter((_unit, index) => index !== unitIndex),
  );
  return otherUnits.length > 0 ? null : unit;
}
