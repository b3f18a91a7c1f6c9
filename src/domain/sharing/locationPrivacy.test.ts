import fc from 'fast-check';
import pastedCases from '../../../test/fixtures/pasted-coordinates.json';
import typedCases from '../../../test/fixtures/typed-input.json';
import { formatCoordinates } from '../location/formatCoordinates';
import { isInGujarat } from '../location/location';
import { parseCoordinates } from '../parsing/parseCoordinates';
import { COORDINATE_FORMATS } from '../settings/preferences';
import { containsLocation } from './locationPrivacy';

const RUN_OPTIONS = { seed: 20270108, numRuns: 5000 };

/** What follows the degrees, the minutes and the seconds. */
const UNIT_MARKS = [
  ['°', "'", '"'],
  ['º', '’', '”'],
  ['° ', "' ", "''"],
  ['°, ', "', ", '"'],
  ['*', "'", '"'],
  ['o', "'", '"'],
  ["'", "'", ''],
  [' ', ' ', ''],
  [':', ':', ''],
  ['-', '-', ''],
  ['.', '.', ''],
  ['d ', 'm ', 's'],
  [' deg ', ' min ', ' sec'],
  [' અંશ ', ' મિનિટ ', ' સેકન્ડ'],
  [' ડિગ્રી ', ' કળા ', ' વિકળા'],
];
const PAIR_TEMPLATES = [
  ...[', ', ',', ' ', '\n', '; ', ' / ', ' - ', '-', ' અને '].flatMap(
    separator => [`{lat}${separator}{lng}`, `{lng}${separator}{lat}`],
  ),
  '+{lat}, +0{lng}',
  'N{lat} E0{lng}',
  'N. {lat} E. {lng}',
  '{lat}N{lng}E',
  '{lng} E, {lat} N',
  '{lat},N,{lng},E',
  'Lat:- {lat} Long:- {lng}',
  'Lat (N): {lat}, Long (E): {lng}',
  'Longitude={lng} Latitude={lat}',
  'LngLat({lng}, {lat})',
  'અક્ષાંશ: {lat} રેખાંશ: {lng}',
  '{lat} ઉ., {lng} પૂ.',
  '{lng} પૂર્વ રેખાંશ અને {lat} ઉત્તર અક્ષાંશ',
  'geo:{lat},{lng}',
  'maps.google.com/?q={lat},{lng}',
  'https://www.openstreetmap.org/#map=17/{lat}/{lng}',
];
const PHRASES = [
  '',
  'Den at',
  'સિંહણ બચ્ચાં સાથે',
  'પાસે 2 ગાય',
  'Tree 22',
  '70',
  '5',
  '[12/03, 10:22]',
  '07.01.2027',
  'at 6.30',
  '152 m',
  'M 2 F 3',
  'km 5',
  'કિમી 5 પાસે',
  'volume 1.250 m3',
  '12.500 કિમી',
];

function shiftDigits(zeroCodePoint) {
  return text =>
    text.replace(/\d/g, digit => String.fromCharCode(zeroCodePoint + +digit));
}

function formatAngle(components, { marks, componentCount, decimalCount }) {
  const fraction = String(components[3]).padStart(6, '0');
  return components
    .slice(0, componentCount)
    .map((component, index) => {
      const hasFraction = index === componentCount - 1 && decimalCount > 0;
      const decimals = hasFraction ? `.${fraction.slice(-decimalCount)}` : '';
      return component + decimals + marks[index];
    })
    .join('')
    .replace(/[ .:,-]+$/, '');
}

const sexagesimal = fc
  .tuple(fc.nat(59), fc.constantFrom(1, 2))
  .map(([value, width]) => String(value).padStart(width, '0'));

function generateComponents(min, max) {
  return fc.tuple(
    fc.integer({ min, max }),
    sexagesimal,
    sexagesimal,
    fc.nat(999999),
  );
}

/** Two whole degrees are left out: they name an area of 11,000 km². */
const typedPair = fc
  .record({
    lat: generateComponents(20, 23),
    lng: generateComponents(68, 73),
    template: fc.constantFrom(...PAIR_TEMPLATES),
    marks: fc.constantFrom(...UNIT_MARKS),
    componentCount: fc.constantFrom(1, 2, 3),
    decimalCount: fc.nat(6),
  })
  .filter(
    ({ componentCount, decimalCount }) => componentCount + decimalCount > 1,
  )
  .map(({ lat, lng, template, ...notation }) =>
    template
      .replace('{lat}', formatAngle(lat, notation))
      .replace('{lng}', formatAngle(lng, notation)),
  );

