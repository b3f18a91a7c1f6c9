import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupTaskProvider } from '../components/backup/BackupTaskProvider';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { useDialog } from '../context/DialogContext';
import { GpsProvider } from '../context/GpsContext';
import { RecoveryContext } from '../context/RecoveryContext';
import { ScreenResultProvider } from '../context/ScreenResultContext';
import { ServicesContext } from '../context/ServicesContext';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { AppNavigator } from './AppNavigator';
import { useStartupState } from './useStartupState';

/** Opens the database, and then shows the app or the recovery screen. */
export function AppStartup() {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const { state, reopenDatabase, openRecovery } = useStartupState();

  // Recovery is offered and not forced: the readable records can still be shown and printed.
  const offerRecovery = useEffectEvent(() =>
    showDialog({
      title: t('recovery.title'),
      message: t('recovery.damageMessage'),
      confirmLabel: t('recovery.openRecovery'),
      cancelLabel: t('recovery.later'),
    }),
  );
  useEffect(() => {
    if (openRecovery) {
      offerRecovery().then(answer => answer === 'confirm' && openRecovery());
    }
  }, [openRecovery]);

  function renderContent() {
    switch (state.status) {
      case 'open':
        return (
          <ServicesContext value={state.services}>
            <RecoveryContext value={openRecovery}>
              <GpsProvider>
                <ScreenResultProvider>
                  <AppNavigator />
                </ScreenResultProvider>
              </GpsProvider>
            </RecoveryContext>
          </ServicesContext>
        );
      case 'failed':
        return <RecoveryScreen error={state.error} onRetry={reopenDatabase} />;
      default:
        return (
          <Screen>
            <LoadingState />
          </Screen>
        );
    }
  }

  return <BackupTaskProvider>{renderContent()}</BackupTaskProvider>;
}
