import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '../../../components/forms/ChipsField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { COMPENSATION_STATUSES } from '../../../domain/records/livestockKill';
import type { FieldRecord } from '../../../domain/records/record';
import { useAction } from '../../../hooks/useAction';
import { useNotices } from '../../../hooks/useNotices';
import { useStatusChanger } from '../../../hooks/useStatusChanger';
import { createLinkedKillDraft } from '../../../usecases/createLinkedKillDraft';

export function KillActions({ kill }: { kill: FieldRecord<'livestockKill'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showNotice, showError } = useNotices();
  const { changeStatus } = useStatusChanger(kill.id);
  const draftAction = useAction(createLinkedKillDraft);

  function openLinkedKill() {
    draftAction.mutate(kill, {
      onError: showError,
      onSuccess({ recordId, skippedPhotoCount }) {
        if (skippedPhotoCount > 0) {
          showNotice(t('followUp.photosSkipped', { count: skippedPhotoCount }));
        }
        navigation.navigate('RecordForm', { recordType: kill.type, recordId });
      },
    });
  }

  return (
    <>
      <Card>
        <ChipsField
          name="compensationStatus"
          label={t('fields.compensationStatus')}
          options={COMPENSATION_STATUSES.map(status => ({
            value: status,
            label: t(`options.${status}`),
          }))}
          value={kill.compensationStatus}
          onChange={status =>
            status !== kill.compensationStatus && changeStatus(status)
          }
        />
      </Card>
      <Button
        label={t('followUp.addLinkedKill')}
        icon="add"
        variant="secondary"
        isBusy={draftAction.isPending}
        onPress={openLinkedKill}
        testID="kill-add-another"
      />
    </>
  );
}
