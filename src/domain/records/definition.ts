import type { z } from 'zod';
import type { Messages } from '../../i18n/messages';
import type { FormatContext } from '../formatContext';
import type { LocationInput } from '../geo/location';
import type { SpeciesKind } from '../species/speciesCatalog';

export type FieldName = keyof Messages['fields'];
export type OptionValue = keyof Messages['options'];
export type FormSectionName =
  'details' | 'timeAndLocation' | 'outcome' | 'notes' | 'more';

/** Fields of one category offer each other's earlier values. The table history_fields lists them too. */
export type HistoryCategory =
  | 'tree'
  | 'animal'
  | 'predator'
  | 'place'
  | 'purpose'
  | 'village'
  | 'compartment'
  | 'careCentre';

type FieldKind =
  | {
      kind:
        | 'text'
        | 'multiline'
        | 'decimal'
        | 'integer'
        | 'girth'
        | 'boolean'
        | 'date'
        | 'time'
        | 'dateTime'
        | 'location';
    }
  | { kind: 'species'; speciesKind: SpeciesKind }
  /** `chips` shows every option at once, for a field that is set on every record. */
  | {
      kind: 'picker' | 'chips';
      options: readonly OptionValue[];
      defaultValue?: OptionValue;
    };

export type FieldDefinition<Name = FieldName> = FieldKind & {
  name: Name;
  /** Defaults to `details`. */
  section?: FormSectionName;
  isRequired?: boolean;
  /** Shares a row of the form with its half-width neighbour. */
  isHalfWidth?: boolean;
  historyCategory?: HistoryCategory;
};

/** What the user has entered in one field: numbers, dates and options are still text. */
export type FieldInput = string | boolean | LocationInput;
export type FormValues = Partial<Record<FieldName, FieldInput>>;

export interface RecordSummary {
  title: string;
  subtitle: string;
}

/** A computed value that is shown after the field afterField. */
export interface DerivedField<Fields> {
  name: FieldName;
  afterField: FieldName;
  formatValue(fields: Fields, context: FormatContext): string;
}

/** Forms, lists, details, search, reports and backups all read a type from its definition. */
export interface RecordDefinition<Fields, Name = keyof Fields & FieldName> {
  schema: z.ZodType<Fields>;
  fields: readonly FieldDefinition<Name>[];
  derivedFields?: readonly DerivedField<Fields>[];
  /** Returns an ISO 8601 string whose local date and time order and filter the record. */
  getDateTime(fields: Fields): string;
  getSummary(fields: Fields, context: FormatContext): RecordSummary;
  /** The field that lists and reports can filter by. */
  status?: { name: Name; options: readonly OptionValue[] };
  /** Returns the stored values that follow from the others. */
  deriveValues?(fields: Fields): Partial<Fields>;
  /** Returns the inputs that values makes irrelevant. The form hides them and saves these. */
  getFixedInputs?(values: FormValues): FormValues;
}
