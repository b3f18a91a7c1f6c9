import type { ErrorCode } from '../errors';
import { dateTimeCodec } from '../fields/timeCodecs';
import { deriveRecord } from '../records/deriveRecord';
import type { FieldRecord } from '../records/record';
import { toDateTime } from '../time/dateTime';
import {
  isClosureEvent,
  listRescueEvents,
  type RescueEvent,
} from './rescueEvents';

/** Returns the events of rescue with newEvent at eventIndex, and why its time is refused, if it is. */
export function correctEvent(
  rescue: FieldRecord<'rescue'>,
  eventIndex: number,
  newEvent: RescueEvent,
  now = new Date(),
): { events: RescueEvent[]; errorCode?: ErrorCode } {
  const events = listRescueEvents(rescue).map((event, index) =>
    index === eventIndex ? newEvent : event,
  );
  const { conflicts } = deriveRecord(
    { ...rescue, events },
    rescue,
    toDateTime(now),
  );
  const isInFuture =
    newEvent.dateTime && dateTimeCodec.isInFuture?.(newEvent.dateTime, now);
  return {
    events,
    errorCode: isInFuture ? 'eventInFuture' : conflicts[0]?.errorCode,
  };
}

/** Returns the events of rescue without that at eventIndex, or null when a later one builds on it. */
export function removeLastEvent(
  rescue: FieldRecord<'rescue'>,
  eventIndex: number,
): RescueEvent[] | null {
  const events = listRescueEvents(rescue);
  const [isClosure, ...laterFlags] = events
    .slice(eventIndex)
    .map(isClosureEvent);
  return laterFlags.some(flag => flag === isClosure)
    ? null
    : events.filter((_event, index) => index !== eventIndex);
}
