import { groupItems } from '../collections';
import type { FormatContext } from '../formatContext';
import { formatSpeciesName, getSpeciesKey } from '../species/speciesCatalog';
import type { FieldRecord } from './record';

export type RecordGroup<Row = FieldRecord> = [Row, ...Row[]];

/** Returns the commonest species first. */
export function countTreesBySpecies(
  trees: readonly FieldRecord<'tree'>[],
  { language }: FormatContext,
): { name: string; treeCount: number }[] {
  return groupItems(trees, ({ species }) => getSpeciesKey(species, 'tree'))
    .map(group => ({
      name: formatSpeciesName(group[0].species, 'tree', language),
      treeCount: group.length,
    }))
    .sort((first, second) => second.treeCount - first.treeCount);
}
