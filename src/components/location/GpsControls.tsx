import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canBeSamePoint } from '../../domain/geo/gpsLocation';
import { isPoorAccuracy, type Location } from '../../domain/geo/location';
import type { LocationActions } from '../../hooks/location/useLocationActions';
import { useGpsSelector } from '../../hooks/useGps';
import { Button } from '../ui/Button';
import { WrapRow } from '../ui/Chip';
import { AverageTask } from './tasks/AverageTask';
import { BetterFixTask } from './tasks/BetterFixTask';
import { FirstFixTask } from './tasks/FirstFixTask';

interface GpsControlsProps {
  name: string;
  location: Location | null;
  isAccuracyAccepted: boolean;
  actions: LocationActions;
}

/** Shows the GPS task in progress, or the buttons that start one. */
export function GpsControls({
  name,
  location,
  isAccuracyAccepted,
  actions,
}: GpsControlsProps) {
  const { t } = useTranslation();
  // Null without a fix. Elsewhere, as in an edit at home, GPS cannot improve the location.
  const isAtLocation = useGpsSelector(
    ({ fix }) => fix && location && canBeSamePoint(location, fix),
  );
  if (actions.taskName === 'firstFix') {
    return <FirstFixTask actions={actions} />;
  }
  if (location?.source !== 'gps') {
    return null;
  }
  if (actions.taskName === 'average') {
    return <AverageTask location={location} actions={actions} />;
  }
  const acceptButton = (
    <Button
      variant="secondary"
      label={t('location.accept')}
      onPress={actions.acceptAccuracy}
      style={styles.choice}
      testID={`${name}-accept`}
    />
  );
  if (actions.taskName === 'betterFix') {
    return (
      <BetterFixTask location={location} actions={actions}>
        {acceptButton}
      </BetterFixTask>
    );
  }
  if (isPoorAccuracy(location.accuracyM) && !isAccuracyAccepted) {
    return (
      <WrapRow>
        {isAtLocation !== false && (
          <Button
            label={t('location.wait')}
            onPress={() => actions.startTask('betterFix')}
            style={styles.choice}
            testID={`${name}-wait`}
          />
        )}
        {acceptButton}
      </WrapRow>
    );
  }
  return isAtLocation ? (
    <Button
      variant="plain"
      icon="contract-outline"
      label={t('location.improve')}
      onPress={() => actions.startTask('average')}
      testID={`${name}-improve`}
    />
  ) : null;
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
