import { useFormSource } from '../../../hooks/forms/useFormSource';
import type { RouteProps } from '../../../navigation/routes';
import { DiaryForm } from '../../diary/DiaryForm';
import { IncidentForm } from '../../incidents/IncidentForm';
import { RescueForm } from '../../rescues/RescueForm';
import { SightingForm } from '../../sightings/SightingForm';
import { TreeForm } from '../../trees/TreeForm';
import { RecordFallback } from '../RecordFallback';

const FORMS = {
  tree: TreeForm,
  tourDiary: DiaryForm,
  sighting: SightingForm,
  livestockKill: IncidentForm,
  rescue: RescueForm,
};

export function RecordFormScreen(routeProps: RouteProps<'RecordForm'>) {
  const { recordType, recordId } = routeProps.route.params;
  const sourceQuery = useFormSource(recordType, recordId);
  const source = sourceQuery.data;
  if (source) {
    const Form = FORMS[source.draft.recordType];
    return <Form key={source.draft.recordId} {...routeProps} source={source} />;
  }
  return <RecordFallback query={sourceQuery} recordType={recordType} />;
}
