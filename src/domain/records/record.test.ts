import {
  buildTestRecord,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { deriveRescueStatus } from '../rescues/rescueStatus';

it.each([
  ['tree', { girthCm: 0.9 }, 'girthCm'],
  ['tree', { girthCm: 2000.1 }, 'girthCm'],
  ['tree', { heightM: 0.09 }, 'heightM'],
  ['tree', { heightM: 101 }, 'heightM'],
  ['tree', { location: { ...TEST_LOCATION, lat: 91 } }, 'location.lat'],
  ['tree', { location: { ...TEST_LOCATION, lng: -181 } }, 'location.lng'],
  ['tree', { notes: 'x'.repeat(10001) }, 'notes'],
  ['tree', { id: '../record' }, 'id'],
  ['sighting', { count: 0 }, 'count'],
  ['sighting', { count: 10001 }, 'count'],
  ['sighting', { count: 3, adults: 2, young: 2 }, 'count'],
  ['sighting', { count: 3, maleCount: 2, femaleCount: 2 }, 'maleCount'],
  ['tourDiary', { startTime: '22:00', endTime: '04:00' }, 'endTime'],
  ['tourDiary', { date: '2026-02-30' }, 'date'],
  ['tourDiary', { purpose: '' }, 'purpose'],
  ['livestockKill', { number: 1.5 }, 'number'],
  ['rescue', { releasedAt: '2026-03-10T09:29:00+05:30' }, 'releasedAt'],
])('rejects invalid %s case %#', (type, fields, expectedPath) => {
  expect(() => buildTestRecord(type, fields)).toThrow(
    `fields: ${expectedPath}`,
  );
});

it.each([
  ['tree', { girthCm: 1, heightM: 0.1 }],
  ['tree', { girthCm: 2000, heightM: 100 }],
  ['sighting', { count: 4, adults: 2, young: 2 }],
  ['tourDiary', { startTime: '08:00', endTime: '08:00' }],
  ['tourDiary', { startTime: '22:00', endTime: '04:00', endsNextDay: true }],
  [
    'rescue',
    {
      rescuedAt: '2026-03-10T09:30:45+05:30',
      releasedAt: '2026-03-10T04:00:00Z',
    },
  ],
])('accepts the boundary values of %s %j', (type, fields) => {
  expect(buildTestRecord(type, fields)).toMatchObject(fields);
});

const releaseTime = '2026-03-11T09:00:00+05:30';

it.each([
  [null, null, 'open', 'open'],
  ['shifted_to_centre', null, 'open', 'in_care'],
  ['treated_released', null, 'open', 'open'],
  ['treated_released', null, 'in_care', 'in_care'],
  ['treated_released', releaseTime, 'in_care', 'released'],
  ['died', releaseTime, 'in_care', 'died'],
  ['died', null, 'closed', 'closed'],
  ['other', null, 'died', 'open'],
  ['other', null, 'in_care', 'in_care'],
  [null, null, 'in_care', 'open'],
])(
  'action %s with releasedAt %s moves %s to %s',
  (action, releasedAt, status, expectedStatus) => {
    expect(deriveRescueStatus({ action, releasedAt, status })).toBe(
      expectedStatus,
    );
  },
);
