import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../components/ui/QueryState';
import { Screen } from '../components/ui/Screen';
import { useFormatContext } from '../context/PreferencesContext';
import { useErrorLog } from '../hooks/errorLog/useErrorLog';

function ScreenFallback({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useFormatContext();
  return (
    <Screen title={t('common.appName')} testID="screen-error">
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** Logs an error that children throw while rendering, and shows it with a retry button. */
export function ScreenBoundary({ children }: PropsWithChildren) {
  const errorLog = useErrorLog();
  return (
    <ErrorBoundary
      FallbackComponent={ScreenFallback}
      onError={(error, { componentStack }) =>
        errorLog?.logError(error, 'render', componentStack)
      }
    >
      {children}
    </ErrorBoundary>
  );
}

/** Gives each screen its own error boundary, so one failure leaves the other screens usable. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
