import type { HttpRequest, HttpResponse } from '../../../adapters/backup';
import { AppError, type ErrorCode } from '../../../domain/errors';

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

function getErrorCode(
  { method }: HttpRequest,
  status: number,
  reason: string,
): ErrorCode {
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
  // Only an upload session takes PUT, and its 403 ends the session but not the sign-in.
  return status === 401 || (status === 403 && method !== 'PUT')
    ? 'driveRefused'
    : 'driveRejectedRequest';
}

/** Converts a response with a status of 400 or more. */
export function createResponseError(
  request: HttpRequest,
  { status, body }: HttpResponse,
): AppError {
  const reason = readErrorReason(body);
  return new AppError(
    getErrorCode(request, status, reason),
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

/** Drive asks for a new upload session after any 4xx, apart from those about the token or the timing. */
export function isSessionEnded(error: unknown): boolean {
  const status = error instanceof AppError ? Number(error.values.status) : 0;
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
