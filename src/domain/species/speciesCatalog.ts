import type { Language } from '../../i18n/messages';
import { toComparisonKey } from '../parsing/normalizeText';
import speciesRows from './species.json';

export type Species = (typeof speciesRows)[number];

/** Selects the part of the catalog that a field draws on: ધામણ is both a tree and a snake. */
export type SpeciesKind = 'tree' | 'animal';

export function listSpecies(kind: SpeciesKind): Species[] {
  return speciesRows.filter(
    species => (species.group === 'tree') === (kind === 'tree'),
  );
}

export function listSpeciesAliases(species: Species): string[] {
  const { englishName, scientificName, gujaratiName, localNames } = species;
  return [
    englishName,
    scientificName,
    ...(gujaratiName ? [gujaratiName] : []),
    ...localNames,
  ];
}

/** Maps each alias to its species, or to null when several species share it. */
function createAliasIndex(kind: SpeciesKind): Map<string, Species | null> {
  const aliasIndex = new Map<string, Species | null>();
  for (const species of listSpecies(kind)) {
    for (const key of new Set(
      listSpeciesAliases(species).map(toComparisonKey),
    )) {
      aliasIndex.set(key, aliasIndex.has(key) ? null : species);
    }
  }
  return aliasIndex;
}

const ALIAS_INDEXES = {
  tree: createAliasIndex('tree'),
  animal: createAliasIndex('animal'),
};

/** Returns the one species that has exactly this name. A similar or shared name gives null. */
export function findSpecies(name: string, kind: SpeciesKind): Species | null {
  return ALIAS_INDEXES[kind].get(toComparisonKey(name)) ?? null;
}

export function getSpeciesName(species: Species, language: Language): string {
  return (language === 'gu' && species.gujaratiName) || species.englishName;
}

/** Returns a known species' name in language, and any other name as it was typed. */
export function formatSpeciesName(
  name: string,
  kind: SpeciesKind,
  language: Language,
): string {
  const species = findSpecies(name, kind);
  return species ? getSpeciesName(species, language) : name;
}

/** Returns a key that is equal for all names of one species, for adding records together. */
export function getSpeciesKey(name: string, kind: SpeciesKind): string {
  return toComparisonKey(findSpecies(name, kind)?.scientificName ?? name);
}
