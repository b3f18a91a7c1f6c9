import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { cacheResults } from '../collections';
import { roundNumber } from '../numbers';
import type { TreeFields } from '../records/tree';
import { dateTimeSchema, idSchema, requiredTextSchema } from '../schemas';
import { getSpeciesKey } from '../species/speciesCatalog';
import { CM_PER_UNIT } from './girthCodec';

/** A stand form factor from Uttar Pradesh, doi:10.1007/s11676-013-0347-8. */
export const DEFAULT_FORM_FACTOR = 0.42;
/** An estimate is rounded before it is added, so that a printed column adds up to its total. */
const ESTIMATE_DECIMAL_COUNT = 3;
/** Keeps every digit of a table's value, and removes the floating-point noise of a sum. */
const MAX_DECIMAL_COUNT = 6;
/** Tables list whole centimetres, so the classes 31–45 and 46–60 leave no girth out. */
const MAX_CLASS_GAP_CM = 1;

export const formFactorSchema = z.number().min(0.1).max(1);
export const volumeSettingsSchema = z.object({
  id: idSchema,
  formFactor: formFactorSchema,
});

export const girthClassSchema = z.object({
  minGirthCm: z.number().min(0).max(2000),
  /** Null for a last class that has no upper limit. */
  maxGirthCm: z.number().min(1).max(2000).nullable().default(null),
  /** The volume of one tree. */
  volumeM3: z.number().min(0).max(500),
});
export type GirthClass = z.infer<typeof girthClassSchema>;

export const volumeTableSchema = z.object({
  id: idSchema,
  species: requiredTextSchema,
  source: requiredTextSchema,
  /** In ascending order, without overlap. */
  classes: z.array(girthClassSchema).min(1),
  updatedAt: dateTimeSchema,
});

/** The user's own volumes of one species, by girth class. */
export type VolumeTable = z.infer<typeof volumeTableSchema>;

export interface VolumeMethods {
  /** Oldest first. Of two tables of one species, which a merge can leave, the newer applies. */
  tables: VolumeTable[];
  formFactor: number;
}

/** A row of `tally_methods`: what the statement of the tally with that id was made with. */
export const tallyMethodsSchema = volumeSettingsSchema.extend({
  tables: z.array(volumeTableSchema),
});

export interface TreeVolume {
  volumeM3: number;
  /** Null when the volume is an estimate. */
  table: VolumeTable | null;
}

export type MeasuredTree = Pick<TreeFields, 'species' | 'girthCm' | 'heightM'>;

export function calculateBasalAreaM2(girthCm: number): number {
  return (girthCm / CM_PER_UNIT.m) ** 2 / (4 * Math.PI);
}

/** A class includes both its limits. A limit that two classes share belongs to the lower one. */
function findGirthClass(classes: readonly GirthClass[], girthCm: number) {
  return classes.find(({ minGirthCm, maxGirthCm }, index) => {
    const previousMaxCm = classes[index - 1]?.maxGirthCm ?? -Infinity;
    const isAdjacent = minGirthCm - previousMaxCm <= MAX_CLASS_GAP_CM;
    return (
      girthCm >= (isAdjacent ? previousMaxCm : minGirthCm) &&
      girthCm <= (maxGirthCm ?? Infinity)
    );
  });
}

/** Returns a function that reads a tree's volume from its table, or else estimates it. */
export function createVolumeCalculator({
  tables,
  formFactor,
}: VolumeMethods): (tree: MeasuredTree) => TreeVolume {
  const tablesByKey = new Map(
    tables.map(table => [getSpeciesKey(table.species, 'tree'), table]),
  );
  const findTable = cacheResults((species: string) =>
    tablesByKey.get(getSpeciesKey(species, 'tree')),
  );
  return ({ species, girthCm, heightM }) => {
    const table = findTable(species);
    const girthClass = table && findGirthClass(table.classes, girthCm);
    if (table && girthClass) {
      return { volumeM3: girthClass.volumeM3, table };
    }
    const volumeM3 = calculateBasalAreaM2(girthCm) * heightM * formFactor;
    return {
      volumeM3: roundNumber(volumeM3, ESTIMATE_DECIMAL_COUNT),
      table: null,
    };
  };
}

/** True when the two methods give any of trees a different volume, source or form factor. */
export function hasVolumeDifference(
  trees: readonly MeasuredTree[],
  ...methodPair: [VolumeMethods, VolumeMethods]
): boolean {
  const [first, second] = methodPair.map(methods =>
    trees
      .map(createVolumeCalculator(methods))
      .map(({ volumeM3, table }) => [
        volumeM3,
        table?.source ?? methods.formFactor,
      ]),
  );
  return !isEqual(first, second);
}

export function formatVolume(volumeM3: number): string {
  const shortText = volumeM3.toFixed(ESTIMATE_DECIMAL_COUNT);
  const exactVolume = roundNumber(volumeM3, MAX_DECIMAL_COUNT);
  return Number(shortText) === exactVolume ? shortText : String(exactVolume);
}
