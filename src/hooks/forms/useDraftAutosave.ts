import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { Draft } from '../../domain/forms/draft';
import { subscribeToAppState } from '../ui/useIsScreenActive';
import { useNotices } from '../ui/useNotices';
import { reloadQueries } from '../useAction';

/** Keeps a form's draft written: shortly after a change, and at once on leaving or backgrounding. */
export function useDraftAutosave(getDraft: () => Draft) {
  const { draftWriter } = useServices();
  const queryClient = useQueryClient();
  const { t } = useFormatContext();
  const { showNotice, showError } = useNotices();
  const [session] = useState(() =>
    draftWriter.openSession(getDraft().recordId),
  );
  const isChangedRef = useRef(false);
  const hasDraft = () => isChangedRef.current && !session.isEnded;

  const flushDraft = () => draftWriter.flushWrites().catch(showError);
  const flushInBackground = useEffectEvent(flushDraft);

  const flushOnLeave = useEffectEvent(async () => {
    if (!hasDraft()) {
      return;
    }
    try {
      await draftWriter.flushWrites();
      // The flush waits for a save in progress, which ends the session.
      if (hasDraft()) {
        showNotice(t('drafts.kept'));
      }
      reloadQueries(queryClient);
    } catch (error) {
      showError(error);
    }
  });

  useEffect(() => {
    const unsubscribe = subscribeToAppState(() => flushInBackground());
    return () => {
      unsubscribe();
      flushOnLeave();
    };
  }, []);

  return {
    flushDraft,
    /** A change that the user did not make, such as a GPS fix, does not start a draft. */
    recordChange(isByUser: boolean) {
      isChangedRef.current ||= isByUser;
      if (hasDraft()) {
        draftWriter.scheduleWrite(getDraft(), showError);
      }
    },
  };
}
