import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { Draft } from '../../domain/forms/draft';
import { DRAFTS_QUERY_NAME } from '../useDrafts';
import { useNotices } from '../useNotices';

/** Keeps a form's draft written: shortly after a change, and at once on leaving or backgrounding. */
export function useDraftAutosave(getDraft: () => Draft) {
  const { draftWriter } = useServices();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { showNotice, showError } = useNotices();
  const stateRef = useRef<'untouched' | 'changed' | 'finished'>('untouched');

  const flushDraft = () => draftWriter.flushWrites().catch(showError);
  const flushInBackground = useEffectEvent(flushDraft);

  const flushOnLeave = useEffectEvent(async () => {
    if (stateRef.current !== 'changed') {
      return;
    }
    try {
      await draftWriter.flushWrites();
      showNotice(t('drafts.kept'));
      await queryClient.invalidateQueries({ queryKey: [DRAFTS_QUERY_NAME] });
    } catch (error) {
      showError(error);
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      flushInBackground(),
    );
    return () => {
      subscription.remove();
      flushOnLeave();
    };
  }, []);

  return {
    flushDraft,
    /** A change that the user did not make, such as a GPS fix, does not start a draft. */
    recordChange(isByUser: boolean) {
      if (isByUser && stateRef.current === 'untouched') {
        stateRef.current = 'changed';
      }
      if (stateRef.current === 'changed') {
        draftWriter.scheduleWrite(getDraft(), showError);
      }
    },
    /** Call after the form was saved or discarded. */
    stopAutosave() {
      stateRef.current = 'finished';
    },
  };
}
