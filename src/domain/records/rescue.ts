import { z } from 'zod';
import { createOptionCodec, optionFormat } from '../fields/choiceCodecs';
import { locationCodec } from '../fields/locationCodec';
import { countCodec } from '../fields/numberCodecs';
import { textCodec } from '../fields/textCodecs';
import { dateTimeCodec } from '../fields/timeCodecs';
import { locationSchema, requiredLocationSchema } from '../location/location';
import { deriveRescueValues } from '../rescues/deriveRescueValues';
import { eventsCodec } from '../rescues/eventsCodec';
import { rescueEventSchema } from '../rescues/rescueEvents';
import { listEventConflicts } from '../rescues/rescueHistory';
import {
  animalCountSchema,
  createFieldIssue,
  eventTimeSchema,
  nullableTextSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemas';
import { formatSpeciesName } from '../species/speciesCatalog';
import { isAtOrAfter } from '../time/dateTime';
import type { RecordDefinition } from './definition';
import {
  ANIMAL_SPECIES_FIELD,
  LOCATION_FIELD,
  NOTES_FIELD,
} from './sharedFields';

const RESCUE_REASONS = [
  'injured',
  'trapped',
  'well_fall',
  'conflict',
  'orphaned',
  'other',
] as const;
const RESCUE_ACTIONS = [
  'treated_released',
  'shifted_to_centre',
  'died',
  'other',
] as const;
export const RESCUE_STATUSES = [
  'open',
  'in_care',
  'released',
  'died',
  'closed',
] as const;

const rescueSchema = z
  .object({
    rescuedAt: eventTimeSchema,
    location: requiredLocationSchema,
    species: requiredTextSchema,
    reason: z.enum(RESCUE_REASONS),
    condition: optionalTextSchema,
    action: z.enum(RESCUE_ACTIONS).nullable().default(null),
    releasedAt: eventTimeSchema.nullable().default(null),
    releaseLocation: locationSchema.nullable().default(null),
    status: z.enum(RESCUE_STATUSES).default('open'),
    notes: optionalTextSchema,
    animalCount: animalCountSchema.nullable().default(null),
    informantName: nullableTextSchema,
    careCentre: nullableTextSchema,
    shiftedAt: eventTimeSchema.nullable().default(null),
    identificationMarks: nullableTextSchema,
    diedAt: eventTimeSchema.nullable().default(null),
    closedAt: eventTimeSchema.nullable().default(null),
    /** Null while the other fields tell the whole history. Read it through listRescueEvents. */
    events: z.array(rescueEventSchema).nullable().default(null),
  })
  .refine(
    ({ releasedAt, rescuedAt }) => isAtOrAfter(releasedAt, rescuedAt),
    createFieldIssue('releasedAt', 'beforeRescue'),
  )
  .refine(
    ({ shiftedAt, rescuedAt }) => isAtOrAfter(shiftedAt, rescuedAt),
    createFieldIssue('shiftedAt', 'beforeRescue'),
  );

export type RescueFields = z.infer<typeof rescueSchema>;
export type RescueStatus = RescueFields['status'];

export const rescueDefinition: RecordDefinition<RescueFields> = {
  schema: rescueSchema,
  fields: [
    ANIMAL_SPECIES_FIELD,
    {
      name: 'reason',
      codec: createOptionCodec('picker', RESCUE_REASONS),
      isRequired: true,
    },
    { name: 'condition', codec: textCodec },
    { name: 'rescuedAt', codec: dateTimeCodec, isRequired: true },
    LOCATION_FIELD,
    { name: 'action', codec: createOptionCodec('picker', RESCUE_ACTIONS) },
    {
      name: 'status',
      codec: optionFormat,
      deriveValue: ({ status }) => status,
    },
    { name: 'releasedAt', codec: dateTimeCodec },
    { name: 'releaseLocation', codec: locationCodec },
    NOTES_FIELD,
    { name: 'animalCount', codec: countCodec },
    { name: 'informantName', codec: textCodec, isPrivate: true },
    {
      name: 'careCentre',
      codec: textCodec,
      historyCategory: 'careCentre',
    },
    { name: 'shiftedAt', codec: dateTimeCodec },
    { name: 'identificationMarks', codec: textCodec },
    { name: 'diedAt', codec: dateTimeCodec },
    { name: 'closedAt', codec: dateTimeCodec },
    { name: 'events', codec: eventsCodec },
  ],
  status: { name: 'status', options: RESCUE_STATUSES },
  getDateTime: ({ rescuedAt }) => rescuedAt,
  getLocationTimeMs: ({ rescuedAt, releasedAt }, name) =>
    Date.parse((name === 'releaseLocation' && releasedAt) || rescuedAt),
  getSummary: ({ species, reason }, { t, language }) => ({
    title: formatSpeciesName(species, 'animal', language),
    subtitle: t(`options.${reason}`),
  }),
  getFixedInputs: ({ action }) => (action === 'died' ? {} : { diedAt: '' }),
  isPlaceholder: ({ action, status, events }, name) =>
    (name === 'diedAt' && action !== 'died') ||
    (name === 'closedAt' && status !== 'closed') ||
    (name === 'events' && (events?.length ?? 0) < 2),
  deriveValues: deriveRescueValues,
  listConflicts: listEventConflicts,
};
