import { useQuery } from '@tanstack/react-query';
import { Screen } from '../../../components/ui/Screen';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import {
  isDamaged,
  type RecordWithPhotos,
} from '../../../domain/storage/storedRecord';
import { getRecordQuery } from '../../../hooks/records/recordQueries';
import type { RouteProps } from '../../../navigation/routes';
import { DiaryDetail } from '../../diary/DiaryDetail';
import { IncidentDetail } from '../../incidents/IncidentDetail';
import { RescueDetail } from '../../rescues/RescueDetail';
import { TreeDetail } from '../../trees/TreeDetail';
import { RecordFallback } from '../RecordFallback';
import { DamagedRecordDetails } from './DamagedRecordDetails';
import { DeleteRecordButton, RecordDetail } from './RecordDetail';

function TypeDetail({ record, photos }: RecordWithPhotos) {
  switch (record.type) {
    case 'tree':
      return <TreeDetail record={record} photos={photos} />;
    case 'tourDiary':
      return <DiaryDetail record={record} photos={photos} />;
    case 'livestockKill':
      return <IncidentDetail record={record} photos={photos} />;
    case 'rescue':
      return <RescueDetail record={record} photos={photos} />;
    default:
      return <RecordDetail record={record} photos={photos} />;
  }
}

export function RecordDetailScreen({ route }: RouteProps<'RecordDetail'>) {
  const { t } = useFormatContext();
  const { recordId } = route.params;
  const recordQuery = useQuery(
    getRecordQuery(useServices().database, recordId),
  );
  if (!recordQuery.data) {
    return <RecordFallback query={recordQuery} />;
  }
  const { record, photos } = recordQuery.data;
  return isDamaged(record) ? (
    <Screen
      title={t(`recordNames.${record.type}`)}
      headerAction={<DeleteRecordButton recordId={recordId} />}
    >
      <DamagedRecordDetails record={record} photos={photos} />
    </Screen>
  ) : (
    <TypeDetail key={recordId} record={record} photos={photos} />
  );
}
