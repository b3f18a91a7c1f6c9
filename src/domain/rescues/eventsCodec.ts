import type { FieldCodec } from '../fields/codec';
import { parseTextInput } from '../fields/textCodecs';
import { dateTimeCodec } from '../fields/timeCodecs';
import type { FormatContext } from '../formatContext';
import type { RescueEvent } from './rescueEvents';

export function formatEventTime(
  { dateTime }: RescueEvent,
  context: FormatContext,
): string {
  return dateTime
    ? dateTimeCodec.formatValue(dateTime, context)
    : context.t('followUp.unknownDate');
}

export function formatEvent(
  event: RescueEvent,
  context: FormatContext,
): string {
  return `${context.t(`rescueEvents.${event.kind}`)} (${formatEventTime(event, context)})`;
}

/** Its input and its export column are JSON, so that an import restores every event. */
export const eventsCodec: FieldCodec<RescueEvent[], string> = {
  control: { type: 'multiline' },
  createInput: events => (events ? JSON.stringify(events) : ''),
  parseInput(text) {
    try {
      return { ok: true, value: parseTextInput(text) && JSON.parse(text) };
    } catch {
      return { ok: false, errorCode: 'rescueHistoryUnreadable' };
    }
  },
  formatValue: (events, context) =>
    events.map(event => formatEvent(event, context)).join('; '),
  listExportColumns(
    column,
    { omitsCoordinates }: FormatContext & { omitsCoordinates?: boolean },
  ) {
    // The name of a care centre is typed text, which can hold a position too.
    const keys = omitsCoordinates ? ['kind', 'dateTime'] : undefined;
    return [{ ...column, getValue: events => JSON.stringify(events, keys) }];
  },
};
