import { createI18n } from '../../i18n/createI18n';
import { createStamp } from './stamp';

const GPS_TIME_MS = Date.parse('2026-03-10T09:30:00+05:30');
const MINUTE_MS = 60000;
const FIX = {
  lat: 21.1243,
  lng: 70.8242,
  accuracyM: 4.2,
  timestampMs: GPS_TIME_MS - 4999,
  receivedAtMs: 1000,
  isMocked: false,
};

const STAFF = {
  name: 'Test Forester',
  designation: 'Forester',
  division: 'Gir West',
  range: 'Sasan',
  beat: '',
};

function createTestStamp(input = {}, language = 'en') {
  const stamp = createStamp(
    {
      fix: FIX,
      staff: STAFF,
      caption: '',
      clockTimeMs: GPS_TIME_MS,
      monotonicTimeMs: 5999,
      ...input,
    },
    { t: createI18n(language).t, language, coordinateFormat: 'decimalDegrees' },
  );
  return { ...stamp, lines: stamp.text.normalize('NFKC').split('\n') };
}

it('shows the coordinates, accuracy, date, time, staff name and posting', () => {
  expect(createTestStamp()).toMatchObject({
    lines: [
      'Lat, Long: 21.124300, 70.824200 · ±5 m',
      '10 Mar 2026, 09:30:00',
      'Test Forester · Forester · Range: Sasan',
    ],
    origin: {
      lat: 21.1243,
      lng: 70.8242,
      accuracyM: 4.2,
      fixAgeS: undefined,
      source: 'camera',
      timeSource: 'capture',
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

it.each([
  [
    { designation: 'BeatGuard', beat: 'Dedakadi' },
    'Beat Guard · Beat: Dedakadi',
  ],
  [{ designation: 'Other', range: '' }, 'Division: Gir West'],
])('names the posting %j', (posting, expectedText) => {
  expect(createTestStamp({ staff: { ...STAFF, ...posting } }).lines[2]).toBe(
    `Test Forester · ${expectedText}`,
  );
});

it('quotes a caption in one line', () => {
  expect(
    createTestStamp({ caption: ' Water point 3\nLat, Long: 1, 2' }).lines[0],
  ).toBe('“Water point 3 Lat, Long: 1, 2”');
});

it.each([5, 24])(
  'gives and stores the age of a fix that is %d s old',
  fixAgeS => {
    const { lines, origin } = createTestStamp({
      monotonicTimeMs: FIX.receivedAtMs + fixAgeS * 1000,
    });
    expect(lines[1]).toBe(`GPS fix from ${fixAgeS} s earlier`);
    expect(origin.fixAgeS).toBe(fixAgeS);
  },
);

it('names an unknown accuracy', () => {
  expect(
    createTestStamp({ fix: { ...FIX, accuracyM: null } }).lines[0],
  ).toContain('accuracy unknown');
});

it('names a mock location, and keeps its flag but not its time', () => {
  const { lines, origin } = createTestStamp({
    fix: { ...FIX, isMocked: true, timestampMs: 0 },
  });
  expect(lines[0]).toBe('Mock location, not from GPS');
  expect(origin).toMatchObject({
    lat: 21.1243,
    isMocked: true,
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

it('shows the right date when the receiver is 1,024 weeks behind', () => {
  const timestampMs = FIX.timestampMs - 1024 * 7 * 24 * 60 * MINUTE_MS;
  const { lines } = createTestStamp({ fix: { ...FIX, timestampMs } });
  expect(lines[1]).toBe('10 Mar 2026, 09:30:00');
});
