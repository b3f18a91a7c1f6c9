import { useSyncExternalStore } from 'react';
import type { ServiceNotification } from '../../adapters/location';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { PatrolState } from '../../domain/patrol/patrol';

/** Returns the running patrol, or null. While it records, it changes every ten seconds. */
export function usePatrol(): PatrolState | null {
  const { subscribe, getState } = useServices().patrolRecorder;
  return useSyncExternalStore(subscribe, getState);
}

export function useIsPatrolRunning(): boolean {
  const { subscribe, getState } = useServices().patrolRecorder;
  return useSyncExternalStore(subscribe, () => getState() !== null);
}

export function usePatrolNotification(): ServiceNotification {
  const { t } = useFormatContext();
  return { title: t('patrol.recording'), text: t('patrol.notificationText') };
}
