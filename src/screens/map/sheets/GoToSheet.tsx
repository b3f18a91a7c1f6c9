import { useState } from 'react';
import { TextField } from '../../../components/forms/TextField';
import { Banner } from '../../../components/ui/Banner';
import { Button, FooterButton } from '../../../components/ui/Button';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { formatCoordinates } from '../../../domain/geo/formatCoordinates';
import { isInGujarat, type Coordinates } from '../../../domain/geo/location';
import { parseCoordinates } from '../../../domain/parsing/parseCoordinates';

interface GoToSheetProps {
  crosshair: Coordinates;
  onSubmit(target: Coordinates): void;
  onClose(): void;
}

export function GoToSheet({ crosshair, onSubmit, onClose }: GoToSheetProps) {
  const { t, coordinateFormat } = useFormatContext();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseCoordinates(text);
  const target = result.ok ? result.value : null;
  const swappedTarget = target && { lat: target.lng, lng: target.lat };
  const submitText = () => (target ? onSubmit(target) : setIsSubmitted(true));
  return (
    <Sheet
      title={t('map.goTo')}
      onClose={onClose}
      footer={
        <FooterButton
          label={t('map.showWay')}
          icon="navigate-outline"
          onPress={submitText}
          testID="map-go-to-submit"
        />
      }
    >
      <ScrollBody>
        <TextField
          name="coordinates"
          label={t('map.coordinates')}
          hint={
            target
              ? formatCoordinates(target, coordinateFormat)
              : t('map.coordinatesHint')
          }
          error={
            isSubmitted && !result.ok
              ? t(`errors.${result.errorCode}`)
              : undefined
          }
          value={text}
          onChange={setText}
          onSubmitEditing={submitText}
          autoCapitalize="none"
          returnKeyType="go"
        />
        {swappedTarget && !isInGujarat(target) && (
          <Banner tone="warning" message={t('location.outsideGujarat')}>
            {isInGujarat(swappedTarget) && (
              <Button
                label={t('location.swap')}
                variant="secondary"
                onPress={() =>
                  setText(formatCoordinates(swappedTarget, 'decimalDegrees'))
                }
                testID="map-go-to-swap"
              />
            )}
          </Banner>
        )}
        <Button
          label={t('map.goToCrosshair')}
          variant="secondary"
          onPress={() => onSubmit(crosshair)}
          testID="map-go-to-crosshair"
        />
      </ScrollBody>
    </Sheet>
  );
}
