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
  const state = useRef({ isChanged: false, isStopped: false }).current;

  const flushDraft = () => draftWriter.flushWrites().catch(showError);
  const flushInBackground = useEffectEvent(flushDraft);

  const flushOnLeave = useEffectEvent(async () => {
    if (!state.isChanged || state.isStopped) {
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

  function scheduleWrite() {
    if (state.isChanged && !state.isStopped) {
      draftWriter.scheduleWrite(getDraft(), showError);
    }
  }

  return {
    flushDraft,
    hasUserChange: () => state.isChanged,
    /** A change that the user did not make, such as a GPS fix, does not start a draft. */
    recordChange(isByUser: boolean) {
      state.isChanged ||= isByUser;
      scheduleWrite();
    },
    /**
     * Runs the save or discard that ends the form. Autosave stops first, because a GPS fix that
     * arrives meanwhile would write the draft again. It resumes if action rejects.
     */
    async runAndStop<Result>(action: () => Promise<Result>): Promise<Result> {
      state.isStopped = true;
      try {
        return await action();
      } catch (error) {
        state.isStopped = false;
        scheduleWrite();
        throw error;
      }
    },
  };
}
