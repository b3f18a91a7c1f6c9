import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CoordinatesInput } from '../../../components/location/CoordinatesInput';
import { Button, FooterButton } from '../../../components/ui/Button';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import type { Coordinates } from '../../../domain/geo/location';
import { parseCoordinates } from '../../../domain/parsing/parseCoordinates';

interface GoToSheetProps {
  crosshair: Coordinates;
  onSubmit(target: Coordinates): void;
  onClose(): void;
}

export function GoToSheet({ crosshair, onSubmit, onClose }: GoToSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const result = text.trim() ? parseCoordinates(text) : null;
  return (
    <Sheet
      title={t('map.goTo')}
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
      <ScrollBody>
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
      </ScrollBody>
    </Sheet>
  );
}
