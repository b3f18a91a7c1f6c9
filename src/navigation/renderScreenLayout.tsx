import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ui/ErrorState';
import { Screen } from '../components/ui/Screen';

function ScreenFallback({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} testID="screen-error">
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** Gives each screen its own error boundary, so one failure leaves the other screens usable. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={ScreenFallback}>{children}</ErrorBoundary>
  );
}
