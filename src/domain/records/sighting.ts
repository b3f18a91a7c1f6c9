import { z } from 'zod';
import { createOptionCodec } from '../fields/choiceCodecs';
import { createLengthCodec } from '../fields/lengthCodec';
import { countCodec } from '../fields/numberCodecs';
import { textCodec } from '../fields/textCodecs';
import { DIRECTIONS } from '../location/distance';
import { requiredLocationSchema } from '../location/location';
import {
  animalCountSchema,
  createFieldIssue,
  eventTimeSchema,
  nullableTextSchema,
  optionalTextSchema,
  partialCountSchema,
  requiredTextSchema,
} from '../schemas';
import { formatSpeciesName } from '../species/speciesCatalog';
import type { RecordDefinition } from './definition';
import {
  ANIMAL_SPECIES_FIELD,
  LOCATION_FIELD,
  NOTES_FIELD,
  OBSERVED_AT_FIELD,
} from './sharedFields';

export const EVIDENCE_KINDS = [
  'direct',
  'pugmark',
  'scat',
  'call',
  'camera_trap',
  'other',
] as const;

const PUGMARK_AGES = ['fresh', 'day_old', 'older'] as const;

/** The counts that divide the total by age or sex. */
export const PART_NAMES = [
  'adults',
  'subAdults',
  'young',
  'maleCount',
  'femaleCount',
] as const;

const BLANK_PUGMARK_INPUTS = {
  pugmarkLengthCm: '',
  pugmarkWidthCm: '',
  pugmarkFreshness: '',
};

/** A sloth bear's hind print, the longest, is under 30 cm, so the bound refuses millimetres. */
const pugmarkSizeSchema = z.number().min(0.5).max(40).nullable().default(null);

const sightingSchema = z
  .object({
    observedAt: eventTimeSchema,
    location: requiredLocationSchema,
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
    subAdults: partialCountSchema,
    travelDirection: z.enum(DIRECTIONS).nullable().default(null),
    placeName: nullableTextSchema,
    pugmarkLengthCm: pugmarkSizeSchema,
    pugmarkWidthCm: pugmarkSizeSchema,
    pugmarkFreshness: z.enum(PUGMARK_AGES).nullable().default(null),
  })
  .refine(
    ({ adults, subAdults, young, count }) =>
      (adults ?? 0) + (subAdults ?? 0) + (young ?? 0) <= count,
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
    ANIMAL_SPECIES_FIELD,
    { name: 'count', codec: countCodec, isRequired: true },
    {
      name: 'evidence',
      codec: createOptionCodec('chips', EVIDENCE_KINDS),
      defaultValue: 'direct',
      isRequired: true,
    },
    { name: 'adults', codec: countCodec },
    { name: 'young', codec: countCodec },
    { name: 'behaviour', codec: textCodec },
    OBSERVED_AT_FIELD,
    LOCATION_FIELD,
    NOTES_FIELD,
    { name: 'maleCount', codec: countCodec },
    { name: 'femaleCount', codec: countCodec },
    { name: 'identificationMarks', codec: textCodec },
    { name: 'subAdults', codec: countCodec },
    { name: 'travelDirection', codec: createOptionCodec('picker', DIRECTIONS) },
    { name: 'placeName', codec: textCodec, historyCategory: 'place' },
    { name: 'pugmarkLengthCm', codec: createLengthCodec('cm') },
    { name: 'pugmarkWidthCm', codec: createLengthCodec('cm') },
    {
      name: 'pugmarkFreshness',
      codec: createOptionCodec('picker', PUGMARK_AGES),
    },
  ],
  leadingNames: [
    'species',
    'count',
    'adults',
    'maleCount',
    'femaleCount',
    'subAdults',
    'young',
    'evidence',
    'pugmarkLengthCm',
    'pugmarkWidthCm',
    'pugmarkFreshness',
    'placeName',
    'travelDirection',
  ],
  getFixedInputs: ({ evidence }) =>
    evidence === 'pugmark' ? {} : BLANK_PUGMARK_INPUTS,
  getDateTime: ({ observedAt }) => observedAt,
  getSummary: ({ species, count, evidence, placeName }, { t, language }) => ({
    title: `${formatSpeciesName(species, 'animal', language)} × ${count}`,
    subtitle: [t(`options.${evidence}`), placeName].filter(Boolean).join(', '),
  }),
};
