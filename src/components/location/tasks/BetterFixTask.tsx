import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { GpsFix } from '../../../domain/geo/gpsFix';
import {
  canRefineLocation,
  createGpsLocation,
} from '../../../domain/geo/gpsLocation';
import { isPoorAccuracy, type Location } from '../../../domain/geo/location';
import { useGpsTask } from '../../../hooks/location/useGpsTask';
import type { LocationActions } from '../../../hooks/location/useLocationActions';
import { useNotices } from '../../../hooks/useNotices';
import { GpsProgress } from './GpsProgress';

/** Refines location, after Wait, until its accuracy is no longer poor. */
export function BetterFixTask({
  location,
  actions,
  children,
}: PropsWithChildren<{ location: Location; actions: LocationActions }>) {
  const { t } = useTranslation();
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

  useGpsTask(handleFix, actions.stopTask);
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
