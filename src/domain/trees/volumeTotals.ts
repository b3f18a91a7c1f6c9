import { cacheResults } from '../collections';
import type { FormatContext } from '../formatContext';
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
  const createSum = () => ({ treeCount: 0, volumeM3: 0 });
  const [total, fromTables, estimated] = [
    createSum(),
    createSum(),
    createSum(),
  ];
  const speciesSums = new Map<string, VolumeSum & { species: string }>();
  const usedTables = new Set<VolumeTable>();
  for (const tree of trees) {
    const { species } = tree;
    const { volumeM3, table } = calculateVolume(tree);
    const key = getKey(species);
    const speciesSum = speciesSums.get(key) ?? { ...createSum(), species };
    speciesSums.set(key, speciesSum);
    if (table) {
      usedTables.add(table);
    }
    for (const sum of [total, speciesSum, table ? fromTables : estimated]) {
      sum.treeCount += 1;
      sum.volumeM3 += volumeM3;
    }
  }
  return {
    total,
    fromTables,
    estimated,
    bySpecies: [...speciesSums.values()],
    usedTables: [...usedTables],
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
  return [...new Set(tables.map(({ source }) => source))]
    .map(source => {
      const speciesNames = tables
        .filter(table => table.source === source)
        .map(({ species }) => formatSpeciesName(species, 'tree', language));
      return `${source} (${speciesNames.join(', ')})`;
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
