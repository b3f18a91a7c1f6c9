import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  createNoticeStore,
  NoticeContext,
  type NoticeStore,
} from '../../context/NoticeContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { useStore } from '../../hooks/ui/useStore';

const DURATIONS_MS = { info: 2500, error: 7000 };

function useExpiry(
  store: NoticeStore,
  key: 'displayedNotice' | 'actionNotice',
) {
  const notice = useStore(store, state => state[key]);
  useEffect(() => {
    if (notice && !notice.isPersistent) {
      const timer = setTimeout(
        () => store.removeNotice(notice),
        notice.action?.durationMs ?? DURATIONS_MS[notice.tone],
      );
      return () => clearTimeout(timer);
    }
  }, [notice, store]);
}

/** Tells the user once per launch: the signal comes and goes all day in the forest. */
function useOfflineNotice(store: NoticeStore) {
  const { connectivity } = useAdapters();
  const { t } = useFormatContext();
  const showOfflineNotice = useEffectEvent(() =>
    store.addNotice({ tone: 'info', text: t('common.offlineNotice') }),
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

export function NoticeProvider({ children }: PropsWithChildren) {
  const [store] = useState(createNoticeStore);
  useExpiry(store, 'displayedNotice');
  useExpiry(store, 'actionNotice');
  useOfflineNotice(store);
  return <NoticeContext value={store}>{children}</NoticeContext>;
}
