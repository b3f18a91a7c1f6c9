import type { FieldDefinition, FormValues } from '../records/definition';
import { toDateTime } from '../time/dateTime';

/** What the Release action asks for. The rest of the rescue is saved as it is. */
export const RELEASE_FIELDS: readonly FieldDefinition[] = [
  {
    name: 'releasedAt',
    kind: 'dateTime',
    section: 'timeAndLocation',
    isRequired: true,
  },
  { name: 'releaseLocation', kind: 'location', section: 'timeAndLocation' },
];

export function applyRelease(values: FormValues, now: Date): FormValues {
  return {
    ...values,
    action: 'treated_released',
    releasedAt: values.releasedAt || toDateTime(now),
  };
}
