import { z } from 'zod';
import {
  booleanCodec,
  createOptionCodec,
  optionFormat,
} from '../fields/choiceCodecs';
import { countCodec, rupeeCodec } from '../fields/numberCodecs';
import {
  createSpeciesCodec,
  stringCodec,
  textCodec,
} from '../fields/textCodecs';
import { dateCodec, dateTimeCodec } from '../fields/timeCodecs';
import { deriveClaimValues, listClaimConflicts } from '../incidents/claim';
import { CLAIM_PAPERS, papersCodec } from '../incidents/claimPapers';
import {
  findCategoryKind,
  formatKilledAnimals,
} from '../incidents/livestockKind';
import { requiredLocationSchema } from '../location/location';
import {
  animalCountSchema,
  dateSchema,
  eventTimeSchema,
  flagSchema,
  idSchema,
  nullableTextSchema,
  optionalTextSchema,
  partialCountSchema,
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

const amountSchema = z.number().min(0).max(1e9).nullable().default(null);

export const livestockKillSchema = z.object({
  observedAt: eventTimeSchema,
  location: requiredLocationSchema,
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
  claimAmountInr: amountSchema,
  injuredCount: partialCountSchema,
  visitedAt: eventTimeSchema.nullable().default(null),
  appliedDate: dateSchema.nullable().default(null),
  decidedDate: dateSchema.nullable().default(null),
  paidAmountInr: amountSchema,
  papers: z.array(z.enum(CLAIM_PAPERS)).nullable().default(null),
  /** Null stands for the record's own id. Read it through getIncidentId. */
  incidentId: idSchema.nullable().default(null),
});

export type LivestockKillFields = z.infer<typeof livestockKillSchema>;

export const livestockKillDefinition: RecordDefinition<LivestockKillFields> = {
  schema: livestockKillSchema,
  fields: [
    { name: 'ownerName', codec: textCodec, isRequired: true },
    {
      name: 'village',
      codec: textCodec,
      historyCategory: 'village',
      isRequired: true,
    },
    {
      name: 'livestockType',
      codec: createOptionCodec('picker', LIVESTOCK_TYPES),
      isRequired: true,
    },
    { name: 'number', codec: countCodec, isRequired: true },
    {
      name: 'suspectedPredator',
      codec: createSpeciesCodec('animal'),
      historyCategory: 'predator',
    },
    OBSERVED_AT_FIELD,
    LOCATION_FIELD,
    { name: 'verified', codec: booleanCodec },
    {
      name: 'compensationStatus',
      codec: createOptionCodec('picker', COMPENSATION_STATUSES),
      defaultValue: 'not_applied',
      isRequired: true,
    },
    NOTES_FIELD,
    {
      name: 'animalCategory',
      codec: createOptionCodec('picker', ANIMAL_CATEGORIES),
    },
    { name: 'carcassCondition', codec: textCodec },
    { name: 'witnessNames', codec: textCodec, isPrivate: true },
    { name: 'claimNumber', codec: textCodec },
    { name: 'claimAmountInr', codec: rupeeCodec },
    {
      name: 'livestockKind',
      codec: optionFormat,
      deriveValue: findCategoryKind,
    },
    { name: 'injuredCount', codec: countCodec },
    { name: 'visitedAt', codec: dateTimeCodec },
    { name: 'appliedDate', codec: dateCodec },
    { name: 'decidedDate', codec: dateCodec },
    { name: 'paidAmountInr', codec: rupeeCodec },
    { name: 'papers', codec: papersCodec },
    { name: 'incidentId', codec: stringCodec, isExportOnly: true },
  ],
  leadingNames: ['livestockKind', 'livestockType', 'animalCategory', 'number'],
  status: { name: 'compensationStatus', options: COMPENSATION_STATUSES },
  getDateTime: ({ observedAt }) => observedAt,
  getSummary: (claim, context) => ({
    title: formatKilledAnimals(claim, context),
    subtitle: `${claim.ownerName}, ${claim.village}`,
  }),
  // livestockKind then says both.
  getFixedInputs: ({ livestockType, animalCategory }) =>
    findCategoryKind({ livestockType, animalCategory })
      ? { livestockType, animalCategory }
      : {},
  deriveValues: deriveClaimValues,
  listConflicts: listClaimConflicts,
};
