import { getRecordDateTime, type FieldRecord } from '../records/record';
import { getLocalDate, getLocalTime } from '../time/dateTime';
import { getTourPeriod, type TourPeriod, type TourTimes } from './tourTimes';

export interface Tour extends TourTimes {
  id: string;
}

/** Returns when the user did the work of record. That of a kill is the site visit, not the attack. */
export function getWorkDateTime(record: FieldRecord): string {
  return (
    (record.type === 'livestockKill' && record.visitedAt) ||
    getRecordDateTime(record)
  );
}

export function isInTourPeriod(
  dateTime: string,
  { startDate, endDate, endTime }: TourPeriod,
): boolean {
  const minute = getLocalDate(dateTime) + getLocalTime(dateTime);
  return minute >= startDate && minute <= endDate + endTime;
}

/** A tour without an end time runs to the end of its date. */
function isDuringTour(dateTime: string, tour: TourTimes): boolean {
  const minute = getLocalDate(dateTime) + getLocalTime(dateTime);
  const { startDate, endDate } = getTourPeriod(tour);
  return (
    Boolean(tour.startTime) &&
    minute >= `${startDate}${tour.startTime}` &&
    minute <= `${endDate}${tour.endTime || '23:59'}`
  );
}

/** Returns tours with tour in place of its saved version, or else at the end. */
export function upsertTour(tours: readonly Tour[], tour: Tour): Tour[] {
  return tours.some(({ id }) => id === tour.id)
    ? tours.map(saved => (saved.id === tour.id ? tour : saved))
    : [...tours, tour];
}

/**
 * Returns the records that belong to tour. A record belongs to the tour during which it was made,
 * or else to the first tour saved for its date. savedTours is in the order of saving.
 */
export function filterTourRecords(
  records: readonly FieldRecord[],
  tour: Tour,
  savedTours: readonly Tour[],
): FieldRecord[] {
  const tours = upsertTour(savedTours, tour);
  return records.filter(record => {
    const dateTime = getWorkDateTime(record);
    const owner =
      tours.find(candidate => isDuringTour(dateTime, candidate)) ??
      tours.find(({ date }) => date === getLocalDate(dateTime));
    return owner === tour;
  });
}
