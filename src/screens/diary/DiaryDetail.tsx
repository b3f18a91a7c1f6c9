import { useFormatContext } from '../../context/PreferencesContext';
import { TRACK_FIELD_NAMES } from '../../domain/records/tourDiary';
import { RouteCard } from '../patrol/RouteCard';
import {
  RecordDetail,
  type TypeDetailProps,
} from '../records/detail/RecordDetail';

export function DiaryDetail({ record, photos }: TypeDetailProps<'tourDiary'>) {
  const { t } = useFormatContext();
  const { track } = record;
  return (
    <RecordDetail
      record={record}
      photos={photos}
      hiddenNames={TRACK_FIELD_NAMES}
      deleteMessage={track && t('patrol.deleteMessage')}
    >
      {track && <RouteCard entry={record} track={track} />}
    </RecordDetail>
  );
}
