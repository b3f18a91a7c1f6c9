import { createI18n } from '../../i18n/createI18n';
import { createStamp } from './stamp';

const GPS_TIME_MS = Date.parse('2026-03-10T09:30:00+05:30');
const MINUTE_MS = 60000;
const FIX = {
  lat: 21.1243,
  lng: 70.8242,
  accuracyM: 4.2,
  timestampMs: GPS_TIME_MS - 20000,
  receivedAtMs: 1000,
  isMocked: false,
};

function createTestStamp(input = {}, language = 'en') {
  const stamp = createStamp(
    {
      fix: FIX,
      staffName: 'Test Forester',
      clockTimeMs: GPS_TIME_MS,
      monotonicTimeMs: 21000,
      ...input,
    },
    { t: createI18n(language).t, language, coordinateFormat: 'decimalDegrees' },
  );
  return { ...stamp, lines: stamp.text.normalize('NFKC').split('\n') };
}

it('shows the coordinates, accuracy, date, time and staff name', () => {
  expect(createTestStamp()).toMatchObject({
    lines: [
      'Lat, Long: 21.124300, 70.824200 · ±5 m',
      '10 Mar 2026, 09:30:00',
      'Test Forester',
    ],
    origin: {
      lat: 21.1243,
      lng: 70.8242,
      takenAt: '2026-03-10T09:30:00+05:30',
    },
  });
});

it.each([
  ['en', 'No GPS fix'],
  ['gu', 'GPS મળ્યું નથી'],
])(
  'says in %s that there is no fix, and stores no coordinates',
  (language, expectedLine) => {
    const { lines, origin } = createTestStamp({ fix: null }, language);
    expect(lines[0]).toBe(expectedLine);
    expect(origin).toMatchObject({ lat: null, lng: null });
  },
);

it('names an unknown accuracy', () => {
  expect(
    createTestStamp({ fix: { ...FIX, accuracyM: null } }).lines[0],
  ).toContain('accuracy unknown');
});

it('names a mock location, and takes neither coordinates nor time from it', () => {
  const { lines, origin } = createTestStamp({
    fix: { ...FIX, isMocked: true, timestampMs: 0 },
  });
  expect(lines[0]).toBe('Mock location, not from GPS');
  expect(origin).toEqual({
    lat: null,
    lng: null,
    takenAt: '2026-03-10T09:30:00+05:30',
  });
});

it.each([
  [5 * MINUTE_MS, '10 Mar 2026, 09:35:00', false],
  [5 * MINUTE_MS + 1000, '10 Mar 2026, 09:30:00 (GPS time)', true],
  [-5000 * MINUTE_MS, '10 Mar 2026, 09:30:00 (GPS time)', true],
])(
  'with the clock off by %d ms shows %s',
  (offsetMs, expectedLine, usesGpsTime) => {
    const stamp = createTestStamp({ clockTimeMs: GPS_TIME_MS + offsetMs });
    expect(stamp.lines[1]).toBe(expectedLine);
    expect(stamp.usesGpsTime).toBe(usesGpsTime);
    expect(expectedLine).toContain(stamp.origin.takenAt.slice(11, 19));
  },
);
