import { parseContent } from './importFixtures';

const ROWS = {
  tree: {
    Date: '07/01/2026',
    Species: 'Teak',
    'Girth (cm)': '120',
    Height: '15',
    Condition: 'Healthy',
  },
  tourDiary: {
    Date: '07/01/2026',
    From: 'Sasan',
    To: 'Talala',
    Mode: 'Jeep',
    Purpose: 'Patrol',
  },
  sighting: { Date: '07/01/2026', Species: 'Lion', Count: '3' },
  livestockKill: {
    Date: '07/01/2026',
    Owner: 'Owner 1',
    Village: 'Talala',
    Animal: 'Cow',
    Number: '1',
  },
  rescue: { Date: '07/01/2026', Species: 'Leopard', Reason: 'Injured' },
};

/** Returns the record of a valid row with these cells, or its error code. */
async function parseCells(type, cells) {
  const row = { ...ROWS[type], ...cells };
  const lines = [Object.keys(row), Object.values(row)].map(texts =>
    texts.map(text => `"${text.replace(/"/g, '""')}"`).join(),
  );
  const result = await parseContent(type, lines);
  return result.records?.[0] ?? result.rejectedRows?.[0].errorCode ?? result;
}

it.each([
  '7/1/26',
  '07-01-2026',
  '7.1.2026',
  '07 01 2026',
  '૦૭/૦૧/૨૦૨૬',
  'તા. 07/01/2026',
  'Dt.7/1/2026.',
  '2026-01-07',
  '2026/1/7',
  '20260107',
  '7 Jan 2026',
  '07-JAN-26',
  '7th January, 2026',
  'Jan 7, 2026',
  'Wednesday, January 7, 2026',
  '૭ જાન્યુઆરી ૨૦૨૬',
  '07/01/2026 (બુધવાર)',
  '2026-01-07 00:00:00',
  '46029',
])('reads the date %s, and gives it no time', async Date => {
  expect(await parseCells('tree', { Date })).toMatchObject({
    observedAt: '2026-01-07',
    location: null,
  });
});

it.each([
  ['tourDiary', { Date: '07/01/2026 to 09/01/2026' }],
  ['tourDiary', { Date: 'તા. ૭/૧/૨૬ થી તા. ૯/૧/૨૬' }],
  ['sighting', { Date: '7 Jan 2026 - 9 Jan 2026', Time: '17:30' }],
])('rejects a %s with a range of dates, %j', async (type, cells) => {
  expect(await parseCells(type, cells)).toBe('severalDates');
});

it.each([
  [{ Date: '07/01/2026 17:30' }],
  [{ Date: '7 Jan 2026, 5:30 PM' }],
  [{ Date: '2026-01-07T17:30:00' }],
  [{ Date: '2026-01-07T12:00:00Z' }],
  ...[
    '17:30:00',
    '17.30',
    '17.3',
    '1730 hrs',
    '5.30 p.m.',
    'સાંજે ૫:૩૦ કલાકે',
    '0.729167',
  ].map(Time => [{ Time }]),
])('reads the time in %j', async cells => {
  expect((await parseCells('tree', cells)).observedAt).toBe(
    '2026-01-07T17:30:00+05:30',
  );
});

it.each([
  [{ Latitude: '21.125', Longitude: '70.825' }],
  [{ Lat: '21,125', Long: '70,825' }],
  [{ અક્ષાંશ: '૨૧.૧૨૫', રેખાંશ: '૭૦.૮૨૫' }],
  [{ Latitude: '21°07\'30"N', Longitude: '70°49\'30"E' }],
  [{ Latitude: 'N 21 07.500', Longitude: 'E 70 49.500' }],
  [{ Latitude: '21 07 30', Longitude: '70 49 30' }],
  [{ GPS: '21.125, 70.825' }],
  [{ GPS: '21.125', '': '70.825' }],
  [{ Location: 'https://maps.google.com/?q=21.125,70.825' }],
  [{ Location: 'Near the well', Latitude: '21.125', Longitude: '70.825' }],
])('reads the location in %j', async cells => {
  expect((await parseCells('tree', cells)).location).toEqual({
    lat: 21.125,
    lng: 70.825,
    accuracyM: null,
    source: 'manual',
  });
});

