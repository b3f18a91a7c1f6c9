import { useState } from 'react';
import { TextField } from '../../../components/forms/TextField';
import { MutedText } from '../../../components/ui/AppText';
import { ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton } from '../../../components/ui/Button';
import { ScrollSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import {
  describeMeasuredSource,
  formatMeasuredValue,
} from '../../../domain/map/describeMeasurement';
import { MAX_TEXT_LENGTH } from '../../../domain/schemas';
import { useNotices } from '../../../hooks/ui/useNotices';
import { useAction } from '../../../hooks/useAction';
import { saveMeasurement } from '../../../usecases/map/saveMeasurement';
import { shareMapOverlay } from '../../../usecases/map/shareMapOverlay';
import type { MeasurementProps } from './MeasurementPanel';

export function SaveMeasurementSheet({
  measurement,
  onChange,
  onClose,
}: MeasurementProps & { onClose(): void }) {
  const context = useFormatContext();
  const { t } = context;
  const services = useServices();
  const { showNotice, showError } = useNotices();
  const [name, setName] = useState(measurement.name);
  const { mutate, isPending, isSuccess, error } = useAction(
    async (_, isShared: boolean) => {
      const overlay = await saveMeasurement(
        services,
        { ...measurement, name },
        context,
      );
      // Not in onSuccess, which is skipped when the user has left the screen meanwhile.
      onChange(null);
      showNotice(t('mapTools.saved'));
      if (isShared) {
        shareMapOverlay(services, overlay).catch(showError);
      }
    },
  );
  const isSaving = isPending || isSuccess;
  const isDisabled = isSaving || name.trim() === '';

  function keepNameAndClose() {
    if (!isSaving) {
      onChange({ ...measurement, name });
      onClose();
    }
  }

  const footer = (
    <>
      <FooterButton
        label={t('mapTools.saveAndShare')}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => mutate(true)}
        testID="measure-share"
      />
      <FooterButton
        label={t('common.save')}
        isDisabled={isDisabled}
        onPress={() => mutate(false)}
        testID="measure-save"
      />
    </>
  );
  return (
    <ScrollSheet
      title={formatMeasuredValue(measurement, context) ?? ''}
      onClose={keepNameAndClose}
      footer={footer}
    >
      {error && <ErrorBanner error={error} />}
      <TextField
        name="overlayName"
        label={t('overlays.overlayName')}
        isRequired
        value={name}
        onChange={setName}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
      />
      <MutedText testID="measure-source">
        {describeMeasuredSource(measurement, t)}
      </MutedText>
    </ScrollSheet>
  );
}
