import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { WrapRow } from '../../components/ui/Chip';
import { useFormatContext } from '../../context/PreferencesContext';
import type { FieldName } from '../../domain/records/definition';
import type { FieldRecord } from '../../domain/records/record';
import {
  EVENT_TIME_NAMES,
  findCurrentEvents,
  listRescueEvents,
} from '../../domain/rescues/rescueEvents';
import { ACTIVE_RESCUE_STATUSES } from '../../domain/rescues/rescueStatus';
import { useRecordUpdater } from '../../hooks/records/useRecordUpdater';
import {
  RecordDetail,
  type TypeDetailProps,
} from '../records/detail/RecordDetail';
import { RescueHistory } from './RescueHistory';

function RescueActions({ rescue }: { rescue: FieldRecord<'rescue'> }) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const { saveFields, isSaving } = useRecordUpdater(rescue);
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
          label={t('rescues.release')}
          icon="paw-outline"
          onPress={openRelease}
          style={styles.button}
          testID="rescue-release"
        />
      )}
      <Button
        label={t(isClosed ? 'rescues.reopen' : 'rescues.close')}
        icon={isClosed ? 'refresh-outline' : 'checkmark-done-outline'}
        variant="secondary"
        isBusy={isSaving}
        onPress={() => saveFields({ status: isClosed ? 'open' : 'closed' })}
        style={styles.button}
        testID={isClosed ? 'rescue-reopen' : 'rescue-close'}
      />
    </WrapRow>
  );
}

export function RescueDetail(props: TypeDetailProps<'rescue'>) {
  const rescue = props.record;
  const currentEvents = findCurrentEvents(listRescueEvents(rescue));
  const historyNames: FieldName[] = Object.values(currentEvents).flatMap(
    ({ kind }) => EVENT_TIME_NAMES[kind] ?? [],
  );
  return (
    <RecordDetail
      {...props}
      actions={<RescueActions rescue={rescue} />}
      hiddenNames={[...historyNames, 'events']}
    >
      <RescueHistory rescue={rescue} />
    </RecordDetail>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
