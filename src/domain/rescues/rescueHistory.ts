import type { FieldConflict } from '../records/definition';
import type { RescueFields, RescueStatus } from '../records/rescue';
import type { DateRange } from '../time/dateRange';
import { getLocalDate, isAtOrAfter } from '../time/dateTime';
import {
  EVENT_TIME_NAMES,
  findCurrentEvents,
  getCareStatus,
  isClosureEvent,
  listRescueEvents,
  replaceEvents,
  type RescueEvent,
} from './rescueEvents';
import { ACTIVE_RESCUE_STATUSES } from './rescueStatus';

/** The endDate of a care period that has not ended. */
const OPEN_END_DATE = '9999-12-31';

export interface HistoryEntry {
  event: RescueEvent;
  /** The index of event in listRescueEvents. */
  eventIndex: number;
  /** When the event counts: its own time, or its predecessor's when that is later or it has none. */
  effectiveAt: string;
}

/** Returns the events of rescue, oldest first. */
export function listRescueHistory(rescue: RescueFields): HistoryEntry[] {
  const latest = { care: rescue.rescuedAt, closure: rescue.rescuedAt };
  return listRescueEvents(rescue)
    .map((event, eventIndex) => {
      const sequence = isClosureEvent(event) ? 'closure' : 'care';
      const dateTime = event.dateTime ?? latest.care;
      if (isAtOrAfter(dateTime, latest[sequence])) {
        latest[sequence] = dateTime;
      }
      return { event, eventIndex, effectiveAt: latest[sequence] };
    })
    .sort(
      (first, second) =>
        Number(isAtOrAfter(first.effectiveAt, second.effectiveAt)) -
          Number(isAtOrAfter(second.effectiveAt, first.effectiveAt)) ||
        first.eventIndex - second.eventIndex,
    );
}

export function listEventConflicts(rescue: RescueFields): FieldConflict[] {
  return listRescueHistory(rescue)
    .filter(
      ({ event, effectiveAt }) => !isAtOrAfter(event.dateTime, effectiveAt),
    )
    .map(({ event }) => ({
      name: EVENT_TIME_NAMES[event.kind] ?? 'events',
      errorCode: 'rescueEventOrder',
    }));
}

/** Closing a case does not undo a release or a death, so those stay its outcome. */
export function getOutcome(events: readonly RescueEvent[]): RescueStatus {
  const careStatus = getCareStatus(events);
  return ACTIVE_RESCUE_STATUSES.includes(careStatus) &&
    findCurrentEvents(events).closed
    ? 'closed'
    : careStatus;
}

/** Returns rescue without the events after localDate. */
export function getRescueAsOf<Rescue extends RescueFields>(
  rescue: Rescue,
  localDate: string,
): Rescue {
  const laterIndexes = listRescueHistory(rescue)
    .filter(({ effectiveAt }) => getLocalDate(effectiveAt) > localDate)
    .map(({ eventIndex }) => eventIndex);
  const events = listRescueEvents(rescue).filter(
    (_event, index) => !laterIndexes.includes(index),
  );
  return laterIndexes.length > 0 ? replaceEvents(rescue, events) : rescue;
}

/**
 * Returns the date ranges in which registers list rescue: from its start or a return to care, to
 * an outcome. An outcome that replaces another, such as a death after a release, has its own day.
 */
export function listCarePeriods(rescue: RescueFields): DateRange[] {
  const periods: DateRange[] = [];
  const pastEvents: RescueEvent[] = [];
  let startDate: string | null = getLocalDate(rescue.rescuedAt);
  let previousOutcome: RescueStatus = 'open';
  for (const { event, effectiveAt } of listRescueHistory(rescue)) {
    pastEvents.push(event);
    const outcome = getOutcome(pastEvents);
    if (outcome !== previousOutcome) {
      previousOutcome = outcome;
      startDate ??= getLocalDate(effectiveAt);
      if (!ACTIVE_RESCUE_STATUSES.includes(outcome)) {
        periods.push({ startDate, endDate: getLocalDate(effectiveAt) });
        startDate = null;
      }
    }
  }
  return startDate
    ? [...periods, { startDate, endDate: OPEN_END_DATE }]
    : periods;
}
