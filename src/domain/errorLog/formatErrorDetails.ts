import { AppError } from '../errors';

const MAX_CHAIN_LENGTH = 4;
const MAX_FRAME_COUNT = 10;
const MAX_FRAME_LENGTH = 500;
const MAX_DETAILS_LENGTH = 3000;

/**
 * A message can hold any name, path, coordinate, token or typed text, which no pattern can find.
 * So the log keeps only these fixed phrases of it.
 */
const DIAGNOSTIC_PATTERN = new RegExp(
  [
    /\bE(ACCES|EXIST|IO|ISDIR|MFILE|NOENT|NOMEM|NOSPC|NOTDIR|PERM|PIPE|ROFS)\b/,
    /\bE(CONNABORTED|CONNREFUSED|CONNRESET|NETUNREACH|TIMEDOUT)\b/,
    /\bSQLITE_(BUSY|CANTOPEN|CONSTRAINT|CORRUPT|FULL|IOERR|NOTADB|READONLY)/,
    /database (or disk is full|disk image is malformed|is locked)|not a database/,
    /disk I\/O error|unable to open database|readonly database|syntax error/,
    /no such (table|column|function)|malformed JSON|too many SQL variables/,
    /(UNIQUE|NOT NULL|FOREIGN KEY|CHECK) constraint failed/,
    /Cannot (read|set|convert)|of (undefined|null)|is not (a function|iterable|defined)/,
    /doesn't exist|Maximum (call stack size|update depth) exceeded/,
    /JSON Parse error|Unexpected (token|end)|Invalid (time value|array length)/,
    /\b(FileNotFound|IO|IllegalArgument|IllegalState|NullPointer|Security|Socket|SocketTimeout|SSL|SSLHandshake|UnknownHost|Zip)Exception/,
    /OutOfMemoryError|[Oo]ut of memory|No space left|No such file|Permission [Dd]eni(ed|al)/,
    /Network request failed|Unable to resolve host|timed out/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

const NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const LIBRARY_CODE_PATTERN = /^[A-Z][A-Z_]{2,40}\d{0,4}$/;

/** Hermes and V8 write `at function (location:line:column)`. */
const FUNCTION_PATTERN = /^\s+at (?:(?:async |new )?([\w$.<>]+) [[(])?/;
const LOCATION_PATTERN =
  /([\w.-]+\.(?:bundle|jsbundle|m?js|tsx?))(?:(?:\?|\/\/&)\S*?)?(:\d+:\d+)\)?$/;

function listFrames(stack: string): string[] {
  return stack
    .split('\n')
    .filter(line => line.length <= MAX_FRAME_LENGTH)
    .flatMap(line => {
      const functionMatch = FUNCTION_PATTERN.exec(line);
      const location = functionMatch && LOCATION_PATTERN.exec(line);
      return location
        ? `  at ${functionMatch[1] ?? 'anonymous'} (${location[1]}${location[2]})`
        : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}

function listCodes(error: unknown): string[] {
  if (error instanceof AppError) {
    const { status } = error.values;
    return Number.isInteger(status)
      ? [error.code, `status ${status}`]
      : [error.code];
  }
  const { code } = Object(error);
  return LIBRARY_CODE_PATTERN.test(code) ? [code] : [];
}

function formatSingleError(error: unknown): string {
  // Libraries also reject with strings and plain objects.
  const { name, message = error, stack = '' } = Object(error);
  const text = typeof message === 'string' ? message : '';
  const facts = new Set([
    NAME_PATTERN.test(name) ? name : typeof error,
    ...listCodes(error),
    ...(text.match(DIAGNOSTIC_PATTERN) ?? []),
  ]);
  // A stack begins with the message, whose lines can look like frames.
  const frames = listFrames(String(stack).replace(text, ''));
  return [[...facts].join(': '), ...frames].join('\n');
}

/** Returns the types, codes and stack frames of error and its causes, without any user data. */
export function formatErrorDetails(
  error: unknown,
  componentStack?: string | null,
): string {
  const chain = [error];
  for (
    let { cause } = Object(error);
    cause !== undefined && chain.length < MAX_CHAIN_LENGTH;
    cause = Object(cause).cause
  ) {
    chain.push(cause);
  }
  return [
    chain.map(formatSingleError).join('\nCaused by '),
    ...(componentStack
      ? ['Component stack', ...listFrames(componentStack)]
      : []),
  ]
    .join('\n')
    .slice(0, MAX_DETAILS_LENGTH);
}
