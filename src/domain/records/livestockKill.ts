import { z } from 'zod';
import { locationSchema } from '../geo/location';
import {
  animalCountSchema,
  dateTimeSchema,
  flagSchema,
  nullableTextSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemas';
import type { RecordDefinition } from './definition';
import { LOCATION_FIELD, NOTES_FIELD, OBSERVED_AT_FIELD } from './sharedFields';

export const LIVESTOCK_TYPES = [
  'cow',
  'buffalo',
  'goat',
  'sheep',
  'camel',
  'other',
] as const;
export const COMPENSATION_STATUSES = [
  'not_applied',
  'applied',
  'paid',
  'rejected',
] as const;
/** The statuses of a claim that still needs work. */
export const PENDING_COMPENSATION_STATUSES = [
  'not_applied',
  'applied',
] as const;
const ANIMAL_CATEGORIES = ['milch', 'non_milch', 'draught', 'young'] as const;

const livestockKillSchema = z.object({
  observedAt: dateTimeSchema,
  location: locationSchema,
  ownerName: requiredTextSchema,
  village: requiredTextSchema,
  livestockType: z.enum(LIVESTOCK_TYPES),
  number: animalCountSchema,
  suspectedPredator: optionalTextSchema,
  verified: flagSchema,
  compensationStatus: z.enum(COMPENSATION_STATUSES).default('not_applied'),
  notes: optionalTextSchema,
  animalCategory: z.enum(ANIMAL_CATEGORIES).nullable().default(null),
  carcassCondition: nullableTextSchema,
  witnessNames: nullableTextSchema,
  claimNumber: nullableTextSchema,
  claimAmountInr: z.number().min(0).max(1e9).nullable().default(null),
});

export type LivestockKillFields = z.infer<typeof livestockKillSchema>;

export const livestockKillDefinition: RecordDefinition<LivestockKillFields> = {
  schema: livestockKillSchema,
  fields: [
    { name: 'ownerName', kind: 'text', isRequired: true },
    {
      name: 'village',
      kind: 'text',
      historyCategory: 'village',
      isRequired: true,
    },
    {
      name: 'livestockType',
      kind: 'picker',
      options: LIVESTOCK_TYPES,
      isRequired: true,
    },
    { name: 'number', kind: 'integer', isRequired: true },
    {
      name: 'suspectedPredator',
      kind: 'species',
      speciesKind: 'animal',
      historyCategory: 'predator',
    },
    OBSERVED_AT_FIELD,
    LOCATION_FIELD,
    { name: 'verified', kind: 'boolean', section: 'outcome' },
    {
      name: 'compensationStatus',
      kind: 'picker',
      options: COMPENSATION_STATUSES,
      defaultValue: 'not_applied',
      section: 'outcome',
      isRequired: true,
    },
    NOTES_FIELD,
    {
      name: 'animalCategory',
      kind: 'picker',
      options: ANIMAL_CATEGORIES,
      section: 'more',
    },
    { name: 'carcassCondition', kind: 'text', section: 'more' },
    { name: 'witnessNames', kind: 'text', section: 'more' },
    { name: 'claimNumber', kind: 'text', section: 'more' },
    // Typed as whole rupees, so that "25,000" has one meaning.
    { name: 'claimAmountInr', kind: 'integer', section: 'more' },
  ],
  status: { name: 'compensationStatus', options: COMPENSATION_STATUSES },
  getDateTime: ({ observedAt }) => observedAt,
  getSummary: ({ livestockType, number, ownerName, village }, { t }) => ({
    title: `${t(`options.${livestockType}`)} × ${number}`,
    subtitle: `${ownerName}, ${village}`,
  }),
};
