import { multilineCodec, textCodec } from '../fields/textCodecs';
import type { FormatContext } from '../formatContext';
import type { Location } from '../location/location';
import type { FieldName } from '../records/definition';
import { listFilledFields, type FilledField } from '../records/formatRecord';
import {
  getFieldLocation,
  getFieldValue,
  type FieldRecord,
} from '../records/record';
import { containsLocation } from './locationPrivacy';
import { containsPrivateValue, isPrivateField } from './privateValues';

/** The heading of a caption holds these. */
const TIME_NAMES: readonly FieldName[] = [
  'observedAt',
  'rescuedAt',
  'date',
  'startTime',
  'endTime',
];

export interface ChatContext extends FormatContext {
  includesLocation: boolean;
}

export interface CaptionContext extends ChatContext {
  /** Of every record in the message. */
  privateValues: readonly unknown[];
}

/** One `label: text` line of a caption. */
export interface CaptionField {
  name?: FieldName;
  label: string;
  /** Null when the field is left out. The user is then shown its label. */
  text: string | null;
}

/** False for an owner or a place, which can share a word with a witness. */
function isFreeText(field: FilledField): boolean {
  return (
    field.codec === multilineCodec ||
    (field.codec === textCodec &&
      !('isRequired' in field || 'historyCategory' in field))
  );
}

function createMapLink({ lat, lng }: Location): string {
  return `https://maps.google.com/?q=${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Returns the filled fields of record under the privacy rules of a chat. */
export function listCaptionFields(
  record: FieldRecord,
  context: CaptionContext,
): CaptionField[] {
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
      isFreeText(field) &&
      context.privateValues.some(value => containsPrivateValue(text, value));
    const revealsLocation =
      !context.includesLocation &&
      typeof getFieldValue(record, field) === 'string' &&
      containsLocation(text);
    return isPrivateField(field) || repeatsPrivateValue || revealsLocation
      ? null
      : text;
  }

  return listFilledFields(record, context)
    .filter(({ name }) => !TIME_NAMES.includes(name))
    .map(field => ({
      name: field.name,
      label: field.label,
      text: formatText(field),
    }));
}
