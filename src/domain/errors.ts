import type { TFunction } from 'i18next';
import type { Messages } from '../i18n/messages';

export type ErrorCode = keyof Messages['errors'];
export type ErrorValues = Record<string, string | number>;

/** A failure whose code selects the text for users, and whose values fill its placeholders. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly values: ErrorValues = {},
    /** The error that this one wraps; the error log records its stack. */
    readonly cause?: unknown,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** Throws an AppError with errorCode when value, which is called name, exceeds maximum. */
export function assertAtMost(
  errorCode: ErrorCode,
  name: string,
  value: number,
  maximum: number,
): void {
  if (value > maximum) {
    throw new AppError(
      errorCode,
      `${name} must be at most ${maximum}, received ${value}`,
    );
  }
}

// SQLite and the file libraries report these conditions only in their message text.
const STORAGE_FULL_PATTERN =
  /ENOSPC|No space|disk is full|SQLITE_FULL|quota|enough space/i;
const DATABASE_DAMAGED_PATTERN =
  /disk image is malformed|not a database|SQLITE_CORRUPT/i;

export function toAppError(
  error: unknown,
  fallbackCode: ErrorCode = 'unknown',
): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const message = String(error);
  if (STORAGE_FULL_PATTERN.test(message)) {
    return new AppError('storageFull', message, {}, error);
  }
  if (DATABASE_DAMAGED_PATTERN.test(message)) {
    return new AppError('databaseDamaged', message, {}, error);
  }
  return new AppError(fallbackCode, message, {}, error);
}

/** Returns the text for users of any thrown value. */
export function describeError(error: unknown, t: TFunction): string {
  const { code, values } = toAppError(error);
  return t(`errors.${code}`, { replace: values });
}
