import type { TFunction } from 'i18next';
import type { Language } from '../i18n/messages';
import type { CoordinateFormat, GirthUnit } from './settings/preferences';

/** The settings that turn a stored value into text for users. */
export interface FormatContext {
  t: TFunction;
  language: Language;
  girthUnit: GirthUnit;
  coordinateFormat: CoordinateFormat;
  /** A date-fns pattern for the dates in fields. */
  datePattern?: string;
}
