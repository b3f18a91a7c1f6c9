import { z } from 'zod';
import { locationSchema } from '../geo/location';
import {
  animalCountSchema,
  createFieldIssue,
  dateTimeSchema,
  nullableTextSchema,
  optionalTextSchema,
  partialCountSchema,
  requiredTextSchema,
} from '../schemas';
import { formatSpeciesName } from '../species/speciesCatalog';
import type { RecordDefinition } from './definition';
import { LOCATION_FIELD, NOTES_FIELD, OBSERVED_AT_FIELD } from './sharedFields';

export const EVIDENCE_KINDS = [
  'direct',
  'pugmark',
  'scat',
  'call',
  'camera_trap',
  'other',
] as const;

const sightingSchema = z
  .object({
    observedAt: dateTimeSchema,
    location: locationSchema,
    species: requiredTextSchema,
    count: animalCountSchema,
    adults: partialCountSchema,
    young: partialCountSchema,
    evidence: z.enum(EVIDENCE_KINDS),
    behaviour: optionalTextSchema,
    notes: optionalTextSchema,
    maleCount: partialCountSchema,
    femaleCount: partialCountSchema,
    identificationMarks: nullableTextSchema,
  })
  .refine(
    ({ adults, young, count }) => (adults ?? 0) + (young ?? 0) <= count,
    createFieldIssue('count', 'ageCountsExceedTotal'),
  )
  .refine(
    ({ maleCount, femaleCount, count }) =>
      (maleCount ?? 0) + (femaleCount ?? 0) <= count,
    createFieldIssue('maleCount', 'sexCountsExceedTotal'),
  );

export type SightingFields = z.infer<typeof sightingSchema>;

export const sightingDefinition: RecordDefinition<SightingFields> = {
  schema: sightingSchema,
  fields: [
    {
      name: 'species',
      kind: 'species',
      speciesKind: 'animal',
      historyCategory: 'animal',
      isRequired: true,
    },
    { name: 'count', kind: 'integer', isRequired: true },
    {
      name: 'evidence',
      kind: 'chips',
      options: EVIDENCE_KINDS,
      isRequired: true,
    },
    { name: 'adults', kind: 'integer', isHalfWidth: true },
    { name: 'young', kind: 'integer', isHalfWidth: true },
    { name: 'behaviour', kind: 'text' },
    OBSERVED_AT_FIELD,
    LOCATION_FIELD,
    NOTES_FIELD,
    { name: 'maleCount', kind: 'integer', section: 'more', isHalfWidth: true },
    {
      name: 'femaleCount',
      kind: 'integer',
      section: 'more',
      isHalfWidth: true,
    },
    { name: 'identificationMarks', kind: 'text', section: 'more' },
  ],
  getDateTime: ({ observedAt }) => observedAt,
  getSummary: ({ species, count, evidence }, { t, language }) => ({
    title: `${formatSpeciesName(species, 'animal', language)} × ${count}`,
    subtitle: t(`options.${evidence}`),
  }),
};
