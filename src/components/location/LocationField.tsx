import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseLocationInput } from '../../domain/forms/formSchema';
import {
  isPoorAccuracy,
  type Coordinates,
  type LocationInput,
} from '../../domain/geo/location';
import { normalizeText } from '../../domain/parsing/normalizeText';
import { useLocationActions } from '../../hooks/location/useLocationActions';
import { useGpsSelector } from '../../hooks/useGps';
import { spacing } from '../../theme/tokens';
import { FieldFrame, type FieldProps } from '../forms/FieldFrame';
import { Button } from '../ui/Button';
import { CoordinatesInput } from './CoordinatesInput';
import { GpsBanner } from './GpsBanner';
import { GpsControls } from './GpsControls';
import { LiveGpsStatus } from './LiveGpsStatus';
import { SelectedLocation } from './SelectedLocation';
import { SourceButton } from './SourceButton';

interface LocationFieldProps extends FieldProps<LocationInput> {
  /** True only for the main location of a new form. Automatic values have isAutomatic set. */
  canFillAutomatically: boolean;
  /** The coordinates of the form's first photo that has any; offered while there is no location. */
  photoCoordinates?: Coordinates;
}

export function LocationField({
  value,
  onChange,
  canFillAutomatically,
  photoCoordinates,
  error,
  ...frameProps
}: LocationFieldProps) {
  const { name, label, isRequired } = frameProps;
  const { t } = useTranslation();
  const status = useGpsSelector(state => state.status);
  const actions = useLocationActions(value, onChange, canFillAutomatically);
  const result = parseLocationInput(value);
  const isTyped = normalizeText(value.typedText) !== '';
  const location = isTyped ? null : value.location;
  const isEmpty = !isTyped && !location;
  // A form's second, optional location would repeat the banner of its first.
  const needsFix =
    actions.taskName !== null ||
    (!value.location && (isRequired || canFillAutomatically));
  const isLimitedByPermission =
    status === 'approximate' && isPoorAccuracy(location?.accuracyM ?? null);
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.content} testID={`field-${name}`}>
        {location && (
          <SelectedLocation
            name={name}
            location={location}
            onClear={isRequired ? undefined : actions.clearLocation}
          />
        )}
        {(needsFix || isLimitedByPermission) && <GpsBanner status={status} />}
        {!isTyped && (needsFix || location?.source === 'gps') && (
          <LiveGpsStatus name={name} location={location} />
        )}
        <GpsControls
          name={name}
          location={location}
          isAccuracyAccepted={value.isAccuracyAccepted}
          actions={actions}
        />
        <View style={styles.sources}>
          <SourceButton
            icon="locate-outline"
            label={t('location.useGps')}
            onPress={actions.requestFix}
            testID={`${name}-use-gps`}
          />
          <SourceButton
            icon="map-outline"
            label={t('location.pickOnMap')}
            onPress={() => actions.openMap(result.ok ? result.value : null)}
            testID={`${name}-pick-on-map`}
          />
        </View>
        {photoCoordinates && isEmpty && (
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('location.usePhoto')}
            onPress={() => actions.setPoint(photoCoordinates, 'manual')}
            testID={`${name}-use-photo`}
          />
        )}
        <CoordinatesInput
          name={name}
          label={label}
          error={error}
          value={value.typedText}
          onChange={actions.typeText}
          result={isTyped ? result : null}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  sources: { flexDirection: 'row', gap: spacing.sm },
});
