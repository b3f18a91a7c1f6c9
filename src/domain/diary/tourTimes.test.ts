import { createTourEndValues, isTourRunning } from './tourTimes';

const startValues = {
  date: '2026-03-31',
  startTime: '22:05',
  endTime: '',
  endsNextDay: false,
};

it('treats a draft without an end time as a running tour', () => {
  expect(isTourRunning(startValues)).toBe(true);
});

it.each([
  [new Date(2026, 2, 31, 23, 30), { endTime: '23:30', endsNextDay: false }],
  [new Date(2026, 3, 1, 4, 0), { endTime: '04:00', endsNextDay: true }],
  [new Date(2026, 3, 1, 23, 0), { endTime: '23:00', endsNextDay: true }],
  [new Date(2026, 3, 2, 4, 0), null],
  [new Date(2026, 2, 30, 23, 0), null],
])('ends the tour at %p as %p', (now, expectedValues) => {
  expect(createTourEndValues(startValues, now)).toEqual(expectedValues);
});
