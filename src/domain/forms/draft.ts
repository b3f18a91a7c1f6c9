import { v4 as createUuid } from 'uuid';
import { createLocationInput } from '../geo/location';
import type { Photo } from '../photo';
import type { GirthUnit } from '../preferences';
import type {
  FieldDefinition,
  FieldInput,
  FormValues,
} from '../records/definition';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type FieldValue,
  type RecordType,
} from '../records/record';
import { convertGirthToUnit } from '../records/tree';
import { getLocalDate, getLocalTime, toDateTime } from '../time/dateTime';
import type { Tally } from './tally';

/** Unsaved form input. */
export interface Draft {
  /** The id that the record has, or will have when it is saved. */
  recordId: string;
  recordType: RecordType;
  values: FormValues;
  /** The unit in which values.girthCm was typed; the preference can change afterwards. */
  girthUnit: GirthUnit;
  photos: Photo[];
  /** When the form was first opened. */
  createdAt: string;
  /** The tally that this tree continues, so that it survives a restart. */
  tally?: Tally;
}

function toFieldInput(
  field: FieldDefinition,
  value: FieldValue,
  girthUnit: GirthUnit,
): FieldInput {
  if (field.kind === 'location') {
    return createLocationInput(typeof value === 'object' ? value : null);
  }
  if (field.kind === 'boolean') {
    return value === true;
  }
  if (field.kind === 'girth' && typeof value === 'number') {
    return String(convertGirthToUnit(value, girthUnit));
  }
  return String(value ?? '');
}

function getInitialValue(field: FieldDefinition, dateTime: string): FieldValue {
  if (!field.isRequired) {
    return null;
  }
  switch (field.kind) {
    case 'dateTime':
      return dateTime;
    case 'date':
      return getLocalDate(dateTime);
    case 'time':
      return getLocalTime(dateTime);
    case 'picker':
    case 'chips':
      return field.defaultValue ?? null;
    default:
      return null;
  }
}

/** Returns the values of a new form: required dates and times are now, and measurements empty. */
export function createInitialValues(type: RecordType, now: Date): FormValues {
  const dateTime = toDateTime(now);
  return Object.fromEntries(
    getDefinition(type).fields.map(field => [
      field.name,
      toFieldInput(field, getInitialValue(field, dateTime), 'cm'),
    ]),
  );
}

/** Returns the draft of a new record, opened now, with prefilledValues over the initial ones. */
export function createBlankDraft(
  recordType: RecordType,
  girthUnit: GirthUnit,
  prefilledValues: FormValues = {},
): Draft {
  const now = new Date();
  return {
    recordId: createUuid(),
    recordType,
    values: { ...createInitialValues(recordType, now), ...prefilledValues },
    girthUnit,
    photos: [],
    createdAt: toDateTime(now),
  };
}

export function convertRecordToValues(
  record: FieldRecord,
  girthUnit: GirthUnit,
): FormValues {
  return Object.fromEntries(
    getDefinition(record.type).fields.map(field => [
      field.name,
      toFieldInput(field, getFieldValue(record, field.name), girthUnit),
    ]),
  );
}
