export const OBSERVED_AT_FIELD = {
  name: 'observedAt',
  kind: 'dateTime',
  section: 'timeAndLocation',
  isRequired: true,
} as const;

export const LOCATION_FIELD = {
  name: 'location',
  kind: 'location',
  section: 'timeAndLocation',
  isRequired: true,
} as const;

export const NOTES_FIELD = {
  name: 'notes',
  kind: 'multiline',
  section: 'notes',
} as const;
