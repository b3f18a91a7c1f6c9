import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { AppError } from '../domain/errors';
import { preloadHomeQueries } from '../hooks/home/homeQueries';
import { bindGpsToAppState } from '../hooks/location/useGps';
import type { AppRuntime } from '../services/appRuntime';
import type { AppServices } from '../services/appServices';

/** Lets Home and the user's first tap use the database before the sweep does. */
const SWEEP_DELAY_MS = 3000;

type StartupState =
  | { status: 'opening' }
  | { status: 'upgrading'; fraction: number }
  | { status: 'open'; services: AppServices; releaseHomeQueries(): void }
  | { status: 'closing' }
  | { status: 'failed'; error: unknown };

/** Opens the database, and closes it again for recovery. */
export function useStartupState(runtime: AppRuntime) {
  const queryClient = useQueryClient();
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const [hasFoundDamage, setHasFoundDamage] = useState(false);

  useEffect(() => {
    if (state.status === 'opening') {
      setHasFoundDamage(false);
      runtime
        .openServices(
          () => setHasFoundDamage(true),
          fraction => setState({ status: 'upgrading', fraction }),
        )
        .then(
          async services => {
            // Opening finishes a restore that was killed before it had applied its preferences.
            queryClient.invalidateQueries();
            const releaseHomeQueries = await preloadHomeQueries(
              queryClient,
              services.database,
            );
            setState({ status: 'open', services, releaseHomeQueries });
          },
          error => setState({ status: 'failed', error }),
        );
    } else if (state.status === 'closing') {
      const error = new AppError(
        'databaseDamaged',
        'A statement found the database corrupt',
      );
      runtime.closeServices().then(() => setState({ status: 'failed', error }));
    } else if (state.status === 'open') {
      state.releaseHomeQueries();
      // A failed sweep only leaves unused files, and the next launch repeats it.
      const timer = setTimeout(
        () =>
          state.services
            .sweepStorage()
            .catch(error => runtime.errorLog.logError(error, 'background')),
        SWEEP_DELAY_MS,
      );
      const unbindGps = bindGpsToAppState(state.services.gpsTracker);
      return () => {
        clearTimeout(timer);
        unbindGps();
      };
    }
  }, [runtime, queryClient, state]);

  const closeDatabase = useCallback(
    () =>
      setState(current =>
        current.status === 'open' ? { status: 'closing' } : current,
      ),
    [],
  );
  return {
    state,
    reopenDatabase: () => setState({ status: 'opening' }),
    openRecovery:
      hasFoundDamage && state.status === 'open' ? closeDatabase : null,
  };
}
