import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../context/ServicesContext';
import { AppError } from '../domain/errors';
import { openAppServices, type AppServices } from '../services/appServices';

/** Lets Home and the user's first tap use the database before the sweep does. */
const SWEEP_DELAY_MS = 3000;

type StartupState =
  | { status: 'opening' }
  | { status: 'open' | 'closing'; services: AppServices }
  | { status: 'failed'; error: unknown };

async function closeDamagedDatabase({ draftWriter, database }: AppServices) {
  // The damage can fail either step, and recovery must open all the same.
  await draftWriter.flushWrites().catch(() => undefined);
  await database.close().catch(() => undefined);
}

/** Opens the database, and closes it again for recovery. */
export function useStartupState() {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const [hasFoundDamage, setHasFoundDamage] = useState(false);

  useEffect(() => {
    if (state.status === 'opening') {
      setHasFoundDamage(false);
      openAppServices(adapters, () => setHasFoundDamage(true)).then(
        services => {
          // Opening finishes a restore that was killed before it had applied its preferences.
          queryClient.invalidateQueries();
          setState({ status: 'open', services });
        },
        error => setState({ status: 'failed', error }),
      );
    } else if (state.status === 'closing') {
      const error = new AppError(
        'databaseDamaged',
        'A statement found the database corrupt',
      );
      closeDamagedDatabase(state.services).then(() =>
        setState({ status: 'failed', error }),
      );
    } else if (state.status === 'open') {
      // A failed sweep only leaves unused files, and the next launch repeats it.
      const timer = setTimeout(
        () => state.services.sweepStorage().catch(() => undefined),
        SWEEP_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [adapters, queryClient, state]);

  const closeDatabase = useCallback(
    () =>
      setState(current =>
        current.status === 'open' ? { ...current, status: 'closing' } : current,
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
