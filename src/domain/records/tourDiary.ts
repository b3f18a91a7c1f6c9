import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { DAY_KINDS, getInputKind } from '../diary/dayKinds';
import { isTourRunning } from '../diary/tourTimes';
import { booleanCodec, createOptionCodec } from '../fields/choiceCodecs';
import { locationCodec } from '../fields/locationCodec';
import { createLengthCodec } from '../fields/lengthCodec';
import { multilineCodec, textCodec } from '../fields/textCodecs';
import { dateCodec, timeCodec } from '../fields/timeCodecs';
import { createLocationInput, locationSchema } from '../location/location';
import {
  deriveTrackRemarks,
  toDiaryKm,
  trackRemarksFormat,
} from '../patrol/describeTrack';
import { storedTrackSchema } from '../patrol/storedTrack';
import {
  createFieldIssue,
  createRequiredIssue,
  dateSchema,
  flagSchema,
  nullableTextSchema,
  optionalTextSchema,
  timeSchema,
} from '../schemas';
import { formatDate } from '../time/formatDate';
import type { FieldName, FormValues, RecordDefinition } from './definition';
import type { FieldRecord } from './record';

export const TRAVEL_MODES = ['foot', 'vehicle', 'other'] as const;
export const TRACK_FIELD_NAMES: readonly FieldName[] = [
  'measuredKm',
  'trackRemarks',
];
const PLACE_FIELD = { codec: textCodec, historyCategory: 'place' } as const;

/** What a day without a tour stores in the fields that a tour requires. */
export const MARK_VALUES = {
  startTime: '00:00',
  endTime: '00:00',
  fromPlace: '',
  toPlace: '',
  mode: 'other',
  purpose: '',
} as const;

const MARK_INPUTS: FormValues = {
  ...MARK_VALUES,
  endsNextDay: false,
  distanceKm: '',
  nightHaltPlace: '',
  isHolidayDuty: false,
  location: createLocationInput(null),
};

/** An imported row can lack both times. The form still requires them. */
const optionalTimeSchema = timeSchema.or(z.literal(''));

const tourDiarySchema = z
  .object({
    date: dateSchema,
    startTime: optionalTimeSchema,
    endTime: optionalTimeSchema,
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
    dayKind: z.enum(DAY_KINDS).default('tour'),
    track: storedTrackSchema.optional(),
  })
  // Version 1 stored only isLeave, which is also a released export column.
  .overwrite(entry =>
    entry.isLeave || entry.dayKind === 'leave'
      ? { ...entry, isLeave: true, dayKind: 'leave' as const }
      : entry,
  )
  .refine(
    entry => entry.dayKind !== 'tour' || Boolean(entry.fromPlace),
    createRequiredIssue('fromPlace'),
  )
  .refine(
    entry => entry.dayKind !== 'tour' || Boolean(entry.toPlace),
    createRequiredIssue('toPlace'),
  )
  .refine(
    entry => entry.dayKind !== 'tour' || Boolean(entry.purpose),
    createRequiredIssue('purpose'),
  )
  .refine(
    entry => entry.startTime !== '' || !entry.endTime,
    createRequiredIssue('startTime'),
  )
  .refine(
    entry => entry.endTime !== '' || !entry.startTime,
    createRequiredIssue('endTime'),
  )
  .refine(
    entry => entry.endsNextDay || entry.endTime >= entry.startTime,
    createFieldIssue('endTime', 'endBeforeStart'),
  );

export type TourDiaryFields = z.infer<typeof tourDiarySchema>;
export type DiaryEntry = FieldRecord<'tourDiary'>;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function calculateTourMinutes({
  startTime,
  endTime,
  endsNextDay,
}: TourDiaryFields): number {
  if (!startTime) {
    return 0;
  }
  return (
    getMinuteOfDay(endTime) -
    getMinuteOfDay(startTime) +
    (endsNextDay ? minutesInDay : 0)
  );
}

