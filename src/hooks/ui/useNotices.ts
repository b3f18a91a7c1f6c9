import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useMemo } from 'react';
import {
  OUTLET_LAYERS,
  useNoticeStore,
  type Notice,
  type NoticeAction,
  type NoticeState,
  type Outlet,
} from '../../context/NoticeContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeError } from '../../domain/errors';
import { useErrorLog } from '../errorLog/useErrorLog';
import { useStore } from './useStore';

/** Work that ends sooner needs no notice. */
const PENDING_NOTICE_DELAY_MS = 300;

export function useNotices() {
  const { t } = useFormatContext();
  const store = useNoticeStore();
  const errorLog = useErrorLog();
  return useMemo(
    () => ({
      /**
       * Returns a function that removes the notice early. The notice outlives its caller, and
       * only another notice with an action replaces one that has an action.
       */
      showNotice(text: string, action?: NoticeAction): () => void {
        const notice: Notice = { tone: 'info', text, action };
        store.addNotice(notice);
        return () => store.removeNotice(notice);
      },
      /** Shows text until work settles, and returns its outcome. */
      showNoticeDuring<Result>(work: Promise<Result>, text: string) {
        const notice: Notice = { tone: 'info', text, isPersistent: true };
        const timer = setTimeout(
          () => store.addNotice(notice),
          PENDING_NOTICE_DELAY_MS,
        );
        return work.finally(() => {
          clearTimeout(timer);
          store.removeNotice(notice);
        });
      },
      showError(error: unknown): void {
        errorLog?.logError(error, 'shown');
        store.addNotice({ tone: 'error', text: describeError(error, t) });
      },
    }),
    [store, errorLog, t],
  );
}

/** Returns the newest outlet of the highest layer. */
function selectActiveOutlet(outlets: readonly Outlet[]): Outlet | undefined {
  return OUTLET_LAYERS.flatMap(layer =>
    outlets.filter(outlet => outlet.layer === layer),
  ).pop();
}

/** Makes the caller an outlet while its screen has the focus, and returns the notices while it is the active one. */
export function useOutletNotices(layer: Outlet['layer']) {
  const id = useId();
  const store = useNoticeStore();
  // Not useFocusEffect, which throws outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    let unregisterOutlet: (() => void) | undefined;
    function updateRegistration() {
      unregisterOutlet?.();
      if (navigation?.isFocused() ?? true) {
        unregisterOutlet = store.registerOutlet({ id, layer });
      }
    }
    updateRegistration();
    const removeFocusListener = navigation?.addListener(
      'focus',
      updateRegistration,
    );
    const removeBlurListener = navigation?.addListener(
      'blur',
      updateRegistration,
    );
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      unregisterOutlet?.();
    };
  }, [id, layer, navigation, store]);

  const selectOwnState = (state: NoticeState) =>
    selectActiveOutlet(state.outlets)?.id === id ? state : undefined;
  return {
    plainNotice: useStore(store, state => selectOwnState(state)?.plainNotice),
    actionNotice: useStore(store, state => selectOwnState(state)?.actionNotice),
  };
}
