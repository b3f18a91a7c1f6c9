import type { Location } from '../geo/location';
import { roundNumber } from '../numbers';
import type { FieldDefinition, FieldName } from '../records/definition';
import { formatFieldValue } from '../records/formatRecord';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../records/record';
import { LEAVE_VALUES } from '../records/tourDiary';
import { calculateDiameterCm, convertGirthToUnit } from '../records/tree';
import type { ReportContext } from './reportRequest';

const RUPEE_FORMAT = new Intl.NumberFormat('en-IN');

/** Kinds with few distinct values, each of which costs a translation or a catalog look-up. */
const CACHED_KINDS: readonly FieldDefinition['kind'][] = [
  'species',
  'picker',
  'chips',
  'boolean',
];

/** Returns computeResult with its results cached by getKey. */
export function cacheResults<Input, Result>(
  computeResult: (input: Input) => Result,
  getKey: (input: Input) => unknown = input => input,
): (input: Input) => Result {
  const results = new Map<unknown, Result>();
  return input => {
    const key = getKey(input);
    if (!results.has(key)) {
      results.set(key, computeResult(input));
    }
    return results.get(key) as Result;
  };
}

export function isFieldReported(
  { kind }: { kind: string },
  { omitsCoordinates }: ReportContext,
): boolean {
  return !(omitsCoordinates && kind === 'location');
}

/** A leave day stores times and a mode only because a tour requires them. */
export function isPlaceholderField(
  record: FieldRecord,
  name: FieldName,
): boolean {
  return record.type === 'tourDiary' && record.isLeave && name in LEAVE_VALUES;
}

export function listReportedFields(type: RecordType, context: ReportContext) {
  return getDefinition(type).fields.filter(field =>
    isFieldReported(field, context),
  );
}

export function formatRupees(amountInr: number): string {
  return RUPEE_FORMAT.format(amountInr);
}

/** Returns the text of field name, with Indian digit grouping when it is an amount of money. */
export function groupRupeeDigits(name: FieldName, text: string): string {
  return text && name.endsWith('Inr') ? formatRupees(Number(text)) : text;
}

/** Returns null when the field is unset or is not a location. */
export function getFieldLocation(
  record: FieldRecord,
  name: FieldName,
): Location | null {
  const value = getFieldValue(record, name);
  return typeof value === 'object' ? value : null;
}

export function createFieldFormatter(
  field: FieldDefinition,
  context: ReportContext,
): (record: FieldRecord) => string {
  function formatValue(record: FieldRecord): string {
    const text = formatFieldValue(record, field, context);
    return getFieldLocation(record, field.name)?.isMocked
      ? `${text} (${context.t('location.mockSource')})`
      : groupRupeeDigits(field.name, text);
  }
  return CACHED_KINDS.includes(field.kind)
    ? cacheResults(formatValue, record => getFieldValue(record, field.name))
    : formatValue;
}

export function formatDiameterHeading({ t, girthUnit }: ReportContext): string {
  return `${t('fields.diameter')} (${t(`units.${girthUnit}`)})`;
}

/** Returns the diameter of a stem of girthCm, to 1 mm, in the girth unit. */
export function calculateReportedDiameter(
  girthCm: number,
  { girthUnit }: ReportContext,
): number {
  return convertGirthToUnit(
    roundNumber(calculateDiameterCm(girthCm), 1),
    girthUnit,
  );
}
