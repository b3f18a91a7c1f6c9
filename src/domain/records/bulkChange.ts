import { parseTextInput } from '../fields/textCodecs';
import { ACTIVE_RESCUE_STATUSES } from '../rescues/rescueStatus';
import type { FieldName } from './definition';
import { deriveRecord } from './deriveRecord';
import { getInputField } from './fieldMatch';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordFields,
  type RecordType,
} from './record';

/** The fields that one change can set in many records. The first is the likeliest. */
export const BULK_FIELD_NAMES: Record<RecordType, readonly FieldName[]> = {
  tree: ['compartment', 'species'],
  tourDiary: [],
  sighting: ['species', 'placeName'],
  livestockKill: ['village', 'suspectedPredator', 'compensationStatus'],
  rescue: ['status', 'species'],
};

export interface BulkChange {
  name: FieldName;
  /** A text that is not blank, or a status. */
  value: string;
  /** When the status was reached. Required where findStatusTimeName names a field. */
  statusTime?: string;
}

const STATUS_TIME_NAMES: Partial<Record<string, FieldName>> = {
  applied: 'appliedDate',
  paid: 'decidedDate',
  rejected: 'decidedDate',
  in_care: 'shiftedAt',
  released: 'releasedAt',
  died: 'diedAt',
};

/** Returns the field that dates the status of change, if it has one. */
export function findStatusTimeName(
  type: RecordType,
  { name, value }: BulkChange,
): FieldName | undefined {
  return name === getDefinition(type).status?.name
    ? STATUS_TIME_NAMES[value]
    : undefined;
}

export interface ChangeIssue {
  property: 'value' | 'statusTime';
  errorCode: 'required' | 'eventInFuture';
}

export function findChangeIssue(
  type: RecordType,
  change: BulkChange,
  now: Date,
): ChangeIssue | null {
  if (!parseTextInput(change.value)) {
    return { property: 'value', errorCode: 'required' };
  }
  const timeName = findStatusTimeName(type, change);
  if (!timeName) {
    return null;
  }
  if (!change.statusTime) {
    return { property: 'statusTime', errorCode: 'required' };
  }
  return getInputField(type, timeName).codec.isInFuture?.(
    change.statusTime,
    now,
  )
    ? { property: 'statusTime', errorCode: 'eventInFuture' }
    : null;
}

/** `conflict` means that the change contradicts the record's own history. */
type ChangePlan = Partial<RecordFields> | 'unchanged' | 'conflict';

function planStatusChange(
  record: FieldRecord,
  change: BulkChange,
  now: string,
): ChangePlan {
  const { name, value, statusTime } = change;
  // A claim that returns from a decision keeps the date of its application.
  const keepsTime =
    value === 'applied' && getFieldValue(record, { name }) !== 'not_applied';
  const timeName = !keepsTime && findStatusTimeName(record.type, change);
  if (record.type === 'rescue') {
    if (value === 'open' && record.status !== 'closed') {
      return 'unchanged';
    }
    // An outcome that is already recorded is corrected only on its own record.
    if (timeName && !ACTIVE_RESCUE_STATUSES.includes(record.status)) {
      return 'conflict';
    }
  }
  const fields = { [name]: value, ...(timeName && { [timeName]: statusTime }) };
  const derived = deriveRecord({ ...record, ...fields }, record, now, fields);
  const isConsistent =
    derived.conflicts.length === 0 &&
    getDefinition(record.type).schema.safeParse(derived.record).success &&
    (!timeName ||
      getFieldValue(derived.record, { name: timeName }) === statusTime);
  return isConsistent ? fields : 'conflict';
}

/** Returns the fields that change sets in record, or the reason for leaving record as it is. */
export function planChange(
  record: FieldRecord,
  change: BulkChange,
  now: string,
): ChangePlan {
  const { name } = change;
  const value = change.value.trim();
  if (getFieldValue(record, { name }) === value) {
    return 'unchanged';
  }
  return name === getDefinition(record.type).status?.name
    ? planStatusChange(record, change, now)
    : { [name]: value };
}
