import { useMutation } from '@tanstack/react-query';
import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { toAppError } from '../../domain/errors';
import { usePatrolNotification } from '../../hooks/patrol/usePatrol';
import { useNotices } from '../../hooks/ui/useNotices';
import {
  loadDeviceState,
  ROUTE_CONSENT_ENTRY,
  writeDeviceState,
} from '../../repositories/settings/deviceStateRepository';
import { FooterButton } from '../ui/Button';

/** For Home's footer. Show it only while no patrol is running. */
export function PatrolStartButton() {
  const { t } = useFormatContext();
  const { adapters, patrolRecorder } = useServices();
  const showDialog = useDialog();
  const { showError } = useNotices();
  const notification = usePatrolNotification();

  async function startPatrol() {
    const { preferences } = adapters;
    let recordsRoute = await loadDeviceState(
      preferences,
      ROUTE_CONSENT_ENTRY,
    ).catch(() => null);
    if (recordsRoute === null) {
      const answer = await showDialog({
        title: t('patrol.consentTitle'),
        message: t('patrol.consentMessage'),
        confirmLabel: t('patrol.recordRoute'),
        alternativeLabel: t('patrol.keepTimesOnly'),
      });
      if (answer === 'cancel') {
        return;
      }
      recordsRoute = answer === 'confirm';
      await writeDeviceState(preferences, ROUTE_CONSENT_ENTRY, recordsRoute);
    }
    await patrolRecorder.startPatrol(recordsRoute ? notification : null);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: startPatrol,
    onError: error => showError(toAppError(error, 'routeNotStarted')),
  });
  return (
    <FooterButton
      label={t('patrol.start')}
      icon="walk-outline"
      variant="secondary"
      isDisabled={isPending}
      onPress={mutate}
      testID="patrol-start"
    />
  );
}
