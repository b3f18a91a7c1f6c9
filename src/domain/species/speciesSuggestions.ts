import type { Language } from '../../i18n/messages';
import { toComparisonKey } from '../parsing/normalizeText';
import type { HistoryCategory } from '../records/definition';
import {
  createTextSuggestion,
  type Suggestion,
} from '../suggestions/suggestion';
import {
  findTaxon,
  formatSpeciesName,
  getTaxonKey,
  isSpecies,
  listAliases,
  listTaxa,
  type SpeciesKind,
} from './speciesCatalog';

/** Stable objects let a search reuse their phonetic keys, between forms and between history and catalog. */
const suggestionCache: Record<string, Suggestion> = {};

/** Offers a known name as formatSpeciesName prints it, and any other name as it was typed. */
export function createSpeciesSuggestion(
  name: string,
  kind: SpeciesKind,
  language: Language,
): Suggestion {
  const taxon = findTaxon(name, kind);
  if (!taxon) {
    return createTextSuggestion(name);
  }
  const value = formatSpeciesName(name, kind, language);
  const scientificName = isSpecies(taxon) ? taxon.scientificName : null;
  return (suggestionCache[`${kind} ${taxon.englishName} ${value}`] ??= {
    key: getTaxonKey(taxon),
    value,
    detail: [taxon.gujaratiName, taxon.englishName, scientificName]
      .filter(otherName => otherName && otherName !== value)
      .join(' · '),
    aliasKeys: listAliases(taxon).map(toComparisonKey),
  });
}

const catalogCache: Record<string, readonly Suggestion[]> = {};

export function listSpeciesSuggestions(
  kind: SpeciesKind,
  language: Language,
): readonly Suggestion[] {
  return (catalogCache[`${kind} ${language}`] ??= listTaxa(kind).map(
    ({ englishName }) => createSpeciesSuggestion(englishName, kind, language),
  ));
}

/** English catalog names, those that staff in Gujarat are likeliest to record first. Model-labelled. */
const INITIAL_NAMES: Partial<Record<HistoryCategory, string[]>> = {
  tree: [
    'Teak',
    'Neem',
    'Babul',
    'Cutch tree',
    'Flame of the forest',
    'Indian laurel',
    'Axlewood',
    'Mahua',
  ],
  animal: [
    'Asiatic lion',
    'Leopard',
    'Spotted deer',
    'Nilgai',
    'Sambar',
    'Wild boar',
    'Striped hyena',
    'Mugger crocodile',
  ],
  predator: [
    'Asiatic lion',
    'Leopard',
    'Indian wolf',
    'Striped hyena',
    'Golden jackal',
    'Mugger crocodile',
    'Indian rock python',
    'Tiger',
  ],
};

/** Returns the species that a field of category offers before the user has any history. */
export function listInitialSuggestions(
  category: HistoryCategory,
  kind: SpeciesKind,
  language: Language,
): Suggestion[] {
  return (INITIAL_NAMES[category] ?? []).map(name =>
    createSpeciesSuggestion(name, kind, language),
  );
}
