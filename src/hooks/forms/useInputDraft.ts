import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  applyInputDraft,
  createInputDraft,
  type InputDraft,
} from '../../domain/forms/inputDraft';
import {
  loadInputDrafts,
  writeInputDraft,
} from '../../repositories/forms/inputDraftRepository';
import { useNotices } from '../ui/useNotices';

/** Returns the stored drafts of formName by row id, or undefined while they load. */
export function useStoredInputDrafts(formName: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['inputDrafts', formName],
    queryFn: () => loadInputDrafts(database, formName),
    staleTime: 'static',
  }).data;
}

/**
 * Holds the inputs of the form that edits the row rowId, and stores each change, so that it
 * outlasts a process kill. formName and rowId must not change while the caller is mounted.
 */
export function useInputDraft<Values extends object>(
  formName: string,
  rowId: string,
  savedValues: Values,
) {
  const { database } = useServices();
  const { showError } = useNotices();
  const queryClient = useQueryClient();
  const storedDrafts = useStoredInputDrafts(formName);
  const [resumedDraft, setResumedDraft] = useState<InputDraft>();
  const [typedDraft, setTypedDraft] = useState<InputDraft>();
  const queuedRef = useRef<{ draft?: InputDraft }>(null);
  if (storedDrafts && !resumedDraft) {
    setResumedDraft(storedDrafts[rowId] ?? {});
  }
  const draft = { ...resumedDraft, ...typedDraft };

  function storeDraft(newDraft?: InputDraft) {
    queryClient.setQueryData<typeof storedDrafts>(
      ['inputDrafts', formName],
      drafts => drafts && { ...drafts, [rowId]: newDraft },
    );
    // Each write syncs to the disk, so keystrokes share the one that is still waiting.
    if (queuedRef.current) {
      queuedRef.current.draft = newDraft;
      return;
    }
    const queuedWrite = (queuedRef.current = { draft: newDraft });
    database
      .runTransaction(sql => {
        queuedRef.current = null;
        return writeInputDraft(sql, formName, rowId, queuedWrite.draft);
      })
      .catch(error => {
        queuedRef.current = null;
        showError(error);
      });
  }

  const storeChanges = useEffectEvent(() => storeDraft(draft));
  useEffect(() => {
    if (resumedDraft && typedDraft) {
      storeChanges();
    }
  }, [resumedDraft, typedDraft]);

  return {
    ...applyInputDraft(savedValues, draft),
    /** True when the form opened with unsaved input. */
    isResumed: applyInputDraft(savedValues, resumedDraft).isDirty,
    touchedNames: Object.keys(draft),
    changeValues: (changes: Partial<Values>) =>
      setTypedDraft(previousDraft => ({
        ...previousDraft,
        ...createInputDraft(savedValues, changes),
      })),
    /** The inputs keep their values until the caller unmounts. */
    deleteDraft: () => storeDraft(),
  };
}
