import { cacheResults, groupItems } from '../collections';
import type { FormatContext } from '../formatContext';
import { sumBy } from '../numbers';
import { formatSpeciesName, getSpeciesKey } from '../species/speciesCatalog';
import {
  createVolumeCalculator,
  formatVolume,
  type MeasuredTree,
  type VolumeMethods,
  type VolumeTable,
} from './volume';

export interface VolumeSum {
  treeCount: number;
  volumeM3: number;
}

export interface VolumeTotals {
  total: VolumeSum;
  /** The part of total that was read from usedTables. */
  fromTables: VolumeSum;
  /** The part of total that was estimated with formFactor. */
  estimated: VolumeSum;
  /** In the order of each species' first tree. */
  bySpecies: (VolumeSum & { species: string })[];
  usedTables: VolumeTable[];
  formFactor: number;
}

export function calculateVolumeTotals(
  trees: readonly MeasuredTree[],
  methods: VolumeMethods,
): VolumeTotals {
  const calculateVolume = createVolumeCalculator(methods);
  const getKey = cacheResults((name: string) => getSpeciesKey(name, 'tree'));
  const volumes = trees.map(tree => ({
    species: tree.species,
    ...calculateVolume(tree),
  }));
  const sumVolumes = (group: typeof volumes): VolumeSum => ({
    treeCount: group.length,
    volumeM3: sumBy(group, ({ volumeM3 }) => volumeM3),
  });
  return {
    total: sumVolumes(volumes),
    fromTables: sumVolumes(volumes.filter(({ table }) => table)),
    estimated: sumVolumes(volumes.filter(({ table }) => !table)),
    bySpecies: groupItems(volumes, ({ species }) => getKey(species)).map(
      group => ({ ...sumVolumes(group), species: group[0].species }),
    ),
    usedTables: [...new Set(volumes.flatMap(({ table }) => table ?? []))],
    formFactor: methods.formFactor,
  };
}

export function mixesMethods({ fromTables, estimated }: VolumeTotals): boolean {
  return fromTables.treeCount > 0 && estimated.treeCount > 0;
}

function formatSources(
  tables: readonly VolumeTable[],
  { language }: FormatContext,
): string {
  return groupItems(tables, ({ source }) => source)
    .map(group => {
      const speciesNames = group.map(({ species }) =>
        formatSpeciesName(species, 'tree', language),
      );
      return `${group[0].source} (${speciesNames.join(', ')})`;
    })
    .join('; ');
}

/** Names each method that totals uses, and says so when the total mixes the two. */
export function describeVolumeMethods(
  totals: VolumeTotals,
  context: FormatContext,
): string[] {
  const { t } = context;
  const { fromTables, estimated, usedTables, formFactor } = totals;
  return [
    mixesMethods(totals) &&
      t('volume.mixedMethods', {
        tableVolume: formatVolume(fromTables.volumeM3),
        estimatedVolume: formatVolume(estimated.volumeM3),
      }),
    fromTables.treeCount > 0 &&
      t('volume.tableMethod', { sources: formatSources(usedTables, context) }),
    estimated.treeCount > 0 && t('volume.estimateMethod', { formFactor }),
  ].filter(sentence => sentence !== false);
}
