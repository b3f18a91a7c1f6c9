import { z } from 'zod';
import { LANGUAGES } from '../../i18n/messages';

export const GIRTH_UNITS = ['cm', 'm'] as const;
export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;
export const COORDINATE_FORMATS = [
  'decimalDegrees',
  'decimalMinutes',
  'minutesSeconds',
] as const;

/** A missing or invalid value becomes its default, so preferences never block start-up. */
export const preferencesSchema = z.object({
  girthUnit: z.enum(GIRTH_UNITS).catch('cm'),
  colorScheme: z.enum(COLOR_SCHEMES).catch('system'),
  coordinateFormat: z.enum(COORDINATE_FORMATS).catch('decimalDegrees'),
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  /** The positions of "Include location" that the user has set. */
  locationChoices: z
    .record(z.string(), z.boolean())
    .optional()
    .catch(undefined),
  /** The pairs of similar names that the user has declared to be different villages. */
  distinctVillages: z.array(z.string()).optional().catch(undefined),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type GirthUnit = Preferences['girthUnit'];
export type CoordinateFormat = Preferences['coordinateFormat'];
