import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/ServicesContext';
import { useNotices } from './useNotices';

/** Tells the user once per launch: the signal comes and goes all day in the forest. */
export function useOfflineNotice(): void {
  const { connectivity } = useAdapters();
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const showOfflineNotice = useEffectEvent(() =>
    showNotice(t('common.offlineNotice')),
  );
  useEffect(() => {
    let hasNotified = false;
    return connectivity.subscribe(({ isOffline }) => {
      if (isOffline && !hasNotified) {
        hasNotified = true;
        showOfflineNotice();
      }
    });
  }, [connectivity]);
}
