import isEqual from 'fast-deep-equal';
import type { RecordChange } from '../records/definition';
import type { RescueFields, RescueStatus } from '../records/rescue';
import { getLocalDate } from '../time/dateTime';
import {
  createEvent,
  findCurrentEvents,
  getCareStatus,
  isClosureEvent,
  listRescueEvents,
  replaceEvents,
  type RescueEvent,
  type RescueEventKind,
} from './rescueEvents';
import { deriveRescueStatus, findCareStage } from './rescueStatus';

type RescueChange = RecordChange<RescueFields>;

/** Returns the care status that edited asks for, by its status or else by its action. */
function getRequestedCareStatus(
  edited: RescueFields,
  previous: RescueFields,
): RescueStatus {
  if (edited.status !== previous.status && findCareStage(edited.status)) {
    return edited.status;
  }
  const status = getCareStatus(listRescueEvents(previous));
  return edited.action === previous.action &&
    edited.releasedAt === previous.releasedAt
    ? status
    : deriveRescueStatus({ ...edited, status });
}

/** A time or location that an earlier event of the same kind left in the fields is not reused. */
function createNextEvent(
  kind: RescueEventKind,
  edited: RescueFields,
  { previous, now }: RescueChange,
): RescueEvent {
  const event = createEvent(kind, edited);
  if (
    previous.action === 'other' ||
    (previous.action === 'treated_released' && !previous.releasedAt)
  ) {
    event.previousAction = previous.action;
  }
  const previousEvent = listRescueEvents(previous)
    .filter(other => other.kind === kind)
    .at(-1);
  if (event.dateTime && event.dateTime !== previousEvent?.dateTime) {
    return event;
  }
  const isLocationReused = isEqual(event.location, previousEvent?.location);
  return {
    ...event,
    dateTime: now,
    location: isLocationReused ? null : event.location,
  };
}

/** Another care status is a later event, except that a return to `open` or from `died` is a correction. */
function updateCareEvents(
  careStatus: RescueStatus,
  edited: RescueFields,
  change: RescueChange,
): RescueEvent[] {
  const stage = findCareStage(careStatus);
  const previousEvents = listRescueEvents(change.previous);
  if (!stage) {
    return previousEvents.filter(isClosureEvent);
  }
  const keptEvents = previousEvents.filter(
    ({ kind }) => kind !== 'died' || careStatus === 'died',
  );
  const nextKind = getCareStatus(keptEvents) === careStatus ? null : stage.kind;
  // A release before a removed death is current again, and is edited once the fields hold it.
  const currentEvents = findCurrentEvents(
    edited.releasedAt ? keptEvents : previousEvents,
  );
  const editedKinds = ['shifted', stage.kind].filter(kind => kind !== nextKind);
  const events = keptEvents.map(event =>
    event === currentEvents[event.kind] && editedKinds.includes(event.kind)
      ? { ...event, ...createEvent(event.kind, edited) }
      : event,
  );
  if (edited.shiftedAt && !currentEvents.shifted && nextKind !== 'shifted') {
    events.unshift(createEvent('shifted', edited));
  }
  if (nextKind) {
    events.push(createNextEvent(nextKind, edited, change));
  }
  return events;
}

/** Reopening a case on the day of its closing is a correction. */
function updateClosureEvents(
  events: RescueEvent[],
  edited: RescueFields,
  { now }: RescueChange,
): RescueEvent[] {
  const { closed } = findCurrentEvents(events);
  if ((edited.status === 'closed') === Boolean(closed)) {
    return events;
  }
  if (closed?.dateTime && getLocalDate(closed.dateTime) === getLocalDate(now)) {
    return events.filter(event => event !== closed);
  }
  const event = createEvent(closed ? 'reopened' : 'closed', edited);
  return [...events, { ...event, dateTime: now }];
}

/** Makes the status, action, times and events of a rescue agree. A changed `events` overrides the others. */
export function deriveRescueValues(
  edited: RescueFields,
  change?: RescueChange,
): RescueFields {
  if (edited.events && !isEqual(edited.events, change?.previous.events)) {
    const previous = change?.previous ?? { ...edited, events: null };
    return replaceEvents(edited, edited.events, listRescueEvents(previous));
  }
  if (!change) {
    const status = edited.closedAt ? 'closed' : deriveRescueStatus(edited);
    const diedAt = edited.action === 'died' ? edited.diedAt : null;
    return { ...edited, status, diedAt };
  }
  const { previous } = change;
  const careStatus = getRequestedCareStatus(edited, previous);
  const events = updateCareEvents(careStatus, edited, change);
  const requestedStage =
    edited.status === previous.status ? null : findCareStage(edited.status);
  return replaceEvents(
    edited,
    updateClosureEvents(events, edited, change),
    listRescueEvents(previous),
    requestedStage?.action ?? edited.action,
  );
}
