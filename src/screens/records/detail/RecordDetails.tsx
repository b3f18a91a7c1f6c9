import { StyleSheet, View } from 'react-native';
import { LocationDetails } from '../../../components/location/LocationDetails';
import { MiniMap } from '../../../components/map/MiniMap';
import { PhotoCarousel } from '../../../components/media/PhotoCarousel';
import { StatusBadge } from '../../../components/records/StatusBadge';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { ScrollBody } from '../../../components/ui/Screen';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useFormatContext } from '../../../context/PreferencesContext';
import {
  formatRecordTime,
  summarizeRecord,
} from '../../../domain/records/formatRecord';
import { listRelevantFields } from '../../../domain/records/listRelevantFields';
import { getFieldValue } from '../../../domain/records/record';
import { formatDateTime } from '../../../domain/time/formatDate';
import { useDrafts } from '../../../hooks/useDrafts';
import type { RecordWithPhotos } from '../../../repositories/recordRepository';
import { KillActions } from './KillActions';
import { RescueActions } from './RescueActions';

export function RecordDetails({ record, photos }: RecordWithPhotos) {
  const formatContext = useFormatContext();
  const { t, language } = formatContext;
  const hasDraft = useDrafts().data?.some(
    ({ recordId }) => recordId === record.id,
  );
  const fields = listRelevantFields(record, formatContext);
  return (
    <ScrollBody testID="record-detail">
      {hasDraft && (
        <Banner
          tone="warning"
          message={t('records.unsavedEdit')}
          testID="unsaved-edit"
        />
      )}
      <View>
        <AppText variant="title" numberOfLines={3}>
          {summarizeRecord(record, formatContext).title}
        </AppText>
        <AppText variant="small" color="mutedText">
          {formatRecordTime(record, formatContext)}
        </AppText>
        <StatusBadge record={record} />
      </View>
      {record.type === 'rescue' && <RescueActions rescue={record} />}
      {record.type === 'livestockKill' && <KillActions kill={record} />}
      {photos.length > 0 && <PhotoCarousel photos={photos} />}
      <Card>
        {fields
          .filter(({ kind, text }) => kind !== 'location' || text === '')
          .map(({ name, label, text }) => (
            <ValueRow
              key={name}
              label={label}
              text={text}
              testID={`value-${name}`}
            />
          ))}
      </Card>
      {fields.map(({ name, label }) => {
        const location = getFieldValue(record, name);
        return location && typeof location === 'object' ? (
          <Card key={name} testID={`value-${name}`}>
            <LocationDetails label={label} location={location} />
            <MiniMap location={location} recordType={record.type} />
          </Card>
        ) : null;
      })}
      <View style={styles.timestamps}>
        <AppText variant="caption" color="mutedText">
          {t('records.createdAt', {
            dateTime: formatDateTime(record.createdAt, language),
          })}
        </AppText>
        {record.updatedAt !== record.createdAt && (
          <AppText variant="caption" color="mutedText">
            {t('records.updatedAt', {
              dateTime: formatDateTime(record.updatedAt, language),
            })}
          </AppText>
        )}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ timestamps: { alignItems: 'center' } });
