import { useEffect, useRef, useState } from 'react';
import { useFormatContext } from '../../../context/PreferencesContext';
import { averageFixes } from '../../../domain/location/averageFixes';
import type { GpsFix } from '../../../domain/location/gpsFix';
import {
  canBeSamePoint,
  isMoreAccurate,
} from '../../../domain/location/gpsLocation';
import type { Location } from '../../../domain/location/location';
import { useGpsTask } from '../../../hooks/location/useGpsTask';
import type { LocationActions } from '../../../hooks/location/useLocationActions';
import { useIsAppInForeground } from '../../../hooks/ui/useIsScreenActive';
import { useNotices } from '../../../hooks/ui/useNotices';
import { GpsProgress } from './GpsProgress';

const SAMPLE_COUNT = 20;

/** Replaces location with the average of SAMPLE_COUNT fixes, unless that is worse or elsewhere. */
export function AverageTask({
  location,
  actions,
}: {
  location: Location;
  actions: LocationActions;
}) {
  const { stopTask, takeAverage } = actions;
  const { t } = useFormatContext();
  const { showNotice } = useNotices();
  const isForeground = useIsAppInForeground();
  const fixesRef = useRef(new Set<GpsFix>());
  const [fixCount, setFixCount] = useState(0);

  function applyAverage() {
    const average = averageFixes([...fixesRef.current]);
    stopTask();
    if (!average || isMoreAccurate(location, average)) {
      showNotice(t('location.notImproved'));
    } else if (canBeSamePoint(location, average)) {
      takeAverage(average);
      showNotice(t('location.improved'));
    } else {
      showNotice(t('location.fixElsewhere'));
    }
  }

  function addFix(fix: GpsFix) {
    const { size } = fixesRef.current.add(fix);
    setFixCount(size);
    if (size === SAMPLE_COUNT) {
      applyAverage();
    }
  }

  useGpsTask(addFix, applyAverage);
  useEffect(() => {
    if (!isForeground) {
      stopTask();
    }
  }, [isForeground, stopTask]);

  return (
    <GpsProgress
      message={t('location.averaging', { fixCount, totalCount: SAMPLE_COUNT })}
      fraction={fixCount / SAMPLE_COUNT}
      onCancel={stopTask}
    />
  );
}
