import { useState } from 'react';
import { TextField } from '../../../components/forms/TextField';
import { ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton } from '../../../components/ui/Button';
import { ScrollSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import type { MapOverlay } from '../../../domain/map/mapOverlay';
import { MAX_TEXT_LENGTH } from '../../../domain/schemas';
import { useAction } from '../../../hooks/useAction';
import { updateMapOverlay } from '../../../usecases/map/editMapOverlay';

export function RenameOverlaySheet({
  overlay,
  onClose,
}: {
  overlay: MapOverlay;
  onClose(): void;
}) {
  const { t } = useFormatContext();
  const [name, setName] = useState(overlay.name);
  const { mutate, isPending, error } = useAction(updateMapOverlay);
  const isBlank = name.trim() === '';
  return (
    <ScrollSheet
      title={t('overlays.rename')}
      hasUnsavedInput={!isBlank && name !== overlay.name}
      onClose={onClose}
      footer={
        <FooterButton
          label={t('common.save')}
          isDisabled={isBlank}
          isBusy={isPending}
          onPress={() =>
            mutate({ id: overlay.id, name }, { onSuccess: onClose })
          }
          testID="overlay-rename-save"
        />
      }
    >
      {error && <ErrorBanner error={error} />}
      <TextField
        name="overlayName"
        label={t('overlays.overlayName')}
        isRequired
        error={isBlank ? t('errors.required') : undefined}
        value={name}
        onChange={setName}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
      />
    </ScrollSheet>
  );
}
