import {
  buildTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { createI18n } from '../../i18n/createI18n';
import { formatShareText } from './formatShareText';
import { RECORD_TYPES } from './record';
import { LEAVE_VALUES } from './tourDiary';

const sender = { name: 'Test Forester', designation: 'Forester' };

function formatText(record, includesCoordinates = false, language = 'en') {
  const context = {
    t: createI18n(language).t,
    language,
    girthUnit: 'cm',
    coordinateFormat: 'decimalDegrees',
  };
  return formatShareText(record, { sender, includesCoordinates }, context);
}

it('summarises a sighting in the language of the user', () => {
  expect(
    formatText(buildTestRecord('sighting'), false, 'gu').split('\n'),
  ).toEqual([
    'વન્યપ્રાણી અવલોકન',
    '10 માર્ચ 2026, 09:30',
    'પ્રજાતિ: દીપડો',
    'કુલ સંખ્યા: 1',
    'પુરાવો: પ્રત્યક્ષ અવલોકન',
    '– Test Forester, વનપાલ',
  ]);
});

it.each(RECORD_TYPES)('gives the coordinates of a %s only on request', type => {
  const record = buildTestRecord(type, {
    location: TEST_LOCATION,
    releasedAt: TEST_DATE_TIME,
    releaseLocation: TEST_LOCATION,
    notes: 'Den at 21.1243, 70.8242',
  });
  expect(formatText(record)).not.toMatch(/21\.12|70\.82/);
  expect(formatText(record, true)).toMatch(/21\.1243.*70\.8242/);
});

it('describes a leave day without the placeholder values of a tour', () => {
  const record = buildTestRecord('tourDiary', {
    ...LEAVE_VALUES,
    isLeave: true,
  });
  expect(formatText(record)).toBe(
    'Tour diary entry\n10 Mar 2026\nLeave: Yes\n– Test Forester, Forester',
  );
});
