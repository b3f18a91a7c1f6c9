import { millisecondsInMinute } from 'date-fns/constants';
import {
  isInGujarat,
  isPoorAccuracy,
  type Location,
  type LocationInput,
} from '../geo/location';
import type { FieldDefinition, FormValues } from '../records/definition';
import {
  getDefinition,
  getFieldValue,
  getRecordDateTime,
  type FieldRecord,
} from '../records/record';
import { calculateTourMinutes } from '../records/tourDiary';
import { isGirthImplausible } from '../records/tree';
import { toLocalDate } from '../time/dateTime';

const MAX_AUTOMATIC_LOCATION_DELAY_MS = 60 * millisecondsInMinute;

/** A valid value that is probably a mistake, so Save asks for a confirmation. */
export type SaveWarning =
  | { code: 'futureDate'; field: FieldDefinition }
  | { code: 'duplicateTreeNumber'; tree: FieldRecord<'tree'> }
  | { code: 'implausibleGirth'; girthCm: number; heightM: number }
  | {
      code: 'poorAccuracy' | 'automaticLocation' | 'outsideGujarat';
      field: FieldDefinition;
      location: Location;
    };

interface SaveAttempt {
  record: FieldRecord;
  values: FormValues;
  /** Values that equal the saved record's were already confirmed. */
  savedRecord: FieldRecord | null;
  /** When the form was first opened, which is when it took its automatic location. */
  openedAt: Date;
  now: Date;
}

/** Returns the last moment at which the user was at the location in field. */
function getEndTimeMs(record: FieldRecord, field: FieldDefinition): number {
  if (record.type === 'rescue' && field.name === 'releaseLocation') {
    return Date.parse(record.releasedAt ?? record.rescuedAt);
  }
  const durationMinutes =
    record.type === 'tourDiary' ? calculateTourMinutes(record) : 0;
  return (
    Date.parse(getRecordDateTime(record)) +
    durationMinutes * millisecondsInMinute
  );
}

function listLocationWarnings(
  attempt: SaveAttempt,
  field: FieldDefinition,
  input: LocationInput,
  location: Location,
): SaveWarning[] {
  const { record, savedRecord, openedAt } = attempt;
  const isChanged =
    !savedRecord ||
    JSON.stringify(getFieldValue(savedRecord, field.name)) !==
      JSON.stringify(location);
  const delayMs = openedAt.getTime() - getEndTimeMs(record, field);
  const conditions = [
    [
      'automaticLocation',
      location.source === 'gps' &&
        input.isAutomatic &&
        delayMs > MAX_AUTOMATIC_LOCATION_DELAY_MS,
    ],
    ['outsideGujarat', location.source === 'manual' && !isInGujarat(location)],
    [
      'poorAccuracy',
      isPoorAccuracy(location.accuracyM) && !input.isAccuracyAccepted,
    ],
  ] as const;
  return conditions
    .filter(([, isMet]) => isChanged && isMet)
    .map(([code]) => ({ code, field, location }));
}

function listFieldWarnings(
  attempt: SaveAttempt,
  field: FieldDefinition,
): SaveWarning[] {
  const { record, values, savedRecord, now } = attempt;
  const value = getFieldValue(record, field.name);
  const input = values[field.name];
  if (value && typeof value === 'object' && typeof input === 'object') {
    return listLocationWarnings(attempt, field, input, value);
  }
  if (
    typeof value !== 'string' ||
    (savedRecord && getFieldValue(savedRecord, field.name) === value)
  ) {
    return [];
  }
  const isFuture =
    (field.kind === 'date' && value > toLocalDate(now)) ||
    (field.kind === 'dateTime' &&
      Date.parse(value) > now.getTime() + millisecondsInMinute);
  return isFuture ? [{ code: 'futureDate', field }] : [];
}

function listGirthWarnings({
  record,
  savedRecord,
}: SaveAttempt): SaveWarning[] {
  if (record.type !== 'tree' || !isGirthImplausible(record)) {
    return [];
  }
  const { girthCm, heightM } = record;
  const isConfirmed =
    savedRecord?.type === 'tree' &&
    savedRecord.girthCm === girthCm &&
    savedRecord.heightM === heightM;
  return isConfirmed ? [] : [{ code: 'implausibleGirth', girthCm, heightM }];
}

export function listSaveWarnings(attempt: SaveAttempt): SaveWarning[] {
  return [
    ...listGirthWarnings(attempt),
    ...getDefinition(attempt.record.type).fields.flatMap(field =>
      listFieldWarnings(attempt, field),
    ),
  ];
}
