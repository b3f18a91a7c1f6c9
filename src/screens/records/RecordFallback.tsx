import { EmptyState } from '../../components/ui/EmptyState';
import {
  QueryState,
  type QueryStateProps,
} from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import type { RecordType } from '../../domain/records/record';

interface RecordFallbackProps {
  query: QueryStateProps<unknown>['query'];
  recordType?: RecordType;
}

/** Replaces a form or Detail while query is loading, has failed or has found no record. */
export function RecordFallback({ query, recordType }: RecordFallbackProps) {
  const { t } = useFormatContext();
  return (
    <Screen
      title={t(recordType ? `recordNames.${recordType}` : 'common.appName')}
    >
      <QueryState query={query}>
        {() => (
          <EmptyState icon="document-outline" message={t('records.notFound')} />
        )}
      </QueryState>
    </Screen>
  );
}
