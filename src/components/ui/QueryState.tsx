import type { ReactNode } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import { useErrorMessage } from '../../hooks/errorLog/useErrorLog';
import { OpenRecoveryButton } from '../backup/DatabaseDamageBanner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const { t } = useFormatContext();
  const message = useErrorMessage(error);
  return (
    <EmptyState icon="alert-circle-outline" message={message}>
      <Button
        label={t('common.retry')}
        onPress={onRetry}
        testID="error-retry"
      />
      <OpenRecoveryButton />
    </EmptyState>
  );
}

export interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's loading state, its error with a retry button, or its data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
