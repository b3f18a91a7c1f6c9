import { PhotoCarousel } from '../../../components/photos/PhotoCarousel';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { ScrollBody } from '../../../components/ui/Screen';
import { FieldValueRows } from '../../../components/ui/ValueRow';
import { useFormatContext } from '../../../context/PreferencesContext';
import {
  formatFieldLabel,
  formatFieldValue,
} from '../../../domain/records/formatRecord';
import { getDefinition } from '../../../domain/records/record';
import type {
  DamagedRecord,
  RecordWithPhotos,
} from '../../../domain/storage/storedRecord';

/** Shows all that can still be read, so that the user can enter the record again. */
export function DamagedRecordDetails({
  record: { type, remainder, invalidFieldNames },
  photos,
}: RecordWithPhotos<DamagedRecord>) {
  const context = useFormatContext();
  const { t } = context;
  const fields = getDefinition(type)
    .fields.filter(field => !field.deriveValue)
    .map(field => ({
      name: field.name,
      label: formatFieldLabel(field.name, context),
      text: invalidFieldNames.includes(field.name)
        ? t('damage.unreadableValue')
        : formatFieldValue(remainder, field, context),
    }));
  return (
    <ScrollBody testID="record-detail">
      <AppText variant="title">{t('damage.title')}</AppText>
      <Banner tone="warning" message={t('damage.explanation')} />
      {photos.length > 0 && <PhotoCarousel photos={photos} />}
      <Card>
        <FieldValueRows fields={fields.filter(({ text }) => text !== '')} />
      </Card>
    </ScrollBody>
  );
}
