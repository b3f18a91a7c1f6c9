import { z } from 'zod';
import type { FieldName, FormDefinition } from '../records/definition';
import { deriveRecord } from '../records/deriveRecord';
import {
  getDefinition,
  type FieldRecord,
  type RecordFields,
  type RecordType,
} from '../records/record';
import { createFieldIssue } from '../schemas';
import { toDateTime } from '../time/dateTime';

/**
 * Returns the definition of a form that has only the fields names. It validates them together
 * with the other values of savedRecord, and shows each conflict that Save would refuse at its field.
 */
export function createEditDefinition(
  type: RecordType,
  savedRecord: FieldRecord | null,
  names: readonly FieldName[],
): FormDefinition<RecordFields> {
  const definition = getDefinition(type);
  const schema = definition.schema.superRefine((fields, { addIssue }) => {
    const edited = { ...savedRecord, ...fields, type } as FieldRecord;
    const now = toDateTime(new Date());
    const { conflicts } = deriveRecord(edited, savedRecord ?? undefined, now);
    for (const { name, errorCode } of conflicts) {
      if (names.includes(name)) {
        addIssue({ code: 'custom', ...createFieldIssue(name, errorCode) });
      }
    }
  });
  return {
    ...definition,
    fields: definition.fields.filter(({ name }) => names.includes(name)),
    schema: z.preprocess(
      (fields: object) => ({ ...savedRecord, ...fields }),
      schema,
    ),
  };
}
