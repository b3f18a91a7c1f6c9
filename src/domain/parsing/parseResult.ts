import type { ErrorCode } from '../errors';

export type ParseResult<T> =
  { ok: true; value: T } | { ok: false; errorCode: ErrorCode };
