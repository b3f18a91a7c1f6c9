import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';

export function RecoveryScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}
