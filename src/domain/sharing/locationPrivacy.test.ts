import {
  containsLocation,
  createLocationChoices,
  isLocationIncluded,
} from './locationPrivacy';

it('starts off for a chat and on for a report', () => {
  expect(isLocationIncluded({}, 'chat', ['sighting'])).toBe(false);
  expect(isLocationIncluded({}, 'report', ['sighting'])).toBe(true);
});

it('keeps a choice to its channel and record type', () => {
  const choices = {
    ...createLocationChoices('chat', ['rescue'], true),
    ...createLocationChoices('report', ['rescue'], false),
  };
  expect(isLocationIncluded(choices, 'chat', ['rescue'])).toBe(true);
  expect(isLocationIncluded(choices, 'chat', ['rescue', 'sighting'])).toBe(
    false,
  );
  expect(isLocationIncluded(choices, 'report', ['rescue'])).toBe(false);
  expect(isLocationIncluded(choices, 'report', ['tree'])).toBe(true);
});

it.each([
  'બોડ ૨૧.૧૨૪૩, ૭૦.૮૨૪૨ પાસે',
  'Den at 21°07\'27"N 70°49\'27"E',
  'N 21 07 27 E 70 49 27',
  'From 21.12, 70.82 to 21.15, 70.85',
  'lat 21.1243',
  'Den at 5RFF+PM Sasan Gir',
  '42Q 0689456 2336789',
  'N 2336789.5, E 689456.2',
  'See https://maps.app.goo.gl/abc',
])('finds a location in %s', text => {
  expect(containsLocation(text)).toBe(true);
});

it.each([
  '2 males, 3 females',
  'Compartments 12, 13',
  'Claimed 125000, paid 100000',
  'Pugmark 12.5 by 11.5 cm',
  'Seen before on 07.01.2027',
  '21 Mar 2026, 09:30',
  'Walked 21 km, saw 70 chital',
])('finds no location in %s', text => {
  expect(containsLocation(text)).toBe(false);
});
