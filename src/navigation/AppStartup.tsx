import { useEffect, useEffectEvent } from 'react';
import { BackupTaskProvider } from '../components/backup/BackupTaskProvider';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { useDialog } from '../context/DialogContext';
import { useFormatContext } from '../context/PreferencesContext';
import { RecoveryContext } from '../context/RecoveryContext';
import { ScreenResultProvider } from '../context/ScreenResultContext';
import { ServicesContext } from '../context/ServicesContext';
import { UpgradeScreen } from '../screens/storage/UpgradeScreen';
import type { AppRuntime } from '../services/appRuntime';
import { AppNavigator } from './AppNavigator';
import { createLazyScreen } from './lazyScreens';
import { useStartupState } from './useStartupState';

const RecoveryScreen = createLazyScreen('tools', 'RecoveryScreen');

/** Opens the database, and then shows the app or the recovery screen. */
export function AppStartup({ runtime }: { runtime: AppRuntime }) {
  const { t } = useFormatContext();
  const showDialog = useDialog();
  const { state, reopenDatabase, openRecovery } = useStartupState(runtime);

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
              <ScreenResultProvider>
                <AppNavigator />
              </ScreenResultProvider>
            </RecoveryContext>
          </ServicesContext>
        );
      case 'upgrading':
        return <UpgradeScreen fraction={state.fraction} />;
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
