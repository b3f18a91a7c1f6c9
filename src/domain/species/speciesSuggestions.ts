import type { Language } from '../../i18n/messages';
import { toComparisonKey } from '../parsing/normalizeText';
import {
  createTextSuggestion,
  type Suggestion,
} from '../suggestions/suggestion';
import {
  findSpecies,
  getSpeciesName,
  listSpecies,
  listSpeciesAliases,
  type Species,
  type SpeciesKind,
} from './speciesCatalog';

function convertToSuggestion(species: Species, language: Language): Suggestion {
  const { scientificName, englishName, gujaratiName } = species;
  const value = getSpeciesName(species, language);
  return {
    key: toComparisonKey(scientificName),
    value,
    detail: [gujaratiName, englishName, scientificName]
      .filter(name => name && name !== value)
      .join(' · '),
    aliasKeys: listSpeciesAliases(species).map(toComparisonKey),
  };
}

/** Offers a known species under its name in language, and any other name as it was typed. */
export function createSpeciesSuggestion(
  name: string,
  kind: SpeciesKind,
  language: Language,
): Suggestion {
  const species = findSpecies(name, kind);
  return species
    ? convertToSuggestion(species, language)
    : createTextSuggestion(name);
}

export function listSpeciesSuggestions(
  kind: SpeciesKind,
  language: Language,
): Suggestion[] {
  return listSpecies(kind).map(species =>
    convertToSuggestion(species, language),
  );
}

export function listPredatorSuggestions(language: Language): Suggestion[] {
  return listSpecies('animal')
    .filter(({ isLivestockPredator }) => isLivestockPredator)
    .map(species => convertToSuggestion(species, language));
}
