import type { RecordType } from '../records/record';

const DEFAULT_CHOICES = { chat: false, report: true };

export type ShareChannel = keyof typeof DEFAULT_CHOICES;

/** The remembered positions of "Include location", by `<channel>.<record type>`. */
export type LocationChoices = Record<string, boolean>;

/** True only when the switch is on for every one of recordTypes. */
export function isLocationIncluded(
  choices: LocationChoices,
  channel: ShareChannel,
  recordTypes: readonly RecordType[],
): boolean {
  return recordTypes.every(
    type => choices[`${channel}.${type}`] ?? DEFAULT_CHOICES[channel],
  );
}

export function createLocationChoices(
  channel: ShareChannel,
  recordTypes: readonly RecordType[],
  includesLocation: boolean,
): LocationChoices {
  return Object.fromEntries(
    recordTypes.map(type => [`${channel}.${type}`, includesLocation]),
  );
}
