import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton } from '../../../components/ui/Button';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import type { MapOverlaySummary } from '../../../domain/map/mapOverlay';
import { MAX_TEXT_LENGTH } from '../../../domain/schemas';
import { useAction } from '../../../hooks/useAction';
import { renameMapOverlay } from '../../../usecases/editMapOverlay';

export function RenameOverlaySheet({
  overlay,
  onClose,
}: {
  overlay: MapOverlaySummary;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [name, setName] = useState(overlay.name);
  const { mutate, isPending, error } = useAction(renameMapOverlay);
  const isBlank = name.trim() === '';
  return (
    <Sheet
      title={t('map.rename')}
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
      <ScrollBody>
        {error && <ErrorBanner error={error} />}
        <TextField
          name="overlayName"
          label={t('map.overlayName')}
          isRequired
          error={isBlank ? t('errors.required') : undefined}
          value={name}
          onChange={setName}
          maxLength={MAX_TEXT_LENGTH}
          autoFocus
        />
      </ScrollBody>
    </Sheet>
  );
}
