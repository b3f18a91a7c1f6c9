import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { locationSchema } from '../location/location';
import type { RescueFields, RescueStatus } from '../records/rescue';
import { eventTimeSchema, nullableTextSchema } from '../schemas';
import { CARE_STAGES, deriveRescueStatus, findCareStage } from './rescueStatus';

export const rescueEventSchema = z.object({
  kind: z.enum(['shifted', 'released', 'died', 'closed', 'reopened']),
  /** Null when it was not recorded. */
  dateTime: eventTimeSchema.nullable(),
  careCentre: nullableTextSchema,
  location: locationSchema.nullable().default(null),
  /** The action before this event, when the earlier events do not imply it. */
  previousAction: z.enum(['treated_released', 'other']).optional(),
});

export type RescueEvent = z.infer<typeof rescueEventSchema>;
export type RescueEventKind = RescueEvent['kind'];

/** The field that holds the time of the current event of each kind. */
export const EVENT_TIME_NAMES = {
  shifted: 'shiftedAt',
  released: 'releasedAt',
  died: 'diedAt',
  closed: 'closedAt',
  reopened: null,
} as const;

/** Closure events concern the case, and care events the animal. Each sequence has its own order. */
export function isClosureEvent({ kind }: RescueEvent): boolean {
  return kind === 'closed' || kind === 'reopened';
}

export function listCareEvents(events: readonly RescueEvent[]): RescueEvent[] {
  return events.filter(event => !isClosureEvent(event));
}

/** Returns the status that events give the animal, whether or not its case is closed. */
export function getCareStatus(events: readonly RescueEvent[]): RescueStatus {
  const lastKind = listCareEvents(events).at(-1)?.kind;
  return CARE_STAGES.find(({ kind }) => kind === lastKind)?.status ?? 'open';
}

/** Returns an event of kind with the values of the fields of rescue. */
export function createEvent(
  kind: RescueEventKind,
  rescue: RescueFields,
): RescueEvent {
  const timeName = EVENT_TIME_NAMES[kind];
  return {
    kind,
    dateTime: timeName && rescue[timeName],
    careCentre: kind === 'shifted' ? rescue.careCentre : null,
    location: kind === 'released' ? rescue.releaseLocation : null,
  };
}

function listImpliedEvents(rescue: RescueFields): RescueEvent[] {
  const { action, status, releasedAt, shiftedAt } = rescue;
  const careStatus =
    status === 'in_care'
      ? status
      : deriveRescueStatus({ action, releasedAt, status: 'open' });
  const kinds: RescueEventKind[] = [];
  // Version 1 kept the release of an animal that was shifted back to care.
  if (action === 'shifted_to_centre' && releasedAt) {
    kinds.push('released');
  }
  if (careStatus === 'in_care' || (shiftedAt && careStatus !== 'open')) {
    kinds.push('shifted');
  }
  if (careStatus === 'released' || careStatus === 'died') {
    kinds.push(careStatus);
  }
  if (status === 'closed') {
    kinds.push('closed');
  }
  return kinds.map(kind => createEvent(kind, rescue));
}

/** Returns what followed the rescue itself, in the order in which it was entered. */
export function listRescueEvents(rescue: RescueFields): RescueEvent[] {
  return rescue.events ?? listImpliedEvents(rescue);
}

/** Returns the events that the fields of a rescue repeat: the last shift, and the last of each sequence. */
export function findCurrentEvents(
  events: readonly RescueEvent[],
): Partial<Record<RescueEventKind, RescueEvent>> {
  return Object.fromEntries(
    [
      events.filter(({ kind }) => kind === 'shifted'),
      listCareEvents(events),
      events.filter(isClosureEvent),
    ]
      .flatMap(sequence => sequence.slice(-1))
      .map(event => [event.kind, event]),
  );
}

function findAction(
  { action }: RescueFields,
  events: readonly RescueEvent[],
  previousEvents: readonly RescueEvent[],
): RescueFields['action'] {
  const status = getCareStatus(events);
  const firstRemovedEvent =
    listCareEvents(previousEvents)[listCareEvents(events).length];
  return !firstRemovedEvent && status === getCareStatus(previousEvents)
    ? action
    : (firstRemovedEvent?.previousAction ??
        findCareStage(status)?.action ??
        null);
}

/** Returns rescue with events in place of its own, and with the fields that follow from them. */
export function replaceEvents<Rescue extends RescueFields>(
  rescue: Rescue,
  events: RescueEvent[],
  previousEvents = listRescueEvents(rescue),
  action = findAction(rescue, events, previousEvents),
): Rescue {
  const previous = findCurrentEvents(previousEvents);
  const { shifted, released, died, closed } = findCurrentEvents(events);
  const fields: Rescue = {
    ...rescue,
    ...((shifted ?? previous.shifted) && {
      shiftedAt: shifted?.dateTime ?? null,
      careCentre: shifted?.careCentre ?? null,
    }),
    ...((released ?? previous.released) && {
      releasedAt: released?.dateTime ?? null,
      releaseLocation: released?.location ?? null,
    }),
    diedAt: died?.dateTime ?? null,
    closedAt: closed?.dateTime ?? null,
    action,
    status: closed ? 'closed' : getCareStatus(events),
  };
  return {
    ...fields,
    events: isEqual(events, listImpliedEvents(fields)) ? null : events,
  };
}
