import { z } from 'zod';
import type { FormatContext } from '../formatContext';
import { locationSchema } from '../geo/location';
import { roundNumber } from '../numbers';
import type { GirthUnit } from '../preferences';
import {
  dateTimeSchema,
  nullableTextSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemas';
import { formatSpeciesName } from '../species/speciesCatalog';
import type { RecordDefinition } from './definition';
import { LOCATION_FIELD, NOTES_FIELD, OBSERVED_AT_FIELD } from './sharedFields';

const TREE_CONDITIONS = ['healthy', 'damaged', 'dead'] as const;
const CM_PER_UNIT = { cm: 1, m: 100 };
/** Removes binary floating-point noise, such as 1.1 * 100 = 110.00000000000001. */
const CONVERSION_DECIMAL_COUNT = 8;
/** Height divided by diameter. Bamboo reaches about 300; below 1 a stem is wider than tall. */
const MAX_SLENDERNESS = 400;
const MIN_SLENDERNESS = 1;

const treeSchema = z.object({
  observedAt: dateTimeSchema,
  location: locationSchema,
  species: requiredTextSchema,
  girthCm: z.number().min(1).max(2000),
  heightM: z.number().min(0.1).max(100),
  crownDiameterM: z.number().min(0).max(500).nullable().default(null),
  condition: z.enum(TREE_CONDITIONS),
  compartment: nullableTextSchema,
  treeNumber: nullableTextSchema,
  notes: optionalTextSchema,
});

export type TreeFields = z.infer<typeof treeSchema>;

export function convertGirthToUnit(girthCm: number, unit: GirthUnit): number {
  return roundNumber(girthCm / CM_PER_UNIT[unit], CONVERSION_DECIMAL_COUNT);
}

export function convertGirthToCm(girth: number, unit: GirthUnit): number {
  return roundNumber(girth * CM_PER_UNIT[unit], CONVERSION_DECIMAL_COUNT);
}

export function calculateDiameterCm(girthCm: number): number {
  return girthCm / Math.PI;
}

export function formatGirth(
  girthCm: number,
  { t, girthUnit }: FormatContext,
): string {
  return `${convertGirthToUnit(girthCm, girthUnit)} ${t(`units.${girthUnit}`)}`;
}

/** Formats the diameter of a stem of girthCm, to 1 mm, in the girth unit. */
export function formatDiameter(
  girthCm: number,
  context: FormatContext,
): string {
  return formatGirth(roundNumber(calculateDiameterCm(girthCm), 1), context);
}

export function isGirthImplausible({
  girthCm,
  heightM,
}: Pick<TreeFields, 'girthCm' | 'heightM'>): boolean {
  const slenderness = (heightM * CM_PER_UNIT.m) / calculateDiameterCm(girthCm);
  return slenderness > MAX_SLENDERNESS || slenderness < MIN_SLENDERNESS;
}

export const treeDefinition: RecordDefinition<TreeFields> = {
  schema: treeSchema,
  fields: [
    {
      name: 'species',
      kind: 'species',
      speciesKind: 'tree',
      historyCategory: 'tree',
      isRequired: true,
    },
    { name: 'girthCm', kind: 'girth', isRequired: true, isHalfWidth: true },
    { name: 'heightM', kind: 'decimal', isRequired: true, isHalfWidth: true },
    {
      name: 'condition',
      kind: 'chips',
      options: TREE_CONDITIONS,
      isRequired: true,
    },
    { name: 'crownDiameterM', kind: 'decimal' },
    { name: 'compartment', kind: 'text', historyCategory: 'compartment' },
    { name: 'treeNumber', kind: 'text' },
    OBSERVED_AT_FIELD,
    LOCATION_FIELD,
    NOTES_FIELD,
  ],
  derivedFields: [
    {
      name: 'diameter',
      afterField: 'girthCm',
      formatValue: ({ girthCm }, context) => formatDiameter(girthCm, context),
    },
  ],
  getDateTime: ({ observedAt }) => observedAt,
  getSummary: ({ species, girthCm, heightM, treeNumber }, context) => ({
    title: [formatSpeciesName(species, 'tree', context.language), treeNumber]
      .filter(Boolean)
      .join(' #'),
    subtitle: context.t('records.treeSummary', {
      girth: formatGirth(girthCm, context),
      heightM,
    }),
  }),
};
