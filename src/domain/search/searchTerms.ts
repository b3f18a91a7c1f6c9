import { LANGUAGES, MESSAGES } from '../../i18n/messages';
import { toComparisonKey } from '../parsing/normalizeText';
import type { FieldDefinition, OptionValue } from '../records/definition';
import {
  getDefinition,
  getFieldValue,
  getRecordStatus,
  type FieldRecord,
} from '../records/record';
import { findSpecies, listSpeciesAliases } from '../species/speciesCatalog';

/** Splits at spaces and punctuation only, so Gujarati combining marks stay inside their word. */
const SEPARATOR_PATTERN = /[^0-9a-z\u00C0-\u0963\u0966-\u1FFF\u3040-\uD7FF]+/;
/** Longer terms are cut: a prefix of this length already identifies them. */
const MAX_TERM_LENGTH = 32;

export function splitIntoTerms(text: string): string[] {
  const terms = toComparisonKey(text).split(SEPARATOR_PATTERN).filter(Boolean);
  return [...new Set(terms.map(term => term.slice(0, MAX_TERM_LENGTH)))];
}

function listOptionLabels(value: OptionValue | null): string[] {
  return value
    ? LANGUAGES.map(language => MESSAGES[language].options[value])
    : [];
}

function listFieldTexts(record: FieldRecord, field: FieldDefinition): string[] {
  const value = getFieldValue(record, field.name);
  if (value === true) {
    return LANGUAGES.map(language => MESSAGES[language].fields[field.name]);
  }
  if (typeof value !== 'string') {
    return [];
  }
  switch (field.kind) {
    case 'species': {
      const species = findSpecies(value, field.speciesKind);
      return species ? listSpeciesAliases(species) : [value];
    }
    case 'picker':
    case 'chips':
      return listOptionLabels(value as OptionValue);
    case 'text':
    case 'multiline':
      return [value];
    default:
      return [];
  }
}

/** Returns the words that find record: its text, and its species and options in every language. */
export function listRecordTerms(record: FieldRecord): string[] {
  const texts = getDefinition(record.type).fields.flatMap(field =>
    listFieldTexts(record, field),
  );
  return splitIntoTerms(
    [...texts, ...listOptionLabels(getRecordStatus(record))].join(' '),
  );
}
