export const fields = {
  date: 'Date',
  startTime: 'Start time',
  endTime: 'End time',
  endsNextDay: 'Ends next day',
  fromPlace: 'From',
  toPlace: 'To',
  mode: 'Mode of travel',
  distanceKm: 'Distance (km)',
  purpose: 'Purpose',
  workDone: 'Work done',
  nightHaltPlace: 'Night halt',
  isHolidayDuty: 'Holiday duty',
  isLeave: 'Leave',
  dayKind: 'Kind of day',
  measuredKm: 'GPS distance (km)',
  trackRemarks: 'Route remarks',
};

export const options = {
  foot: 'On foot',
  vehicle: 'Vehicle',
  tour: 'Tour',
  headquarters: 'At headquarters',
  holiday: 'Weekly off or holiday',
  leave: 'Leave',
};

export const errors = {
  endBeforeStart:
    'The end is before the start. For a night tour, turn on “Ends next day”.',
};

export const tour = {
  end: 'End tour',
  running: 'On tour since {{time}}',
  runningHint:
    'On tour since {{time}}. You can close the app; this draft waits on Home.',
  outOfRange:
    'This tour did not start today or yesterday. Set its end time below.',
  equalTimesTitle: 'Are the times right?',
  equalTimes:
    'The tour starts and ends at {{startTime}}. Go back and tap each time to set it.',
  longTourTitle: 'A tour of more than 24 hours?',
  longTour:
    '{{startTime}} to {{endTime}} on the next day is {{duration}}, because “Ends next day” is on.',
  endSameDay: 'End it on the same day',
  overlapTitle: 'Two tours at the same time?',
  overlap:
    'That tour is already in the diary. If you keep both, their shared time counts once, and their km are added.',
  markedDateTitle: '{{date}} is marked “{{kind}}”',
  markedDate:
    'A date counts as one kind of day. Removing “{{kind}}” also removes any note or photo in it.',
  removeMark: 'Remove “{{kind}}” and save',
  tourDateTitle: '{{date}} has a tour',
  tourDate: 'It will count as a day on tour until you delete that tour.',
};

export const calendar = {
  open: 'Calendar',
  title: 'Diary calendar',
  complete: 'Complete the diary',
  missingDays_one: '{{count}} day has no entry',
  missingDays_other: '{{count}} days have no entry',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  noEntry: 'No entry',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  anotherTour: 'Another tour',
  repeatTour: 'Same as the last tour',
  select: 'Mark several days',
  selectMissing: 'Select all days with no entry',
  tapDates: 'Tap the dates',
  markDays_one: 'Mark {{count}} day',
  markDays_other: 'Mark {{count}} days',
};

export const diaryTotals = {
  headquartersDays: 'Days at headquarters',
  holidays: 'Weekly offs and holidays',
  toursWithoutTimes: 'Tours with no times',
  toursWithoutKm: 'Tours with no km',
  overlapNote: 'Tours overlap by {{duration}}. That time is counted once.',
  missingDays: 'Days with no entry',
};

export const workSummary = {
  add: 'Add this day’s records',
  tree: 'Trees measured',
  sighting: 'Sightings',
  livestockKill: 'Livestock kills',
  rescue: 'Rescues',
  omitted: 'and {{omittedCount}} more',
};
