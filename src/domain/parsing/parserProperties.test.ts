import fc from 'fast-check';
import { MESSAGES } from '../../i18n/messages';
import { formatCoordinates } from '../location/formatCoordinates';
import { COORDINATE_FORMATS } from '../settings/preferences';
import { parseCoordinates } from './parseCoordinates';
import { parseDecimal, parseInteger } from './parseNumber';

const RUN_OPTIONS = { seed: 20270107, numRuns: 2000 };
/** Half of the last digit of the coarsest format, 0.01 seconds, plus the stored rounding. */
const TOLERANCE_DEG = 1.5e-6;

/** fc.double favours the limits and tiny values, so uniform values are mixed in. */
function generateAngle(min, max) {
  return fc.oneof(
    fc.double({ min, max, noNaN: true }),
    fc.integer({ min: min * 1e7, max: max * 1e7 }).map(value => value / 1e7),
  );
}

const anyPoint = fc.record({
  lat: generateAngle(-90, 90),
  lng: generateAngle(-180, 180),
});
const gujaratPoint = fc.record({
  lat: generateAngle(21, 24),
  lng: generateAngle(69, 74),
});
const fragment = fc.oneof(
  fc.nat(200).map(String),
  fc.constantFrom(
    ...' .,-°\'"%:/*NSEW૨\uD83D',
    ...['21.1243', ', ', 'lat', 'long', 'ઉત્તર', 'geo:', '!3d', '!4d'],
    'https://maps.google.com/?q=',
  ),
);
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fragment, maxLength: 16 }),
);

function expectSamePoint(text, expectedPoint) {
  const result = parseCoordinates(text);
  expect(result).toMatchObject({ ok: true });
  for (const axis of ['lat', 'lng']) {
    expect(Math.abs(result.value[axis] - expectedPoint[axis])).toBeLessThan(
      TOLERANCE_DEG,
    );
  }
}

describe.each(COORDINATE_FORMATS)('%s', format => {
  it('parses a formatted point back to the same point', () => {
    fc.assert(
      fc.property(anyPoint, point =>
        expectSamePoint(formatCoordinates(point, format), point),
      ),
      RUN_OPTIONS,
    );
  });

  it('gives the same point after the changes that keyboards and chat apps make', () => {
    const transforms = fc.subarray([
      text => text.replace(/\./g, '. '),
      text => text.replace(/'/g, '’').replace(/"/g, '”').replace(/°/g, 'º '),
      text => text.toLowerCase(),
      text => `*${text}*`,
      text => `${text}.`,
      text => `[07/01/27, 9:05 pm] Forester: સિંહ ${text} પાસે`,
      text => text.replace(/\d/g, digit => '૦૧૨૩૪૫૬૭૮૯'[digit]),
      text => `\u200E${text.replace(/ /g, '\u00A0')}\n`,
    ]);
    fc.assert(
      fc.property(gujaratPoint, transforms, (point, selectedTransforms) =>
        expectSamePoint(
          selectedTransforms.reduce(
            (text, transformText) => transformText(text),
            formatCoordinates(point, format),
          ),
          point,
        ),
      ),
      RUN_OPTIONS,
    );
  });
});

it.each([
  ['parseDecimal', parseDecimal, Number.isFinite],
  ['parseInteger', parseInteger, Number.isInteger],
  [
    'parseCoordinates',
    parseCoordinates,
    ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180,
  ],
])(
  '%s returns a valid value or a translated error for any text',
  (_parserName, parseText, isValidValue) => {
    fc.assert(
      fc.property(anyText, text => {
        const result = parseText(text);
        expect(
          result.ok
            ? isValidValue(result.value)
            : result.errorCode in MESSAGES.gu.errors,
        ).toBe(true);
      }),
      { ...RUN_OPTIONS, numRuns: 10000 },
    );
  },
);
