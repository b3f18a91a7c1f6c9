import type { Language } from '../../i18n/messages';
import { cacheResults } from '../collections';
import { toComparisonKey } from '../parsing/normalizeText';
import collectiveNames from './collectiveNames.json';
import everydayNames from './everydayNames.json';
import speciesRows from './species.json';

export type Species = (typeof speciesRows)[number];

/** A name for several species, such as Vulture. `members` holds their scientific names. */
type CollectiveName = (typeof collectiveNames)[number];

/** What a known name denotes: one species, or several. */
export type Taxon = Species | CollectiveName;

/** Selects the part of the catalog that a field draws on: ધામણ is both a tree and a snake. */
export type SpeciesKind = 'tree' | 'animal';

/** By scientific name. Model-labelled, whatever the `verification` of the species. */
const EVERYDAY_NAMES: Partial<Record<string, string[]>> = everydayNames;

export function isSpecies(taxon: Taxon): taxon is Species {
  return 'scientificName' in taxon;
}

export function listSpecies(kind: SpeciesKind): Species[] {
  return speciesRows.filter(
    species => (species.group === 'tree') === (kind === 'tree'),
  );
}

function listCollectiveNames(taxon: Taxon): CollectiveName[] {
  return collectiveNames.filter(
    ({ members }) => isSpecies(taxon) && members.includes(taxon.scientificName),
  );
}

/** A collective name precedes its members, so that "Gidh" suggests Vulture before any one vulture. */
export function listTaxa(kind: SpeciesKind): Taxon[] {
  const taxa = listSpecies(kind).flatMap(species => [
    ...listCollectiveNames(species),
    species,
  ]);
  return [...new Set(taxa)];
}

export function listAliases(taxon: Taxon): string[] {
  const { englishName, gujaratiName, localNames } = taxon;
  return [
    englishName,
    ...(gujaratiName ? [gujaratiName] : []),
    ...localNames,
    ...(isSpecies(taxon)
      ? [taxon.scientificName, ...(EVERYDAY_NAMES[taxon.scientificName] ?? [])]
      : []),
  ];
}

/** Ignores what never separates two names: word breaks, the length of i and u, and a final anusvara. */
export function toAliasKey(name: string): string {
  return toComparisonKey(name)
    .replace(/[-.'’ ]|\u0A82$/g, '')
    .replace(/[ઈઊ\u0AC0\u0AC2]/g, longVowel =>
      String.fromCharCode(longVowel.charCodeAt(0) - 1),
    );
}

/** The first taxon keeps a shared alias, and that is the collective name. */
function createAliasIndex(kind: SpeciesKind): Map<string, Taxon> {
  const entries = listTaxa(kind).flatMap(taxon =>
    listAliases(taxon).map(alias => [toAliasKey(alias), taxon] as const),
  );
  return new Map(entries.reverse());
}

/** Built on first use, to keep it out of start-up. */
const getAliasIndex = cacheResults(createAliasIndex);

/** Returns the taxon that has this name. A name that is only similar gives null. */
export function findTaxon(name: string, kind: SpeciesKind): Taxon | null {
  return getAliasIndex(kind).get(toAliasKey(name)) ?? null;
}

/** Returns null for an unknown name, and for a name of several species. */
export function findSpecies(name: string, kind: SpeciesKind): Species | null {
  const taxon = findTaxon(name, kind);
  return taxon && isSpecies(taxon) ? taxon : null;
}

/** Returns the catalog's name in language or, when it has none, name as it was typed. */
export function formatSpeciesName(
  name: string,
  kind: SpeciesKind,
  language: Language,
): string {
  const taxon = findTaxon(name, kind);
  return (language === 'gu' ? taxon?.gujaratiName : taxon?.englishName) ?? name;
}

export function getTaxonKey(taxon: Taxon): string {
  return toComparisonKey(
    isSpecies(taxon) ? taxon.scientificName : taxon.englishName,
  );
}

/** Returns a key that is equal for all names of one taxon, for adding records together. */
export function getSpeciesKey(name: string, kind: SpeciesKind): string {
  const taxon = findTaxon(name, kind);
  return taxon ? getTaxonKey(taxon) : toComparisonKey(name);
}

/** Returns name, the aliases of its taxon, and the collective names that cover it. */
export function listSpeciesSearchNames(
  name: string,
  kind: SpeciesKind,
): string[] {
  const taxon = findTaxon(name, kind);
  const taxa = taxon ? [taxon, ...listCollectiveNames(taxon)] : [];
  return [name, ...taxa.flatMap(listAliases)];
}
