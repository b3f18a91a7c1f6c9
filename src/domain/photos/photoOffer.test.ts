import { createReading } from '../../../test/support/createReading';
import {
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { findPhotoOffer } from './photoOffer';

const EXIF_TIME = '2026-03-09T06:40:00+05:30';
const FORM = { location: TEST_LOCATION, dateTime: TEST_DATE_TIME };
const NO_COORDINATES = { lat: null, lng: null };

const createPhoto = (northM, overrides = {}) => ({
  ...createReading(northM, null),
  takenAt: EXIF_TIME,
  timeSource: 'capture',
  source: 'gallery',
  ...overrides,
});

it('offers the point and time of a gallery photo from 58 km away', () => {
  const offer = findPhotoOffer(
    [createPhoto(0, { source: 'camera' }), createPhoto(58000)],
    FORM,
  );
  expect(offer).toMatchObject({
    location: { source: 'gps', accuracyM: null },
    dateTime: EXIF_TIME,
  });
  expect(Math.round(offer.distanceM / 1000)).toBe(58);
});

it('offers only the time of an earlier gallery photo without coordinates', () => {
  expect(findPhotoOffer([createPhoto(0, NO_COORDINATES)], FORM)).toMatchObject({
    location: null,
    dateTime: EXIF_TIME,
  });
});

it.each([
  [
    'an import time',
    createPhoto(0, { ...NO_COORDINATES, timeSource: 'import' }),
  ],
  ['a camera photo from 150 m away', createPhoto(150, { source: 'camera' })],
  [
    'a fix whose accuracy covers the location',
    createPhoto(900, { source: 'camera', accuracyM: 2000 }),
  ],
])('offers nothing for %s', (_, photo) => {
  expect(findPhotoOffer([photo], FORM)).toBeUndefined();
});

it('keeps the accuracy and mock flag, and prefers a current, real fix', () => {
  const emptyForm = { ...FORM, location: null };
  const mockPhoto = createPhoto(0, { accuracyM: 2000, isMocked: true });
  expect(findPhotoOffer([mockPhoto], emptyForm).location).toMatchObject({
    source: 'gps',
    accuracyM: 2000,
    isMocked: true,
  });
  const photos = [mockPhoto, createPhoto(0, { fixAgeS: 24 }), createPhoto(330)];
  expect(findPhotoOffer(photos, emptyForm).photo).toBe(photos[2]);
});
