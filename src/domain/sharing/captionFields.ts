import { formatRupees, rupeeCodec } from '../fields/numberCodecs';
import { multilineCodec } from '../fields/textCodecs';
import type { FormatContext } from '../formatContext';
import type { Location } from '../location/location';
import { toComparisonKey } from '../parsing/normalizeText';
import type { FieldName } from '../records/definition';
import { listFilledFields, type FilledField } from '../records/formatRecord';
import {
  getFieldLocation,
  getFieldValue,
  type FieldRecord,
} from '../records/record';
import { containsLocation } from './locationPrivacy';

/** The heading of a caption holds these. */
const TIME_NAMES: readonly FieldName[] = [
  'observedAt',
  'rescuedAt',
  'date',
  'startTime',
  'endTime',
];

export interface CaptionContext extends FormatContext {
  includesLocation: boolean;
}

/** One `label: text` line of a caption. */
export interface CaptionField {
  name?: FieldName;
  label: string;
  /** Null when the field is left out. The user is then shown its label. */
  text: string | null;
}

function isPrivateField({ isPrivate, codec }: FilledField): boolean {
  return isPrivate || codec === rupeeCodec;
}

function createMapLink({ lat, lng }: Location): string {
  return `https://maps.google.com/?q=${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Returns the filled fields of record under the privacy rules of a chat. */
export function listCaptionFields(
  record: FieldRecord,
  context: CaptionContext,
): CaptionField[] {
  const fields = listFilledFields(record, context);
  const privateKeys = fields
    .filter(isPrivateField)
    .map(field => getFieldValue(record, field))
    .flatMap(value =>
      typeof value === 'number'
        ? [String(value), formatRupees(value)]
        : String(value).split(/[,;\n]/),
    )
    .map(toComparisonKey)
    .filter(Boolean);

  function formatText(field: FilledField): string | null {
    const { codec, text } = field;
    const location = getFieldLocation(record, field);
    if (location) {
      const lines = codec.formatLines?.(location, context) ?? [text];
      return context.includesLocation
        ? `${lines.join(' · ')}\n${createMapLink(location)}`
        : null;
    }
    const repeatsPrivateValue =
      codec === multilineCodec &&
      privateKeys.some(key => toComparisonKey(text).includes(key));
    const revealsLocation =
      !context.includesLocation &&
      typeof getFieldValue(record, field) === 'string' &&
      containsLocation(text);
    return isPrivateField(field) || repeatsPrivateValue || revealsLocation
      ? null
      : text;
  }

  return fields
    .filter(({ name }) => !TIME_NAMES.includes(name))
    .map(field => ({
      name: field.name,
      label: field.label,
      text: formatText(field),
    }));
}
