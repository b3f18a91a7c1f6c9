import {
  formatPartialDays,
  formatSeriesLabels,
  getComparedPeriods,
  listComparedMonths,
} from './comparedPeriods';

function parseRange(text) {
  const [startDate, endDate] = text.split(' ');
  return { startDate, endDate };
}

it.each([
  [
    'a running year',
    '2026-04-01 2027-03-31',
    '2027-01-08',
    '2026-04-01 2027-01-08',
    '2025-04-01 2026-01-08',
  ],
  [
    'the first day of a year',
    '2026-04-01 2027-03-31',
    '2026-04-01',
    '2026-04-01 2026-04-01',
    '2025-04-01 2025-04-01',
  ],
  [
    'a finished year',
    '2025-04-01 2026-03-31',
    '2027-01-08',
    '2025-04-01 2026-03-31',
    '2024-04-01 2025-03-31',
  ],
  [
    'a leap February',
    '2028-02-01 2028-02-29',
    '2028-06-01',
    '2028-02-01 2028-02-29',
    '2027-02-01 2027-02-28',
  ],
  [
    'the February after a leap year',
    '2025-02-01 2025-02-28',
    '2025-06-01',
    '2025-02-01 2025-02-28',
    '2024-02-01 2024-02-29',
  ],
])(
  'compares %s with the same dates a year earlier',
  (_name, dates, today, current, previous) => {
    expect(getComparedPeriods(parseRange(dates), today)).toEqual({
      current: parseRange(current),
      previous: parseRange(previous),
    });
  },
);

it('rejects a period that overlaps the year before', () => {
  expect(() =>
    getComparedPeriods(parseRange('2025-04-01 2026-04-01'), '2027-01-08'),
  ).toThrow(expect.objectContaining({ code: 'summaryPeriodTooLong' }));
});

it('cuts a partial month alike in both years, and names its days', () => {
  const months = listComparedMonths(parseRange('2026-11-30 2027-01-08'));
  expect(months.map(({ previous }) => previous)).toEqual(
    [
      '2025-11-30 2025-11-30',
      '2025-12-01 2025-12-31',
      '2026-01-01 2026-01-08',
    ].map(parseRange),
  );
  expect(months.map(({ current }) => formatPartialDays(current, 'en'))).toEqual(
    ['30', '', '1–8'],
  );
});

it('labels a series by its calendar years', () => {
  expect(formatSeriesLabels(parseRange('2026-04-01 2027-03-31'))).toEqual({
    previous: '2025–26',
    current: '2026–27',
  });
  expect(formatSeriesLabels(parseRange('2026-04-01 2026-04-30'))).toEqual({
    previous: '2025',
    current: '2026',
  });
});
