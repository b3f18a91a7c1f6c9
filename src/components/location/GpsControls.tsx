import { useTranslation } from 'react-i18next';
import { canBeSamePoint } from '../../domain/geo/gpsLocation';
import { isPoorAccuracy, type Location } from '../../domain/geo/location';
import type { LocationActions } from '../../hooks/location/useLocationActions';
import { useGpsSelector } from '../../hooks/useGps';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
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
  const isAtLocation = useGpsSelector(({ fix }) =>
    Boolean(fix && location && canBeSamePoint(location, fix)),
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
  // Elsewhere, as when a saved record is edited at home, GPS cannot improve this location.
  if (!isAtLocation) {
    return null;
  }
  return isPoorAccuracy(location.accuracyM) && !isAccuracyAccepted ? (
    <Banner
      tone="warning"
      message={t('location.poorAccuracyPrompt')}
      testID={`${name}-poor-accuracy`}
    >
      <Button
        label={t('location.wait')}
        onPress={() => actions.startTask('betterFix')}
        testID={`${name}-wait`}
      />
      {acceptButton}
    </Banner>
  ) : (
    <Button
      variant="plain"
      icon="contract-outline"
      label={t('location.improve')}
      onPress={() => actions.startTask('average')}
      testID={`${name}-improve`}
    />
  );
}
