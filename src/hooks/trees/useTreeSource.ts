import { useState } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { createBlankDraft } from '../../domain/forms/draft';
import {
  convertDraftUnit,
  createTallyState,
  type TallyState,
  type TreeDraft,
} from '../../domain/trees/tallyDraft';
import type { FormSource } from '../forms/useFormSource';
import { useGpsSelector } from '../location/useGps';
import { useKeepAwake } from '../tasks/useKeepAwake';

/** Holds the source of the current tree's form. With tallyId, the first form continues that tally. */
export function useTreeSource(firstSource: FormSource, tallyId?: string) {
  const { girthUnit } = usePreferences();

  function createNextSource(tally: TallyState): FormSource {
    const draft: TreeDraft = {
      ...createBlankDraft('tree', girthUnit, tally.carriedInputs),
      tally,
    };
    return { kind: 'blank', draft, savedRecord: null };
  }

  const [initialSource] = useState(() =>
    tallyId
      ? createNextSource(createTallyState(tallyId))
      : {
          ...firstSource,
          draft: convertDraftUnit(firstSource.draft, girthUnit),
        },
  );
  const [nextSource, setNextSource] = useState<FormSource>();
  const source = nextSource ?? initialSource;
  const { tally }: TreeDraft = source.draft;
  useKeepAwake(tally !== undefined);
  // Holds the GPS watch, which would otherwise restart between two forms.
  useGpsSelector(() => null);
  return {
    source,
    isNextTree: nextSource !== undefined,
    openNextTree: (state: TallyState) => setNextSource(createNextSource(state)),
  };
}
