import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { DateTimeField } from '../../components/forms/DateFields';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { LocationField } from '../../components/location/LocationField';
import { FooterButton } from '../../components/ui/Button';
import { ScrollSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { parseLocationInput } from '../../domain/fields/locationCodec';
import { parseTextInput } from '../../domain/fields/textCodecs';
import { createLocationInput } from '../../domain/location/location';
import type { FieldRecord } from '../../domain/records/record';
import {
  correctEvent,
  removeLastEvent,
} from '../../domain/rescues/correctEvents';
import type { RescueEvent } from '../../domain/rescues/rescueEvents';
import type { HistoryEntry } from '../../domain/rescues/rescueHistory';
import { MAX_TEXT_LENGTH } from '../../domain/schemas';

interface RescueEventSheetProps {
  rescue: FieldRecord<'rescue'>;
  entry: HistoryEntry;
  /** Receives all events of the rescue. */
  onSave(events: RescueEvent[]): void;
  onClose(): void;
}

/** Corrects or removes one event. */
export function RescueEventSheet({
  rescue,
  entry,
  onSave,
  onClose,
}: RescueEventSheetProps) {
  const { t } = useFormatContext();
  const { event, eventIndex } = entry;
  const [dateTime, setDateTime] = useState(event.dateTime);
  const [careCentre, setCareCentre] = useState(event.careCentre ?? '');
  const [location, setLocation] = useState(createLocationInput(event.location));
  const locationResult = parseLocationInput(location);
  const editedEvent = {
    ...event,
    dateTime,
    careCentre: parseTextInput(careCentre) ?? null,
    location: (locationResult.ok && locationResult.value) || null,
  };
  const { events, errorCode } = correctEvent(rescue, eventIndex, editedEvent);
  const remainingEvents = removeLastEvent(rescue, eventIndex);
  const locationProps = {
    name: 'releaseLocation',
    label: t('fields.releaseLocation'),
  };
  return (
    <ScrollSheet
      title={t(`rescueEvents.${event.kind}`)}
      hasUnsavedInput={!locationResult.ok || !isEqual(editedEvent, event)}
      onClose={onClose}
      footer={
        <>
          {remainingEvents && (
            <FooterButton
              label={t('rescues.removeEvent')}
              variant="secondary"
              onPress={() => onSave(remainingEvents)}
              testID="event-remove"
            />
          )}
          <FooterButton
            label={t('common.save')}
            icon="checkmark"
            isDisabled={Boolean(errorCode) || !locationResult.ok}
            onPress={() => onSave(events)}
            testID="event-save"
          />
        </>
      }
    >
      <DateTimeField
        name="eventTime"
        mode="dateTime"
        label={t('fields.observedAt')}
        isRequired
        value={dateTime ?? ''}
        onChange={setDateTime}
        error={errorCode && t(`errors.${errorCode}`)}
      />
      {event.kind === 'shifted' && (
        <TextField
          name="careCentre"
          label={t('fields.careCentre')}
          maxLength={MAX_TEXT_LENGTH}
          value={careCentre}
          onChange={setCareCentre}
        />
      )}
      {event.kind === 'released' && (
        <FieldFrame {...locationProps}>
          <LocationField
            {...locationProps}
            value={location}
            onChange={setLocation}
            canFillAutomatically={false}
          />
        </FieldFrame>
      )}
    </ScrollSheet>
  );
}
