import fc from 'fast-check';
import { splitContent } from './fileContent';
import { createJsonReader } from './jsonReader';
import { createTextCursor } from './textCursor';

/** Longer than the loaded text, so the reader has to enter each object that holds it. */
const LONG_TEXT = '"}]\\ વન'.repeat(30_000);
const line = Array.from({ length: 30_000 }, (_, index) => [index / 7, -21]);

function readJson(text) {
  const pieceLengths = [];
  const steps = createJsonReader(createTextCursor(splitContent(text)), {
    *reviveFeature(parseFeature) {
      return parseFeature();
    },
    parsePiece: json => pieceLengths.push(json.length) && JSON.parse(json),
  }).readRoot();
  let step;
  while (!(step = steps.next()).done) {}
  return { value: step.value, pieceLengths };
}

it('gives the result of JSON.parse', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.nat(2), (value, indent) => {
      const features = [{ value }, value, { value, LONG_TEXT, list: [value] }];
      const text = JSON.stringify({ value, features }, null, indent);
      expect(readJson(text).value).toEqual(JSON.parse(text));
    }),
  );
});

it('parses a long line in short pieces', () => {
  const root = { features: [{ geometry: { coordinates: [[line], [line]] } }] };
  const { value, pieceLengths } = readJson(JSON.stringify(root));
  expect(value).toEqual(root);
  expect(Math.max(...pieceLengths)).toBeLessThan(50_000);
});

it('reads a string with more escapes than a regular expression can backtrack over', () => {
  const text = '\n'.repeat(12e6);
  const { value } = readJson(JSON.stringify([{ text }]));
  expect(value[0].text === text).toBe(true);
});

it('reads an object with more strings than one match takes', () => {
  const root = [{ list: Array(5000).fill('}"{'), point: { lat: 21.5 } }];
  expect(readJson(JSON.stringify(root))).toEqual({
    value: root,
    pieceLengths: [],
  });
});

it.each([
  '{"features":[{"a":1}',
  '{"features":[{"a":1},]}',
  '{"features":[{"a":1}{"a":2}]}',
  '{"a":1,}',
  '{"a" 1}',
  '{1:1}',
  '{"a":"b}',
  '{"a":"b\\',
  '{"a":[[1,2],[3 4]]}',
  '{"a":[1}}',
])('rejects %s', text => {
  expect(() => readJson(text)).toThrow();
});
