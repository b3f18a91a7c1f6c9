import type { z } from 'zod';
import type { ErrorCode } from '../errors';
import type { FormatContext } from '../formatContext';
import { formatGirth } from '../records/tree';

/** Returns the text for users of a validation issue; a zod error map. */
export function describeIssue(
  issue: z.core.$ZodRawIssue,
  context: FormatContext,
): string {
  const { t } = context;
  const formatLimit = (limit: number | bigint) =>
    issue.path?.[0] === 'girthCm'
      ? formatGirth(Number(limit), context)
      : String(limit);

  if (typeof issue.input === 'symbol') {
    return t(`errors.${issue.input.description as ErrorCode}`);
  }
  if (issue.code === 'custom') {
    return t(`errors.${issue.params?.errorCode as ErrorCode}`);
  }
  if (issue.code === 'too_big') {
    return t(
      issue.origin === 'string' ? 'errors.textTooLong' : 'errors.aboveMaximum',
      { limit: formatLimit(issue.maximum) },
    );
  }
  if (issue.code === 'too_small' && issue.origin !== 'string') {
    return t('errors.belowMinimum', { limit: formatLimit(issue.minimum) });
  }
  return t('errors.required');
}
