import { z } from 'zod';
import type { ErrorCode } from '../errors';
import type { InputContext } from '../fields/codec';
import type { FormatContext } from '../formatContext';
import {
  listInputFields,
  type FieldName,
  type FormDefinition,
  type FormValues,
  type InputField,
  type ValidFields,
} from '../records/definition';

/** Returns the null or empty string that savedFields has for name, as an imported row can. Otherwise undefined. */
export function getBlankValue(savedFields: object | null, name: FieldName) {
  const value = (savedFields as Record<string, unknown> | null)?.[name];
  return value === null || value === '' ? value : undefined;
}

/**
 * Returns a schema that parses each input with its codec and then applies definition.schema.
 * An unreadable input becomes a symbol that holds its error code. Every field schema rejects
 * a symbol, so one pass reports the errors of all fields; describeIssue reads the code back.
 * A required field can stay blank where it is blank in savedFields.
 */
export function createFormSchema<Fields extends object>(
  definition: FormDefinition<Fields>,
  context: InputContext,
  savedFields: object | null = null,
) {
  return z.preprocess((values: FormValues) => {
    const inputs = { ...values, ...definition.getFixedInputs?.(values) };
    return Object.fromEntries(
      listInputFields(definition).map(({ name, codec }) => {
        const input = inputs[name] ?? codec.createInput(null, context);
        const result = codec.parseInput(input, context);
        return [
          name,
          result.ok
            ? (result.value ?? getBlankValue(savedFields, name))
            : Symbol(result.errorCode),
        ];
      }),
    );
  }, definition.schema) as z.ZodType as z.ZodType<
    Fields & ValidFields,
    FormValues
  >;
}

export interface IssueError {
  errorCode: ErrorCode;
  /** The bound that the value exceeds. */
  limit?: number;
}

export function getIssueError(
  issue: z.core.$ZodRawIssue | z.core.$ZodIssue,
): IssueError {
  if (typeof issue.input === 'symbol') {
    return { errorCode: issue.input.description as ErrorCode };
  }
  if (issue.code === 'custom') {
    return { errorCode: issue.params?.errorCode };
  }
  if (issue.code === 'too_big') {
    return {
      errorCode: issue.origin === 'string' ? 'textTooLong' : 'aboveMaximum',
      limit: Number(issue.maximum),
    };
  }
  if (issue.code === 'too_small' && issue.origin !== 'string') {
    return { errorCode: 'belowMinimum', limit: Number(issue.minimum) };
  }
  return { errorCode: 'required' };
}

export function describeIssueError(
  { errorCode, limit = 0 }: IssueError,
  context: FormatContext,
  field?: InputField,
): string {
  return context.t(`errors.${errorCode}`, {
    replace: { limit: field?.codec.formatLimit?.(limit, context) ?? limit },
  });
}

/** Returns the text for users of a validation issue; a zod error map. */
export function describeIssue(
  issue: z.core.$ZodRawIssue,
  context: FormatContext,
  fields: readonly InputField[] = [],
): string {
  const field = fields.find(({ name }) => name === issue.path?.[0]);
  return describeIssueError(getIssueError(issue), context, field);
}
