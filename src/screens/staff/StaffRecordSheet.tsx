import { MutedText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ScrollBody } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { FieldValueRows, ValueRow } from '../../components/ui/ValueRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { listFilledFields } from '../../domain/records/formatRecord';
import type { FieldRecord } from '../../domain/records/record';
import { formatRecordAuthor } from '../../domain/staff/staffRecord';
import {
  isDamaged,
  type DamagedRecord,
} from '../../domain/storage/storedRecord';

interface StaffRecordSheetProps {
  record: FieldRecord | DamagedRecord;
  onClose(): void;
}

/** Every value of a received record, read-only. */
export function StaffRecordSheet({ record, onClose }: StaffRecordSheetProps) {
  const context = useFormatContext();
  const { t } = context;
  return (
    <Sheet title={t(`recordNames.${record.type}`)} onClose={onClose}>
      <ScrollBody testID="staff-record">
        {!isDamaged(record) && (
          <Card>
            <ValueRow
              label={t('staff.authorHeading')}
              text={formatRecordAuthor(record)}
              testID="value-author"
            />
            <FieldValueRows fields={listFilledFields(record, context)} />
          </Card>
        )}
        <MutedText>
          {t(isDamaged(record) ? 'staff.damagedHint' : 'staff.readOnlyHint')}
        </MutedText>
      </ScrollBody>
    </Sheet>
  );
}
