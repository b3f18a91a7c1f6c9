import type { FormatContext } from '../formatContext';
import type { LivestockKillFields } from '../records/livestockKill';

type Livestock = Pick<LivestockKillFields, 'livestockType' | 'animalCategory'>;

/** The words that staff use. Those that are no livestockType are in CATEGORY_KINDS. */
export const LIVESTOCK_KINDS = [
  'cow',
  'calf',
  'bullock',
  'buffalo',
  'buffalo_calf',
  'goat',
  'sheep',
  'camel',
  'other',
] as const;
export type LivestockKind = (typeof LIVESTOCK_KINDS)[number];

export const CATEGORY_KINDS = [
  { kind: 'calf', livestockType: 'cow', animalCategory: 'young' },
  { kind: 'bullock', livestockType: 'cow', animalCategory: 'draught' },
  { kind: 'buffalo_calf', livestockType: 'buffalo', animalCategory: 'young' },
] as const;

/** Returns the kind that names both the type and the category, or null when none does. */
export function findCategoryKind(
  livestock: Partial<Record<keyof Livestock, unknown>>,
): LivestockKind | null {
  const match = CATEGORY_KINDS.find(
    ({ livestockType, animalCategory }) =>
      livestockType === livestock.livestockType &&
      animalCategory === livestock.animalCategory,
  );
  return match?.kind ?? null;
}

export function getLivestockKind(livestock: Livestock): LivestockKind {
  return findCategoryKind(livestock) ?? livestock.livestockType;
}

export function formatKilledAnimals(
  claim: LivestockKillFields,
  { t }: FormatContext,
): string {
  return `${t(`options.${getLivestockKind(claim)}`)} × ${claim.number}`;
}
