import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { createTestImage } from '../../../test/support/testImages';
import {
  readExifLocation,
  readExifTime,
  readPixelCount,
} from './readImageTags';

const readFixture = name => readFileSync(`test/fixtures/exif-gps/${name}.jpg`);

function editFixture(oldText, newText) {
  return Buffer.from(
    readFixture('gir').toString('latin1').replaceAll(oldText, newText),
    'latin1',
  );
}

it.each([
  ['gir', { lat: expect.closeTo(21.1243, 6), lng: expect.closeTo(70.8242, 6) }],
  [
    'southern-western',
    { lat: expect.closeTo(-3.4653, 6), lng: expect.closeTo(-62.2159, 6) },
  ],
  ['zeroed', null],
  ['no-gps', null],
])('reads the location of %s.jpg', (name, expectedLocation) => {
  expect(readExifLocation(new Uint8Array(readFixture(name)))).toEqual(
    expectedLocation,
  );
});

it('reads a view that starts inside a larger buffer', () => {
  const bytes = Uint8Array.from([0, 0, 0, ...readFixture('gir')]).subarray(3);
  expect(readExifLocation(bytes).lat).toBeCloseTo(21.1243);
});

it.each([
  ['+05:30', '-04:00', '2026-12-05T06:40:00-04:00'],
  ['+05:30', '   :  ', '2026-12-05T06:40:00+05:30'],
  ['2026:12:05', '0000:00:00', null],
  ['2026:12:05', '2026:02:30', null],
])('reads the time when %s is "%s"', (oldText, newText, expectedTime) => {
  expect(readExifTime(editFixture(oldText, newText))).toBe(expectedTime);
});

it.each(['jpeg', 'png', 'webp'])(
  'reads the pixel count of a %s',
  async format => {
    expect(
      readPixelCount(await createTestImage({ width: 30, height: 20, format })),
    ).toBe(600);
  },
);

it('gives null or a valid location for a truncated and corrupted file', () => {
  const original = readFixture('gir');
  const changes = fc.array(fc.tuple(fc.nat(400), fc.nat(255)));
  fc.assert(
    fc.property(fc.nat(600), changes, (length, byteChanges) => {
      const bytes = new Uint8Array(original.subarray(0, length));
      byteChanges.forEach(([offset, value]) => (bytes[offset] = value));
      readExifTime(bytes);
      readPixelCount(bytes);
      const location = readExifLocation(bytes);
      return (
        !location ||
        (Math.abs(location.lat) <= 90 && Math.abs(location.lng) <= 180)
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
