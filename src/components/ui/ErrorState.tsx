import { useTranslation } from 'react-i18next';
import { describeError } from '../../hooks/useNotices';
import { OpenRecoveryButton } from '../backup/OpenRecoveryButton';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" message={describeError(error, t)}>
      <Button
        label={t('common.retry')}
        onPress={onRetry}
        testID="error-retry"
      />
      <OpenRecoveryButton />
    </EmptyState>
  );
}
