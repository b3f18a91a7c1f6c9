import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createBlankDraft } from '../../../domain/forms/draft';
import { createNextTreeValues, extendTally } from '../../../domain/forms/tally';
import type { FormValues } from '../../../domain/records/definition';
import type { FieldRecord } from '../../../domain/records/record';
import { useTallyProgress } from '../../../hooks/forms/useTallyProgress';
import { useGpsSelector } from '../../../hooks/useGps';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { RecordForm, type RecordFormProps } from './RecordForm';

/** The form of a new tree, which "Save and add next" replaces with the form of the next one. */
export function TreeTally({
  source: firstSource,
  ...routeProps
}: RecordFormProps) {
  const { t } = useTranslation();
  const [source, setSource] = useState(firstSource);
  const { draft } = source;
  const { treeCount } = useTallyProgress(draft.tally);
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
      title={draft.tally && t('tally.count', { count: treeCount })}
      onAddNext={openNextTree}
    />
  );
}
