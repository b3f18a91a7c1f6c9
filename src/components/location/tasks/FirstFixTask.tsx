import { useTranslation } from 'react-i18next';
import { useGpsTask } from '../../../hooks/location/useGpsTask';
import type { LocationActions } from '../../../hooks/location/useLocationActions';
import { useNotices } from '../../../hooks/useNotices';
import { GpsProgress } from './GpsProgress';

/** Takes the next fix, after "Use current GPS" found none. */
export function FirstFixTask({ actions }: { actions: LocationActions }) {
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  useGpsTask(actions.takeFix, () => {
    actions.stopTask();
    showNotice(t('location.noFix'));
  });
  return (
    <GpsProgress message={t('location.locating')} onCancel={actions.stopTask} />
  );
}
