import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '../../components/records/RecordCard';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { loadRecordPage } from '../../repositories/recordListRepository';

const RECENT_RECORD_COUNT = 3;

export function RecentRecords() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: items } = useDatabaseQuery(
    'recentRecords',
    loadRecordPage,
    {},
    { limit: RECENT_RECORD_COUNT },
  );
  if (!items) {
    return null;
  }
  if (items.length === 0) {
    return <Banner tone="info" message={t('home.firstRecordHint')} />;
  }
  return (
    <>
      <AppText role="heading" variant="bodyStrong">
        {t('home.recentRecords')}
      </AppText>
      {items.map(({ record, firstPhotoId }) => (
        <RecordCard
          key={record.id}
          record={record}
          firstPhotoId={firstPhotoId}
          onPress={() =>
            navigation.navigate('RecordDetail', { recordId: record.id })
          }
          testID="recent-record"
        />
      ))}
    </>
  );
}
