import { getPresetDateRange } from './dateRange';

it.each([
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['financialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['financialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
  ['lastFinancialYear', '2027-03-31', '2025-04-01', '2026-03-31'],
  ['lastFinancialYear', '2027-04-01', '2026-04-01', '2027-03-31'],
])('%s on %s is %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetDateRange(preset, new Date(`${today}T00:15:00`))).toEqual({
    startDate,
    endDate,
  });
});
