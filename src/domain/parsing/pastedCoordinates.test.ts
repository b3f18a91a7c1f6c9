import cases from '../../../test/fixtures/pasted-coordinates.json';
import { parseCoordinates } from './parseCoordinates';

it.each(cases)('reads $input as $expected', ({ input, expected }) => {
  expect(parseCoordinates(input).value ?? null).toEqual(
    expected && {
      lat: expect.closeTo(expected.lat, 5.7),
      lng: expect.closeTo(expected.lng, 5.7),
    },
  );
});

const PREFIXES = [
  '',
  '001 ',
  '12. ',
  'Tree 22 ',
  '[12/03, 10:22] ',
  'Gir (W) ',
  'Gir East, 3 cubs. ',
  'ઉત્તર 2 કિમી ',
  '12.03.26 ',
  'at 6.30... ',
  'volume 0.125 m3, ',
  'girth 21.5, 70.2 cm ',
];
const SUFFIXES = [
  '',
  ' 152 m',
  ', 152',
  '\n2 cows',
  ' 6.30 pm',
  ' 22:15',
  ' south 2 km',
  ' N. Range',
  ' 38° hot',
];

it.each([
  '21.1243, 70.8242',
  'E 70.8242 N 21.1243',
  '70.8242 E, 21.1243 N',
  'Lat: 21.1243 Long: 70.8242',
  "N21°07.458' E070°49.452'",
  'N 21 07.458 E 70 49.452',
  '21°07\'27.48"N 70°49\'27.12"E',
  '21.07.27.48N 70.49.27.12E',
])('finds %s whatever surrounds it', pair => {
  const misreadTexts = PREFIXES.flatMap(prefix =>
    SUFFIXES.map(suffix => prefix + pair + suffix),
  ).filter(text => {
    const { value } = parseCoordinates(text);
    return value?.lat !== 21.1243 || value?.lng !== 70.8242;
  });
  expect(misreadTexts).toEqual([]);
});

it.each([
  ["21°07'27\"N 70°49'E", 21.124167, 70.816667],
  ['21.1243, 70.824 3 cubs', 21.1243, 70.824],
  ['Tree 12: 26.9124, 75.7873', 26.9124, 75.7873],
  ['Lion at 26 21 24 N 70 49 12 E', 26.356667, 70.82],
  ['Lion at 22 21 24 N 70 49 12 E', 22.356667, 70.82],
  ['google.com/maps/dir/Sasan+Gir/21.1243,70.8242/', 21.1243, 70.8242],
])('reads %j as %d, %d', (input, lat, lng) => {
  expect(parseCoordinates(input).value).toEqual({
    lat: expect.closeTo(lat, 5.7),
    lng: expect.closeTo(lng, 5.7),
  });
});

it.each([
  ['21°07\'27.5"N 70°', 'coordinatesTruncated'],
  ["21°07'27.5\"N 70°49'", 'coordinatesTruncated'],
  ["Lion at N 21°07.458' E 70°4", 'coordinatesTruncated'],
  ["N 21°07.458' E 70° 2 cows", 'coordinatesTruncated'],
  ['21.1243, 70.824 2', 'coordinatesAmbiguous'],
  ['N 21.07.55 E 70.49.55', 'coordinatesTwoPoints'],
  [
    "001 N21°07.458' E070°49.452' 002 N21°08.458' E070°49.452'",
    'coordinatesMultiple',
  ],
  ['from 26.9124, 75.7873 to 21.1243, 70.8242', 'coordinatesMultiple'],
  ['google.com/maps/dir/21.1243,70.8242/Talala', 'coordinatesLinkWithoutPoint'],
  [
    'google.com/maps/dir//21.1243,70.8242/Talala',
    'coordinatesLinkWithoutPoint',
  ],
  ['maps.google.com/?saddr=21.1243,70.8242', 'coordinatesLinkWithoutPoint'],
])('refuses %j with %s', (input, errorCode) => {
  expect(parseCoordinates(input)).toEqual({ ok: false, errorCode });
});

it.each([
  [3, { ok: true, value: { lat: 21.1243, lng: 70.8242 } }],
  [588, { ok: false, errorCode: 'coordinatesMultiple' }],
])('reads a pair that is repeated %i times as %j', (count, expected) => {
  expect(parseCoordinates('21.1243, 70.8242\n'.repeat(count))).toEqual(
    expected,
  );
});

it.each([2, 20, 21, 200])('refuses %i points beside a map link', pointCount => {
  const pairs = Array.from(
    { length: pointCount },
    (_, index) => `21.${1243 + index}, 70.8242`,
  );
  const link = 'https://maps.google.com/?q=21.1,70.8';
  for (const lines of [
    [...pairs, link],
    [link, ...pairs],
  ]) {
    expect(parseCoordinates(lines.join('\n'))).toEqual({
      ok: false,
      errorCode: 'coordinatesMultiple',
    });
  }
});

it.each([
  'https://maps.google.com/maps/api/staticmap?center=21.15,70.85&markers=21.1243,70.8242|21.2243,70.9242',
  'https://maps.google.com/maps/api/staticmap?markers=21.1243,70.8242|21.2243,70.9242&markers=21.3243,70.9242',
  '+91 00000 00000: N 21 07 27 E 70 49 27 to N 21 09 27 E 70 49 27 geo:21.1,70.8',
])('refuses the several points of %s', text => {
  expect(parseCoordinates(text)).toEqual({
    ok: false,
    errorCode: 'coordinatesMultiple',
  });
});
