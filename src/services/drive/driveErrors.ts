import type { HttpResponse } from '../../adapters/backup';
import { AppError, type ErrorCode } from '../../domain/errors';

const RATE_LIMIT_REASONS = [
  'rateLimitExceeded',
  'userRateLimitExceeded',
  'dailyLimitExceeded',
];

function readErrorReason(body: string): string {
  try {
    return JSON.parse(body).error.errors[0].reason;
  } catch {
    // Proxies and the upload endpoint also answer in plain text.
    return '';
  }
}

function getErrorCode(status: number, reason: string): ErrorCode {
  if (
    status === 408 ||
    status === 429 ||
    status >= 500 ||
    RATE_LIMIT_REASONS.includes(reason)
  ) {
    return 'driveBusy';
  }
  if (reason === 'storageQuotaExceeded') {
    return 'driveFull';
  }
  return status === 401 || status === 403
    ? 'driveRefused'
    : 'driveRejectedRequest';
}

/** Converts a response with a status of 400 or more. */
export function createResponseError({ status, body }: HttpResponse): AppError {
  const reason = readErrorReason(body);
  return new AppError(
    getErrorCode(status, reason),
    `Drive answered ${status} ${reason}`,
    { status },
  );
}

export function isNotFound(error: unknown): boolean {
  return error instanceof AppError && error.values.status === 404;
}

export function isRateLimited(error: unknown): boolean {
  return (
    error instanceof AppError &&
    error.code === 'driveBusy' &&
    (error.values.status === 403 || error.values.status === 429)
  );
}
