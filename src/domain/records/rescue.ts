import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { locationSchema } from '../geo/location';
import {
  animalCountSchema,
  createFieldIssue,
  dateTimeSchema,
  nullableTextSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemas';
import { formatSpeciesName } from '../species/speciesCatalog';
import type { RecordDefinition } from './definition';
import { LOCATION_FIELD, NOTES_FIELD } from './sharedFields';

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

/** Compares whole minutes, because the time picker cannot set seconds. */
function isAtOrAfter(
  dateTime: string | null,
  earliestDateTime: string,
): boolean {
  return (
    dateTime === null ||
    Math.floor(Date.parse(dateTime) / millisecondsInMinute) >=
      Math.floor(Date.parse(earliestDateTime) / millisecondsInMinute)
  );
}

const rescueSchema = z
  .object({
    rescuedAt: dateTimeSchema,
    location: locationSchema,
    species: requiredTextSchema,
    reason: z.enum(RESCUE_REASONS),
    condition: optionalTextSchema,
    action: z.enum(RESCUE_ACTIONS).nullable().default(null),
    releasedAt: dateTimeSchema.nullable().default(null),
    releaseLocation: locationSchema.nullable().default(null),
    status: z.enum(RESCUE_STATUSES).default('open'),
    notes: optionalTextSchema,
    animalCount: animalCountSchema.nullable().default(null),
    informantName: nullableTextSchema,
    careCentre: nullableTextSchema,
    shiftedAt: dateTimeSchema.nullable().default(null),
    identificationMarks: nullableTextSchema,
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

/** The statuses of a rescue that still needs work. */
export const ACTIVE_RESCUE_STATUSES: readonly RescueStatus[] = [
  'open',
  'in_care',
];

/** `status` is the saved status; `closed` closes the rescue, and `open` reopens it. */
export function deriveRescueStatus({
  action,
  releasedAt,
  status,
}: Pick<RescueFields, 'action' | 'releasedAt' | 'status'>): RescueStatus {
  if (status === 'closed') {
    return 'closed';
  }
  if (action === 'died') {
    return 'died';
  }
  if (action === 'treated_released' && releasedAt !== null) {
    return 'released';
  }
  if (action === 'shifted_to_centre' || status === 'in_care') {
    return 'in_care';
  }
  return 'open';
}

export const rescueDefinition: RecordDefinition<RescueFields> = {
  schema: rescueSchema,
  fields: [
    {
      name: 'species',
      kind: 'species',
      speciesKind: 'animal',
      historyCategory: 'animal',
      isRequired: true,
    },
    {
      name: 'reason',
      kind: 'picker',
      options: RESCUE_REASONS,
      isRequired: true,
    },
    { name: 'condition', kind: 'text' },
    {
      name: 'rescuedAt',
      kind: 'dateTime',
      section: 'timeAndLocation',
      isRequired: true,
    },
    LOCATION_FIELD,
    {
      name: 'action',
      kind: 'picker',
      options: RESCUE_ACTIONS,
      section: 'outcome',
    },
    { name: 'releasedAt', kind: 'dateTime', section: 'outcome' },
    { name: 'releaseLocation', kind: 'location', section: 'outcome' },
    NOTES_FIELD,
    { name: 'animalCount', kind: 'integer', section: 'more' },
    { name: 'informantName', kind: 'text', section: 'more' },
    {
      name: 'careCentre',
      kind: 'text',
      historyCategory: 'careCentre',
      section: 'more',
    },
    { name: 'shiftedAt', kind: 'dateTime', section: 'more' },
    { name: 'identificationMarks', kind: 'text', section: 'more' },
  ],
  derivedFields: [
    {
      name: 'status',
      afterField: 'action',
      formatValue: ({ status }, { t }) => t(`options.${status}`),
    },
  ],
  status: { name: 'status', options: RESCUE_STATUSES },
  getDateTime: ({ rescuedAt }) => rescuedAt,
  getSummary: ({ species, reason }, { t, language }) => ({
    title: formatSpeciesName(species, 'animal', language),
    subtitle: t(`options.${reason}`),
  }),
  deriveValues: fields => ({ status: deriveRescueStatus(fields) }),
};
