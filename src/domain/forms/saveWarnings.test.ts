import {
  buildTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { convertRecordToValues } from './draft';
import { listSaveWarnings } from './saveWarnings';

function listWarningCodes(record, locationFlags = {}, savedRecord = null) {
  const values = convertRecordToValues(record, 'cm');
  Object.assign(values.location, locationFlags);
  const now = new Date(TEST_DATE_TIME);
  return listSaveWarnings({
    record,
    values,
    savedRecord,
    openedAt: now,
    now,
  }).map(({ code }) => code);
}

const roughLocation = { ...TEST_LOCATION, accuracyM: 51 };
const delhiLocation = { lat: 28.6, lng: 77.2, source: 'manual' };

it.each([
  ['tree', {}, { isAutomatic: true }, []],
  ['tree', { girthCm: 1.2, heightM: 12 }, {}, ['implausibleGirth']],
  ['tree', { observedAt: '2026-03-11T09:30:00+05:30' }, {}, ['futureDate']],
  [
    'tree',
    { observedAt: '2026-03-10T08:29:00+05:30' },
    { isAutomatic: true },
    ['automaticLocation'],
  ],
  ['tree', { observedAt: '2026-03-10T08:29:00+05:30' }, {}, []],
  ['tree', { location: roughLocation }, {}, ['poorAccuracy']],
  ['tree', { location: roughLocation }, { isAccuracyAccepted: true }, []],
  ['rescue', { releaseLocation: delhiLocation }, {}, ['outsideGujarat']],
  ['tourDiary', { location: TEST_LOCATION }, { isAutomatic: true }, []],
  [
    'tourDiary',
    { location: TEST_LOCATION, date: '2026-03-09' },
    { isAutomatic: true },
    ['automaticLocation'],
  ],
  ['tourDiary', { date: '2026-03-11' }, {}, ['futureDate']],
])(
  '%s with %j and %j warns of %j',
  (type, fields, locationFlags, expectedCodes) => {
    expect(
      listWarningCodes(buildTestRecord(type, fields), locationFlags),
    ).toEqual(expectedCodes);
  },
);

it('does not ask again about values that an edit left unchanged', () => {
  const record = buildTestRecord('tree', {
    girthCm: 1.2,
    location: delhiLocation,
    observedAt: '2030-01-01T09:00:00+05:30',
  });
  expect(listWarningCodes(record)).toHaveLength(3);
  expect(listWarningCodes({ ...record, notes: 'Edited' }, {}, record)).toEqual(
    [],
  );
});
