import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { FieldRecord } from '../../domain/records/record';
import { treeDefinition } from '../../domain/records/tree';
import {
  createNextTallyState,
  createTallyState,
  deriveCarriedState,
  listFollowingInputs,
  readTallyState,
  type TallyState,
} from '../../domain/trees/tallyDraft';
import { listTreeQuestions } from '../../domain/trees/treeQuestions';
import { loadTallyProgress } from '../../repositories/trees/tallyRepository';
import { isTreeNumberDuplicate } from '../../repositories/trees/treeRepository';
import { saveRecord } from '../../usecases/records/saveRecord';
import type { FormSource } from '../forms/useFormSource';
import { useRecordForm } from '../forms/useRecordForm';
import { useFixListener } from '../location/useGps';
import { useTreeCapture } from './useTreeCapture';

interface TreeFormOptions {
  openNextTree(state: TallyState): void;
  closeForm?(): void;
}

/** The form of one tree, with the rules of its tally if it is the next tree of one. */
export function useTreeForm(
  source: FormSource,
  { openNextTree, closeForm }: TreeFormOptions,
) {
  const { database } = useServices();
  const { recordId } = source.draft;
  const [tallyState, setTallyState] = useState(() =>
    readTallyState(source.draft),
  );
  // The draft is written in the event that changes the state, before the next render.
  const stateRef = useRef(tallyState);
  const startsTallyRef = useRef(false);
  const capture = useTreeCapture(updateState);
  const { data: progress, isFetching } = useQuery({
    queryKey: ['tallyProgress', tallyState?.id],
    queryFn: tallyState
      ? () => loadTallyProgress(database, tallyState.id)
      : skipToken,
  });

  function updateState(changes: Partial<TallyState>) {
    stateRef.current &&= { ...stateRef.current, ...changes };
    setTallyState(stateRef.current);
  }

  const form = useRecordForm(source, {
    definition: treeDefinition,
    closeForm,
    getDraftProperties: () => ({ tally: stateRef.current }),
    deriveInputs: (changes, values, isByUser) =>
      stateRef.current && isByUser
        ? capture.deriveInputs(changes, values, stateRef.current)
        : {},
    async listQuestions(attempt, context) {
      const tree = { ...attempt.fields, id: recordId };
      const isNumberDuplicate = await isTreeNumberDuplicate(database, tree);
      return listTreeQuestions(
        { ...attempt, isNumberDuplicate, tallyState: stateRef.current },
        context,
      );
    },
    saveOutput(services, output) {
      // A tally that a tree starts takes the id of that tree.
      const tallyId = tallyState?.id ?? (startsTallyRef.current && recordId);
      const fields = { ...output.fields, ...(tallyId && { tallyId }) };
      return saveRecord(services, { ...output, fields });
    },
  });

  useFixListener(Boolean(tallyState?.takesGps), fix => {
    const input =
      stateRef.current &&
      capture.applyFix(fix, form.getValues(), stateRef.current);
    if (input) {
      form.changeField('location', input, false);
    }
  });

  /** The last tree can be corrected or deleted while this form is open, or is a draft. */
  const followLastTree = useEffectEvent(() => {
    const state = stateRef.current;
    const { isSaving } = form.statusStore.getValue();
    if (!state || !progress || isFetching || isSaving) {
      return;
    }
    const [lastTree, previousTree] = progress.lastTrees;
    const [compartment = state.carriedInputs.compartment] =
      progress.tally.compartments;
    const carriedState = lastTree
      ? deriveCarriedState(lastTree, previousTree)
      : { carriedInputs: { ...state.carriedInputs, compartment } };
    updateState(carriedState);
    listFollowingInputs(
      form.getValues(),
      state,
      carriedState.carriedInputs,
    ).forEach(([name, input]) => form.changeField(name, input, false));
  });
  useEffect(() => followLastTree(), [progress, isFetching]);

  return {
    form,
    tallyState,
    progress,
    async saveAndAddNext() {
      if (startsTallyRef.current) {
        return;
      }
      startsTallyRef.current = true;
      await form.submitForm(tree =>
        openNextTree(
          createNextTallyState(
            stateRef.current ?? createTallyState(recordId),
            tree as FieldRecord<'tree'>,
            progress?.lastTrees[0],
          ),
        ),
      );
      startsTallyRef.current = false;
    },
  };
}
