import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useFormSource } from '../../../hooks/forms/useFormSource';
import type { RouteProps } from '../../../navigation/routes';
import { DiaryForm } from '../../diary/DiaryForm';
import { IncidentForm } from '../../incidents/IncidentForm';
import { RescueForm } from '../../rescues/RescueForm';
import { SightingForm } from '../../sightings/SightingForm';
import { TreeForm } from '../../trees/TreeForm';

const FORMS = {
  tree: TreeForm,
  tourDiary: DiaryForm,
  sighting: SightingForm,
  livestockKill: IncidentForm,
  rescue: RescueForm,
};

export function RecordFormScreen(routeProps: RouteProps<'RecordForm'>) {
  const { t } = useFormatContext();
  const { recordType, recordId } = routeProps.route.params;
  const sourceQuery = useFormSource(recordType, recordId);
  const source = sourceQuery.data;
  if (source) {
    const Form = FORMS[source.draft.recordType];
    return <Form key={source.draft.recordId} {...routeProps} source={source} />;
  }
  return (
    <Screen title={t(`recordNames.${recordType}`)}>
      <QueryState query={sourceQuery}>
        {() => (
          <EmptyState icon="document-outline" message={t('records.notFound')} />
        )}
      </QueryState>
    </Screen>
  );
}
