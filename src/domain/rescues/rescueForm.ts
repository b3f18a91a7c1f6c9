import isEqual from 'fast-deep-equal';
import type { FormatContext } from '../formatContext';
import {
  convertRecordToValues,
  createFormValues,
  type Draft,
} from '../forms/draft';
import type { SaveQuestion } from '../forms/saveQuestions';
import type { FieldName, FormValues } from '../records/definition';
import { deriveRecord } from '../records/deriveRecord';
import type { FieldRecord } from '../records/record';
import { rescueDefinition } from '../records/rescue';
import { toDateTime } from '../time/dateTime';
import { eventsCodec } from './eventsCodec';
import {
  listCareEvents,
  listRescueEvents,
  replaceEvents,
} from './rescueEvents';

type Rescue = FieldRecord<'rescue'>;

export interface RescueDraft extends Draft {
  /** Its release came from the Release button, so only an explicit tap may put it in a later edit. */
  hasUnsavedRelease?: boolean;
}

/** Detail closes a case and corrects its events. */
export const RESCUE_FORM_NAMES = rescueDefinition.fields
  .map(({ name }) => name)
  .filter(name => name !== 'closedAt' && name !== 'events');

const RELEASE_NAMES: readonly FieldName[] = [
  'action',
  'releasedAt',
  'releaseLocation',
];

export function pickReleaseInputs(values: FormValues): FormValues {
  return Object.fromEntries(RELEASE_NAMES.map(name => [name, values[name]]));
}

/** Returns the record that saving changes now would give. */
function previewRescue(savedRescue: Rescue, changes: object): Rescue {
  const edited = { ...savedRescue, ...changes };
  return deriveRecord(edited, savedRescue, toDateTime(new Date())).record;
}

/** A release that replaces a death has no time yet, and keeps the events before that death once it has. */
function previewAction(savedRescue: Rescue, action: unknown): Rescue {
  const events = listRescueEvents(savedRescue);
  const keptEvents = events.filter(({ kind }) => kind !== 'died');
  const rescue =
    action === 'treated_released' && keptEvents.length < events.length
      ? replaceEvents(savedRescue, keptEvents)
      : savedRescue;
  return previewRescue(rescue, { action });
}

/** Returns the inputs of a release that happens now. */
export function createReleaseInputs(savedRescue: Rescue): FormValues {
  const rescue = previewRescue(savedRescue, { status: 'released' });
  return pickReleaseInputs(convertRecordToValues(rescue, 'cm'));
}

/** Returns the times and the release location that follow from a new action, so that the form shows what Save stores. */
export function deriveActionInputs(
  savedRescue: Rescue | null,
  changes: FormValues,
  values: FormValues,
): FormValues {
  if (changes.action === undefined || changes.action === values.action) {
    return {};
  }
  const previewInputs = ({ action }: FormValues) =>
    savedRescue
      ? convertRecordToValues(previewAction(savedRescue, action || null), 'cm')
      : createFormValues(rescueDefinition);
  const previousInputs = previewInputs(values);
  return Object.fromEntries(
    Object.entries(previewInputs(changes)).filter(
      ([name, input]) =>
        !isEqual(input, previousInputs[name as FieldName]) ||
        (values.action === 'treated_released' &&
          RELEASE_NAMES.includes(name as FieldName)),
    ),
  );
}

/** Asks before a save that takes events out of the history, and so out of past registers. */
export function listHistoryQuestions(
  savedRescue: Rescue,
  fields: object,
  context: FormatContext,
): SaveQuestion[] {
  const { t } = context;
  const keptEvents = listRescueEvents(previewRescue(savedRescue, fields));
  const lostEvents = listCareEvents(listRescueEvents(savedRescue)).filter(
    ({ kind }) => !keptEvents.some(event => event.kind === kind),
  );
  const message = t('rescues.removeEventsMessage', {
    events: eventsCodec.formatValue(lostEvents, context),
  });
  return lostEvents.length > 0
    ? [{ code: 'lostEvents', title: t('rescues.removeEventsTitle'), message }]
    : [];
}
