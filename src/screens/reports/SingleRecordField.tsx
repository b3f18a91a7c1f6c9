import { useState } from 'react';
import { RecordCard } from '../../components/records/RecordCard';
import { Button } from '../../components/ui/Button';
import { LinkRow } from '../../components/ui/LinkRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { loadRecordWithPhotos } from '../../repositories/records/recordRepository';
import type { ReportFormProps } from './PeriodFields';
import { RecordPickerSheet } from './RecordPickerSheet';

interface ChosenRecordProps {
  recordId: string;
  onPress(): void;
}

function ChosenRecord({ recordId, onPress }: ChosenRecordProps) {
  const { data } = useDatabaseQuery(
    'recordWithPhotos',
    loadRecordWithPhotos,
    recordId,
  );
  return data ? (
    <RecordCard
      record={data.record}
      firstPhotoId={data.photos[0]?.id ?? null}
      onPress={onPress}
      testID="report-record"
    />
  ) : null;
}

/** Narrows the report to one record, or shows the chosen one. */
export function SingleRecordField({
  form,
  dateRange,
  onChange,
}: ReportFormProps) {
  const { t } = useFormatContext();
  const [isPicking, setIsPicking] = useState(false);
  const { type, statuses, compartment } = form;
  if (type === 'pack') {
    return null;
  }
  return (
    <>
      {form.recordId === undefined ? (
        <LinkRow
          icon="document-outline"
          title={t('reports.chooseRecord')}
          subtitle={t('reports.chooseRecordHint')}
          onPress={() => setIsPicking(true)}
          testID="report-choose-record"
        />
      ) : (
        <>
          <ChosenRecord
            recordId={form.recordId}
            onPress={() => setIsPicking(true)}
          />
          <Button
            label={t('reports.useAllRecords')}
            variant="plain"
            icon="list-outline"
            onPress={() => onChange({ recordId: undefined })}
            testID="report-all-records"
          />
        </>
      )}
      {isPicking && (
        <RecordPickerSheet
          selection={{ type, dateRange, statuses, compartment }}
          onPick={recordId => {
            setIsPicking(false);
            onChange({ recordId });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
