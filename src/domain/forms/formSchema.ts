import { z } from 'zod';
import type { Location, LocationInput } from '../geo/location';
import { normalizeText } from '../parsing/normalizeText';
import { parseCoordinates } from '../parsing/parseCoordinates';
import { parseDecimal, parseInteger } from '../parsing/parseNumber';
import type { ParseResult } from '../parsing/parseResult';
import type { GirthUnit } from '../preferences';
import type {
  FieldDefinition,
  FieldInput,
  FormValues,
} from '../records/definition';
import {
  getDefinition,
  type FieldValue,
  type RecordFields,
  type RecordType,
} from '../records/record';
import { convertGirthToCm } from '../records/tree';

export function parseLocationInput({
  location,
  typedText,
}: LocationInput): ParseResult<Location | null> {
  if (normalizeText(typedText) === '') {
    return { ok: true, value: location };
  }
  const result = parseCoordinates(typedText);
  return result.ok
    ? {
        ok: true,
        value: { ...result.value, accuracyM: null, source: 'manual' },
      }
    : result;
}

/** Returns the trimmed text, or undefined when it is blank, so that a schema's default applies. */
export function parseTextInput(text: string): string | undefined {
  return normalizeText(text) === '' ? undefined : text.trim();
}

export function parseGirthCm(
  text: string,
  girthUnit: GirthUnit,
): ParseResult<number> {
  const result = parseDecimal(text);
  return result.ok
    ? { ok: true, value: convertGirthToCm(result.value, girthUnit) }
    : result;
}

function parseFieldInput(
  field: FieldDefinition,
  input: FieldInput,
  girthUnit: GirthUnit,
): ParseResult<FieldValue | undefined> {
  if (typeof input !== 'string') {
    return typeof input === 'boolean'
      ? { ok: true, value: input }
      : parseLocationInput(input);
  }
  const text = parseTextInput(input);
  if (text === undefined) {
    return { ok: true, value: undefined };
  }
  switch (field.kind) {
    case 'girth':
      return parseGirthCm(text, girthUnit);
    case 'decimal':
      return parseDecimal(text);
    case 'integer':
      return parseInteger(text);
    default:
      return { ok: true, value: text };
  }
}

/**
 * Returns a schema that parses typed values and then applies the record's own schema.
 * An unreadable input becomes a symbol that holds its error code. Every field schema rejects
 * a symbol, so one pass reports the errors of all fields; describeIssue reads the code back.
 */
export function createFormSchema(
  type: RecordType,
  girthUnit: GirthUnit,
): z.ZodType<RecordFields, FormValues> {
  const { fields, schema, getFixedInputs } = getDefinition(type);
  return z.preprocess((values: FormValues) => {
    const inputs = { ...values, ...getFixedInputs?.(values) };
    return Object.fromEntries(
      fields.map(field => {
        const result = parseFieldInput(
          field,
          inputs[field.name] ?? '',
          girthUnit,
        );
        return [
          field.name,
          result.ok ? result.value : Symbol(result.errorCode),
        ];
      }),
    );
  }, schema) as z.ZodType<RecordFields, FormValues>;
}
