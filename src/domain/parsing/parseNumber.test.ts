import cases from '../../../test/fixtures/typed-input.json';
import { parseDecimal, parseInteger } from './parseNumber';

describe.each([
  ['parseDecimal', parseDecimal],
  ['parseInteger', parseInteger],
])('%s', (parserName, parseText) => {
  it.each(cases[parserName])(
    'reads "$input" as $expected',
    ({ input, expected }) => {
      expect(parseText(input)).toEqual(
        expected === null
          ? { ok: false, errorCode: expect.any(String) }
          : { ok: true, value: expected },
      );
    },
  );
});

it.each([
  ['12.', 12],
  ['12. 5', 12.5],
  ['0,125', 0.125],
  ['1,25,000.5', 125000.5],
  ['\u200E૧૨\u00A0', 12],
])('parseDecimal reads "%s" as %d', (input, expectedValue) => {
  expect(parseDecimal(input)).toEqual({ ok: true, value: expectedValue });
});

it.each([
  [parseDecimal, '1,250', 'ambiguousComma'],
  [parseDecimal, '1 2', 'notANumber'],
  [parseDecimal, '9'.repeat(400), 'notANumber'],
  [parseInteger, '1.000', 'notAnInteger'],
  [parseInteger, '1,00', 'notAnInteger'],
  [parseInteger, ' ', 'required'],
])('names the cause of refusal %#', (parseText, input, errorCode) => {
  expect(parseText(input)).toEqual({ ok: false, errorCode });
});
