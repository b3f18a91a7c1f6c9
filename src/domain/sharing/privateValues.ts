import { rupeeCodec } from '../fields/numberCodecs';
import { toComparisonKey } from '../parsing/normalizeText';
import type { FieldDefinition } from '../records/definition';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
} from '../records/record';
import { splitIntoWords } from '../search/words';
import { toAliasKey } from '../species/speciesCatalog';

/** What identifies nobody in an alias key: a joining word, and the ending that many names share. */
const FILLER_PATTERN =
  /^(and|the|અને|તથા)$|(bhai|ben|bahen|sinh|ભાઇ|બેન|બહેન|સિંહ)$/;
/** A shorter word is an initial or a title. */
const MIN_STEM_LENGTH = 3;

export function isPrivateField({ isPrivate, codec }: FieldDefinition): boolean {
  return isPrivate || codec === rupeeCodec;
}

function listWordKeys(text: string): string[] {
  return splitIntoWords(text).map(toAliasKey);
}

/** A name takes any suffix (રામભાઈએ, Ramji), so "Ram" must also match "Rampur". */
function containsName(text: string, names: string): boolean {
  const textKey = toComparisonKey(text);
  const wordKeys = listWordKeys(text);
  const nameKeys = names.split(/[,;\n]/).map(toComparisonKey);
  const stems = listWordKeys(names)
    .map(key => key.replace(FILLER_PATTERN, ''))
    .filter(stem => stem.length >= MIN_STEM_LENGTH);
  return (
    nameKeys.some(key => key && textKey.includes(key)) ||
    stems.some(stem => wordKeys.some(key => key.startsWith(stem)))
  );
}

/** Matches the whole rupees of amountInr with any grouping, but not inside a longer number. */
function containsAmount(text: string, amountInr: number): boolean {
  const digits = [...String(Math.trunc(amountInr))].join(',?');
  return new RegExp(`(^|\\D)${digits}(?!\\d)`).test(toComparisonKey(text));
}

/** Returns the informants, witnesses and amounts of record. */
export function listPrivateValues(record: FieldRecord): unknown[] {
  return getDefinition(record.type)
    .fields.filter(isPrivateField)
    .flatMap(field => getFieldValue(record, field) ?? []);
}

export function containsPrivateValue(text: string, value: unknown): boolean {
  return typeof value === 'number'
    ? containsAmount(text, value)
    : containsName(text, String(value));
}
