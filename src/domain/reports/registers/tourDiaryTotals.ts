import { minutesInHour } from 'date-fns/constants';
import { roundNumber } from '../../numbers';
import type { FieldRecord } from '../../records/record';
import { calculateTourMinutes, TRAVEL_MODES } from '../../records/tourDiary';
import type { ReportContext } from '../reportRequest';
import { createOptionGrouper, createTally } from '../tally';
import type { RegisterTotals } from './register';

/** Rounds to a metre, which removes the floating-point noise of a sum. */
const DISTANCE_DECIMAL_COUNT = 3;

/** Days are distinct dates, and a tour that ends the next day belongs to its first date. */
export function createTourDiaryTotals(
  context: ReportContext,
): RegisterTotals<FieldRecord<'tourDiary'>> {
  const { t } = context;
  const modeTally = createTally(context);
  const getModeGroup = createOptionGrouper(TRAVEL_MODES, context);
  const tourDates = new Set<string>();
  const nightHaltDates = new Set<string>();
  const holidayDutyDates = new Set<string>();
  const leaveDates = new Set<string>();

  const formatDuration = (minuteCount: number) =>
    t('reports.duration', {
      hours: Math.floor(minuteCount / minutesInHour),
      minutes: minuteCount % minutesInHour,
    });

  return {
    addRecord(entry) {
      if (entry.isLeave) {
        leaveDates.add(entry.date);
        return;
      }
      tourDates.add(entry.date);
      if (entry.nightHaltPlace) {
        nightHaltDates.add(entry.date);
      }
      if (entry.isHolidayDuty) {
        holidayDutyDates.add(entry.date);
      }
      modeTally.addAmounts(getModeGroup(entry.mode), {
        journeyCount: 1,
        minuteCount: calculateTourMinutes(entry),
        distanceKm: entry.distanceKm ?? 0,
      });
    },
    buildBlocks: () => [
      {
        kind: 'facts',
        title: t('reports.totals'),
        facts: [
          { label: t('reports.tourDays'), dates: tourDates },
          { label: t('reports.nightHalts'), dates: nightHaltDates },
          { label: t('reports.holidayDutyDays'), dates: holidayDutyDates },
          { label: t('reports.leaveDays'), dates: leaveDates },
        ].map(({ label, dates }) => ({ label, text: String(dates.size) })),
      },
      modeTally.buildTable({
        title: t('reports.totalsByMode'),
        groupHeading: t('fields.mode'),
        groupWidthPercent: 25,
        measures: [
          { key: 'journeyCount', heading: t('reports.journeys') },
          {
            key: 'minuteCount',
            heading: t('reports.tourHours'),
            formatAmount: formatDuration,
          },
          {
            key: 'distanceKm',
            heading: t('fields.distanceKm'),
            formatAmount: distanceKm =>
              String(roundNumber(distanceKm, DISTANCE_DECIMAL_COUNT)),
          },
        ],
      }),
    ],
  };
}
