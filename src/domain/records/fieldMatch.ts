import type { FormatContext } from '../formatContext';
import { toComparisonKey } from '../parsing/normalizeText';
import { getSpeciesKey } from '../species/speciesCatalog';
import { listInputFields, type FieldName, type InputField } from './definition';
import { getDefinition, type RecordType } from './record';

/** Selects the records that totals count under value. An empty value selects those without one. */
export interface FieldMatch {
  name: FieldName;
  value: string;
}

export function getInputField(type: RecordType, name: FieldName): InputField {
  const field = listInputFields(getDefinition(type)).find(
    candidate => candidate.name === name,
  );
  if (!field) {
    throw new Error(`name must be an input field of ${type}, received ${name}`);
  }
  return field;
}

/** Returns a key that is equal for all spellings of one value of field. */
export function getValueKey({ codec }: InputField, value: string): string {
  return codec.control.type === 'species'
    ? getSpeciesKey(value, codec.control.speciesKind)
    : toComparisonKey(value);
}

export function formatFieldMatch(
  type: RecordType,
  { name, value }: FieldMatch,
  context: FormatContext,
): string {
  const text = value
    ? getInputField(type, name).codec.formatValue(value, context)
    : context.t('lists.notEntered');
  return `${context.t(`fields.${name}`)}: ${text}`;
}
