import { useState } from 'react';
import { CoordinatesInput } from '../../../components/location/CoordinatesInput';
import { Button, FooterButton } from '../../../components/ui/Button';
import { ScrollSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import type { Coordinates } from '../../../domain/location/location';
import { parseCoordinates } from '../../../domain/parsing/parseCoordinates';

interface GoToSheetProps {
  crosshair: Coordinates;
  onSubmit(target: Coordinates): void;
  onClose(): void;
}

export function GoToSheet({ crosshair, onSubmit, onClose }: GoToSheetProps) {
  const { t } = useFormatContext();
  const [text, setText] = useState('');
  const result = text.trim() ? parseCoordinates(text) : null;
  return (
    <ScrollSheet
      title={t('map.goTo')}
      hasUnsavedInput={result !== null}
      onClose={onClose}
      footer={
        <FooterButton
          label={t('map.showWay')}
          icon="navigate-outline"
          isDisabled={!result?.ok}
          onPress={() => result?.ok && onSubmit(result.value)}
          testID="map-go-to-submit"
        />
      }
    >
      <Button
        label={t('map.goToCrosshair')}
        variant="secondary"
        onPress={() => onSubmit(crosshair)}
        testID="map-go-to-crosshair"
      />
      <CoordinatesInput
        name="location"
        label={t('map.goTo')}
        value={text}
        onChange={setText}
        result={result}
      />
    </ScrollSheet>
  );
}
