import { z } from 'zod';
import { createLocationInput, locationSchema } from '../geo/location';
import {
  createFieldIssue,
  createRequiredIssue,
  dateSchema,
  flagSchema,
  nullableTextSchema,
  optionalTextSchema,
  timeSchema,
} from '../schemas';
import type { FormValues, RecordDefinition } from './definition';

export const TRAVEL_MODES = ['foot', 'vehicle', 'other'] as const;
const MINUTES_PER_DAY = 1440;

/** What a leave day stores in the fields that a tour requires. */
export const LEAVE_VALUES = {
  startTime: '00:00',
  endTime: '00:00',
  fromPlace: '',
  toPlace: '',
  mode: 'other',
  purpose: '',
} as const;

const LEAVE_INPUTS: FormValues = {
  ...LEAVE_VALUES,
  endsNextDay: false,
  distanceKm: '',
  nightHaltPlace: '',
  isHolidayDuty: false,
  location: createLocationInput(null),
};

const tourDiarySchema = z
  .object({
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    endsNextDay: flagSchema,
    fromPlace: optionalTextSchema,
    toPlace: optionalTextSchema,
    mode: z.enum(TRAVEL_MODES),
    distanceKm: z.number().min(0).max(10000).nullable().default(null),
    purpose: optionalTextSchema,
    workDone: optionalTextSchema,
    location: locationSchema.nullable().default(null),
    nightHaltPlace: nullableTextSchema,
    isHolidayDuty: flagSchema,
    isLeave: flagSchema,
  })
  .refine(
    entry => entry.isLeave || Boolean(entry.fromPlace),
    createRequiredIssue('fromPlace'),
  )
  .refine(
    entry => entry.isLeave || Boolean(entry.toPlace),
    createRequiredIssue('toPlace'),
  )
  .refine(
    entry => entry.isLeave || Boolean(entry.purpose),
    createRequiredIssue('purpose'),
  )
  .refine(
    entry => entry.endsNextDay || entry.endTime >= entry.startTime,
    createFieldIssue('endTime', 'endBeforeStart'),
  );

export type TourDiaryFields = z.infer<typeof tourDiarySchema>;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function calculateTourMinutes({
  startTime,
  endTime,
  endsNextDay,
}: TourDiaryFields): number {
  return (
    getMinuteOfDay(endTime) -
    getMinuteOfDay(startTime) +
    (endsNextDay ? MINUTES_PER_DAY : 0)
  );
}

export const tourDiaryDefinition: RecordDefinition<TourDiaryFields> = {
  schema: tourDiarySchema,
  fields: [
    { name: 'date', kind: 'date', isRequired: true },
    { name: 'startTime', kind: 'time', isRequired: true, isHalfWidth: true },
    { name: 'endTime', kind: 'time', isRequired: true, isHalfWidth: true },
    { name: 'endsNextDay', kind: 'boolean' },
    {
      name: 'fromPlace',
      kind: 'text',
      historyCategory: 'place',
      isRequired: true,
    },
    {
      name: 'toPlace',
      kind: 'text',
      historyCategory: 'place',
      isRequired: true,
    },
    { name: 'mode', kind: 'picker', options: TRAVEL_MODES, isRequired: true },
    { name: 'distanceKm', kind: 'decimal' },
    {
      name: 'purpose',
      kind: 'text',
      historyCategory: 'purpose',
      isRequired: true,
    },
    { name: 'workDone', kind: 'multiline' },
    { name: 'location', kind: 'location', section: 'timeAndLocation' },
    {
      name: 'nightHaltPlace',
      kind: 'text',
      historyCategory: 'place',
      section: 'more',
    },
    { name: 'isHolidayDuty', kind: 'boolean', section: 'more' },
    { name: 'isLeave', kind: 'boolean', section: 'more' },
  ],
  getDateTime: ({ date, startTime }) => `${date}T${startTime}:00`,
  getSummary: ({ isLeave, fromPlace, toPlace, purpose, workDone }, { t }) =>
    isLeave
      ? { title: t('fields.isLeave'), subtitle: workDone }
      : { title: `${fromPlace} – ${toPlace}`, subtitle: purpose },
  getFixedInputs: ({ isLeave }) => (isLeave ? LEAVE_INPUTS : {}),
};
