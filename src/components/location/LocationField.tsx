import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { parseLocationInput } from '../../domain/fields/locationCodec';
import { isGpsUnavailable } from '../../domain/location/gpsFix';
import {
  isPoorAccuracy,
  type Location,
  type LocationInput,
} from '../../domain/location/location';
import { normalizeText } from '../../domain/parsing/normalizeText';
import { useGpsSelector } from '../../hooks/location/useGps';
import { useLocationActions } from '../../hooks/location/useLocationActions';
import { spacing } from '../../theme/tokens';
import { type FieldProps } from '../forms/FieldFrame';
import { SourceButton } from '../forms/SourceButton';
import { CoordinatesInput } from './CoordinatesInput';
import { GpsBanner } from './GpsBanner';
import { GpsControls } from './GpsControls';
import { LiveGpsStatus } from './LiveGpsStatus';
import { LocationLine } from './LocationLine';

interface LocationFieldProps extends FieldProps<LocationInput> {
  /** True only for the main location of a new form. Automatic values have isAutomatic set. */
  canFillAutomatically: boolean;
  renderCaption?(location: Location): ReactNode;
}

/** One line, which expands to the sources of a location on a tap, or when GPS cannot supply one. */
export function LocationField({
  name,
  label,
  isRequired,
  value,
  onChange,
  canFillAutomatically,
  error,
  renderCaption,
}: LocationFieldProps) {
  const { t } = useFormatContext();
  const status = useGpsSelector(state => state.status);
  const actions = useLocationActions(value, onChange, canFillAutomatically);
  const [isOpened, setIsOpened] = useState(false);
  const result = parseLocationInput(value);
  const parsedLocation = (result.ok && result.value) || null;
  const isTyped = normalizeText(value.typedText) !== '';
  const location = isTyped ? null : value.location;
  const isEmpty = !isTyped && !location;
  // A form's second, optional location would repeat the banner of its first.
  const needsFix =
    actions.taskName !== null ||
    (!value.location && (isRequired || canFillAutomatically));
  const isWaitingForFix = actions.isAwaitingFix && !isGpsUnavailable(status);
  const isLimitedByPermission =
    status === 'approximate' && isPoorAccuracy(location?.accuracyM ?? null);
  const isTaskBlocked = actions.taskName !== null && isGpsUnavailable(status);
  const isExpanded =
    isOpened ||
    (needsFix && isEmpty && !isWaitingForFix) ||
    Boolean(error) ||
    !result.ok;

  function requestFix() {
    // The other sources stay in view while the request waits.
    setIsOpened(status !== 'fixed');
    actions.requestFix();
  }

  function typeText(text: string) {
    // Text that becomes valid must not collapse the box under the cursor.
    setIsOpened(true);
    actions.typeText(text);
  }

  return (
    <View style={styles.content} testID={`field-${name}`}>
      <View style={styles.line}>
        <LocationLine
          name={name}
          label={label}
          location={parsedLocation}
          isWaitingForFix={isEmpty && isWaitingForFix}
          isExpanded={isExpanded}
          onPress={() => setIsOpened(!isExpanded)}
        >
          {parsedLocation && renderCaption?.(parsedLocation)}
        </LocationLine>
      </View>
      {((isExpanded && needsFix) || isLimitedByPermission || isTaskBlocked) && (
        <GpsBanner status={status} />
      )}
      {!isTyped && (needsFix || location?.source === 'gps') && (
        <LiveGpsStatus
          name={name}
          location={location}
          isExpanded={isExpanded}
        />
      )}
      <GpsControls
        name={name}
        location={location}
        isAccuracyAccepted={value.isAccuracyAccepted}
        isExpanded={isExpanded}
        actions={actions}
      />
      {isExpanded && (
        <>
          <View style={styles.sources}>
            <SourceButton
              icon="locate-outline"
              label={t('location.useGps')}
              onPress={requestFix}
              testID={`${name}-use-gps`}
            />
            <SourceButton
              icon="map-outline"
              label={t('location.pickOnMap')}
              onPress={() => actions.openMap(parsedLocation)}
              testID={`${name}-pick-on-map`}
            />
            {location && !isRequired && (
              <SourceButton
                icon="close-outline"
                label={t('common.clear')}
                onPress={actions.clearLocation}
                testID={`${name}-clear`}
              />
            )}
          </View>
          <CoordinatesInput
            name={name}
            label={label}
            error={error}
            value={value.typedText}
            onChange={typeText}
            result={isTyped ? result : null}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
  // The touch target of the line already holds the space below its text.
  line: { marginBottom: -spacing.sm },
  sources: { flexDirection: 'row', gap: spacing.sm },
});
