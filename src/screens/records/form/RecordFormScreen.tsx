import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { useFormSource } from '../../../hooks/forms/useFormSource';
import type { RouteProps } from '../../../navigation/routes';
import { RecordForm } from './RecordForm';

export function RecordFormScreen({
  route,
  navigation,
}: RouteProps<'RecordForm'>) {
  const { t } = useTranslation();
  const { recordType, recordId } = route.params;
  const sourceQuery = useFormSource(recordType, recordId);
  if (sourceQuery.data) {
    return (
      <RecordForm
        key={sourceQuery.data.draft.recordId}
        source={sourceQuery.data}
        navigation={navigation}
      />
    );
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
