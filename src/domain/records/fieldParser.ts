import { z } from 'zod';
import { createRowParser } from '../schemas';
import type { RecordDefinition } from './definition';

type Values = Record<string, unknown>;

interface FieldParseResult {
  data?: object;
  error?: { issues: { path: PropertyKey[] }[] };
}

/**
 * Returns the safeParse of schema. Given validFields, it validates only the values of row that are
 * not theirs, and applies the rules that span fields only when there is such a value.
 */
export function createFieldParser(schema: RecordDefinition<object>['schema']) {
  const parseRow = createRowParser(schema);
  const rules = (schema.def.checks ?? []) as z.core.$ZodCheck<unknown>[];
  const ruleSchema = z.any().check(...rules);
  return (row: unknown, validFields?: object): FieldParseResult => {
    if (!validFields) {
      return parseRow(row);
    }
    const fields: Values = {};
    let isChanged = false;
    for (const [name, fieldSchema] of Object.entries(schema.shape)) {
      const value = (row as Values)[name];
      const validValue = (validFields as Values)[name];
      const { data, error } =
        value !== undefined && value === validValue
          ? { data: value }
          : fieldSchema.safeParse(value);
      if (error) {
        return { error: { issues: [{ path: [name] }] } };
      }
      if (data !== undefined) {
        fields[name] = data;
      }
      isChanged ||= data !== validValue;
    }
    return isChanged ? ruleSchema.safeParse(fields) : { data: fields };
  };
}
