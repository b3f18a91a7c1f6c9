import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { useFormSource } from '../../../hooks/forms/useFormSource';
import type { RouteProps } from '../../../navigation/routes';
import { RecordForm } from './RecordForm';
import { TreeTally } from './TreeTally';

export function RecordFormScreen(routeProps: RouteProps<'RecordForm'>) {
  const { t } = useTranslation();
  const { params } = routeProps.route;
  const sourceQuery = useFormSource(params);
  const source = sourceQuery.data;
  if (source) {
    const isNewTree = params.recordType === 'tree' && !source.savedRecord;
    const Form = isNewTree ? TreeTally : RecordForm;
    return <Form key={source.draft.recordId} {...routeProps} source={source} />;
  }
  return (
    <Screen title={t(`recordNames.${params.recordType}`)}>
      <QueryState query={sourceQuery}>
        {() => (
          <EmptyState icon="document-outline" message={t('records.notFound')} />
        )}
      </QueryState>
    </Screen>
  );
}
