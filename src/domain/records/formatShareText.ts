import type { FormatContext } from '../formatContext';
import type { Profile } from '../profile';
import type { FieldName } from './definition';
import { formatRecordTime } from './formatRecord';
import { listRelevantFields } from './listRelevantFields';
import { getFieldValue, type FieldRecord } from './record';

/** The heading holds the time. Notes are long, and may name the spot in words or numbers. */
const OMITTED_FIELDS: readonly FieldName[] = [
  'observedAt',
  'rescuedAt',
  'date',
  'startTime',
  'endTime',
  'notes',
];
/** The fields under "More details" without which the summary would mislead. */
const ESSENTIAL_FIELDS: readonly FieldName[] = ['isLeave', 'animalCount'];

interface ShareOptions {
  sender: Pick<Profile, 'name' | 'designation'> | null;
  includesCoordinates: boolean;
}

/** Returns a short plain-text summary of record for a chat message. */
export function formatShareText(
  record: FieldRecord,
  { sender, includesCoordinates }: ShareOptions,
  context: FormatContext,
): string {
  const { t } = context;
  const fieldLines = listRelevantFields(record, context)
    .filter(
      ({ name, kind, section, text }) =>
        text !== '' &&
        getFieldValue(record, name) !== false &&
        !OMITTED_FIELDS.includes(name) &&
        (section !== 'more' || ESSENTIAL_FIELDS.includes(name)) &&
        (kind !== 'location' || includesCoordinates),
    )
    .map(({ label, text }) => `${label}: ${text}`);
  const signature =
    sender && sender.designation !== 'Other'
      ? `${sender.name}, ${t(`designations.${sender.designation}`)}`
      : sender?.name;
  return [
    t(`recordNames.${record.type}`),
    formatRecordTime(record, context),
    ...fieldLines,
    ...(signature ? [`– ${signature}`] : []),
  ].join('\n');
}
