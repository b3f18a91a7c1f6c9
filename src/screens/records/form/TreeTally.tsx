import { useState } from 'react';
import { createBlankDraft } from '../../../domain/forms/draft';
import { createNextTreeValues, extendTally } from '../../../domain/forms/tally';
import type { FormValues } from '../../../domain/records/definition';
import type { FieldRecord } from '../../../domain/records/record';
import { useGpsSelector } from '../../../hooks/useGps';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { RecordForm, type RecordFormProps } from './RecordForm';

/** The form of a new tree, which "Save and add next" replaces with the form of the next one. */
export function TreeTally({
  source: firstSource,
  ...routeProps
}: RecordFormProps) {
  const [source, setSource] = useState(firstSource);
  const { draft } = source;
  useKeepAwake(draft.tally !== undefined);
  // Holds the GPS watch, which would otherwise restart between two forms.
  useGpsSelector(() => null);

  function openNextTree(tree: FieldRecord<'tree'>, values: FormValues) {
    const tally = extendTally(draft.tally, tree, values);
    const nextValues = createNextTreeValues(tree, tally);
    setSource({
      kind: 'nextTree',
      draft: {
        ...createBlankDraft('tree', draft.girthUnit, nextValues),
        tally,
      },
      savedRecord: null,
    });
  }

  return (
    <RecordForm
      key={draft.recordId}
      {...routeProps}
      source={source}
      onAddNext={openNextTree}
    />
  );
}
