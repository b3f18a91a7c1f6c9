import type { Messages } from '../i18n/messages';

export type ErrorCode = keyof Messages['errors'];
export type ErrorValues = Record<string, string | number>;

/** A failure whose code selects the text for users, and whose values fill its placeholders. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, message: string, values: ErrorValues = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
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
    return new AppError('storageFull', message);
  }
  if (DATABASE_DAMAGED_PATTERN.test(message)) {
    return new AppError('databaseDamaged', message);
  }
  return new AppError(fallbackCode, message);
}