const printedPair = fc
  .tuple(
    fc.integer({ min: -9e8, max: 9e8 }),
    fc.integer({ min: -18e8, max: 18e8 }),
    fc.constantFrom(...COORDINATE_FORMATS),
  )
  .map(([lat, lng, format]) =>
    formatCoordinates({ lat: lat / 1e7, lng: lng / 1e7 }, format),
  );

const parsedPair = fc
  .tuple(typedPair, fc.constantFrom('.', '.', '. ', ',', '·'))
  .map(([pair, decimalPoint]) => pair.replace(/(?<=\d)\.(?=\d)/g, decimalPoint))
  .filter(pair => parseCoordinates(pair).ok);

function generateProse(pairs) {
  const phrase = fc.constantFrom(...PHRASES);
  const gap = fc.constantFrom(' ', ', ', '. ', '\n', ': ', ' - ');
  const convertDigits = fc.constantFrom(
    ...['0', '૦', '०', '０'].map(zero => shiftDigits(zero.charCodeAt(0))),
  );
  return fc
    .tuple(convertDigits, phrase, gap, pairs, gap, phrase)
    .map(([convertText, ...parts]) => convertText(parts.join('')));
}

it.each([
  ['prints', printedPair],
  ['parses', parsedPair],
])(
  'finds each notation that the app %s, in prose and any digits',
  (_verb, pairs) => {
    const texts = fc.sample(generateProse(pairs), RUN_OPTIONS);
    expect(texts.filter(text => !containsLocation(text))).toEqual([]);
  },
);

it('finds each listed point in Gujarat inside a sentence', () => {
  const texts = [...pastedCases, ...typedCases.parseCoordinates]
    .filter(({ expected }) => expected && isInGujarat(expected))
    .flatMap(({ input }) =>
      PHRASES.map(phrase => `${phrase} ${input} ${phrase}`),
    );
  expect(texts.length).toBeGreaterThan(PHRASES.length);
  expect(texts.filter(text => !containsLocation(text))).toEqual([]);
});

it.each([
  'બોડ ૨૧.૧૨૪૩, ૭૦.૮૨૪૨ પાસે',
  'Den at 21°07\'27"N 70°49\'27"E',
  'N 21 07 27 E 70 49 27',
  'Den at 21 07 27 70 49 27',
  'Den at 70.82, 21.12',
  'From 21.12, 70.82 to 21.15, 70.85',
  '૨૧.૧૨ તથા ૭૦.૮૨',
  'lat 21.1243',
  'lat 21.124',
  'N 21 7.458',
  'N 7.458 E 9.452',
  'N 21.07.55 E 70.49.55',
  'X: 70.824 Y: 21.124',
  '2108.123N 07048.456E',
  'ર૧.૧૨૪૩, ૭o.૮૨૪૨',
  '૨૧ અંશ ૭.૪૫૮ મી ૭૦ અંશ ૯.૪૫૨ મી',
  '26.912, 75.787',
  'Den at 5RFF+PM Sasan Gir',
  '42Q 0689456 2336789',
  'N 2336789.5, E 689456.2',
  '689456.250 m E, 2336789.500 m N',
  'See https://maps.app.goo.gl/abc',
])('finds a location in %s', text => {
  expect(containsLocation(text)).toBe(true);
});

it.each([
  '2 males, 3 females',
  'Compartments 12, 13',
  'Trees 21-70 marked',
  'Girths 68, 45, 22, 30',
  'Claimed 125000, paid 100000',
  'Pugmark 12.5 by 11.5 cm',
  'Seen before on 07.01.2027',
  '21 Mar 2026, 09:30',
  'Walked 21 km, saw 70 chital',
  'volume 1.250 m3',
  'Tree 22: 1.250 m³',
  'ઘનફળ ૧.૨૫૦',
  '2.500 km',
  'Walked 21.500 km north and 2.750 km east',
  'Teak 1.250 m3, 0.875 m3; neem 2.500 m3, 12.125 cu.m',
  'Girth 1.250 m, height 12.500 m',
  'બચ્ચાનું વજન ૧૨.૫૦૦ કિલો',
  'દબાણ ૦.૪૦૪૭ હેક્ટરમાં',
  '૨૨.૫ કિ.મી. ચાલ્યા, ઘેરાવો ૭૦.૫ સેમી',
])('finds no location in %s', text => {
  expect(containsLocation(text)).toBe(false);
});

it('finds no location in one measurement', () => {
  const texts = fc.sample(
    fc
      .tuple(
        fc.nat(999999),
        fc.constantFrom('km', ' km', ' m3', ' kg', ' ha', ' ઘન મીટર', ' કિમી'),
      )
      .map(([value, unit]) => `કુલ ${(value / 1000).toFixed(3)}${unit} થયું`),
    { ...RUN_OPTIONS, numRuns: 2000 },
  );
  expect(texts.filter(containsLocation)).toEqual([]);
});
