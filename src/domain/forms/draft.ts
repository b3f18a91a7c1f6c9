import type { TFunction } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { joinDetails } from '../collections';
import type { StoredTrack } from '../patrol/storedTrack';
import type { Photo } from '../photos/photo';
import {
  listInputFields,
  type FormDefinition,
  type FormValues,
  type InputField,
} from '../records/definition';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../records/record';
import type { GirthUnit } from '../settings/preferences';
import { toDateTime } from '../time/dateTime';

const MAX_SUMMARY_TEXT_LENGTH = 40;

/** Unsaved form input. A type's form can extend it; the added properties are stored with it. */
export interface Draft {
  /** The id that the record has, or will have when it is saved. */
  recordId: string;
  recordType: RecordType;
  values: FormValues;
  /** The unit in which a girth was typed; the preference can change afterwards. */
  girthUnit: GirthUnit;
  photos: Photo[];
  /** The route of the patrol that a new diary entry comes from. */
  track?: StoredTrack;
  /** The saved incident that a version 1 draft of a kill belongs to. */
  incidentId?: string;
  /** When the form was first opened. */
  createdAt: string;
}

/** Returns the input of each field for the value that getValue gives, by default its defaultValue. */
export function createFormValues(
  definition: FormDefinition,
  getValue = (field: InputField) => field.defaultValue,
  girthUnit: GirthUnit = 'cm',
): FormValues {
  return Object.fromEntries(
    listInputFields(definition).map(field => [
      field.name,
      field.codec.createInput(getValue(field) ?? null, { girthUnit }),
    ]),
  );
}

/** Returns the values of a new form: required dates and times are now, and measurements empty. */
export function createInitialValues(type: RecordType, now: Date): FormValues {
  return createFormValues(
    getDefinition(type),
    ({ codec, defaultValue, isRequired }) =>
      defaultValue ?? (isRequired ? codec.getCurrentValue?.(now) : null),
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
  return createFormValues(
    getDefinition(record.type),
    field => getFieldValue(record, field),
    girthUnit,
  );
}

/** Returns the draft's type, its first typed text and its photo count. */
export function summarizeDraft(
  { recordType, values, photos }: Draft,
  t: TFunction,
): string {
  const definition = getDefinition(recordType);
  const firstField = listInputFields(definition).find(
    ({ name, codec }) =>
      ['text', 'species'].includes(codec.control.type) && values[name],
  );
  return joinDetails([
    definition.formatDraftTitle?.(values, t) ?? t(`recordNames.${recordType}`),
    firstField &&
      String(values[firstField.name]).slice(0, MAX_SUMMARY_TEXT_LENGTH),
    photos.length > 0 && t('drafts.photoCount', { count: photos.length }),
  ]);
}
