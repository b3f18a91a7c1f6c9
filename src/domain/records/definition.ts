import type { z } from 'zod';
import type { Messages } from '../../i18n/messages';
import type { ErrorCode } from '../errors';
import type { FieldCodec, FieldFormat, FieldInput } from '../fields/codec';
import type { FormatContext } from '../formatContext';

export type FieldName = keyof Messages['fields'];
export type OptionValue = keyof Messages['options'];
export type FormValues = Partial<Record<FieldName, FieldInput>>;
/** The values that the schema of a form has accepted. */
export type ValidFields = z.$brand<'ValidFields'>;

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

/** A field that the user enters. */
export interface InputField<Name = FieldName> {
  name: Name;
  /** The field whose label it has, when a form repeats that field under other names. */
  labelName?: FieldName;
  codec: FieldCodec;
  isRequired?: boolean;
  /** The value with which a new form starts. */
  defaultValue?: unknown;
  /** A value that Detail, captions and remarks leave out, like an unset one. */
  impliedValue?: unknown;
  /** Names an informant or a witness, so no chat caption has it. Nor has it any amount. */
  isPrivate?: boolean;
  /** An id that means nothing to a reader: only exported tables have it. */
  isExportOnly?: boolean;
  historyCategory?: HistoryCategory;
  deriveValue?: undefined;
}

/** A field that follows from the others, and so is in no form. */
interface DerivedField<Fields> extends Pick<
  InputField,
  'name' | 'isPrivate' | 'isExportOnly'
> {
  codec: FieldFormat;
  deriveValue(fields: Fields): unknown;
}

export type FieldDefinition<Fields = object, Name = FieldName> =
  InputField<Name> | DerivedField<Fields>;

export interface RecordSummary {
  title: string;
  subtitle: string;
}

/** An edit of a saved record. */
export interface RecordChange<Fields> {
  previous: Fields;
  /** ISO 8601. */
  now: string;
  /** The fields that the edit names, also those that it sets to their previous value. */
  inputFields: object;
}

export interface FieldConflict {
  name: FieldName;
  errorCode: ErrorCode;
}

/** What a form needs to parse, validate and question its inputs. */
export interface FormDefinition<Fields = object, Name = FieldName> {
  schema: z.ZodType<Fields>;
  /** In the order of Detail, reports and export columns. Each form has its own layout. */
  fields: readonly FieldDefinition<Fields, Name>[];
  /** Returns an ISO 8601 string whose local date and time order and filter the record. */
  getDateTime(fields: Fields): string;
  /** Returns the last moment at which the user was at the location name. Defaults to getDateTime. */
  getLocationTimeMs?(fields: Fields, name: FieldName): number;
  /** Returns the inputs that values makes irrelevant. The form hides them and saves these. */
  getFixedInputs?(values: FormValues): FormValues;
}

/** Forms, lists, details, search, reports and backups all read a type from its definition. */
export interface RecordDefinition<
  Fields,
  Name = keyof Fields & FieldName,
> extends FormDefinition<Fields, Name> {
  schema: z.ZodType<Fields> & { shape: Record<string, z.ZodType> };
  /** The fields that Detail and a chat caption list first, in this order. */
  leadingNames?: readonly FieldName[];
  getSummary(fields: Fields, context: FormatContext): RecordSummary;
  /** Returns when the record happened. Defaults to the text of getDateTime. */
  formatTime?(fields: Fields, context: FormatContext): string;
  /** Returns a title for a draft in place of the name of the type. */
  formatDraftTitle?(values: FormValues, t: FormatContext['t']): string | null;
  /** The field that lists and reports can filter by. */
  status?: { name: Name; options: readonly OptionValue[] };
  /** Returns the stored values that follow from the others. */
  deriveValues?(fields: Fields, change?: RecordChange<Fields>): Partial<Fields>;
  /** The rules that only new input must meet, so that a stored record that breaks one still opens. */
  listConflicts?(fields: Fields): FieldConflict[];
  /** True when name holds a value only because the schema requires one. Reports leave it out. */
  isPlaceholder?(fields: Fields, name: FieldName): boolean;
}

export function listInputFields({ fields }: FormDefinition): InputField[] {
  return fields.filter(field => field.deriveValue === undefined);
}
