import { useEffect, useState } from 'react';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { GpsProvider } from '../context/GpsContext';
import { ScreenResultProvider } from '../context/ScreenResultContext';
import { ServicesContext, useAdapters } from '../context/ServicesContext';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { openAppServices, type AppServices } from '../services/appServices';
import { AppNavigator } from './AppNavigator';

/** Lets Home and the user's first tap use the database before the sweep does. */
const SWEEP_DELAY_MS = 3000;

/** Opens the database, and then shows the app or the recovery screen. */
export function AppStartup() {
  const adapters = useAdapters();
  const [result, setResult] = useState<{
    services?: AppServices;
    error?: unknown;
  } | null>(null);

  useEffect(() => {
    if (result === null) {
      openAppServices(adapters).then(
        services => setResult({ services }),
        error => setResult({ error }),
      );
      return;
    }
    // A failed sweep only leaves unused files, and the next launch repeats it.
    const timer = setTimeout(
      () => result.services?.sweepStorage().catch(() => undefined),
      SWEEP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [adapters, result]);

  if (result === null) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (!result.services) {
    return (
      <RecoveryScreen error={result.error} onRetry={() => setResult(null)} />
    );
  }
  return (
    <ServicesContext value={result.services}>
      <GpsProvider>
        <ScreenResultProvider>
          <AppNavigator />
        </ScreenResultProvider>
      </GpsProvider>
    </ServicesContext>
  );
}
