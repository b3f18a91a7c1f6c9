import { DateTimeField } from '../../components/forms/DateFields';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { UnsavedInputBanner } from '../../components/forms/UnsavedInputBanner';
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
import { useInputDraft } from '../../hooks/forms/useInputDraft';

interface RescueEventSheetProps {
  rescue: FieldRecord<'rescue'>;
  entry: HistoryEntry;
  /** Receives all events of the rescue. */
  onSave(events: RescueEvent[], onSaved: () => void): void;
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
  // An event has no id, and a later one can take the index of a removed one.
  const formName = [
    'rescueEvent',
    eventIndex,
    event.kind,
    event.dateTime,
  ].join();
  const { values, isDirty, isResumed, changeValues, deleteDraft } =
    useInputDraft(formName, rescue.id, {
      dateTime: event.dateTime,
      careCentre: event.careCentre ?? '',
      location: createLocationInput(event.location),
    });
  const { dateTime, careCentre, location } = values;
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
      hasUnsavedInput={isDirty}
      onClose={() => {
        deleteDraft();
        onClose();
      }}
      footer={
        <>
          {remainingEvents && (
            <FooterButton
              label={t('rescues.removeEvent')}
              variant="secondary"
              onPress={() => onSave(remainingEvents, deleteDraft)}
              testID="event-remove"
            />
          )}
          <FooterButton
            label={t('common.save')}
            icon="checkmark"
            isDisabled={Boolean(errorCode) || !locationResult.ok}
            onPress={() => onSave(events, deleteDraft)}
            testID="event-save"
          />
        </>
      }
    >
      {isResumed && <UnsavedInputBanner />}
      <DateTimeField
        name="eventTime"
        mode="dateTime"
        label={t('fields.observedAt')}
        isRequired
        value={dateTime ?? ''}
        onChange={value => changeValues({ dateTime: value })}
        error={errorCode && t(`errors.${errorCode}`)}
      />
      {event.kind === 'shifted' && (
        <TextField
          name="careCentre"
          label={t('fields.careCentre')}
          maxLength={MAX_TEXT_LENGTH}
          value={careCentre}
          onChange={value => changeValues({ careCentre: value })}
        />
      )}
      {event.kind === 'released' && (
        <FieldFrame {...locationProps}>
          <LocationField
            {...locationProps}
            value={location}
            onChange={value => changeValues({ location: value })}
            canFillAutomatically={false}
          />
        </FieldFrame>
      )}
    </ScrollSheet>
  );
}
