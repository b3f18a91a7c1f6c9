import {
  buildTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { createI18n } from '../../i18n/createI18n';
import { getDefinition } from '../records/record';
import { listTreeQuestions } from '../trees/treeQuestions';
import { convertRecordToValues } from './draft';
import { listFieldQuestions, mergeQuestions } from './saveQuestions';

const context = {
  t: createI18n('en').t,
  language: 'en',
  girthUnit: 'cm',
  coordinateFormat: 'decimalDegrees',
};

function listQuestions(record, locationFlags = {}, savedFields = null) {
  const values = convertRecordToValues(record, 'cm');
  Object.assign(values.location, locationFlags);
  const now = new Date(TEST_DATE_TIME);
  const definition = getDefinition(record.type);
  return (record.type === 'tree' ? listTreeQuestions : listFieldQuestions)(
    { definition, fields: record, values, savedFields, openedAt: now, now },
    context,
  );
}

const listQuestionCodes = (...parameters) =>
  listQuestions(...parameters).map(({ code }) => code);

const inaccurateLocation = { ...TEST_LOCATION, accuracyM: 51 };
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
  ['tree', { location: inaccurateLocation }, {}, ['poorAccuracy']],
  ['tree', { location: inaccurateLocation }, { isAccuracyAccepted: true }, []],
  [
    'sighting',
    { location: { ...delhiLocation, source: 'map' } },
    {},
    ['outsideGujarat'],
  ],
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
  '%s with %j and %j asks about %j',
  (type, fields, locationFlags, expectedCodes) => {
    expect(
      listQuestionCodes(buildTestRecord(type, fields), locationFlags),
    ).toEqual(expectedCodes);
  },
);

it('does not ask again about values that an edit left unchanged', () => {
  const record = buildTestRecord('tree', {
    girthCm: 1.2,
    location: delhiLocation,
    observedAt: '2030-01-01T09:00:00+05:30',
  });
  expect(listQuestionCodes(record)).toHaveLength(3);
  expect(listQuestionCodes({ ...record, notes: 'Edited' }, {}, record)).toEqual(
    [],
  );
});

it('merges questions into one numbered list, with all their corrections', () => {
  const swappedLocation = { lat: 70.5, lng: 21.5, source: 'manual' };
  const rescue = buildTestRecord('rescue', {
    location: swappedLocation,
    releaseLocation: swappedLocation,
    releasedAt: '2026-03-11T09:30:00+05:30',
  });
  const expectedPoint = { lat: 21.5, lng: 70.5 };
  expect(mergeQuestions(listQuestions(rescue), context)).toMatchObject({
    title: 'Check 3 things before saving',
    message: expect.stringMatching(/^1\. .*\n2\. .*future.*\n3\. .*Release/s),
    correction: {
      changes: { location: expectedPoint, releaseLocation: expectedPoint },
    },
  });
});

it('asks with the distance when a saved location moves by more than 200 m', () => {
  const savedRecord = buildTestRecord('sighting');
  const moveNorth = degrees =>
    listQuestions(
      {
        ...savedRecord,
        location: { ...TEST_LOCATION, lat: TEST_LOCATION.lat + degrees },
      },
      {},
      savedRecord,
    );
  expect(moveNorth(0.0018)).toEqual([]);
  expect(moveNorth(0.0019)).toHaveLength(1);
  expect(moveNorth(2.495)).toMatchObject([
    {
      code: 'movedLocation',
      message: expect.stringMatching(/276\.\d+ km from where it was saved/),
      correction: { changes: { location: TEST_LOCATION } },
    },
  ]);
});
