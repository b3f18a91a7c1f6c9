import { useState, type PropsWithChildren } from 'react';
import { useFormatContext } from '../../../context/PreferencesContext';
import type { GpsFix } from '../../../domain/location/gpsFix';
import {
  canRefineLocation,
  createGpsLocation,
} from '../../../domain/location/gpsLocation';
import {
  isPoorAccuracy,
  type Location,
} from '../../../domain/location/location';
import { useGpsTask } from '../../../hooks/location/useGpsTask';
import type { LocationActions } from '../../../hooks/location/useLocationActions';
import { useNotices } from '../../../hooks/ui/useNotices';
import { GpsProgress } from './GpsProgress';

interface BetterFixTaskProps {
  location: Location;
  actions: LocationActions;
  onTimeout(): void;
}

/** Refines location, after Wait, until its accuracy is no longer poor. */
export function BetterFixTask({
  location,
  actions,
  onTimeout,
  children,
}: PropsWithChildren<BetterFixTaskProps>) {
  const { t } = useFormatContext();
  const { showNotice } = useNotices();
  const [firstLocation] = useState(location);

  function handleFix(fix: GpsFix) {
    const canRefine = canRefineLocation(firstLocation, location, fix);
    if (canRefine) {
      actions.refineLocation(createGpsLocation(fix));
    }
    if (fix.accuracyM !== null && !isPoorAccuracy(fix.accuracyM)) {
      actions.stopTask();
      if (!canRefine) {
        showNotice(t('location.fixElsewhere'));
      }
    }
  }

  useGpsTask(handleFix, () => {
    actions.stopTask();
    onTimeout();
  });
  return (
    <>
      <GpsProgress
        message={t('location.waiting')}
        onCancel={actions.stopTask}
      />
      {children}
    </>
  );
}