/** Returns the tour's start and end in minutes of local time since 1970. */
export function getTourSpan(tour: TourDiaryFields) {
  const startMinute =
    Date.parse(tour.date) / millisecondsInMinute +
    getMinuteOfDay(tour.startTime);
  return { startMinute, endMinute: startMinute + calculateTourMinutes(tour) };
}

export const tourDiaryDefinition: RecordDefinition<TourDiaryFields> = {
  schema: tourDiarySchema,
  fields: [
    { name: 'date', codec: dateCodec, isRequired: true },
    { name: 'startTime', codec: timeCodec, isRequired: true },
    { name: 'endTime', codec: timeCodec, isRequired: true },
    { name: 'endsNextDay', codec: booleanCodec },
    { name: 'fromPlace', ...PLACE_FIELD, isRequired: true },
    { name: 'toPlace', ...PLACE_FIELD, isRequired: true },
    {
      name: 'mode',
      codec: createOptionCodec('picker', TRAVEL_MODES),
      isRequired: true,
    },
    { name: 'distanceKm', codec: createLengthCodec('km') },
    {
      name: 'purpose',
      codec: textCodec,
      historyCategory: 'purpose',
      isRequired: true,
    },
    { name: 'workDone', codec: multilineCodec },
    { name: 'location', codec: locationCodec },
    { name: 'nightHaltPlace', ...PLACE_FIELD },
    { name: 'isHolidayDuty', codec: booleanCodec },
    { name: 'isLeave', codec: booleanCodec },
    {
      name: 'dayKind',
      codec: createOptionCodec('picker', DAY_KINDS),
      defaultValue: 'tour',
      impliedValue: 'tour',
    },
    {
      name: 'measuredKm',
      codec: createLengthCodec('km'),
      deriveValue: ({ track }) => (track ? toDiaryKm(track.distanceM) : null),
    },
    {
      name: 'trackRemarks',
      codec: trackRemarksFormat,
      deriveValue: deriveTrackRemarks,
    },
  ],
  getDateTime: ({ date, startTime }) =>
    startTime ? `${date}T${startTime}:00` : date,
  getLocationTimeMs: entry =>
    Date.parse(tourDiaryDefinition.getDateTime(entry)) +
    calculateTourMinutes(entry) * millisecondsInMinute,
  getSummary: ({ dayKind, fromPlace, toPlace, purpose, workDone }, { t }) =>
    dayKind === 'tour'
      ? { title: `${fromPlace} – ${toPlace}`, subtitle: purpose }
      : { title: t(`options.${dayKind}`), subtitle: workDone },
  formatTime: (
    { date, startTime, endTime, endsNextDay, dayKind },
    { t, language },
  ) =>
    formatDate(date, language) +
    (dayKind === 'tour' && startTime ? `, ${startTime}–${endTime}` : '') +
    (endsNextDay ? ` ${t('reports.nextDay')}` : ''),
  formatDraftTitle: (values, t) =>
    isTourRunning(values)
      ? t('tour.running', { time: values.startTime })
      : null,
  isPlaceholder: ({ dayKind, track }, name) =>
    TRACK_FIELD_NAMES.includes(name)
      ? !track
      : dayKind !== 'tour' && name in MARK_VALUES,
  getFixedInputs(values) {
    const dayKind = getInputKind(values);
    return {
      ...(dayKind !== 'tour' && MARK_INPUTS),
      isLeave: dayKind === 'leave',
    };
  },
};

/** Returns the inputs of a tour like entry. What was measured or done on its date is left out. */
export function createRepeatedInputs(entry: TourDiaryFields): FormValues {
  const { startTime, endTime, endsNextDay, fromPlace, toPlace, mode, purpose } =
    entry;
  return {
    startTime,
    endTime,
    endsNextDay,
    fromPlace,
    toPlace,
    mode,
    purpose,
    distanceKm: entry.track ? '' : String(entry.distanceKm ?? ''),
  };
}