it.each([
  [
    'tree',
    { 'Girth (cm)': '1.2 m', Height: '૧૨.૫ મી.' },
    { girthCm: 120, heightM: 12.5 },
  ],
  [
    'tree',
    { 'Crown (ft)': '10', Condition: 'સુકું' },
    { crownDiameterM: 3.048, condition: 'dead' },
  ],
  [
    'tree',
    { Latitude: '0', Longitude: '0', Remarks: '-' },
    { location: null, notes: '' },
  ],
  ['tree', { 'No.': '1', 'Tree No.': '007' }, { treeNumber: '007' }],
  [
    'tourDiary',
    { 'K.M.': '12,5' },
    { startTime: '', endTime: '', mode: 'vehicle', distanceKm: 12.5 },
  ],
  [
    'tourDiary',
    { From: 'રજા', To: '', Mode: '', Purpose: '' },
    { dayKind: 'leave', isLeave: true },
  ],
  [
    'tourDiary',
    { From: '-', To: '-', Mode: '-', Purpose: 'Weekly off' },
    { dayKind: 'holiday' },
  ],
  [
    'sighting',
    { Count: '', Male: '1', Female: '2', Cubs: '3' },
    { count: 6, evidence: 'direct' },
  ],
  ['sighting', { સ્થળ: 'કમલેશ્વર' }, { placeName: 'કમલેશ્વર', location: null }],
  [
    'livestockKill',
    { Animal: 'વાછરડી' },
    { livestockType: 'cow', animalCategory: 'young' },
  ],
  [
    'livestockKill',
    { Owner: 'કુલદીપ', 'Amount (Rs.)': 'Rs. 1,25,000/-', Verified: 'હા' },
    { claimAmountInr: 125000, verified: true },
  ],
  [
    'livestockKill',
    { 'Amount paid': '25,000' },
    { paidAmountInr: 25000, compensationStatus: 'paid' },
  ],
  [
    'rescue',
    { 'Date of release': '9/1/26' },
    { status: 'released', releasedAt: '2026-01-09' },
  ],
  [
    'rescue',
    { Time: '18:00', 'Release date': '7/1/26' },
    { status: 'released' },
  ],
  [
    'livestockKill',
    { 'ચુકવણી તારીખ': '9/2/26' },
    { decidedDate: '2026-02-09', compensationStatus: 'paid' },
  ],
  [
    'livestockKill',
    { 'Date of payment': '' },
    { compensationStatus: 'not_applied' },
  ],
  ['tourDiary', { Mode: 'Govt. vehicle' }, { mode: 'vehicle' }],
  ['rescue', { Status: 'DIED' }, { status: 'died', action: 'died' }],
  ['rescue', { Status: 'Closed' }, { status: 'closed' }],
])('reads a %s with %j', async (type, cells, expectedFields) => {
  expect(await parseCells(type, cells)).toMatchObject(expectedFields);
});

it.each([
  ['tree', { Date: '31/02/2026' }, 'notADate'],
  ['tree', { Date: 'Jan 2026' }, 'notADate'],
  ['tree', { Time: '10.5' }, 'ambiguousTime'],
  ['tree', { Time: '0.25' }, 'ambiguousTime'],
  ['tree', { Time: 'night' }, 'notATime'],
  ['tree', { 'Girth (cm)': '1,250' }, 'ambiguousComma'],
  ['tree', { 'Girth (cm)': '2500' }, 'aboveMaximum'],
  ['tree', { Height: '10-12' }, 'notANumber'],
  ['tree', { Height: '5 ft 6' }, 'notANumber'],
  ['tree', { Height: '' }, 'required'],
  ['tree', { Condition: 'Leaning' }, 'unknownOption'],
  ['tree', { Species: '???' }, 'cellTextLost'],
  ['tree', { Species: '#REF!' }, 'cellFormulaError'],
  ['tree', { Latitude: '70.825', Longitude: '21.125' }, 'coordinatesSwapped'],
  ['tree', { Latitude: '21.125', Longitude: '' }, 'coordinatesIncomplete'],
  ['tourDiary', { 'Start time': '9:00', 'End time': '5:00' }, 'endBeforeStart'],
  ['sighting', { Adults: '3', Young: '1' }, 'ageCountsExceedTotal'],
  ['livestockKill', { Amount: '25.000' }, 'notAnInteger'],
  [
    'livestockKill',
    { Status: 'Rejected', 'Amount paid': '500' },
    'cellConflict',
  ],
  ['livestockKill', { 'Date decided': '9/2/26' }, 'cellConflict'],
  ['rescue', { Status: 'Released' }, 'registerColumnMissing'],
])('rejects a %s with %j as %s', async (type, cells, expectedCode) => {
  expect(await parseCells(type, cells)).toBe(expectedCode);
});
