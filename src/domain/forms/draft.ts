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
