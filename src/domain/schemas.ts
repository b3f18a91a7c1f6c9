import { z } from 'zod';
import type { ErrorCode } from './errors';

export const MAX_TEXT_LENGTH = 10000;
const MAX_ANIMAL_COUNT = 10000;
/** Compiling a schema takes about as long as this many parses, and makes each later one ten times faster. */
export const UNCOMPILED_PARSE_COUNT = 200;

/** Ids become file names, so they hold no separator or dot. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const dateSchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: -1 });
export const dateTimeSchema = z.iso.datetime({ offset: true });
/** When something happened. It is only a date when an imported register gave no time. */
export const eventTimeSchema = z.union([dateTimeSchema, dateSchema]);

const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const requiredTextSchema = textSchema.min(1);
export const optionalTextSchema = textSchema.default('');
export const nullableTextSchema = textSchema.nullable().default(null);
export const flagSchema = z.boolean().default(false);
export const animalCountSchema = z.int().min(1).max(MAX_ANIMAL_COUNT);
export const partialCountSchema = z
  .int()
  .min(0)
  .max(MAX_ANIMAL_COUNT)
  .nullable()
  .default(null);

/** Returns the options of a refinement that reports errorCode on fieldName. */
export function createFieldIssue(fieldName: string, errorCode: ErrorCode) {
  return { path: [fieldName], params: { errorCode } };
}

/** Like createFieldIssue, for a refinement that also runs while other fields are invalid. */
export function createRequiredIssue(fieldName: string) {
  return {
    ...createFieldIssue(fieldName, 'required'),
    when: ({ value }: { value: unknown }) =>
      typeof value === 'object' && value !== null,
  };
}

/** Returns the safeParse of schema for rows that are read in bulk. Start-up does not pay for compiling. */
export function createRowParser<Row>(schema: z.ZodType<Row>) {
  let currentSchema = schema;
  let parseCount = 0;
  return (row: unknown) => {
    if (parseCount++ === UNCOMPILED_PARSE_COUNT) {
      currentSchema = z.compile(schema);
    }
    return currentSchema.safeParse(row);
  };
}
