import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useKeepAwake } from '../../hooks/tasks/useKeepAwake';

/** Shown while the first launch of a release migrates the database. fraction is from 0 to 1. */
export function UpgradeScreen({ fraction }: { fraction: number }) {
  const { t } = useFormatContext();
  useKeepAwake(true);
  return (
    <Screen testID="upgrade">
      <EmptyState icon="time-outline" message={t('upgrade.message')}>
        <ProgressBar
          label={t('upgrade.progress', { percent: Math.floor(fraction * 100) })}
          fraction={fraction}
        />
      </EmptyState>
    </Screen>
  );
}
