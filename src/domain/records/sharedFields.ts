import { locationCodec } from '../fields/locationCodec';
import { createSpeciesCodec, multilineCodec } from '../fields/textCodecs';
import { dateTimeCodec } from '../fields/timeCodecs';

export const OBSERVED_AT_FIELD = {
  name: 'observedAt',
  codec: dateTimeCodec,
  isRequired: true,
} as const;

export const LOCATION_FIELD = {
  name: 'location',
  codec: locationCodec,
  isRequired: true,
} as const;

export const ANIMAL_SPECIES_FIELD = {
  name: 'species',
  codec: createSpeciesCodec('animal'),
  historyCategory: 'animal',
  isRequired: true,
} as const;

export const NOTES_FIELD = { name: 'notes', codec: multilineCodec } as const;
