import cases from '../../../test/fixtures/typed-input.json';
import { parseCoordinates } from './parseCoordinates';

function expectPoint(input, { lat, lng }) {
  expect(parseCoordinates(input)).toEqual({
    ok: true,
    value: { lat: expect.closeTo(lat, 5.7), lng: expect.closeTo(lng, 5.7) },
  });
}

it.each(cases.parseCoordinates.filter(({ expected }) => expected))(
  'reads the listed input $input',
  ({ input, expected }) => expectPoint(input, expected),
);

it.each(cases.parseCoordinates.filter(({ expected }) => !expected))(
  'refuses the listed input "$input"',
  ({ input }) => expect(parseCoordinates(input).ok).toBe(false),
);

describe.each([
  [
    'punctuation',
    [
      '21.1243,70.8242',
      '(21.1243, 70.8242).',
      '[21.1243; 70.8242]',
      '“21.1243, 70.8242”',
      "'21.1243, 70.8242'",
      '*21.1243, 70.8242*',
      '*21.1243*, *70.8242*',
      '_21.1243, 70.8242_',
      '```21.1243, 70.8242```',
      '21.1243, 70.8242!!',
      '21.1243, 70.8242।',
      '21. 1243, 70. 8242',
      '21.1243\n70.8242',
      '21.1243\t70.8242',
      '21.1243 / 70.8242',
      '21.1243 - 70.8242',
      '21.1243-70.8242',
      '+21.1243, +070.8242',
      '21,1243, 70,8242',
      '21,1243,70,8242',
      '\u202A21.1243,\u00A070.8242\u202C',
      '２１．１２４３，７０．８２４２',
      '{"lng":70.8242,"lat":21.1243}',
    ],
  ],
  [
    'labels and hemispheres',
    [
      'n21.1243e70.8242',
      '21.1243N70.8242E',
      '70.8242 E, 21.1243 N',
      '21.1243,N,70.8242,E',
      '21.1243 N, 70.8242',
      'N-21.1243 E-70.8242',
      'N. 21.1243 E. 70.8242',
      '21.1243 North and 70.8242 East',
      'Longitude=70.8242 Latitude=21.1243',
      'Lat:- 21.1243 Long:- 70.8242',
      'Lat:-21.1243, Long:-70.8242',
      'Lat.21.1243 Long.70.8242',
      'Lat (N): 21.1243, Long (E): 70.8242',
      'Lat/Long: 21.1243, 70.8242',
      'Long, Lat: 70.8242, 21.1243',
      'LngLat(70.8242, 21.1243)',
      'અક્ષાંશ: ૨૧.૧૨૪૩ રેખાંશ: ૭૦.૮૨૪૨',
      'અક્ષાંશ-રેખાંશ ૨૧.૧૨૪૩, ૭૦.૮૨૪૨',
      '૭૦.૮૨૪૨ પૂર્વ રેખાંશ અને ૨૧.૧૨૪૩ ઉત્તર અક્ષાંશ',
      '૨૧.૧૨૪૩° ઉ., ૭૦.૮૨૪૨° પૂ.',
      'अक्षांश २१.१२४३ देशांतर ७०.८२४२',
    ],
  ],
  [
    'minutes and seconds',
    [
      'N 21 07.458 E 70 49.452',
      'N21º07.458’ E070º49.452’',
      "21°07,458'N 70°49,452'E",
      "21*07.458' 70*49.452'",
      "21o07.458'N 70o49.452'E",
      '21°07’27.48”N, 70°49’27.12”E',
      "21°07'27.48''N 70°49'27.12''E",
      '"21°07\'27.48"N 70°49\'27.12"E"',
      '21° 07\' 27.48" 70° 49\' 27.12"',
      '21°, 07\', 27.48" N; 70°, 49\', 27.12" E',
      "21'07'27.48 N 70'49'27.12 E",
      '21:07:27.48N 70:49:27.12E',
      '21-07-27.48 N 70-49-27.12 E',
      '21 07 27.48,70 49 27.12',
      '21d 07m 27.48s N 70d 49m 27.12s E',
      '21 deg 7\' 27.48" N, 70 deg 49\' 27.12" E',
      '૨૧ અંશ ૭ મિનિટ ૨૭.૪૮ સેકન્ડ ઉત્તર ૭૦ અંશ ૪૯ મિનિટ ૨૭.૧૨ સેકન્ડ પૂર્વ',
    ],
  ],
  [
    'messages',
    [
      '[07/01/27, 10:15:32 AM] Beat Guard 2: 21.1243, 70.8242',
      '[10:15 am, 07/01/2027] +91 00000 00000: 21.1243, 70.8242',
      '07/01/2027, 22:15 - Forester: 2 lions at 21.1243, 70.8242 near well 3',
      '📍 21.1243, 70.8242 🙏',
      "It's 21.1243, 70.8242, isn't it?",
      'Gir West 21.1243, 70.8242',
      'Gir East Lat 21.1243 Long 70.8242',
      '21.1243, 70.8242 south of the river',
      'Tree 12: 21.1243, 70.8242',
      '1. 21.1243, 70.8242',
      '1) 21.1243, 70.8242',
      '- 21.1243, 70.8242',
      '21.1243, 70.8242 (±5 m)',
      '21.1243, 70.8242, 150 m',
      'Gujarat 362135 Lat 21.1243° Long 70.8242° 07/01/27 10:15 AM GMT +05:30',
      'મારણનું સ્થળ:- ૨૧.૧૨૪૩, ૭૦.૮૨૪૨ છે. ૨ ગાય',
      '21.1243, 70.8242 https://maps.app.goo.gl/AbCdEf123',
      'Survey 45, 46 https://maps.google.com/?q=21.1243,70.8242.',
      '21°07\'27.5"N 70°49\'27.1"E https://maps.google.com/?q=21.1243,70.8242',
    ],
  ],
  [
    'links',
    [
      'geo:21.1243,70.8242,150;u=35',
      'geo:0,0?q=21.1243,70.8242(Well+3)',
      'geo:21.17,70.59?q=21.1243,70.8242',
      'maps.google.com/?q=loc:21.1243+70.8242',
      '(https://maps.google.com/?ll=21.17,70.59&q=21.1243,70.8242)',
      'https://www.google.com/maps/@21.1243,70.8242,15z',
      'https://www.google.com/maps/search/?api=1&query=21.1243%2C70.8242',
      'https://www.google.com/maps/search/21.1243,+70.8242?entry=tts',
      'https://www.google.com/maps/dir/?api=1&destination=21.1243,70.8242',
      "https://www.google.co.in/maps/place/21%C2%B007'27.48%22N+70%C2%B049'27.12%22E/@21.17,70.59,14z",
      'https://maps.apple.com/?sll=21.17,70.59&ll=21.1243,70.8242&q=Dropped%20Pin',
      'https://maps.apple.com/place?coordinate=21.1243,70.8242&name=Well',
      'https://www.openstreetmap.org/?mlat=21.1243&mlon=70.8242#map=12/21.17/70.59',
      'https://www.openstreetmap.org/?mlon=70.8242&zoom=12&mlat=21.1243',
      'https://www.openstreetmap.org/#map=17/21.1243/70.8242',
      'https://osmand.net/map?pin=21.1243,70.8242#15/21.17/70.59',
      'https://waze.com/ul?ll=21.1243%2C70.8242&navigate=yes',
      'https://www.bing.com/maps?cp=21.1243~70.8242&lvl=16',
    ],
  ],
])('%s', (_groupName, inputs) => {
  it.each(inputs)('reads %j', input =>
    expectPoint(input, { lat: 21.1243, lng: 70.8242 }),
  );
});

