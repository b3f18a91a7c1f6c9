import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { WrapRow } from '../../../components/ui/Chip';
import type { FieldRecord } from '../../../domain/records/record';
import { ACTIVE_RESCUE_STATUSES } from '../../../domain/records/rescue';
import { useStatusChanger } from '../../../hooks/useStatusChanger';

export function RescueActions({ rescue }: { rescue: FieldRecord<'rescue'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changeStatus, isChanging } = useStatusChanger(rescue.id);
  const isClosed = rescue.status === 'closed';

  function openRelease() {
    navigation.navigate('RecordForm', {
      recordType: 'rescue',
      recordId: rescue.id,
      mode: 'release',
    });
  }

  return (
    <WrapRow>
      {ACTIVE_RESCUE_STATUSES.includes(rescue.status) && (
        <Button
          label={t('followUp.release')}
          icon="paw-outline"
          onPress={openRelease}
          style={styles.button}
          testID="rescue-release"
        />
      )}
      <Button
        label={t(isClosed ? 'followUp.reopen' : 'followUp.close')}
        icon={isClosed ? 'refresh-outline' : 'checkmark-done-outline'}
        variant="secondary"
        isBusy={isChanging}
        onPress={() => changeStatus(isClosed ? 'open' : 'closed')}
        style={styles.button}
        testID={isClosed ? 'rescue-reopen' : 'rescue-close'}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
