import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters, useServices } from '../../context/ServicesContext';
import { isPoorAccuracy } from '../../domain/location/location';
import type { PatrolState } from '../../domain/patrol/patrol';
import { useGpsSelector } from '../../hooks/location/useGps';
import { useIsScreenActive } from '../../hooks/ui/useIsScreenActive';
import { useNotices } from '../../hooks/ui/useNotices';
import { GpsBanner } from '../location/GpsBanner';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Retries the write whenever the user returns, because a patrol without fixes has no next write. */
function WriteErrorBanner({ error }: { error: unknown }) {
  const { patrolRecorder } = useServices();
  const isActive = useIsScreenActive();
  useEffect(() => {
    if (isActive) {
      patrolRecorder.storePatrol();
    }
  }, [patrolRecorder, isActive]);
  return <ErrorBanner error={error} />;
}

/** The route takes no poor fix, so that counts as none. */
function ReceiverBanner() {
  const status = useGpsSelector(state => {
    // A few seconds without a fix are usual under a canopy, and must not move the tiles below.
    const fix = state.fix ?? state.agedFix;
    if (!fix || state.status === 'approximate') {
      return state.status;
    }
    return isPoorAccuracy(fix.accuracyM) ? 'searching' : 'fixed';
  });
  return <GpsBanner status={status} />;
}

function BatterySaverBanner() {
  const { t } = useFormatContext();
  const { gps } = useAdapters();
  const { showError } = useNotices();
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? null : (
    <Banner
      tone="warning"
      message={t(
        Platform.OS === 'ios'
          ? 'patrol.batterySaverIos'
          : 'patrol.batterySaver',
      )}
      testID="patrol-battery-saver"
    >
      <Button
        variant="secondary"
        label={t('location.blockedAction')}
        // The app's page in the phone's settings holds its battery setting too.
        onPress={() => gps.openPermissionSettings().catch(showError)}
      />
      <Button
        variant="plain"
        label={t('common.close')}
        onPress={() => setIsDismissed(true)}
      />
    </Banner>
  );
}

/** Says what is wrong with the running patrol's route, and what to do about it. */
export function PatrolBanners({ patrol }: { patrol: PatrolState }) {
  const { t } = useFormatContext();
  const { status, gapCount, isMocked, writeError } = patrol;
  return (
    <>
      {writeError ? <WriteErrorBanner error={writeError} /> : null}
      {status === 'recording' && <ReceiverBanner />}
      {status === 'denied' && (
        <Banner tone="warning" message={t('patrol.noPermission')} />
      )}
      {isMocked && <Banner tone="warning" message={t('patrol.mocked')} />}
      {(status === 'interrupted' || gapCount > 0) && <BatterySaverBanner />}
    </>
  );
}
