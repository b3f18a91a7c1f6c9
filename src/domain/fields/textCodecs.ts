import { normalizeText } from '../parsing/normalizeText';
import {
  formatSpeciesName,
  listSpeciesSearchNames,
  type SpeciesKind,
} from '../species/speciesCatalog';
import type { FieldCodec } from './codec';

/** Returns the trimmed text, or undefined when it is blank. */
export function parseTextInput(text: string): string | undefined {
  return normalizeText(text) === '' ? undefined : text.trim();
}

/** The base of each kind that stores its input unchanged. */
export const stringCodec: FieldCodec<string, string> = {
  control: { type: 'text' },
  createInput: value => value ?? '',
  parseInput: text => ({ ok: true, value: parseTextInput(text) }),
  formatValue: value => value,
};

export const textCodec: FieldCodec<string, string> = {
  ...stringCodec,
  listSearchTexts: text => [text],
};

export const multilineCodec: FieldCodec<string, string> = {
  ...textCodec,
  control: { type: 'multiline' },
  listExportColumns: column => [{ ...column, valueType: 'longText' }],
};

export function createSpeciesCodec(
  speciesKind: SpeciesKind,
): FieldCodec<string, string> {
  return {
    ...stringCodec,
    control: { type: 'species', speciesKind },
    formatValue: (name, { language }) =>
      formatSpeciesName(name, speciesKind, language),
    listSearchTexts: name => listSpeciesSearchNames(name, speciesKind),
    isCacheable: true,
  };
}
