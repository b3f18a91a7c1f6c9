import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { canBeSamePoint } from '../../domain/location/gpsLocation';
import { isPoorAccuracy, type Location } from '../../domain/location/location';
import { useGpsSelector } from '../../hooks/location/useGps';
import { useGpsTask } from '../../hooks/location/useGpsTask';
import type { LocationActions } from '../../hooks/location/useLocationActions';
import { useNotices } from '../../hooks/ui/useNotices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { WrapRow } from '../ui/Chip';
import { AverageTask } from './tasks/AverageTask';
import { BetterFixTask } from './tasks/BetterFixTask';
import { GpsProgress } from './tasks/GpsProgress';

interface GpsControlsProps {
  name: string;
  location: Location | null;
  isAccuracyAccepted: boolean;
  /** False leaves only what needs the user's attention. */
  isExpanded: boolean;
  actions: LocationActions;
}

/** Takes the next fix, after "Use current GPS" found none. */
function FirstFixTask({ actions }: { actions: LocationActions }) {
  const { t } = useFormatContext();
  const { showNotice } = useNotices();
  useGpsTask(actions.takeFix, () => {
    actions.stopTask();
    showNotice(t('location.noFix'));
  });
  return (
    <GpsProgress message={t('location.locating')} onCancel={actions.stopTask} />
  );
}

/** Shows the GPS task in progress, or the buttons that start one. */
export function GpsControls({
  name,
  location,
  isAccuracyAccepted,
  isExpanded,
  actions,
}: GpsControlsProps) {
  const { t } = useFormatContext();
  const [timedOutLocation, setTimedOutLocation] = useState<Location>();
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
      <BetterFixTask
        location={location}
        actions={actions}
        onTimeout={() => setTimedOutLocation(location)}
      >
        {acceptButton}
      </BetterFixTask>
    );
  }
  if (isPoorAccuracy(location.accuracyM) && !isAccuracyAccepted) {
    return (
      <WrapRow>
        {timedOutLocation && canBeSamePoint(timedOutLocation, location) && (
          <Banner
            tone="warning"
            message={t('location.waitTimedOut')}
            testID={`${name}-wait-timeout`}
          />
        )}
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
  return isExpanded && isAtLocation ? (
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
