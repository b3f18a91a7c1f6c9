import {
  buildTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { createI18n } from '../../i18n/createI18n';
import { parseCoordinates } from '../parsing/parseCoordinates';
import { RECORD_TYPES } from '../records/record';
import { MARK_VALUES } from '../records/tourDiary';
import { formatCaption } from './formatCaption';

const author = {
  profile: { name: 'Test Forester' },
  postings: [
    { designation: 'Forester', beat: 'Dedakadi', effectiveFrom: null },
    { designation: 'RFO', range: 'Jamwala', effectiveFrom: '2026-04-01' },
  ],
};

function formatRecords(
  records,
  { language = 'en', reportDate, includesLocation = false } = {},
) {
  return formatCaption(
    { records, author, reportDate },
    {
      t: createI18n(language).t,
      language,
      girthUnit: 'cm',
      coordinateFormat: 'decimalDegrees',
      includesLocation,
    },
  );
}

it('gives every filled field of a pride, and the beat', () => {
  const pride = buildTestRecord('sighting', {
    species: 'Lion',
    count: 9,
    maleCount: 2,
    femaleCount: 3,
    young: 4,
    travelDirection: 'northEast',
    notes: 'પાણી પીતાં',
  });
  expect(formatRecords([pride], { language: 'gu' }).text.split('\n')).toEqual([
    'વન્યપ્રાણી અવલોકન',
    '10 માર્ચ 2026, 09:30',
    'પ્રજાતિ: સિંહ',
    'કુલ સંખ્યા: 9',
    'નર: 2',
    'માદા: 3',
    'બચ્ચાં: 4',
    'પુરાવો: પ્રત્યક્ષ અવલોકન',
    'જવાની દિશા: ઉત્તર-પૂર્વ',
    'નોંધ: પાણી પીતાં',
    'બીટ: Dedakadi',
    '– Test Forester, વનપાલ',
  ]);
});

it('names the range of a posting without a beat', () => {
  const record = buildTestRecord('sighting', {
    observedAt: '2026-04-01T00:10:00+05:30',
  });
  expect(formatRecords([record]).text).toContain(
    'Range: Jamwala\n– Test Forester, Range Forest Officer',
  );
});

it('calls a young cow a calf', () => {
  const calf = buildTestRecord('livestockKill', { animalCategory: 'young' });
  expect(formatRecords([calf]).text).toContain(
    '\nAnimal: Calf\nNumber killed: 1\n',
  );
});

it.each(RECORD_TYPES)('gives the location of a %s only on request', type => {
  const record = buildTestRecord(type, {
    location: TEST_LOCATION,
    releasedAt: TEST_DATE_TIME,
    releaseLocation: TEST_LOCATION,
    notes: 'Den at 21.1243, 70.8242',
    workDone: 'Den at 21.1243, 70.8242',
  });
  const caption = formatRecords([record]);
  expect(caption.text).not.toMatch(/21\.12|70\.82|http/);
  expect(caption.omittedLabels).toContain('Location');
  const { text } = formatRecords([record], { includesLocation: true });
  expect(text).toMatch(/Location: 21\.1243.*70\.8242.*±5/);
  expect(text).toContain('Den at');
  expect(parseCoordinates(text.match(/http\S+/)[0]).value).toEqual({
    lat: 21.1243,
    lng: 70.8242,
  });
});

it.each([
  ['rescue', { informantName: 'Person 7', notes: 'Call from person 7' }],
  [
    'livestockKill',
    { witnessNames: 'Person 6, Person 7', notes: 'Person 7 saw it' },
  ],
  ['livestockKill', { claimAmountInr: 25000, notes: 'Asks for ૨૫,૦૦૦' }],
])('leaves the private values of a %s out: %j', (type, fields) => {
  const caption = formatRecords([buildTestRecord(type, fields)], {
    includesLocation: true,
  });
  expect(caption.text).not.toMatch(/person|25,?000|૨૫/i);
  expect(caption.omittedLabels).toHaveLength(2);
});

it.each([
  ['Ram', 'Rambhai saw it'],
  ['રામ', 'શ્રીરામભાઈએ જોયું'],
  ['Ram Testwala', 'Ram saw it'],
  ['Ram Testwala', 'Seen by Testwala'],
  ['Kana and Ram', 'Ramji saw it'],
  ['Ram (sarpanch) 00000 12345', 'Call 0000012345'],
  ['કાનાભાઈ અને રામભાઈ', 'રામભાઈએ જોયું'],
  ['રામભાઈ', 'રામભાઇએ જોયું'],
  ['રામભાઈ', 'રામે જોયું'],
])('leaves the witness %s out of the text %s', (witnessNames, text) => {
  const record = buildTestRecord('livestockKill', {
    witnessNames,
    notes: text,
    carcassCondition: text,
  });
  const caption = formatRecords([record]);
  expect(caption.text).not.toContain(text);
  expect(caption.omittedLabels).toEqual(
    expect.arrayContaining(['Notes', 'Carcass condition']),
  );
});

it('leaves out a text that repeats a private value of another record', () => {
  const records = [
    buildTestRecord('tourDiary', { workDone: 'Went on Rambhai’s call' }),
    buildTestRecord('rescue', { informantName: 'Rambhai' }),
    buildTestRecord('livestockKill', { claimAmountInr: 125000 }),
    buildTestRecord('sighting', { notes: 'The owner asks for 125,000' }),
  ];
  const { text } = formatRecords(records, { reportDate: '2026-03-10' });
  expect(text).not.toMatch(/Rambhai|25,000/);
});

it.each([
  [{ claimAmountInr: 500 }, 'Dragged 1500 m'],
  [{ paidAmountInr: 0 }, 'Found at 10 am'],
  [{ witnessNames: 'R. K. Testwala and Kana' }, 'Neck and rump eaten'],
  [{ witnessNames: 'કાનાભાઈ અને રામ ભાઈ' }, 'માલિકના ભાઈ અને પડોશી આવ્યા'],
])('keeps a note that is unrelated to %j', (fields, notes) => {
  const record = buildTestRecord('livestockKill', { ...fields, notes });
  expect(formatRecords([record]).text).toContain(notes);
});

it('keeps an owner and a village that share a word with a witness', () => {
  const record = buildTestRecord('livestockKill', {
    ownerName: 'Kana Testwala',
    village: 'Rampur',
    witnessNames: 'Ram Testwala',
  });
  expect(formatRecords([record]).text).toMatch(/Kana Testwala[^]*Rampur/);
});

it('describes a leave day without the placeholder values of a tour', () => {
  const record = buildTestRecord('tourDiary', {
    ...MARK_VALUES,
    isLeave: true,
  });
  expect(formatRecords([record]).text).toBe(
    'Tour diary entry\n10 Mar 2026\nKind of day: Leave\nBeat: Dedakadi\n– Test Forester, Forester',
  );
});

it('numbers the items of a day, and counts its trees by species', () => {
  const records = [
    buildTestRecord('tree'),
    buildTestRecord('sighting'),
    buildTestRecord('tree', { species: 'સાગ' }),
    buildTestRecord('tree', { species: 'Neem' }),
  ];
  expect(
    formatRecords(records, { reportDate: '2026-03-10' }).text.split('\n\n'),
  ).toEqual([
    'Daily report, 10 Mar 2026\nBeat: Dedakadi',
    '1. Tree measurement\n10 Mar 2026, 09:30\nTrees: 3\nTeak: 2\nNeem: 1',
    '2. Wildlife sighting\n10 Mar 2026, 09:30\nSpecies: Leopard\nTotal count: 1\nEvidence: Direct sighting',
    '– Test Forester, Forester',
  ]);
});
