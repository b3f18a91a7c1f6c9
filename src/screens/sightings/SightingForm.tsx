import { useState } from 'react';
import { sightingDefinition } from '../../domain/records/sighting';
import {
  hasFixedTotal,
  listSightingQuestions,
  updateTotal,
} from '../../domain/sightings/sightingTotal';
import { useRecordForm } from '../../hooks/forms/useRecordForm';
import { saveRecord } from '../../usecases/records/saveRecord';
import { RecordForm, type TypeFormProps } from '../records/form/RecordForm';

export function SightingForm({ source }: TypeFormProps) {
  // Mutable, because a change writes the draft before the next render.
  const [draft] = useState(() => ({
    ...source.draft,
    isTotalFixed: hasFixedTotal(source.draft),
  }));
  const form = useRecordForm(
    { ...source, draft },
    {
      definition: sightingDefinition,
      saveOutput: saveRecord,
      listQuestions: listSightingQuestions,
      deriveInputs(changes, values) {
        const total = updateTotal(draft.isTotalFixed, changes, values);
        draft.isTotalFixed = total.isTotalFixed;
        return total.inputs;
      },
    },
  );
  return (
    <RecordForm
      form={form}
      timeNames={['observedAt']}
      locationName="location"
      rows={[
        ['species'],
        ['maleCount', 'femaleCount'],
        ['young', 'count'],
        ['evidence'],
        ['pugmarkLengthCm', 'pugmarkWidthCm'],
        ['pugmarkFreshness'],
      ]}
      moreRows={[
        ['adults', 'subAdults'],
        ['travelDirection'],
        ['placeName'],
        ['behaviour'],
        ['identificationMarks'],
      ]}
    />
  );
}
