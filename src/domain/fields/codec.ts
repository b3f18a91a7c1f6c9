import type { z } from 'zod';
import type { Messages } from '../../i18n/messages';
import type { FormatContext } from '../formatContext';
import type { DateOrder } from '../parsing/parseDate';
import type { ParseResult } from '../parsing/parseResult';
import type { SpeciesKind } from '../species/speciesCatalog';
import type { LengthUnit } from './lengthCodec';

/** What the user has entered in one field. A draft stores it as JSON. */
export type FieldInput = string | boolean | object;

/** The settings on which the meaning of an input depends. */
export type InputContext = Pick<FormatContext, 'girthUnit'>;

/** The form control that edits an input. */
export type FieldControl =
  | { type: 'text' | 'multiline' | 'decimal' | 'numeric' | 'count' }
  | { type: 'date' | 'time' | 'dateTime' | 'switch' | 'location' }
  | { type: 'species'; speciesKind: SpeciesKind }
  | {
      type: 'picker' | 'chips';
      options: readonly (keyof Messages['options'])[];
    };

/** Dates and times are local text: `yyyy-MM-dd`, `HH:mm` or both. Null is an unset field. */
export type ExportValue = string | number | null;

export interface ExportColumn<Source = unknown> {
  /** The same in every language. */
  key: string;
  heading: string;
  valueType: 'text' | 'longText' | 'number' | 'date' | 'time' | 'dateTime';
  getValue(source: Source): ExportValue;
}

/** A part of a value that a register can have in a column of its own. */
export type CellPartName = 'time' | 'lat' | 'lng' | 'accuracyM' | 'source';

/** What an import knows about a cell besides its text. */
export interface CellContext {
  /** The texts of the row in the columns of partNames. A blank one is absent. */
  parts: Partial<Record<CellPartName, string>>;
  unit?: LengthUnit | null;
  dateOrder?: DateOrder | null;
  /** True when 00:00 is only how the column writes a date without a time. */
  ignoresMidnight?: boolean;
  /** True when other numbers of the sheet are written like 12,5. */
  hasDecimalCommas?: boolean;
}

/** Writes the values of one kind of field. No method is called for an unset field. */
export interface FieldFormat<Value = unknown> {
  formatValue(value: Value, context: FormatContext): string;
  /** Returns the value and its details for a single-record report. Defaults to formatValue. */
  formatLines?(value: Value, context: FormatContext): string[];
  /** Replaces column, which exports the text of formatValue under the field's name and label. */
  listExportColumns?(
    column: ExportColumn<Value>,
    context: FormatContext,
  ): ExportColumn<Value>[];
  /** Returns the texts, in every language, that find a record with value in the field name. */
  listSearchTexts?(value: Value, name: keyof Messages['fields']): string[];
  /** True for few distinct values that are slow to format, so that a report caches their text. */
  isCacheable?: boolean;
}

/** Everything that depends on the kind of a field. A field definition names its codec. */
export interface FieldCodec<
  Value = unknown,
  Input = FieldInput,
> extends FieldFormat<Value> {
  control: FieldControl;
  /** Checks an input that is an object when a draft is read. */
  inputSchema?: z.ZodType<Input>;
  createInput(value: Value | null, context: InputContext): Input;
  /** A blank input gives undefined, so that the schema's default applies. */
  parseInput(
    input: Input,
    context: InputContext,
  ): ParseResult<Value | undefined>;
  /** Reads a register's trimmed cell, which is blank only when a part is not. Defaults to parseInput. */
  parseCell?(
    text: string,
    context: CellContext,
  ): ParseResult<Value | undefined>;
  partNames?: readonly CellPartName[];
  /** For a length, the unit of a column that names none. Null when the user must say. */
  defaultUnit?: LengthUnit | null;
  /** Formats a bound in a validation message. Defaults to the plain number. */
  formatLimit?(limit: number, context: FormatContext): string;
  /** Returns the value with which a required field starts. */
  getCurrentValue?(now: Date): Value;
  isInFuture?(value: Value, now: Date): boolean;
}
