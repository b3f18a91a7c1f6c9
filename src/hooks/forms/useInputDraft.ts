import { useQuery, useQueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type FieldValues,
  type Path,
  type UseFormProps,
} from 'react-hook-form';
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
export function useInputDraft<Values extends FieldValues, Output = Values>(
  formName: string,
  rowId: string,
  savedValues: Values,
  options: Pick<
    UseFormProps<NoInfer<Values>, unknown, Output>,
    'resolver' | 'mode'
  > = {},
) {
  const { database } = useServices();
  const { showError } = useNotices();
  const queryClient = useQueryClient();
  const storedDrafts = useStoredInputDrafts(formName);
  const [resumedDraft, setResumedDraft] = useState<InputDraft>();
  const queuedRef = useRef<{ draft?: InputDraft }>(null);
  if (storedDrafts && !resumedDraft) {
    setResumedDraft(storedDrafts[rowId] ?? {});
  }
  const resumed = applyInputDraft(savedValues, resumedDraft);
  const {
    control,
    formState: { errors, isSubmitted },
    getValues,
    register,
    setValue,
    setError,
    handleSubmit,
  } = useForm({
    ...options,
    values: resumed.values,
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({ control }) as Values;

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

  return {
    values,
    errors,
    setError,
    handleSubmit,
    isDirty: !isEqual(values, savedValues),
    /** True when the form opened with unsaved input. */
    isResumed: resumed.isDirty,
    changeValues(changes: Partial<Values>) {
      for (const [name, value] of Object.entries(changes)) {
        // keepDirtyValues would merge the parts of an unregistered list or location with the saved one.
        register(name as Path<Values>);
        setValue(name as Path<Values>, value, {
          shouldDirty: true,
          shouldValidate: isSubmitted || options.mode === 'onChange',
        });
      }
      storeDraft(createInputDraft(savedValues, getValues()));
    },
    /** The inputs keep their values until the caller unmounts. */
    deleteDraft: () => storeDraft(),
  };
}