it.each([
  ['−3.4653, −62.2159', -3.4653, -62.2159],
  ['3.4653 S 62.2159 W', -3.4653, -62.2159],
  ['Lat: -3.4653 Long: -62.2159', -3.4653, -62.2159],
  ["-0°30' -0°15'", -0.5, -0.25],
  ['21°N 70°30\'36"E', 21, 70.51],
  ['21 08 06,70 47 42', 21.135, 70.795],
  ['Location: 21.12, 70.48.', 21.12, 70.48],
  ['21, 70', 21, 70],
  ['-90, 180', -90, 180],
  ['70.8242, 21.1243', 70.8242, 21.1243],
])('reads %j as %d, %d', (input, lat, lng) => expectPoint(input, { lat, lng }));

describe.each(
  Object.entries({
    required: ['', ' \u200B'],
    coordinatesUnreadable: [
      'near the well',
      'girth 21.5, 70.2 cm',
      '21_12 70_48',
      'NaN, Infinity',
    ],
    coordinatesIncomplete: [
      '21.1243',
      '21,70',
      '21 08.123',
      '21°08\'08"N',
      'X: 70.8242 Y: 21.1243',
    ],
    coordinatesTruncated: ['21.1243, 70', '21.1243, 70.'],
    coordinatesMistyped: [
      '21.1243, 70.824O2',
      '21.1243, 70.82#42',
      '2#1.1243, 70.8242',
      'ર૧.૧૨૪૩, ૭૦.૮૨૪૨',
      '૨૧.૧૨૪૩, ૭૦.૮૨પ૨',
      '21..12, 70..48',
    ],
    coordinatesTwoPoints: ['21.08.123N 70.48.456E', '21.1243.70.8242'],
    coordinatesAmbiguous: [
      '22 21.1243, 70.8242',
      '22 21.1243 N 70.8242 E',
      '21.1243, 70.82 42',
      '70.8242,21.1243,0',
      '21 08 70 47 48',
      '21,12,70,48',
      "21.5°08' 70.5°47'",
      'N21°08 E70°47 2 lions',
    ],
    coordinatesMultiple: [
      '21.1243, 70.8242\n21.2243, 70.9242',
      'from 21.1243, 70.8242 to 21.2243, 70.9242',
      '21.2243, 70.9242 geo:21.1243,70.8242',
      'https://maps.google.com/?saddr=21.17,70.59&daddr=21.1243,70.8242',
    ],
    coordinatesHemisphere: [
      '21.1243 N 70.8242 N',
      '-21.1243 N 70.8242 E',
      'Lat 21.1243 E Long 70.8242 N',
      'S 21.1243, 70.8242',
      '70.8242 E 21.1243',
    ],
    coordinatesDash: ['Lat:-26.9124 Long:-75.7873', '- 3.4653, - 62.2159'],
    coordinatesMinutesRange: [
      '21 60 00 N 70 47 48 E',
      '21°08\'045"N 70°48\'056"E',
      '21 1243 70 8242',
    ],
    coordinatesLatitudeRange: ['91, 70.8', '2108.123N 07048.456E'],
    coordinatesLongitudeRange: ['21.1243, 708.242'],
    coordinatesGrid: ['42Q 689470 2337000', '211243 708242', '4RFF+PM Sasan'],
    coordinatesShortLink: [
      'https://maps.app.goo.gl/AbCdEf123',
      'Sasan Gir goo.gl/maps/21x70',
      'https://maps.apple/p/AbCd',
    ],
    coordinatesLinkWithoutPoint: [
      'https://www.google.com/maps/place/Sasan/@21.17,70.59,14z',
      'https://www.google.com/maps/dir/21.1,70.5/21.2,70.6/@21.15,70.55,12z',
      'https://maps.google.com/?q=Sasan&ll=21.17,70.59',
      'https://www.openstreetmap.org/node/1#map=12/21.17/70.59',
      'https://maps.google.com/?q=21.1243%2',
      'geo:0,0?q=Sasan',
      'geo:21.17,70.59?q=Sasan',
    ],
  }),
)('%s', (errorCode, inputs) => {
  it.each(inputs)('refuses %j', input => {
    expect(parseCoordinates(input)).toEqual({ ok: false, errorCode });
  });
});
