import fc from 'fast-check';
import { AppError, toAppError } from '../errors';
import { formatErrorDetails } from './formatErrorDetails';

const PRIVATE_TEXT = [
  'Owner Rameshbhai of તાલાલા, ESHWAR, at 21.124300, 70.824200',
  'Bearer ya29.a0AfH6SMB for guard@example.com',
  '    at Sasan (Dedakadi.js:21:70)',
].join('\n');
const PRIVATE_PATTERN =
  /Ramesh|તાલાલા|ESHWAR|21\.12|70\.82|ya29|guard@|Sasan|Dedakadi/;

function createError(message, frames) {
  const error = new Error(message);
  error.stack = [`Error: ${message}`, ...frames].join('\n');
  return error;
}

it('keeps the code, the stack and the cause of a wrapped error', () => {
  function writeRow() {
    return new Error('UNIQUE constraint failed: Talala');
  }
  expect(formatErrorDetails(toAppError(writeRow(), 'saveFailed'))).toMatch(
    /^AppError: saveFailed[^]*\nCaused by Error: UNIQUE constraint failed\n {2}at writeRow \(formatErrorDetails\.test\.ts:\d+:\d+\)\n/,
  );
});

it.each([
  [
    '    at saveRecord (address at index.android.bundle:1:5120)',
    'saveRecord (index.android.bundle:1:5120)',
  ],
  [
    '    at anonymous (address at /var/containers/Bundle/A1/VanNondh.app/main.jsbundle:1:77)',
    'anonymous (main.jsbundle:1:77)',
  ],
  [
    '    at ?anon_0_ (http://10.0.2.2:8081/index.bundle//&platform=android&dev=true:90:4)',
    'anonymous (index.bundle:90:4)',
  ],
  [
    '    at async Object.run (/home/guard/app/src/run.ts:3:9)',
    'Object.run (run.ts:3:9)',
  ],
  [
    '    at http://127.0.0.1:5173/src/App.tsx?t=1:8:2',
    'anonymous (App.tsx:8:2)',
  ],
])(
  'reduces the frame "%s" to its function and file name',
  (frame, expectedFrame) => {
    expect(formatErrorDetails(createError('x', [frame]))).toBe(
      `Error\n  at ${expectedFrame}`,
    );
  },
);

it.each([
  ['an Error', new TypeError(PRIVATE_TEXT)],
  ['a wrapped error', toAppError(new Error(PRIVATE_TEXT))],
  [
    'the values of an AppError',
    new AppError('unknown', PRIVATE_TEXT, {
      fileName: PRIVATE_TEXT,
      status: 21.1243,
    }),
  ],
  ['a string', PRIVATE_TEXT],
  ['a number', 21.1243],
  [
    'a plain object',
    {
      name: PRIVATE_TEXT,
      code: PRIVATE_TEXT,
      message: PRIVATE_TEXT,
      cause: { lat: 21.1243 },
    },
  ],
])('keeps no name, coordinate, token or typed text of %s', (_name, error) => {
  expect(formatErrorDetails(error)).not.toMatch(PRIVATE_PATTERN);
});

it('gives the same details whatever text a message holds', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const error = createError(`ENOENT: open '${text}'`, [
        '    at readText (files.ts:1:2)',
      ]);
      expect(formatErrorDetails(error)).toBe(
        'Error: ENOENT\n  at readText (files.ts:1:2)',
      );
    }),
    { seed: 1 },
  );
});

it('keeps a library code and an HTTP status', () => {
  expect(formatErrorDetails({ code: 'E_PICKER_FAILED' })).toBe(
    'object: E_PICKER_FAILED',
  );
  expect(
    formatErrorDetails(new AppError('driveBusy', 'x', { status: 503 })),
  ).toMatch(/^AppError: driveBusy: status 503\n/);
});

it('bounds a circular chain of long stacks', () => {
  const error = createError(
    'x',
    Array(500).fill(`    at ${'f'.repeat(200)} (a.js:1:2)`),
  );
  error.cause = error;
  expect(formatErrorDetails(error)).toHaveLength(3000);
});
