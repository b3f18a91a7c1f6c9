import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationDetails } from '../../../components/location/LocationDetails';
import { MiniMap } from '../../../components/map/MiniMap';
import { PhotoCarousel } from '../../../components/photos/PhotoCarousel';
import { StatusBadge } from '../../../components/records/StatusBadge';
import { AppText, MutedText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { ScrollBody } from '../../../components/ui/Screen';
import { FieldValueRows } from '../../../components/ui/ValueRow';
import { useFormatContext } from '../../../context/PreferencesContext';
import type { FieldName } from '../../../domain/records/definition';
import {
  formatRecordTime,
  listFilledFields,
  summarizeRecord,
} from '../../../domain/records/formatRecord';
import {
  getDefinition,
  getFieldLocation,
} from '../../../domain/records/record';
import type { RecordWithPhotos } from '../../../domain/storage/storedRecord';
import { formatDateTime } from '../../../domain/time/formatDate';
import { useDrafts } from '../../../hooks/forms/useDrafts';

export interface DetailBodyProps extends RecordWithPhotos {
  /** Replaces the title of the record's summary. */
  title?: string;
  /** False when actions or children show the status. */
  hasStatusBadge?: boolean;
  /** Content between the title and the photos. */
  actions?: ReactNode;
  /** Cards between the fields and the locations. */
  children?: ReactNode;
  /** The fields that actions or children show. */
  hiddenNames?: readonly FieldName[];
}

export function DetailBody({
  record,
  photos,
  title,
  hasStatusBadge = true,
  actions,
  children,
  hiddenNames = [],
}: DetailBodyProps) {
  const formatContext = useFormatContext();
  const { t, language } = formatContext;
  const hasDraft = useDrafts().data?.some(
    ({ recordId }) => recordId === record.id,
  );
  const statusName = getDefinition(record.type).status?.name;
  const fields = listFilledFields(record, formatContext).filter(
    ({ name }) => name !== statusName && !hiddenNames.includes(name),
  );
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
          {title ?? summarizeRecord(record, formatContext).title}
        </AppText>
        <MutedText>{formatRecordTime(record, formatContext)}</MutedText>
        {hasStatusBadge && (
          <StatusBadge record={record} testID={`value-${statusName}`} />
        )}
      </View>
      {actions}
      {photos.length > 0 && <PhotoCarousel photos={photos} />}
      <Card>
        <FieldValueRows
          fields={fields.filter(field => !getFieldLocation(record, field))}
        />
      </Card>
      {children}
      {fields.map(field => {
        const location = getFieldLocation(record, field);
        return location ? (
          <Card key={field.name} testID={`value-${field.name}`}>
            <LocationDetails label={field.label} location={location} />
            <MiniMap
              location={location}
              record={record}
              fieldName={field.name}
            />
          </Card>
        ) : null;
      })}
      <View style={styles.timestamps}>
        <MutedText variant="caption">
          {t('records.createdAt', {
            dateTime: formatDateTime(record.createdAt, language),
          })}
        </MutedText>
        {record.updatedAt !== record.createdAt && (
          <MutedText variant="caption">
            {t('records.updatedAt', {
              dateTime: formatDateTime(record.updatedAt, language),
            })}
          </MutedText>
        )}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ timestamps: { alignItems: 'center' } });
